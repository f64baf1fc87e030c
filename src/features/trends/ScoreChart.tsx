import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { binsOf, dateAxis, dateTicks, lineOf, periodsOf, scoreAxis, type DatedValue } from '@/core/charts';
import type { DateRange } from '@/core/time';
import { useFormats } from '@/ui/formats';
import { useMeasured } from '@/ui/measured';
import { fontFamily, typeScale, useTheme } from '@/ui/theme';

const HEIGHT = 180;
const TICK_SPACING = 70;

interface ScoreChartProps {
  name: string;
  values: readonly DatedValue[];
  range: DateRange;
}

/** A dot for each day, or each week or month of a long range, on a fixed 0 to 10 axis. Its label reads out every dot. */
export function ScoreChart({ name, values, range }: ScoreChartProps): ReactElement {
  const { colors } = useTheme();
  const formats = useFormats();
  const { width, onLayout } = useMeasured();
  const plot = { left: 26, right: Math.max(width - 14, 27), top: 10, bottom: HEIGHT - 26 };
  const [dates, scores] = [dateAxis(range, plot), scoreAxis(plot)];
  const { path, spread, dots } = lineOf(
    binsOf(values, periodsOf(range, formats.firstWeekday)),
    dates,
    scores,
  );
  const spoken = dots.map(
    (dot) => `${formats.range(dot)}: ${formats.number(dot.mean, dot.from === dot.to ? 0 : 1)}`,
  );
  const lettering = { fill: colors.ink2, fontFamily, fontSize: typeScale.caption.fontSize };

  return (
    <View
      accessible
      role="img"
      aria-label={`${name} chart. ${spoken.join('; ')}`}
      onLayout={onLayout}
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {scores.ticks.map(({ value, y }) => (
            <G key={value}>
              <Line
                x1={plot.left}
                x2={plot.right}
                y1={y}
                y2={y}
                stroke={value === 0 ? colors.edge : colors.line}
              />
              <SvgText {...lettering} x={plot.left - 8} y={y + 4} textAnchor="end">
                {value}
              </SvgText>
            </G>
          ))}
          {dateTicks(dates, formats, TICK_SPACING).map(({ date, x, label }) => (
            <SvgText key={date} {...lettering} x={Math.min(x, width - 24)} y={HEIGHT - 6} textAnchor="middle">
              {label}
            </SvgText>
          ))}
          <Path d={spread} stroke={colors.pain} strokeOpacity={0.3} strokeWidth={2} fill="none" />
          <Path d={path} stroke={colors.pain} strokeWidth={2} fill="none" />
          {dots.map(({ from, x, y }) => (
            <Circle key={from} cx={x} cy={y} r={dots.length > 45 ? 2 : 3.5} fill={colors.pain} />
          ))}
        </Svg>
      )}
    </View>
  );
}
