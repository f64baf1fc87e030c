import { dateTicks, type DateAxis, type Dot, type Line, type Plot, type ValueAxis } from '../../charts';
import { SCALES, type ScoreKey } from '../../check-ins';
import type { Formats } from '../../time';
import { capitalised } from '../../wording';
import { markup, type Markup } from '../layout/markup';
import { widthOf } from '../layout/text';
import { label, rule, TO_BASELINE } from './svg';

export const DATE_LABELS_HEIGHT = 15;

/** "Worst 10", "5", "None 0" */
export function scoreTickLabel(key: ScoreKey): (value: number) => string {
  const ends: Record<number, string> = { 0: SCALES[key].zeroMeans, 10: SCALES[key].tenMeans };
  return (value) => capitalised(`${ends[value] ?? ''} ${value}`.trim());
}

export function grid(plot: Plot, values: ValueAxis, write: (value: number) => string): Markup {
  return markup`${values.ticks.map(({ value, y }, index) => [
    rule(plot.left, plot.right, y, index === 0 ? '#000' : undefined),
    label(write(value), plot.left - 5, y + TO_BASELINE - (index === 0 ? 2 : 0), { anchor: 'end' }),
  ])}`;
}

export function dateLabels(plot: Plot, dates: DateAxis, formats: Formats): Markup {
  const spacing = widthOf(formats.day('2000-11-28')) + 12;
  return markup`${dateTicks(dates, formats, spacing).map(({ x, label: text }) => [
    markup`<path d="M${x} ${plot.bottom}v3" stroke="#000" stroke-width="0.7"/>`,
    label(text, Math.min(x, plot.right - widthOf(text) / 2), plot.bottom + 13),
  ])}`;
}

/** Above its dot, or below in a dip, and a little towards the side on which the line falls away. */
function valueLabel(
  dot: Dot,
  before: Dot | undefined,
  after: Dot | undefined,
  text: string,
  plot: Plot,
): Markup {
  const isHigher = (other: Dot | undefined): number => Number(other !== undefined && other.y < dot.y - 1);
  const isDip = isHigher(before) + isHigher(after) === 2 && dot.y < plot.bottom - 14;
  const half = widthOf(text) / 2;
  const isCrowded = [before, after].some((other) => other && Math.abs(other.x - dot.x) < 2 * half + 8);
  const x = Math.min(plot.right - half, dot.x + (isCrowded ? 0 : 2 * (isHigher(before) - isHigher(after))));
  const [centre, baseline] = [Math.max(plot.left + half, x), isDip ? dot.y + 12.5 : dot.y - 5];
  // The patch keeps grid lines from striking the number through.
  const patch = markup`<rect x="${centre - half}" y="${baseline - 8.5}" width="${2 * half}" height="10" fill="#fff"/>`;
  return markup`${patch}${label(text, centre, baseline, { isBold: true })}`;
}

/** With `write`, each dot carries its value, provided that they all have room. */
export function lineMarkup(
  { path, spread, dots }: Line,
  plot: Plot,
  write?: (value: number) => string,
): Markup {
  const tightest = Math.min(...dots.slice(1).map((dot, index) => dot.x - (dots[index]?.x ?? 0)));
  const texts = write ? dots.map(({ mean }) => write(mean)) : [];
  const hasRoom = texts.every((text) => Math.max(9, widthOf(text)) <= tightest);
  return markup`<path d="${spread}" stroke="#8c8c8c" stroke-width="2" stroke-linecap="round"/>
${write && hasRoom && dots.map((dot, index) => valueLabel(dot, dots[index - 1], dots[index + 1], write(dot.mean), plot))}
<path d="${path}" fill="none" stroke="#000" stroke-width="1.2" stroke-linejoin="round"/>
${dots.map(({ x, y }) => markup`<circle cx="${x}" cy="${y}" r="${tightest < 8 ? 1.6 : 2.5}"/>`)}`;
}
