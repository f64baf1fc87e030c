import type { ReactElement } from 'react';
import { CLOUD_COPY_REMAINS, syncStatus, type SyncFacts } from '@/core/sync/status';
import { useNavigator } from '@/state/routes';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { useSyncFacts } from './facts';

function noticeFor(facts: SyncFacts): string {
  if (facts.link.member?.erasing) return CLOUD_COPY_REMAINS;
  if (facts.target === 'icloud') {
    return 'Your entries and attachments are also saved to your own iCloud, with no sign-in. You can turn this off.';
  }
  if (facts.target === 'webdav') return `Syncing with your own server is on. ${syncStatus(facts).headline}.`;
  return 'Your entries stay on this device. To share them between your devices, you can sync through your own server.';
}

/** Tells someone who is setting up where their entries will go. */
export function SyncNotice(): ReactElement | null {
  const navigator = useNavigator();
  const { isDemo } = useServices();
  const facts = useSyncFacts();
  if (!facts || isDemo) return null;
  return (
    <Card title={facts.target === 'icloud' ? 'iCloud sync is on' : 'Sync'}>
      <Text variant="secondary">{noticeFor(facts)}</Text>
      <Button
        label={facts.target ? 'Sync settings' : 'Set up sync'}
        variant="neutral"
        onPress={() => navigator.navigate('SyncSettings')}
      />
    </Card>
  );
}
