import { useState, type ReactElement } from 'react';
import type { ProgramFields } from '@/core/exercises/program-form';
import { changesProgram, needsAnswer, type Handout } from '@/core/handout';
import { countOf, listInWords } from '@/core/wording';
import { addExerciseFrom, savePasted, saveProgram, type OpenPrograms } from '@/data/exercises';
import { useToday } from '@/state/moment';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { DateField } from '@/ui/DateField';
import { FieldError } from '@/ui/Field';
import { useFormats } from '@/ui/formats';
import { Screen } from '@/ui/Screen';
import { PastedText } from '../PastedText';
import { DraftExercises } from '../program/DraftExercises';
import { ProgramDetailsFields } from '../program/ProgramDetailsFields';
import { fromDayText } from '../wording';
import { UnmentionedCard, UnreadCard } from './Leftovers';
import { usePreview, type Preview } from './preview-state';
import { ProposalList } from './ProposalList';
import { WeekOneCard } from './WeekOneCard';

const NEW_PROGRAM = '';
const MOST_NAMED = 3;

interface PastePreviewProps {
  text: string;
  handout: Handout;
  open: OpenPrograms;
  programId: string | undefined;
  /** `hasChoices` if reading another text would lose something. */
  onEditText(hasChoices: boolean): void;
  onSaved(): void;
}

function whatIsMissing({ proposals, asksWeekOne, weekOne, added, endedIds }: Preview): string | null {
  const names = proposals.filter(needsAnswer).map(({ draft }) => draft.name);
  if (asksWeekOne && !weekOne) return 'Choose the day on which week 1 begins.';
  if (names.length > MOST_NAMED) return `${names.length} exercises still need an answer.`;
  if (names.length > 0) return `Answer the question about ${listInWords(names)}.`;
  const changes = proposals.filter(changesProgram).length + added.length + endedIds.length;
  return changes > 0 ? null : 'There is nothing to add, change or end.';
}

export function PastePreview({
  text,
  handout,
  open,
  programId,
  onEditText,
  onSaved,
}: PastePreviewProps): ReactElement {
  const save = useSave();
  const formats = useFormats();
  const today = useToday();
  const preview = usePreview(handout, open, programId);
  const { form, program, target, proposals, decisions, unmentioned, added, choose } = preview;
  const [isInsistent, setInsistent] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const { start } = target;
  const endedIds = preview.endedIds.filter((id) => unmentioned.some(({ exercise }) => exercise.id === id));
  const hasChoices =
    form.formState.isDirty || Object.keys(decisions).length + added.length + endedIds.length > 0;

  const hasBadDetails = !program && Object.keys(form.formState.errors).length > 0;
  const missing = hasBadDetails
    ? 'Check the details at the end of the page.'
    : whatIsMissing({ ...preview, endedIds });

  const store = async (fields: ProgramFields & { id?: string }): Promise<void> => {
    setInsistent(true);
    if (missing) return;
    setSaving(true);
    const saved = await save(
      async (tx) => {
        const id = fields.id ?? (await saveProgram(tx, fields));
        await savePasted(tx, id, { text, start, proposals: proposals.filter(changesProgram), endedIds });
        for (const exercise of added) await addExerciseFrom(tx, id, exercise, start);
      },
      { toast: `${fields.name} ${program ? 'updated' : 'saved'}` },
    );
    setSaving(false);
    if (saved) onSaved();
  };
  const submit = program ? () => store(program) : form.handleSubmit(store, () => setInsistent(true));

  return (
    <Screen
      title="Check it"
      subtitle={`${countOf(proposals.length, 'exercise')} found`}
      onBack={() => onEditText(hasChoices)}
      beside={<PastedText text={text} isOpen />}
      footer={
        <>
          {isInsistent && missing && <FieldError message={missing} />}
          <Button
            label={program ? `Update ${fromDayText(start, today, formats)}` : 'Save program'}
            busy={isSaving}
            onPress={submit}
          />
        </>
      }
    >
      {open.programs.length > 0 && (
        <Card>
          {!programId && (
            <Chips
              label="Save to"
              options={[
                { value: NEW_PROGRAM, label: 'A new program' },
                ...open.programs.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={program?.id ?? NEW_PROGRAM}
              onChange={(id: string) => choose({ programId: id === NEW_PROGRAM ? null : id })}
            />
          )}
          {program && (
            <DateField
              label="First day"
              hint="Earlier days stay as they are."
              min={today}
              value={start}
              onChange={(from: string) => choose({ from })}
            />
          )}
        </Card>
      )}
      {preview.asksWeekOne && (
        <WeekOneCard
          start={start}
          value={preview.weekOne}
          isInsistent={isInsistent}
          onChange={(weekOne) => choose({ weekOne })}
        />
      )}
      <ProposalList
        proposals={proposals}
        decisions={decisions}
        target={target}
        isInsistent={isInsistent}
        onDecide={(changed) => choose({ decisions: { ...decisions, ...changed } })}
      />
      <UnmentionedCard
        plans={unmentioned}
        endedIds={endedIds}
        onChange={(ids) => choose({ endedIds: ids })}
      />
      <UnreadCard lines={handout.unread} />
      <DraftExercises
        title="Anything missing?"
        exercises={added}
        onChange={(exercises) => choose({ added: exercises })}
      />
      {!program && <ProgramDetailsFields control={form.control} saved={null} />}
    </Screen>
  );
}
