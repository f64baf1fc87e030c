import { loadText, SIDE_WORDS } from '@/core/exercises';
import { loadHistories, type Figures, type LoadHistory } from '@/core/figures';
import { groupBy } from '@/core/groups';
import { firstToLast, GOAL_SCALE, measureTitle, type MeasureSeries } from '@/core/progress';
import type { DateRange, Formats } from '@/core/time';
import { loadChart, readingsChart } from './chart/charts';
import type { Chart } from './chart/model';

/** One side of a measurement or an exercise. Loads that are words, or in mixed units, are lines in place of a chart. */
type SideTrend = { name: string; summary: string } & ({ chart: Chart } | { lines: string[] });

/** A measurement, a goal or an exercise's load, with left and right apart. */
export interface ProgressTrend {
  value: string;
  title: string;
  detail: 'Measurement' | 'Goal' | 'Load';
  caption: string;
  sides(): SideTrend[];
}

function measureTrends(series: MeasureSeries[], range: DateRange, formats: Formats): ProgressTrend[] {
  const groups = groupBy(series, ({ measure }) => [measure.kind, measure.name, measure.unit].join('/'));
  return [...groups].map(([value, sides]) => {
    const { measure } = sides[0];
    const isGoal = measure.kind === 'goal';
    return {
      value,
      title: sides.length > 1 ? measure.name : measureTitle(measure),
      detail: isGoal ? 'Goal' : 'Measurement',
      caption: isGoal ? `0 = ${GOAL_SCALE.low}, 10 = ${GOAL_SCALE.high}.` : 'Each dot is a reading.',
      sides: () => {
        const values = sides.flatMap(({ readings }) => readings.map((reading) => reading.value));
        return sides.map((side) => ({
          name: measureTitle(side.measure),
          summary: firstToLast(side, formats),
          chart: readingsChart(side, values, range, formats),
        }));
      },
    };
  });
}

function loadTitle({ name, side }: LoadHistory): string {
  return side ? `${name}, ${SIDE_WORDS[side]}` : name;
}

function loadSides(sides: LoadHistory[], range: DateRange, formats: Formats): SideTrend[] {
  const loads = sides.flatMap(({ stretches }) => stretches.map(({ load }) => load));
  const units = new Set(loads.map((load) => (load.kind === 'weight' ? load.unit : null)));
  const amounts = loads.flatMap((load) => (load.kind === 'weight' ? load.amount : []));
  return sides.map((history) => {
    const { stretches } = history;
    const name = loadTitle(history);
    const summary = [
      ...new Set([stretches[0], stretches.at(-1)].map((end) => end && loadText(end.load))),
    ].join(' to ');
    if (units.size > 1 || units.has(null)) {
      return {
        name,
        summary,
        lines: stretches.map((days) => `${formats.range(days)} · ${loadText(days.load)}`).reverse(),
      };
    }
    const weights = stretches.flatMap((days) =>
      days.load.kind === 'weight' ? { ...days, value: days.load.amount } : [],
    );
    return { name, summary, chart: loadChart(name, weights, amounts, range) };
  });
}

export function progressTrends({ progress, exercises, range }: Figures, formats: Formats): ProgressTrend[] {
  const loads = [...groupBy(loadHistories(exercises), ({ name }) => `load/${name}`)].map(
    ([value, sides]): ProgressTrend => ({
      value,
      title: sides.length > 1 ? sides[0].name : loadTitle(sides[0]),
      detail: 'Load',
      caption: 'The load as prescribed. A dot starts each one.',
      sides: () => loadSides(sides, range, formats),
    }),
  );
  return [...measureTrends(progress.series, range, formats), ...loads];
}
