import * as v from 'valibot';
import { defineSetting } from '../settings';

/** What a delete-all must clear outside the tables, where no transaction reaches. */
export const ERASE_STEPS = ['alerts', 'files', 'migrationCopy', 'secrets', 'freePages'] as const;
export type EraseStep = (typeof ERASE_STEPS)[number];

/** Saved with the delete itself, so that the next start finishes what a crash cut short. */
export const unfinishedErase = defineSetting('unfinishedErase', v.array(v.picklist(ERASE_STEPS)), []);
