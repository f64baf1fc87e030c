import type { ReactElement } from 'react';
import type { LocalDate } from '@/core/time';
import { PickerField, type PickerProps } from './PickerField';

/** `min` and `max` guide the picker. A browser still lets other dates be typed, so the form must check too. */
export function DateField(
  props: PickerProps<LocalDate> & { min?: LocalDate; max?: LocalDate },
): ReactElement {
  return <PickerField mode="date" {...props} />;
}
