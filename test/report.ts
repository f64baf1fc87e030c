import { painMarkId, REGIONS_IN_VIEW, type MarkedPlace } from '@/core/body';
import type { CheckIn } from '@/core/check-ins';
import type { Condition } from '@/core/conditions';
import { amountOf, sessionEntryId, type Prescription, type SessionEntry } from '@/core/exercises';
import { emptyHealthDay } from '@/core/health';
import type { MedicationPlan } from '@/core/medications';
import type { ReportPart } from '@/core/report';
import { writeReport } from '@/core/report/report';
import { addDays, eachDate, lastDays, type DateRange } from '@/core/time';
import { addExercise, saveProgram } from '@/data/exercises';
import { importHealthDays } from '@/data/health';
import { saveProfile } from '@/data/profile';
import { saveQuestion, saveRecord } from '@/data/records';
import { changeReportChoices, readReportContent } from '@/data/reports';
import * as tables from '@/data/schema';
import type { Store, Tx } from '@/data/store';
import { kilos, onWeekdays, prescribed, scheduled } from './exercises';
import { entryOf, planOf, regimenAt } from './medications';
import { march, marchDays } from './programs';
import { testServices } from './services';
import { british, LONDON } from './time';

const AWKWARD_TEXT = '膝が痛い, болит, ألم and pain <3 & easing';

export const putCheckIns = (tx: Tx, rows: (Partial<CheckIn> & { date: string })[]) =>
  tx.putAll(
    tables.checkIns,
    rows.map((row) => ({ id: row.date, ...row })),
  );

export const putMarks = (tx: Tx, marks: (Partial<MarkedPlace> & Pick<MarkedPlace, 'date' | 'region'>)[]) =>
  tx.putAll(
    tables.painMarks,
    marks
      .map((mark) => ({ view: 'front' as const, ...mark }))
      .map((mark) => ({ id: painMarkId(mark), ...mark })),
  );

export const putCondition = (tx: Tx, condition: Partial<Condition> & Pick<Condition, 'id' | 'title'>) =>
  tx.put(tables.conditions, { regions: [], ...condition });

export const putAppointment = (tx: Tx, date: string, title = 'Physio', notes: string | null = null) =>
  saveRecord(tx, {
    id: tx.newId(),
    kind: 'appointment',
    title,
    date,
    time: null,
    zone: LONDON,
    place: null,
    notes,
    reminderMin: null,
  });

export const putExercise = (
  tx: Tx,
  programId: string,
  name: string,
  versions: Record<string, Prescription>,
) =>
  addExercise(tx, programId, {
    name,
    videoLink: null,
    until: null,
    versions: Object.entries(versions).map(([effectiveFrom, prescription]) => ({
      effectiveFrom,
      prescription,
    })),
  });

const putSessions = (tx: Tx, exerciseId: string, dates: string[], answer: Partial<SessionEntry> = {}) =>
  tx.putAll(
    tables.sessionEntries,
    dates.map((date) => ({
      id: sessionEntryId(exerciseId, date, 1),
      exerciseId,
      date,
      round: 1,
      result: 'done' as const,
      ...answer,
    })),
  );

export async function putMedication(tx: Tx, { medication, versions }: MedicationPlan) {
  await tx.put(tables.medications, medication);
  await tx.putAll(
    tables.medicationVersions,
    versions.map((version) => ({ ...version, id: tx.newId() })),
  );
}

async function putMeasure(tx: Tx, name: string, readings: [date: string, value: number][]) {
  const measureId = tx.newId();
  await tx.put(tables.measures, {
    id: measureId,
    kind: 'measurement',
    name,
    unit: '°',
    createdAt: tx.moment.now,
  });
  await tx.putAll(
    tables.readings,
    readings.map(([date, value]) => ({ id: tx.newId(), measureId, date, value, recordedAt: tx.moment.now })),
  );
}

export async function storeWith(now: string, seed: (tx: Tx) => Promise<unknown>) {
  const services = await testServices(now);
  await services.store.write(seed);
  return services;
}

export async function reportOf(
  store: Store,
  dates: DateRange | null,
  leftOut?: ReportPart[],
  formats = british,
) {
  if (leftOut) await store.write((tx) => changeReportChoices(tx, () => ({ leftOut })));
  return writeReport(await store.read((db) => readReportContent(db, dates)), formats);
}

export const THIRTY_DAYS = { from: march(2), to: march(31) };

/**
 * Figures worked out on paper:
 * - Pain: 26 over 6 days in the first week (4.3), 15 over 6 in the last (2.5), 105 over 28 in all (3.8).
 * - Ankle pumps 27.5 of 30 (92%), squats 1 of 5 (20%), together 28.5 of 35 (81%).
 * - Naproxen 18 taken, 4 skipped and 2 unanswered of 24 (75%). Paracetamol 3 doses on 2 days.
 */
export async function seedThirtyDays(tx: Tx) {
  await saveProfile(tx, { name: 'Sam Example', birthDate: '1994-05-04' });
  await putCondition(tx, {
    id: 'knee',
    title: 'ACL reconstruction',
    startDate: march(2),
    startKind: 'surgery',
    side: 'left',
    regions: ['left-knee'],
  });
  await saveQuestion(tx, { text: 'Can I cycle outdoors?', askedOn: null, answer: null });
  await putAppointment(tx, march(2), 'Wound check', 'Bring the brace');

  const pain = [4, 4, null, 3, 6, 5, 4, ...Array<number>(16).fill(4), 3, 3, 2, null, 2, 3, 2];
  await putCheckIns(
    tx,
    pain.flatMap((score, day) => (score === null ? [] : { date: march(2 + day), pain: score })),
  );
  await putCheckIns(tx, [{ date: march(6), flare: true, mood: 8, note: AWKWARD_TEXT }]);
  const marked = marchDays(2, 22).filter((date) => date !== march(4));
  await putMarks(
    tx,
    marked.map((date) => ({ date, region: 'left-knee', intensity: 2, kind: 'ache' })),
  );
  await putMarks(tx, [{ date: march(9), region: 'right-hip', intensity: 9 }]);

  const programId = await saveProgram(tx, { name: 'Knee rehab', startDate: march(2) });
  const pumps = await putExercise(tx, programId, 'Ankle pumps', {
    [march(2)]: prescribed({ reps: amountOf(20) }),
  });
  await putSessions(tx, pumps, marchDays(2, 28));
  await putSessions(tx, pumps, [march(29)], { result: 'partial' });
  await putSessions(tx, pumps, [march(30)], { result: 'skipped', reason: 'tired' });
  const squatsWith = (load: number) => scheduled(onWeekdays(1), { load: kilos(load) });
  const squats = await putExercise(tx, programId, 'Squats', {
    [march(2)]: squatsWith(30),
    [march(16)]: squatsWith(40),
  });
  await putSessions(tx, squats, [march(9)], { painDuring: 6 });

  const changes = { [`${march(12)} 00:00`]: regimenAt(['08:00'], '250 mg') };
  await putMedication(tx, planOf(regimenAt(['08:00'], '500 mg'), { endDate: march(25), changes }));
  await putMedication(
    tx,
    planOf({ asNeeded: true, dose: '1 g', units: 1 }, { id: 'paracetamol', name: 'Paracetamol' }),
  );
  await tx.putAll(tables.doseEntries, [
    ...marchDays(2, 19).map((date) => entryOf(`${date} 08:00`)),
    ...marchDays(20, 23).map((date) =>
      entryOf(`${date} 08:00`, { status: 'skipped', takenAt: null, reason: 'notNeeded' }),
    ),
    ...['2026-03-06 09:00', '2026-03-06 22:00', '2026-03-30 02:00'].map((time) =>
      entryOf(time, { medicationId: 'paracetamol', kind: 'asNeeded', slotId: null }),
    ),
  ]);

  await putMeasure(tx, 'Knee bend', [
    [march(3), 60],
    [march(30), 118],
  ]);
  await importHealthDays(
    tx,
    marchDays(2, 6).map((date) => ({ ...emptyHealthDay(date), steps: 6000 })),
  );
}

export const WHOLE_YEAR = lastDays(365, march(31));
const filled = (text: string, length: number) => text.repeat(length).slice(0, length).trim();
const LONG_TEXTS = [
  `${AWKWARD_TEXT} `,
  'WOMWM ',
  '膝が痛い',
  'Широкие мышцы ',
  'Seated hamstring curl ',
  'ألم في الركبة ',
  'x',
];
const longText = (label: string, index: number, length: number) =>
  filled(`${label}${index} ${filled(LONG_TEXTS[index % LONG_TEXTS.length]!, length)}`, length);

/** 30 exercises, 15 medicines, every front region, and names and notes at their limits in wide scripts. */
export async function seedWorstCase(tx: Tx) {
  const dates = eachDate(WHOLE_YEAR);
  const start = WHOLE_YEAR.from;
  const times = (count: number) => Array.from({ length: count }, (_, index) => index);
  await saveProfile(tx, { name: longText('Name', 0, 120), birthDate: '1950-12-28' });
  for (const index of times(3))
    await putCondition(tx, { id: `c${index}`, title: longText('Condition', index, 120), startDate: start });
  for (const index of times(8))
    await saveQuestion(tx, { text: longText('Question', index, 300), askedOn: null, answer: null });
  for (const index of times(3))
    await putAppointment(
      tx,
      dates[index * 100]!,
      longText('Record', index, 120),
      longText('Letter', index, 5000),
    );

  await putCheckIns(
    tx,
    dates.map((date, day) => ({
      date,
      pain: (day * 7) % 11,
      stiffness: 10,
      sleep: day % 11,
      energy: 0,
      mood: 5,
      flare: day % 50 === 0,
      note: day % 30 === 0 ? longText('Note', day / 30, 1000) : null,
    })),
  );
  await putCheckIns(tx, [{ date: dates[1]!, note: filled('line\n', 1000) }]);
  await putMarks(
    tx,
    REGIONS_IN_VIEW.front.flatMap((region, index) =>
      times(3).map((day) => ({
        date: dates[index + day]!,
        region,
        intensity: index % 11,
        kind: 'burning' as const,
      })),
    ),
  );

  const programId = await saveProgram(tx, { name: 'Everything', startDate: start });
  for (const index of times(30)) {
    const withLoad = (load: number) =>
      prescribed({ sets: amountOf(3), reps: amountOf(10, 15), side: 'each', load: kilos(load) });
    const id = await putExercise(tx, programId, longText('Exercise', index, index % 2 ? 120 : 24), {
      [start]: withLoad(10),
      [dates[10 + 11 * index]!]: withLoad(12.5),
    });
    await putSessions(tx, id, dates.slice(0, index + 1), { painDuring: index % 11 });
  }
  for (const index of times(15)) {
    const changes = {
      [`${addDays(start, 20 * index + 5)} 00:00`]: regimenAt(['08:00'], longText('Dose', index, 60)),
    };
    const fields = {
      id: `m${index}`,
      name: longText('Medicine', index, index % 2 ? 120 : 24),
      startDate: start,
      changes,
    };
    await putMedication(tx, planOf(regimenAt(['08:00', '20:00']), fields));
    await tx.putAll(
      tables.doseEntries,
      dates.slice(0, 5).map((date) => entryOf(`${date} 08:00`, { medicationId: fields.id })),
    );
  }
  for (const index of times(5))
    await putMeasure(tx, longText('Measure', index, 120), [
      [start, -999_999.5],
      [WHOLE_YEAR.to, 1_000_000],
    ]);
  await importHealthDays(
    tx,
    dates.map((date, day) => ({
      date,
      steps: 100 * day,
      activeMin: 30,
      restingHr: 60 + (day % 9),
      sleepHours: 7.5,
      walkingSpeed: 1.25,
    })),
  );
}
