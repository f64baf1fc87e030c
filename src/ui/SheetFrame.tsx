import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { PlacementContext } from './placement';
import { useReducedMotion } from './reduced-motion';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, size, space, useTheme } from './theme';

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, a tap outside, Escape and Android's Back. */
  onClose(): void;
  /** A button beside the title, such as Remove. */
  action?: ReactNode;
  /** The main action, pinned under the content. */
  footer?: ReactNode;
  /** Leaves the page behind undimmed, for a sheet that edits something on show there. */
  undimmed?: boolean;
  children?: ReactNode;
}

const RISE = {
  toValue: 0,
  duration: 180,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: Platform.OS !== 'web',
};

/** What Sheet and the question dialog share. The Modal traps focus and gives it back. */
export function SheetFrame({
  title,
  subtitle,
  onClose,
  action,
  footer,
  undimmed,
  children,
  overlay,
}: SheetFrameProps & { overlay?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const [drop] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (isStill) return;
    drop.setValue(32);
    Animated.timing(drop, RISE).start();
  }, [drop, isStill]);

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
        style={[styles.layer, { paddingTop: insets.top + space.section }]}
      >
        <Animated.View
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {
              backgroundColor: colors.card,
              paddingBottom: Math.max(insets.bottom, space.page),
              transform: [{ translateY: drop }],
            },
          ]}
        >
          <PlacementContext value="card">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Row wrap={false} style={styles.header}>
                <Row style={styles.titleAndAction}>
                  <Stack gap="none" style={styles.title}>
                    <Text variant={title.length > 22 ? 'section' : 'figure'} heading={2}>
                      {title}
                    </Text>
                    {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
                  </Stack>
                  {action}
                </Row>
                <Button label="Close" icon={X} iconOnly variant="neutral" onPress={onClose} />
              </Row>
              {children}
            </ScrollView>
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
          onPress={onClose}
          style={[StyleSheet.absoluteFill, !undimmed && { backgroundColor: colors.scrim }]}
        />
        {overlay}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: size.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: '0 -6px 28px rgba(0, 0, 0, 0.16)',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  content: { padding: space.page, paddingBottom: 4, gap: space.cards },
  header: { alignItems: 'flex-start' },
  titleAndAction: { flex: 1, minHeight: size.control, alignContent: 'center' },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  footer: { paddingHorizontal: space.page, paddingTop: space.buttons, gap: space.buttons },
});
