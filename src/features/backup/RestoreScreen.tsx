import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { openBackup, type OpenedBackup } from '@/core/backup';
import type { PickedFile } from '@/core/storage';
import { wallClockAt } from '@/core/time';
import { causeOf } from '@/core/wording';
import { previewRestore, restore, type RestorePreview } from '@/data/backup/restore';
import { cipher } from '@/platform/cipher';
import { pickFile } from '@/platform/pickers';
import type { ScreenProps } from '@/state/routes';
import { useAttempt } from '@/state/save';
import { useServices } from '@/state/services';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { useFormats } from '@/ui/formats';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { DeletedSinceCard } from './DeletedSinceCard';
import { takeHandedFile } from './handed-file';
import { useJob } from './job';
import { JobProgress } from './JobProgress';
import { effectsOf, RestorePreviewCards } from './RestorePreviewCards';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const { store, files, clock } = useServices();
  const feedback = useFeedback();
  const formats = useFormats();
  const attempt = useAttempt();
  const { running, run } = useJob();
  const [opened, setOpened] = useState<{ backup: OpenedBackup; preview: RestorePreview } | null>(null);
  const [refused, setRefused] = useState<{ name: string; reason: string } | null>(null);
  const [bringBack, setBringBack] = useState<string[]>([]);

  const read = useCallback(
    (file: PickedFile) =>
      run('Checking the file', async (onProgress) => {
        setOpened(null);
        setRefused(null);
        const backup = await openBackup(file, cipher.sha256, (done) => onProgress(0.7 * done));
        const preview = await previewRestore(store, files, backup, (done) => onProgress(0.7 + 0.3 * done));
        setBringBack([]);
        setOpened({ backup, preview });
      }).catch((error: unknown) => setRefused({ name: file.name, reason: causeOf(error) })),
    [files, run, store],
  );

  useEffect(() => {
    const handed = takeHandedFile();
    if (handed) void read(handed);
  }, [read]);

  async function choose(): Promise<void> {
    const file = (await attempt('The file could not be read.', pickFile))?.value;
    if (file) await read(file);
  }

  async function apply(backup: OpenedBackup): Promise<void> {
    const restored = await attempt('Nothing was restored.', () =>
      run('Restoring', (onProgress) => restore(store, files, backup, bringBack, onProgress)),
    );
    if (!restored) return;
    feedback.toast({ message: 'Backup restored' });
    if (navigation.isFocused()) navigation.goBack();
  }

  const made = opened && wallClockAt(opened.backup.exportedAt, clock.zone());
  const action =
    opened && effectsOf(opened.preview).length + bringBack.length > 0 ? (
      <Button label="Restore" onPress={() => apply(opened.backup)} />
    ) : (
      <Button label={opened ? 'Choose another file' : 'Choose a backup'} onPress={choose} />
    );

  return (
    <Screen
      title="Restore"
      subtitle={made ? `Backup of ${formats.fullDate(made.date)}, ${formats.time(made.time)}` : undefined}
      onBack={navigation.goBack}
      footer={running ? <JobProgress {...running} /> : action}
    >
      {refused && (
        <Stack role="alert">
          <Banner title={`${refused.name} was not restored`} message={refused.reason} />
        </Stack>
      )}
      {!opened && (
        <Card title="Bring your entries back">
          <Text>Choose a backup (.zip) or a JSON export from this app.</Text>
          <Text variant="secondary">
            You see what it holds before anything changes. It is merged with what is here, and never
            overwrites a newer entry.
          </Text>
        </Card>
      )}
      {opened && <RestorePreviewCards preview={opened.preview} />}
      {opened && opened.preview.deletedSince.length > 0 && (
        <DeletedSinceCard rows={opened.preview.deletedSince} chosen={bringBack} onChange={setBringBack} />
      )}
    </Screen>
  );
}
