import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useState, type ReactElement } from 'react';
import { attachmentFileName, attachmentPath } from '@/core/records';
import { sizeInWords, type OutgoingFile } from '@/core/storage';
import type { StoredFile } from '@/data/attachments';
import { useIsSyncOn } from '@/features/sync';
import { openFile, shareFile } from '@/platform/share';
import { useAttempt } from '@/state/save';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { ListRow } from '@/ui/ListRow';
import { Thumbnail } from './Thumbnail';

/** A row can arrive by sync before its file does. */
function useIsPresent(path: string): boolean | undefined {
  const { files } = useServices();
  const attempt = useAttempt();
  const [isPresent, setPresent] = useState<boolean>();
  useEffect(() => {
    const look = (): void =>
      void attempt('The files could not be read.', () => files.has(path).then(setPresent));
    look();
    return files.onChange(look);
  }, [attempt, files, path]);
  return isPresent;
}

export function AttachmentRow({ file, onRemove }: { file: StoredFile; onRemove(): void }): ReactElement {
  const { files } = useServices();
  const attempt = useAttempt();
  const feedback = useFeedback();
  const path = attachmentPath(file.hash);
  const isPresent = useIsPresent(path);
  const whyAbsent =
    useIsSyncOn() === false
      ? 'Not on this device. Restore a full backup, or turn on sync.'
      : 'Waiting for file';

  const handTo = (receiver: (file: OutgoingFile) => Promise<void>): void =>
    void attempt('The file could not be opened.', async () =>
      receiver({ name: attachmentFileName(file), mime: file.mime, bytes: await files.read(path) }),
    );

  async function offerActions(): Promise<void> {
    const share = { label: 'Share', value: () => handTo(shareFile) };
    const action = await feedback.choose({
      title: file.name,
      options: [...(isPresent ? [share] : []), { label: 'Remove', value: onRemove }],
    });
    action?.();
  }

  return (
    <ListRow
      leading={<Thumbnail file={file} isPresent={isPresent === true} />}
      title={file.name}
      detail={isPresent === false ? whyAbsent : sizeInWords(file.bytes)}
      spokenLabel={isPresent ? `Open ${file.name}` : undefined}
      onPress={isPresent ? () => handTo(openFile) : undefined}
      trailing={
        <Button
          label={`Share or remove ${file.name}`}
          icon={Ellipsis}
          iconOnly
          variant="neutral"
          onPress={() => void offerActions()}
        />
      }
    />
  );
}
