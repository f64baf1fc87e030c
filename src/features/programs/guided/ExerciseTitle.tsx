import type { ReactElement } from 'react';
import { prescriptionText, type ExerciseSlot } from '@/core/exercises';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

export function ExerciseTitle({
  slot: { plan, version },
}: {
  slot: Pick<ExerciseSlot, 'plan' | 'version'>;
}): ReactElement {
  const { name } = plan.exercise;
  return (
    <Stack gap="tight" style={{ paddingVertical: space.keys }}>
      <Text variant={name.length > 20 ? 'figure' : 'title'} heading={2} centered>
        {name}
      </Text>
      <Text color="ink2" centered>
        {prescriptionText(version.prescription)}
      </Text>
    </Stack>
  );
}
