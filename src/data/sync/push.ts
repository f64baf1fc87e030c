import { CHANGES_PER_FILE, encodeChanges } from '@/core/sync/change-file';
import { fileNames, isListedWhole, type Sizes } from '@/core/sync/folder';
import { gapsBetween, spansAfter, spansOf } from '@/core/sync/spans';
import { countChangesWithin, readChangesWithin, recordFiles, type VerifiedFile } from './ledger';
import { upload, type Run } from './run';

/** Each sync after an edit adds a small file. This many are packed into full ones. */
export const SMALL_FILE_LIMIT = 40;

function isSmall({ holds }: VerifiedFile): boolean {
  return holds.reduce((total, [first, last]) => total + last - first + 1, 0) < CHANGES_PER_FILE;
}

/** Files to write afresh and then remove: those cut off since they were verified, and too many small ones. */
function filesToReplace({ transport }: Run, verified: VerifiedFile[], sizes: Sizes): Set<string> {
  const cutOff = verified.filter(({ name, bytes }) => !isListedWhole(sizes, name, bytes));
  const small = verified.filter(isSmall);
  // Without a confirmed upload, the removals could reach the cloud and the packed file never.
  const isPacking = transport.confirmsUploads && small.length > SMALL_FILE_LIMIT;
  return new Set([...cutOff, ...(isPacking ? small : [])].map((file) => file.name));
}

/** Sends every change that no listed, verified file holds, whoever made it. So an emptied folder is refilled. */
export async function pushChanges(run: Run, verified: VerifiedFile[], sizes: Sizes): Promise<void> {
  const { store, seal, cipher, transport } = run;
  const replaced = filesToReplace(run, verified, sizes);
  let unsent = gapsBetween(verified.flatMap((file) => (replaced.has(file.name) ? [] : file.holds)));
  const total = await store.read((db) => countChangesWithin(db, unsent));

  for (let done = 0; done < total; done += CHANGES_PER_FILE) {
    run.onProgress({ step: 'sending', done, total });
    const batch = await store.read((db) => readChangesWithin(db, unsent));
    const positions = batch.map((change) => change.seq);
    const stored = await seal.close(encodeChanges(batch));
    const name = fileNames.changes(run.generation, await cipher.sha256(stored));
    await upload(run, name, stored);
    await store.write((tx) => recordFiles(tx, [{ name, bytes: stored.length, holds: spansOf(positions) }]));
    replaced.delete(name);
    unsent = spansAfter(unsent, Math.max(...positions));
  }

  for (const name of replaced) await transport.remove(name);
}
