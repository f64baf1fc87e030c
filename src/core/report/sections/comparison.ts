import { regionName } from '../../body';
import type { DatedValue } from '../../charts';
import { directionText, SCALES } from '../../check-ins';
import { compareWeeks, meanWithin, TOO_FEW_TO_COMPARE } from '../../figures';
import { doseCountsIn } from '../../medications';
import { measureTitle, valueInWords, type MeasureSeries } from '../../progress';
import { includesDate, type DateRange, type Formats } from '../../time';
import { countOf } from '../../wording';
import { painName, type Draft } from '../content';
import { table, type Section } from '../layout/blocks';
import type { Text } from '../layout/text';

const COLUMN_WIDTH = 140;

export function meanText(values: readonly DatedValue[], period: DateRange, formats: Formats): Text {
  const within = meanWithin(values, period);
  return within
    ? [{ bold: formats.number(within.mean, 1) }, ` (${countOf(within.days, 'day')})`]
    : 'no entry';
}

function readingText(
  { measure, readings }: MeasureSeries,
  period: DateRange,
  isOpening: boolean,
  formats: Formats,
): Text {
  const reading = readings.filter(({ date }) => includesDate(period, date)).at(isOpening ? 0 : -1);
  if (!reading) return 'no entry';
  return [{ bold: valueInWords(measure, reading.value, formats) }, ` on ${formats.day(reading.date)}`];
}

/** First week against last, as plain numbers. A range under 14 days has one column for all of it. */
export function comparisonSection(draft: Draft): Section | null {
  const { figures, formats, includes, width } = draft;
  const { weeks, range, scores, heat, otherRegions, progress, doses } = figures;
  const periods = weeks ? [weeks.first, weeks.last] : [range];
  const meanRow = (name: Text, values: DatedValue[]): Text[][] => {
    if (values.length === 0) return [];
    if (weeks && !compareWeeks(values, weeks)) return [[name, TOO_FEW_TO_COMPARE]];
    return [[name, ...periods.map((period) => meanText(values, period, formats))]];
  };

  const rows: Text[][] = [];
  const names: string[] = [];
  if (includes('symptoms')) {
    for (const key of ['pain', 'stiffness'] as const) {
      const name = key === 'pain' ? painName(draft) : SCALES[key].name;
      rows.push(...meanRow(`${name}, mean (${directionText(key)})`, scores[key].values));
    }
  }
  // When other regions hurt too, overall pain says little about this condition.
  if (includes('bodyMap') && otherRegions > 0) {
    for (const { region, line } of heat)
      rows.push(...meanRow(`${regionName(region)}, mean (${directionText('pain')})`, line));
  }
  if (includes('medications') && doses.total.asNeeded > 0) {
    rows.push([
      'As-needed doses logged',
      ...periods.map((period) => ({ bold: String(doseCountsIn(doses, period).asNeeded) })),
    ]);
  }
  for (const series of includes('progress') ? progress.series : []) {
    if (!series.readings.some(({ date }) => periods.some((period) => includesDate(period, date)))) continue;
    names[rows.length] = measureTitle(series.measure);
    rows.push([
      [measureTitle(series.measure), series.measure.kind === 'goal' && ', own goal (10 = able)'],
      ...periods.map((period) => readingText(series, period, period === weeks?.first, formats)),
    ]);
  }
  if (rows.length === 0) return null;

  const columns = periods.map((period) => ({
    head: formats.range(period),
    width: (2 * COLUMN_WIDTH) / periods.length,
  }));
  return table(
    { title: weeks ? 'First and last week' : 'At a glance', columns: [{}, ...columns], rows, names },
    width,
  );
}
