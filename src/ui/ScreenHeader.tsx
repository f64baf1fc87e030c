import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import type { IconShape } from './Icon';
import { PlacementContext } from './placement';
import { Row } from './Row';
import { Text } from './Text';
import { size, space } from './theme';
import { useWindowSize } from './window-size';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the far end of the header. */
  actions?: ReactNode;
  /** Gives the compact header with a Back button. Without it the title is large, as on a tab. */
  onBack?(): void;
  /** For a screen that is closed rather than left. */
  back?: { label: string; icon: IconShape };
}

const BACK = { label: 'Back', icon: ChevronLeft };

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
  back = BACK,
  isScrolled,
}: ScreenHeaderProps & { isScrolled: boolean }): ReactElement {
  const { isLargeText: isLarge, isNarrow } = useWindowSize();
  const compactTitle = (
    <View style={isLarge ? styles.ownLine : styles.middle}>
      <Text variant="row" heading={1} centered={!isLarge}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" centered={!isLarge}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  return (
    <PlacementContext value="header">
      {onBack ? (
        <Row wrap={isLarge} style={styles.header}>
          <View style={styles.side}>
            <Button {...back} iconOnly onPress={onBack} />
          </View>
          {!isLarge && compactTitle}
          <View style={[styles.side, styles.end]}>
            <Row wrap={isLarge} style={styles.actions}>
              {actions}
            </Row>
          </View>
          {isLarge && compactTitle}
        </Row>
      ) : (
        <Row spread style={styles.header}>
          <Text
            variant={isScrolled ? 'section' : isNarrow ? 'figure' : 'title'}
            heading={1}
            style={styles.title}
          >
            {title}
          </Text>
          <Row style={styles.actions}>{actions}</Row>
        </Row>
      )}
    </PlacementContext>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.control, alignContent: 'center' },
  title: { paddingLeft: 4 },
  side: { flexGrow: 1, minWidth: size.control, flexDirection: 'row', maxWidth: '100%' },
  end: { justifyContent: 'flex-end' },
  actions: { flexShrink: 1 },
  middle: { flexShrink: 1 },
  ownLine: { width: '100%', paddingHorizontal: space.tight },
});
