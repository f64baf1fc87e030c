import type { ReactElement } from 'react';
import { onboarded } from '@/data/profile';
import { HealthPermissionCard } from '@/features/health';
import { ReminderPermissionCard } from '@/features/reminders';
import { SyncNotice } from '@/features/sync';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

export function PermissionsStep({ onBack }: { onBack(): void }): ReactElement {
  const save = useSave();
  return (
    <Screen
      title="Before you start"
      subtitle="All optional, and in Settings too"
      onBack={onBack}
      footer={<Button label="Go to Today" onPress={() => save((tx) => onboarded.write(tx, true))} />}
    >
      <ReminderPermissionCard />
      <HealthPermissionCard />
      <SyncNotice />
    </Screen>
  );
}
