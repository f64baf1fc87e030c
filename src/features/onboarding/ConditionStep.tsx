import { valibotResolver } from '@hookform/resolvers/valibot';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { ConditionSchema, START_KIND_OPTIONS } from '@/core/conditions';
import { readConditions, saveCondition } from '@/data/conditions';
import { useLeaveGuard } from '@/state/leave-guard';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { bound } from '@/ui/bound';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { DateField } from '@/ui/DateField';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

const FormSchema = v.pick(ConditionSchema, ['title', 'startDate', 'startKind']);
type FormValues = v.InferOutput<typeof FormSchema>;

const BLANK: FormValues = { title: '', startDate: null, startKind: null };

export function ConditionStep({ onDone }: { onDone(): void }): ReactElement {
  const navigator = useNavigator();
  const save = useSave();
  // A restore, or sync, may have brought the answer already.
  const known = useRead(readConditions) ?? [];
  const { control, handleSubmit, formState } = useForm<FormValues>({
    defaultValues: BLANK,
    resolver: valibotResolver(FormSchema),
  });
  const [title, startDate] = useWatch({ control, name: ['title', 'startDate'] });
  const isAnswered = Boolean(title.trim() || startDate);

  useLeaveGuard(isAnswered);

  const submit = handleSubmit(async (entered) => {
    if (await save((tx) => saveCondition(tx, entered))) onDone();
  });

  return (
    <Screen
      title="Your recovery"
      subtitle="Optional. It heads your reports."
      footer={
        <Button
          label={isAnswered || known.length > 0 ? 'Continue' : 'Skip'}
          busy={formState.isSubmitting}
          onPress={isAnswered ? submit : onDone}
        />
      }
    >
      {known.length > 0 && !isAnswered ? (
        <Card title="Already here">
          <Text>{known.map((condition) => condition.title).join('\n')}</Text>
        </Card>
      ) : (
        <Card>
          <Controller
            control={control}
            name="title"
            render={(state) => (
              <TextField label="Injury or condition" placeholder="Left knee, ACL repair" {...bound(state)} />
            )}
          />
          <Controller
            control={control}
            name="startDate"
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
        </Card>
      )}
      <Card list title="Used the app before?">
        <ListRow
          icon={ArchiveRestore}
          title="Restore a backup"
          onPress={() => navigator.navigate('Restore')}
        />
        <ListRow
          icon={Cloud}
          title="Connect to your sync"
          onPress={() => navigator.navigate('SyncSettings')}
        />
      </Card>
    </Screen>
  );
}
