import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { barsOf, fixedAxis, type DateAxis, type Plot } from '@/core/charts';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { space, useTheme } from '@/ui/theme';
import { barsPath, Cursor } from './ChartDrawing';
import type { Point } from './model';

const HEIGHT = 26;
const WIDEST_BAR = 20;

interface LaneProps {
  name: string;
  points: readonly Point[];
  /** The index of the point being read. */
  cursor: number;
  dates: DateAxis;
  plot: Plot;
  width: number;
}

/** A strip of bars under a chart, on its date axis. They stand on zero, and the tallest fills the strip. */
export function Lane({ name, points, cursor, dates, plot, width }: LaneProps): ReactElement {
  const { colors } = useTheme();
  const highest = Math.max(0, ...points.map(({ value }) => value ?? 0));
  const axis = fixedAxis([0, highest || 1], { top: 2, bottom: HEIGHT - 1 });
  const point = points[cursor];
  return (
    <View style={{ paddingTop: space.buttons, gap: space.tight }}>
      <Row spread style={{ rowGap: 0, paddingLeft: plot.left, paddingRight: width - plot.right }}>
        <Text variant="caption">{name}</Text>
        <Text variant="caption" color="ink" strong>
          {point?.text}
        </Text>
      </Row>
      <Svg width={width} height={HEIGHT}>
        {point && <Cursor period={point} dates={dates} top={0} bottom={HEIGHT} />}
        <Path
          d={barsPath(barsOf(points, ({ value }) => value, dates, axis, WIDEST_BAR))}
          fill={colors.accent}
          fillOpacity={0.7}
        />
        <Line x1={plot.left} x2={plot.right} y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={colors.line} />
      </Svg>
    </View>
  );
}
