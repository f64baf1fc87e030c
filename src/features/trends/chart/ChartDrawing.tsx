import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import {
  dateTicks,
  type Bar,
  type DateAxis,
  type Flag,
  type Line as LineShape,
  type Plot,
  type ValueAxis,
} from '@/core/charts';
import { lengthInDays, type DateRange } from '@/core/time';
import { useFormats } from '@/ui/formats';
import { fontFamily, typeScale, useTheme } from '@/ui/theme';
import type { Chart, Drawing } from './model';

export const FLAG_SIZE = 20;
const DATE_LABEL_ROOM = 24;
const TICK_SPACING = 58;
const CURSOR_WIDTH = { least: 5, most: 30 };
const HALF_A_LABEL = 22;
const MOST_LARGE_DOTS = 45;
const LETTERING = { fontFamily, fontSize: typeScale.caption.fontSize };

/** Many bars with rounded tops as one path: a shape for each would be slow to draw. */
export function barsPath(bars: readonly Pick<Bar, 'x' | 'y' | 'width' | 'height'>[]): string {
  return bars
    .map(({ x, y, width, height }) => {
      const r = Math.min(4, width / 3, height);
      return `M${x} ${y + height}V${y + r}q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}V${y + height}z`;
    })
    .join('');
}

/** The band behind the day, week or month that is being read. */
export function Cursor(props: {
  period: DateRange;
  dates: DateAxis;
  top: number;
  bottom: number;
}): ReactElement {
  const { period, dates, top, bottom } = props;
  const width = Math.max(
    CURSOR_WIDTH.least,
    Math.min(lengthInDays(period) * dates.dayWidth, CURSOR_WIDTH.most),
  );
  return (
    <Rect
      x={dates.x(period.from, period.to) - width / 2}
      y={top}
      width={width}
      height={bottom - top}
      rx={3}
      fill={useTheme().colors.edge}
      fillOpacity={0.2}
    />
  );
}

function DottedLine({ line: { spread, path, dots }, ink }: { line: LineShape; ink: string }): ReactElement {
  const isDense = dots.length > MOST_LARGE_DOTS;
  return (
    <G stroke={ink} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={spread} strokeOpacity={0.22} strokeWidth={isDense ? 1.5 : 5} />
      <Path d={path} strokeWidth={isDense ? 1.5 : 2} />
      {isDense ? (
        // A very short stroke with round ends is a dot, and hundreds of them are still one shape.
        <Path d={dots.map(({ x, y }) => `M${x} ${y}h0.01`).join('')} strokeWidth={3.6} />
      ) : (
        dots.map(({ x, y }, index) => <Circle key={index} cx={x} cy={y} r={3.5} fill={ink} stroke="none" />)
      )}
    </G>
  );
}

interface MarksProps {
  drawing: Drawing;
  color: Chart['color'];
  dates: DateAxis;
  axis: ValueAxis;
  plot: Plot;
  flags: readonly Flag<unknown>[];
}

/** All that stays put while the cursor moves. */
const Marks = memo(function Marks({ drawing, color, dates, axis, plot, flags }: MarksProps): ReactElement {
  const { colors } = useTheme();
  const formats = useFormats();
  const { line, bars } = drawing;
  const ink = colors[color];
  return (
    <>
      {axis.ticks.map(({ value, y }, index) => (
        <G key={value}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={index ? colors.line : colors.edge} />
          <SvgText {...LETTERING} fill={colors.ink2} x={plot.left - 6} y={y + 4} textAnchor="end">
            {formats.number(value)}
          </SvgText>
        </G>
      ))}
      {dateTicks(dates, formats, TICK_SPACING).map(({ date, x, label }) => (
        <G key={date}>
          <Line x1={x} x2={x} y1={plot.bottom} y2={plot.bottom + 4} stroke={colors.edge} />
          <SvgText
            {...LETTERING}
            fill={colors.ink2}
            x={Math.min(x, plot.right - HALF_A_LABEL + FLAG_SIZE / 2)}
            y={plot.bottom + DATE_LABEL_ROOM - 5}
            textAnchor="middle"
          >
            {label}
          </SvgText>
        </G>
      ))}
      {flags.map(({ number, x }) => (
        <G key={number}>
          <Line
            x1={x}
            x2={x}
            y1={FLAG_SIZE}
            y2={plot.bottom}
            stroke={colors.edge}
            strokeOpacity={0.6}
            strokeDasharray="2 4"
          />
          <Rect x={x - FLAG_SIZE / 2} width={FLAG_SIZE} height={FLAG_SIZE} rx={6} fill={colors.tint} />
          <SvgText {...LETTERING} fontWeight="600" fill={colors.accent} x={x} y={14.5} textAnchor="middle">
            {number}
          </SvgText>
        </G>
      ))}
      {bars && (
        <>
          <Path
            d={barsPath(bars.map((bar) => ({ ...bar, y: plot.top, height: plot.bottom - plot.top })))}
            fill={colors.line}
          />
          <Path d={barsPath(bars)} fill={ink} />
        </>
      )}
      {line && <DottedLine line={line} ink={ink} />}
    </>
  );
});

export function ChartDrawing({
  width,
  cursor,
  ...marks
}: MarksProps & { width: number; cursor: DateRange }): ReactElement {
  const { dates, plot } = marks;
  return (
    <Svg width={width} height={plot.bottom + DATE_LABEL_ROOM}>
      <Cursor period={cursor} dates={dates} top={plot.top - 4} bottom={plot.bottom} />
      <Marks {...marks} />
    </Svg>
  );
}
