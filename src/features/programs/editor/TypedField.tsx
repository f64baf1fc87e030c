import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { TypedFieldName } from '@/core/exercises/exercise-form';
import { TextField, type TextFieldProps } from '@/ui/TextField';
import type { ExerciseForm } from './exercise-form';

interface TypedFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  form: ExerciseForm;
  name: TypedFieldName;
  /** Opens the keyboard on its digits, with the dash of a range in reach. */
  numeric?: boolean;
}

const NUMBERS = {
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
  selectTextOnFocus: true,
} as const;

export function TypedField({ form, name, numeric, ...props }: TypedFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...(numeric && NUMBERS)}
      {...props}
    />
  );
}
