import {
  healthDaysOf,
  sleepHoursByDate,
  type AsleepSpan,
  type DailyValues,
  type HealthDay,
} from '../../health';
import { dateOfDayNumber, DAY_MS, isLocalDate, type LocalDate } from '../../time';
import { DailyTotals, type Source } from './daily-totals';
import { localDayOf, timestampReader, type Timestamp } from './timestamp';

export type Attributes = Record<string, string | undefined>;
type Quantity = 'steps' | 'activeMin' | 'restingHr' | 'walkingSpeed';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const LONGEST_SAMPLE_MS = 31 * DAY_MS;

/** Each type that is read, and what each of its units is worth in ours. */
const QUANTITIES = new Map<string | undefined, { metric: Quantity; units: Record<string, number> }>([
  ['HKQuantityTypeIdentifierStepCount', { metric: 'steps', units: { count: 1, '': 1 } }],
  [
    'HKQuantityTypeIdentifierAppleExerciseTime',
    { metric: 'activeMin', units: { min: 1, s: 1 / 60, hr: 60 } },
  ],
  [
    'HKQuantityTypeIdentifierRestingHeartRate',
    { metric: 'restingHr', units: { 'count/min': 1, 'count/s': 60 } },
  ],
  [
    'HKQuantityTypeIdentifierWalkingSpeed',
    { metric: 'walkingSpeed', units: { 'm/s': 1, 'km/hr': 1 / 3.6, 'mi/hr': 0.44704 } },
  ],
]);

class DailyMeans {
  private readonly days = new Map<number, { sum: number; count: number }>();

  /** Dated by its middle: a day's resting heart rate can start a few minutes before midnight. */
  add(start: Timestamp, end: Timestamp, value: number): void {
    const day = localDayOf({ instant: (start.instant + end.instant) / 2, offsetMs: start.offsetMs });
    const { sum, count } = this.days.get(day) ?? { sum: 0, count: 0 };
    this.days.set(day, { sum: sum + value, count: count + 1 });
  }

  means(): DailyValues {
    return new Map([...this.days].map(([day, { sum, count }]) => [dateOfDayNumber(day), sum / count]));
  }
}

function amountOf(text: string | undefined): number | null {
  const amount = text?.trim() ? Number(text) : NaN;
  return amount >= 0 && amount < 1e7 ? amount : null;
}

/** Gathers an export's records into days. The `add` methods return why they could not, or null. */
export class HealthTally {
  private readonly timestampOf = timestampReader();
  private readonly sources = new Map<string, Source>();
  private readonly totals = { steps: new DailyTotals(), activeMin: new DailyTotals() };
  private readonly means = { restingHr: new DailyMeans(), walkingSpeed: new DailyMeans() };
  private readonly asleep: AsleepSpan[] = [];
  private readonly ringMinutes = new Map<LocalDate, number>();

  addRecord(record: Attributes): string | null {
    const quantity = QUANTITIES.get(record.type);
    const isAsleep = record.type === SLEEP && record.value?.startsWith('HKCategoryValueSleepAnalysisAsleep');
    if (!quantity && !isAsleep) return null;

    const start = this.timestampOf(record.startDate);
    const end = this.timestampOf(record.endDate);
    if (!start || !end || end.instant < start.instant || end.instant - start.instant > LONGEST_SAMPLE_MS) {
      return `“${record.startDate ?? ''}” to “${record.endDate ?? ''}” is not a usable span of time.`;
    }
    if (!quantity) {
      this.asleep.push({ start: start.instant, end: end.instant, endDate: dateOfDayNumber(localDayOf(end)) });
      return null;
    }

    const { metric, units } = quantity;
    const worth = units[record.unit ?? ''];
    const amount = amountOf(record.value);
    if (typeof worth !== 'number') return `The unit “${record.unit ?? ''}” is not known.`;
    if (amount === null) return `“${record.value ?? ''}” is not a usable amount.`;
    if (metric === 'steps' || metric === 'activeMin') {
      this.totals[metric].add(this.sourceOf(record), start, end, amount * worth);
    } else {
      this.means[metric].add(start, end, amount * worth);
    }
    return null;
  }

  addActivitySummary({ dateComponents = '', appleExerciseTime, appleStandHours }: Attributes): string | null {
    const minutes = amountOf(appleExerciseTime);
    // Days without a watch have a summary too, with zeros that mean "not measured".
    if (appleExerciseTime === undefined || (minutes === 0 && amountOf(appleStandHours) === 0)) return null;
    if (!isLocalDate(dateComponents)) return `“${dateComponents}” is not a date.`;
    if (minutes === null) return `“${appleExerciseTime}” is not a usable amount.`;
    this.ringMinutes.set(dateComponents, minutes);
    return null;
  }

  days(): HealthDay[] {
    return healthDaysOf({
      steps: this.totals.steps.totals(),
      // A day's summary is Apple's own total of the same records, so it replaces them.
      activeMin: new Map([...this.totals.activeMin.totals(), ...this.ringMinutes]),
      restingHr: this.means.restingHr.means(),
      walkingSpeed: this.means.walkingSpeed.means(),
      sleepHours: sleepHoursByDate(this.asleep),
    });
  }

  /** The watch first, then the phone, then other apps. People rename devices, so the model is read as well. */
  private sourceOf({ sourceName = '', device = '' }: Attributes): Source {
    const source = this.sources.get(sourceName) ?? { name: sourceName, rank: 2 };
    if (device.includes('model:Watch') || /watch/i.test(sourceName)) source.rank = 0;
    else if (device.includes('model:iPhone') || /phone/i.test(sourceName))
      source.rank = Math.min(source.rank, 1);
    this.sources.set(sourceName, source);
    return source;
  }
}
