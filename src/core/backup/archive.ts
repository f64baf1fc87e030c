import { unzipSync, zipSync, type UnzipFileFilter } from 'fflate';
import type { OnProgress } from '../batches';
import { isZip } from '../import/zip';
import { ATTACHMENT_FOLDER, EXTENSIONS, type Attachment } from '../records';
import { sizeInWords, type PickedFile } from '../storage';
import { Refusal } from '../wording';
import { BACKUP_JSON_NAME, BACKUP_LIMIT_BYTES, type Backup, type Sha256 } from './format';
import { ALTERED, NOT_A_BACKUP, readBackupJson, refuseOversizedJson } from './json';

// A folder may come first, when someone has unzipped the backup and zipped it again.
const JSON_ENTRY = new RegExp(`(^|/)${BACKUP_JSON_NAME}$`);
const ATTACHMENT_ENTRY = new RegExp(`(?:^|/)${ATTACHMENT_FOLDER}/([0-9a-f]{64})\\.\\w+$`);

export interface OpenedBackup extends Backup {
  /** The attached files, by hash, each checked against it. A JSON export has none. */
  files: Map<string, Uint8Array>;
}

export function refuseOversizedBackup(bytes: number, subject: string): void {
  if (bytes > BACKUP_LIMIT_BYTES) {
    throw new Refusal(
      `${subject} ${sizeInWords(bytes)}, and the limit for a backup is ${sizeInWords(BACKUP_LIMIT_BYTES)}.`,
    );
  }
}

/** Nothing is compressed: photos and PDFs already are, and squeezing the rest would freeze the screen. */
export function packBackup(
  json: Uint8Array,
  files: (Pick<Attachment, 'hash' | 'mime'> & { content: Uint8Array })[],
): Uint8Array {
  const entries = files.map(({ hash, mime, content }) => [
    `${ATTACHMENT_FOLDER}/${hash}.${EXTENSIONS[mime]}`,
    content,
  ]);
  return zipSync({ [BACKUP_JSON_NAME]: json, ...Object.fromEntries(entries) }, { level: 0 });
}

function unpack(zip: Uint8Array): [name: string, content: Uint8Array][] {
  const unzip = (filter: UnzipFileFilter): ReturnType<typeof unzipSync> => {
    try {
      return unzipSync(zip, { filter });
    } catch (cause) {
      if (cause instanceof Refusal) throw cause;
      throw new Refusal('This zip file is cut off or damaged, or has a password. Copy it again.', { cause });
    }
  };
  // The sizes are added up before anything is unpacked. No entry can unpack past the size that it states.
  let unpacked = 0;
  unzip(({ name, originalSize, size }) => {
    if (JSON_ENTRY.test(name)) refuseOversizedJson(originalSize);
    refuseOversizedBackup((unpacked += Math.max(originalSize, size)), 'This file unpacks to at least');
    return false;
  });
  return Object.entries(unzip(({ name }) => JSON_ENTRY.test(name) || ATTACHMENT_ENTRY.test(name)));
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
  const entries = isZip(bytes) ? unpack(bytes) : [[BACKUP_JSON_NAME, bytes] as const];
  const json = entries.find(([name]) => JSON_ENTRY.test(name));
  if (!json) throw new Refusal(NOT_A_BACKUP);

  const backup = await readBackupJson(json[1], sha256, onProgress);
  const files = new Map<string, Uint8Array>();
  for (const [name, content] of entries) {
    const hash = ATTACHMENT_ENTRY.exec(name)?.[1];
    if (!hash) continue;
    if ((await sha256(content as Uint8Array<ArrayBuffer>)) !== hash) throw new Refusal(ALTERED);
    files.set(hash, content);
  }
  return { ...backup, files };
}
