import type { Planner } from '@/core/reminders';
import { liveSixtyDays } from '@test/reminders/simulation/life';
import { Fault, type FaultKind } from '@test/reminders/simulation/oracle';

type Breakage = (planner: Planner) => Planner;
let mockBreakage: Breakage | null = null;

jest.mock('@/core/reminders/planner', () => {
  const { planAlerts } = jest.requireActual('@/core/reminders/planner');
  return { planAlerts: (input, device) => (mockBreakage?.(planAlerts) ?? planAlerts)(input, device) };
});

const [BATCHES, LIVES_IN_A_BATCH] = process.env.LONG_TESTS === '1' ? [25, 20] : [1, 4];
const seedsFrom = (first: number, count: number) =>
  Array.from({ length: count }, (_, index) => first + index);

afterEach(() => {
  mockBreakage = null;
});

test.each(seedsFrom(0, BATCHES))(
  'sixty-day lives, batch %i: no alert for a dose that is not due, no duplicate, no silence without notice',
  async (batch) => {
    const total = { checked: 0, excused: 0, notices: 0, snoozes: 0 };
    for (const seed of seedsFrom(batch * LIVES_IN_A_BATCH, LIVES_IN_A_BATCH)) {
      const tally = await liveSixtyDays(seed).catch((cause: unknown) => {
        throw new Error(`Life ${seed}: ${cause}`, { cause });
      });
      for (const key of Object.keys(total)) total[key] += tally[key];
    }
    // The lives must be eventful, and the excuses rare, for the silence above to mean anything.
    expect(total.checked).toBeGreaterThan(100 * LIVES_IN_A_BATCH);
    expect(total.excused).toBeLessThan(total.checked / 5);
    expect(Math.min(total.notices, total.snoozes)).toBeGreaterThan(0);
  },
  600_000,
);

const keepingOnly =
  (keep: (alert: ReturnType<Planner>['alerts'][number]) => boolean): Breakage =>
  (plan) =>
  (input, device) => {
    const planned = plan(input, device);
    return { ...planned, alerts: planned.alerts.filter(keep) };
  };

const withPlans =
  (change: (plan: Parameters<Planner>[0]['medications'][number]) => typeof plan): Breakage =>
  (plan) =>
  (input, device) =>
    plan({ ...input, medications: input.medications.map(change) }, device);

const BROKEN_PLANNERS: [string, FaultKind, Breakage][] = [
  ['ignores answers', 'not due', (plan) => (input, device) => plan({ ...input, doseEntries: [] }, device)],
  ['ignores pauses and stops', 'not due', withPlans((plan) => ({ ...plan, interruptions: [] }))],
  [
    'ignores last days',
    'not due',
    withPlans((plan) => ({ ...plan, medication: { ...plan.medication, endDate: null } })),
  ],
  ['gives no notice', 'silence', keepingOnly(({ kind }) => kind !== 'notice')],
  ['forgets snoozes', 'silence', keepingOnly(({ kind }) => kind !== 'snooze')],
  [
    'uses the whole iOS queue',
    'over the limit',
    (plan) => (input, device) => plan(input, { ...device, limit: device.limit + 4 }),
  ],
  [
    'queues each daily alert twice',
    'duplicate',
    (plan) => (input, device) => {
      const planned = plan(input, { ...device, limit: 40 });
      const copies = planned.alerts
        .filter(({ repeats }) => repeats)
        .map((alert) => ({ ...alert, id: `${alert.id} again` }));
      return { ...planned, alerts: [...planned.alerts, ...copies] };
    },
  ],
  [
    'puts the wrong slot in its alerts',
    'wrong dose marked',
    (plan) => (input, device) => {
      const planned = plan(input, device);
      const alerts = planned.alerts.map((alert) =>
        alert.repeats ? alert : { ...alert, doses: alert.doses.map((dose) => ({ ...dose, slotId: '1' })) },
      );
      return { ...planned, alerts };
    },
  ],
];

test.each(BROKEN_PLANNERS)('a planner that %s is caught: %s', async (_, kind, breakage) => {
  mockBreakage = breakage;
  const kindsFound = new Set<FaultKind>();
  for (let seed = 0; seed < 20 && !kindsFound.has(kind); seed++) {
    await liveSixtyDays(seed).catch((error: unknown) => {
      if (!(error instanceof Fault)) throw error;
      kindsFound.add(error.kind);
    });
  }
  expect(kindsFound).toContain(kind);
});
