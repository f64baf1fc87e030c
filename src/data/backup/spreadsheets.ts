import { asc, eq } from 'drizzle-orm';
import { regionName } from '@/core/body';
import { SCORE_KEYS } from '@/core/check-ins';
import { prescriptionText, REASON_WORDS } from '@/core/exercises';
import { HEALTH_METRICS } from '@/core/health';
import { DOSE_SKIP_REASON_WORDS } from '@/core/medications';
import { csvBytes, type Cell } from '@/core/spreadsheet';
import { safeFileName, type OutgoingFile } from '@/core/storage';
import { wallClockAt } from '@/core/time';
import { readHealthDays } from '../health';
import {
  checkIns,
  doseEntries,
  doseNotes,
  exercises,
  exerciseVersions,
  measures,
  medications,
  painMarks,
  programs,
  readings,
  records,
  sessionEntries,
} from '../schema';
import type { Db } from '../store';

export interface Spreadsheet {
  title: string;
  header: string[];
  read(db: Db): Promise<Cell[][]>;
}

const checkInSheet: Spreadsheet = {
  title: 'Check-ins',
  header: ['date', ...SCORE_KEYS, 'flare', 'note'],
  read: async (db) =>
    (await db.select().from(checkIns).orderBy(asc(checkIns.date)))
      .map((row) => [row.date, ...SCORE_KEYS.map((key) => row[key]), row.flare ? 'yes' : null, row.note])
      .filter((cells) => cells.slice(1).some((cell) => cell !== null)),
};

const painAreaSheet: Spreadsheet = {
  title: 'Pain areas',
  header: ['date', 'area', 'view', 'intensity', 'kind'],
  read: async (db) =>
    (await db.select().from(painMarks).orderBy(asc(painMarks.id))).map((mark) => [
      mark.date,
      regionName(mark.region),
      mark.view,
      mark.intensity,
      mark.kind,
    ]),
};

const sessionSheet: Spreadsheet = {
  title: 'Exercise sessions',
  header: [
    'date',
    'program',
    'exercise',
    'prescription',
    'round',
    'result',
    'pain during',
    'reason',
    'moved from',
  ],
  read: async (db) => {
    const versions = new Map<string, { from: string; text: string }[]>();
    for (const version of await db
      .select()
      .from(exerciseVersions)
      .orderBy(asc(exerciseVersions.effectiveFrom))) {
      const own = versions.get(version.exerciseId) ?? [];
      own.push({ from: version.effectiveFrom, text: prescriptionText(version.prescription) });
      versions.set(version.exerciseId, own);
    }
    // The version that was logged may since have been removed, or have had its date corrected.
    const prescriptionOn = (exerciseId: string, date: string): string | null => {
      const own = versions.get(exerciseId) ?? [];
      return (own.findLast(({ from }) => from <= date) ?? own[0])?.text ?? null;
    };
    const rows = await db
      .select({ entry: sessionEntries, exercise: exercises.name, program: programs.name })
      .from(sessionEntries)
      .innerJoin(exercises, eq(exercises.id, sessionEntries.exerciseId))
      .innerJoin(programs, eq(programs.id, exercises.programId))
      .orderBy(asc(sessionEntries.date), asc(exercises.position), asc(sessionEntries.round));
    return rows
      .filter(({ entry }) => entry.result !== null)
      .map(({ entry, exercise, program }) => [
        entry.movedTo ?? entry.date,
        program,
        exercise,
        entry.doneWith
          ? prescriptionText(entry.doneWith)
          : prescriptionOn(entry.exerciseId, entry.versionFrom ?? entry.date),
        entry.round ?? 'extra',
        entry.result,
        entry.painDuring,
        entry.reason && REASON_WORDS[entry.reason],
        entry.movedTo && entry.date,
      ]);
  },
};

const DOSE_KINDS = { scheduled: 'scheduled', asNeeded: 'as needed', extra: 'extra' };

const doseSheet: Spreadsheet = {
  title: 'Logged doses',
  header: ['date', 'time', 'medicine', 'dose', 'kind', 'status', 'taken at', 'reason', 'note'],
  read: async (db) => {
    const rows = await db
      .select({ dose: doseEntries, medicine: medications.name, note: doseNotes.text })
      .from(doseEntries)
      .innerJoin(medications, eq(medications.id, doseEntries.medicationId))
      .leftJoin(doseNotes, eq(doseNotes.id, doseEntries.id))
      .orderBy(asc(doseEntries.date), asc(doseEntries.time));
    return rows.map(({ dose, medicine, note }) => {
      const taken = dose.takenAt === null ? null : wallClockAt(dose.takenAt, dose.zone);
      const reason = dose.reason && DOSE_SKIP_REASON_WORDS[dose.reason];
      return [
        dose.date,
        dose.time,
        medicine,
        dose.amount,
        DOSE_KINDS[dose.kind],
        dose.status,
        taken && `${taken.date} ${taken.time}`,
        reason,
        note,
      ];
    });
  },
};

const readingSheet: Spreadsheet = {
  title: 'Measurements and goals',
  header: ['date', 'name', 'side', 'value', 'unit'],
  read: async (db) =>
    (
      await db
        .select()
        .from(readings)
        .innerJoin(measures, eq(measures.id, readings.measureId))
        .orderBy(asc(readings.date))
    ).map(({ readings: { date, value }, measures: { name, side, unit } }) => [date, name, side, value, unit]),
};

const recordSheet: Spreadsheet = {
  title: 'Records',
  header: ['date', 'time', 'time zone', 'kind', 'title', 'place', 'notes'],
  read: async (db) =>
    (await db.select().from(records).orderBy(asc(records.at))).map(
      ({ date, time, zone, kind, title, place, notes }) => [date, time, zone, kind, title, place, notes],
    ),
};

const healthSheet: Spreadsheet = {
  title: 'Health data',
  header: ['date', ...HEALTH_METRICS],
  read: async (db) =>
    (await readHealthDays(db)).map((day) => [day.date, ...HEALTH_METRICS.map((metric) => day[metric])]),
};

export const SPREADSHEETS = [
  checkInSheet,
  painAreaSheet,
  sessionSheet,
  doseSheet,
  readingSheet,
  recordSheet,
  healthSheet,
];

export async function makeSpreadsheet(db: Db, { title, header, read }: Spreadsheet): Promise<OutgoingFile> {
  return {
    name: safeFileName(`${title} ${db.moment.today}`, 'csv'),
    mime: 'text/csv',
    bytes: csvBytes(header, await read(db)),
  };
}
