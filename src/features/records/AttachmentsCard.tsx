import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import type { PickedFile } from '@/core/storage';
import { storeFile, type StoredFile } from '@/data/attachments';
import { cipher } from '@/platform/cipher';
import { hasCamera, pickFile, pickPhoto, takePhoto } from '@/platform/pickers';
import { useAttempt } from '@/state/save';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { AttachmentRow } from './AttachmentRow';

interface AttachmentsCardProps<File extends StoredFile> {
  title?: string;
  attached: readonly File[];
  onAdd(file: StoredFile): unknown;
  onRemove(file: File): unknown;
}

const SOURCES = [
  ...(hasCamera
    ? [{ label: 'Camera', spokenLabel: 'Attach from the camera', icon: Camera, pick: takePhoto }]
    : []),
  { label: 'Photo', spokenLabel: 'Attach a photo', icon: ImageIcon, pick: pickPhoto },
  { label: 'File', spokenLabel: 'Attach a file', icon: Paperclip, pick: pickFile },
];

export function AttachmentsCard<File extends StoredFile>({
  title = 'Files',
  attached,
  onAdd,
  onRemove,
}: AttachmentsCardProps<File>): ReactElement {
  const { files } = useServices();
  const attempt = useAttempt();

  const addFrom = (pick: () => Promise<PickedFile | null>): void =>
    void attempt('Not attached.', async () => {
      const picked = await pick();
      if (picked) await onAdd(await storeFile(picked, files, cipher.sha256));
    });

  return (
    <Card title={title}>
      {attached.length === 0 && <Text variant="secondary">JPEG, PNG, HEIC or PDF, up to 20 MB each</Text>}
      {attached.map((file) => (
        <AttachmentRow key={file.hash} file={file} onRemove={() => onRemove(file)} />
      ))}
      <Row>
        {SOURCES.map(({ pick, ...button }) => (
          <Button key={button.label} {...button} grow onPress={() => addFrom(pick)} />
        ))}
      </Row>
    </Card>
  );
}
