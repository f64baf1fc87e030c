import CalendarDays from 'lucide-react-native/icons/calendar-days';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { CheckInSchema, replacesAnswers, SCALES, SCORE_KEYS, type CheckInAnswers } from '@/core/check-ins';
import { NOTE_LIMIT } from '@/core/fields';
import type { LocalDate } from '@/core/time';
import { FUTURE_CHECK_IN, readCheckIn, readPainMarks, saveCheckIn } from '@/data/check-ins';
import { checkIns } from '@/data/schema';
import { RivalValue } from '@/features/sync';
import { useLeaveGuard } from '@/state/leave-guard';
import { useToday } from '@/state/moment';
import { useRead, useSteadyRead } from '@/state/read';
import { dateParam, type ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { DateField } from '@/ui/DateField';
import { useFeedback } from '@/ui/feedback';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { ScoreSlider } from '@/ui/ScoreSlider';
import { Screen } from '@/ui/Screen';
import { SwitchRow } from '@/ui/SwitchRow';
import { TextField } from '@/ui/TextField';
import { marksInWords } from './mark-wording';

export function CheckInScreen({ navigation, route }: ScreenProps<'CheckIn'>): ReactElement | null {
  const today = useToday();
  const save = useSave();
  const formats = useFormats();
  const feedback = useFeedback();
  // Fixed when the form opens, so that one saved just after midnight keeps its day.
  const [date, setDate] = useState(dateParam(route.params?.date) ?? today);
  const [isChoosingDate, setChoosingDate] = useState(false);
  // Only what was touched is saved, so the day's other answers stay as they are.
  const [edits, setEdits] = useState<Partial<CheckInAnswers>>({});
  const [firstEditedOn, setFirstEditedOn] = useState<LocalDate | null>(null);
  const saved = useSteadyRead(readCheckIn, date);
  const marks = useRead(readPainMarks, date) ?? [];
  const isChanged = Object.keys(edits).length > 0;
  const leave = useLeaveGuard(isChanged);

  if (!saved) return null;

  const answers = { ...saved, ...edits };
  const edit = (changed: Partial<CheckInAnswers>): void => {
    setFirstEditedOn(firstEditedOn ?? date);
    setEdits((earlier) => ({ ...earlier, ...changed }));
  };
  // What was typed stays, in place of the saved note that it began as.
  const showChosenNote = (chosen: string | null): void => {
    const { note: typed } = edits;
    if (typed !== undefined)
      edit({ note: chosen && saved.note ? chosen.replace(saved.note, () => typed ?? '') : chosen });
  };
  const day = formats.relativeDay(date, today);
  const isFuture = date > today;
  const noteError = v.safeParse(CheckInSchema.entries.note, answers.note).issues?.[0].message;

  // Edits follow a change of date, where they would hide what that day already holds.
  const hidesAnswers = firstEditedOn !== date && replacesAnswers(saved, edits);

  async function submit(): Promise<void> {
    const question = {
      title: `${day} already has other answers`,
      message: 'Saving replaces those that you have changed here.',
      confirmLabel: 'Replace them',
    };
    if (hidesAnswers && !(await feedback.confirm(question))) return;
    if (!isChanged || (await save((tx) => saveCheckIn(tx, date, edits), { toast: 'Check-in saved' })))
      leave();
  }

  return (
    <Screen
      title="Check-in"
      subtitle={`${SCORE_KEYS.filter((key) => answers[key] !== null).length} of ${SCORE_KEYS.length} answered`}
      onBack={navigation.goBack}
      actions={
        <Button
          label={date === today ? day : formats.day(date)}
          spokenLabel={`${date === today ? day : formats.day(date)}, change the date`}
          icon={CalendarDays}
          onPress={() => setChoosingDate(!isChoosingDate)}
        />
      }
      footer={<Button label="Save" disabled={isFuture} onPress={submit} />}
    >
      {(isChoosingDate || isFuture) && (
        <DateField
          label="Date"
          hideLabel
          value={date}
          onChange={setDate}
          error={isFuture ? FUTURE_CHECK_IN : undefined}
        />
      )}
      <Card>
        {SCORE_KEYS.map((key) => {
          const { name, lowEnd, highEnd, tenIsWorst } = SCALES[key];
          return (
            <ScoreSlider
              key={key}
              label={name}
              ends={[lowEnd, highEnd]}
              tenIsBest={!tenIsWorst}
              value={answers[key]}
              onChange={(score) => edit({ [key]: score })}
            />
          );
        })}
      </Card>
      <Card>
        <ListRow
          icon={PersonStanding}
          title="Body map"
          detail={marksInWords(marks) || 'Mark where you feel it'}
          onPress={isFuture ? undefined : () => navigation.navigate('BodyMap', { date })}
        />
        <SwitchRow
          label="Tag as a flare"
          value={answers.flare === true}
          onChange={(flare) => edit({ flare: flare || null })}
        />
        <TextField
          label="Note"
          optional
          multiline
          limit={NOTE_LIMIT}
          value={answers.note}
          error={noteError}
          onChange={(note) => edit({ note })}
        />
        <RivalValue table={checkIns} rowId={date} field="note" label="note" onChosen={showChosenNote} />
      </Card>
    </Screen>
  );
}
