import { basePath } from '../address';
import { ACTIVATE } from './messages';

/** Missing on a page that is not secure, and in some private windows. Live reload has no worker to offer. */
const workers: ServiceWorkerContainer | undefined = __DEV__ ? undefined : navigator.serviceWorker;

// Only the tab that holds the database switches versions, before it shows anything, so a reload loses nothing.
if (workers?.controller) workers.addEventListener('controllerchange', () => location.reload());

export async function keepAppOffline(): Promise<void> {
  // Once there is a worker, the browser looks for its successor on each visit.
  if (!workers?.controller) await workers?.register(`${basePath}service-worker.js`);
}

/** Resolves only when there is none: otherwise the page reloads. */
export async function applyFetchedUpdate(): Promise<void> {
  const fetched = workers?.controller && (await workers.getRegistration())?.waiting;
  if (fetched) await new Promise(() => fetched.postMessage(ACTIVATE));
}
