import { groupBy } from '../groups';
import { meanOf } from '../mean';
import type { LocalDate } from '../time';
import { PAIN_KINDS, type PainKind, type PainMark } from './marks';
import { BODY_VIEWS, type BodyView, type Region } from './regions';

export type MarkedPlace = Omit<PainMark, 'id'>;

/** How often and how strongly are kept apart: a knee at 2 on 20 days is not hotter than a hip at 9 once. */
export interface RegionHeat {
  region: Region;
  /** The views on which it was marked. */
  views: BodyView[];
  daysMarked: number;
  /** The mean of each day's highest intensity, or null if no mark had one. */
  mean: number | null;
  peak: number | null;
  lastDate: LocalDate;
  /** Most used first. */
  kinds: PainKind[];
  /** Each rated day's highest intensity, oldest first: the region's own line. */
  line: { date: LocalDate; value: number }[];
}

function heatOfRegion(region: Region, marks: readonly MarkedPlace[]): RegionHeat {
  const highestByDate = new Map<LocalDate, number | null>();
  const usesOfKind = new Map<PainKind | null, number>();
  for (const { date, intensity, kind } of marks) {
    const highest = highestByDate.get(date) ?? null;
    highestByDate.set(date, intensity === null ? highest : Math.max(intensity, highest ?? 0));
    usesOfKind.set(kind, (usesOfKind.get(kind) ?? 0) + 1);
  }
  const dates = [...highestByDate.keys()].sort();
  const line = dates.flatMap((date) => {
    const value = highestByDate.get(date) ?? null;
    return value === null ? [] : [{ date, value }];
  });
  const values = line.map(({ value }) => value);
  const uses = (kind: PainKind): number => usesOfKind.get(kind) ?? 0;
  return {
    region,
    views: BODY_VIEWS.filter((view) => marks.some((mark) => mark.view === view)),
    daysMarked: dates.length,
    mean: meanOf(values),
    peak: values.length === 0 ? null : values.reduce((a, b) => Math.max(a, b)),
    lastDate: dates.reduce((_, date) => date),
    kinds: PAIN_KINDS.filter((kind) => uses(kind) > 0).sort((a, b) => uses(b) - uses(a)),
    line,
  };
}

/** One entry per marked region, front and back together, the most often marked first. */
export function heatOf(marks: readonly MarkedPlace[]): RegionHeat[] {
  return [...groupBy(marks, ({ region }) => region)]
    .map(([region, ofRegion]) => heatOfRegion(region, ofRegion))
    .sort(
      (a, b) =>
        b.daysMarked - a.daysMarked || (b.mean ?? 0) - (a.mean ?? 0) || (a.region < b.region ? -1 : 1),
    );
}

/** The step of the 0 to 10 ramp that shades a region. A mean of 0, or none, has no fill. */
export function shadeOf({ mean }: Pick<RegionHeat, 'mean'>): number | null {
  return mean ? Math.max(1, Math.round(mean)) : null;
}
