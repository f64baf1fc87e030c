import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { nearestIndex, type Flag } from '@/core/charts';
import type { Marker } from '@/core/figures';
import type { Formats, LocalDate } from '@/core/time';
import { useToday } from '@/state/moment';
import { useFormats } from '@/ui/formats';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { FLAG_SIZE } from './ChartDrawing';

const FLAGS_LISTED = 3;
const MARKERS_LISTED = 2;

function flagText(markers: readonly Marker[], today: LocalDate, formats: Formats): string {
  const lines = markers.slice(0, MARKERS_LISTED).map(({ date, text }) => {
    const day = date.slice(0, 4) === today.slice(0, 4) ? formats.day(date) : formats.fullDate(date);
    return `${day} · ${text}`;
  });
  const others = markers.length - lines.length;
  return `${lines.join('\n')}${others > 0 ? `, and ${others} more` : ''}`;
}

/** What the flags nearest to the point being read stand for. The table has them all. */
export function FlagKey({ flags, x }: { flags: readonly Flag<Marker>[]; x: number }): ReactElement {
  const { colors } = useTheme();
  const formats = useFormats();
  const today = useToday();
  const first = Math.max(0, Math.min(nearestIndex(flags, x) - 1, flags.length - FLAGS_LISTED));
  return (
    <Stack gap="keys">
      {flags.slice(first, first + FLAGS_LISTED).map(({ number, markers }) => (
        <Row key={number} wrap={false} style={styles.line}>
          <View style={[styles.flag, { backgroundColor: colors.tint }]}>
            <Text variant="caption" color="accent" strong>
              {number}
            </Text>
          </View>
          <Text variant="caption" color="ink" style={styles.words}>
            {flagText(markers, today, formats)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  flag: {
    minWidth: FLAG_SIZE,
    minHeight: FLAG_SIZE,
    paddingHorizontal: 2,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { paddingTop: 1 },
});
