import FileUp from 'lucide-react-native/icons/file-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { HealthSettingsRow } from '@/features/health';
import { RemindersOffBanner, RemindersSettingsRow } from '@/features/reminders';
import { SyncSettingsRow } from '@/features/sync';
import type { ScreenProps } from '@/state/routes';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <RemindersOffBanner />
      <Card list>
        <RemindersSettingsRow />
        <HealthSettingsRow />
        <SyncSettingsRow />
        <ListRow icon={FileUp} title="Import a file" onPress={() => navigation.navigate('Import')} />
        <ListRow icon={Trash} title="Delete all data" onPress={() => navigation.navigate('DeleteAll')} />
      </Card>
    </Screen>
  );
}
