import type { ReactElement } from 'react';
import type { WallTime } from '@/core/time';
import { PickerField, type PickerProps } from './PickerField';

export function TimeField(props: PickerProps<WallTime>): ReactElement {
  return <PickerField mode="time" {...props} />;
}
