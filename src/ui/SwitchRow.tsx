import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { radius, useTheme } from './theme';
import { ToggleRow, type ToggleProps } from './ToggleRow';

export function SwitchRow(props: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const mark = props.value ? (
    <View
      style={[
        styles.track,
        { backgroundColor: colors.accent, borderColor: colors.accent, alignItems: 'flex-end' },
      ]}
    >
      <View style={[styles.knob, { backgroundColor: colors.onAccent }]}>
        <Icon icon={Check} size={14} strokeWidth={3} />
      </View>
    </View>
  ) : (
    <View style={[styles.track, { backgroundColor: colors.fill, borderColor: colors.edge }]}>
      <View style={[styles.knob, styles.knobOff, { backgroundColor: colors.edge }]} />
    </View>
  );
  return <ToggleRow role="switch" mark={mark} {...props} />;
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderWidth: 2, borderRadius: radius.round },
  knob: { width: 24, height: 24, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  knobOff: { transform: [{ scale: 0.7 }] },
});
