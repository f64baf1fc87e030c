import type { DailyValues } from '../../health';
import { dateOfDayNumber, DAY_MS } from '../../time';
import { localDayOf, type Timestamp } from './timestamp';

export interface Source {
  name: string;
  /** Where sources overlap, the lowest rank counts. */
  rank: number;
}

type Stretch = [start: number, end: number];
type Sample = [...Stretch, amount: number];

/** Samples packed at 12 bytes each, because an export can hold millions. Times are seconds into the day. */
class PackedSamples {
  private numbers = new Float32Array(24);
  private length = 0;

  add(sample: Sample): void {
    if (this.length === this.numbers.length) {
      const larger = new Float32Array(3 * Math.ceil(this.length * 0.4));
      larger.set(this.numbers);
      this.numbers = larger;
    }
    this.numbers.set(sample, this.length);
    this.length += 3;
  }

  forEach(visit: (...sample: Sample) => void): void {
    for (let at = 0; at < this.length; at += 3) {
      visit(this.numbers[at] ?? 0, this.numbers[at + 1] ?? 0, this.numbers[at + 2] ?? 0);
    }
  }
}

/** The time that better sources have accounted for. */
class Coverage {
  private stretches: Stretch[] = [];
  private coveredBefore: number[] = [];

  add(samples: PackedSamples): void {
    const all = this.stretches;
    samples.forEach((start, end) => all.push([start, end]));
    this.stretches = [];
    this.coveredBefore = [];
    let covered = 0;
    let reach = -Infinity;
    for (const [start, end] of all.sort((a, b) => a[0] - b[0])) {
      if (end <= reach) continue;
      const from = Math.max(start, reach);
      this.stretches.push([from, end]);
      this.coveredBefore.push(covered);
      covered += end - from;
      reach = end;
    }
  }

  secondsUpTo(time: number): number {
    let [low, high] = [0, this.stretches.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.stretches[middle]?.[0] ?? 0) <= time) low = middle + 1;
      else high = middle;
    }
    const last = this.stretches[low - 1];
    return last ? (this.coveredBefore[low - 1] ?? 0) + Math.min(time, last[1]) - last[0] : 0;
  }
}

function totalOf(bySource: Map<Source, PackedSamples>): number {
  const ranked = [...bySource].sort(([a], [b]) => a.rank - b.rank || (a.name < b.name ? -1 : 1));
  const coverage = new Coverage();
  let total = 0;
  ranked.forEach(([, samples], place) => {
    samples.forEach((start, end, amount) => {
      total += amount * (1 - (coverage.secondsUpTo(end) - coverage.secondsUpTo(start)) / (end - start));
    });
    if (place < ranked.length - 1) coverage.add(samples);
  });
  return total;
}

/**
 * Adds up steps or minutes so that time which several sources recorded counts once. A watch's 1,000 steps from
 * 09:00 to 09:10 and a phone's 2,400 from 09:00 to 09:20 give 1,000 + 1,200. Midnight splits a sample likewise.
 */
export class DailyTotals {
  private readonly days = new Map<number, Map<Source, PackedSamples>>();

  add(source: Source, start: Timestamp, end: Timestamp, amount: number): void {
    const until = Math.max(end.instant, start.instant + 1000);
    for (let day = localDayOf(start), from = start.instant; from < until; day++) {
      const utcMidnight = day * DAY_MS;
      const to = Math.min(until, utcMidnight + DAY_MS - start.offsetMs);
      const share = (amount * (to - from)) / (until - start.instant);
      this.samplesOf(day, source).add([(from - utcMidnight) / 1000, (to - utcMidnight) / 1000, share]);
      from = to;
    }
  }

  totals(): DailyValues {
    return new Map([...this.days].map(([day, bySource]) => [dateOfDayNumber(day), totalOf(bySource)]));
  }

  private samplesOf(day: number, source: Source): PackedSamples {
    const bySource = this.days.get(day) ?? new Map<Source, PackedSamples>();
    const samples = bySource.get(source) ?? new PackedSamples();
    this.days.set(day, bySource.set(source, samples));
    return samples;
  }
}
