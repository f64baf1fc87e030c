import type { ReactElement } from 'react';
import { earlierOf } from '@/core/time';
import { CheckInSummary, PainCard } from '@/features/check-in';
import { HealthTiles } from '@/features/health';
import { DosesCard } from '@/features/meds';
import { ExercisesCard } from '@/features/programs';
import { DayProgress } from '@/features/progress';
import { DayRecords } from '@/features/records';
import { useToday } from '@/state/moment';
import { dateParam, type ScreenProps } from '@/state/routes';
import { DayStepper } from '@/ui/DayStepper';
import { useFormats } from '@/ui/formats';
import { Screen } from '@/ui/Screen';
import { Cards, useHaveCardsRead } from './Cards';
import { DayNotes } from './DayNotes';

/** All that was logged on one day, editable. */
export function DayScreen({ navigation, route }: ScreenProps<'Day'>): ReactElement {
  const today = useToday();
  const formats = useFormats();
  const date = earlierOf(dateParam(route.params.date) ?? today, today);
  const areRead = useHaveCardsRead(date);
  return (
    <Screen
      title={formats.relativeDay(date, today)}
      onBack={navigation.goBack}
      toolbar={
        <DayStepper date={date} latest={today} onChange={(day) => navigation.setParams({ date: day })} />
      }
    >
      <Cards key={date} areRead={areRead}>
        <DosesCard date={date} />
        <PainCard date={date} />
        <CheckInSummary date={date} />
        <ExercisesCard date={date} />
        <DayProgress date={date} />
        <DayRecords date={date} />
        <DayNotes date={date} />
        <HealthTiles date={date} />
      </Cards>
    </Screen>
  );
}
