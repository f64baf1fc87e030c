import { deepEqual } from 'fast-equals';
import type { Unread } from '@/core/sync/activity';
import {
  fileNames,
  MARKER_CONTENT,
  namesBefore,
  sizesOf,
  surveyFolder,
  type Folder,
} from '@/core/sync/folder';
import { afterErased, meetFolder, type Member } from '@/core/sync/link';
import { randomId } from '@/core/sync/seal';
import { syncAttachments } from './attachments';
import { removeDamagedFiles } from './damaged-files';
import { forgetFiles, readLedger, type VerifiedFile } from './ledger';
import { readEndOfLog, syncLink, updateLink } from './link';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import type { Connection, Run } from './run';

async function removeAll({ transport }: Connection, names: string[]): Promise<void> {
  for (const name of names) await transport.remove(name);
}

/** Gives this device's standing in the folder, or null when the person must be asked first. */
async function enter(connection: Connection, folder: Folder): Promise<Member | null> {
  const { store, seal, cipher } = connection;
  const { member } = await store.read(syncLink.read);
  const meeting = meetFolder(member, folder, seal.keyCheck, () => randomId(cipher));
  if (!deepEqual(meeting, { member }))
    await store.write((tx) => updateLink(tx, (link) => ({ ...link, ...meeting })));
  if ('member' in meeting) return meeting.member;
  // Uploads from this device may have landed after the other's purge.
  if (meeting.question.kind === 'erased-elsewhere') {
    await removeAll(connection, namesBefore(folder, meeting.question.generation));
  }
  return null;
}

/** The marker goes first, or another device would take the purged folder for a lost one and refill it. */
async function purgeEarlierGenerations(run: Run, folder: Folder): Promise<void> {
  const marker = fileNames.marker(run.generation);
  if (run.generation.counter > 0 && !folder.files.some((file) => file.name === marker)) {
    await run.transport.create(marker, MARKER_CONTENT);
  }
  await removeAll(run, namesBefore(folder, run.generation));
}

/** Removes what interrupted uploads left, forgets files that are gone, and gives the folder as it then is. */
async function reconcileLedger(
  run: Run,
  folder: Folder,
): Promise<{ folder: Folder; verified: VerifiedFile[] }> {
  const ledger = await run.store.read(readLedger);
  const listed = new Set(folder.files.map((file) => file.name));
  const interrupted = ledger.filter(({ name, holds }) => !holds && listed.has(name)).map(({ name }) => name);
  await removeAll(run, interrupted);

  const current = sizesOf(folder, run.generation, 'changes');
  const isVerified = (entry: (typeof ledger)[number]): entry is VerifiedFile =>
    !!entry.holds && current.has(entry.name);
  const forgotten = ledger.filter((entry) => !isVerified(entry)).map(({ name }) => name);
  if (forgotten.length > 0) await run.store.write((tx) => forgetFiles(tx, forgotten));
  return {
    folder: { ...folder, files: folder.files.filter(({ name }) => !interrupted.includes(name)) },
    verified: ledger.filter(isVerified),
  };
}

async function exchange(run: Run, listedFolder: Folder): Promise<Unread[]> {
  const { folder, verified } = await reconcileLedger(run, listedFolder);
  const listed = sizesOf(folder, run.generation, 'changes');
  const known = new Set(verified.map((file) => file.name));
  const pulled = await pullChanges(
    run,
    [...listed.keys()].filter((name) => !known.has(name)),
  );

  const through = await run.store.read(readEndOfLog);
  // What was just read has passed its hash, whatever size the listing caught it at.
  const sizes = new Map([...listed, ...pulled.verified.map(({ name, bytes }) => [name, bytes] as const)]);
  await pushChanges(run, [...verified, ...pulled.verified], sizes);
  const unreadAttachments = await syncAttachments(run, sizesOf(folder, run.generation, 'attachment'));
  await removeDamagedFiles(run, folder, verified);

  await run.store.write((tx) =>
    updateLink(tx, (link) => ({ ...link, lastSync: { at: tx.moment.now, through } })),
  );
  return [...pulled.unread, ...unreadAttachments];
}

/** One sync, from one listing. It can stop at any point and lose nothing. Gives the files that it could not take in. */
export async function syncOnce(connection: Connection): Promise<Unread[]> {
  const folder = surveyFolder(await connection.transport.list());
  const member = await enter(connection, folder);
  if (!member) return [];
  const run: Run = { ...connection, generation: member.generation, damaged: new Map() };
  await purgeEarlierGenerations(run, folder);

  if (member.erasing) {
    const isEncrypted = run.seal.keyCheck !== null;
    // Without its key check, the folder can be set up again under a new code.
    if (isEncrypted) await removeAll(run, folder.vaults.map(fileNames.vault));
    await run.store.write((tx) => updateLink(tx, afterErased));
    if (isEncrypted || !(await run.store.read(syncLink.read)).isOn) return [];
  }

  const [vault] = member.vaults;
  if (vault && folder.vaults.length === 0) await run.transport.create(fileNames.vault(vault), MARKER_CONTENT);
  return exchange(run, folder);
}
