import { useSyncExternalStore } from 'react';
import { createListeners, type Listeners } from '@/core/listeners';
import type { SyncActivity } from '@/core/sync/activity';
import { activeTarget } from '@/core/sync/link';
import type { SyncFacts } from '@/core/sync/status';
import type { Store } from '@/data/store';
import { readSyncState } from '@/data/sync/link';
import { iCloud } from '@/platform/icloud';
import { useRead } from '@/state/read';
import { useServices } from '@/state/services';

interface ActivityFeed {
  latest(): SyncActivity;
  report(activity: SyncActivity): void;
  subscribe: Listeners<SyncActivity>['add'];
}

function createFeed(): ActivityFeed {
  const listeners = createListeners<SyncActivity>();
  let latest: SyncActivity = { phase: 'idle' };
  return {
    latest: () => latest,
    report: (activity) => listeners.notify((latest = activity)),
    subscribe: listeners.add,
  };
}

const feeds = new WeakMap<Store, ActivityFeed>();

/** Lets a screen follow sync without loading the engine. */
export function activityOf(store: Store): ActivityFeed {
  const feed = feeds.get(store) ?? createFeed();
  feeds.set(store, feed);
  return feed;
}

export function useSyncFacts(): SyncFacts | undefined {
  const { store, isDemo } = useServices();
  const feed = activityOf(store);
  const activity = useSyncExternalStore(feed.subscribe, feed.latest);
  const state = useRead(readSyncState);
  return state && { ...state, activity, target: isDemo ? null : activeTarget(state.link, iCloud !== null) };
}

export function useIsSyncOn(): boolean | undefined {
  const facts = useSyncFacts();
  return facts && facts.target !== null;
}
