import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from './theme';

/** Import each icon singly, as `lucide-react-native/icons/check`: the barrel would bundle them all. */
export type IconShape = LucideIcon;

interface IconProps {
  icon: IconShape;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decoration: the words beside it carry the meaning. */
export const Icon = memo(function Icon({
  icon: Shape,
  size = 22,
  color = 'accent',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Shape size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
