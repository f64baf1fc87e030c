import { useState, type ReactElement } from 'react';
import type { ExerciseValue, Program } from '@/core/exercises';
import { laterOf } from '@/core/time';
import { addExerciseFrom } from '@/data/exercises';
import { useToday } from '@/state/moment';
import { useSave } from '@/state/save';
import { DateField } from '@/ui/DateField';
import { useFeedback } from '@/ui/feedback';
import { ExerciseEditor } from './ExerciseEditor';

const TOO_LATE = 'The program has ended by that day. Choose an earlier one, or change its end date.';

interface AddExerciseSheetProps {
  program: Program;
  value: ExerciseValue;
  onClose(): void;
}

/** Adds an exercise to a saved program, from today unless another day is chosen. */
export function AddExerciseSheet({ program, value, onClose }: AddExerciseSheetProps): ReactElement {
  const save = useSave();
  const feedback = useFeedback();
  const today = useToday();
  const [from, setFrom] = useState(laterOf(today, program.startDate));

  const isTooLate = program.endDate !== null && program.endDate < from;

  const add = async (exercise: ExerciseValue, toast?: string): Promise<boolean> => {
    if (isTooLate) feedback.problem(`Not saved. ${TOO_LATE}`);
    return (
      !isTooLate && Boolean(await save((tx) => addExerciseFrom(tx, program.id, exercise, from), { toast }))
    );
  };

  return (
    <ExerciseEditor
      title="Add an exercise"
      value={value}
      onSave={async (exercise) => (await add(exercise, `${exercise.name} added`)) && onClose()}
      onSaveAndAdd={add}
      onClose={onClose}
    >
      <DateField
        label="First day"
        min={program.startDate}
        value={from}
        onChange={(date: string) => setFrom(laterOf(date, program.startDate))}
        hint={from < today ? 'The days since then are counted too.' : undefined}
        error={isTooLate ? TOO_LATE : undefined}
      />
    </ExerciseEditor>
  );
}
