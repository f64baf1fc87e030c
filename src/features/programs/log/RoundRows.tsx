import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement, type ReactNode } from 'react';
import { isOpen, type ExerciseDay, type ExerciseRound, type ExerciseSlot } from '@/core/exercises';
import { countOf } from '@/core/wording';
import { guidedProgress, logAsPrescribed } from '@/data/exercises';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { useFormats } from '@/ui/formats';
import { LogRow } from '@/ui/LogRow';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { size } from '@/ui/theme';
import { UndoButton } from '@/ui/UndoButton';
import { SlotSheet } from './SlotSheet';
import { answerText, roundName, slotDetail } from '../wording';

interface RoundRowsProps {
  round: ExerciseRound;
  day: ExerciseDay;
  /** Only one round of a card has the primary button. */
  isPrimary: boolean;
  /** Called before anything is logged. */
  onTouch?(): void;
  /** Shown once the round is finished, in place of its count. */
  whenFinished?: ReactNode;
}

export function RoundRows({ round, day, isPrimary, onTouch, whenFinished }: RoundRowsProps): ReactElement {
  const save = useSave();
  const formats = useFormats();
  const navigator = useNavigator();
  const isToday = useToday() === day.date;
  const guided = useRead(guidedProgress.read);
  const [editedId, setEditedId] = useState<string | null>(null);
  const [lastSave, setLastSave] = useState<{ undo(): Promise<void> } | null>(null);

  const open = round.slots.filter(isOpen);
  const edited = round.slots.find(({ id }) => id === editedId);
  const name = roundName(round, day.rounds, formats);
  const inRound = name ? `, ${name.toLowerCase().replace(' ·', ',')},` : '';
  const isUnderway = open.length < round.slots.length || open.some(({ id }) => id === guided?.slotId);
  // Thirteen hourly rounds need only one timer between them.
  const offersTimer =
    isToday && (isPrimary || isUnderway || !round.hasPrescribedTime || round.kind !== 'due');

  const markDone = async (slots: ExerciseSlot[], what: string): Promise<void> => {
    onTouch?.();
    // The tap that finishes the round gets its Undo in place, where the round's button was.
    const finishes = slots.length === open.length;
    const notice = `${what} done`;
    const saved = await save(
      (tx) => logAsPrescribed(tx, slots),
      finishes ? { announce: notice } : { toast: notice },
    );
    setLastSave(finishes ? saved : null);
  };
  const undo = async (): Promise<void> => {
    await lastSave?.undo();
    setLastSave(null);
  };
  const edit = (slot: ExerciseSlot): void => {
    onTouch?.();
    setLastSave(null);
    setEditedId(slot.id);
  };

  return (
    <>
      {round.slots.map((slot) => (
        <LogRow
          key={slot.id}
          title={slot.plan.exercise.name}
          detail={slotDetail(slot, formats)}
          logged={slot.entry?.result ? { status: slot.entry.result, text: answerText(slot.entry) } : null}
          onPress={() => edit(slot)}
        >
          <Button
            label="Done"
            spokenLabel={`Mark ${slot.plan.exercise.name}${inRound} as done`}
            onPress={() => markDone([slot], slot.plan.exercise.name)}
          />
        </LogRow>
      ))}
      {open.length > 0 ? (
        <Row>
          {offersTimer && (
            <Button
              label={isUnderway ? 'Continue' : 'Start with timer'}
              icon={Play}
              variant={isPrimary ? 'primary' : 'tinted'}
              grow
              onPress={() => navigator.navigate('GuidedSession', { date: day.date, round: round.key })}
            />
          )}
          {round.slots.length > 1 && (
            <Button
              label="All done"
              spokenLabel={`All done: mark ${countOf(open.length, 'exercise')}${inRound} as done`}
              grow
              onPress={() => markDone(open, countOf(open.length, 'exercise'))}
            />
          )}
        </Row>
      ) : (
        <Row wrap={false} style={{ minHeight: size.control }}>
          <Stack grow>
            {whenFinished ?? (
              <Text variant="secondary">{`${round.slots.length} of ${round.slots.length} logged`}</Text>
            )}
          </Stack>
          {lastSave && <UndoButton onPress={undo} />}
        </Row>
      )}
      {edited && <SlotSheet slot={edited} day={day} onClose={() => setEditedId(null)} />}
    </>
  );
}
