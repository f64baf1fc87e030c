import { countsText } from '@/core/adherence';
import { binsOf } from '@/core/charts';
import { tallyWithin } from '@/core/exercises';
import { healthSeries, type Figures } from '@/core/figures';
import { HEALTH_WORDING, type HealthMetric } from '@/core/health';
import { doseCountsIn } from '@/core/medications';
import { lengthInDays, type Formats } from '@/core/time';
import { joinDetails } from '@/core/wording';
import type { Overlay } from '@/data/trends';
import { isOneDay, type Series } from './model';

// A bar of several days stands for their daily mean, so that a part week doesn't look like a drop.

function exerciseSeries({ exercises }: Figures): Series | null {
  if (exercises.total.scheduled + exercises.total.extra === 0) return null;
  return {
    name: 'Exercises done',
    pointsIn: (periods) =>
      periods.map((period) => {
        const tally = tallyWithin(exercises, period);
        const text = joinDetails(
          tally.scheduled > 0 && countsText(tally),
          tally.extra > 0 && `${tally.extra} extra`,
        );
        const value = (tally.credit + tally.extra) / lengthInDays(period);
        return text ? { ...period, value, text } : { ...period, value: null, text: 'None counted' };
      }),
  };
}

function asNeededSeries({ doses }: Figures): Series | null {
  if (doses.total.asNeeded === 0) return null;
  return {
    name: 'As-needed doses',
    pointsIn: (periods) =>
      periods.map((period) => {
        const { asNeeded } = doseCountsIn(doses, period);
        return { ...period, value: asNeeded / lengthInDays(period), text: `${asNeeded || 'None'} logged` };
      }),
  };
}

function healthOverlay(figures: Figures, metric: HealthMetric, formats: Formats): Series | null {
  const values = healthSeries(figures, metric);
  if (values.length === 0) return null;
  const { label, unit, decimals } = HEALTH_WORDING[metric];
  return {
    name: label,
    pointsIn: (periods) =>
      binsOf(values, periods).map((bin) => {
        if (bin.count === 0) {
          return { ...bin, value: null, text: bin.from === figures.today ? 'Shown tomorrow' : 'No data' };
        }
        const value = bin.total / bin.count;
        const amount = `${formats.number(value, decimals)} ${unit}`.trim();
        return { ...bin, value, text: isOneDay(bin) ? amount : `${amount} a day` };
      }),
  };
}

/** What can be drawn under a score. One with no data in the range is null. */
export function overlaysOf(figures: Figures, formats: Formats): Record<Overlay, Series | null> {
  return {
    exercises: exerciseSeries(figures),
    asNeeded: asNeededSeries(figures),
    steps: healthOverlay(figures, 'steps', formats),
    sleepHours: healthOverlay(figures, 'sleepHours', formats),
  };
}
