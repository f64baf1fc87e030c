import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileJson from 'lucide-react-native/icons/file-braces';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import type { OnProgress } from '@/core/batches';
import { countOf } from '@/core/wording';
import { makeBackup, makeJsonExport } from '@/data/backup/export';
import { lastBackupAt } from '@/data/backup/reminder';
import { makeSpreadsheet, SPREADSHEETS } from '@/data/backup/spreadsheets';
import { cipher } from '@/platform/cipher';
import { shareFile } from '@/platform/share';
import type { ScreenProps } from '@/state/routes';
import { useAttempt } from '@/state/save';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useLastBackupInWords } from './BackupStatus';
import { useJob } from './job';
import { JobProgress } from './JobProgress';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { store, files } = useServices();
  const feedback = useFeedback();
  const attempt = useAttempt();
  const { running, run } = useJob();
  const lastBackup = useLastBackupInWords();
  const services = { store, files, sha256: cipher.sha256 };

  const start = (label: string, work: (onProgress: OnProgress) => Promise<void>): void => {
    if (!running) void attempt('The file was not made.', () => run(label, work));
  };
  const backUp = (): void =>
    start('Making the backup', async (onProgress) => {
      const backup = await makeBackup(services, onProgress);
      await shareFile(backup);
      await store.write((tx) => lastBackupAt.write(tx, tx.moment.now));
      if (backup.filesLeftOut > 0)
        feedback.problem(
          `The backup lacks ${countOf(backup.filesLeftOut, 'attached file')} that this device does not have.`,
        );
    });

  return (
    <Screen
      title="Backup and export"
      onBack={navigation.goBack}
      footer={running && <JobProgress {...running} />}
    >
      <Card title="Backup">
        <Text>One file with all your entries and attached files. It restores on any device.</Text>
        <Text variant="secondary">
          It is not encrypted, so keep it somewhere private, away from this device.
        </Text>
        <Button label="Make a backup" icon={Archive} variant="primary" onPress={backUp} />
        <Text variant="secondary" centered role="status">
          {lastBackup}
        </Text>
      </Card>
      <Card list>
        <ListRow
          icon={ArchiveRestore}
          title="Restore a backup"
          onPress={() => navigation.navigate('Restore')}
        />
      </Card>
      <Card list title="Export">
        <ListRow
          icon={FileJson}
          title="Everything, as JSON"
          detail="Without attached files"
          onPress={() =>
            start('Exporting', async (onProgress) => shareFile(await makeJsonExport(services, onProgress)))
          }
        />
        {SPREADSHEETS.map((sheet) => (
          <ListRow
            key={sheet.title}
            icon={Table}
            title={sheet.title}
            value="CSV"
            onPress={() =>
              start('Exporting', async () => shareFile(await store.read((db) => makeSpreadsheet(db, sheet))))
            }
          />
        ))}
      </Card>
    </Screen>
  );
}
