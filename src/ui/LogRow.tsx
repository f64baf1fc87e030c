import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useMeasured } from './measured';
import { StatusMark, type Status } from './StatusMark';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, size, space } from './theme';
import { useWindowSize } from './window-size';

interface LogRowProps {
  title: string;
  detail?: string | null;
  /** Once logged, this takes the place of the buttons: `{ status: 'done', text: 'Taken 08:06' }`. */
  logged?: { status: Status; text: string } | null;
  /** Opens the editor: from the whole row once logged, and from its name before. */
  onPress?(): void;
  spokenLabel?: string;
  /** The buttons that log it. */
  children?: ReactNode;
}

/** A thing to log. It keeps its height once logged, so nothing moves under the thumb. */
export function LogRow({ title, detail, logged, onPress, spokenLabel, children }: LogRowProps): ReactElement {
  const { isLargeText: isStacked, isNarrow } = useWindowSize();
  // Buttons on lines of their own are taller than the answer that replaces them.
  const mayShrink = isStacked || isNarrow;
  const tallest = useMeasured();
  const content = (
    <>
      <View style={[styles.words, isStacked && styles.wholeLine]}>
        <Text variant="row">{title}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
      {logged && (
        <View style={styles.end}>
          <StatusMark status={logged.status} />
          <Text variant="secondary" color="ink">
            {logged.text}
          </Text>
          {onPress && <Icon icon={ChevronRight} color="ink2" size={20} />}
        </View>
      )}
    </>
  );
  const mainStyle = [styles.row, styles.main, isStacked && styles.wholeLine];
  return (
    <View
      style={[styles.row, mayShrink && { minHeight: tallest.height }]}
      onLayout={mayShrink ? tallest.onLayout : undefined}
    >
      {onPress ? (
        <Tappable onPress={onPress} aria-label={spokenLabel} style={mainStyle}>
          {content}
        </Tappable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {!logged && children ? (
        <View style={[styles.end, styles.buttons, isStacked && styles.fullWidth]}>{children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.buttons,
  },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 108, minHeight: size.control, borderRadius: radius.bar },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 108 },
  wholeLine: { flexBasis: '100%' },
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.keys,
    minHeight: size.control,
    maxWidth: '100%',
  },
  fullWidth: { flexBasis: '100%', flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
  buttons: { flexWrap: 'wrap', gap: space.buttons },
});
