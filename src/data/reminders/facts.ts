import { and, gt, gte, isNotNull } from 'drizzle-orm';
import { hasAnswer } from '@/core/check-ins';
import { reminderDates, type RemindedAppointment, type ReminderFacts } from '@/core/reminders';
import { addDays, DAY_MS, type LocalDate } from '@/core/time';
import { readExerciseLog } from '../exercises';
import { readCurrentPlans, readDoseEntries, readSupplies } from '../medications';
import { checkIns, records } from '../schema';
import type { Db } from '../store';
import { reminderPreferences, snoozes } from './settings';

async function readAppointments(db: Db): Promise<RemindedAppointment[]> {
  const { now, today } = db.moment;
  // The date is there for its index; a record's own zone may be a day behind.
  const upcoming = and(
    gte(records.date, addDays(today, -2)),
    gt(records.at, now - DAY_MS),
    isNotNull(records.reminderMin),
  );
  const rows = await db.select().from(records).where(upcoming);
  return rows.map((record) => ({ ...record, reminderMin: record.reminderMin ?? 0 }));
}

async function readCheckInDates(db: Db): Promise<LocalDate[]> {
  const rows = await db.select().from(checkIns).where(gte(checkIns.date, db.moment.today));
  return rows.filter(hasAnswer).map(({ date }) => date);
}

/** It reads only rows near today, so its cost doesn't grow with the years. */
export async function readReminderFacts(db: Db): Promise<ReminderFacts> {
  const dates = reminderDates(db.moment.today);
  const preferences = await reminderPreferences.read(db);
  const medications = await readCurrentPlans(db);
  const { plans, entries } = await readExerciseLog(db, dates.routine);
  return {
    medications,
    doseEntries: await readDoseEntries(db, dates.doses),
    supplies: preferences.supplyOn ? await readSupplies(db, medications) : [],
    exercises: plans,
    sessionEntries: entries,
    checkInDates: preferences.checkInTime ? await readCheckInDates(db) : [],
    appointments: await readAppointments(db),
    snoozes: await snoozes.read(db),
    preferences,
  };
}
