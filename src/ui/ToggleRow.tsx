import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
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
  return (
    <Tappable
      role={role}
      aria-checked={value}
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {role === 'checkbox' && mark}
      <Stack grow gap="none">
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
});
