import { lastDayInUse, loadOverTime, type ExerciseAdherence, type Load, type Side } from '../exercises';
import { addDays, compareDates, type DateRange } from '../time';

export interface LoadStretch extends DateRange {
  load: Load;
}

export interface LoadHistory {
  name: string;
  side: Side | null;
  /** Oldest first. Days without a load are in none. */
  stretches: LoadStretch[];
}

/** The prescribed load of each exercise, left and right apart. One name carries on from program to program. */
export function loadHistories({ exercises, range }: ExerciseAdherence): LoadHistory[] {
  const histories = new Map<string, LoadHistory>();
  for (const { plan } of exercises) {
    const { name } = plan.exercise;
    const steps = loadOverTime(plan, range);
    const lastDay = lastDayInUse(plan, range.to);
    steps.forEach(({ from, load, side }, index) => {
      if (!load) return;
      const key = `${side}/${name}`;
      const history = histories.get(key) ?? { name, side, stretches: [] };
      const next = steps[index + 1];
      history.stretches.push({ from, to: next ? addDays(next.from, -1) : lastDay, load });
      histories.set(key, history);
    });
  }
  for (const { stretches } of histories.values()) {
    stretches.sort((a, b) => compareDates(a.from, b.from));
  }
  return [...histories.values()];
}
