import type { FileStore } from '@/core/storage';
import type { SyncProgress } from '@/core/sync/activity';
import type { Generation } from '@/core/sync/folder';
import type { Cipher, Seal } from '@/core/sync/seal';
import type { Bytes, Transport } from '@/core/sync/transport';
import type { Store } from '../store';
import { recordFiles } from './ledger';

/** One device and the folder that it syncs with. */
export interface Connection {
  store: Store;
  files: FileStore;
  cipher: Cipher;
  transport: Transport;
  seal: Seal;
  onProgress(progress: SyncProgress): void;
}

/** One sync, once the generation is settled. */
export interface Run extends Connection {
  generation: Generation;
  /** What this sync read in place of each file that failed its check. */
  damaged: Map<string, { hash: string; bytes: number }>;
}

export async function noteDamaged(run: Run, name: string, stored: Bytes): Promise<'damaged'> {
  run.damaged.set(name, { hash: await run.cipher.sha256(stored), bytes: stored.length });
  return 'damaged';
}

/** Notes the name first, so that a later sync can remove whatever part of the file an interruption leaves. */
export async function upload({ store, transport }: Run, name: string, stored: Bytes): Promise<void> {
  await store.write((tx) => recordFiles(tx, [{ name, bytes: stored.length, holds: null }]));
  await transport.create(name, stored);
}
