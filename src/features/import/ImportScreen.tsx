import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileUp from 'lucide-react-native/icons/file-up';
import Heart from 'lucide-react-native/icons/heart';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useOpenBackup } from '@/features/backup';
import { pickFile } from '@/platform/pickers';
import type { ScreenProps } from '@/state/routes';
import { useAttempt } from '@/state/save';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { DiaryPreview } from './DiaryPreview';
import { HealthPreview } from './HealthPreview';
import { IMPORT_TITLE } from './PreviewScreen';
import { useFileReading } from './reading';

function FileKinds(): ReactElement {
  return (
    <Card title="What you can bring in">
      <ListRow
        icon={Table}
        title="A spreadsheet diary"
        detail="A CSV file with dates, and any of pain, stiffness, sleep quality, energy and mood from 0 to 10, or notes."
      />
      <ListRow
        icon={Heart}
        title="An Apple Health export"
        detail="In the Health app, tap your picture, then Export All Health Data. Choose the zip file that it makes."
      />
      <ListRow icon={ArchiveRestore} title="A backup" detail="One that this app made, on any device." />
      <Text variant="secondary">
        The file is read on this device. You see what would be added before anything changes.
      </Text>
    </Card>
  );
}

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { reading, read, clear } = useFileReading(useOpenBackup());
  const attempt = useAttempt();

  const choose = async (): Promise<void> => {
    const file = (await attempt('The file could not be opened.', pickFile))?.value;
    if (file) await read(file);
  };

  if (reading?.is === 'read') {
    const { name, content } = reading;
    const preview = { fileName: name, onCancel: clear, onImported: navigation.goBack };
    return content.kind === 'health' ? (
      <HealthPreview health={content} {...preview} />
    ) : (
      <DiaryPreview table={content.table} {...preview} />
    );
  }

  if (reading?.is === 'reading') {
    return (
      <Screen
        title={IMPORT_TITLE}
        subtitle={reading.name}
        onBack={clear}
        footer={<Button label="Cancel" variant="card" onPress={clear} />}
      >
        <Card title="Reading the file" aside={`${reading.percent}%`}>
          <ProgressBar label="Reading the file" value={reading.percent / 100} />
          <Text variant="secondary">A large export can take a few minutes. Nothing is stored yet.</Text>
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      title={IMPORT_TITLE}
      onBack={navigation.goBack}
      footer={<Button label="Choose a file" icon={FileUp} onPress={choose} />}
    >
      {reading && (
        <Stack role="alert">
          <Banner title={`${reading.name} was not imported`} message={reading.reason} />
        </Stack>
      )}
      <FileKinds />
    </Screen>
  );
}
