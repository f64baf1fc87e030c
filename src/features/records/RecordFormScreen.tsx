import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import {
  CareRecordSchema,
  leadInWords,
  leadsStillAhead,
  leadThatRings,
  RECORD_KIND_NAMES,
  RECORD_KINDS,
  RECORD_NOTES_LIMIT,
} from '@/core/records';
import { instantAt, isLocalDate } from '@/core/time';
import { attach, type StoredFile } from '@/data/attachments';
import { readRecord, saveRecord } from '@/data/records';
import { reminderPreferences } from '@/data/reminders';
import type { Db } from '@/data/store';
import { editedValues } from '@/state/edited-values';
import { useLeaveGuard } from '@/state/leave-guard';
import { useMoment } from '@/state/moment';
import { useRead } from '@/state/read';
import { useNavigator, type ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { DateField } from '@/ui/DateField';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { TextField } from '@/ui/TextField';
import { TimeField } from '@/ui/TimeField';
import { bound } from '@/ui/bound';
import { Attachments } from './Attachments';
import { AttachmentsCard } from './AttachmentsCard';
import { ZoneField } from './ZoneField';

const FormSchema = v.omit(CareRecordSchema, ['id', 'at']);
type FormValues = v.InferOutput<typeof FormSchema>;

const KINDS = RECORD_KINDS.map((kind) => ({ value: kind, label: RECORD_KIND_NAMES[kind].one }));
const NO_REMINDER = { value: null, label: 'None' };

async function readStartingValues(
  db: Db,
  id?: string,
  kind?: string,
): Promise<{ id?: string; values: FormValues }> {
  const record = id ? await readRecord(db, id) : null;
  if (record) return { id, values: v.parse(FormSchema, record) };
  const { today, zone } = db.moment;
  const { appointmentLeadMin } = await reminderPreferences.read(db);
  const blank = { title: '', time: null, place: null, notes: null };
  return {
    values: {
      ...blank,
      kind: RECORD_KINDS.find((known) => known === kind) ?? 'appointment',
      date: today,
      zone,
      reminderMin: appointmentLeadMin,
    },
  };
}

export function RecordFormScreen({ route }: ScreenProps<'RecordForm'>): ReactElement | null {
  const start = useRead(readStartingValues, route.params?.id, route.params?.kind);
  return start ? <RecordForm {...start} /> : null;
}

function RecordForm({ id, values }: { id?: string; values: FormValues }): ReactElement {
  const navigator = useNavigator();
  const save = useSave();
  const { now } = useMoment();
  const { control, handleSubmit, formState } = useForm<FormValues>({
    defaultValues: values,
    resolver: valibotResolver(FormSchema),
  });
  const { dirtyFields } = formState;
  const [date, time, zone, wantedLead] = useWatch({ control, name: ['date', 'time', 'zone', 'reminderMin'] });
  const startsAt = time && isLocalDate(date) ? instantAt(date, time, zone) : now;
  const leads = leadsStillAhead(startsAt, now).map((value) => ({ value, label: leadInWords(value) }));
  const lead = leadThatRings(wantedLead, startsAt, now);
  const [newFiles, setNewFiles] = useState<StoredFile[]>([]);
  const leave = useLeaveGuard(formState.isDirty || newFiles.length > 0);
  const without = (file: StoredFile): StoredFile[] => newFiles.filter((other) => other.hash !== file.hash);

  const submit = handleSubmit(async (entered) => {
    const saved = await save(
      async (tx) => {
        const recordId = id ?? tx.newId();
        const stored = await readRecord(tx, recordId);
        const edited = {
          ...editedValues(entered, dirtyFields),
          ...(lead !== wantedLead && { reminderMin: lead }),
        };
        await saveRecord(tx, { ...entered, ...stored, ...edited, id: recordId });
        for (const file of newFiles) await attach(tx, recordId, file);
        return recordId;
      },
      { announce: 'Record saved' },
    );
    if (saved) leave(id ? undefined : () => navigator.replace('Record', { id: saved.value }));
  });

  return (
    <Screen
      title={id ? 'Edit record' : 'New record'}
      onBack={navigator.goBack}
      footer={<Button label="Save" busy={formState.isSubmitting} onPress={submit} />}
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Segmented label="Kind of record" options={KINDS} value={field.value} onChange={field.onChange} />
        )}
      />
      <Card>
        <Controller
          control={control}
          name="title"
          render={(state) => <TextField label="Title" ref={state.field.ref} {...bound(state)} />}
        />
        <Controller
          control={control}
          name="date"
          render={(state) => <DateField label="Date" {...bound(state)} />}
        />
        <Controller
          control={control}
          name="time"
          render={(state) => <TimeField label="Time" optional {...bound(state)} />}
        />
        {time && (
          <Controller control={control} name="zone" render={(state) => <ZoneField {...bound(state)} />} />
        )}
        {leads.length > 0 && (
          <Controller
            control={control}
            name="reminderMin"
            render={(state) => (
              <Chips label="Reminder" options={[NO_REMINDER, ...leads]} {...bound(state)} value={lead} />
            )}
          />
        )}
      </Card>
      <Card>
        <Controller
          control={control}
          name="place"
          render={(state) => (
            <TextField label="Provider or place" optional ref={state.field.ref} {...bound(state)} />
          )}
        />
        <Controller
          control={control}
          name="notes"
          render={(state) => (
            <TextField
              label="Notes"
              optional
              multiline
              limit={RECORD_NOTES_LIMIT}
              ref={state.field.ref}
              {...bound(state)}
            />
          )}
        />
      </Card>
      {id ? (
        <Attachments ownerId={id} />
      ) : (
        <AttachmentsCard
          attached={newFiles}
          onAdd={(file) => setNewFiles([...without(file), file])}
          onRemove={(file) => setNewFiles(without(file))}
        />
      )}
    </Screen>
  );
}
