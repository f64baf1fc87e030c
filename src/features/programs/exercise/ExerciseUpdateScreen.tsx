import { useState, type ReactElement } from 'react';
import { deepEqual } from 'fast-equals';
import { versionOn, type ExercisePlan, type ExerciseValue } from '@/core/exercises';
import type { LocalDate } from '@/core/time';
import {
  correctExerciseVersion,
  describeExercise,
  readExercisePlan,
  updateExerciseFrom,
} from '@/data/exercises';
import { useLeaveGuard } from '@/state/leave-guard';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import { useNavigator, type ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { Gone } from '@/ui/Gone';
import { Screen } from '@/ui/Screen';
import { useExerciseForm } from '../editor/exercise-form';
import { ExerciseFieldset } from '../editor/ExerciseFieldset';
import { ReviewSheet } from './ReviewSheet';

function UpdateForm({ plan, corrected }: { plan: ExercisePlan; corrected: LocalDate | null }): ReactElement {
  const navigator = useNavigator();
  const formats = useFormats();
  const save = useSave();
  const today = useToday();
  const { id, name, videoLink } = plan.exercise;
  const { prescription } = versionOn(plan, corrected ?? today);
  const form = useExerciseForm({ name, videoLink, prescription });
  const leave = useLeaveGuard(form.formState.isDirty);
  const [reviewed, setReviewed] = useState<ExerciseValue | null>(null);

  const store = async (value: ExerciseValue, from: LocalDate | null): Promise<void> => {
    const saved = await save(
      async (tx) => {
        await describeExercise(tx, id, value);
        if (from)
          await (corrected ? correctExerciseVersion : updateExerciseFrom)(tx, id, from, value.prescription);
      },
      { toast: `${value.name} ${corrected ? 'corrected' : 'updated'}` },
    );
    if (!saved) return;
    setReviewed(null);
    leave();
  };
  const review = form.handleSubmit((value) =>
    deepEqual(value.prescription, prescription) ? store(value, null) : setReviewed(value),
  );

  return (
    <Screen
      title={corrected ? 'Fix a typo' : 'Update exercise'}
      subtitle={
        corrected ? `In the version from ${formats.fullDate(corrected)}` : 'Earlier days stay as they are'
      }
      onBack={navigator.goBack}
      footer={<Button label="Continue" busy={form.formState.isSubmitting} onPress={review} />}
    >
      <Card>
        <ExerciseFieldset form={form} />
      </Card>
      {reviewed && (
        <ReviewSheet
          plan={plan}
          prescription={reviewed.prescription}
          corrected={corrected}
          onConfirm={(from) => store(reviewed, from)}
          onClose={() => setReviewed(null)}
        />
      )}
    </Screen>
  );
}

export function ExerciseUpdateScreen({ route }: ScreenProps<'ExerciseUpdate'>): ReactElement | null {
  const plan = useRead(readExercisePlan, route.params.id);
  if (plan === undefined) return null;
  if (plan === null) return <Gone what="Exercise" />;
  const corrected = plan.versions.find(({ effectiveFrom }) => effectiveFrom === route.params.version);
  return <UpdateForm plan={plan} corrected={corrected?.effectiveFrom ?? null} />;
}
