import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { capitalised } from '@/core/wording';
import type { Tx } from '@/data/store';
import { useCloseGuard } from '@/state/leave-guard';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

interface EntrySheetProps<Typed extends FieldValues, Checked> {
  title: string;
  /** What is being saved: "reading". */
  noun: string;
  form: UseFormReturn<Typed, unknown, Checked>;
  write(tx: Tx, fields: Checked): Promise<unknown>;
  /** Given for an entry that exists already. */
  erase?(tx: Tx): Promise<void>;
  onClose(): void;
  children: ReactNode;
}

/** A short form whose Save and Delete can both be undone. */
export function EntrySheet<Typed extends FieldValues, Checked>({
  title,
  noun,
  form: { formState, handleSubmit },
  write,
  erase,
  onClose,
  children,
}: EntrySheetProps<Typed, Checked>): ReactElement {
  const save = useSave();
  const close = useCloseGuard(formState.isDirty, onClose);
  const finish = async (work: (tx: Tx) => Promise<unknown>, outcome: string): Promise<void> => {
    if (await save(work, { toast: `${capitalised(noun)} ${outcome}` })) onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={close}
      action={
        erase && (
          <Button
            label="Delete"
            spokenLabel={`Delete this ${noun}`}
            variant="neutral"
            onPress={() => finish(erase, 'deleted')}
          />
        )
      }
      footer={
        <Button
          label={`Save ${noun}`}
          busy={formState.isSubmitting}
          onPress={handleSubmit((fields) => finish((tx) => write(tx, fields), 'saved'))}
        />
      }
    >
      {children}
    </Sheet>
  );
}
