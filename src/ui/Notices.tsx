import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Button } from './Button';
import type { FeedbackState } from './feedback-state';
import { Icon } from './Icon';
import { PlacementContext } from './placement';
import { Text } from './Text';
import { useLargeText } from './text-size';
import { radius, size, space, useTheme } from './theme';
import { UndoButton } from './UndoButton';

interface NoticesProps {
  state: FeedbackState;
  edge: Pick<ViewStyle, 'top' | 'bottom'>;
}

/** The current problem and toast, floating at one edge of their outlet. */
export function Notices({ state: { toast, problem, dismiss }, edge }: NoticesProps): ReactElement {
  const { colors } = useTheme();
  const messageStyle = [styles.message, useLargeText() && styles.largeMessage];
  return (
    <PlacementContext value="card">
      <View style={[styles.layer, edge]}>
        {problem && (
          <View
            key={problem.id}
            style={[styles.notice, { backgroundColor: colors.card, borderColor: colors.pain }]}
          >
            <Icon icon={CircleAlert} color="pain" />
            <Text role="alert" variant="secondary" color="ink" style={messageStyle}>
              {problem.message}
            </Text>
            <Button label="Dismiss" icon={X} iconOnly variant="neutral" onPress={() => dismiss('problem')} />
          </View>
        )}
        {toast && (
          <View
            key={toast.id}
            style={[styles.notice, { backgroundColor: colors.ink, borderColor: colors.ink }]}
          >
            {/* A tap meant for something under the toast clears it away. */}
            <Text
              role="alert"
              variant="secondary"
              color="bg"
              onPress={() => dismiss('toast')}
              style={messageStyle}
            >
              {toast.message}
            </Text>
            {toast.undo && (
              <UndoButton
                variant="tinted"
                onPress={() => {
                  dismiss('toast');
                  toast.undo?.();
                }}
              />
            )}
          </View>
        )}
      </View>
    </PlacementContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.page,
    right: space.page,
    zIndex: 2,
    alignItems: 'center',
    gap: space.buttons,
    pointerEvents: 'box-none',
  },
  notice: {
    width: '100%',
    maxWidth: size.page - 2 * space.page,
    minHeight: size.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: space.rows,
    padding: 4,
    paddingLeft: 14,
    borderRadius: radius.action + 2,
    borderWidth: 2,
  },
  message: { flexGrow: 1, flexBasis: 0, paddingVertical: space.keys },
  // Large words push the button onto a line of its own.
  largeMessage: { flexBasis: 200 },
});
