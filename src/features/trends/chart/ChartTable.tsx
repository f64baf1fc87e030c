import { useState, type ReactElement } from 'react';
import { groupByPeriod, periodsOf } from '@/core/charts';
import type { Marker } from '@/core/figures';
import type { DateRange, LocalDate } from '@/core/time';
import { useToday } from '@/state/moment';
import { useFormats } from '@/ui/formats';
import { usePaged } from '@/ui/paged';
import { Sheet } from '@/ui/Sheet';
import { Table } from '@/ui/Table';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { radius, size } from '@/ui/theme';
import { isOneDay, periodName, type Chart, type Series } from './model';

const MOST_MARKERS_OF_A_PERIOD = 3;

interface Contents {
  chart: Chart;
  lanes?: readonly Series[];
  markers?: readonly Marker[];
}

interface RowsProps extends Contents {
  /** Oldest first. They are shown latest first. */
  periods: DateRange[];
  onOpen(period: DateRange): void;
}

function Rows({ chart, lanes = [], markers = [], periods, onOpen }: RowsProps): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const { shown, more } = usePaged([...periods].reverse());
  shown.reverse();
  const beside = lanes.map(({ name, pointsIn }) =>
    pointsIn(shown).map(({ value, text }) => (value ? [`${name}: ${text}`] : [])),
  );
  const events = groupByPeriod(markers, shown);

  const rows = chart.pointsIn(shown).map((point, index) => {
    const name = periodName(point, today, formats);
    const happened = events[index]?.items.map(({ text }) => text) ?? [];
    const isTooMany = !isOneDay(point) && happened.length > MOST_MARKERS_OF_A_PERIOD;
    const details = [
      ...beside.flatMap((texts) => texts[index] ?? []),
      ...(isTooMany ? [`${happened.length} changes and events`] : happened),
    ];
    const cells = [
      <Tappable
        key="date"
        aria-label={`${name}. ${isOneDay(point) ? 'Open day' : 'Show days'}`}
        onPress={() => onOpen(point)}
        style={{ minHeight: size.control, justifyContent: 'center', borderRadius: radius.bar }}
      >
        <Text variant="secondary" color="accent" strong>
          {name}
        </Text>
      </Tappable>,
      <>
        <Text variant="secondary" color={point.value === null ? 'ink2' : 'ink'} strong={point.value !== null}>
          {point.text}
        </Text>
        {details.length > 0 && <Text variant="caption">{details.join('\n')}</Text>}
      </>,
    ];
    return { key: point.from, cells };
  });
  const columns = [
    { head: 'Date', share: 2 },
    { head: chart.name, share: 3 },
  ];
  return (
    <>
      <Table label={chart.name} columns={columns} rows={rows.reverse()} />
      {more}
    </>
  );
}

interface ChartTableProps extends Contents {
  /** A week or month to list day by day. Without it the table has the chart's own points. */
  within?: DateRange;
  onOpenDay(date: LocalDate): void;
  onClose(): void;
}

/** A chart in words. A day's row opens that day, and a longer period's row lists its days. */
export function ChartTable({ within, onOpenDay, onClose, ...contents }: ChartTableProps): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const [opened, setOpened] = useState(within);
  const { name, range, periods } = contents.chart;

  function open(period: DateRange): void {
    if (!isOneDay(period)) return setOpened(period);
    onClose();
    onOpenDay(period.from);
  }

  return (
    <Sheet
      title={name}
      subtitle={opened ? periodName(opened, today, formats) : formats.range(range)}
      onClose={opened === within ? onClose : () => setOpened(within)}
    >
      <Rows
        key={opened?.from}
        {...contents}
        periods={opened ? periodsOf(opened, formats.firstWeekday, 'day') : periods}
        onOpen={open}
      />
    </Sheet>
  );
}
