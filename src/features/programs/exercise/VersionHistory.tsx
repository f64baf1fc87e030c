import type { ReactElement } from 'react';
import type { ExercisePlan, ExerciseVersion } from '@/core/exercises';
import { removeExerciseVersion } from '@/data/exercises';
import { useToday } from '@/state/moment';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { ShortList } from '../ShortList';
import { prescriptionLines } from '../wording';

export function VersionHistory({ plan }: { plan: ExercisePlan }): ReactElement {
  const navigator = useNavigator();
  const feedback = useFeedback();
  const formats = useFormats();
  const save = useSave();
  const today = useToday();
  const { id } = plan.exercise;

  const open = async (version: ExerciseVersion): Promise<void> => {
    const { effectiveFrom } = version;
    // Taking away a version that has already applied would rewrite those days unseen.
    const canCancel = version !== plan.versions[0] && effectiveFrom >= today;
    const choice = canCancel
      ? await feedback.choose({
          title: `The change from ${formats.day(effectiveFrom)}`,
          options: [
            { value: 'fix', label: 'Fix a typo' },
            { value: 'cancel', label: 'Remove this change' },
          ],
        })
      : 'fix';
    if (choice === 'fix') navigator.navigate('ExerciseUpdate', { id, version: effectiveFrom });
    if (choice === 'cancel')
      await save((tx) => removeExerciseVersion(tx, id, effectiveFrom), { toast: 'Change removed' });
  };

  return (
    <Card title="History" aside="Open one to fix a typo">
      <ShortList items={plan.versions.toReversed()}>
        {(version) => (
          <ListRow
            key={version.id}
            title={`From ${formats.fullDate(version.effectiveFrom)}`}
            detail={prescriptionLines(version.prescription, formats)}
            value={version.effectiveFrom > today ? 'Planned' : null}
            onPress={() => open(version)}
          />
        )}
      </ShortList>
    </Card>
  );
}
