import type { ReactElement } from 'react';
import { isFinished, planStatus, type MedicationPlan } from '@/core/medications';
import type { Moment } from '@/core/time';
import { deleteMedication, stopMedication } from '@/data/medications';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { Row } from '@/ui/Row';

export function MedicationActions({ plan, moment }: { plan: MedicationPlan; moment: Moment }): ReactElement {
  const navigator = useNavigator();
  const feedback = useFeedback();
  const save = useSave();
  const { id, name } = plan.medication;

  async function stop(): Promise<void> {
    const message = 'No more doses will be due and reminders will end. Its history stays.';
    if (await feedback.confirm({ title: `Stop ${name}?`, message, confirmLabel: 'Stop now' })) {
      await save((tx) => stopMedication(tx, id), { toast: `${name} stopped` });
    }
  }

  async function remove(): Promise<void> {
    const history = await feedback.choose<'keep' | 'delete'>({
      title: `Delete ${name}?`,
      message: 'You can keep its dose history for Trends and reports.',
      options: [
        { value: 'keep', label: 'Delete and keep history', primary: true },
        { value: 'delete', label: 'Delete with its history' },
      ],
    });
    if (history && (await save((tx) => deleteMedication(tx, id, history), { toast: `${name} deleted` }))) {
      navigator.goBack();
    }
  }

  return (
    <>
      {!isFinished(plan, moment) && (
        <Row equal>
          {planStatus(plan, moment) !== 'paused' && (
            <Button
              label="Pause"
              variant="neutral"
              onPress={() => navigator.navigate('MedicationPause', { id })}
            />
          )}
          <Button label="Stop now" variant="neutral" onPress={stop} />
        </Row>
      )}
      <Button label="Delete medicine" variant="neutral" onPress={remove} />
    </>
  );
}
