import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useLargeText } from './text-size';
import { space, type Space } from './theme';

interface RowProps extends ViewProps {
  gap?: Space;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  /** Equal columns, for fields, tiles and buttons. They stack at large text sizes. */
  equal?: boolean;
  /** Children that do not fit move to a new line, unless this is false. */
  wrap?: boolean;
}

export function Row({
  gap = 'buttons',
  spread,
  equal,
  wrap = true,
  style,
  children,
  ...rest
}: RowProps): ReactElement {
  const isStacked = useLargeText();
  if (equal) {
    return (
      <View style={[{ flexDirection: isStacked ? 'column' : 'row', gap: space[gap] }, style]} {...rest}>
        {Children.map(children, (child) => child && <View style={!isStacked && { flex: 1 }}>{child}</View>)}
      </View>
    );
  }
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: space[gap] },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
      {...rest}
    >
      {children}
    </View>
  );
}
