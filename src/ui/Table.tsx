import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useLargeText } from './text-size';
import { space, useTheme } from './theme';

interface TableProps {
  label: string;
  /** `share` is a column's part of the width. */
  columns: readonly { head: string; share: number }[];
  /** The first cell of each row is its heading. */
  rows: readonly { key: string; cells: readonly ReactNode[] }[];
}

/** At large text sizes a row's cells go one under another, each with its column's heading. */
export function Table({ label, columns, rows }: TableProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useLargeText();
  const heads = columns.map(({ head }) => (
    <Text key={head} variant="caption">
      {head}
    </Text>
  ));
  return (
    <View role="table" aria-label={label}>
      {!isStacked && (
        <View role="row" style={styles.row}>
          {columns.map(({ head, share }, index) => (
            <View key={head} role="columnheader" style={{ flex: share }}>
              {heads[index]}
            </View>
          ))}
        </View>
      )}
      {rows.map(({ key, cells }) => (
        <View
          key={key}
          role="row"
          style={[styles.row, styles.ruled, isStacked && styles.stacked, { borderColor: colors.line }]}
        >
          {columns.map(({ head, share }, index) => (
            <View key={head} role={index === 0 ? 'rowheader' : 'cell'} style={!isStacked && { flex: share }}>
              {isStacked && index > 0 && heads[index]}
              {cells[index]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.buttons, paddingVertical: 4 },
  ruled: { borderTopWidth: 1 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.tight },
});
