import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { openBackup, type OpenedBackup } from '@/core/backup';
import type { PickedFile } from '@/core/storage';
import { wallClockAt } from '@/core/time';
import { countOf } from '@/core/wording';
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
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { DeletedSinceCard } from './DeletedSinceCard';
import { takeHandedFile } from './handed-file';
import { useJob } from './job';

const NOT_RESTORED = 'Nothing was restored.';

function linesOf(counts: Record<string, number>): string[] {
  return Object.entries(counts).map(([noun, count]) => countOf(count, noun));
}

function effectsOf({ added, updated, removed, files }: RestorePreview): { title: string; lines: string[] }[] {
  const missedFiles = files.added > 0 && !added['attached file'] ? { 'attached file': files.added } : null;
  return [
    { title: 'Adds', lines: linesOf({ ...added, ...missedFiles }) },
    { title: 'Updates, as the backup is newer', lines: linesOf(updated) },
    { title: 'Removes, as they were deleted before the backup', lines: linesOf(removed) },
  ].filter(({ lines }) => lines.length > 0);
}

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const { store, files, clock } = useServices();
  const feedback = useFeedback();
  const formats = useFormats();
  const attempt = useAttempt();
  const { running, run } = useJob();
  const [opened, setOpened] = useState<{ backup: OpenedBackup; preview: RestorePreview } | null>(null);
  const [bringBack, setBringBack] = useState<string[]>([]);

  const read = useCallback(
    (file: PickedFile) =>
      run('Checking the file', NOT_RESTORED, async (onProgress) => {
        setOpened(null);
        const backup = await openBackup(file, cipher.sha256, (done) => onProgress(0.7 * done));
        const preview = await previewRestore(store, files, backup, (done) => onProgress(0.7 + 0.3 * done));
        setBringBack([]);
        setOpened({ backup, preview });
      }),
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

  const apply = (backup: OpenedBackup): Promise<void> =>
    run('Restoring', NOT_RESTORED, async (onProgress) => {
      await restore(store, files, backup, bringBack, onProgress);
      feedback.toast({ message: 'Backup restored' });
      if (navigation.isFocused()) navigation.goBack();
    });

  const effects = opened ? effectsOf(opened.preview) : [];
  const made = opened && wallClockAt(opened.backup.exportedAt, clock.zone());
  const action =
    opened && effects.length + bringBack.length > 0 ? (
      <Button label="Restore" onPress={() => apply(opened.backup)} />
    ) : (
      <Button label={opened ? 'Choose another file' : 'Choose a backup'} onPress={choose} />
    );

  return (
    <Screen
      title="Restore"
      subtitle={made ? `Backup of ${formats.fullDate(made.date)} ${formats.time(made.time)}` : undefined}
      onBack={navigation.goBack}
      footer={running ? <ProgressBar label={running.label} value={running.done} /> : action}
    >
      {!opened && (
        <Card>
          <Text>
            Choose a backup (.zip) or a JSON export from this app. You will see what it holds before anything
            changes.
          </Text>
          <Text variant="secondary">
            It is merged with what is here. Newer entries are never overwritten.
          </Text>
        </Card>
      )}
      {opened && effects.length === 0 && (
        <Banner title="Nothing new" message="This device already has these entries, or newer ones." />
      )}
      {effects.map(({ title, lines }) => (
        <Card key={title} title={title}>
          <Text>{lines.join('\n')}</Text>
        </Card>
      ))}
      {opened && opened.preview.files.absent > 0 && (
        <Banner
          message={`This file lists ${countOf(opened.preview.files.absent, 'attachment')} without the content. A full backup (.zip) or sync brings that.`}
        />
      )}
      {opened && opened.preview.deletedSince.length > 0 && (
        <DeletedSinceCard rows={opened.preview.deletedSince} chosen={bringBack} onChange={setBringBack} />
      )}
    </Screen>
  );
}
