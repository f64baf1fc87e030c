import { useContext, type ReactElement, type ReactNode } from 'react';
import { PlacementContext } from './placement';
import { Row } from './Row';
import { Text } from './Text';
import { space } from './theme';

interface SectionHeaderProps {
  title: string;
  /** Quiet text, or a small control, at the far end. */
  aside?: ReactNode;
}

export function SectionHeader({ title, aside }: SectionHeaderProps): ReactElement {
  const onPage = useContext(PlacementContext) === 'page';
  return (
    <Row
      spread
      style={[{ rowGap: 0 }, onPage && { paddingHorizontal: space.page, paddingTop: space.buttons }]}
    >
      <Text variant="section" heading={2}>
        {title}
      </Text>
      {typeof aside === 'string' ? <Text variant="secondary">{aside}</Text> : aside}
    </Row>
  );
}
