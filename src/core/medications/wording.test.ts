import { planOf, regimenAt } from '@test/medications';
import { at, british } from '@test/time';
import {
  doseScheduleInWords,
  doseSteps,
  medicationChanges,
  regimenInWords,
  timeSinceInWords,
  type Regimen,
} from '.';

const unequal: Regimen = {
  asNeeded: false,
  repeat: { kind: 'daily' },
  slots: [
    { id: '1', time: '08:00', dose: '10 mg', units: 1 },
    { id: '2', time: '20:00', dose: '5 mg', units: 1 },
  ],
};

test.each<[Regimen, string, string]>([
  [regimenAt(['08:00', '20:00']), '250 mg twice daily', 'Twice daily · 08:00, 20:00'],
  [unequal, '10 mg at 08:00, 5 mg at 20:00, daily', 'Twice daily · 10 mg at 08:00, 5 mg at 20:00'],
  [
    regimenAt(['09:00'], '1 ml', { kind: 'weekdays', weekdays: [1] }),
    '1 ml every Monday',
    'Every Monday · 09:00',
  ],
  [
    regimenAt(['09:00'], '1 ml', { kind: 'weekdays', weekdays: [0, 3, 1] }),
    '1 ml every Mon, Wed and Sun',
    'Every Mon, Wed and Sun · 09:00',
  ],
  [
    regimenAt(['09:00'], '1 ml', { kind: 'interval', everyDays: 14, anchor: '2026-03-02' }),
    '1 ml every 2 weeks',
    'Every 2 weeks · 09:00',
  ],
  [{ asNeeded: true, dose: '1 g', units: 2 }, '1 g as needed', 'As needed'],
])('a regimen in words: %#', (regimen, withDose, schedule) => {
  expect([regimenInWords(regimen, british), doseScheduleInWords(regimen, british)]).toEqual([
    withDose,
    schedule,
  ]);
});

test('a taper reads as dated steps and changes, leaving out a mere change of time', () => {
  const plan = planOf(regimenAt(['08:00', '20:00'], '10 mg'), {
    name: 'Prednisolone',
    endDate: '2026-03-14',
    changes: {
      '2026-03-05 00:00': regimenAt(['08:00', '20:00'], '5 mg'),
      '2026-03-08 00:00': regimenAt(['08:00'], '5 mg'),
      '2026-03-10 09:00': regimenAt(['09:30'], '5 mg'),
    },
    interruptions: [{ kind: 'pause', startsAt: '2026-03-11 00:00', endsAt: '2026-03-12 00:00' }],
  });
  expect(doseSteps(plan).map(({ from, to }) => `${from.slice(8)}-${to?.slice(8)}`)).toEqual([
    '02-04',
    '05-07',
    '08-09',
    '10-14',
  ]);
  const changes = medicationChanges([plan], { from: '2026-03-01', to: '2026-03-31' }, british);
  expect(changes.map(({ date, text }) => `${british.day(date)}: ${text}`)).toEqual([
    '2 Mar: Prednisolone 10 mg started',
    '5 Mar: Prednisolone 10 mg to 5 mg',
    '8 Mar: Prednisolone 5 mg twice daily to 5 mg daily',
    '11 Mar: Prednisolone paused',
    '12 Mar: Prednisolone resumed',
    '14 Mar: Prednisolone ended',
  ]);
});

test('the time since a dose is never rounded up', () => {
  const since = (written: string) => timeSinceInWords(at('2026-03-02 08:00') + 1, at(written));
  expect(['2026-03-02 08:01', '2026-03-02 12:00'].map(since)).toEqual(['just now', '3 h 59 min ago']);
});

describe('the history names only what changed anything', () => {
  const stop = (startsAt: string) => ({ kind: 'stop' as const, startsAt, endsAt: null });
  const pause = (from: string, until: string) => ({
    kind: 'pause' as const,
    startsAt: `2026-03-${from} 00:00`,
    endsAt: `2026-03-${until} 00:00`,
  });

  test.each([
    [
      'deleted after its last day',
      { endDate: '2026-03-10', interruptions: [stop('2026-04-20 09:00')] },
      ['02 started', '10 ended'],
    ],
    ['deleted before it began', { interruptions: [stop('2026-03-01 09:00')] }, []],
    [
      'stopped during a pause',
      { interruptions: [pause('10', '20'), pause('25', '28'), stop('2026-03-15 09:00')] },
      ['02 started', '10 paused', '15 stopped'],
    ],
    [
      'ending during a pause',
      { endDate: '2026-03-15', interruptions: [pause('10', '20')] },
      ['02 started', '10 paused', '15 ended'],
    ],
  ])('of a medicine %s', (_, fields, expected) => {
    const changes = medicationChanges(
      [planOf(regimenAt(['08:00']), fields)],
      { from: '2026-01-01', to: '2026-12-31' },
      british,
    );
    expect(changes.map(({ date, kind }) => `${date.slice(8)} ${kind}`)).toEqual(expected);
  });
});
