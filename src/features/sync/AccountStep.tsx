import type { ReactElement } from 'react';
import { Controller, useFormState, type UseFormReturn } from 'react-hook-form';
import type { WebDavAccount } from '@/core/sync/webdav-account';
import { bound } from '@/ui/bound';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField, type TextFieldProps } from '@/ui/TextField';

const FIELDS: ({ name: keyof WebDavAccount } & Omit<TextFieldProps, 'value' | 'onChange'>)[] = [
  {
    name: 'address',
    label: 'WebDAV address',
    hint: 'In Nextcloud, copy it from Files settings.',
    inputMode: 'url',
  },
  { name: 'username', label: 'User name', autoComplete: 'username' },
  {
    name: 'password',
    label: 'Password',
    hint: 'Use an app password if your server offers them.',
    autoComplete: 'current-password',
    secureTextEntry: true,
  },
];

interface AccountStepProps {
  form: UseFormReturn<WebDavAccount>;
  onSubmit(): void;
  onBack(): void;
}

export function AccountStep({ form: { control }, onSubmit, onBack }: AccountStepProps): ReactElement {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <Screen
      title="Connect a server"
      onBack={onBack}
      footer={<Button label="Continue" busy={isSubmitting} onPress={() => onSubmit()} />}
    >
      <Card>
        <Text variant="secondary">
          The entries on this device are merged with any that the server already holds.
        </Text>
        {FIELDS.map(({ name, ...props }) => (
          <Controller
            key={name}
            name={name}
            control={control}
            render={(state) => (
              <TextField
                {...props}
                {...bound(state)}
                ref={state.field.ref}
                autoCapitalize="none"
                autoCorrect={false}
                onSubmitEditing={() => onSubmit()}
              />
            )}
          />
        ))}
        {errors.root?.message ? <FieldError message={errors.root.message} /> : null}
      </Card>
    </Screen>
  );
}
