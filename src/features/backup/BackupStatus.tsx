import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { wallClockAt } from '@/core/time';
import { backupPutOffAt, isBackupDue, lastBackupAt } from '@/data/backup/reminder';
import { useIsSyncOn } from '@/features/sync';
import { useMoment } from '@/state/moment';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';

export function useLastBackupInWords(): string | undefined {
  const madeAt = useRead(lastBackupAt.read);
  const { zone, today } = useMoment();
  const formats = useFormats();
  if (!madeAt) return madeAt === null ? 'No backup yet' : undefined;
  const { date, time } = wallClockAt(madeAt, zone);
  return `Last backup: ${formats.relativeDay(date, today)} ${formats.time(time)}`;
}

export function BackupSettingsRow(): ReactElement {
  const navigator = useNavigator();
  return (
    <ListRow
      icon={Archive}
      title="Backup and export"
      detail={useLastBackupInWords()}
      onPress={() => navigator.navigate('Backup')}
    />
  );
}

export function BackupSuggestion(): ReactElement | null {
  const navigator = useNavigator();
  const save = useSave();
  const isDue = useRead(isBackupDue);
  const isSyncOn = useIsSyncOn();
  if (!isDue || isSyncOn !== false) return null;
  return (
    <Banner
      icon={Archive}
      message="Your latest entries are only on this device."
      action={{ label: 'Back up', onPress: () => navigator.navigate('Backup') }}
    >
      <Button
        label="Not now"
        variant="card"
        onPress={() => save((tx) => backupPutOffAt.write(tx, tx.moment.now))}
      />
    </Banner>
  );
}
