import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { moveFocusInGroup } from '@/platform/focus';
import { useSteadyPress } from './double-tap';
import { useTheme } from './theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: ViewProps['style'];
  children?: ReactNode;
}

/** The base of everything that can be pressed: pressed and disabled looks, a focus ring and the keys. */
export function Tappable({
  role = 'button',
  style,
  onPress,
  disabled,
  ...rest
}: TappableProps): ReactElement {
  const { colors } = useTheme();
  const press = useSteadyPress(onPress, role === 'button');
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onKeyDown={(event) => {
        if (moveFocusInGroup(event.nativeEvent.key)) return event.preventDefault();
        // The browser gives the space bar to buttons only.
        if (role === 'button' || disabled || event.nativeEvent.key !== ' ') return;
        event.preventDefault();
        onPress();
      }}
      style={({ pressed }) => [
        { outlineColor: colors.accent, outlineOffset: 2 },
        style,
        pressed && { opacity: 0.6 },
        disabled && { opacity: 0.45 },
      ]}
      {...rest}
    />
  );
}
