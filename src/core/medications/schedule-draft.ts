import * as v from 'valibot';
import {
  addDays,
  daysBetween,
  LocalDateSchema,
  WallTimeSchema,
  wallTimeOfMinutes,
  WeekdaySchema,
  WEEKDAYS,
  type LocalDate,
  type WallTime,
} from '../time';
import { withSlotIds } from './changes';
import { DoseTextSchema, LONGEST_INTERVAL_DAYS, UnitsSchema, type Regimen, type Repeat } from './model';

/** A number as typed: blank is null and unreadable is NaN. It is judged only where the form shows it. */
const TypedNumberSchema = v.nullable(v.union([v.number(), v.nan()]));

/** A regimen as the form holds it, keeping what was typed in fields that the current choices hide. */
export const ScheduleDraftSchema = v.object({
  asNeeded: v.boolean(),
  dose: DoseTextSchema,
  units: TypedNumberSchema,
  dosesDiffer: v.boolean(),
  times: v.array(v.object({ time: WallTimeSchema, dose: DoseTextSchema, units: TypedNumberSchema })),
  repeat: v.picklist(['daily', 'weekdays', 'days', 'weeks']),
  weekdays: v.array(WeekdaySchema),
  every: TypedNumberSchema,
  /** Null counts from the day on which the schedule starts. */
  anchor: v.nullable(LocalDateSchema),
});
export type ScheduleDraft = v.InferOutput<typeof ScheduleDraftSchema>;

export interface DraftProblem {
  path: (string | number)[];
  message: string;
}

export const NEW_SCHEDULE: ScheduleDraft = {
  asNeeded: false,
  dose: null,
  units: 1,
  dosesDiffer: false,
  times: [{ time: '08:00', dose: null, units: 1 }],
  repeat: 'daily',
  weekdays: [],
  every: 2,
  anchor: null,
};

/** What a new row starts with: the usual hours first, then any that is free. */
export function nextFreeTime(used: readonly WallTime[]): WallTime {
  const hours = [8, 20, 14, ...Array.from({ length: 24 }, (_, hour) => (hour + 12) % 24)];
  return hours.map((hour) => wallTimeOfMinutes(hour * 60)).find((time) => !used.includes(time)) ?? '12:30';
}

function repeatDraft(repeat: Repeat, today: LocalDate): Partial<ScheduleDraft> {
  if (repeat.kind === 'daily') return {};
  if (repeat.kind === 'weekdays') return { repeat: 'weekdays', weekdays: repeat.weekdays };
  const { everyDays } = repeat;
  const intervalsSoFar = Math.max(0, Math.floor(daysBetween(repeat.anchor, today) / everyDays));
  return {
    ...(everyDays % 7 === 0
      ? { repeat: 'weeks', every: everyDays / 7 }
      : { repeat: 'days', every: everyDays }),
    // A new interval must count from the latest dose day, not from the first.
    anchor: addDays(repeat.anchor, intervalsSoFar * everyDays),
  };
}

export function scheduleDraftOf(regimen: Regimen, today: LocalDate): ScheduleDraft {
  if (regimen.asNeeded) return { ...NEW_SCHEDULE, ...regimen };
  const times = regimen.slots.map(({ time, dose, units }) => ({ time, dose, units }));
  const { dose = null, units = 1 } = times[0] ?? {};
  const dosesDiffer = times.some((time) => time.dose !== dose || time.units !== units);
  return { ...NEW_SCHEDULE, dose, units, dosesDiffer, times, ...repeatDraft(regimen.repeat, today) };
}

const daysApart = ({ repeat, every }: ScheduleDraft): number => (every ?? NaN) * (repeat === 'weeks' ? 7 : 1);

function repeatOf(draft: ScheduleDraft, previous: Regimen | null, from: LocalDate): Repeat {
  if (draft.repeat === 'weekdays' && draft.weekdays.length < WEEKDAYS.length) {
    return { kind: 'weekdays', weekdays: draft.weekdays };
  }
  const everyDays = daysApart(draft);
  if (draft.repeat === 'daily' || draft.repeat === 'weekdays' || everyDays === 1) return { kind: 'daily' };
  const anchor = draft.anchor ?? from;
  const old = previous?.asNeeded === false ? previous.repeat : null;
  const keepsRhythm =
    old?.kind === 'interval' &&
    old.everyDays === everyDays &&
    anchor >= old.anchor &&
    anchor <= from &&
    daysBetween(old.anchor, anchor) % everyDays === 0;
  return keepsRhythm ? old : { kind: 'interval', everyDays, anchor };
}

/** The regimen of a draft with no problems, which follows `previous` on the day `from`. */
export function regimenOfDraft(draft: ScheduleDraft, previous: Regimen | null, from: LocalDate): Regimen {
  const amountOf = ({
    dose,
    units,
  }: Pick<ScheduleDraft, 'dose' | 'units'>): { dose: string | null; units: number } => ({
    dose: dose?.trim() || null,
    units: units ?? 1,
  });
  if (draft.asNeeded) return { asNeeded: true, ...amountOf(draft) };
  const times = draft.times.map((row) => ({ time: row.time, ...amountOf(draft.dosesDiffer ? row : draft) }));
  return { asNeeded: false, repeat: repeatOf(draft, previous, from), slots: withSlotIds(times, previous) };
}

export function scheduleProblems(draft: ScheduleDraft): DraftProblem[] {
  const problems: DraftProblem[] = [];
  const checkUnits = (units: number | null, ...path: DraftProblem['path']): void => {
    const [issue] = v.safeParse(UnitsSchema, units).issues ?? [];
    if (issue) problems.push({ path, message: issue.message });
  };
  if (draft.asNeeded || !draft.dosesDiffer) checkUnits(draft.units, 'units');
  if (draft.asNeeded) return problems;

  draft.times.forEach(({ time, units }, index) => {
    if (draft.dosesDiffer) checkUnits(units, 'times', index, 'units');
    if (draft.times.findIndex((other) => other.time === time) < index) {
      problems.push({ path: ['times', index, 'time'], message: 'This time is already in the list.' });
    }
  });
  if (draft.repeat === 'weekdays' && draft.weekdays.length === 0) {
    problems.push({ path: ['weekdays'], message: 'Choose at least one day.' });
  }
  if (draft.repeat === 'days' || draft.repeat === 'weeks') {
    const most = Math.floor(LONGEST_INTERVAL_DAYS / (draft.repeat === 'weeks' ? 7 : 1));
    const every = draft.every ?? NaN;
    if (!Number.isInteger(every) || every < 1 || every > most) {
      problems.push({ path: ['every'], message: `Enter a whole number from 1 to ${most}.` });
    }
  }
  return problems;
}
