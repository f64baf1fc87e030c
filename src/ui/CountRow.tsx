import type { ReactElement } from 'react';
import { Row } from './Row';
import { Text } from './Text';

/** One line of a summary, read out as one. */
export function CountRow({ label, count }: { label: string; count: string }): ReactElement {
  return (
    <Row spread accessible>
      <Text>{label}</Text>
      <Text variant="row">{count}</Text>
    </Row>
  );
}
