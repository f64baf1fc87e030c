import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClearableChoice } from './double-tap';
import { Row } from './Row';
import { SCORES, type ScoreInputProps } from './score-scale';
import { ScorePad } from './ScorePad';
import { ScorePin } from './ScorePin';
import { Stack } from './Stack';
import { useTapOrSlide } from './tap-or-slide';
import { Text } from './Text';
import { radius, size, useTheme } from './theme';
import { useWindowSize } from './window-size';

const TRACK_HEIGHT = 30;
const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -10,
  End: 10,
};

type ScoreSliderProps = ScoreInputProps & { ends: readonly [string, string] };

const onScale = (score: number): number => Math.min(10, Math.max(0, score));

/** 0 to 10 with no thumb until answered. At large text sizes, or where its stops would be too narrow, it becomes a number pad. */
export function ScoreSlider(props: ScoreSliderProps): ReactElement {
  const { label, value, ends } = props;
  const { isLargeText, isNarrow } = useWindowSize();
  const isPad = isLargeText || isNarrow;
  return (
    <Stack gap={isPad ? 'keys' : 'none'}>
      <Row spread aria-hidden style={styles.heading}>
        <Text variant="row">{label}</Text>
        <Text variant="secondary">
          {value !== null && <Text variant="row">{value}</Text>}
          {value === null ? 'Not answered' : ' of 10'}
        </Text>
      </Row>
      {isPad ? (
        <ScorePad {...props} />
      ) : (
        <>
          <Track {...props} />
          <Row spread wrap={false} aria-hidden style={styles.ends}>
            <Text variant="caption">{ends[0]}</Text>
            <Text variant="caption">{ends[1]}</Text>
          </Row>
        </>
      )}
    </Stack>
  );
}

function Track({ label, value, onChange, ends, tenIsBest }: ScoreSliderProps): ReactElement {
  const { colors, ramp } = useTheme();
  const width = useRef(0);
  const tap = useClearableChoice(value, onChange);
  const touchHandlers = useTapOrSlide((x, isTap) => {
    const score = onScale(Math.floor((x / width.current) * SCORES.length));
    if (isTap) tap(score);
    else if (score !== value) onChange(score);
  });
  const step = (by: number): void =>
    onChange(value === null && Math.abs(by) === 1 ? 0 : onScale((value ?? 0) + by));

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={`${label}, from 0, ${ends[0]}, to 10, ${ends[1]}`}
      aria-valuemin={0}
      aria-valuemax={10}
      aria-valuenow={value ?? 0}
      aria-valuetext={value === null ? 'Not answered' : `${value} of 10`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === 'increment') step(1);
        else if (value) step(-1);
        else onChange(null);
      }}
      onKeyDown={(event) => {
        const { key } = event.nativeEvent;
        if (KEY_STEPS[key]) step(KEY_STEPS[key]);
        else if (/^\d$/.test(key)) onChange(key === '0' && value === 1 ? 10 : Number(key));
        else if (key === 'Backspace' || key === 'Delete') onChange(null);
        else return;
        event.preventDefault();
      }}
      onLayout={({ nativeEvent }) => {
        width.current = nativeEvent.layout.width;
      }}
      {...touchHandlers}
      style={[styles.target, { outlineColor: colors.accent }]}
    >
      <View style={[styles.track, { backgroundColor: colors.fill }]}>
        {value !== null && (
          <View
            style={[
              styles.filled,
              {
                width: `${((value + 0.5) / SCORES.length) * 100}%`,
                backgroundColor: tenIsBest ? colors.tint : ramp(0).fill,
              },
            ]}
          />
        )}
        {SCORES.map((score) => (
          <View key={score} style={[styles.stop, score === value && styles.thumb]}>
            {score === value ? (
              <ScorePin score={score} tenIsBest={tenIsBest} size={38} />
            ) : (
              <Text
                variant="secondary"
                selectable={false}
                color={value !== null && score < value ? 'ink' : 'ink2'}
              >
                {score}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { rowGap: 0 },
  ends: { marginTop: -4, pointerEvents: 'none' },
  target: { height: size.control, justifyContent: 'center', borderRadius: radius.round, cursor: 'pointer' },
  track: { height: TRACK_HEIGHT, borderRadius: radius.round, flexDirection: 'row', pointerEvents: 'none' },
  filled: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderTopLeftRadius: TRACK_HEIGHT / 2,
    borderBottomLeftRadius: TRACK_HEIGHT / 2,
  },
  stop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  thumb: { zIndex: 1 },
});
