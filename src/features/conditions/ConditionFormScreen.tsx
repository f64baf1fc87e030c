import { valibotResolver } from '@hookform/resolvers/valibot';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import {
  CONDITION_SIDES,
  ConditionFormSchema,
  START_KIND_OPTIONS,
  type Condition,
  type ConditionFields,
} from '@/core/conditions';
import { capitalised } from '@/core/wording';
import { deleteCondition, readConditions, saveCondition } from '@/data/conditions';
import { saveProgram } from '@/data/exercises';
import { editedValues } from '@/state/edited-values';
import { useLeaveGuard } from '@/state/leave-guard';
import { useRead } from '@/state/read';
import { useNavigator, type ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { bound } from '@/ui/bound';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { DateField } from '@/ui/DateField';
import { ListRow } from '@/ui/ListRow';
import { RegionPicker } from '@/ui/RegionPicker';
import { Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { ProgramsCard, type ProgramLinks } from './ProgramsCard';

const BLANK: ConditionFields = {
  title: '',
  startDate: null,
  startKind: null,
  endDate: null,
  side: null,
  regions: [],
};
const SIDES = CONDITION_SIDES.map((side) => ({ value: side, label: capitalised(side) }));

export function ConditionFormScreen({ route }: ScreenProps<'ConditionForm'>): ReactElement | null {
  const conditions = useRead(readConditions);
  if (!conditions) return null;
  return (
    <ConditionForm conditions={conditions} saved={conditions.find(({ id }) => id === route.params?.id)} />
  );
}

function ConditionForm({ conditions, saved }: { conditions: Condition[]; saved?: Condition }): ReactElement {
  const navigator = useNavigator();
  const save = useSave();
  const { control, handleSubmit, formState } = useForm<ConditionFields>({
    defaultValues: saved ?? BLANK,
    resolver: valibotResolver(ConditionFormSchema),
  });
  const startDate = useWatch({ control, name: 'startDate' });
  const [links, setLinks] = useState<ProgramLinks>({});
  const leave = useLeaveGuard(formState.isDirty || Object.keys(links).length > 0);

  const { dirtyFields } = formState;

  const submit = handleSubmit(async (fields) => {
    const done = await save(
      async (tx) => {
        const conditionId = await saveCondition(tx, {
          ...fields,
          ...saved,
          ...editedValues(fields, dirtyFields),
        });
        for (const [id, isLinked] of Object.entries(links))
          await saveProgram(tx, { id, conditionId: isLinked ? conditionId : null });
      },
      { toast: 'Condition saved' },
    );
    if (done) leave();
  });
  async function remove({ id }: Condition): Promise<void> {
    if (await save((tx) => deleteCondition(tx, id), { toast: 'Condition deleted' })) leave();
  }

  return (
    <Screen
      title={saved ? 'Edit condition' : 'New condition'}
      onBack={navigator.goBack}
      footer={<Button label="Save" busy={formState.isSubmitting} onPress={submit} />}
    >
      <Card>
        <Controller
          control={control}
          name="title"
          render={(state) => (
            <TextField label="Injury or condition" ref={state.field.ref} {...bound(state)} />
          )}
        />
        <Controller
          control={control}
          name="startDate"
          rules={{ deps: 'endDate' }}
          render={(state) => <DateField label="Start date" optional {...bound(state)} />}
        />
        {startDate && (
          <Controller
            control={control}
            name="startKind"
            render={(state) => (
              <Chips label="What happened then" optional options={START_KIND_OPTIONS} {...bound(state)} />
            )}
          />
        )}
        <Controller
          control={control}
          name="endDate"
          render={(state) => <DateField label="End date" optional {...bound(state)} />}
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="side"
          render={(state) => <Chips label="Side" optional options={SIDES} {...bound(state)} />}
        />
        <Controller
          control={control}
          name="regions"
          rules={{ deps: 'side' }}
          render={(state) => (
            <RegionPicker
              label="Body regions"
              optional
              hint="Marks in these regions count towards this condition in Trends and reports."
              {...bound(state)}
            />
          )}
        />
      </Card>
      <ProgramsCard conditions={conditions} editing={saved} links={links} onChange={setLinks} />
      {saved && (
        <Card list>
          <ListRow
            icon={Trash}
            title="Delete condition"
            detail="Check-ins and programs stay"
            onPress={() => remove(saved)}
          />
        </Card>
      )}
    </Screen>
  );
}
