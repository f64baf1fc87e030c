import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { Change } from '@/core/changes';
import type { Unsubscribe } from '@/core/listeners';
import type { Moment } from '@/core/time';
import type { FieldOf, TableWithId } from '../schema/synced-table';

/** Drizzle, inside one consistent reading of the database and the clock. */
export type Db = SqliteRemoteDatabase & { readonly moment: Moment };

/** A row's id and the fields to save. Fields left out keep their values. */
export type Patch<Table extends TableWithId> = { id: string } & Partial<Table['$inferSelect']>;

/** The only way to write a synced table: each call appends to the change log and updates the rows. */
export interface LogWriter {
  put<Table extends TableWithId>(table: Table, patch: Patch<Table>): Promise<void>;
  putAll<Table extends TableWithId>(table: Table, patches: readonly Patch<Table>[]): Promise<void>;
  remove(table: TableWithId, id: string): Promise<void>;
  removeAll(table: TableWithId, ids: readonly string[]): Promise<void>;
  /** Writes one field even if it already has the value, which dismisses its rivals. */
  settle<Table extends TableWithId>(
    table: Table,
    id: string,
    field: FieldOf<Table>,
    value: unknown,
  ): Promise<void>;
  /** Takes in changes made elsewhere, in any order and any number of times. Gives the number that were new. */
  merge(changes: readonly Change[]): Promise<number>;
  newId(): string;
}

/** One transaction. Tables that are not synced are written with Drizzle directly. */
export type Tx = Db & LogWriter;

export interface Saved<Value> {
  value: Value;
  /** Writes back what the save changed in synced tables. */
  undo(): Promise<void>;
}

export interface Traced<Value> {
  value: Value;
  /** A table that the read used has changed since, or it used the clock and the minute or zone has changed. */
  isStale(): boolean;
}

export interface Commit {
  /** The names of the tables written. It has `changes` when there is something to sync. */
  tables: ReadonlySet<string>;
}

/** A write runs alone and in its turn, so never await the store from inside its own `read` or `write`. */
export interface Store {
  read<Value>(work: (db: Db) => Promise<Value>): Promise<Value>;
  trace<Value>(work: (db: Db) => Promise<Value>): Promise<Traced<Value>>;
  /** All of the work is stored, or none of it. */
  write<Value>(work: (tx: Tx) => Promise<Value>): Promise<Saved<Value>>;
  /** Resolves once all that was asked for before it has ended. */
  afterQueued(): Promise<void>;
  onCommit(listener: (commit: Commit) => void): Unsubscribe;
  /** Rewrites the file, so that nothing deleted lingers in free pages or the write-ahead log. */
  compact(): Promise<void>;
}
