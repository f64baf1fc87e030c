import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';
import { ChangeSchema, type Change } from '../changes';
import type { Bytes } from './transport';

const FORMAT = 1;

/** Few enough that making or reading one file is a short task for the main thread. */
export const CHANGES_PER_FILE = 500;

const VersionSchema = v.object({ format: v.number() });
const ContentSchema = v.object({ changes: v.array(ChangeSchema) });

export function encodeChanges(changes: readonly Change[]): Bytes {
  const content = { format: FORMAT, changes: changes.map((change) => v.parse(ChangeSchema, change)) };
  return gzipSync(strToU8(JSON.stringify(content)), { mtime: 0 }) as Bytes;
}

/** Throws on anything that is not a change file. */
export function decodeChanges(bytes: Bytes): Change[] | 'newer' {
  const content: unknown = JSON.parse(strFromU8(gunzipSync(bytes)));
  return v.parse(VersionSchema, content).format > FORMAT ? 'newer' : v.parse(ContentSchema, content).changes;
}
