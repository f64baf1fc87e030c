import { isNotNull } from 'drizzle-orm';
import type { Note } from '@/core/search';
import { byDate, wallClockAt } from '@/core/time';
import { joinDetails } from '@/core/wording';
import { readDoseNotes } from './medications';
import { checkIns, milestones, questions, records } from './schema';
import type { Db } from './store';

const ALWAYS = { from: '0000-01-01', to: '9999-12-31' };

/** All that the person wrote, latest first. It is searched in memory, since SQLite folds only ASCII letters. */
export async function readNotes(db: Db): Promise<Note[]> {
  const ofCheckIns = await db
    .select({ date: checkIns.date, text: checkIns.note })
    .from(checkIns)
    .where(isNotNull(checkIns.note));
  const ofDoses = await readDoseNotes(db, ALWAYS);
  const ofRecords = await db.select().from(records);
  const ofQuestions = await db.select().from(questions);
  const ofMilestones = await db.select().from(milestones);
  const note = (kind: Note['kind'], id: string, date: string, subject: string, text: string): Note => ({
    kind,
    id,
    date,
    subject,
    text,
  });
  return [
    ...ofCheckIns.map(({ date, text }) => note('checkIn', date, date, 'Check-in', text ?? '')),
    ...ofDoses.map(({ id, date, name, text }) => note('dose', id, date, name, text)),
    ...ofRecords.map(({ id, date, title, place, notes }) =>
      note('record', id, date, title, joinDetails(place, notes)),
    ),
    ...ofQuestions.map(({ id, text, answer, askedOn, addedAt }) =>
      note(
        'question',
        id,
        askedOn ?? wallClockAt(addedAt, db.moment.zone).date,
        'Question',
        joinDetails(text, answer),
      ),
    ),
    ...ofMilestones.map(({ id, date, title }) => note('milestone', id, date, 'Milestone', title)),
  ].sort((a, b) => byDate(b, a));
}
