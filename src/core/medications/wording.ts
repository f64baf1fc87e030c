import { HOUR_MS, MINUTE_MS, type Formats, type Instant } from '../time';
import { capitalised, countOf, joinDetails, listInWords } from '../wording';
import type { DoseSkipReason, Regimen, Repeat } from './model';
import type { MedicationTally } from './tally';

export const DOSE_SKIP_REASON_WORDS: Record<DoseSkipReason, string> = {
  notNeeded: 'not needed',
  sideEffects: 'side effects',
  toldTo: 'told to skip',
  ranOut: 'ran out',
  forgot: 'forgot',
  other: 'other reason',
};

/** "Naproxen 250 mg" */
export function nameWithDose(name: string, dose: string | null): string {
  return dose ? `${name} ${dose}` : name;
}

/** The dose, if it is the same at every time of day. */
export function singleDose(regimen: Regimen): string | null {
  if (regimen.asNeeded) return regimen.dose;
  const [first, ...others] = regimen.slots;
  return first && others.every(({ dose }) => dose === first.dose) ? first.dose : null;
}

function daysInWords(repeat: Repeat, formats: Formats): string {
  switch (repeat.kind) {
    case 'daily':
      return 'daily';
    case 'weekdays': {
      const days = formats.weekdays.filter((day) => repeat.weekdays.includes(day));
      return `every ${listInWords(days.map(days.length === 1 ? formats.weekdayInFull : formats.weekday))}`;
    }
    case 'interval':
      if (repeat.everyDays === 7) return 'every week';
      return repeat.everyDays % 7 === 0
        ? `every ${repeat.everyDays / 7} weeks`
        : `every ${repeat.everyDays} days`;
  }
}

/** "twice daily", "every Monday", "twice a day every 2 weeks", "as needed" */
export function doseFrequencyInWords(regimen: Regimen, formats: Formats): string {
  if (regimen.asNeeded) return 'as needed';
  const days = daysInWords(regimen.repeat, formats);
  if (regimen.slots.length === 1) return days;
  const times = regimen.slots.length === 2 ? 'twice' : `${regimen.slots.length} times`;
  return regimen.repeat.kind === 'daily' ? `${times} daily` : `${times} a day ${days}`;
}

/** "08:00, 20:00", or where the doses differ "10 mg at 08:00, 5 mg at 20:00" */
export function doseTimesInWords(regimen: Regimen, formats: Formats): string {
  if (regimen.asNeeded) return '';
  const dosesDiffer = singleDose(regimen) === null;
  return regimen.slots
    .map(({ dose, time }) => (dosesDiffer && dose ? `${dose} at ${formats.time(time)}` : formats.time(time)))
    .join(', ');
}

/** "Twice daily · 08:00, 20:00" */
export function doseScheduleInWords(regimen: Regimen, formats: Formats): string {
  return joinDetails(capitalised(doseFrequencyInWords(regimen, formats)), doseTimesInWords(regimen, formats));
}

/** "250 mg twice daily", "1 g as needed", "10 mg at 08:00, 5 mg at 20:00, daily" */
export function regimenInWords(regimen: Regimen, formats: Formats): string {
  const dose = singleDose(regimen);
  if (dose === null && !regimen.asNeeded && regimen.slots.some((slot) => slot.dose)) {
    return `${doseTimesInWords(regimen, formats)}, ${daysInWords(regimen.repeat, formats)}`;
  }
  const frequency = doseFrequencyInWords(regimen, formats);
  return dose ? `${dose} ${frequency}` : frequency;
}

/** "18 taken, 4 skipped (not needed), 2 missed (no answer)" */
export function doseSplitInWords({ counts, skipReasons }: MedicationTally): string {
  const reasons = skipReasons
    .map(
      ({ reason, count }) =>
        `${count === counts.skipped ? '' : `${count} `}${DOSE_SKIP_REASON_WORDS[reason]}`,
    )
    .join(', ');
  return [
    `${counts.taken} taken`,
    counts.skipped > 0 && `${counts.skipped} skipped${reasons && ` (${reasons})`}`,
    counts.missed > 0 && `${counts.missed} missed (no answer)`,
    counts.extra > 0 && `${counts.extra} extra`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** "9 doses on 6 days, at most 3 in a day" */
export function asNeededInWords({ counts, daysWithAsNeeded, mostAsNeededInADay }: MedicationTally): string {
  if (counts.asNeeded === 0) return 'no doses logged';
  const doses = `${countOf(counts.asNeeded, 'dose')} on ${countOf(daysWithAsNeeded, 'day')}`;
  return daysWithAsNeeded > 1 ? `${doses}, at most ${mostAsNeededInADay} in a day` : doses;
}

/** "just now", "6 h ago", "3 h 50 min ago". Never rounded up: the gap since a dose must not read longer than it is. */
export function timeSinceInWords(then: Instant, now: Instant): string {
  const hours = Math.floor((now - then) / HOUR_MS);
  const minutes = Math.floor(((now - then) % HOUR_MS) / MINUTE_MS);
  if (now - then < MINUTE_MS) return 'just now';
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`, 'ago'].filter(Boolean).join(' ');
}
