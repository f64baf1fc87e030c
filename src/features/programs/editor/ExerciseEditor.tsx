import { useState, type ReactElement, type ReactNode } from 'react';
import type { DraftPhoto, ExerciseValue } from '@/core/exercises';
import { exerciseFieldsOf } from '@/core/exercises/exercise-form';
import { AttachmentsCard } from '@/features/records';
import { useCloseGuard } from '@/state/leave-guard';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';
import { space } from '@/ui/theme';
import { blankExerciseAfter, useExerciseForm } from './exercise-form';
import { ExerciseFieldset } from './ExerciseFieldset';

interface ExerciseEditorProps {
  value: ExerciseValue;
  title?: string;
  /** It stores nothing itself, and stays open until the caller stops rendering it. */
  onSave(value: ExerciseValue): unknown;
  onClose(): void;
  /** Offers "Add another". When this gives true, the form starts again with the same schedule and side. */
  onSaveAndAdd?(value: ExerciseValue): boolean | Promise<boolean>;
  /** A button beside the title, such as Remove. */
  action?: ReactNode;
  /** Further fields, under the exercise's own. */
  children?: ReactNode;
}

export function ExerciseEditor({
  value,
  title = 'Edit exercise',
  onSave,
  onClose,
  onSaveAndAdd,
  action,
  children,
}: ExerciseEditorProps): ReactElement {
  const feedback = useFeedback();
  const form = useExerciseForm(value);
  const { isDirty, isSubmitting } = form.formState;
  const [added, setAdded] = useState<string[]>([]);
  const [photos, setPhotos] = useState(value.photos ?? []);
  const close = useCloseGuard(isDirty || photos.length !== (value.photos?.length ?? 0), onClose);
  const without = (photo: DraftPhoto): DraftPhoto[] => photos.filter(({ hash }) => hash !== photo.hash);

  const saveAndAdd = form.handleSubmit(async (saved) => {
    if (!(await onSaveAndAdd?.({ ...saved, photos }))) return;
    setPhotos([]);
    form.reset(exerciseFieldsOf(blankExerciseAfter(saved.prescription)));
    setAdded([...added, saved.name]);
    feedback.announce(`${saved.name} added`);
  });

  return (
    <Sheet
      title={title}
      subtitle={added.length > 0 ? `Added: ${added.join(', ')}` : undefined}
      onClose={close}
      action={action}
      footer={
        <Row>
          {onSaveAndAdd && (
            <Button label="Add another" variant="tinted" grow onPress={() => isSubmitting || saveAndAdd()} />
          )}
          <Button
            label="Save exercise"
            grow
            busy={isSubmitting}
            onPress={form.handleSubmit((saved) => onSave({ ...saved, photos }))}
          />
        </Row>
      }
    >
      <ExerciseFieldset key={added.length} form={form} />
      {children}
      <Stack style={{ marginHorizontal: -space.page }}>
        <AttachmentsCard
          title="Photos"
          attached={photos}
          onAdd={(photo) => setPhotos([...without(photo), photo])}
          onRemove={(photo) => setPhotos(without(photo))}
        />
      </Stack>
    </Sheet>
  );
}
