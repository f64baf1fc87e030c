import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import {
  currentVersion,
  FEW_DOSES,
  supplyDraftOf,
  SupplyDraftSchema,
  type SupplyDraft,
} from '@/core/medications';
import {
  readMedicationDetail,
  saveSupply,
  stopCountingSupply,
  type MedicationDetail,
} from '@/data/medications';
import { useLeaveGuard } from '@/state/leave-guard';
import { useRead } from '@/state/read';
import { useNavigator, type ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { bound } from '@/ui/bound';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Gone } from '@/ui/Gone';
import { NumberField } from '@/ui/NumberField';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function MedicationSupplyScreen({ route }: ScreenProps<'MedicationSupply'>): ReactElement | null {
  const detail = useRead(readMedicationDetail, route.params.id);
  if (!detail) return detail === null ? <Gone what="Medicine" /> : null;
  return <SupplyForm {...detail} />;
}

function SupplyForm({ plan, supply, lastMonth: { moment } }: MedicationDetail): ReactElement {
  const navigator = useNavigator();
  const save = useSave();
  const [start] = useState(() => supplyDraftOf(plan, supply, moment));
  const { control, handleSubmit, formState } = useForm<SupplyDraft>({
    defaultValues: start,
    resolver: valibotResolver(SupplyDraftSchema),
  });
  const leave = useLeaveGuard(formState.isDirty);
  const { id, name } = plan.medication;

  const submit = handleSubmit(async (draft) => {
    if (await save((tx) => saveSupply(tx, id, draft), { toast: 'Supply saved' })) leave();
  });
  async function stopCounting(): Promise<void> {
    if (await save((tx) => stopCountingSupply(tx, id), { toast: 'Supply no longer counted' })) leave();
  }

  return (
    <Screen
      title="Supply"
      subtitle={name}
      onBack={navigator.goBack}
      footer={<Button label="Save" busy={formState.isSubmitting} onPress={submit} />}
    >
      <Card>
        <Controller
          control={control}
          name="quantity"
          render={(state) => (
            <NumberField
              label="How many you have now"
              kind="decimal"
              hint="In tablets, ml, puffs or whatever you count. After a refill, enter the new total."
              {...bound(state)}
            />
          )}
        />
        {start.uses?.map(({ dose }, index) => (
          <Controller
            key={dose}
            control={control}
            name={`uses.${index}.units`}
            render={(state) => (
              <NumberField
                label={dose ? `Each dose of ${dose} uses` : 'Each dose uses'}
                kind="decimal"
                {...bound(state)}
              />
            )}
          />
        ))}
        {currentVersion(plan, moment).regimen.asNeeded ? (
          <Text variant="secondary">{`You are reminded once ${FEW_DOSES} doses or fewer are left.`}</Text>
        ) : (
          <Controller
            control={control}
            name="warnDays"
            render={(state) => (
              <NumberField
                label="Days of warning"
                hint="You are reminded this long before it runs out."
                {...bound(state)}
              />
            )}
          />
        )}
      </Card>
      {supply && <Button label="Stop counting" variant="neutral" onPress={stopCounting} />}
    </Screen>
  );
}
