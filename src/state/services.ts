import { createContext, use } from 'react';
import { memoryFiles, watchedFiles, type Database, type FileStorage, type FileStore } from '@/core/storage';
import type { Clock } from '@/core/time';
import { openStore, type Store } from '@/data/store';
import { createDeviceClock } from '@/platform/clock';
import { openDatabase, openMemoryDatabase } from '@/platform/database';
import { deviceFiles } from '@/platform/files';
import { randomId } from '@/platform/random';

export interface Services {
  store: Store;
  clock: Clock;
  files: FileStore;
  database: Pick<Database, 'removeMigrationCopy'>;
  /** The demo must leave reminders, the health store, sync and secrets alone. */
  isDemo: boolean;
}

const clock = createDeviceClock();

async function openServices(database: Database, files: FileStorage, isDemo: boolean): Promise<Services> {
  const store = await openStore({ database, clock, newId: randomId });
  return { store, clock, database, files: watchedFiles(files), isDemo };
}

let opening: Promise<Services> | undefined;

/** The person's own data, opened once per process, for the screens and for background work alike. */
export function openRealServices(): Promise<Services> {
  return (opening ??= openDatabase()
    .then((database) => openServices(database, deviceFiles, false))
    .catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));
}

export async function openDemoServices(): Promise<Services> {
  const [{ seedDemo }, database] = await Promise.all([import('@/data/demo'), openMemoryDatabase()]);
  const services = await openServices(database, memoryFiles(), true);
  await seedDemo(services.store);
  return services;
}

export interface Session extends Services {
  /** Enters or leaves the demo. */
  showDemo(shown: boolean): void;
}

export const SessionContext = createContext<Session | null>(null);

export function useServices(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('The database is not open yet.');
  return session;
}
