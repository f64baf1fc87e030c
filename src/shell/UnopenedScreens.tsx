import type { ReactElement } from 'react';
import { readDatabaseFiles } from '@/platform/database';
import { shareFile } from '@/platform/share';
import { useAttempt } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function OpenElsewhereScreen(): ReactElement {
  return (
    <Screen title="Open in another tab">
      <Card>
        <Text>
          The app is already open in another tab or window. Carry on there, or close it and the app will open
          here.
        </Text>
      </Card>
    </Screen>
  );
}

async function shareDatabaseFiles(): Promise<void> {
  const [files, { zipSync }] = await Promise.all([readDatabaseFiles(), import('fflate')]);
  await shareFile({ name: 'recovery-tracker-database.zip', mime: 'application/zip', bytes: zipSync(files) });
}

/** There is no reset here on purpose: a database that won't open today may be whole, or can be mended. */
export function RecoveryScreen({ cause, onRetry }: { cause: string; onRetry(): void }): ReactElement {
  const attempt = useAttempt();
  return (
    <Screen title="Your data won’t open" footer={<Button label="Try again" onPress={onRetry} />}>
      <Card>
        <Text>
          Nothing has been erased or reset. Don’t remove the app or clear its storage, as that would delete
          your data.
        </Text>
        <Text variant="secondary" selectable>
          {cause}
        </Text>
      </Card>
      <Card title="What to try">
        <Text>
          Free some storage space, restart the device, and check for an update to the app. You can also keep a
          copy of the database as it is now.
        </Text>
        <Button
          label="Save a copy of the database"
          onPress={() => attempt('The copy was not saved.', shareDatabaseFiles)}
        />
      </Card>
    </Screen>
  );
}
