import { useState, type ReactElement } from 'react';
import { versionOn, type ExercisePlan, type Prescription } from '@/core/exercises';
import { laterOf, type LocalDate } from '@/core/time';
import { readEffectOfVersion } from '@/data/exercises';
import { useToday } from '@/state/moment';
import { useSteadyRead } from '@/state/read';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/DateField';
import { useFormats } from '@/ui/formats';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { PrescriptionChanges } from '../PrescriptionChanges';
import { figureText, fromDayText } from '../wording';

interface ReviewSheetProps {
  plan: ExercisePlan;
  prescription: Prescription;
  /** The date of the version being corrected, or null for an update. */
  corrected: LocalDate | null;
  onConfirm(from: LocalDate): void;
  onClose(): void;
}

/** The before-and-after list, with what the change does to the figure so far. */
export function ReviewSheet({
  plan,
  prescription,
  corrected,
  onConfirm,
  onClose,
}: ReviewSheetProps): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const earliest = laterOf(today, plan.exercise.from);
  const [from, setFrom] = useState(corrected ?? earliest);
  const effect = useSteadyRead(
    readEffectOfVersion,
    plan.exercise.id,
    { effectiveFrom: from, prescription },
    today,
  );
  const nextChange = plan.versions.find(({ effectiveFrom }) => effectiveFrom > from);
  const changesFigure =
    effect && (corrected || from < today) && figureText(effect.before) !== figureText(effect.after);

  return (
    <Sheet
      title={corrected ? 'Check the correction' : 'Check the update'}
      subtitle={plan.exercise.name}
      onClose={onClose}
      footer={
        <Button
          label={`${corrected ? 'Correct' : 'Update'} ${fromDayText(from, today, formats)}`}
          disabled={!effect}
          onPress={() => onConfirm(from)}
        />
      }
    >
      <PrescriptionChanges before={versionOn(plan, from).prescription} after={prescription} />
      {!corrected && (
        <DateField
          label="First day"
          min={plan.exercise.from}
          value={from}
          onChange={(date: string) => setFrom(laterOf(date, plan.exercise.from))}
        />
      )}
      {effect &&
        (changesFigure ? (
          <Banner
            title="This changes past figures"
            message={`Sessions done go from ${figureText(effect.before)} to ${figureText(effect.after)}.`}
          />
        ) : (
          <Text variant="secondary">Past figures stay as they are.</Text>
        ))}
      {nextChange && (
        <Text variant="secondary">{`It applies until the change from ${formats.day(nextChange.effectiveFrom)}.`}</Text>
      )}
    </Sheet>
  );
}
