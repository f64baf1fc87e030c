import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { bound } from '@/ui/bound';
import { Chips } from '@/ui/Chips';
import { Row } from '@/ui/Row';
import { WeekdayPicker } from '@/ui/WeekdayPicker';
import type { ExerciseForm } from './exercise-form';
import { TypedField } from './TypedField';

const DAYS_OPTIONS = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekdays', label: 'Set days' },
  { value: 'weeklyTarget', label: 'Times a week' },
  { value: 'interval', label: 'Every few days' },
  { value: 'asNeeded', label: 'As needed' },
] as const;

export function ScheduleFields({ form }: { form: ExerciseForm }): ReactElement {
  const { control } = form;
  const [daysKind, roundsKind] = useWatch({ control, name: ['daysKind', 'roundsKind'] });
  return (
    <>
      <Controller
        control={control}
        name="daysKind"
        render={(state) => <Chips label="How often" options={DAYS_OPTIONS} {...bound(state)} />}
      />
      {daysKind === 'weekdays' && (
        <Controller
          control={control}
          name="weekdays"
          render={(state) => <WeekdayPicker label="Days" {...bound(state)} />}
        />
      )}
      <Row equal>
        {daysKind === 'weeklyTarget' && (
          <TypedField form={form} name="timesAWeek" label="Days a week" numeric />
        )}
        {daysKind === 'interval' && (
          <TypedField form={form} name="everyDays" label="Days apart" hint="2 is every other day." numeric />
        )}
        {daysKind === 'asNeeded' && (
          <TypedField form={form} name="maxPerDay" label="Most times a day" optional numeric />
        )}
        {daysKind !== 'asNeeded' && roundsKind === 'count' && (
          <TypedField form={form} name="timesADay" label="Times a day" numeric />
        )}
      </Row>
    </>
  );
}
