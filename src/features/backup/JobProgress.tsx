import type { ReactElement } from 'react';
import { ProgressBar } from '@/ui/ProgressBar';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

export function JobProgress({ label, done }: { label: string; done: number }): ReactElement {
  return (
    <Stack>
      <Text variant="row" centered aria-hidden>
        {label}…
      </Text>
      <ProgressBar label={label} value={done} />
    </Stack>
  );
}
