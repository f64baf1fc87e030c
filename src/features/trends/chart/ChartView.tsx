import TableIcon from 'lucide-react-native/icons/table';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { dateAxis, flagsOf, nearestIndex } from '@/core/charts';
import type { Marker } from '@/core/figures';
import { includesDate, type DateRange, type LocalDate } from '@/core/time';
import { useToday } from '@/state/moment';
import { Button } from '@/ui/Button';
import { useFormats } from '@/ui/formats';
import { useMeasured } from '@/ui/measured';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { size, space } from '@/ui/theme';
import { ChartDrawing, FLAG_SIZE } from './ChartDrawing';
import { ChartTable } from './ChartTable';
import { FlagKey } from './FlagKey';
import { Lane } from './Lane';
import { isOneDay, periodName, type Chart, type Series } from './model';
import { Readout } from './Readout';
import { Scrubber } from './Scrubber';

const FLAG_SPACING = FLAG_SIZE + 8;
/** With more, each flag would stand for dozens of changes. */
const MOST_FLAGGED = 60;
const DIGIT_WIDTH = 8;
const NONE: readonly never[] = [];

interface ChartViewProps {
  chart: Chart;
  /** Of the plot, without its labels. */
  height: number;
  /** How to read it. */
  caption: string;
  lanes?: readonly Series[];
  markers?: readonly Marker[];
  /** Buttons beside the one for the table. */
  actions?: ReactNode;
  onOpenDay(date: LocalDate): void;
}

/** A chart whose every point can be read and opened. It starts on the latest entry. */
export function ChartView(props: ChartViewProps): ReactElement | null {
  const { chart, height, caption, lanes = NONE, markers = NONE, actions, onOpenDay } = props;
  const formats = useFormats();
  const today = useToday();
  const { width: measured, onLayout } = useMeasured();
  // A card's width on a phone, so that the first frame already has its chart.
  const expected = Math.min(useWindowDimensions().width, size.page) - 4 * space.page;
  const width = measured || expected;
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [table, setTable] = useState<{ within?: DateRange } | null>(null);

  const points = useMemo(() => chart.pointsIn(chart.periods), [chart]);
  const lanePoints = useMemo(
    () => lanes.map(({ name, pointsIn }) => ({ name, points: pointsIn(chart.periods) })),
    [chart, lanes],
  );
  const flagged = useMemo(
    () => (markers.length > MOST_FLAGGED ? markers.filter(({ kind }) => kind === 'milestone') : markers),
    [markers],
  );
  const marks = useMemo(() => {
    const top = flagged.length > 0 ? FLAG_SIZE + 10 : 8;
    const rows = { top, bottom: top + height };
    const axis = chart.axis(rows);
    const left = 8 + DIGIT_WIDTH * Math.max(...axis.ticks.map(({ value }) => formats.number(value).length));
    const plot = { ...rows, left, right: Math.max(width - FLAG_SIZE / 2, left + 1) };
    const dates = dateAxis(chart.range, plot);
    return {
      plot,
      dates,
      axis,
      drawing: chart.draw(dates, axis),
      flags: flagsOf(flagged, dates, FLAG_SPACING),
    };
  }, [chart, flagged, formats, width, height]);
  const { plot, dates, flags } = marks;

  const chosen = points.findIndex((point) => chosenDate && includesDate(point, chosenDate));
  const latest = points.findLastIndex(({ value }) => value !== null);
  const index = [chosen, latest].find((found) => found >= 0) ?? points.length - 1;
  const point = points[index];
  if (!point) return null;

  const moveTo = (target: number): void =>
    setChosenDate(points[Math.max(0, Math.min(target, points.length - 1))]?.from ?? null);
  const touch = (x: number): void =>
    moveTo(
      nearestIndex(
        points.map(({ from, to }) => ({ x: dates.x(from, to) })),
        x,
      ),
    );
  const step = (by: number): void => moveTo(index + by);
  const open = (): void => (isOneDay(point) ? onOpenDay(point.from) : setTable({ within: point }));
  const period = periodName(point, today, formats);
  const beside = lanePoints.map((lane) => `${lane.name}: ${lane.points[index]?.text}`);

  return (
    <>
      <Scrubber
        label={`${chart.name} chart`}
        index={index}
        count={points.length}
        reading={[`${period}: ${point.text}`, ...beside].join('. ')}
        onStep={step}
        onTouch={touch}
        onOpen={open}
        onLayout={onLayout}
      >
        <ChartDrawing {...marks} color={chart.color} width={width} cursor={point} />
        {lanePoints.map((lane) => (
          <Lane key={lane.name} {...lane} cursor={index} dates={dates} plot={plot} width={width} />
        ))}
      </Scrubber>
      <Readout
        chartName={chart.name}
        period={period}
        text={point.text}
        action={isOneDay(point) ? 'Open day' : 'Show days'}
        onOpen={open}
        onStep={step}
      />
      {flags.length > 0 && <FlagKey flags={flags} x={dates.x(point.from, point.to)} />}
      <Row style={{ justifyContent: 'flex-end' }}>
        <Text variant="caption" style={{ flexGrow: 1, flexBasis: 150 }}>
          {flagged === markers ? caption : `${caption} Changes and events are in the table.`}
        </Text>
        <Row gap="keys">
          {actions}
          <Button
            label={`${chart.name} as a table`}
            icon={TableIcon}
            iconOnly
            variant="neutral"
            onPress={() => setTable({})}
          />
        </Row>
      </Row>
      {table && (
        <ChartTable
          {...{ chart, lanes, markers, onOpenDay }}
          within={table.within}
          onClose={() => setTable(null)}
        />
      )}
    </>
  );
}
