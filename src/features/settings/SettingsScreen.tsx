import FileUp from 'lucide-react-native/icons/file-up';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { MEDICAL_NOTICE } from '@/core/profile';
import { BackupSettingsRow } from '@/features/backup';
import { ConditionsSettingsRow } from '@/features/conditions';
import { HealthSettingsRow } from '@/features/health';
import { LockSettingsRow } from '@/features/lock';
import { RemindersOffBanner, RemindersSettingsRow } from '@/features/reminders';
import { SyncSettingsRow } from '@/features/sync';
import type { ScreenProps } from '@/state/routes';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <RemindersOffBanner />
      <Card list>
        <ConditionsSettingsRow />
        <RemindersSettingsRow />
        <HealthSettingsRow />
      </Card>
      <Card list>
        <SyncSettingsRow />
        <BackupSettingsRow />
        <ListRow
          icon={FileUp}
          title="Import a file"
          detail="Apple Health export, diary or backup"
          onPress={() => navigation.navigate('Import')}
        />
      </Card>
      <Card list>
        <LockSettingsRow />
        <ListRow icon={Shield} title="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <ListRow icon={Trash} title="Delete all data" onPress={() => navigation.navigate('DeleteAll')} />
      </Card>
      <Card title="Not a medical device">
        <Text variant="secondary">{MEDICAL_NOTICE}</Text>
      </Card>
    </Screen>
  );
}
