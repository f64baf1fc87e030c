import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

const STROKE = 14;
const LARGEST = 248;
const SMALLEST = 208;

interface TimerRingProps {
  label: string;
  figure: string;
  unit: string;
  /** The part of the ring that is drawn, from 0 to 1. */
  share: number;
  /** A rest is drawn quietly, to tell it from effort at a glance. */
  isResting: boolean;
}

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < 760;
}

export function TimerRing({ label, figure, unit, share, isResting }: TimerRingProps): ReactElement {
  const { colors } = useTheme();
  const width = useIsShortScreen() ? SMALLEST : LARGEST;
  const centre = width / 2;
  const ring = { cx: centre, cy: centre, r: centre - STROKE / 2, strokeWidth: STROKE };
  const length = 2 * Math.PI * ring.r;

  return (
    <View
      accessible
      role="timer"
      aria-label={`${label}, ${figure} ${unit}`}
      style={[styles.ring, { width, height: width }]}
    >
      <Svg aria-hidden width={width} height={width} style={StyleSheet.absoluteFill}>
        <Circle {...ring} fill={colors.card} stroke={colors.line} />
        {share > 0 && (
          <Circle
            {...ring}
            fill="none"
            stroke={isResting ? colors.edge : colors.accent}
            strokeLinecap="round"
            strokeDasharray={`${length * share} ${length}`}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <Text
        variant="section"
        color={isResting ? 'ink2' : 'accent'}
        centered
        maxScale={1.1}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant="timer" maxScale={1} style={figure.length > 3 && styles.longFigure}>
        {figure}
      </Text>
      <Text variant="secondary" maxScale={1.2}>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  label: { maxWidth: '62%' },
  longFigure: { fontSize: 56, lineHeight: 76 },
});
