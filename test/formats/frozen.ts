import { readFigures } from '@/data/figures';
import { everythingOn } from '../backup/device';

export const FROZEN_FOLDER = 'test/formats/frozen';
export const FROZEN_AT = '2026-03-12 21:00';
const FROZEN_RANGE = { from: '2026-03-01', to: '2026-03-12' };

/** All that a device shows: its rows, its attached files, and what the rows add up to. */
export async function contentsOf(device) {
  const { exercises, doses } = await device.store.read((db) => readFigures(db, FROZEN_RANGE, null));
  const files = {};
  for (const name of (await device.files.list('attachments')).sort())
    files[name] = Buffer.from(await device.files.read(`attachments/${name}`)).toString();
  return {
    tables: await everythingOn(device),
    files,
    counts: { sessions: exercises.total, doses: doses.total },
  };
}
