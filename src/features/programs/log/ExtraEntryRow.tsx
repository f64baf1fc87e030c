import { useState, type ReactElement } from 'react';
import type { SessionAnswer, SessionEntry } from '@/core/exercises';
import { changeAnswer, clearEntry } from '@/data/exercises';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { LogRow } from '@/ui/LogRow';
import { Sheet } from '@/ui/Sheet';
import { AnswerFields } from './AnswerFields';
import { answerNotice, answerText } from '../wording';

export function ExtraEntryRow({ name, entry }: { name: string; entry: SessionEntry }): ReactElement {
  const save = useSave();
  const [isEditing, setEditing] = useState(false);

  const answer = async (given: SessionAnswer, isComplete: boolean): Promise<boolean> => {
    const saved = await save((tx) => changeAnswer(tx, entry, given), { announce: answerNotice(name, given) });
    if (saved && isComplete) setEditing(false);
    return saved !== null;
  };
  const remove = (): Promise<unknown> =>
    save((tx) => clearEntry(tx, entry.id), { toast: `${name}: entry removed` });

  return (
    <>
      <LogRow
        title={name}
        logged={{ status: entry.result ?? 'done', text: answerText(entry) }}
        onPress={() => setEditing(true)}
      />
      {isEditing && (
        <Sheet
          title={name}
          onClose={() => setEditing(false)}
          action={<Button label="Remove" variant="neutral" onPress={remove} />}
        >
          <AnswerFields entry={entry} onAnswer={answer} />
        </Sheet>
      )}
    </>
  );
}
