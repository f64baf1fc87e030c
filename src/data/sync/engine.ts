import { Mutex } from 'async-mutex';
import type { FileStore } from '@/core/storage';
import { failedWith, type SyncActivity } from '@/core/sync/activity';
import { Interrupted, interruptible, type Interruptible } from '@/core/sync/interruptible';
import { activeTarget, type SyncTarget } from '@/core/sync/link';
import { encryptingSeal, NO_SEAL, type Cipher, type Seal } from '@/core/sync/seal';
import { readCredentials, type SecretStore } from '@/core/sync/secrets';
import { SyncFailure, type Transport } from '@/core/sync/transport';
import type { WebDavAccount } from '@/core/sync/webdav-account';
import type { Store } from '../store';
import { syncLink } from './link';
import { syncOnce } from './sync-once';

export interface SyncDevice {
  store: Store;
  files: FileStore;
  cipher: Cipher;
  secrets: SecretStore;
  iCloud: Transport | null;
  webDav(account: WebDavAccount): Transport;
  onActivity(activity: SyncActivity): void;
}

export interface SyncEngine extends SyncDevice {
  /** Never rejects: how it ended goes to `onActivity`. Calls made during a sync share one more. */
  sync(): Promise<void>;
  /** Stops any sync under way, and starts none until the work is done. */
  alone<Value>(work: () => Promise<Value>): Promise<Value>;
}

async function reach(device: SyncDevice, target: SyncTarget): Promise<{ transport: Transport; seal: Seal }> {
  if (target === 'icloud' && device.iCloud) return { transport: device.iCloud, seal: NO_SEAL };
  const credentials = await readCredentials(device.secrets);
  if (!credentials) throw new SyncFailure('no-credentials');
  return {
    transport: device.webDav(credentials.account),
    seal: encryptingSeal(device.cipher, credentials.recoveryCode),
  };
}

/** A password and recovery code are kept exactly as long as a WebDAV link needs them. */
export async function forgetUnusedSecrets({ store, secrets }: SyncDevice): Promise<void> {
  if (activeTarget(await store.read(syncLink.read), false) !== 'webdav') await secrets.clear();
}

export function createSyncEngine(device: SyncDevice): SyncEngine {
  const turn = new Mutex();
  let line: Interruptible | undefined;
  let draining: Promise<unknown> = Promise.resolve();
  let queued: Promise<void> | null = null;
  let waitingAlone = 0;

  async function attempt(): Promise<SyncActivity> {
    const link = await device.store.read(syncLink.read);
    const target = activeTarget(link, device.iCloud !== null);
    if (!target || link.question) return { phase: 'idle' };
    device.onActivity({ phase: 'running', progress: null });
    const { transport, seal } = await reach(device, target);
    if (waitingAlone > 0) throw new Interrupted();
    const earlierCalls = draining;
    line = interruptible({ ...transport, list: () => earlierCalls.then(transport.list) });
    const unread = await syncOnce({
      ...device,
      transport: line.transport,
      seal,
      onProgress: (progress) => device.onActivity({ phase: 'running', progress }),
    });
    if (link.member?.erasing) {
      await forgetUnusedSecrets(device);
      // The server's copy is erased, and the one left in iCloud is next.
      if (target === 'webdav' && link.leftICloud) return attempt();
    }
    return { phase: 'finished', unread };
  }

  return {
    ...device,
    sync: () =>
      (queued ??= turn.runExclusive(async () => {
        queued = null;
        const ending = await attempt().catch((error: unknown): SyncActivity =>
          error instanceof Interrupted ? { phase: 'idle' } : failedWith(error),
        );
        if (line) draining = line.drained();
        device.onActivity(ending);
      })),

    alone(work) {
      waitingAlone += 1;
      line?.interrupt();
      return turn.runExclusive(() => {
        waitingAlone -= 1;
        device.onActivity({ phase: 'idle' });
        return work();
      });
    },
  };
}
