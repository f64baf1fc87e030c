import * as v from 'valibot';
import { WEEKDAYS, type WallTime, type Weekday } from '@/core/time';
import { amountText, type Amount } from './amount';
import type { ExerciseValue } from './plan';
import { PrescriptionSchema, type Side } from './prescription';
import { ExerciseSchema } from './rows';
import { ONCE_DAILY, type NamedRound, type ScheduleDays, type ScheduleRounds } from './schedule';
import {
  readAmount,
  readIntervals,
  readLoad,
  readRepsBySet,
  readSeconds,
  writeSeconds,
} from './typed-values';
import { intervalsText, loadText } from './wording';

/** An exercise as it is typed. Fields that the chosen kind of schedule hides are kept but not read. */
export interface ExerciseFields {
  name: string;
  videoLink: string;
  sets: string;
  reps: string;
  holdSec: string;
  durationSec: string;
  restSec: string;
  intervals: string;
  tempo: string;
  load: string;
  note: string;
  side: Side | null;
  perDirection: boolean;
  daysKind: ScheduleDays['kind'] | 'daily';
  weekdays: Weekday[];
  timesAWeek: string;
  everyDays: string;
  maxPerDay: string;
  roundsKind: ScheduleRounds['kind'];
  timesADay: string;
  namedRounds: NamedRound[];
  everyMinutes: number;
  first: WallTime;
  last: WallTime;
  reminderOnly: boolean;
}

export function exerciseFieldsOf({ name, videoLink, prescription }: ExerciseValue): ExerciseFields {
  const { sets, reps, repsBySet, holdSec, durationSec, restSec, intervals, load, schedule } = prescription;
  const { days, rounds } = schedule;
  const isDaily = days.kind === 'weekdays' && days.weekdays.length === 7;
  const hourly = rounds.kind === 'hourly' ? rounds : { everyMinutes: 60, first: '08:00', last: '20:00' };
  return {
    name,
    videoLink: videoLink ?? '',
    sets: sets ? amountText(sets) : '',
    reps: repsBySet?.join('/') ?? (reps ? amountText(reps) : ''),
    holdSec: holdSec ? writeSeconds(holdSec, 'seconds') : '',
    durationSec: durationSec ? writeSeconds(durationSec, 'minutes') : '',
    restSec: restSec ? writeSeconds(restSec, 'seconds') : '',
    intervals: intervals ? intervalsText(intervals) : '',
    tempo: prescription.tempo ?? '',
    load: load ? loadText(load) : '',
    note: prescription.note ?? '',
    side: prescription.side,
    perDirection: prescription.perDirection,
    daysKind: isDaily ? 'daily' : days.kind,
    weekdays: days.kind === 'weekdays' && !isDaily ? days.weekdays : [],
    timesAWeek: days.kind === 'weeklyTarget' ? amountText(days.times) : '',
    everyDays: days.kind === 'interval' ? `${days.everyDays}` : '',
    maxPerDay: days.kind === 'asNeeded' ? `${days.maxPerDay ?? ''}` : '',
    roundsKind: rounds.kind,
    timesADay: rounds.kind === 'count' ? amountText(rounds.times) : '1',
    namedRounds: rounds.kind === 'named' ? rounds.rounds : [{ name: null, time: '09:00' }],
    everyMinutes: hourly.everyMinutes,
    first: hourly.first,
    last: hourly.last,
    reminderOnly: schedule.reminderOnly,
  };
}

type FieldName = keyof ExerciseFields;
export type TypedFieldName = {
  [Name in FieldName]: string extends ExerciseFields[Name] ? Name : never;
}[FieldName];
export type ExerciseProblems = Partial<Record<FieldName, string>>;

const ExerciseValueSchema = v.object({
  name: ExerciseSchema.entries.name,
  videoLink: ExerciseSchema.entries.videoLink,
  prescription: PrescriptionSchema,
});

/** The fields whose names differ from the stored value's. */
const FIELD_BY_PATH: [string, FieldName][] = [
  ['repsBySet', 'reps'],
  ['schedule.days.weekdays', 'weekdays'],
  ['schedule.days.times', 'timesAWeek'],
  ['schedule.days.everyDays', 'everyDays'],
  ['schedule.days.maxPerDay', 'maxPerDay'],
  ['schedule.rounds.times', 'timesADay'],
  ['schedule.rounds.rounds', 'namedRounds'],
  ['schedule.rounds', 'last'],
];

function fieldOf(issue: v.BaseIssue<unknown>): FieldName {
  const path = (v.getDotPath(issue) ?? '').replace('prescription.', '');
  return FIELD_BY_PATH.find(([start]) => path.startsWith(start))?.[1] ?? (path.split('.')[0] as FieldName);
}

/** The exercise that the fields describe, or what is wrong with each of them. */
export function readExerciseFields(
  fields: ExerciseFields,
): { value: ExerciseValue } | { problems: ExerciseProblems } {
  const problems: ExerciseProblems = {};
  function read<Value>(
    name: TypedFieldName,
    reader: (text: string) => Value | undefined,
    example: string,
  ): Value | null {
    const text = fields[name].trim();
    const value = text ? reader(text) : null;
    if (value === undefined) problems[name] = `Write it like ${example}.`;
    return value ?? null;
  }
  function required<Value>(name: TypedFieldName, value: Value | null): Value | null {
    if (value === null) problems[name] ??= 'Enter a number.';
    return value;
  }
  const inSeconds = (text: string): Amount | undefined => readSeconds(text, 'seconds');
  const asNumber = (text: string): number | undefined => (/^\d+$/.test(text) ? Number(text) : undefined);

  const days = {
    daily: () => ({ kind: 'weekdays', weekdays: [...WEEKDAYS] }),
    weekdays: () => ({ weekdays: WEEKDAYS.filter((day) => fields.weekdays.includes(day)) }),
    weeklyTarget: () => ({ times: required('timesAWeek', read('timesAWeek', readAmount, '3 or 2-3')) }),
    interval: () => ({ everyDays: required('everyDays', read('everyDays', asNumber, '2')) }),
    asNeeded: () => ({ maxPerDay: read('maxPerDay', asNumber, '6') }),
  }[fields.daysKind]();
  const isAsNeeded = fields.daysKind === 'asNeeded';
  const rounds = {
    count: () => ({ times: required('timesADay', read('timesADay', readAmount, '2 or 3-4')) }),
    named: () => ({ rounds: fields.namedRounds }),
    hourly: () => ({ everyMinutes: fields.everyMinutes, first: fields.first, last: fields.last }),
  };
  const repsBySet = readRepsBySet(fields.reps.trim()) ?? null;
  const sets = read('sets', readAmount, '3 or 2-3');
  if (repsBySet && sets && sets.min !== repsBySet.length)
    problems.sets = `The reps give ${repsBySet.length} sets.`;

  const result = v.safeParse(ExerciseValueSchema, {
    name: fields.name,
    videoLink: fields.videoLink.trim().replace(/^(?=[\w-]+(\.[\w-]+)+(\/|$))/, 'https://'),
    prescription: {
      sets: repsBySet ? null : sets,
      reps: repsBySet ? null : read('reps', readAmount, '10, 10-15 or 6/4/2'),
      repsBySet,
      holdSec: read('holdSec', inSeconds, '5 or 20-30'),
      durationSec: read('durationSec', (text) => readSeconds(text, 'minutes'), '10, 10-15 or 30 s'),
      restSec: read('restSec', inSeconds, '60 or 2-3 min'),
      intervals: read('intervals', readIntervals, '2 min jog, 3 min walk'),
      load: read('load', readLoad, '5 kg, 10 lb or yellow band'),
      tempo: fields.tempo,
      side: fields.side,
      perDirection: fields.perDirection,
      note: fields.note,
      schedule: {
        days: { kind: fields.daysKind, ...days },
        rounds: isAsNeeded ? ONCE_DAILY.rounds : { kind: fields.roundsKind, ...rounds[fields.roundsKind]() },
        reminderOnly: fields.reminderOnly && !isAsNeeded,
      },
    },
  });
  for (const issue of result.issues ?? []) problems[fieldOf(issue)] ??= issue.message;
  return result.success && Object.keys(problems).length === 0 ? { value: result.output } : { problems };
}
