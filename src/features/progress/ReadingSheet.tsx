import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { GOAL_SCALE, measureTitle, readingFormSchema, type Measure, type Reading } from '@/core/progress';
import { deleteReading, saveReading } from '@/data/progress';
import { useToday } from '@/state/moment';
import { bound } from '@/ui/bound';
import { DateField } from '@/ui/DateField';
import { Field } from '@/ui/Field';
import { NumberField } from '@/ui/NumberField';
import { ScorePad } from '@/ui/ScorePad';
import { EntrySheet } from './EntrySheet';
import { KIND_WORDS } from './wording';

/** With an id, a reading to change. */
export type ReadingTarget = Pick<Reading, 'date'> & Partial<Reading>;

interface ReadingSheetProps {
  measure: Measure;
  reading: ReadingTarget;
  onClose(): void;
}

export function ReadingSheet({ measure, reading, onClose }: ReadingSheetProps): ReactElement {
  const today = useToday();
  const { id, date, value = null } = reading;
  const form = useForm({
    defaultValues: { date, value },
    resolver: valibotResolver(readingFormSchema(measure.kind, today)),
  });
  return (
    <EntrySheet
      title={measureTitle(measure)}
      noun={KIND_WORDS[measure.kind].entry}
      form={form}
      write={(tx, fields) => saveReading(tx, measure, { ...fields, id })}
      erase={id ? (tx) => deleteReading(tx, id) : undefined}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="value"
        render={(state) =>
          measure.kind === 'goal' ? (
            <Field label="Rating" hideLabel error={state.fieldState.error?.message}>
              <ScorePad label="Rating" tenIsBest ends={[GOAL_SCALE.low, GOAL_SCALE.high]} {...bound(state)} />
            </Field>
          ) : (
            <NumberField
              label={measure.unit ? `Value (${measure.unit})` : 'Value'}
              kind="signed"
              autoFocus={!id}
              ref={state.field.ref}
              {...bound(state)}
            />
          )
        }
      />
      <Controller
        control={form.control}
        name="date"
        render={(state) => (
          <DateField
            label="Date"
            max={today}
            hint={
              measure.kind === 'goal' && !id ? 'A second rating on one day replaces the first.' : undefined
            }
            {...bound(state)}
          />
        )}
      />
    </EntrySheet>
  );
}
