import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useLargeText } from './text-size';
import { radius, size, space } from './theme';

interface ListRowProps {
  title: string;
  detail?: string | null;
  /** Quiet text at the far end. */
  value?: string | null;
  icon?: IconShape;
  /** In place of an icon: a StatusMark, a ScorePin. */
  leading?: ReactNode;
  /** In place of the chevron: a Badge or a Button. It sits outside the part that is pressed. */
  trailing?: ReactNode;
  onPress?(): void;
  spokenLabel?: string;
}

export function ListRow({
  title,
  detail,
  value,
  icon,
  leading,
  trailing,
  onPress,
  spokenLabel,
}: ListRowProps): ReactElement {
  const isStacked = useLargeText();
  const valueText = value ? (
    <Text variant="secondary" style={!isStacked && styles.value}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon ? <Icon icon={icon} /> : leading}
      <View style={styles.words}>
        <Text variant="row">{title}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
      {onPress && !trailing && <Icon icon={ChevronRight} color="ink2" size={20} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable
          onPress={onPress}
          aria-label={spokenLabel}
          style={[styles.main, isStacked && styles.wholeLine]}
        >
          {content}
        </Tappable>
      ) : (
        <View style={[styles.main, isStacked && styles.wholeLine]}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.buttons },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120,
    minHeight: size.control,
    paddingVertical: 3,
    borderRadius: radius.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.cards,
  },
  wholeLine: { flexBasis: '100%' },
  words: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
