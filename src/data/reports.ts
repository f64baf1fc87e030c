import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { and, between, desc, eq, isNotNull } from 'drizzle-orm';
import type { DatedValue } from '@/core/charts';
import { conditionsDuring, type Condition } from '@/core/conditions';
import {
  coveredConditions,
  DEFAULT_CHOICES,
  periodsOnOffer,
  rangeProblem,
  ReportChoicesSchema,
  resolvePeriod,
  savedReportPath,
  type PrivateNote,
  type ReportChoices,
  type ReportContent,
  type ReportDocument,
  type ReportPart,
  type ReportPeriod,
  type SavedReport,
} from '@/core/report';
import type { FileStorage } from '@/core/storage';
import { byDate, type DateRange } from '@/core/time';
import { Refusal } from '@/core/wording';
import { readConditions } from './conditions';
import { readDayScores, readFigures } from './figures';
import { readDoseNotes } from './medications';
import { readProfile } from './profile';
import { readLastAppointment, readOpenQuestions, readRecordsIn } from './records';
import { checkIns, reports } from './schema';
import { defineSetting } from './settings';
import { replaceRows, type Db, type Store, type Tx } from './store';

const reportChoices = defineSetting('reportChoices', ReportChoicesSchema, DEFAULT_CHOICES);

/** The remembered choices, as they apply today. */
export interface ReportSetup {
  periods: ReportPeriod[];
  period: ReportPeriod;
  range: DateRange;
  leftOut: ReportPart[];
  conditions: Condition[];
  condition: Condition | null;
}

export async function readReportSetup(db: Db): Promise<ReportSetup> {
  const { today } = db.moment;
  const { period, leftOut, conditionId } = await reportChoices.read(db);
  const lastAppointment = (await readLastAppointment(db))?.date ?? null;
  const conditions = await readConditions(db);
  return {
    periods: periodsOnOffer(lastAppointment, today),
    ...resolvePeriod(period, lastAppointment, today),
    leftOut,
    conditions,
    // With one condition there is no choice on screen, so an old one must not narrow the report unseen.
    condition: conditions.find(({ id }) => conditions.length > 1 && id === conditionId) ?? null,
  };
}

export async function changeReportChoices(
  tx: Tx,
  change: (choices: ReportChoices) => Partial<ReportChoices>,
): Promise<void> {
  const choices = await reportChoices.read(tx);
  await reportChoices.write(tx, { ...choices, ...change(choices) });
}

async function readNotes(db: Db, range: DateRange): Promise<PrivateNote[]> {
  const ofCheckIns = await db
    .select({ date: checkIns.date, text: checkIns.note })
    .from(checkIns)
    .where(and(between(checkIns.id, range.from, range.to), isNotNull(checkIns.note)));
  return [
    ...ofCheckIns.map(({ date, text }) => ({ date, medicine: null, text: text ?? '' })),
    ...(await readDoseNotes(db, range)).map(({ date, name, text }) => ({ date, medicine: name, text })),
  ].sort(byDate);
}

/** With several conditions there is no one start to count from. */
async function readPainSinceStart(
  db: Db,
  [condition, another]: Condition[],
  range: DateRange,
): Promise<DatedValue[]> {
  if (another || !condition?.startDate || condition.startDate >= range.from) return [];
  const scores = await readDayScores(db, { from: condition.startDate, to: range.to });
  return scores.flatMap(({ date, pain }) => (pain === null ? [] : { date, value: pain }));
}

/** For these dates, or without any for the remembered period. */
export async function readReportContent(db: Db, dates: DateRange | null): Promise<ReportContent> {
  const setup = await readReportSetup(db);
  const range = dates ?? setup.range;
  const problem = rangeProblem(range, db.moment.today);
  if (problem) throw new Refusal(problem);
  const conditions = conditionsDuring(setup.conditions, range);
  return {
    figures: await readFigures(db, range, setup.condition?.id ?? null),
    leftOut: setup.leftOut,
    isSinceAppointment: dates === null && setup.period === 'sinceAppointment',
    profile: await readProfile(db),
    conditions,
    questions: (await readOpenQuestions(db)).map(({ text }) => text),
    records: await readRecordsIn(db, range),
    notes: setup.leftOut.includes('notes') ? [] : await readNotes(db, range),
    painSinceStart: await readPainSinceStart(db, coveredConditions(setup.condition, conditions), range),
  };
}

/** Newest first. */
export function readSavedReports(db: Db): Promise<SavedReport[]> {
  return db.select().from(reports).orderBy(desc(reports.createdAt));
}

interface ReportShelf {
  store: Store;
  files: FileStorage;
}

/** The id comes from the content, so sharing the same report twice keeps one copy. */
export async function keepReport(
  { store, files }: ReportShelf,
  report: ReportDocument,
  rendered: Uint8Array,
): Promise<void> {
  const { html, title, range, parts, pages } = report;
  const id = bytesToHex(sha256(utf8ToBytes(html)));
  await files.write(savedReportPath(id), rendered);
  await store.write((tx) =>
    replaceRows(tx, reports, [{ id, title, ...range, parts, pages, createdAt: tx.moment.now }]),
  );
}

/** The file goes first, so that a failure never leaves one that the list does not show. */
export async function deleteReport({ store, files }: ReportShelf, id: string): Promise<void> {
  await files.remove(savedReportPath(id));
  await store.write(async (tx) => tx.delete(reports).where(eq(reports.id, id)));
}
