import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { countsByPeriod, type Figures } from '@/core/figures';
import { doseAdherence } from '@/core/medications';
import { eachWeek, lastDays } from '@/core/time';
import { readFigures, readFirstLoggedDate } from '@/data/figures';
import type { Db } from '@/data/store';
import { useSteadyRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useFormats } from '@/ui/formats';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { AdherenceCard } from './AdherenceCard';
import { HeatCard } from './HeatCard';
import { ScoreCard } from './ScoreCard';

type Span = number | 'all';

const SPANS: { value: Span; label: string }[] = [
  ...[7, 30, 90].map((days) => ({ value: days, label: `${days} days` })),
  { value: 'all', label: 'All' },
];

/** Null until something has been logged. */
async function readTrends(db: Db, span: Span): Promise<Figures | null> {
  const { today } = db.moment;
  const first = await readFirstLoggedDate(db);
  if (!first) return null;
  return readFigures(db, span === 'all' ? { from: first, to: today } : lastDays(span, today), null);
}

function Charts({ figures }: { figures: Figures }): ReactElement {
  const { exercises, doses, range } = figures;
  const weeks = countsByPeriod(figures, eachWeek(range, useFormats().firstWeekday));
  return (
    <>
      <ScoreCard figures={figures} />
      <AdherenceCard
        title="Exercises by week"
        aside="Partial = half"
        total={exercises.total}
        weeks={weeks.map((week) => ({ range: week, adherence: week.exercises }))}
        parts={exercises.exercises.map(({ plan, tally }) => ({
          id: plan.exercise.id,
          name: plan.exercise.name,
          adherence: tally,
        }))}
      />
      <AdherenceCard
        title="Doses by week"
        aside="Scheduled only"
        total={doseAdherence(doses.total)}
        weeks={weeks.map((week) => ({ range: week, adherence: doseAdherence(week.doses) }))}
        parts={doses.medications.map(({ plan, counts }) => ({
          id: plan.medication.id,
          name: plan.medication.name,
          adherence: doseAdherence(counts),
        }))}
      />
      <HeatCard figures={figures} />
    </>
  );
}

export function TrendsScreen({ navigation }: ScreenProps<'Trends'>): ReactElement {
  const formats = useFormats();
  const [span, setSpan] = useState<Span>(30);
  const figures = useSteadyRead(readTrends, span);
  return (
    <Screen
      title="Trends"
      subtitle={figures ? formats.range(figures.range) : undefined}
      actions={<Button label="Report" icon={FileText} onPress={() => navigation.navigate('Report')} />}
      toolbar={figures && <Segmented label="Range" options={SPANS} value={span} onChange={setSpan} />}
    >
      {figures === null && (
        <EmptyState
          icon={ChartLine}
          title="No trends yet"
          message="Your first check-in starts the charts"
          action={{ label: 'Check in', onPress: () => navigation.navigate('CheckIn') }}
        />
      )}
      {figures && <Charts figures={figures} />}
    </Screen>
  );
}
