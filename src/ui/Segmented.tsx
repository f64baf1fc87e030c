import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from './Chips';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, size, useTheme } from './theme';
import { useWindowSize } from './window-size';

interface SegmentedProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { isLargeText, isNarrow } = useWindowSize();
  // Equal segments would break a long word.
  const areEqual =
    !isLargeText && !isNarrow && options.every((option) => option.label.length * options.length <= 30);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.line }]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.spokenLabel}
            onPress={() => onChange(option.value)}
            style={[styles.segment, areEqual && styles.equal]}
          >
            <View
              style={[styles.face, isChosen && { backgroundColor: colors.card, borderColor: colors.edge }]}
            >
              <Text
                variant="secondary"
                centered
                color={isChosen ? 'accent' : 'ink'}
                style={{ fontWeight: isChosen ? '600' : '500' }}
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.segmented },
  segment: {
    flexGrow: 1,
    minHeight: size.control,
    minWidth: size.control,
    maxWidth: '100%',
    padding: 3,
    borderRadius: radius.segmented,
  },
  equal: { flexBasis: 0 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 4,
    borderRadius: radius.segmented - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
