import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Search from 'lucide-react-native/icons/search';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import type { Figures } from '@/core/figures';
import { readTrends, shownOverlays, type Overlay, type Span } from '@/data/trends';
import { useRead, useSteadyRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useFormats } from '@/ui/formats';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { doseTrend, exerciseTrend } from './adherence-trends';
import { AdherenceCard } from './AdherenceCard';
import { ComparisonCard } from './ComparisonCard';
import { ConditionFilter } from './ConditionFilter';
import { HeatCard } from './HeatCard';
import { ProgressCard } from './ProgressCard';
import { ScoreCard } from './ScoreCard';

const SPANS: { value: Span; label: string }[] = [
  ...[7, 30, 90].map((days) => ({ value: days, label: `${days} days` })),
  { value: 'all', label: 'All' },
];

// Both columns stay as they are while another range is being read.

const FirstColumn = memo(function FirstColumn(props: {
  figures: Figures;
  overlays: Overlay[];
}): ReactElement {
  const { figures, overlays } = props;
  const formats = useFormats();
  const adherence = useMemo(
    () => [exerciseTrend(figures.exercises, formats), doseTrend(figures.doses, formats)],
    [figures, formats],
  );
  return (
    <>
      <ScoreCard figures={figures} shown={overlays} />
      {adherence.map(
        (trend) => trend && <AdherenceCard key={trend.name} trend={trend} range={figures.range} />,
      )}
    </>
  );
});

const SecondColumn = memo(function SecondColumn({ figures }: { figures: Figures }): ReactElement {
  return (
    <>
      <HeatCard figures={figures} />
      <ComparisonCard figures={figures} />
      <ProgressCard figures={figures} />
    </>
  );
});

export function TrendsScreen({ navigation, route }: ScreenProps<'Trends'>): ReactElement {
  const formats = useFormats();
  // A choice stays out of the address, since changing that renders every open screen. A new link overrides it.
  const [choice, setChoice] = useState<{ span: Span; since: unknown } | null>(null);
  const linked = SPANS.find(({ value }) => String(value) === route.params?.days)?.value;
  const span = choice && choice.since === route.params ? choice.span : (linked ?? 30);
  const setSpan = (chosen: Span): void => setChoice({ span: chosen, since: route.params });
  const [conditionId, setConditionId] = useState<string | null>(null);
  const overlays = useRead(shownOverlays.read);
  const trends = useSteadyRead(readTrends, span, conditionId);
  // On a phone these cards are out of sight, so the first chart does not wait for them.
  const lower = useDeferredValue(trends);
  return (
    <Screen
      title="Trends"
      subtitle={trends ? formats.range(trends.figures.range) : undefined}
      actions={
        <>
          <Button label="Report" icon={FileText} onPress={() => navigation.navigate('Report')} />
          <Button
            label="Search notes"
            icon={Search}
            iconOnly
            onPress={() => navigation.navigate('NoteSearch')}
          />
        </>
      }
      toolbar={trends && <Segmented label="Range" options={SPANS} value={span} onChange={setSpan} />}
      beside={trends && <>{lower && <SecondColumn figures={lower.figures} />}</>}
    >
      {trends === null && (
        <EmptyState
          icon={ChartLine}
          title="No trends yet"
          message="Your first check-in starts the charts"
          action={{ label: 'Check in', onPress: () => navigation.navigate('CheckIn') }}
        />
      )}
      {trends && trends.conditions.length > 1 && (
        <ConditionFilter
          conditions={trends.conditions}
          chosen={trends.figures.condition}
          onChoose={setConditionId}
        />
      )}
      {trends && overlays && <FirstColumn figures={trends.figures} overlays={overlays} />}
    </Screen>
  );
}
