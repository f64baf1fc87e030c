import { regionName } from '../../body';
import { periodUnitFor } from '../../charts';
import { changeText, directionText, SCALES, SCORE_KEYS } from '../../check-ins';
import { coverageText, healthSeries, TOO_FEW_TO_COMPARE } from '../../figures';
import { HEALTH_METRICS, HEALTH_WORDING, healthAverage, type HealthMetric } from '../../health';
import { firstToLast, measureTitle } from '../../progress';
import { capitalised, countOf } from '../../wording';
import type { Draft } from '../content';
import { PIN_LETTERS } from '../drawings/body-map';
import { scoreTickLabel } from '../drawings/plot';
import { chartRows, type SmallChart } from '../drawings/small-charts';
import { gap, paragraph, titled, type Block, type Section } from '../layout/blocks';

const GOAL_TICKS: Record<number, string> = { 0: 'Unable 0', 10: 'Able 10' };

function chartGrid(title: string, remark: string | null, charts: SmallChart[], draft: Draft): Section | null {
  const hasLine = charts.some(({ values }) => values.length > 1);
  return charts.length > 0
    ? titled(title, hasLine ? remark : null, chartRows(charts, draft), draft.width)
    : null;
}

function howToRead({ figures }: Draft): string {
  return periodUnitFor(figures.range) === 'day'
    ? 'A gap is a day with no entry.'
    : 'Weekly means. Grey: lowest to highest.';
}

export function otherScoresSection(draft: Draft): Section | null {
  const { figures, formats } = draft;
  const write = (score: number): string => formats.number(score, 1);
  const charts = SCORE_KEYS.flatMap((key): SmallChart | [] => {
    const { values, mean, comparison } = figures.scores[key];
    if (key === 'pain' || mean === null) return [];
    const { first, last } = comparison ?? {};
    const change =
      first && last
        ? `First week ${write(first.mean)}, last ${write(last.mean)}: ${changeText(key, first.mean, last.mean, write)}`
        : TOO_FEW_TO_COMPARE;
    return {
      name: SCALES[key].name,
      caption: [
        values.length > 1
          ? `mean ${write(mean)}, ${coverageText(values.length, figures.range)}`
          : `${mean} on ${values.map(({ date }) => formats.day(date))} (${directionText(key)})`,
        figures.weeks && values.length > 1 && `\n${capitalised(change)}`,
      ],
      values,
      scoreTicks: scoreTickLabel(key),
    };
  });
  return chartGrid('Other scores', howToRead(draft), charts, draft);
}

export function regionLinesSection(draft: Draft): Section | null {
  const charts = draft.figures.heat
    .slice(0, PIN_LETTERS.length)
    .filter(({ line }) => line.length > 1)
    .map(({ region, line }) => ({
      name: regionName(region),
      caption: `rated on ${countOf(line.length, 'day')}`,
      values: line,
      scoreTicks: scoreTickLabel('pain'),
    }));
  return chartGrid('Pain by region', 'A day with no mark is not a day without pain.', charts, draft);
}

export function measuresSection(draft: Draft): Section | null {
  const charts = draft.figures.progress.series.map((series) => ({
    name: measureTitle(series.measure),
    caption: [
      series.measure.kind === 'goal' && 'own goal (10 = able)',
      series.readings.length > 1 ? '\n' : ' ',
      firstToLast(series, draft.formats),
    ],
    values: series.readings,
    isOccasional: true,
    scoreTicks:
      series.measure.kind === 'goal' ? (value: number) => GOAL_TICKS[value] ?? String(value) : undefined,
  }));
  return chartGrid('Measurements and goals', null, charts, draft);
}

const CHARTED_METRICS: HealthMetric[] = ['steps', 'sleepHours'];

/** Null when there is no health data. */
export function activitySection(draft: Draft): Section | null {
  const { figures, formats, width } = draft;
  const charts: SmallChart[] = [];
  const otherMeans: Block[] = [];
  for (const metric of HEALTH_METRICS) {
    const { mean, daysWithData, finishedDays } = healthAverage(
      figures.health,
      metric,
      figures.range,
      figures.today,
    );
    if (mean === null) continue;
    const { label: name, unit, decimals } = HEALTH_WORDING[metric];
    const amount = `${formats.number(mean, decimals)} ${unit}`.trim();
    const caption = `mean ${amount} (${daysWithData} of ${countOf(finishedDays, 'day')})`;
    if (CHARTED_METRICS.includes(metric))
      charts.push({ name, caption, values: healthSeries(figures, metric), startsAtZero: true });
    else otherMeans.push(paragraph([{ bold: name }, ` ${caption}`], width));
  }
  const rows = [...chartRows(charts, draft), gap(charts.length > 0 ? 2 : 0), ...otherMeans];
  if (charts.length + otherMeans.length === 0) return null;
  return titled('Activity', 'From a phone, a watch or their export.', rows, width);
}
