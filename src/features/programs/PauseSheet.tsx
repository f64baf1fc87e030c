import { useState, type ReactElement } from 'react';
import type { ProgramPause } from '@/core/exercises';
import { NAME_LIMIT } from '@/core/fields';
import { removePause, savePause } from '@/data/exercises';
import { useCloseGuard } from '@/state/leave-guard';
import { useToday } from '@/state/moment';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/DateField';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

export type PauseTarget = Pick<ProgramPause, 'programId' | 'exerciseId'> & Partial<ProgramPause>;

interface PauseSheetProps {
  name: string;
  /** With an id, a pause to change. */
  pause: PauseTarget;
  onClose(): void;
}

export function PauseSheet({ name, pause, onClose }: PauseSheetProps): ReactElement {
  const save = useSave();
  const today = useToday();
  const [initial] = useState({
    from: pause.from ?? today,
    until: pause.until ?? null,
    reason: pause.reason ?? '',
  });
  const [fields, setFields] = useState(initial);
  const close = useCloseGuard(fields !== initial, onClose);
  const { id } = pause;
  const datesError =
    fields.until !== null && fields.until < fields.from ? 'The last day is before the first.' : undefined;
  const reasonError = fields.reason.length > NAME_LIMIT ? `Use at most ${NAME_LIMIT} characters.` : undefined;

  const submit = async (): Promise<void> => {
    if (await save((tx) => savePause(tx, { ...pause, ...fields }), { toast: 'Pause saved' })) onClose();
  };
  const remove = async (pauseId: string): Promise<void> => {
    if (await save((tx) => removePause(tx, pauseId), { toast: 'Pause removed' })) onClose();
  };

  return (
    <Sheet
      title={`Pause ${name}`}
      subtitle="Nothing is scheduled on these days, and reports say so."
      onClose={close}
      action={
        id && (
          <Button
            label="Remove"
            spokenLabel="Remove this pause"
            variant="neutral"
            onPress={() => remove(id)}
          />
        )
      }
      footer={<Button label="Save pause" disabled={Boolean(datesError ?? reasonError)} onPress={submit} />}
    >
      <DateField
        label="First day"
        value={fields.from}
        onChange={(from: string) => setFields({ ...fields, from })}
      />
      <DateField
        label="Last day"
        optional
        hint="Without one, it lasts until you resume."
        value={fields.until}
        error={datesError}
        onChange={(until: string | null) => setFields({ ...fields, until })}
      />
      <TextField
        label="Reason"
        optional
        value={fields.reason}
        error={reasonError}
        onChange={(reason) => setFields({ ...fields, reason })}
      />
    </Sheet>
  );
}
