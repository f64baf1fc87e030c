import * as v from 'valibot';
import { IdSchema } from '../fields';
import { lastDays, lengthInDays, type DateRange, type LocalDate } from '../time';

const MOST_DAYS_IN_A_REPORT = 365;

export const REPORT_PARTS = [
  'identity',
  'questions',
  'symptoms',
  'bodyMap',
  'adherence',
  'medications',
  'progress',
  'records',
  'activity',
  'notes',
] as const;
export type ReportPart = (typeof REPORT_PARTS)[number];

/** As they read in "Not included: medications". */
export const PART_NAMES: Record<ReportPart, string> = {
  identity: 'name and birth date',
  questions: 'questions',
  symptoms: 'symptoms',
  bodyMap: 'body map',
  adherence: 'exercise adherence',
  medications: 'medications',
  progress: 'measurements and goals',
  records: 'records',
  activity: 'activity',
  notes: 'private notes',
};

const REPORT_PERIODS = ['sinceAppointment', '7', '30', '90'] as const;
export type ReportPeriod = (typeof REPORT_PERIODS)[number];

export const ReportChoicesSchema = v.object({
  period: v.picklist(REPORT_PERIODS),
  leftOut: v.array(v.picklist(REPORT_PARTS)),
  conditionId: v.nullable(IdSchema),
});
export type ReportChoices = v.InferOutput<typeof ReportChoicesSchema>;

/** Notes are written for oneself, so they are printed only on request. */
export const DEFAULT_CHOICES: ReportChoices = {
  period: 'sinceAppointment',
  leftOut: ['notes'],
  conditionId: null,
};

/** "Since last appointment" needs one that a single report can reach back to. */
export function periodsOnOffer(lastAppointment: LocalDate | null, today: LocalDate): ReportPeriod[] {
  const isInReach =
    lastAppointment && lengthInDays({ from: lastAppointment, to: today }) <= MOST_DAYS_IN_A_REPORT;
  return REPORT_PERIODS.filter((period) => period !== 'sinceAppointment' || isInReach);
}

/** The remembered period, or 30 days when that is not on offer. */
export function resolvePeriod(
  wanted: ReportPeriod,
  lastAppointment: LocalDate | null,
  today: LocalDate,
): { period: ReportPeriod; range: DateRange } {
  const period = periodsOnOffer(lastAppointment, today).includes(wanted) ? wanted : '30';
  const range =
    period === 'sinceAppointment'
      ? { from: lastAppointment ?? today, to: today }
      : lastDays(Number(period), today);
  return { period, range };
}

/** Why a report cannot cover these dates, or null if it can. */
export function rangeProblem(range: DateRange, today: LocalDate): string | null {
  if (range.to < range.from) return 'The last day cannot be before the first.';
  if (range.to > today) return 'A report cannot go past today.';
  const days = lengthInDays(range);
  return days > MOST_DAYS_IN_A_REPORT
    ? `A report covers at most ${MOST_DAYS_IN_A_REPORT} days, and these dates cover ${days}.`
    : null;
}
