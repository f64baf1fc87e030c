import type { ReactElement } from 'react';
import { attach, detach, readAttachments } from '@/data/attachments';
import { useRead } from '@/state/read';
import { useSave } from '@/state/save';
import { AttachmentsCard } from './AttachmentsCard';

/** The files of a saved record or exercise. Each addition and removal is saved at once. */
export function Attachments({ ownerId, title }: { ownerId: string; title?: string }): ReactElement | null {
  const attached = useRead(readAttachments, ownerId);
  const save = useSave();
  if (!attached) return null;
  return (
    <AttachmentsCard
      title={title}
      attached={attached}
      onAdd={(file) => save((tx) => attach(tx, ownerId, file), { announce: `${file.name} attached` })}
      onRemove={(file) => save((tx) => detach(tx, file.id), { toast: `${file.name} removed` })}
    />
  );
}
