import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useLargeText } from './text-size';
import { radius, size, space } from './theme';

export interface ToggleProps {
  label: string;
  detail?: string | null;
  spokenLabel?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

interface ToggleRowProps extends ToggleProps {
  role: 'switch' | 'checkbox';
  mark: ReactNode;
}

/** What SwitchRow and CheckRow share: the whole row is the target. */
export function ToggleRow({
  role,
  mark,
  label,
  detail,
  spokenLabel,
  value,
  onChange,
  disabled,
}: ToggleRowProps): ReactElement {
  // A switch moves under words that need the whole line.
  const mayWrap = useLargeText() && role === 'switch';
  return (
    <Tappable
      role={role}
      aria-checked={value}
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, mayWrap && styles.wrapping]}
    >
      {role === 'checkbox' && mark}
      <Stack gap="none" style={styles.words}>
        <Text variant={role === 'switch' ? 'row' : 'body'}>{label}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </Stack>
      {role === 'switch' && mark}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    paddingVertical: 3,
    borderRadius: radius.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.cards,
  },
  wrapping: { flexWrap: 'wrap', rowGap: space.tight, paddingVertical: space.buttons },
  words: { flexGrow: 1, flexShrink: 1 },
});
