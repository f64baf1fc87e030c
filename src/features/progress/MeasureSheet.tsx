import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { MeasureFormSchema, type Measure, type MeasureFields } from '@/core/progress';
import { saveMeasure } from '@/data/progress';
import { editedValues } from '@/state/edited-values';
import { bound } from '@/ui/bound';
import { Chips, type Option } from '@/ui/Chips';
import { Stack } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';
import { EntrySheet } from './EntrySheet';
import { KIND_WORDS } from './wording';

const SIDES: Option<MeasureFields['side']>[] = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
];
/** The degree sign is hard to find on a phone's keyboard. */
const COMMON_UNITS: Option<string | null>[] = [
  { value: '°', label: 'Degrees' },
  ...['cm', 'kg', 's', '%'].map((unit) => ({ value: unit, label: unit })),
];

interface MeasureSheetProps {
  /** With an id, one to change. */
  measure: Pick<Measure, 'kind'> & Partial<Measure>;
  onClose(): void;
}

export function MeasureSheet({ measure, onClose }: MeasureSheetProps): ReactElement {
  const { id, kind, name = '', unit = null, side = null } = measure;
  const form = useForm<MeasureFields>({
    defaultValues: { name, unit, side },
    resolver: valibotResolver(MeasureFormSchema),
  });
  const { dirtyFields } = form.formState;
  return (
    <EntrySheet
      title={`${id ? 'Edit' : 'New'} ${kind}`}
      noun={kind}
      form={form}
      write={(tx, fields) => saveMeasure(tx, { ...fields, ...measure, ...editedValues(fields, dirtyFields) })}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="name"
        render={(state) => (
          <TextField
            label="Name"
            placeholder={KIND_WORDS[kind].placeholder}
            ref={state.field.ref}
            {...bound(state)}
          />
        )}
      />
      {kind === 'measurement' && (
        <Controller
          control={form.control}
          name="unit"
          render={(state) => (
            <Stack gap="keys">
              <TextField
                label="Unit"
                optional
                autoCapitalize="none"
                hint={id && 'Earlier readings keep their numbers; nothing is converted.'}
                ref={state.field.ref}
                {...bound(state)}
              />
              <Chips
                label="Common units"
                hideLabel
                optional
                options={COMMON_UNITS}
                value={state.field.value}
                onChange={state.field.onChange}
              />
            </Stack>
          )}
        />
      )}
      <Controller
        control={form.control}
        name="side"
        render={(state) => <Chips label="Side" optional options={SIDES} {...bound(state)} />}
      />
    </EntrySheet>
  );
}
