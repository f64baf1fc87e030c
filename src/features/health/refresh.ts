import { rangeToRead, type HealthAccess, type HealthDay, type HealthStore } from '@/core/health';
import type { Unsubscribe } from '@/core/listeners';
import { momentOf, wallClockAt, type DateRange, type Moment } from '@/core/time';
import { causeOf, Refusal } from '@/core/wording';
import { healthLink, linkHealth, noteHealthProblem, saveStoreDays } from '@/data/health';
import { onForeground } from '@/platform/clock';
import { healthStore } from '@/platform/health/store';
import type { Services } from '@/state/services';

const PATIENCE_MS = 30_000;

export function accessProblem(
  { name, whereToAllow }: HealthStore,
  access: Exclude<HealthAccess, 'readable'>,
): string {
  return {
    unavailable: `${name} is not available on this device.`,
    'needs-update': `${name} has to be installed or updated from the Play Store first.`,
    'not-granted': `This app has no access to ${name}. ${whereToAllow}`,
  }[access];
}

async function readStore(source: HealthStore, range: DateRange, moment: Moment): Promise<HealthDay[]> {
  // The link is only our note. A restored phone has it without the permission, and must not be queried.
  const access = await source.access();
  if (access !== 'readable') throw new Refusal(accessProblem(source, access));
  return source.read(range, moment);
}

function inTime<Value>(source: HealthStore, work: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Refusal(`${source.name} did not answer in time.`)),
      PATIENCE_MS,
    );
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Reads what is new, or the whole history. A failure is noted for the screens and leaves the kept days alone. */
export async function refreshHealth(
  { store, clock, isDemo }: Services,
  span: 'new' | 'history',
): Promise<void> {
  if (!healthStore || isDemo) return;
  const { state, lastReadAt } = await store.read(healthLink.read);
  if (state !== 'linked') return;
  const moment = momentOf(clock);
  const lastRead = span === 'new' && lastReadAt !== null ? wallClockAt(lastReadAt, moment.zone).date : null;
  const range = rangeToRead(lastRead, moment.today);
  try {
    const days = await inTime(healthStore, readStore(healthStore, range, moment));
    await store.write((tx) => saveStoreDays(tx, range, days));
  } catch (error) {
    const problem =
      error instanceof Refusal ? error.message : `${healthStore.name} could not be read. ${causeOf(error)}`;
    await store.write((tx) => noteHealthProblem(tx, problem));
  }
}

/** Asks for access and, if it is given, links and reads the history. */
export async function connectHealth(services: Services): Promise<HealthAccess> {
  if (!healthStore || services.isDemo) return 'unavailable';
  const access = await healthStore.requestAccess();
  if (access !== 'readable') return access;
  await services.store.write(linkHealth);
  await refreshHealth(services, 'history');
  return access;
}

/** Refreshes now and on each return to the app. */
export function startHealth(services: Services): Unsubscribe {
  // Only a database that takes no writes gets this far, and the person's next save reports that.
  const refresh = (): void => void refreshHealth(services, 'new').catch(console.error);
  refresh();
  return onForeground(refresh);
}
