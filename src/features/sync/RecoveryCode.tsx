import type { ReactElement } from 'react';
import { recoveryCodeGroups } from '@/core/sync/recovery-code';
import { shareFile } from '@/platform/share';
import { useAttempt } from '@/state/save';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

export function RecoveryCode({ code }: { code: string }): ReactElement {
  const attempt = useAttempt();
  const written = recoveryCodeGroups(code).join(' ');
  const saveCopy = (): Promise<unknown> =>
    attempt('The code was not saved.', () =>
      shareFile({
        name: 'Recovery Tracker recovery code.txt',
        mime: 'text/plain',
        bytes: new TextEncoder().encode(`${written}\n`),
      }),
    );
  return (
    <Stack>
      <Text variant="figure" centered selectable>
        {written}
      </Text>
      <Text variant="secondary">
        You’ll type this on each new device. Nobody can read the copy on the server without it, and nobody can
        reset it for you.
      </Text>
      <Button label="Save as a file" onPress={saveCopy} />
    </Stack>
  );
}
