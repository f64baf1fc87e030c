import type { ReactElement } from 'react';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { DateField } from '@/ui/DateField';
import { useDraftField } from './draft-field';

const TIMINGS = [
  { value: 'now', label: 'From now' },
  { value: 'date', label: 'From a date' },
  { value: 'correction', label: 'Fix a mistake' },
] as const;
const EFFECTS = {
  now: 'Earlier doses stay as they were. Any steps entered ahead still follow.',
  date: 'Doses before that day stay as they were.',
  correction: 'Replaces this schedule from when it began. Doses that you have answered stay as they are.',
};

/** When a changed schedule takes effect. A step always has a date, so it offers no other choice. */
export function ChangeTiming({ isStep }: { isStep: boolean }): ReactElement {
  const applies = useDraftField('applies');
  const stepDate = useDraftField('stepDate');
  const endDate = useDraftField('endDate');
  return (
    <Card>
      {!isStep && (
        <Chips label="Apply the change" options={TIMINGS} hint={EFFECTS[applies.value]} {...applies} />
      )}
      {applies.value === 'date' && <DateField label="Starts on" {...stepDate} />}
      {isStep && (
        <DateField
          label="Last day of the medicine"
          optional
          hint="Each step lasts until the next one, or until this day."
          {...endDate}
        />
      )}
    </Card>
  );
}
