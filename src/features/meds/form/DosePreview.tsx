import type { ReactElement } from 'react';
import { datesNearNow, nextDoseDate, scheduledDoses, type MedicationPlan } from '@/core/medications';
import { addDays, type LocalDate, type Moment } from '@/core/time';
import { joinDetails } from '@/core/wording';
import { readDoseEntries } from '@/data/medications';
import { useRead } from '@/state/read';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { STATE_LOOKS } from '../dose-wording';

const DAYS_SHOWN = 3;

function doseDaysFrom(plan: MedicationPlan, first: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  for (
    let date = nextDoseDate(plan, addDays(first, -1));
    date && dates.length < DAYS_SHOWN;
    date = nextDoseDate(plan, date)
  ) {
    dates.push(date);
  }
  return dates;
}

/** The first dose days that saving would give, so that a slip shows before it is saved. */
export function DosePreview({
  plan,
  from,
  moment,
}: {
  plan: MedicationPlan;
  from: LocalDate;
  moment: Moment;
}): ReactElement {
  const formats = useFormats();
  const entries = useRead(readDoseEntries, datesNearNow(moment)) ?? [];
  const dates = doseDaysFrom(plan, from);

  const dosesOn = (date: LocalDate): string =>
    scheduledDoses([plan], entries, { from: date, to: date }, moment)
      .map(({ time, amount, state }) => {
        const standing = state === 'untracked' ? 'not counted' : STATE_LOOKS[state].word.toLowerCase();
        return joinDetails(formats.time(time), amount, state !== 'later' && standing);
      })
      .join('\n');

  return (
    <Card title="Next doses" list={dates.length > 0}>
      {dates.map((date) => (
        <ListRow key={date} title={formats.relativeDay(date, moment.today)} detail={dosesOn(date)} />
      ))}
      {dates.length === 0 && <Text variant="secondary">No doses are scheduled.</Text>}
    </Card>
  );
}
