import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactElement } from 'react';
import { addDays, earlierOf, type LocalDate } from '@/core/time';
import { CheckInSummary, PainCard } from '@/features/check-in';
import { HealthTiles } from '@/features/health';
import { DosesCard } from '@/features/meds';
import { ExercisesCard } from '@/features/programs';
import { DayProgress } from '@/features/progress';
import { DayRecords } from '@/features/records';
import { useToday } from '@/state/moment';
import { dateParam, type ScreenProps } from '@/state/routes';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/DateField';
import { useFormats } from '@/ui/formats';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';

/** All that was logged on one day, editable. */
export function DayScreen({ navigation, route }: ScreenProps<'Day'>): ReactElement {
  const today = useToday();
  const formats = useFormats();
  const date = earlierOf(dateParam(route.params.date) ?? today, today);
  const show = (day: LocalDate): void => navigation.setParams({ date: earlierOf(day, today) });
  return (
    <Screen
      title={formats.relativeDay(date, today)}
      onBack={navigation.goBack}
      toolbar={
        <Row wrap={false}>
          <Button
            label="Previous day"
            icon={ChevronLeft}
            iconOnly
            variant="card"
            onPress={() => show(addDays(date, -1))}
          />
          <Stack grow>
            <DateField label="Day" value={date} onChange={show} />
          </Stack>
          <Button
            label="Next day"
            icon={ChevronRight}
            iconOnly
            variant="card"
            disabled={date === today}
            onPress={() => show(addDays(date, 1))}
          />
        </Row>
      }
    >
      <Fragment key={date}>
        <DosesCard date={date} />
        <PainCard date={date} />
        <CheckInSummary date={date} />
        <ExercisesCard date={date} />
        <DayProgress date={date} />
        <DayRecords date={date} />
        <HealthTiles date={date} />
      </Fragment>
    </Screen>
  );
}
