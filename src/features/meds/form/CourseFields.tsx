import type { ReactElement } from 'react';
import { placeOfZone, type Moment } from '@/core/time';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { DateField } from '@/ui/DateField';
import { SwitchRow } from '@/ui/SwitchRow';
import { TextField } from '@/ui/TextField';
import { useDraftField } from './draft-field';

interface CourseFieldsProps {
  moment: Moment;
  isTimed: boolean;
  /** Set when some doses fall before the medicine was added: "now" or the date on which it was. */
  addedWhen: string | null;
}

export function CourseFields({ moment, isTimed, addedWhen }: CourseFieldsProps): ReactElement {
  const instructions = useDraftField('instructions');
  const startDate = useDraftField('startDate');
  const endDate = useDraftField('endDate');
  const countFrom = useDraftField('countFrom');
  const remindersOn = useDraftField('remindersOn');
  const homeZone = useDraftField('homeZone');
  const counting = [
    { value: 'added', label: `From ${addedWhen}` },
    { value: 'start', label: 'From the first day' },
  ] as const;

  return (
    <Card>
      <TextField
        label="Instructions"
        optional
        hint="Shown with each dose, such as “with food”."
        {...instructions}
      />
      <DateField label="First day" {...startDate} />
      <DateField label="Last day" optional {...endDate} />
      {addedWhen && (
        <Chips
          label="Count doses"
          options={counting}
          hint={
            countFrom.value === 'added'
              ? 'Earlier doses are not shown as due or counted as missed.'
              : 'Earlier doses with no answer show as due, and after 12 hours as missed.'
          }
          {...countFrom}
        />
      )}
      {isTimed && (
        <>
          <SwitchRow label="Reminders" value={remindersOn.value} onChange={remindersOn.onChange} />
          <SwitchRow
            label={`Stay on ${placeOfZone(homeZone.value ?? moment.zone)} time`}
            detail="When off, dose times follow the local clock as you travel."
            value={homeZone.value !== null}
            onChange={(isOn) => homeZone.onChange(isOn ? moment.zone : null)}
          />
        </>
      )}
    </Card>
  );
}
