import { useEffect, useState, type ReactElement } from 'react';
import { readCredentials, type Credentials } from '@/core/sync/secrets';
import type { SyncFacts } from '@/core/sync/status';
import { connectICloud, stopSyncing } from '@/data/sync/choices';
import { iCloud } from '@/platform/icloud';
import { secrets } from '@/platform/secrets';
import type { ScreenProps } from '@/state/routes';
import { useAttempt } from '@/state/save';
import { useServices } from '@/state/services';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useChoice } from './choice';
import { useSyncFacts } from './facts';
import { QuestionCard, UnknownCopyCard } from './QuestionCard';
import { ServerCard } from './ServerCard';
import { ServerSetUp } from './ServerSetUp';
import { StatusCard } from './StatusCard';

/** Undefined until they are read. They are read again when `isSettingUp` changes. */
function useCredentials(isOnWebDav: boolean, isSettingUp: boolean): Credentials | null | undefined {
  const attempt = useAttempt();
  const [credentials, setCredentials] = useState<Credentials | null>();
  useEffect(() => {
    if (!isOnWebDav) return;
    void attempt('The server’s details could not be read.', () => readCredentials(secrets)).then((read) =>
      setCredentials(read?.value ?? null),
    );
  }, [isOnWebDav, isSettingUp, attempt]);
  return isOnWebDav ? credentials : null;
}

function StopButton({ facts: { link, target } }: { facts: SyncFacts }): ReactElement {
  const feedback = useFeedback();
  const choose = useChoice();
  const label = link.member?.erasing ? 'Stop trying' : 'Stop syncing';
  const stop = async (): Promise<void> => {
    const stays = link.member?.erasing
      ? 'The cloud copy stays until you remove it yourself.'
      : 'Your entries stay on this device, and the cloud copy stays too.';
    const forgets = target === 'webdav' ? ' This device forgets the password and the recovery code.' : '';
    if (await feedback.confirm({ title: `${label}?`, message: stays + forgets, confirmLabel: label })) {
      await choose('Sync is still on.', ({ engine }) => stopSyncing(engine));
    }
  };
  return <Button label={label} variant="card" onPress={stop} />;
}

function ICloudCard({ target }: Pick<SyncFacts, 'target'>): ReactElement {
  const choose = useChoice();
  return (
    <Card title="iCloud">
      <Text variant="secondary">
        Uses the iCloud account on this device, with no sign-in. The copy is protected like the rest of your
        iCloud Drive; the app adds no encryption of its own.
      </Text>
      {!target && (
        <Button
          label="Sync with iCloud"
          onPress={() => choose('Sync is still off.', ({ engine }) => connectICloud(engine))}
        />
      )}
    </Card>
  );
}

export function SyncSettingsScreen({ navigation }: ScreenProps<'SyncSettings'>): ReactElement {
  const { isDemo } = useServices();
  const facts = useSyncFacts();
  const [isSettingUp, setSettingUp] = useState(false);
  const credentials = useCredentials(facts?.target === 'webdav', isSettingUp);
  const setUp = (): void => setSettingUp(true);

  if (isSettingUp) return <ServerSetUp account={credentials?.account} onDone={() => setSettingUp(false)} />;
  return (
    <Screen title="Sync" onBack={navigation.goBack}>
      {isDemo && (
        <Banner title="Not syncing" message="Sample data is never synced. Leave the demo to set up sync." />
      )}
      {!isDemo &&
        facts?.link.question &&
        (facts.link.member?.erasing ? <UnknownCopyCard /> : <QuestionCard question={facts.link.question} />)}
      {!isDemo && facts && !facts.link.question && (
        <>
          <StatusCard facts={facts} onSignIn={setUp} />
          {iCloud && facts.target !== 'webdav' && <ICloudCard target={facts.target} />}
          {/* Connecting elsewhere would drop an erase that is still owed. */}
          {credentials !== undefined && !facts.link.member?.erasing && (
            <ServerCard credentials={credentials} onSetUp={setUp} />
          )}
          {facts.target && <StopButton facts={facts} />}
        </>
      )}
    </Screen>
  );
}
