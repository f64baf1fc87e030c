import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { ProfileSchema, type Profile } from '@/core/profile';
import { saveProfile } from '@/data/profile';
import { useCloseGuard } from '@/state/leave-guard';
import { useToday } from '@/state/moment';
import { useSave } from '@/state/save';
import { bound } from '@/ui/bound';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/DateField';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

export function IdentitySheet({ profile, onClose }: { profile: Profile; onClose(): void }): ReactElement {
  const today = useToday();
  const save = useSave();
  const schema = v.object({
    name: ProfileSchema.entries.name,
    birthDate: v.pipe(
      ProfileSchema.entries.birthDate,
      v.check((date) => date === null || date <= today, 'A birth date cannot be in the future.'),
    ),
  });
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { name: profile.name, birthDate: profile.birthDate },
  });

  const submit = handleSubmit(async (fields) => {
    if (await save((tx) => saveProfile(tx, fields), { announce: 'Saved' })) onClose();
  });
  const close = useCloseGuard(isDirty, onClose);

  return (
    <Sheet
      title="Name and birth date"
      onClose={close}
      footer={<Button label="Save" busy={isSubmitting} onPress={submit} />}
    >
      <Controller
        control={control}
        name="name"
        render={(state) => (
          <TextField label="Name" optional autoComplete="name" autoCapitalize="words" {...bound(state)} />
        )}
      />
      <Controller
        control={control}
        name="birthDate"
        render={(state) => <DateField label="Birth date" optional max={today} {...bound(state)} />}
      />
    </Sheet>
  );
}
