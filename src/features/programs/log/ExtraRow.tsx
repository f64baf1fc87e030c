import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import {
  AS_PRESCRIBED,
  isOwed,
  prescriptionText,
  scheduleText,
  slotsMovableTo,
  type ExerciseDay,
  type ExerciseSlot,
} from '@/core/exercises';
import { weekdayOf } from '@/core/time';
import { countOf, joinDetails, joinLines } from '@/core/wording';
import { logExtra, logSlot } from '@/data/exercises';
import { useToday } from '@/state/moment';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { useFormats } from '@/ui/formats';
import { LogRow } from '@/ui/LogRow';

interface ExtraRowProps {
  exercise: ExerciseDay['prescribed'][number];
  day: ExerciseDay;
  onPress?(): void;
}

/** Logs a session that has no slot: an as-needed one, an extra, or one that stands for another day's. */
export function ExtraRow({ exercise: { plan, version, extras }, day, onPress }: ExtraRowProps): ReactElement {
  const save = useSave();
  const feedback = useFeedback();
  const formats = useFormats();
  const navigator = useNavigator();
  const { id, name } = plan.exercise;
  const { prescription } = version;
  const { holdSec, durationSec, intervals, sets, repsBySet, schedule } = prescription;
  const hasSteps = Boolean(holdSec ?? durationSec ?? intervals ?? sets ?? repsBySet);
  const offersTimer = useToday() === day.date && hasSteps && !isOwed(schedule);

  const log = async (): Promise<void> => {
    const options = slotsMovableTo(plan, day.entries, day.date, formats.firstWeekday).map((slot) => ({
      value: { slot },
      label: `Count as ${formats.weekdayInFull(weekdayOf(slot.date))}’s session`,
    }));
    const extra = { value: { slot: null }, label: 'Count as an extra' };
    const chosen =
      options.length === 0
        ? extra.value
        : await feedback.choose<{ slot: ExerciseSlot | null }>({
            title: name,
            message:
              'It is not scheduled on this day. It can take the place of another day’s session this week.',
            options: [...options, extra],
          });
    if (!chosen) return;
    const { slot } = chosen;
    await save(
      (tx) =>
        slot ? logSlot(tx, slot, AS_PRESCRIBED, day.date) : logExtra(tx, plan, day.date, AS_PRESCRIBED),
      {
        toast: `${name} logged`,
      },
    );
  };

  const count = isOwed(prescription.schedule)
    ? extras.length > 0 && countOf(extras.length, 'extra')
    : `${extras.length} logged`;
  const detail = joinLines(
    prescriptionText(prescription),
    joinDetails(scheduleText(prescription.schedule, formats), count),
    prescription.note,
  );
  return (
    <LogRow title={name} detail={detail} onPress={onPress}>
      {offersTimer && (
        <Button
          label={`Start ${name} with timer`}
          icon={Play}
          iconOnly
          variant="neutral"
          onPress={() => navigator.navigate('GuidedSession', { date: day.date, exercise: id })}
        />
      )}
      <Button label="Log" spokenLabel={`Log a session of ${name}`} onPress={log} />
    </LogRow>
  );
}
