import { AppState } from 'react-native';
import { failedWith } from '@/core/sync/activity';
import { activeTarget } from '@/core/sync/link';
import { createSchedule } from '@/core/sync/schedule';
import { syncLink } from '@/data/sync/link';
import { unfinishedErase } from '@/data/sync/unfinished-erase';
import { iCloud } from '@/platform/icloud';
import type { Services } from '@/state/services';
import { activityOf } from './facts';

/** A device that doesn't sync never loads the engine. */
async function syncIfOn(services: Services): Promise<void> {
  const { isOn, hasEraseToFinish } = await services.store.read(async (db) => ({
    isOn: activeTarget(await syncLink.read(db), iCloud !== null) !== null,
    hasEraseToFinish: (await unfinishedErase.read(db)).length > 0,
  }));
  if (isOn || hasEraseToFinish) await (await import('./device')).syncInBackground(services, hasEraseToFinish);
}

/** Syncs at the start, on each return to the app, shortly after edits, and now and then while open. */
export function startSync(services: Services): () => void {
  const feed = activityOf(services.store);
  const schedule = createSchedule(
    () => void syncIfOn(services).catch((error) => feed.report(failedWith(error))),
  );
  const appState = AppState.addEventListener('change', (state) =>
    state === 'active' ? schedule.now() : schedule.flush(),
  );
  const stops = [
    () => appState.remove(),
    feed.subscribe(schedule.after),
    services.store.onCommit(({ tables }) => tables.has('changes') && schedule.afterEdit()),
    schedule.stop,
  ];
  schedule.now();
  return () => stops.forEach((stop) => stop());
}
