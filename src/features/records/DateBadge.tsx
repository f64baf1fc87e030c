import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { weekdayOf, type LocalDate } from '@/core/time';
import { useFormats } from '@/ui/formats';
import { Text } from '@/ui/Text';
import { radius, size, space, useTheme } from '@/ui/theme';

/** A calendar leaf. The row beside it gives the date in words, so screen readers pass over it. */
export function DateBadge({ date, upcoming }: { date: LocalDate; upcoming: boolean }): ReactElement {
  const { colors } = useTheme();
  const formats = useFormats();
  const color = upcoming ? 'accent' : 'ink2';
  return (
    <View aria-hidden style={[styles.leaf, { backgroundColor: upcoming ? colors.tint : colors.fill }]}>
      <Text variant="tab" color={color} strong maxScale={1.3}>
        {(upcoming ? formats.weekday(weekdayOf(date)) : formats.month(date)).toUpperCase()}
      </Text>
      <Text variant="section" color={color} maxScale={1.3}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  leaf: {
    minWidth: size.control,
    minHeight: size.control,
    padding: space.tight,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
