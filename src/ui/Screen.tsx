import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { focusClearOf, holdFocus, OUT_OF_REACH } from '@/platform/focus';
import { useAndroidBack } from './android-back';
import { useOutlet } from './feedback-state';
import { useIsInFront } from './in-front';
import { Notices } from './Notices';
import { PlacementContext } from './placement';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { useLargeText } from './text-size';
import { size, space, useTheme } from './theme';
import { TopBarHeightContext } from './top-bar';
import { useWindowSize } from './window-size';

interface ScreenProps extends ScreenHeaderProps {
  /** A control that stays under the header, such as a range picker. */
  toolbar?: ReactNode;
  /** The main action, pinned to the bottom edge and kept above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as a FlashList does, or fills the page. */
  scroll?: boolean;
  /** Cards that follow the children, or stand beside them where there is room for two columns. */
  beside?: ReactNode;
  children?: ReactNode;
}

/** Lets the last control scroll clear of a toast. */
const TOAST_ROOM = 80;

export function Screen({
  toolbar,
  footer,
  scroll = true,
  beside,
  children,
  ...header
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { hasRail, hasTwoColumns } = useWindowSize();
  // The tabs take the inset of whichever edge they are on.
  const bottomInset = isInTabs && !hasRail ? 0 : insets.bottom;
  const leftInset = isInTabs && hasRail ? 0 : insets.left;
  const topBarHeight = useContext(TopBarHeightContext);
  const isSplit = hasTwoColumns && Boolean(beside);
  const column = [styles.column, isSplit && styles.twoColumns];
  const [isScrolled, setScrolled] = useState(false);
  const isLarge = useLargeText();
  // Large text would leave a pinned header little page to show.
  const isHeaderPinned = !isLarge || !scroll;
  const toastRoom = isLarge ? 2 * TOAST_ROOM : TOAST_ROOM;

  const isInFront = useIsInFront();
  useAndroidBack(isInFront ? header.onBack : undefined);
  const frame = useRef<HostInstance>(null);
  useEffect(() => (isInFront ? holdFocus(frame.current) : undefined), [isInFront]);

  const subtitle = !header.onBack && header.subtitle && (
    <Text variant="secondary" style={styles.subtitle}>
      {header.subtitle}
    </Text>
  );
  const top = (
    <View style={[column, styles.top]}>
      <ScreenHeader {...header} isScrolled={isScrolled && isHeaderPinned} />
      {toolbar ? subtitle : null}
      {toolbar}
    </View>
  );
  const content = (
    <View style={[column, styles.content, !scroll && styles.fill]}>
      {toolbar ? null : subtitle}
      {beside ? (
        <View style={[styles.cards, isSplit && styles.sideBySide]}>
          <View style={[styles.cards, isSplit && styles.fill]}>{children}</View>
          <View style={[styles.cards, isSplit && styles.fill]}>{beside}</View>
        </View>
      ) : (
        children
      )}
    </View>
  );

  return (
    <View
      ref={frame}
      style={[
        styles.fill,
        !isInFront && OUT_OF_REACH,
        {
          backgroundColor: colors.bg,
          paddingTop: topBarHeight === null ? insets.top : 0,
          paddingLeft: leftInset,
          paddingRight: insets.right,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={topBarHeight ?? 0} style={styles.fill}>
        <PlacementContext value="page">
          {isHeaderPinned && top}
          <View role="main" style={styles.fill}>
            {scroll ? (
              <Scroller
                tabIndex={Platform.select({ web: 0 as const })}
                onScroll={
                  header.onBack
                    ? undefined
                    : ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > space.section)
                }
                style={[{ outlineColor: colors.accent, outlineOffset: -2 }, focusClearOf(toastRoom)]}
                contentContainerStyle={{
                  flexGrow: 1,
                  paddingBottom: toastRoom + (footer ? 0 : bottomInset),
                }}
              >
                {!isHeaderPinned && top}
                {content}
              </Scroller>
            ) : (
              content
            )}
            <ScreenOutlet isInFront={isInFront} bottom={space.buttons + (footer ? 0 : bottomInset)} />
          </View>
        </PlacementContext>
        {footer ? (
          <PlacementContext value="footer">
            <View
              style={[styles.column, styles.footer, { paddingBottom: Math.max(bottomInset, space.cards) }]}
            >
              {footer}
            </View>
          </PlacementContext>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

function ScreenOutlet({ isInFront, bottom }: { isInFront: boolean; bottom: number }): ReactElement | null {
  const state = useOutlet('screen', isInFront);
  return state && <Notices state={state} edge={{ bottom }} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.page, alignSelf: 'center', paddingHorizontal: space.page },
  twoColumns: { maxWidth: size.widePage },
  cards: { gap: space.cards },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.page },
  top: { paddingTop: space.buttons, paddingBottom: space.keys, gap: space.keys },
  subtitle: { paddingHorizontal: 4, marginTop: -space.tight },
  content: { flexGrow: 1, paddingTop: space.tight, gap: space.cards },
  footer: { paddingTop: space.buttons, gap: space.buttons },
});
