import { eq } from 'drizzle-orm';
import {
  datesListedOn,
  doseHistory,
  dosesListedOn,
  isAsNeededOn,
  lastDayOfPlan,
  scheduledDoses,
  unscheduledDoses,
  zoneChoice,
  type Dose,
  type DoseTally,
  type LoggedDose,
  type MedicationPlan,
  type PastDose,
  type ScheduledDose,
  type Supply,
  type ZoneChoice,
} from '@/core/medications';
import { earlierOf, lastDays, type DateRange, type LocalDate, type Moment, type Zone } from '@/core/time';
import { doseEntries } from '../schema';
import type { Db } from '../store';
import {
  readDoseEntries,
  readDoseNote,
  readDoseNotes,
  readDoseTally,
  readRecentUse,
  type RecentUse,
} from './entries';
import { readCurrentPlans, readMedicationPlan, readPlansSince } from './plans';
import { readSupplies } from './supply';
import { lastDoseZone } from './zone';

const HISTORY_DAYS = 30;

export interface AsNeededUse extends RecentUse {
  plan: MedicationPlan;
}

function readAsNeededUses(db: Db, plans: MedicationPlan[], date: LocalDate): Promise<AsNeededUse[]> {
  const offered = plans.filter((plan) => isAsNeededOn(plan, date, db.moment));
  return Promise.all(
    offered.map(async (plan) => ({ plan, ...(await readRecentUse(db, plan.medication.id)) })),
  );
}

export interface DoseDay {
  /** The moment for which the states are right. */
  moment: Moment;
  plans: MedicationPlan[];
  scheduled: ScheduledDose[];
  unscheduled: LoggedDose[];
  asNeeded: AsNeededUse[];
  /** The rest is for Today only. */
  lowSupplies: Supply[];
  zoneChoice: ZoneChoice | null;
  lastZone: Zone | null;
}

export async function readDoseDay(db: Db, date: LocalDate): Promise<DoseDay> {
  const { moment } = db;
  const isToday = date === moment.today;
  const range = datesListedOn(date);
  const [plans, entries, lastZone] = await Promise.all([
    isToday ? readCurrentPlans(db) : readPlansSince(db, range.from),
    readDoseEntries(db, range),
    isToday ? lastDoseZone.read(db) : null,
  ]);
  const [asNeeded, supplies] = await Promise.all([
    readAsNeededUses(db, plans, date),
    isToday ? readSupplies(db, plans) : [],
  ]);
  return {
    moment,
    plans,
    scheduled: dosesListedOn(date, plans, entries, moment),
    unscheduled: unscheduledDoses(plans, entries, { from: date, to: date }),
    asNeeded,
    lowSupplies: supplies.filter(({ isLow }) => isLow),
    zoneChoice: zoneChoice(plans, lastZone, moment),
    lastZone,
  };
}

export interface MedicineCabinet {
  moment: Moment;
  /** The last seven days, with a tally for each medication that the person sees. */
  week: DoseTally;
  weekDoses: ScheduledDose[];
  history: PastDose[];
  asNeeded: AsNeededUse[];
  supplies: Supply[];
}

export async function readMedicineCabinet(db: Db): Promise<MedicineCabinet> {
  const { moment } = db;
  const range = lastDays(7, moment.today);
  const [plans, entries] = await Promise.all([readCurrentPlans(db), readDoseEntries(db, range)]);
  const [week, asNeeded, supplies] = await Promise.all([
    readDoseTally(db, range, plans),
    readAsNeededUses(db, plans, moment.today),
    readSupplies(db, plans),
  ]);
  return {
    moment,
    week,
    weekDoses: scheduledDoses(plans, entries, range, moment),
    history: doseHistory(plans, entries, range, moment),
    asNeeded,
    supplies,
  };
}

export interface DoseHistory {
  moment: Moment;
  plans: MedicationPlan[];
  tally: DoseTally;
  doses: PastDose[];
  /** By dose id. */
  notes: Map<string, string>;
}

async function readHistoryOf(db: Db, plans: MedicationPlan[], range: DateRange): Promise<DoseHistory> {
  return {
    moment: db.moment,
    plans,
    tally: await readDoseTally(db, range, plans),
    doses: doseHistory(plans, await readDoseEntries(db, range), range, db.moment),
    notes: new Map((await readDoseNotes(db, range)).map(({ id, text }) => [id, text])),
  };
}

/** The 30 days up to `lastDay`, of one medication or with null of all. By default they end with the last dose day. */
export async function readDoseHistory(
  db: Db,
  medicationId: string | null,
  lastDay: LocalDate | null,
): Promise<DoseHistory> {
  const { today } = db.moment;
  if (medicationId === null) {
    const range = lastDays(HISTORY_DAYS, lastDay ?? today);
    return readHistoryOf(db, await readPlansSince(db, range.from), range);
  }
  const plan = await readMedicationPlan(db, medicationId);
  const end = lastDay ?? earlierOf((plan && lastDayOfPlan(plan)) ?? today, today);
  return readHistoryOf(db, plan ? [plan] : [], lastDays(HISTORY_DAYS, end));
}

export interface MedicationDetail {
  plan: MedicationPlan;
  lastMonth: DoseHistory;
  asNeeded: AsNeededUse | null;
  supply: Supply | null;
}

export async function readMedicationDetail(db: Db, id: string): Promise<MedicationDetail | null> {
  const plan = await readMedicationPlan(db, id);
  if (!plan || plan.medication.hidden) return null;
  const { today } = db.moment;
  return {
    plan,
    lastMonth: await readHistoryOf(db, [plan], lastDays(HISTORY_DAYS, today)),
    asNeeded: (await readAsNeededUses(db, [plan], today))[0] ?? null,
    supply: (await readSupplies(db, [plan]))[0] ?? null,
  };
}

/** A scheduled dose has a date and a slot, a logged one an entry, and one not yet logged neither. */
export interface DoseAddress {
  medicationId: string;
  date?: LocalDate;
  slotId?: string;
  entryId?: string;
}

export interface DoseDetail {
  dose: Dose;
  note: string | null;
  countsSupply: boolean;
}

async function readDoseAt(
  db: Db,
  plan: MedicationPlan,
  { date, slotId, entryId }: DoseAddress,
): Promise<Dose | null> {
  if (entryId) {
    const [entry] = await db.select().from(doseEntries).where(eq(doseEntries.id, entryId));
    return entry?.medicationId === plan.medication.id && entry.slotId === null ? { plan, entry } : null;
  }
  if (!slotId) return { plan, entry: null };
  if (!date) return null;
  const day = { from: date, to: date };
  const doses = scheduledDoses([plan], await readDoseEntries(db, day), day, db.moment);
  return doses.find((dose) => dose.slotId === slotId) ?? null;
}

export async function readDoseDetail(db: Db, address: DoseAddress): Promise<DoseDetail | null> {
  const plan = await readMedicationPlan(db, address.medicationId);
  const dose = plan && (await readDoseAt(db, plan, address));
  if (!dose) return null;
  const id = 'id' in dose ? dose.id : dose.entry?.id;
  return {
    dose,
    note: id ? await readDoseNote(db, id) : null,
    countsSupply: (await readSupplies(db, [plan])).length > 0,
  };
}
