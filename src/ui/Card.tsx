import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { PlacementContext } from './placement';
import { SectionHeader } from './SectionHeader';
import { radius, space, useTheme } from './theme';

interface CardProps extends ViewProps {
  /** Also names the card as a region for screen readers. */
  title?: string;
  aside?: ReactNode;
  /** For a card of ListRows, which bring their own spacing. */
  list?: boolean;
}

export function Card({ title, aside, list, style, children, ...rest }: CardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PlacementContext value="card">
      <View
        {...(title && { role: 'region', 'aria-label': title })}
        style={[
          { backgroundColor: colors.card, borderRadius: radius.card, padding: space.page, gap: space.rows },
          list && { gap: 4, paddingBottom: space.buttons, paddingTop: title ? space.page : space.buttons },
          style,
        ]}
        {...rest}
      >
        {title ? <SectionHeader title={title} aside={aside} /> : null}
        {children}
      </View>
    </PlacementContext>
  );
}
