import { webDavTransport } from '@/core/sync/webdav';
import { finishErasing, type ErasableDevice } from '@/data/erase';
import type { Store } from '@/data/store';
import { createSyncEngine, type SyncEngine } from '@/data/sync/engine';
import { clearAllAlerts } from '@/features/reminders';
import { cipher } from '@/platform/cipher';
import { iCloud } from '@/platform/icloud';
import { secrets } from '@/platform/secrets';
import type { Services } from '@/state/services';
import { activityOf } from './facts';

const engines = new WeakMap<Store, SyncEngine>();

/** The engine with this device's secrets, clouds and alerts. */
export function deviceOf({ store, files, database, isDemo }: Services): ErasableDevice {
  if (isDemo) throw new Error('Sample data is never synced.');
  const engine =
    engines.get(store) ??
    createSyncEngine({
      store,
      files,
      cipher,
      secrets,
      iCloud,
      webDav: webDavTransport,
      onActivity: activityOf(store).report,
    });
  engines.set(store, engine);
  return { engine, database, clearAlerts: clearAllAlerts };
}

export async function syncInBackground(services: Services, hasEraseToFinish: boolean): Promise<void> {
  const device = deviceOf(services);
  try {
    if (hasEraseToFinish) await device.engine.alone(() => finishErasing(device));
  } finally {
    await device.engine.sync();
  }
}

/** Any choice stops the sync under way, so one starts again afterwards whether or not the choice worked. */
export async function applyChoice(
  services: Services,
  choice: (device: ErasableDevice) => Promise<void>,
): Promise<void> {
  const device = deviceOf(services);
  try {
    await choice(device);
  } finally {
    void device.engine.sync();
  }
}
