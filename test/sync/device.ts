import { attachmentPath } from '@/core/records';
import type { SyncActivity } from '@/core/sync/activity';
import { newRecoveryCode } from '@/core/sync/recovery-code';
import type { Transport } from '@/core/sync/transport';
import { attachments, changes, questions } from '@/data/schema';
import type { StoreOptions } from '@/data/store';
import { connectWebDav } from '@/data/sync/choices';
import { createSyncEngine, type SyncDevice } from '@/data/sync/engine';
import { syncLink } from '@/data/sync/link';
import { testServices } from '../services';
import { nodeCipher } from './node-cipher';

export const CREDENTIALS = {
  account: { address: 'https://cloud.example/dav/', username: 'sam', password: 'correct horse' },
  recoveryCode: newRecoveryCode((count) => new Uint8Array(count).fill(7)),
};

interface DeviceOptions {
  startsAt?: string;
  store?: Partial<StoreOptions>;
  /** Replaces parts of what the engine is given. */
  wrap?(parts: SyncDevice): SyncDevice;
}

/** The real engine on real SQLite. On WebDAV it is not connected until `connect`. */
export async function syncingDevice(
  { kind, transport }: { kind: 'webdav' | 'icloud'; transport: Transport },
  { startsAt, store: storeOptions, wrap = (parts) => parts }: DeviceOptions = {},
) {
  const services = await testServices(startsAt, storeOptions);
  const { store, files } = services;
  const kept = { secret: null as string | null, activity: { phase: 'idle' } as SyncActivity };
  const engine = createSyncEngine(
    wrap({
      store,
      files,
      cipher: nodeCipher(),
      secrets: {
        read: async () => kept.secret,
        write: async (secret) => void (kept.secret = secret),
        clear: async () => void (kept.secret = null),
      },
      iCloud: kind === 'icloud' ? transport : null,
      webDav: () => transport,
      onActivity: (activity) => (kept.activity = activity),
    }),
  );
  return {
    ...services,
    engine,
    kept,
    clearAlerts: async () => {},
    connect: async (credentials = CREDENTIALS) =>
      kind === 'webdav' ? connectWebDav(engine, credentials) : undefined,
    sync: () => engine.sync().then(() => kept.activity),
    link: () => store.read(syncLink.read),
    log: () => store.read((db) => db.select().from(changes)),
    /** Adds a question for the clinic: the simplest entry there is. */
    ask: (text: string) => store.write((tx) => tx.put(questions, { id: text, text, addedAt: tx.moment.now })),
    asked: async () => (await store.read((db) => db.select().from(questions))).map(({ text }) => text).sort(),
    async attach(text: string, ownerId = 'scan') {
      const content = new TextEncoder().encode(text);
      const hash = await engine.cipher.sha256(content);
      await files.write(attachmentPath(hash), content);
      const row = { id: text, ownerId, name: text, bytes: content.length, hash, addedAt: 0 };
      await store.write((tx) => tx.put(attachments, { ...row, mime: 'application/pdf' }));
      return attachmentPath(hash);
    },
  };
}

export type Device = Awaited<ReturnType<typeof syncingDevice>>;

export async function connectedDevice(...args: Parameters<typeof syncingDevice>) {
  const device = await syncingDevice(...args);
  await device.connect();
  await device.sync();
  return device;
}
