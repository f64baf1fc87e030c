import { inBatches } from '@/core/batches';
import type { Change } from '@/core/changes';
import type { Unread } from '@/core/sync/activity';
import { CHANGES_PER_FILE, decodeChanges } from '@/core/sync/change-file';
import { fileNames } from '@/core/sync/folder';
import type { Bytes } from '@/core/sync/transport';
import { locateChanges, recordFiles, type VerifiedFile } from './ledger';
import { noteDamaged, type Run } from './run';

const READS_AT_ONCE = 4;
/** Files share a transaction, since each commit rewrites much of the log's index and makes the screen read again. */
const CHANGES_PER_COMMIT = 10 * CHANGES_PER_FILE;

interface Arrival {
  name: string;
  bytes: number;
  changes: Change[];
}

async function openFile(run: Run, name: string, stored: Bytes | null): Promise<Arrival | Unread> {
  if (!stored) return 'waiting';
  if (fileNames.changes(run.generation, await run.cipher.sha256(stored)) !== name)
    return noteDamaged(run, name, stored);
  const changes = await run.seal
    .open(stored)
    .then(decodeChanges)
    .catch(() => 'damaged' as const);
  return typeof changes === 'string' ? changes : { name, bytes: stored.length, changes };
}

/** A file counts as read only in the transaction that stores its changes. */
async function takeIn({ store }: Run, arrivals: Arrival[]): Promise<VerifiedFile[]> {
  const idsOf = (changes: Change[]): string[] => changes.map((change) => change.id);
  const all = arrivals.flatMap((arrival) => arrival.changes);
  const saved = await store.write(async (tx) => {
    await tx.merge(all);
    const spansFor = await locateChanges(tx, idsOf(all));
    const verified = arrivals.map(({ name, bytes, changes }) => ({
      name,
      bytes,
      holds: spansFor(idsOf(changes)),
    }));
    await recordFiles(tx, verified);
    return verified;
  });
  return saved.value;
}

/** Merges the named change files. One that can't be read holds up no other. */
export async function pullChanges(
  run: Run,
  names: string[],
): Promise<{ verified: VerifiedFile[]; unread: Unread[] }> {
  const verified: VerifiedFile[] = [];
  const unread: Unread[] = [];
  let held: Arrival[] = [];
  let done = 0;
  for (const batch of inBatches(names, READS_AT_ONCE)) {
    run.onProgress({ step: 'receiving', done, total: names.length });
    const downloads = await Promise.all(
      batch.map(async (name) => ({ name, stored: await run.transport.read(name) })),
    );
    for (const { name, stored } of downloads) {
      const opened = await openFile(run, name, stored);
      if (typeof opened === 'string') unread.push(opened);
      else held.push(opened);
      done += 1;
      const heldChanges = held.reduce((total, arrival) => total + arrival.changes.length, 0);
      if (heldChanges >= CHANGES_PER_COMMIT || (done === names.length && held.length > 0)) {
        verified.push(...(await takeIn(run, held)));
        held = [];
      }
    }
  }
  return { verified, unread };
}
