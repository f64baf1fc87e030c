/** What was done out of what was scheduled. A partial exercise earns half a credit. */
export interface Adherence {
  credit: number;
  scheduled: number;
}

/**
 * The whole percentage, or null when nothing was scheduled. It rounds half up in integers, so 11.5 of 20 is 58
 * (floating point gives 57), and says 100 or 0 only when that is exact: 239 of 240 is 99.
 */
export function percentOf({ credit, scheduled }: Adherence): number | null {
  if (scheduled === 0) return null;
  const percent = Math.floor((200 * credit + scheduled) / (2 * scheduled));
  return credit === 0 || credit === scheduled ? percent : Math.min(99, Math.max(1, percent));
}

/** "83%", or "—" */
export function percentText(adherence: Adherence): string {
  const percent = percentOf(adherence);
  return percent === null ? '—' : `${percent}%`;
}

/** "2.5 of 3" */
export function countsText({ credit, scheduled }: Adherence): string {
  return `${credit} of ${scheduled}`;
}

/** "83% · 2.5 of 3" */
export function adherenceText(adherence: Adherence): string {
  return adherence.scheduled === 0 ? 'Nothing due' : `${percentText(adherence)} · ${countsText(adherence)}`;
}
