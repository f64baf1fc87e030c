import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { milestoneFormSchema, type Milestone, type MilestoneFields } from '@/core/progress';
import { deleteMilestone, saveMilestone } from '@/data/progress';
import { useToday } from '@/state/moment';
import { bound } from '@/ui/bound';
import { DateField } from '@/ui/DateField';
import { TextField } from '@/ui/TextField';
import { EntrySheet } from './EntrySheet';

/** With an id, a milestone to change. */
export type MilestoneTarget = Pick<Milestone, 'date'> & Partial<Milestone>;

interface MilestoneSheetProps {
  milestone: MilestoneTarget;
  onClose(): void;
}

export function MilestoneSheet({ milestone, onClose }: MilestoneSheetProps): ReactElement {
  const today = useToday();
  const { id, title = '', date } = milestone;
  const form = useForm<MilestoneFields>({
    defaultValues: { title, date },
    resolver: valibotResolver(milestoneFormSchema(today)),
  });
  return (
    <EntrySheet
      title={id ? 'Edit milestone' : 'New milestone'}
      noun="milestone"
      form={form}
      write={(tx, fields) => saveMilestone(tx, { ...fields, id })}
      erase={id ? (tx) => deleteMilestone(tx, id) : undefined}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="title"
        render={(state) => (
          <TextField
            label="What happened"
            placeholder="Off crutches"
            ref={state.field.ref}
            {...bound(state)}
          />
        )}
      />
      <Controller
        control={form.control}
        name="date"
        render={(state) => <DateField label="Date" max={today} {...bound(state)} />}
      />
    </EntrySheet>
  );
}
