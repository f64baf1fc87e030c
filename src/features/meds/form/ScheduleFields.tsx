import type { ReactElement } from 'react';
import type { LocalDate } from '@/core/time';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { DateField } from '@/ui/DateField';
import { NumberField } from '@/ui/NumberField';
import { Segmented } from '@/ui/Segmented';
import { TextField } from '@/ui/TextField';
import { WeekdayPicker } from '@/ui/WeekdayPicker';
import { useDraftField } from './draft-field';
import { TimeRows } from './TimeRows';

const KINDS = [
  { value: false, label: 'At set times' },
  { value: true, label: 'As needed' },
];
const REPEATS = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekdays', label: 'Certain weekdays' },
  { value: 'days', label: 'Every few days' },
  { value: 'weeks', label: 'Every few weeks' },
] as const;

interface ScheduleFieldsProps {
  countsSupply: boolean;
  /** The day on which this schedule takes effect. */
  firstDay: LocalDate;
}

export function ScheduleFields({ countsSupply, firstDay }: ScheduleFieldsProps): ReactElement {
  const asNeeded = useDraftField('asNeeded');
  const dose = useDraftField('dose');
  const units = useDraftField('units');
  const dosesDiffer = useDraftField('dosesDiffer');
  const repeat = useDraftField('repeat');
  const weekdays = useDraftField('weekdays');
  const every = useDraftField('every');
  const anchor = useDraftField('anchor');
  const hasOneDose = asNeeded.value || !dosesDiffer.value;

  return (
    <Card>
      <Segmented
        label="How it is taken"
        options={KINDS}
        value={asNeeded.value}
        onChange={asNeeded.onChange}
      />
      {hasOneDose && (
        <TextField
          label={asNeeded.value ? 'Usual dose' : 'Dose'}
          optional
          hint="As on the label, such as 250 mg or 2 tablets."
          {...dose}
        />
      )}
      {hasOneDose && countsSupply && (
        <NumberField label="Supply used by each dose" kind="decimal" {...units} />
      )}
      {!asNeeded.value && (
        <>
          <TimeRows countsSupply={countsSupply} />
          <Chips label="Days" options={REPEATS} {...repeat} />
          {repeat.value === 'weekdays' && <WeekdayPicker label="Weekdays" {...weekdays} />}
          {(repeat.value === 'days' || repeat.value === 'weeks') && (
            <>
              <NumberField label={`Every how many ${repeat.value}`} {...every} />
              <DateField
                label="Counted from"
                hint="A dose falls on this day, and the others follow from it."
                {...anchor}
                value={anchor.value ?? firstDay}
              />
            </>
          )}
        </>
      )}
    </Card>
  );
}
