import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { radius, size, space, useTheme } from '@/ui/theme';

interface ReadoutProps {
  chartName: string;
  period: string;
  text: string;
  /** What pressing it does. */
  action: string;
  onOpen(): void;
  onStep(by: number): void;
}

/** The point being read, between buttons for its neighbours: one day of 90 is too narrow for a thumb. */
export function Readout({ chartName, period, text, action, onOpen, onStep }: ReadoutProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row wrap={false} style={[styles.bar, { backgroundColor: colors.fill }]}>
      <Button
        label={`${chartName}: earlier`}
        icon={ChevronLeft}
        iconOnly
        variant="plain"
        onPress={() => onStep(-1)}
      />
      <Tappable
        aria-label={`${chartName}: ${text} ${period} · ${action}`}
        onPress={onOpen}
        style={styles.middle}
      >
        <Text variant="secondary" color="ink" strong centered>
          {text}
        </Text>
        <Text variant="caption" centered>
          {`${period} · `}
          <Text variant="caption" color="accent" strong>
            {action}
          </Text>
        </Text>
      </Tappable>
      <Button
        label={`${chartName}: later`}
        icon={ChevronRight}
        iconOnly
        variant="plain"
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, alignItems: 'flex-start', borderRadius: radius.control },
  middle: {
    flex: 1,
    minHeight: size.control,
    justifyContent: 'center',
    paddingVertical: space.tight,
    borderRadius: radius.bar,
  },
});
