import { useState, type ReactElement } from 'react';
import { CLOUD_COPY_REMAINS, type SyncFacts } from '@/core/sync/status';
import { clearDemo, deleteAll } from '@/data/erase';
import { syncLink } from '@/data/sync/link';
import type { ScreenProps } from '@/state/routes';
import { useAttempt } from '@/state/save';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { applyChoice, deviceOf } from './device';
import { useSyncFacts } from './facts';

const CONFIRMATION = 'DELETE';

function fateOfCloudCopy({ target, link }: SyncFacts): string {
  const syncedWith = link.member && target;
  const places = [
    syncedWith === 'webdav' && 'on your server',
    (syncedWith === 'icloud' || link.leftICloud) && 'in iCloud',
  ].filter(Boolean);
  if (places.length === 0)
    return 'This device isn’t syncing. If you have a cloud copy, it stays unless you turn sync on first.';
  const stays = syncedWith ? '' : ' Sync with your server is off, so its copy stays.';
  return `The copy ${places.join(' and ')} is erased too, now or when it can next be reached. Your other devices will ask before erasing their own.${stays}`;
}

export function DeleteAllScreen({ navigation }: ScreenProps<'DeleteAll'>): ReactElement {
  const services = useServices();
  const attempt = useAttempt();
  const feedback = useFeedback();
  const facts = useSyncFacts();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [isBusy, setBusy] = useState(false);

  const clearSampleData = async (): Promise<void> => {
    await clearDemo(services);
    feedback.toast({ message: 'Sample data deleted' });
  };

  /** This screen is gone by the time the cloud answers, and someone about to remove the app must still hear. */
  const deleteOwnData = async (): Promise<void> => {
    await applyChoice(services, deleteAll);
    feedback.toast({ message: 'All data deleted from this device' });
    await deviceOf(services).engine.sync();
    if ((await services.store.read(syncLink.read)).member?.erasing) feedback.problem(CLOUD_COPY_REMAINS);
  };

  const erase = async (): Promise<void> => {
    if (typed.trim().toUpperCase() !== CONFIRMATION) return setError(`Type ${CONFIRMATION} to go ahead.`);
    setBusy(true);
    await attempt('Deleting did not finish.', services.isDemo ? clearSampleData : deleteOwnData);
    setBusy(false);
  };

  return (
    <Screen
      title="Delete all data"
      onBack={navigation.goBack}
      footer={<Button label="Delete everything" variant="card" busy={isBusy} onPress={erase} />}
    >
      {services.isDemo ? (
        <Card title="Only the sample data">
          <Text>This clears the demo. Your own entries, reminders and sync are not touched.</Text>
        </Card>
      ) : (
        <Card title="This can’t be undone">
          <Text>
            Every check-in, program, medicine, record, attachment, report, reminder and setting is erased from
            this device.
          </Text>
          {facts && <Text>{fateOfCloudCopy(facts)}</Text>}
          <Text variant="secondary">
            Backups and reports that you saved or shared elsewhere stay where they are, and so does your
            health app’s data.
          </Text>
          <Button label="Make a backup first" onPress={() => navigation.navigate('Backup')} />
        </Card>
      )}
      <Card>
        <TextField
          label={`Type ${CONFIRMATION} to confirm`}
          value={typed}
          onChange={setTyped}
          error={error}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
    </Screen>
  );
}
