import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useLargeText } from './text-size';
import { radius, size, space } from './theme';
import { useWindowSize } from './window-size';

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
  // Large text needs the whole line, so the title's colour stands in for the chevron.
  const isLarge = useLargeText();
  const { isNarrow } = useWindowSize();
  const isValueBelow = isLarge || (isNarrow && Boolean(icon ?? leading));
  const valueText = value ? (
    <Text variant="secondary" style={!isValueBelow && styles.value}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon ? !isLarge && <Icon icon={icon} /> : !(isLarge && value) && leading}
      <View style={isLarge ? styles.largeWords : styles.words}>
        <Text variant="row" color={isLarge && onPress ? 'accent' : 'ink'}>
          {title}
        </Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
        {isValueBelow && valueText && (
          <Row wrap={false}>
            {isLarge && leading}
            {valueText}
          </Row>
        )}
      </View>
      {!isValueBelow && valueText}
      {onPress && !trailing && !isLarge && <Icon icon={ChevronRight} color="ink2" size={20} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable
          onPress={onPress}
          aria-label={spokenLabel}
          style={[styles.main, isLarge && styles.wholeLine]}
        >
          {content}
        </Tappable>
      ) : (
        <View style={[styles.main, isLarge && styles.wholeLine]}>{content}</View>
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
  wholeLine: { flexBasis: '100%', flexWrap: 'wrap', rowGap: space.tight, paddingVertical: space.buttons },
  words: { flex: 1 },
  largeWords: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
