import { useState, type ReactElement } from 'react';
import { useFormats } from './formats';
import { readNumber } from './number-text';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'limit' | 'lines'> {
  value: number | null | undefined;
  /** Blank gives null. Unreadable text gives NaN, stays in the field and shows why. */
  onChange(value: number | null): void;
  /** Chooses the keypad. Phones' number pads have no minus sign. */
  kind?: 'whole' | 'decimal' | 'signed';
}

const KEYPADS = {
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  signed: { keyboardType: 'numbers-and-punctuation' },
} as const;

export function NumberField({
  value = null,
  onChange,
  kind = 'whole',
  error,
  ...field
}: NumberFieldProps): ReactElement {
  const decimalMark = useFormats().number(0.5, 1).includes(',') ? ',' : '.';
  const [typed, setTyped] = useState('');
  const reading = readNumber(typed, decimalMark);
  // What was typed shows for as long as it means the value, so "32," survives on its way to "32,5".
  const showsTyped = Object.is(reading.value, value);
  const written = value === null || Number.isNaN(value) ? '' : String(value).replace('.', decimalMark);
  return (
    <TextField
      {...KEYPADS[kind]}
      {...field}
      value={showsTyped ? typed : written}
      error={(showsTyped && reading.problem) || error}
      onChange={(text) => {
        setTyped(text);
        onChange(readNumber(text, decimalMark).value);
      }}
    />
  );
}
