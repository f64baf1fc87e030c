import { planOf, regimenAt } from '@test/medications';
import { march } from '@test/programs';
import {
  putAppointment,
  putCheckIns,
  putCondition,
  putMarks,
  putMedication,
  reportOf,
  seedThirtyDays,
  storeWith,
  THIRTY_DAYS,
} from '@test/report';
import type { Program } from '@/core/exercises';
import { planTime } from '@/core/medications';
import {
  PART_NAMES,
  paperFor,
  rangeProblem,
  REPORT_PARTS,
  savedReportPath,
  type ReportPart,
} from '@/core/report';
import { seedDemo } from './demo';
import { readPrograms } from './exercises';
import { changeReportChoices, deleteReport, keepReport, readReportSetup, readSavedReports } from './reports';
import { medicationInterruptions, programPauses } from './schema';
import type { Tx } from './store';

const NOW = '2026-04-01 09:00';
const wordsOf = ({ html }: { html: string }) =>
  html
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<\/?b>/g, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

describe('the period', () => {
  const setupWith = async (...appointments: string[]) => {
    const { store } = await storeWith(NOW, async (tx) => {
      for (const date of appointments) await putAppointment(tx, date);
    });
    return store.read(readReportSetup);
  };

  test('starts at the last appointment, not at today’s or the next', async () => {
    expect(await setupWith(march(4), march(18), '2026-04-01', '2026-04-15')).toMatchObject({
      period: 'sinceAppointment',
      range: { from: march(18), to: '2026-04-01' },
    });
  });

  test.each([[[]], [['2025-04-01']]])('is 30 days with no appointment within a year: %j', async (dates) => {
    expect(await setupWith(...dates)).toMatchObject({
      period: '30',
      periods: ['7', '30', '90'],
      range: { from: march(3) },
    });
  });

  test('of 7 days on 8 March is 2 to 8 March, and is remembered', async () => {
    const { store } = await storeWith('2026-03-08 09:00', (tx) =>
      changeReportChoices(tx, () => ({ period: '7' })),
    );
    expect((await store.read(readReportSetup)).range).toEqual({ from: march(2), to: march(8) });
  });

  test.each([
    ['2026-01-01', '2026-12-31', null],
    ['2026-01-01', '2027-01-01', 'A report covers at most 365 days, and these dates cover 366.'],
    ['2026-03-09', '2026-03-02', 'The last day cannot be before the first.'],
    ['2027-01-01', '2027-02-02', 'A report cannot go past today.'],
  ])('%s to %s', (from, to, problem) => {
    expect(rangeProblem({ from, to }, '2027-02-01')).toBe(problem);
  });
});

describe('a part that is left out', () => {
  const TRACES: Record<ReportPart, RegExp> = {
    identity: /Sam|1994/,
    questions: /cycle/,
    symptoms: /flare|mood|4\.3|easing/i,
    bodyMap: /hip/i,
    adherence: /Squats|Knee rehab|81%/,
    medications: /Naproxen|Paracetamol|needed|dose/i,
    progress: /Knee bend/,
    records: /Wound check|brace|appointment/i,
    activity: /Steps/,
    notes: /easing|brace/,
  };

  test.each(REPORT_PARTS)('leaves no trace, and is listed: %s', async (part) => {
    const { store } = await storeWith(NOW, seedThirtyDays);
    expect(wordsOf(await reportOf(store, null, []))).toMatch(TRACES[part]);
    const without = await reportOf(store, null, [part]);
    const spoken = [...without.html.matchAll(/aria-label="([^"]*)"/g)].map(([, label]) => label);
    expect([wordsOf(without), without.title, ...spoken].join(' ')).not.toMatch(TRACES[part]);
    expect(wordsOf(without)).toContain(`Not included: ${PART_NAMES[part]}.`);
  });

  test('is the notes, until they are asked for', async () => {
    const { store } = await storeWith(NOW, seedThirtyDays);
    expect(wordsOf(await reportOf(store, THIRTY_DAYS))).toContain('Not included: private notes.');
  });

  test('is activity when there is no health data', async () => {
    const { store } = await storeWith(NOW, async () => {});
    expect(wordsOf(await reportOf(store, null))).toContain(
      'Not included: private notes, activity (no health data).',
    );
  });
});

test('a report for one condition leaves the other out and says so', async () => {
  const { store } = await storeWith(NOW, async (tx) => {
    await putCondition(tx, { id: 'heel', title: 'Tendinopathy', regions: ['left-achilles'] });
    await putCondition(tx, { id: 'other', title: 'Hip bursitis', regions: ['left-hip'] });
    await putMarks(tx, [
      { date: march(9), view: 'back', region: 'left-achilles', intensity: 1 },
      { date: march(9), region: 'left-hip', intensity: 7 },
    ]);
    await changeReportChoices(tx, () => ({ conditionId: 'heel' }));
  });
  const words = wordsOf(await reportOf(store, THIRTY_DAYS));
  expect(words).toContain('LEFT Achilles, Tendinopathy');
  expect(words).not.toMatch(/hip/i);
  expect(words).toContain('other conditions and their exercises, marks on 1 other body region');
});

describe('a plan’s wording', () => {
  const wordsWith = async (edit: (tx: Tx) => Promise<unknown>) => {
    const { store } = await storeWith(NOW, async (tx) => {
      await seedThirtyDays(tx);
      await edit(tx);
    });
    return wordsOf(await reportOf(store, THIRTY_DAYS)).replace(/&nbsp;/g, ' ');
  };

  test('ends a medicine’s pause on the day before it resumed', async () => {
    const [startsAt, endsAt] = [planTime(march(10)), planTime(march(15))];
    const pause = { id: 'p', medicationId: 'paracetamol', kind: 'pause' as const, startsAt, endsAt };
    expect(await wordsWith((tx) => tx.put(medicationInterruptions, pause))).toContain(
      'paused 10 Mar – 14 Mar',
    );
  });

  test('does not call a new time of day a change of dose', async () => {
    const changes = { [`${march(20)} 00:00`]: regimenAt(['10:00'], '5 mg') };
    const plan = planOf(regimenAt(['08:00'], '5 mg'), { id: 'moved', name: 'Ramipril', changes });
    const words = await wordsWith((tx) => putMedication(tx, plan));
    expect(words.match(/Ramipril(?! 5 mg started).{0,14}/g)).toEqual(['Ramipril 5 mg daily 0%']);
  });

  test('gives no start to a dose that began before the period, and keeps a change on its first day', async () => {
    const changes = Object.fromEntries(
      [
        [5, '20 mg'],
        [10, '10 mg'],
        [20, '5 mg'],
      ].map(([day, dose]) => [`${march(+day!)} 00:00`, regimenAt(['08:00'], `${dose}`)]),
    );
    const plan = planOf(regimenAt(['08:00'], '40 mg'), { name: 'Prednisolone', changes });
    const { store } = await storeWith(NOW, (tx) => putMedication(tx, plan));
    const from = async (day: number) => wordsOf(await reportOf(store, { from: march(day), to: march(31) }));
    expect(await from(12)).toContain('Prednisolone until 19 Mar 10 mg daily Prednisolone from 20 Mar 5 mg');
    expect(await from(10)).toContain('Prednisolone 10 Mar – 19 Mar 10 mg daily');
    expect(await from(10)).toContain('Prednisolone 20 mg to 10 mg');
  });

  test('says until when an archived program’s exercises ran', async () => {
    const words = await wordsWith(async (tx) => {
      const [{ id: programId }] = (await readPrograms(tx)) as [Program];
      await tx.put(programPauses, { id: 'a', programId, kind: 'archive', from: march(31) });
    });
    expect(words).toContain('Ankle pumps 20 reps Daily · until 30 Mar');
  });
});

test('two entries in a fortnight are too few to compare', async () => {
  const { store } = await storeWith(NOW, (tx) =>
    putCheckIns(tx, [
      { date: march(2), pain: 7 },
      { date: march(15), pain: 3 },
    ]),
  );
  expect(wordsOf(await reportOf(store, { from: march(2), to: march(15) }))).toContain(
    'Pain, mean (10 = worst) too few entries to compare',
  );
});

test('the person’s text never becomes a tag', async () => {
  const { store } = await storeWith(NOW, (tx) => putCondition(tx, { id: 'c', title: '<img src="x"> & co' }));
  const { html } = await reportOf(store, null);
  expect(html).toContain('&lt;img src=&quot;x&quot;&gt; &amp; co');
  expect(html).not.toContain('<img');
});

test('no text interprets a trend', async () => {
  const { store } = await storeWith('2026-04-27 08:05', async () => {});
  await seedDemo(store);
  const words = wordsOf(await reportOf(store, { from: march(2), to: '2026-04-27' }));
  expect(words).toContain('Other scores');
  expect(words).not.toMatch(
    /improv|worsen|better|worse\b|progressing|on track|should|normal|significant|[↑↓]/i,
  );
});

test('the paper follows the region', () => {
  expect(['en-US', 'fr-CA', 'en-GB', 'de', 'ca-ES'].map((tag) => paperFor(tag).name)).toEqual([
    'Letter',
    'Letter',
    'A4',
    'A4',
    'A4',
  ]);
});

test('a report shared twice is kept once, and deleting it removes its file', async () => {
  const services = await storeWith(NOW, seedThirtyDays);
  const { store, files } = services;
  const report = await reportOf(store, THIRTY_DAYS);
  await keepReport(services, report, Uint8Array.of(1));
  await keepReport(services, report, Uint8Array.of(1));

  const kept = await store.read(readSavedReports);
  expect(kept).toMatchObject([
    { ...THIRTY_DAYS, title: 'Recovery report 2026-03-02 to 2026-03-31 Sam Example' },
  ]);
  expect(await files.read(savedReportPath(kept[0]!.id))).toEqual(Uint8Array.of(1));

  await deleteReport(services, kept[0]!.id);
  expect([await store.read(readSavedReports), await files.list('reports')]).toEqual([[], []]);
});
