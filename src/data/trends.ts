import * as v from 'valibot';
import type { Condition } from '@/core/conditions';
import type { Figures } from '@/core/figures';
import { lastDays } from '@/core/time';
import { readConditions } from './conditions';
import { readFigures, readFirstLoggedDate } from './figures';
import { defineSetting } from './settings';
import type { Db } from './store';

/** A number of days up to today, or everything. */
export type Span = number | 'all';

export const OVERLAYS = ['exercises', 'asNeeded', 'steps', 'sleepHours'] as const;
export type Overlay = (typeof OVERLAYS)[number];

export const shownOverlays = defineSetting('trendOverlays', v.array(v.picklist(OVERLAYS)), [
  'asNeeded',
  'steps',
]);

export interface Trends {
  figures: Figures;
  conditions: Condition[];
}

/** Null until something has been logged. */
export async function readTrends(db: Db, span: Span, conditionId: string | null): Promise<Trends | null> {
  const { today } = db.moment;
  const [first, conditions] = await Promise.all([readFirstLoggedDate(db), readConditions(db)]);
  if (!first) return null;
  const range = span === 'all' ? { from: first, to: today } : lastDays(span, today);
  // With one condition there is no choice on screen, so an old one must not narrow the charts unseen.
  return { conditions, figures: await readFigures(db, range, conditions.length > 1 ? conditionId : null) };
}
