import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOutlet } from './feedback-state';
import { Notices } from './Notices';
import { PlacementContext } from './placement';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Text } from './Text';
import { useLargeText } from './text-size';
import { size, space, useTheme } from './theme';

interface ScreenProps extends ScreenHeaderProps {
  /** A control that stays under the header, such as a range picker. */
  toolbar?: ReactNode;
  /** The main action, pinned to the bottom edge and kept above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as a FlashList does, or fills the page. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Lets the last control scroll clear of a toast. */
const TOAST_ROOM = 80;

export function Screen({ toolbar, footer, scroll = true, children, ...header }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTabs ? 0 : insets.bottom;
  const [isScrolled, setScrolled] = useState(false);
  // Large text would leave a pinned header little page to show.
  const isHeaderPinned = !useLargeText() || !scroll;

  const subtitle = !header.onBack && header.subtitle && (
    <Text variant="secondary" style={styles.subtitle}>
      {header.subtitle}
    </Text>
  );
  const top = (
    <View style={[styles.column, styles.top]}>
      <ScreenHeader {...header} isScrolled={isScrolled && isHeaderPinned} />
      {toolbar ? subtitle : null}
      {toolbar}
    </View>
  );
  const content = (
    <View style={[styles.column, styles.content, !scroll && styles.fill]}>
      {toolbar ? null : subtitle}
      {children}
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        {
          backgroundColor: colors.bg,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <PlacementContext value="page">
        {isHeaderPinned && top}
        <View role="main" style={styles.fill}>
          {scroll ? (
            <ScrollView
              tabIndex={Platform.select({ web: 0 as const })}
              keyboardShouldPersistTaps="handled"
              scrollEventThrottle={64}
              onScroll={
                header.onBack
                  ? undefined
                  : ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > space.section)
              }
              style={{ outlineColor: colors.accent, outlineOffset: -2 }}
              contentContainerStyle={{ flexGrow: 1, paddingBottom: TOAST_ROOM + (footer ? 0 : bottomInset) }}
            >
              {!isHeaderPinned && top}
              {content}
            </ScrollView>
          ) : (
            content
          )}
          <ScreenOutlet bottom={space.buttons + (footer ? 0 : bottomInset)} />
        </View>
      </PlacementContext>
      {footer ? (
        <PlacementContext value="footer">
          <View style={[styles.column, styles.footer, { paddingBottom: Math.max(bottomInset, space.cards) }]}>
            {footer}
          </View>
        </PlacementContext>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** Screens further back stay mounted. One outside any navigator, such as the recovery screen, is in front. */
function useIsInFront(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

function ScreenOutlet({ bottom }: { bottom: number }): ReactElement | null {
  const state = useOutlet('screen', useIsInFront());
  return state && <Notices state={state} edge={{ bottom }} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.page, alignSelf: 'center', paddingHorizontal: space.page },
  top: { paddingTop: space.buttons, paddingBottom: space.keys, gap: space.keys },
  subtitle: { paddingHorizontal: 4, marginTop: -space.tight },
  content: { flexGrow: 1, paddingTop: space.tight, gap: space.cards },
  footer: { paddingTop: space.buttons, gap: space.buttons },
});
