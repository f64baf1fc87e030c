import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useTheme } from './theme';
import { ToggleRow, type ToggleProps } from './ToggleRow';

export function CheckRow(props: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const mark = (
    <View
      style={[
        styles.box,
        props.value
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { borderColor: colors.edge },
      ]}
    >
      {props.value && <Icon icon={Check} size={16} strokeWidth={3} color="onAccent" />}
    </View>
  );
  return <ToggleRow role="checkbox" mark={mark} {...props} />;
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
