import { createReadStream, statSync } from 'node:fs';
import { readDiary, readImportFile, type DiaryTable } from '@/core/import';
import { momentAt } from '@/core/time';
import { listInWords, Refusal } from '@/core/wording';

function inspectDiary(table: DiaryTable): object {
  const { today } = momentAt(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone);
  const diary = readDiary(table, { columns: {} }, today);
  const question = diary.columnQuestion ?? diary.orderQuestion?.text;
  if (question) throw new Refusal(question);
  if (diary.unusedColumns.length > 0) console.error(`Columns not read: ${listInWords(diary.unusedColumns)}.`);
  return {
    checkIns: diary.entries.map(({ flare, ...checkIn }) => checkIn),
    problems: diary.problems,
  };
}

/** What the Import screen would find in a file. */
export async function inspectImportFile(path: string): Promise<object> {
  const file = await readImportFile({ size: statSync(path).size, chunks: () => createReadStream(path) });
  if (file.kind === 'diary') return inspectDiary(file.table);
  if (file.kind === 'backup') {
    throw new Refusal('This is not a diary or a Health export. If it is a backup, restore it in the app.');
  }
  return file.problems.length > 0 ? { days: file.days, problems: file.problems } : { days: file.days };
}
