import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useLargeText } from './text-size';
import { size } from './theme';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, a tap outside, Escape and Android's Back. */
  onClose(): void;
  /** A button beside the title, such as Remove. */
  action?: ReactNode;
}

export function SheetHeader({ title, subtitle, onClose, action }: SheetHeaderProps): ReactElement {
  const isLarge = useLargeText();
  return (
    <Row wrap={false} style={isLarge ? styles.titleBelow : styles.oneLine}>
      <Stack gap="none" style={!isLarge && styles.title}>
        <Text variant={isLarge || title.length > (action ? 10 : 22) ? 'section' : 'figure'} heading={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Stack>
      <Row wrap={false} style={styles.buttons}>
        {action}
        <Button label="Close" icon={X} iconOnly variant="neutral" onPress={onClose} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  oneLine: { alignItems: 'flex-start' },
  titleBelow: { flexDirection: 'column-reverse', alignItems: 'stretch', gap: 0 },
  title: { flex: 1, minHeight: size.control, justifyContent: 'center' },
  buttons: { justifyContent: 'flex-end' },
});
