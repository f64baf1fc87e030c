import { Fragment, useMemo, useState, type ReactElement } from 'react';
import type { Figures } from '@/core/figures';
import { useFormats } from '@/ui/formats';
import { usePaged } from '@/ui/paged';
import { Text } from '@/ui/Text';
import { ChartView } from './chart/ChartView';
import { ChooserCard } from './ChooserCard';
import { useOpenDay } from './open-day';
import { progressTrends } from './progress-trends';

const LINES_AT_FIRST = 5;

function Lines({ lines }: { lines: string[] }): ReactElement {
  const { shown, more } = usePaged(lines, LINES_AT_FIRST);
  return (
    <>
      <Text>{shown.join('\n')}</Text>
      {more}
    </>
  );
}

/** Measurements, goals and loads, one at a time. */
export function ProgressCard({ figures }: { figures: Figures }): ReactElement | null {
  const formats = useFormats();
  const openDay = useOpenDay();
  const [value, setValue] = useState<string | null>(null);
  const trends = useMemo(() => progressTrends(figures, formats), [figures, formats]);
  const chosen = trends.find((trend) => trend.value === value) ?? trends[0];
  const sides = useMemo(() => chosen?.sides() ?? [], [chosen]);
  if (!chosen) return null;
  return (
    <ChooserCard
      subject="Measurement, goal or load"
      choices={trends}
      chosen={chosen}
      onChoose={setValue}
      aside={<Text variant="secondary">{chosen.detail}</Text>}
    >
      {sides.map((side, index) => (
        <Fragment key={`${chosen.value}/${index}`}>
          {sides.length > 1 && (
            <Text variant="row" heading={3}>
              {side.name}
            </Text>
          )}
          <Text variant="secondary">{side.summary}</Text>
          {'chart' in side ? (
            <ChartView chart={side.chart} height={96} caption={chosen.caption} onOpenDay={openDay} />
          ) : (
            <Lines lines={side.lines} />
          )}
        </Fragment>
      ))}
    </ChooserCard>
  );
}
