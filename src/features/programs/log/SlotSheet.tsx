import type { ReactElement } from 'react';
import {
  emptyDaysFor,
  isOpen,
  type ExerciseDay,
  type ExerciseSlot,
  type SessionAnswer,
} from '@/core/exercises';
import { weekdayOf, type LocalDate } from '@/core/time';
import { clearAnswer, logSlot, moveSlot } from '@/data/exercises';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { useFormats } from '@/ui/formats';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { AnswerFields } from './AnswerFields';
import { answerNotice, slotDetail } from '../wording';

interface SlotSheetProps {
  slot: ExerciseSlot;
  day: ExerciseDay;
  onClose(): void;
}

/** Every tap is saved at once, and the last answer closes the sheet. */
export function SlotSheet({ slot, day, onClose }: SlotSheetProps): ReactElement {
  const save = useSave();
  const formats = useFormats();
  const { name } = slot.plan.exercise;
  const freeDays = isOpen(slot) ? emptyDaysFor(slot, day.entries, formats.firstWeekday) : [];

  const answer = async (given: SessionAnswer, isComplete: boolean): Promise<boolean> => {
    const notice = answerNotice(name, given);
    const saved = await save(
      (tx) => logSlot(tx, slot, given),
      isComplete ? { toast: notice } : { announce: notice },
    );
    if (saved && isComplete) onClose();
    return saved !== null;
  };
  const clear = async (): Promise<void> => {
    if (await save((tx) => clearAnswer(tx, slot), { toast: `${name}: entry cleared` })) onClose();
  };
  const move = async (to: LocalDate): Promise<void> => {
    const toast = `${name} moved to ${formats.weekdayAndDay(to)}`;
    if (await save((tx) => moveSlot(tx, slot, to, formats.firstWeekday), { toast })) onClose();
  };

  return (
    <Sheet
      title={name}
      subtitle={slotDetail(slot, formats)}
      onClose={onClose}
      action={
        !isOpen(slot) && (
          <Button
            label="Clear"
            spokenLabel={`Clear the entry for ${name}`}
            variant="neutral"
            onPress={clear}
          />
        )
      }
    >
      <AnswerFields entry={slot.entry} onAnswer={answer} />
      {freeDays.length > 0 && (
        <Field label="Move to another day this week">
          <Row gap="keys">
            {freeDays.map((date) => (
              <Button
                key={date}
                label={formats.weekday(weekdayOf(date))}
                spokenLabel={`Move to ${formats.weekdayAndDay(date)}`}
                variant="neutral"
                grow
                onPress={() => move(date)}
              />
            ))}
          </Row>
        </Field>
      )}
    </Sheet>
  );
}
