import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { ExerciseValue } from '@/core/exercises';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/Field';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { blankExerciseAfter } from '../editor/exercise-form';
import { ExerciseEditor } from '../editor/ExerciseEditor';
import { prescriptionLines } from '../wording';

interface DraftExercisesProps {
  title?: string;
  exercises: ExerciseValue[];
  onChange(exercises: ExerciseValue[]): void;
  error?: string;
}

/** The exercises of a program that has not been saved yet. */
export function DraftExercises({
  title = 'Exercises',
  exercises,
  onChange,
  error,
}: DraftExercisesProps): ReactElement {
  const formats = useFormats();
  const [editing, setEditing] = useState<ExerciseValue | 'new' | null>(null);
  const finish = (changed: ExerciseValue[]): void => {
    onChange(changed);
    setEditing(null);
  };

  return (
    <Card title={title}>
      {exercises.map((exercise, index) => (
        <ListRow
          key={index}
          title={exercise.name}
          detail={prescriptionLines(exercise.prescription, formats)}
          onPress={() => setEditing(exercise)}
        />
      ))}
      {error && <FieldError message={error} />}
      <Button label="Add an exercise" icon={Plus} onPress={() => setEditing('new')} />
      {editing === 'new' && (
        <ExerciseEditor
          title="Add an exercise"
          value={blankExerciseAfter(exercises.at(-1)?.prescription)}
          onSave={(added) => finish([...exercises, added])}
          onSaveAndAdd={(added) => {
            onChange([...exercises, added]);
            return true;
          }}
          onClose={() => setEditing(null)}
        />
      )}
      {editing && editing !== 'new' && (
        <ExerciseEditor
          value={editing}
          action={
            <Button
              label="Remove"
              variant="neutral"
              onPress={() => finish(exercises.filter((other) => other !== editing))}
            />
          }
          onSave={(edited) => finish(exercises.map((other) => (other === editing ? edited : other)))}
          onClose={() => setEditing(null)}
        />
      )}
    </Card>
  );
}
