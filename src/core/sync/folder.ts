import * as v from 'valibot';
import type { Bytes, ListedFile } from './transport';

/** Each delete-all starts a new generation. The id settles a tie between two devices that deleted at once. */
export const GenerationSchema = v.object({ counter: v.number(), id: v.string() });
export type Generation = v.InferOutput<typeof GenerationSchema>;

export const FIRST_GENERATION: Generation = { counter: 0, id: '0' };

export function isLater(a: Generation, b: Generation): boolean {
  return a.counter === b.counter ? a.id > b.id : a.counter > b.counter;
}

/** Markers and vault files say everything in their names. Some servers mishandle an empty upload. */
export const MARKER_CONTENT: Bytes = new Uint8Array([0x0a]);

const prefixOf = ({ counter, id }: Generation): string => `g${counter}-${id}_`;

export const fileNames = {
  vault: (id: string): string => `vault_${id}`,
  marker: (generation: Generation): string => `${prefixOf(generation)}marker`,
  changes: (generation: Generation, hash: string): string => `${prefixOf(generation)}changes_${hash}`,
  attachment: (generation: Generation, alias: string): string => `${prefixOf(generation)}attachment_${alias}`,
};

const VAULT = /^vault_([0-9a-f]{32})$/;
/** Matches by prefix alone, so that a delete also finds a server's partial uploads and conflict copies. */
const OF_A_GENERATION = /^g(\d{1,9})-([0-9a-f]+)_/;
const CONTENT = /^g[^_]+_(changes|attachment)_[0-9a-f]{64}$/;

/** What a listing says. A file with any other name is not ours and is never touched. */
export interface Folder {
  /** Whose data this is: key checks where it is encrypted, else random ids. Lowest first. */
  vaults: string[];
  /** The latest generation, or null in a folder with none. */
  generation: Generation | null;
  files: (ListedFile & { generation: Generation })[];
}

export function surveyFolder(listing: readonly ListedFile[]): Folder {
  const folder: Folder = { vaults: [], generation: null, files: [] };
  for (const file of listing) {
    const [, vault] = VAULT.exec(file.name) ?? [];
    if (vault) folder.vaults.push(vault);
    const [, counter, id] = OF_A_GENERATION.exec(file.name) ?? [];
    if (!id) continue;
    const generation = { counter: Number(counter), id };
    folder.files.push({ ...file, generation });
    if (!folder.generation || isLater(generation, folder.generation)) folder.generation = generation;
  }
  folder.vaults.sort();
  return folder;
}

export function namesBefore(folder: Folder, generation: Generation): string[] {
  return folder.files.filter((file) => isLater(generation, file.generation)).map((file) => file.name);
}

/** The listed size of each file of one kind, by name. */
export type Sizes = ReadonlyMap<string, number | null>;

export function sizesOf(folder: Folder, generation: Generation, kind: 'changes' | 'attachment'): Sizes {
  const prefix = prefixOf(generation);
  return new Map(
    folder.files
      .filter(({ name }) => name.startsWith(prefix) && CONTENT.exec(name)?.[1] === kind)
      .map(({ name, bytes }) => [name, bytes]),
  );
}

/** Whether a file is listed, and at its full length as far as the listing tells. */
export function isListedWhole(sizes: Sizes, name: string, bytes: number): boolean {
  return sizes.has(name) && (sizes.get(name) ?? bytes) === bytes;
}
