import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { NOTE_LIMIT } from '@/core/fields';
import {
  DOSE_SKIP_REASON_WORDS,
  DOSE_SKIP_REASONS,
  doseDraftOf,
  doseDraftSchema,
  isLocked,
  isScheduled,
  type Dose,
  type DoseDraft,
} from '@/core/medications';
import type { Formats, LocalDate, Moment } from '@/core/time';
import { capitalised, joinDetails } from '@/core/wording';
import { readDoseDetail, saveDose, type DoseDetail } from '@/data/medications';
import { doseNotes } from '@/data/schema';
import { RivalValue } from '@/features/sync';
import { useLeaveGuard } from '@/state/leave-guard';
import { useMoment } from '@/state/moment';
import { useRead } from '@/state/read';
import { dateParam, useNavigator, type ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { bound } from '@/ui/bound';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { DateField } from '@/ui/DateField';
import { useFormats } from '@/ui/formats';
import { Gone } from '@/ui/Gone';
import { ListRow } from '@/ui/ListRow';
import { NumberField } from '@/ui/NumberField';
import { Screen } from '@/ui/Screen';
import { StatusMark } from '@/ui/StatusMark';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { TimeField } from '@/ui/TimeField';
import { outcomeOf, timeInView } from './dose-wording';
import { useEarlyDoseCheck } from './early-dose-check';

const ANSWERS = [
  { value: 'taken', label: 'Taken' },
  { value: 'skipped', label: 'Skipped' },
] as const;
const REASONS = DOSE_SKIP_REASONS.map((value) => ({
  value,
  label: capitalised(DOSE_SKIP_REASON_WORDS[value]),
}));

export function DoseScreen({ route }: ScreenProps<'Dose'>): ReactElement | null {
  const date = dateParam(route.params.date) ?? undefined;
  const detail = useRead(readDoseDetail, { ...route.params, date });
  // The form outlives its dose, so that removing one doesn't flash "gone" on the way out.
  const [opened, setOpened] = useState<DoseDetail>();
  if (detail && !opened) setOpened(detail);
  if (opened) return <DoseForm {...opened} date={date} />;
  return detail === null ? <Gone what="Dose" /> : null;
}

function subtitleOf(dose: Dose, moment: Moment, formats: Formats): string {
  if (isScheduled(dose)) return timeInView(dose.local, null, moment, formats);
  if (!dose.entry) return 'Log a dose';
  return dose.entry.kind === 'extra' ? 'Extra dose' : 'As needed';
}

function LockedAnswer({ dose }: { dose: Dose }): ReactElement | null {
  const formats = useFormats();
  const { plan, entry } = dose;
  const past = isScheduled(dose) ? dose : entry && { id: entry.id, date: entry.date, plan, entry };
  if (!past) return null;
  const { status, text } = outcomeOf(past, formats);
  const detail = joinDetails(
    !isScheduled(dose) && formats.fullDate(past.date),
    isScheduled(dose) ? dose.amount : entry?.amount,
    entry?.reason && DOSE_SKIP_REASON_WORDS[entry.reason],
  );
  return (
    <Card>
      <ListRow leading={<StatusMark status={status} />} title={text} detail={detail} />
      <Text variant="secondary">Answers can be changed for 7 days. You can still add a note.</Text>
    </Card>
  );
}

function DoseForm({ dose, note, countsSupply, date }: DoseDetail & { date?: LocalDate }): ReactElement {
  const navigator = useNavigator();
  const formats = useFormats();
  const moment = useMoment();
  const save = useSave();
  const confirmIfEarly = useEarlyDoseCheck();
  const [start] = useState(() => doseDraftOf(dose, note, moment, date));
  const { control, handleSubmit, formState, resetField } = useForm<DoseDraft>({
    defaultValues: start,
    resolver: valibotResolver(doseDraftSchema(dose, moment)),
  });
  const status = bound(useController({ control, name: 'status' }));
  const takenOn = bound(useController({ control, name: 'takenOn' }));
  const takenTime = bound(useController({ control, name: 'takenTime' }));
  const amount = bound(useController({ control, name: 'amount' }));
  const units = bound(useController({ control, name: 'units' }));
  const reason = bound(useController({ control, name: 'reason' }));
  const noteField = bound(useController({ control, name: 'note' }));
  const leave = useLeaveGuard(formState.isDirty);
  const { name, instructions } = dose.plan.medication;
  const locked = isLocked(dose, moment.now);
  const noteId = isScheduled(dose) ? dose.id : dose.entry?.id;

  async function store(draft: DoseDraft, toast: string): Promise<void> {
    if (await save((tx) => saveDose(tx, dose, draft), { toast })) leave();
  }

  const submit = handleSubmit(async (draft) => {
    const isNewlyTaken = isScheduled(dose) && draft.status === 'taken' && dose.state !== 'taken';
    if (isNewlyTaken && !(await confirmIfEarly([dose], moment))) return;
    await store(draft, 'Dose saved');
  });
  const clear = (): Promise<void> =>
    store(
      { ...start, note: noteField.value?.trim() || null, status: null },
      isScheduled(dose) ? 'Answer cleared' : 'Dose removed',
    );

  return (
    <Screen
      title={name}
      subtitle={subtitleOf(dose, moment, formats)}
      onBack={navigator.goBack}
      footer={<Button label="Save" busy={formState.isSubmitting} onPress={submit} />}
    >
      {locked ? (
        <LockedAnswer dose={dose} />
      ) : (
        <Card>
          {isScheduled(dose) && (
            <>
              <Text variant="row">{joinDetails(dose.amount ?? name, instructions)}</Text>
              <Chips label="Answer" hideLabel options={ANSWERS} {...status} />
              {dose.state === 'missed' && status.value === null && (
                <Text variant="secondary">With no answer within 12 hours, this dose counts as missed.</Text>
              )}
            </>
          )}
          {status.value === 'taken' && (
            <>
              <TimeField label="Taken at" {...takenTime} />
              <DateField label="Taken on" max={moment.today} {...takenOn} />
              <TextField label="Amount" optional {...amount} />
              {countsSupply && <NumberField label="Supply used" kind="decimal" {...units} />}
            </>
          )}
          {status.value === 'skipped' && <Chips label="Reason" optional options={REASONS} {...reason} />}
        </Card>
      )}
      <Card>
        <TextField label="Note" optional multiline limit={NOTE_LIMIT} {...noteField} />
      </Card>
      {noteId && (
        <RivalValue
          table={doseNotes}
          rowId={noteId}
          field="text"
          label="note"
          onChosen={(text) => resetField('note', { defaultValue: text })}
        />
      )}
      {dose.entry && !locked && (
        <Button label={isScheduled(dose) ? 'Clear answer' : 'Remove dose'} variant="card" onPress={clear} />
      )}
    </Screen>
  );
}
