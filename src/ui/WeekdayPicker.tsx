import type { ReactElement } from 'react';
import type { Weekday } from '@/core/time';
import { Chips } from './Chips';
import type { FieldProps } from './Field';
import { useFormats } from './formats';

interface WeekdayPickerProps extends FieldProps {
  value: readonly Weekday[];
  onChange(value: Weekday[]): void;
}

export function WeekdayPicker({ onChange, ...field }: WeekdayPickerProps): ReactElement {
  const formats = useFormats();
  const options = formats.weekdays.map((day) => ({
    value: day,
    label: formats.weekday(day),
    spokenLabel: formats.weekdayInFull(day),
  }));
  return (
    <Chips multiple options={options} onChange={(days: Weekday[]) => onChange(days.sort())} {...field} />
  );
}
