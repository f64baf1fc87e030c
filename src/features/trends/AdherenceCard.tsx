import { useMemo, useState, type ReactElement } from 'react';
import { adherenceText, percentOf } from '@/core/adherence';

import type { DateRange } from '@/core/time';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { usePaged } from '@/ui/paged';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useWindowSize } from '@/ui/window-size';
import type { AdherenceTrend, Part } from './adherence-trends';
import { adherenceChart, barUnitFor } from './chart/charts';
import { ChartView } from './chart/ChartView';
import { LabelledBars, type CountedPeriod } from './LabelledBars';
import { useOpenDay } from './open-day';

const MOST_LABELLED_WEEKS = 6;

function PartRow({ name, adherence, details }: Part): ReactElement {
  const percent = percentOf(adherence);
  return (
    <Stack gap="keys" role="group" aria-label={name} style={{ paddingVertical: 4 }}>
      <Row spread style={{ rowGap: 0 }}>
        <Text variant="row">{name}</Text>
        {percent !== null && (
          <Text variant="secondary" color="ink">
            {adherenceText(adherence)}
          </Text>
        )}
      </Row>
      {percent !== null && <ProgressBar label={name} value={percent / 100} />}
      <Text variant="secondary">{details}</Text>
    </Stack>
  );
}

function Breakdown({ parts }: { parts: Part[] }): ReactElement {
  const { shown, more } = usePaged(parts);
  return (
    <>
      {shown.map((part) => (
        <PartRow key={part.id} {...part} />
      ))}
      {more}
    </>
  );
}

const isDue = ({ adherence }: CountedPeriod): boolean => adherence.scheduled > 0;

export function AdherenceCard({ trend, range }: { trend: AdherenceTrend; range: DateRange }): ReactElement {
  const { name, aside, partsTitle, rule, total, within, parts } = trend;
  const formats = useFormats();
  const openDay = useOpenDay();
  const [isOpen, setOpen] = useState(false);
  const chart = useMemo(() => adherenceChart(name, within, range, formats), [name, within, range, formats]);
  const unit = barUnitFor(range);
  const every = chart.periods.map((period) => ({ period, adherence: within(period) }));
  const bars = unit === 'day' ? every : every.slice(every.findIndex(isDue), every.findLastIndex(isDue) + 1);
  const { isLargeText, isNarrow } = useWindowSize();
  const isLabelled =
    !isLargeText && !isNarrow && (unit === 'day' || (unit === 'week' && bars.length <= MOST_LABELLED_WEEKS));

  return (
    <Card title={`${name} by ${unit}`} aside={aside}>
      {total.scheduled === 0 ? (
        <Text variant="secondary">Nothing has been due in these days.</Text>
      ) : isLabelled ? (
        <LabelledBars chart={chart} bars={bars} isByDay={unit === 'day'} onOpenDay={openDay} />
      ) : (
        <ChartView
          chart={chart}
          height={72}
          caption={`Percent of those due. A ${unit} with none due has no bar.`}
          onOpenDay={openDay}
        />
      )}
      <Divider />
      <ListRow
        title={partsTitle}
        detail={total.scheduled > 0 ? `All together: ${adherenceText(total)}` : null}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={partsTitle} subtitle={formats.range(range)} onClose={() => setOpen(false)}>
          <Breakdown parts={parts()} />
          <Text variant="caption">{rule}</Text>
        </Sheet>
      )}
    </Card>
  );
}
