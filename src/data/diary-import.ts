import { changesFrom, type DayChange, type DiaryEntry } from '@/core/import';
import { checkIns } from './schema';
import { isAmong, type Db, type Tx } from './store';

export async function readDiaryChanges(db: Db, diary: readonly DiaryEntry[]): Promise<DayChange[]> {
  const dates = diary.map(({ date }) => date);
  return changesFrom(diary, await db.select().from(checkIns).where(isAmong(checkIns.id, dates)));
}

/** Fills what is unanswered, and replaces entered answers only when told to. Gives the number of days written. */
export async function importDiary(
  tx: Tx,
  diary: readonly DiaryEntry[],
  onClash: 'keep' | 'replace',
): Promise<number> {
  const patches = (await readDiaryChanges(tx, diary)).flatMap(({ date, fills, clashes }) => {
    const replacements = onClash === 'replace' ? clashes : null;
    return fills || replacements ? [{ id: date, date, ...fills, ...replacements }] : [];
  });
  await tx.putAll(checkIns, patches);
  return patches.length;
}
