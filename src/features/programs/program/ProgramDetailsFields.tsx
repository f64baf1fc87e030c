import type { ReactElement } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import type { Program } from '@/core/exercises';
import type { ProgramFields } from '@/core/exercises/program-form';
import { readConditions } from '@/data/conditions';
import { RemindersOffBanner } from '@/features/reminders';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import { bound } from '@/ui/bound';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { DateField } from '@/ui/DateField';
import { useFormats } from '@/ui/formats';
import { SwitchRow } from '@/ui/SwitchRow';
import { TextField } from '@/ui/TextField';

interface ProgramDetailsFieldsProps {
  control: Control<ProgramFields>;
  saved: Program | null;
}

export function ProgramDetailsFields({ control, saved }: ProgramDetailsFieldsProps): ReactElement {
  const today = useToday();
  const formats = useFormats();
  const conditions = useRead(readConditions) ?? [];
  const [startDate, remindersOn] = useWatch({ control, name: ['startDate', 'remindersOn'] });
  const laterStart = saved?.trackFrom ?? today;
  const countOptions = [
    { value: null, label: `From ${formats.day(startDate)}` },
    { value: laterStart, label: laterStart === today ? 'From today' : `From ${formats.day(laterStart)}` },
  ];

  return (
    <Card title="Details">
      <Controller
        control={control}
        name="name"
        render={(state) => (
          <TextField label="Program name" selectTextOnFocus ref={state.field.ref} {...bound(state)} />
        )}
      />
      <Controller
        control={control}
        name="prescribedBy"
        render={(state) => (
          <TextField label="Prescribed by" optional ref={state.field.ref} {...bound(state)} />
        )}
      />
      <Controller
        control={control}
        name="startDate"
        render={(state) => <DateField label="Start date" {...bound(state)} />}
      />
      {startDate < laterStart && (
        <Controller
          control={control}
          name="trackFrom"
          render={(state) => (
            <Chips
              label="Count sessions"
              hint="Days that are counted but have no entry lower the percentage."
              options={countOptions}
              {...bound(state)}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="endDate"
        render={(state) => <DateField label="End date" optional {...bound(state)} />}
      />
      {conditions.length > 0 && (
        <Controller
          control={control}
          name="conditionId"
          render={(state) => (
            <Chips
              label="Condition"
              optional
              options={conditions.map(({ id, title }) => ({ value: id, label: title }))}
              {...bound(state)}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="remindersOn"
        render={(state) => (
          <SwitchRow
            label="Remind me"
            detail={`At each round’s time. Rounds with no time are spread from ${formats.time('09:00')}.`}
            {...bound(state)}
          />
        )}
      />
      {remindersOn && <RemindersOffBanner />}
    </Card>
  );
}
