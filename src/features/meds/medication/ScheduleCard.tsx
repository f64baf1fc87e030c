import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import {
  currentVersion,
  dateOfPlanTime,
  doseSteps,
  doseTimesInWords,
  isFinished,
  lastDayBefore,
  planStatus,
  regimenInWords,
  singleDose,
  timeOfPlanTime,
  unfinishedInterruptions,
  upcomingVersions,
  currentInterruptions,
  type MedicationPlan,
  type MedicationVersion,
} from '@/core/medications';
import { placeOfZone, type Formats, type LocalDate, type Moment } from '@/core/time';
import { capitalised, countOf, joinDetails } from '@/core/wording';
import { cancelPause } from '@/data/medications';
import { medications, medicationVersions } from '@/data/schema';
import { RivalValue } from '@/features/sync';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { dayInSentence } from '../plan-wording';

const EARLIER_STEPS_AT_FIRST = 2;
const EARLIER_STEPS_PER_PRESS = 12;

function daysInWords(from: LocalDate, to: LocalDate | null, moment: Moment, formats: Formats): string {
  if (to === null) return `From ${dayInSentence(from, moment, formats)}`;
  const isOtherYear = from.slice(0, 4) === to.slice(0, 4) && to.slice(0, 4) !== moment.today.slice(0, 4);
  return joinDetails(formats.range({ from, to }), isOtherYear && to.slice(0, 4));
}

function settingsInWords(plan: MedicationPlan, moment: Moment, formats: Formats): string[] {
  const { instructions, trackFrom, remindersOn, homeZone } = plan.medication;
  const isTimed = !currentVersion(plan, moment).regimen.asNeeded;
  const counted =
    trackFrom && `${formats.fullDate(dateOfPlanTime(trackFrom))}, ${formats.time(timeOfPlanTime(trackFrom))}`;
  return [
    instructions && capitalised(instructions),
    isTimed && `Reminders ${remindersOn ? 'on' : 'off'}`,
    homeZone && `Stays on ${placeOfZone(homeZone)} time`,
    counted && `Tracked from ${counted}`,
  ].filter((line) => typeof line === 'string');
}

export function ScheduleCard({ plan, moment }: { plan: MedicationPlan; moment: Moment }): ReactElement {
  const formats = useFormats();
  const navigator = useNavigator();
  const save = useSave();
  const [earlierShown, setEarlierShown] = useState(EARLIER_STEPS_AT_FIRST);
  const { id } = plan.medication;
  const current = currentVersion(plan, moment);
  const upcoming = upcomingVersions(plan, moment);
  const steps = doseSteps(plan);
  const earlier = steps.filter(({ version }) => version.startsAt < current.startsAt).length;
  const hidden = Math.max(0, earlier - earlierShown);
  // These would come into force if the medicine were started again, so they stay in view.
  const beyondEnd = upcoming.filter((version) => !steps.some((step) => step.version === version));
  const begun = currentInterruptions(plan, moment);
  const pausesAhead = unfinishedInterruptions(plan, moment).filter((pause) => !begun.includes(pause));
  const settings = settingsInWords(plan, moment, formats);

  const stepRow = (version: MedicationVersion, days: string): ReactElement => {
    const { regimen } = version;
    const isNow = version === current && steps.length > 1 && planStatus(plan, moment) === 'active';
    const repeatsTitle =
      !regimen.asNeeded && singleDose(regimen) === null && regimen.slots.some(({ dose }) => dose);
    return (
      <ListRow
        key={version.id}
        title={capitalised(regimenInWords(regimen, formats))}
        detail={joinDetails(days, !repeatsTitle && doseTimesInWords(regimen, formats))}
        trailing={isNow ? <Badge label="Now" /> : undefined}
        onPress={
          upcoming.includes(version)
            ? () => navigator.navigate('MedicationForm', { id, step: version.id })
            : undefined
        }
      />
    );
  };

  return (
    <>
      <Card title="Schedule">
        {hidden > 0 && (
          <Button
            label={`Show ${countOf(Math.min(hidden, EARLIER_STEPS_PER_PRESS), 'earlier step')}`}
            variant="plain"
            onPress={() => setEarlierShown(earlierShown + EARLIER_STEPS_PER_PRESS)}
          />
        )}
        {steps
          .slice(hidden)
          .map(({ version, from, to }) => stepRow(version, daysInWords(from, to, moment, formats)))}
        {beyondEnd.map((version) =>
          stepRow(
            version,
            `${daysInWords(dateOfPlanTime(version.startsAt), null, moment, formats)}, after the last day`,
          ),
        )}
        {pausesAhead.map(({ id: pauseId, startsAt, endsAt }) => (
          <ListRow
            key={pauseId}
            title="Pause"
            detail={daysInWords(dateOfPlanTime(startsAt), endsAt && lastDayBefore(endsAt), moment, formats)}
            trailing={
              <Button
                label="Remove"
                spokenLabel="Remove this pause"
                variant="neutral"
                onPress={() => save((tx) => cancelPause(tx, pauseId), { toast: 'Pause removed' })}
              />
            }
          />
        ))}
        {settings.length > 0 && <Text variant="secondary">{joinDetails(...settings)}</Text>}
        {!isFinished(plan, moment) && (
          <Button
            label="Add a dated step"
            icon={Plus}
            onPress={() => navigator.navigate('MedicationForm', { id, step: 'new' })}
          />
        )}
      </Card>
      <RivalValue table={medications} rowId={id} field="instructions" label="instruction" />
      {[current, ...upcoming].map((version) => (
        <RivalValue
          key={version.id}
          table={medicationVersions}
          rowId={version.id}
          field="regimen"
          label="schedule"
          describe={(regimen) => regimenInWords(regimen, formats)}
        />
      ))}
    </>
  );
}
