import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { PauseDraftSchema, type PauseDraft } from '@/core/medications';
import { pauseMedication, readMedicationPlan } from '@/data/medications';
import { useLeaveGuard } from '@/state/leave-guard';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { bound } from '@/ui/bound';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { DateField } from '@/ui/DateField';
import { Gone } from '@/ui/Gone';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function MedicationPauseScreen({ navigation, route }: ScreenProps<'MedicationPause'>): ReactElement {
  const { id } = route.params;
  const plan = useRead(readMedicationPlan, id);
  const today = useToday();
  const save = useSave();
  const { control, handleSubmit, formState } = useForm<PauseDraft>({
    defaultValues: { from: today, resumeOn: null },
    resolver: valibotResolver(PauseDraftSchema),
  });
  const from = bound(useController({ control, name: 'from' }));
  const resumeOn = bound(useController({ control, name: 'resumeOn' }));
  const leave = useLeaveGuard(formState.isDirty);
  if (plan === null) return <Gone what="Medicine" />;

  const submit = handleSubmit(async (draft) => {
    if (await save((tx) => pauseMedication(tx, id, draft), { toast: 'Pause saved' })) leave();
  });
  return (
    <Screen
      title="Pause"
      subtitle={plan?.medication.name}
      onBack={navigation.goBack}
      footer={<Button label="Save pause" busy={formState.isSubmitting} onPress={submit} />}
    >
      <Card>
        <Text variant="secondary">While it is paused, no doses are due, reminded or counted.</Text>
        <DateField
          label="First day paused"
          hint={from.value === today ? 'The pause starts now.' : undefined}
          {...from}
        />
        <DateField
          label="Resume on"
          optional
          hint="With no date, it stays paused until you resume it."
          {...resumeOn}
        />
      </Card>
    </Screen>
  );
}
