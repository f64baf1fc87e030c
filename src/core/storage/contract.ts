import type { Unsubscribe } from '../listeners';

type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and gives each row as an array. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  /** Runs any number of statements that take no parameters. */
  execute(sql: string): Promise<void>;
}

export interface Database extends SqlConnection {
  /** Copies the whole database aside, in place of any earlier copy. */
  saveMigrationCopy(): Promise<void>;
  removeMigrationCopy(): Promise<void>;
}

/** The app's private files. Paths are relative, `folder/name`, because the app's own folder moves with updates. */
export interface FileStorage {
  /** The file appears whole or not at all. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when the file is absent. */
  read(path: string): Promise<Uint8Array>;
  has(path: string): Promise<boolean>;
  /** The names in a folder, without the folder. */
  list(folder: string): Promise<string[]>;
  /** Removing an absent file is no error. */
  remove(path: string): Promise<void>;
  clear(): Promise<void>;
}

export interface FileStore extends FileStorage {
  onChange(listener: () => void): Unsubscribe;
}

/** A file on its way out of the app. */
export interface OutgoingFile {
  name: string;
  mime: string;
  bytes: Uint8Array;
}

/** A file that the person chose. Its name and claimed type prove nothing about its content. */
export interface PickedFile {
  name: string;
  size: number;
  /** Reads from the start, each time that it is called. */
  chunks(): AsyncIterable<Uint8Array>;
  bytes(): Promise<Uint8Array>;
}
