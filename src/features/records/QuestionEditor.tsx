import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { NOTE_LIMIT } from '@/core/fields';
import { QuestionSchema } from '@/core/records';
import { deleteQuestion, saveQuestion } from '@/data/records';
import { editedValues } from '@/state/edited-values';
import { useCloseGuard } from '@/state/leave-guard';
import { useToday } from '@/state/moment';
import { useSave } from '@/state/save';
import { bound } from '@/ui/bound';
import { Button } from '@/ui/Button';
import { CheckRow } from '@/ui/CheckRow';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

const FormSchema = v.omit(QuestionSchema, ['id', 'addedAt']);
type FormValues = v.InferOutput<typeof FormSchema>;
export type QuestionDraft = FormValues & { id?: string };

export function QuestionEditor({
  draft: { id, text, askedOn, answer },
  onClose,
}: {
  draft: QuestionDraft;
  onClose(): void;
}): ReactElement {
  const save = useSave();
  const today = useToday();
  const { control, handleSubmit, formState } = useForm<FormValues>({
    defaultValues: { text, askedOn, answer },
    resolver: valibotResolver(FormSchema),
  });
  const { dirtyFields } = formState;
  const isAsked = useWatch({ control, name: 'askedOn' }) !== null;
  const close = useCloseGuard(formState.isDirty, onClose);

  const submit = handleSubmit(async (entered) => {
    const edited = id ? { ...editedValues(entered, dirtyFields), askedOn: entered.askedOn, id } : entered;
    if (await save((tx) => saveQuestion(tx, edited), { announce: 'Question saved' })) onClose();
  });
  const remove = async (questionId: string): Promise<void> => {
    if (await save((tx) => deleteQuestion(tx, questionId), { toast: 'Question deleted' })) onClose();
  };

  return (
    <Sheet
      title={id ? 'Question' : 'New question'}
      onClose={close}
      action={id && <Button label="Delete" variant="neutral" onPress={() => remove(id)} />}
      footer={<Button label="Save" busy={formState.isSubmitting} onPress={submit} />}
    >
      <Controller
        control={control}
        name="text"
        render={(state) => (
          <TextField label="Your question" multiline lines={2} autoFocus={!id} {...bound(state)} />
        )}
      />
      {id && (
        <Controller
          control={control}
          name="askedOn"
          render={({ field }) => (
            <CheckRow
              label="Asked"
              value={isAsked}
              onChange={(asked) => field.onChange(asked ? (askedOn ?? today) : null)}
            />
          )}
        />
      )}
      {isAsked && (
        <Controller
          control={control}
          name="answer"
          render={(state) => (
            <TextField label="What was said" optional multiline limit={NOTE_LIMIT} {...bound(state)} />
          )}
        />
      )}
    </Sheet>
  );
}
