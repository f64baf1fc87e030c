import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { BLANK_PRESCRIPTION, type ExerciseValue, type Prescription } from '@/core/exercises';
import { exerciseFieldsOf, readExerciseFields, type ExerciseFields } from '@/core/exercises/exercise-form';

export type ExerciseForm = UseFormReturn<ExerciseFields, unknown, ExerciseValue>;

/** The exercises of one sheet mostly share a schedule and a side, so a new one starts with the last one's. */
export function blankExerciseAfter({ schedule, side }: Prescription = BLANK_PRESCRIPTION): ExerciseValue {
  return { name: '', videoLink: null, prescription: { ...BLANK_PRESCRIPTION, schedule, side } };
}

const resolver: Resolver<ExerciseFields, unknown, ExerciseValue> = (fields) => {
  const reading = readExerciseFields(fields);
  if ('value' in reading) return { values: reading.value, errors: {} };
  const errors = Object.entries(reading.problems).map(([name, message]) => [
    name,
    { type: 'value', message },
  ]);
  return { values: {}, errors: Object.fromEntries(errors) };
};

export function useExerciseForm(value: ExerciseValue): ExerciseForm {
  return useForm({ defaultValues: exerciseFieldsOf(value), resolver });
}
