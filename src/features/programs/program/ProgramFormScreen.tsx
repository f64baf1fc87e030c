import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactElement } from 'react';
import type { ExerciseValue, Program } from '@/core/exercises';
import { addExerciseFrom, readProgram, saveProgram } from '@/data/exercises';
import { useLeaveGuard } from '@/state/leave-guard';
import { useRead } from '@/state/read';
import { useNavigator, type ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Gone } from '@/ui/Gone';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { DraftExercises } from './DraftExercises';
import { useDatesCheck } from './dates-check';
import { useProgramForm } from './program-form';
import { ProgramDetailsFields } from './ProgramDetailsFields';

function ProgramForm({ saved }: { saved: Program | null }): ReactElement {
  const navigator = useNavigator();
  const save = useSave();
  const confirmDates = useDatesCheck();
  const [exercises, setExercises] = useState<ExerciseValue[]>([]);
  const { control, handleSubmit, formState } = useProgramForm(saved);
  const leave = useLeaveGuard(formState.isDirty || exercises.length > 0);

  const submit = handleSubmit(async (fields) => {
    if (saved ? !(await confirmDates(saved, fields)) : exercises.length === 0) return;
    const stored = await save(
      async (tx) => {
        const id = await saveProgram(tx, { ...fields, id: saved?.id });
        for (const exercise of exercises) await addExerciseFrom(tx, id, exercise, fields.startDate);
      },
      { toast: `${fields.name} saved` },
    );
    if (stored) leave();
  });

  return (
    <Screen
      title={saved ? 'Edit program' : 'New program'}
      onBack={navigator.goBack}
      footer={<Button label="Save program" busy={formState.isSubmitting} onPress={submit} />}
    >
      {!saved && exercises.length === 0 && (
        <Card list>
          <ListRow
            icon={ClipboardPaste}
            title="Paste it instead"
            detail="From a handout or a message"
            onPress={() => navigator.replace('PasteProgram')}
          />
        </Card>
      )}
      {!saved && (
        <DraftExercises
          exercises={exercises}
          onChange={setExercises}
          error={formState.isSubmitted && exercises.length === 0 ? 'Add at least one exercise.' : undefined}
        />
      )}
      <ProgramDetailsFields control={control} saved={saved} />
    </Screen>
  );
}

function SavedProgramForm({ id }: { id: string }): ReactElement | null {
  const found = useRead(readProgram, id);
  if (found === undefined) return null;
  return found ? <ProgramForm saved={found.program} /> : <Gone what="Program" />;
}

export function ProgramFormScreen({ route }: ScreenProps<'ProgramForm'>): ReactElement {
  const id = route.params?.id;
  return id ? <SavedProgramForm id={id} /> : <ProgramForm saved={null} />;
}
