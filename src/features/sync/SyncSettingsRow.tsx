import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';
import { syncStatus } from '@/core/sync/status';
import { useNavigator } from '@/state/routes';
import { ListRow } from '@/ui/ListRow';
import { useSyncFacts } from './facts';

export function SyncSettingsRow(): ReactElement {
  const navigator = useNavigator();
  const facts = useSyncFacts();
  return (
    <ListRow
      icon={Cloud}
      title="Sync"
      detail={facts && syncStatus(facts).headline}
      onPress={() => navigator.navigate('SyncSettings')}
    />
  );
}
