export { BATCH_SIZE, isAmong, replaceRows } from './bulk';
export { readHistories, readRivals, type Histories } from './histories';
export { currentVersion, openStore, type StoreOptions } from './open';
export { allTables } from './session';
export type * from './types';
