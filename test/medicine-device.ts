import { percentText } from '@/core/adherence';
import {
  currentVersion,
  datesListedOn,
  doseAdherence,
  doseDraftOf,
  dosesListedOn,
  medicationDraftOf,
  scheduledDoses,
  type Dose,
  type DoseDraft,
  type MedicationDraft,
  type MedicationEdit,
} from '@/core/medications';
import { eachDate } from '@/core/time';
import {
  confirmDoses,
  readCurrentPlans,
  readDoseEntries,
  readDoseTally,
  readRecentUse,
  readSupplies,
  requirePlan,
  saveDose,
  saveMedication,
  type QuickAnswer,
} from '@/data/medications';
import { sendChanges, testServices } from './services';

export const MARCH = { from: '2026-03-01', to: '2026-03-31' };
export const timesAt = (...times: string[]) => ({
  times: times.map((time) => ({ time, dose: null, units: 1 })),
});

export async function device(id = '') {
  const { store, clock } = await testServices('2026-03-02 07:00');
  const app = {
    store,
    clock,
    id,
    async add(fields: Partial<MedicationDraft> = {}) {
      const { value } = await store.write((tx) =>
        saveMedication(
          tx,
          { ...medicationDraftOf(null, tx.moment), name: 'Naproxen', dose: '250 mg', ...fields },
          null,
        ),
      );
      app.id = value;
      return app;
    },
    /** Opens the form now and gives the function that saves it. */
    async openForm(purpose: MedicationEdit['purpose'] = 'details') {
      const { edit, draft } = await store.read(async (db) => {
        const plan = await requirePlan(db, app.id);
        const opened = purpose === 'details' ? currentVersion(plan, db.moment) : plan.versions.at(-1)!;
        return {
          edit: { plan, opened, purpose },
          draft: medicationDraftOf({ plan, opened, purpose }, db.moment),
        };
      });
      return (fields: Partial<MedicationDraft>) =>
        store.write((tx) => saveMedication(tx, { ...draft, ...fields }, edit));
    },
    edit: async (fields: Partial<MedicationDraft>) => (await app.openForm())(fields),
    answer: (date: string, answer?: QuickAnswer, slotId = '1') =>
      store.write((tx) => confirmDoses(tx, [{ medicationId: app.id, date, slotId }], answer)),
    async takeEachMorning(from: string, to: string) {
      for (const date of eachDate({ from, to })) {
        clock.set(`${date} 08:00`);
        await app.answer(date);
      }
    },
    doses: (from: string, to = from) =>
      store.read(async (db) =>
        scheduledDoses(
          [await requirePlan(db, app.id)],
          await readDoseEntries(db, MARCH),
          { from, to },
          db.moment,
        ),
      ),
    today: () =>
      store.read(async (db) => {
        const { today } = db.moment;
        const entries = await readDoseEntries(db, datesListedOn(today));
        const doses = dosesListedOn(today, await readCurrentPlans(db), entries, db.moment);
        return doses.map(({ time, amount, state }) => `${time} ${amount} ${state}`);
      }),
    correct: (dose: Dose, fields: Partial<DoseDraft>) =>
      store.write((tx) => saveDose(tx, dose, { ...doseDraftOf(dose, null, tx.moment), ...fields })),
    entries: () => store.read((db) => readDoseEntries(db, MARCH)),
    tally: () => store.read((db) => readDoseTally(db, MARCH)),
    percent: async () => percentText(doseAdherence((await app.tally()).total)),
    recentUse: () => store.read((db) => readRecentUse(db, app.id)),
    supply: async () => (await store.read(readSupplies))[0],
  };
  return app;
}

export const taking = async (fields?: Partial<MedicationDraft>) => (await device()).add(fields);

export async function secondDevice(first: Awaited<ReturnType<typeof device>>) {
  const second = await device(first.id);
  await sendChanges(first.store, second.store);
  return second;
}
