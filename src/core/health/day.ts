import * as v from 'valibot';
import { byDate, LocalDateSchema, type LocalDate } from '../time';

const FigureSchema = v.nullable(v.pipe(v.number(), v.finite(), v.minValue(0)));

/** One day's figures from a health store or an export. Null is "no data", which is not 0. */
export const HealthDaySchema = v.object({
  date: LocalDateSchema,
  steps: FigureSchema,
  activeMin: FigureSchema,
  /** Beats a minute. */
  restingHr: FigureSchema,
  sleepHours: FigureSchema,
  /** Metres a second. */
  walkingSpeed: FigureSchema,
});
export type HealthDay = v.InferOutput<typeof HealthDaySchema>;
export type HealthMetric = Exclude<keyof HealthDay, 'date'>;

export const HEALTH_METRICS: readonly HealthMetric[] = [
  'steps',
  'activeMin',
  'restingHr',
  'sleepHours',
  'walkingSpeed',
];

/** How each figure is named and printed; `unit` is empty where the label says it. */
export const HEALTH_WORDING: Record<HealthMetric, { label: string; unit: string; decimals: number }> = {
  steps: { label: 'Steps', unit: '', decimals: 0 },
  activeMin: { label: 'Active minutes', unit: 'min', decimals: 0 },
  restingHr: { label: 'Resting heart rate', unit: 'bpm', decimals: 0 },
  sleepHours: { label: 'Time asleep', unit: 'h', decimals: 1 },
  walkingSpeed: { label: 'Walking speed', unit: 'm/s', decimals: 2 },
};

const STORED_SCALE: Record<HealthMetric, number> = {
  steps: 1,
  activeMin: 1,
  restingHr: 1,
  sleepHours: 100,
  walkingSpeed: 1000,
};

export type DailyValues = ReadonlyMap<LocalDate, number>;

export function emptyHealthDay(date: LocalDate): HealthDay {
  return { date, steps: null, activeMin: null, restingHr: null, sleepHours: null, walkingSpeed: null };
}

/** Turns one series per metric into rounded rows, oldest first. */
export function healthDaysOf(series: Partial<Record<HealthMetric, DailyValues>>): HealthDay[] {
  const days = new Map<LocalDate, HealthDay>();
  for (const metric of HEALTH_METRICS) {
    const scale = STORED_SCALE[metric];
    for (const [date, value] of series[metric] ?? []) {
      const day = days.get(date) ?? emptyHealthDay(date);
      day[metric] = Math.round(value * scale) / scale;
      days.set(date, day);
    }
  }
  return [...days.values()].sort(byDate);
}

/** `preferred`, with its gaps filled from `other`: no data never replaces data. */
export function fillGaps(preferred: HealthDay, other: HealthDay | undefined): HealthDay {
  const day = { ...preferred };
  for (const metric of HEALTH_METRICS) day[metric] ??= other?.[metric] ?? null;
  return day;
}
