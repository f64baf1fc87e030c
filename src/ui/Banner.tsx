import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconShape } from './Icon';
import { PlacementContext } from './placement';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useLargeText } from './text-size';
import { radius, space, useTheme } from './theme';

interface BannerProps {
  title?: string;
  message: string;
  icon?: IconShape;
  action?: Pick<ButtonProps, 'label' | 'spokenLabel' | 'onPress'>;
  /** Further buttons; give them the `card` variant. */
  children?: ReactNode;
}

/** Something worth knowing that stays on the page. */
export function Banner({ title, message, icon = Info, action, children }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isLarge = useLargeText();
  return (
    <PlacementContext value="page">
      <View style={[styles.banner, { backgroundColor: colors.tint }]}>
        {!isLarge && <Icon icon={icon} />}
        <Stack grow>
          <Stack gap="tight">
            {title ? <Text variant="row">{title}</Text> : null}
            <Text variant="secondary" color="ink">
              {message}
            </Text>
          </Stack>
          {action || children ? (
            <Row>
              {action && <Button variant="card" {...action} />}
              {children}
            </Row>
          ) : null}
        </Stack>
      </View>
    </PlacementContext>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.cards, padding: space.page, borderRadius: radius.card },
});
