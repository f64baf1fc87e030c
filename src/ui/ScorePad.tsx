import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SKIPPED_BY_TAB } from '@/platform/focus';
import { useClearableChoice } from './double-tap';
import { useRestingFill } from './placement';
import { SCORES, useScoreColors, type ScoreInputProps } from './score-scale';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useLargeText } from './text-size';
import { radius, size, space, useTheme } from './theme';
import { useWindowSize } from './window-size';

/** 0 to 10 as keys. The label is for screen readers: put the pad in a Card or a Field to show one. */
export function ScorePad({
  label,
  value,
  onChange,
  ends = ['none', 'worst'],
  tenIsBest,
}: ScoreInputProps): ReactElement {
  const resting = useTheme().colors[useRestingFill()];
  const colorsOf = useScoreColors(tenIsBest);
  const tap = useClearableChoice(value, onChange);
  const isLarge = useLargeText();
  const { isNarrow } = useWindowSize();
  const cell = [styles.cell, { width: isLarge ? '33.33%' : isNarrow ? '25%' : '16.66%' } as const];
  const endsFitACell = !isLarge && ends.every((end) => end.length <= 5);
  const wordsFor: Record<number, string> = { 0: `, ${ends[0]}`, 10: `, ${ends[1]}` };

  return (
    <View role="radiogroup" aria-label={label} style={styles.pad}>
      {SCORES.map((score) => {
        const chosen = score === value ? colorsOf(score) : null;
        return (
          <Tappable
            key={score}
            role="radio"
            {...(score !== (value ?? 0) && SKIPPED_BY_TAB)}
            aria-checked={chosen !== null}
            aria-label={`${label} ${score} of 10${wordsFor[score] ?? ''}`}
            onPress={() => tap(score)}
            style={cell}
          >
            <View
              style={[
                styles.key,
                { backgroundColor: chosen?.fill ?? resting, borderColor: chosen?.ring ?? resting },
              ]}
            >
              <Text variant="section" style={chosen ? { color: chosen.numeral } : styles.numeral}>
                {score}
              </Text>
            </View>
          </Tappable>
        );
      })}
      <View aria-hidden style={endsFitACell ? [cell, styles.ends] : styles.endsLine}>
        <Text variant={endsFitACell ? 'tab' : 'caption'} color="ink2" centered style={styles.endWords}>
          {`0 ${ends[0]}${endsFitACell ? '\n' : ' · '}10 ${ends[1]}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.keys / 2 },
  // The gaps between keys belong to the keys, for an unsteady thumb.
  cell: { padding: space.keys / 2, borderRadius: radius.control + space.keys / 2, outlineOffset: 0 },
  key: {
    minHeight: size.control,
    borderRadius: radius.control,
    borderWidth: 2.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  numeral: { fontWeight: '500' },
  ends: { padding: 0, justifyContent: 'center' },
  endsLine: { width: '100%', padding: space.keys / 2 },
  endWords: { fontWeight: '400' },
});
