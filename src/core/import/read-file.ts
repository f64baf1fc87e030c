import { Refusal } from '../wording';
import {
  EXPORT_LIMIT_BYTES,
  EXPORT_TOO_LARGE,
  isHealthExport,
  readHealthExport,
  type HealthExport,
} from './apple-health/read-export';
import { ByteStream } from './byte-stream';
import { readDiaryTable, type DiaryTable } from './diary/table';
import { expectZipEnd, isZip, zipEntries } from './zip';

const DIARY_LIMIT_BYTES = 20 * 1024 ** 2;
const HEAD_BYTES = 65_536;
const BACKUP_ENTRY = /(^|\/)recovery-tracker\.json$/;
const WORKBOOK_ENTRY = /^(xl\/|Index\/.*\.iwa$|content\.xml$)/;
/** macOS adds a `._` twin for each file that it zips. */
const XML_ENTRY = /(^|\/)(?!\._)[^/]*\.xml$/i;
const SAVE_AS_CSV = 'In your spreadsheet, save the diary as “CSV UTF-8” and choose that file.';

export type ImportFile =
  ({ kind: 'health' } & HealthExport) | { kind: 'diary'; table: DiaryTable } | { kind: 'backup' };

export interface FileToImport {
  size: number;
  chunks(): AsyncIterable<Uint8Array>;
}

async function readZip(stream: ByteStream): Promise<ImportFile> {
  for await (const entry of zipEntries(stream)) {
    if (BACKUP_ENTRY.test(entry.name)) return { kind: 'backup' };
    if (WORKBOOK_ENTRY.test(entry.name)) throw new Refusal(`This is a spreadsheet workbook. ${SAVE_AS_CSV}`);
    if (!XML_ENTRY.test(entry.name)) continue;
    if (!entry.isReadable) {
      throw new Refusal(
        'This zip file has a password or unusual compression. Unzip it and choose the XML file.',
      );
    }
    // The export's name is translated, so it is known by its content.
    if (!isHealthExport(await entry.preview())) continue;
    const health = await readHealthExport(entry.content());
    await expectZipEnd(stream);
    return { kind: 'health', ...health };
  }
  await expectZipEnd(stream);
  throw new Refusal(
    'This zip file holds no Apple Health export and no backup. If a diary is inside, unzip it and choose the CSV file.',
  );
}

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(
      `This file is not an Apple Health export, a backup or UTF-8 text. If it is a diary, save it from your spreadsheet as “CSV UTF-8”.`,
    );
  }
}

async function readStream(stream: ByteStream, size: number): Promise<ImportFile> {
  const head = await stream.peek(HEAD_BYTES);
  if (head.length === 0) throw new Refusal('This file is empty.');
  if (size > EXPORT_LIMIT_BYTES) throw new Refusal(EXPORT_TOO_LARGE);
  if (isZip(head)) return readZip(stream);

  const opening = new TextDecoder().decode(head).trimStart();
  if (/^\{\s*"/.test(opening)) return { kind: 'backup' };
  if (opening.startsWith('<')) {
    if (isHealthExport(head)) return { kind: 'health', ...(await readHealthExport(stream.rest(HEAD_BYTES))) };
    throw new Refusal(
      'This is not the main file of an Apple Health export. Choose export.zip, or export.xml from it.',
    );
  }
  if (size > DIARY_LIMIT_BYTES) {
    throw new Refusal(
      'This file is not an Apple Health export or a backup, and a diary can be at most 20 MB.',
    );
  }
  return { kind: 'diary', table: readDiaryTable(textOf(await stream.take(DIARY_LIMIT_BYTES))) };
}

/** Recognises a file by its content, never its name, and reads it. Throws a Refusal that says what is wrong. */
export async function readImportFile(file: FileToImport): Promise<ImportFile> {
  const stream = new ByteStream(file.chunks());
  try {
    return await readStream(stream, file.size);
  } finally {
    await stream.close();
  }
}
