import type { MedicationPlan } from '@/core/medications';
import type { AlertPress, ReminderPreferences } from '@/core/reminders';
import { wallClockAt } from '@/core/time';
import { readDoseEntries } from '@/data/medications';
import { reminderPreferences } from '@/data/reminders';
import { medicationInterruptions, medications, medicationVersions } from '@/data/schema';
import type { Tx } from '@/data/store';
import { handlePress, type PressOutcome } from '@/features/reminders/presses';
import { createReconciler } from '@/features/reminders/reconciler';
import { createPhoneAlertCenter } from '@/platform/notifications/phone';
import { registerAndroidPressTask } from '@/platform/notifications/phone-presses';
import { testServices } from '../services';
import { at, british } from '../time';
import { phone, type Ring } from './fake-phone';

export const SYSTEMS = ['ios', 'android'] as const;
export type System = (typeof SYSTEMS)[number];
export type RemindingPhone = Awaited<ReturnType<typeof remindingPhone>>;

export async function putPlan(tx: Tx, { medication, versions, interruptions }: MedicationPlan) {
  const ownId = <Row extends { id: string }>(row: Row) => ({ ...row, id: `${medication.id}:${row.id}` });
  await tx.put(medications, medication);
  await tx.putAll(medicationVersions, versions.map(ownId));
  await tx.putAll(medicationInterruptions, interruptions.map(ownId));
}

/** The real planner, reconciler, adapter and database on a fake phone, with no screens. The app starts out open. */
export async function remindingPhone(system: System, startsAt = '2026-03-02 07:00', settings = {}) {
  const { store, clock, database } = await testServices(startsAt);
  phone.reset(system, clock, { permission: 'granted', ...settings });
  const outcomes: PressOutcome[] = [];
  const handling: Promise<void>[] = [];

  async function startProcess() {
    const center = createPhoneAlertCenter(system, async () => {});
    const parts = { store, clock, center, formats: () => british };
    const reconciler = createReconciler(parts);
    const onPress = async (press: AlertPress) => {
      const outcome = await handlePress(press, reconciler, parts);
      if (outcome) outcomes.push(outcome);
    };
    if (system === 'android') await registerAndroidPressTask(onPress);
    return { center, reconciler, onPress, hasScreen: false };
  }

  let process: Awaited<ReturnType<typeof startProcess>> | null = null;
  const running = async () => (process ??= await startProcess());

  async function settle() {
    await Promise.all(handling.splice(0));
    const problem = process?.reconciler.status()?.problem;
    if (problem) throw new Error(problem);
  }

  const app = {
    store,
    clock,
    database,
    outcomes,
    reconciler: () => process!.reconciler,

    async open() {
      const current = await running();
      phone.isInForeground = true;
      if (current.hasScreen) await current.reconciler.refresh();
      else {
        current.hasScreen = true;
        current.center.onPress((press) => void handling.push(current.onPress(press)));
        await current.reconciler.refreshAtLaunch();
      }
      await settle();
    },

    /** The app leaves the screen, and by default its process ends. */
    close(how: 'background' | 'killApp' | 'reboot' | 'forceStop' = 'killApp') {
      phone.isInForeground = false;
      if (how === 'background') return;
      phone[how]();
      process = null;
    },

    /** Saves something in the app, which is opened if need be. */
    async save<Value>(work: (tx: Tx) => Promise<Value>) {
      if (!phone.isInForeground) await app.open();
      const saved = await store.write(work);
      await app.reconciler().refreshIfDataChanged();
      await settle();
      return saved;
    },

    add: (...plans: MedicationPlan[]) =>
      app.save(async (tx) => {
        for (const plan of plans) await putPlan(tx, plan);
      }),

    prefer: (fields: Partial<ReminderPreferences>) =>
      app.save(async (tx) =>
        reminderPreferences.write(tx, { ...(await reminderPreferences.read(tx)), ...fields }),
      ),

    async press(ring: Ring, action?: 'taken' | 'snooze') {
      const opensApp = await phone.press(ring, action, async () => void (await running()));
      await (opensApp ? app.open() : settle());
    },

    flyTo(zone: string) {
      const now = clock.now();
      clock.set(startsAt, zone);
      clock.advance(now - clock.now());
      phone.zoneChanged();
    },

    /** Lets time pass until a time on the phone's own clock, and gives what rang. */
    runUntil: (written: string) => phone.runUntil(at(written, clock.zone())),

    /** The same, as "03-02 08:00 Dose due at 08:00". */
    titlesUntil: (written: string) =>
      app.runUntil(written).map(({ date, request }) => {
        const wall = wallClockAt(date, clock.zone());
        return `${wall.date.slice(5)} ${wall.time} ${request.content.title}`;
      }),

    entries: () => store.read((db) => readDoseEntries(db, { from: '2026-01-01', to: '2027-12-31' })),
  };

  await app.open();
  return app;
}
