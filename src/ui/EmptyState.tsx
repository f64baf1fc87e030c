import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconShape } from './Icon';
import { ListRow } from './ListRow';
import { size, useTheme } from './theme';

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  /** Names the first thing to do. */
  message: string;
  action?: Pick<ButtonProps, 'label' | 'spokenLabel' | 'onPress'>;
}

/** A card of its own. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <ListRow
        title={title}
        detail={message}
        leading={
          <View style={[styles.disc, { backgroundColor: colors.tint }]}>
            <Icon icon={icon} />
          </View>
        }
        trailing={action && <Button {...action} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.control,
    height: size.control,
    borderRadius: size.control / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
