import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

export function Badge({ label, quiet }: { label: string; quiet?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        backgroundColor: quiet ? colors.fill : colors.tint,
        borderRadius: radius.bar,
        paddingHorizontal: space.buttons,
        paddingVertical: 3,
      }}
    >
      <Text variant="caption" strong color={quiet ? 'ink2' : 'accent'}>
        {label}
      </Text>
    </View>
  );
}
