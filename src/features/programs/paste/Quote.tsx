import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { space, useTheme } from '@/ui/theme';

/** Words of the pasted text, set apart from what the app made of them. */
export function Quote({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ borderLeftWidth: 3, borderColor: colors.line, paddingLeft: space.rows }}>
      <Text variant="secondary" selectable>{`“${text}”`}</Text>
    </View>
  );
}
