import { SyncFailure, type Bytes, type Transport } from '@/core/sync/transport';
import type { MemoryCloud } from './cloud';

export interface Dice {
  /** A whole number from 0 up to, and not including, `count`. */
  below(count: number): number;
  /** Whether a fault strikes. None does once the run is settling. */
  strikes(percent: number): boolean;
}

export const cutOff = (bytes: Bytes) => bytes.slice(0, bytes.length >> 1);

/** One device's view of the folder. On iCloud, other devices' files and removals arrive late and in any order. */
export function unreliableView({ kind, transport }: MemoryCloud, dice: Dice): Transport {
  let seen = new Set<string>();
  const mayFail = () => {
    if (dice.strikes(3)) throw new SyncFailure('unreachable');
  };
  return {
    confirmsUploads: transport.confirmsUploads,
    async list() {
      mayFail();
      const listing = await transport.list();
      if (kind === 'webdav') return listing;
      const now = new Set(listing.map((file) => file.name));
      seen = new Set([
        ...[...now].filter((name) => seen.has(name) || !dice.strikes(35)),
        ...[...seen].filter((name) => !now.has(name) && dice.strikes(35)),
      ]);
      return [...seen].map((name) => ({ name, bytes: null }));
    },
    async read(name) {
      mayFail();
      const bytes = await transport.read(name);
      if (!bytes || dice.strikes(8)) return null;
      return dice.strikes(8) ? cutOff(bytes) : bytes;
    },
    async create(name, bytes) {
      mayFail();
      seen.add(name);
      const isCutOff = dice.strikes(8);
      await transport.create(name, isCutOff ? cutOff(bytes) : bytes);
      if (isCutOff) throw new SyncFailure('timed-out');
      mayFail();
    },
    async remove(name) {
      mayFail();
      seen.delete(name);
      await transport.remove(name);
    },
  };
}
