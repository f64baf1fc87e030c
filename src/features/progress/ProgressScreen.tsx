import type { ReactElement } from 'react';
import { MEASURE_KINDS } from '@/core/progress';
import { earlierOf } from '@/core/time';
import { readLatestSeries } from '@/data/progress';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import { dateParam, type ScreenProps } from '@/state/routes';
import { useFormats } from '@/ui/formats';
import { Screen } from '@/ui/Screen';
import { MeasuresCard } from './MeasuresCard';
import { MilestonesCard } from './MilestonesCard';

export function ProgressScreen({ navigation, route }: ScreenProps<'Progress'>): ReactElement {
  const today = useToday();
  const formats = useFormats();
  const date = earlierOf(dateParam(route.params?.date) ?? today, today);
  const series = useRead(readLatestSeries, 1);
  return (
    <Screen
      title="Progress"
      subtitle={date === today ? undefined : `Adding to ${formats.weekdayAndDay(date)}`}
      onBack={navigation.goBack}
      beside={series && <MilestonesCard date={date} />}
    >
      {series &&
        MEASURE_KINDS.map((kind) => (
          <MeasuresCard
            key={kind}
            kind={kind}
            series={series.filter(({ measure }) => measure.kind === kind)}
            date={date}
          />
        ))}
    </Screen>
  );
}
