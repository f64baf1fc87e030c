import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconShape } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, size, space, useTheme } from './theme';
import { useWindowSize } from './window-size';

interface TabBarProps<Key extends string> {
  tabs: readonly { key: Key; label: string; icon: IconShape }[];
  activeKey: Key;
  onSelect(key: Key): void;
}

/** Along the bottom, or a rail at the side of a wide screen. */
export function TabBar<Key extends string>({ tabs, activeKey, onSelect }: TabBarProps<Key>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { hasRail: isRail, isRoomy } = useWindowSize();
  return (
    <View
      role="tablist"
      style={[
        { backgroundColor: colors.card, borderColor: colors.line },
        isRail
          ? [
              styles.rail,
              isRoomy && styles.spaced,
              { paddingTop: insets.top + space.page, paddingLeft: insets.left },
            ]
          : [styles.bar, { paddingBottom: insets.bottom }],
      ]}
    >
      {tabs.map(({ key, label, icon }) => {
        const isActive = key === activeKey;
        const color = isActive ? 'accent' : 'ink2';
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={isActive}
            onPress={() => onSelect(key)}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
          >
            <View style={[styles.pill, isActive && { backgroundColor: colors.tint }]}>
              <Icon icon={icon} color={color} />
            </View>
            <Text variant="tab" color={color} strong={isActive}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  spaced: { gap: space.buttons },
  tab: {
    minHeight: size.action,
    paddingVertical: space.keys,
    alignItems: 'center',
    gap: space.tight,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
  barTab: { flex: 1 },
  railTab: { width: 96 },
  pill: { width: 56, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
});
