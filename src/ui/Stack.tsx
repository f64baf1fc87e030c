import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { space, type Space } from './theme';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  /** Takes the spare room of its Row or Stack. */
  grow?: boolean;
  centered?: boolean;
}

export function Stack({ gap = 'rows', grow, centered, style, ...rest }: StackProps): ReactElement {
  return (
    <View
      style={[
        gap !== 'none' && { gap: space[gap] },
        grow && { flex: 1 },
        centered && { alignItems: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
