import { unzipSync, Zip, ZipPassThrough, type UnzipFileFilter } from 'fflate';
import { breathe, type OnProgress } from '../batches';
import { isZip } from '../import/zip';
import { ATTACHMENT_FOLDER, EXTENSIONS, type Attachment } from '../records';
import { sizeInWords, type PickedFile } from '../storage';
import { Refusal } from '../wording';
import { BACKUP_JSON_NAME, BACKUP_LIMIT_BYTES, type Backup, type Sha256 } from './format';
import { ALTERED, NOT_A_BACKUP, readBackupJson, refuseOversizedJson } from './json';

// A folder may come first, when someone has unzipped the backup and zipped it again.
const JSON_ENTRY = new RegExp(`(^|/)${BACKUP_JSON_NAME}$`);
const ATTACHMENT_ENTRY = new RegExp(`(?:^|/)${ATTACHMENT_FOLDER}/([0-9a-f]{64})\\.\\w+$`);
/** Ample for what a zip adds to each entry. */
const HEADER_ROOM_BYTES = 1024;
const BYTES_AT_ONCE = 4 * 1024 ** 2;

export interface OpenedBackup extends Backup {
  /** The attached files, by hash, each checked against it. A JSON export has none. */
  files: Map<string, Uint8Array>;
}

function refuseOversizedBackup(bytes: number, subject: string): void {
  if (bytes > BACKUP_LIMIT_BYTES) {
    throw new Refusal(
      `${subject} ${sizeInWords(bytes)}, and the limit for a backup is ${sizeInWords(BACKUP_LIMIT_BYTES)}.`,
    );
  }
}

/** Nothing is compressed: photos and PDFs already are, and squeezing the rest would double the wait. */
export async function packBackup(
  json: Uint8Array,
  files: (Pick<Attachment, 'hash' | 'mime' | 'bytes'> & { read(): Promise<Uint8Array> })[],
  onProgress?: OnProgress,
): Promise<Uint8Array> {
  const entries = [
    { name: BACKUP_JSON_NAME, bytes: json.length, read: async () => json },
    ...files.map((file) => ({ ...file, name: `${ATTACHMENT_FOLDER}/${file.hash}.${EXTENSIONS[file.mime]}` })),
  ];
  const room = entries.reduce((sum, { bytes }) => sum + bytes + HEADER_ROOM_BYTES, 0);
  refuseOversizedBackup(room, 'Your entries and files come to');

  const packed = new Uint8Array(room);
  let length = 0;
  const zip = new Zip((error, part) => {
    if (error) throw error;
    packed.set(part, length);
    length += part.length;
  });
  for (const { name, read } of entries) {
    const [entry, content] = [new ZipPassThrough(name), await read()];
    zip.add(entry);
    for (let at = 0; at < content.length; at += BYTES_AT_ONCE) {
      entry.push(content.subarray(at, at + BYTES_AT_ONCE));
      onProgress?.(length / room);
      await breathe();
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  return packed.subarray(0, length);
}

function unzip(zip: Uint8Array, filter: UnzipFileFilter): ReturnType<typeof unzipSync> {
  try {
    return unzipSync(zip, { filter });
  } catch (cause) {
    if (cause instanceof Refusal) throw cause;
    throw new Refusal('This zip file is cut off or damaged, or has a password. Copy it again.', { cause });
  }
}

async function unpack(zip: Uint8Array): Promise<[name: string, content: Uint8Array][]> {
  // The sizes are added up before anything is unpacked. No entry can unpack past the size that it states.
  let unpacked = 0;
  const turnOf = new Map<string, number>();
  unzip(zip, ({ name, originalSize, size }) => {
    if (JSON_ENTRY.test(name)) refuseOversizedJson(originalSize);
    refuseOversizedBackup((unpacked += Math.max(originalSize, size)), 'This file unpacks to at least');
    if (JSON_ENTRY.test(name) || ATTACHMENT_ENTRY.test(name))
      turnOf.set(name, Math.floor(unpacked / BYTES_AT_ONCE));
    return false;
  });
  const entries: [string, Uint8Array][] = [];
  for (const turn of new Set(turnOf.values())) {
    await breathe();
    entries.push(...Object.entries(unzip(zip, ({ name }) => turnOf.get(name) === turn)));
  }
  return entries;
}

/** Reads a backup zip or a JSON export, and refuses it unless all of it is sound. */
export async function openBackup(
  file: Pick<PickedFile, 'size' | 'bytes'>,
  sha256: Sha256,
  onProgress?: OnProgress,
): Promise<OpenedBackup> {
  refuseOversizedBackup(file.size, 'This file is');
  if (file.size === 0) throw new Refusal('This file is empty.');
  const bytes = await file.bytes();
  const entries = isZip(bytes) ? await unpack(bytes) : [[BACKUP_JSON_NAME, bytes] as const];
  const json = entries.find(([name]) => JSON_ENTRY.test(name));
  if (!json) throw new Refusal(NOT_A_BACKUP);

  const backup = await readBackupJson(json[1], sha256, onProgress);
  const files = new Map<string, Uint8Array>();
  for (const [name, content] of entries) {
    const hash = ATTACHMENT_ENTRY.exec(name)?.[1];
    if (!hash) continue;
    if ((await sha256(content as Uint8Array<ArrayBuffer>)) !== hash) throw new Refusal(ALTERED);
    files.set(hash, content);
    await breathe();
  }
  return { ...backup, files };
}
