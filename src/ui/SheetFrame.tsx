import { useEffect, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type HostInstance,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dropFocusOutside, holdFocus, rememberFocus } from '@/platform/focus';
import { useSteadyPress } from './double-tap';
import { PlacementContext } from './placement';
import { useReducedMotion } from './reduced-motion';
import { Scroller } from './Scroller';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { useLargeText } from './text-size';
import { radius, size, space, useTheme } from './theme';
import { useWindowSize } from './window-size';

export interface SheetFrameProps extends SheetHeaderProps {
  /** The main action, pinned under the content. */
  footer?: ReactNode;
  /** Leaves the page behind undimmed, for a sheet that edits something on show there. */
  undimmed?: boolean;
  /** For a page that makes room above the sheet. */
  onPanelLayout?: ViewProps['onLayout'];
  children?: ReactNode;
}

const RISE = {
  toValue: 0,
  duration: 180,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: Platform.OS !== 'web',
};

/** How far down the screen a toast may reach. */
const NOTICE_REACH = 180;

/** What Sheet and the question dialog share. The Modal traps focus. */
export function SheetFrame({
  footer,
  undimmed,
  onPanelLayout,
  children,
  notices,
  ...heading
}: SheetFrameProps & { notices?: ReactNode }): ReactElement {
  const { title, onClose } = heading;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const [drop] = useState(() => new Animated.Value(isStill ? 0 : 32));
  useEffect(() => {
    if (!isStill) Animated.timing(drop, RISE).start();
  }, [drop, isStill]);

  // A dialog in the middle would cover what an undimmed sheet is there to leave on show.
  const isDialog = useWindowSize().isRoomy && !undimmed;
  const pressOutside = useSteadyPress(onClose, false);
  const [isTall, setTall] = useState(false);
  const panel = useRef<HostInstance>(null);
  // Read before a field in the sheet can take the focus.
  const [returnFocus] = useState(rememberFocus);
  useLayoutEffect(() => dropFocusOutside(panel.current), []);
  useEffect(() => returnFocus, [returnFocus]);
  useEffect(() => holdFocus(panel.current), []);

  // Large text would leave a pinned header little sheet to show.
  const isHeaderPinned = !useLargeText();
  const header = <SheetHeader {...heading} />;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.layer, isDialog && styles.centred, { paddingTop: insets.top + space.section }]}
      >
        <Animated.View
          ref={panel}
          onLayout={(event) => {
            setTall(event.nativeEvent.layout.y < NOTICE_REACH);
            onPanelLayout?.(event);
          }}
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isDialog && styles.dialog,
            {
              backgroundColor: colors.card,
              borderColor: colors.line,
              paddingBottom: Math.max(isDialog ? 0 : insets.bottom, space.page),
              transform: [{ translateY: drop }],
            },
          ]}
        >
          <PlacementContext value="card">
            {isHeaderPinned && <View style={styles.pinned}>{header}</View>}
            <Scroller contentContainerStyle={styles.content}>
              {!isHeaderPinned && header}
              {children}
            </Scroller>
          </PlacementContext>
          {footer ? (
            <PlacementContext value="sheetFooter">
              <View style={styles.footer}>{footer}</View>
            </PlacementContext>
          ) : null}
        </Animated.View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={pressOutside}
          style={[StyleSheet.absoluteFill, !undimmed && { backgroundColor: colors.scrim }]}
        />
        <View
          style={[
            styles.notices,
            { top: insets.top + space.buttons, maxWidth: isDialog ? size.dialog : size.page },
          ]}
        >
          <View style={[styles.passThrough, isTall && styles.clearOfClose]}>{notices}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: size.page,
    paddingTop: space.cards,
    // A shadow does not show in the dark.
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: '0 -6px 28px rgba(0, 0, 0, 0.16)',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  dialog: {
    maxWidth: size.dialog,
    marginBottom: space.section,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  notices: { position: 'absolute', zIndex: 2, width: '100%', pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  clearOfClose: { marginRight: size.control + space.buttons },
  pinned: { paddingHorizontal: space.page, paddingTop: 4, paddingBottom: space.buttons },
  content: { paddingHorizontal: space.page, paddingVertical: 4, gap: space.cards },
  footer: { paddingHorizontal: space.page, paddingTop: space.buttons, gap: space.buttons },
});
