import type { ReactElement } from 'react';
import { prescriptionDifferences, type Prescription } from '@/core/exercises';
import { useFormats } from '@/ui/formats';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

/** The before-and-after list. */
export function PrescriptionChanges(change: { before: Prescription; after: Prescription }): ReactElement[] {
  const formats = useFormats();
  return prescriptionDifferences(change.before, change.after, formats).map(({ aspect, before, after }) => (
    <Row key={aspect} equal>
      <Stack gap="none">
        <Text variant="caption">{`${aspect} before`}</Text>
        <Text color="ink2">{before ?? 'None'}</Text>
      </Stack>
      <Stack gap="none">
        <Text variant="caption">{`${aspect} after`}</Text>
        <Text strong>{after ?? 'None'}</Text>
      </Stack>
    </Row>
  ));
}
