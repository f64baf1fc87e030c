import type { Moment } from '../time';
import { searchForm } from '../wording';
import type { CareRecord } from './model';

/** A record without a time is upcoming all day. */
export function isUpcoming(record: CareRecord, { now, today }: Moment): boolean {
  return record.time ? record.at >= now : record.date >= today;
}

/** Upcoming records soonest first, and the rest latest first. */
export function splitAtNow(
  records: readonly CareRecord[],
  moment: Moment,
): { upcoming: CareRecord[]; past: CareRecord[] } {
  const inOrder = [...records].sort((a, b) => a.at - b.at);
  return {
    upcoming: inOrder.filter((record) => isUpcoming(record, moment)),
    past: inOrder.filter((record) => !isUpcoming(record, moment)).reverse(),
  };
}

/** The records that hold every word of the query, in any order, case or accent. */
export function searchRecords(records: readonly CareRecord[], query: string): CareRecord[] {
  const words = searchForm(query).split(/\s+/);
  return records.filter(({ title, place, notes }) => {
    const text = searchForm([title, place, notes].join(' '));
    return words.every((word) => text.includes(word));
  });
}
