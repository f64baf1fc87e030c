import { concatBytes } from '@noble/hashes/utils.js';
import { JSONParser } from '@streamparser/json';
import * as v from 'valibot';
import { breathe, inBatches, type OnProgress } from '../batches';
import { HealthDaySchema } from '../health';
import { sizeInWords } from '../storage';
import { Refusal } from '../wording';
import {
  BACKUP_FORMAT,
  BACKUP_JSON_LIMIT_BYTES,
  BACKUP_VERSION,
  BackupRowSchema,
  type Backup,
  type Sha256,
} from './format';

const ROWS_PER_LINK = 1000;
const PARSED_AT_ONCE = 256 * 1024;
/** Browsers answer a small hash at once, so waiting for it gives the screen no turn. */
const LINKS_AT_ONCE = 5;

export const NOT_A_BACKUP = 'This file is not a backup or an export from this app.';
export const FROM_NEWER_VERSION =
  'This file was made by a newer version of the app. Update the app, then try again.';
export const ALTERED = 'This file was altered or damaged after it was made. Use an untouched copy.';

const HeaderSchema = v.looseObject({ format: v.literal(BACKUP_FORMAT), version: v.number() });
/** Its rows are checked later, a batch at a time. */
const LongListSchema = v.custom<unknown[]>(Array.isArray);
const BodySchema = v.object({
  exportedAt: v.pipe(v.string(), v.isoTimestamp()),
  tables: v.record(v.string(), LongListSchema),
  healthDays: LongListSchema,
  checksum: v.string(),
});

const encode = (text: string): Uint8Array<ArrayBuffer> =>
  new TextEncoder().encode(text) as Uint8Array<ArrayBuffer>;

/** Hashes values, not the file's bytes, so that other spacing or line ends do no harm. */
function createChecksum(
  sha256: Sha256,
  exportedAt: string,
): {
  add(name: string, rows: readonly unknown[]): Promise<Uint8Array>;
  value(): string;
} {
  let links = exportedAt;
  let count = 0;
  return {
    add: async (name, rows) => {
      const lines = encode(rows.map((row) => JSON.stringify(row)).join(',\n'));
      links = await sha256(concatBytes(encode(links + name), lines) as Uint8Array<ArrayBuffer>);
      if (++count % LINKS_AT_ONCE === 0) await breathe();
      return lines;
    },
    value: () => links,
  };
}

/** Plain JSON with one row on each line. */
export async function writeBackupJson(
  { exportedAt, tables, healthDays }: Backup,
  sha256: Sha256,
  onProgress?: OnProgress,
): Promise<Uint8Array> {
  const madeAt = new Date(exportedAt).toISOString();
  const checksum = createChecksum(sha256, madeAt);
  const parts: Uint8Array[] = [];
  const total = [...Object.values(tables), healthDays].reduce((sum, rows) => sum + rows.length, 0);
  let written = 0;
  const write = (text: string): void => void parts.push(encode(text));
  const writeList = async (name: string, rows: readonly unknown[]): Promise<void> => {
    write(`${JSON.stringify(name)}: [`);
    for (const [index, batch] of inBatches(rows, ROWS_PER_LINK).entries()) {
      write(index === 0 ? '\n' : ',\n');
      parts.push(await checksum.add(name, batch));
      onProgress?.((written += batch.length) / total);
    }
    write(rows.length > 0 ? '\n]' : ']');
  };

  write(
    `{\n"format": "${BACKUP_FORMAT}",\n"version": ${BACKUP_VERSION},\n"exportedAt": "${madeAt}",\n"tables": {`,
  );
  for (const [index, [name, rows]] of Object.entries(tables).entries()) {
    write(index === 0 ? '\n' : ',\n');
    await writeList(name, rows);
  }
  write('\n},\n');
  await writeList('healthDays', healthDays);
  write(`,\n"checksum": "${checksum.value()}"\n}\n`);
  return concatBytes(...parts);
}

/** Parses in pieces, because `JSON.parse` would freeze the screen on years of entries. */
async function parseInPieces(bytes: Uint8Array, onProgress?: OnProgress): Promise<unknown> {
  let parsed: unknown;
  const parser = new JSONParser({ paths: ['$'] });
  parser.onValue = ({ value }) => (parsed = value);
  const isOurs = new TextDecoder().decode(bytes.subarray(0, 200)).includes(BACKUP_FORMAT);
  for (let start = 0; start < bytes.length; start += PARSED_AT_ONCE) {
    onProgress?.(start / bytes.length);
    await breathe();
    try {
      parser.write(bytes.subarray(start, start + PARSED_AT_ONCE));
    } catch (cause) {
      throw new Refusal(isOurs ? ALTERED : NOT_A_BACKUP, { cause });
    }
  }
  if (parsed === undefined)
    throw new Refusal(isOurs ? 'This file is cut off before its end. Copy it again.' : NOT_A_BACKUP);
  return parsed;
}

export function refuseOversizedJson(bytes: number): void {
  if (bytes > BACKUP_JSON_LIMIT_BYTES) {
    throw new Refusal(
      `This file holds ${sizeInWords(bytes)} of entries, and the limit is ${sizeInWords(BACKUP_JSON_LIMIT_BYTES)}.`,
    );
  }
}

export async function readBackupJson(
  bytes: Uint8Array,
  sha256: Sha256,
  onProgress?: OnProgress,
): Promise<Backup> {
  refuseOversizedJson(bytes.length);
  const parsed = await parseInPieces(bytes, onProgress);
  if (!v.is(HeaderSchema, parsed)) throw new Refusal(NOT_A_BACKUP);
  if (parsed.version > BACKUP_VERSION) throw new Refusal(FROM_NEWER_VERSION);
  if (!v.is(BodySchema, parsed)) throw new Refusal(ALTERED);

  const checksum = createChecksum(sha256, parsed.exportedAt);
  const checkList = async (name: string, rows: unknown[], schema: v.GenericSchema): Promise<void> => {
    for (const batch of inBatches(rows, ROWS_PER_LINK)) {
      if (!v.is(v.array(schema), batch)) throw new Refusal(ALTERED);
      await checksum.add(name, batch);
    }
  };
  for (const [name, rows] of Object.entries(parsed.tables)) await checkList(name, rows, BackupRowSchema);
  await checkList('healthDays', parsed.healthDays, HealthDaySchema);
  if (checksum.value() !== parsed.checksum) throw new Refusal(ALTERED);
  return {
    exportedAt: Date.parse(parsed.exportedAt),
    tables: parsed.tables as Backup['tables'],
    healthDays: parsed.healthDays as Backup['healthDays'],
  };
}
