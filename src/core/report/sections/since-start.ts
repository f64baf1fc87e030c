import { binsOf, fixedAxis } from '../../charts';
import { startLabel } from '../../conditions';
import { addDays, earlierOf, lengthInDays } from '../../time';
import { capitalised } from '../../wording';
import { coveredConditions, painName, type Draft } from '../content';
import { box, drawing, label, rule } from '../drawings/svg';
import { heading, paragraph, sideBySide, stack, underRule, type Section } from '../layout/blocks';
import { markup } from '../layout/markup';
import { widthOf } from '../layout/text';

const KEY_WIDTH = 140;
const MOST_BARS = 12;
const BAR = { top: 9, bottom: 36, width: 20 };
const HEIGHT = 50;

/** Weeks to a bar while a dozen bars can hold them, then fortnights and so on, then years. */
const STEPS = [
  ...[1, 2, 4, 8, 13].map((weeks) => ({ days: 7 * weeks, units: weeks, unit: 'week' })),
  ...[1, 2, 5].map((years) => ({ days: 365 * years, units: years, unit: 'year' })),
];

/** Mean pain from the start of the condition, which puts the report's few days in their place. */
export function sinceStartSection(draft: Draft): Section | null {
  const { figures, conditions, painSinceStart, formats, width } = draft;
  const { range } = figures;
  const [condition] = coveredConditions(figures.condition, conditions);
  const start = condition?.startDate;
  if (!start || !painSinceStart.some(({ date }) => date < range.from)) return null;

  const days = lengthInDays({ from: start, to: range.to });
  const step = STEPS.find((candidate) => candidate.days * MOST_BARS >= days);
  if (!step) return null;
  const periods = Array.from({ length: Math.ceil(days / step.days) }, (_, index) => ({
    from: addDays(start, index * step.days),
    to: earlierOf(addDays(start, (index + 1) * step.days - 1), range.to),
  }));
  const bins = binsOf(painSinceStart, periods);
  if (bins.at(-1)?.count === 0) bins.pop();
  // With every bar inside the report, the pain chart already says it all.
  if (bins.every(({ to }) => to >= range.from)) return null;

  const chartWidth = width - KEY_WIDTH;
  const axis = fixedAxis([0, 10], BAR);
  const isRoomy = widthOf(`Week ${bins.length * step.units}`) + 4 <= chartWidth / bins.length;
  const bars = bins.map(({ mean, to }, index) => {
    const x = (chartWidth * (index + 0.5)) / bins.length;
    const number = (index + 1) * step.units;
    const under = label(isRoomy ? `${capitalised(step.unit)} ${number}` : String(number), x, HEIGHT - 2);
    if (mean === null) return [label('–', x, BAR.bottom - 3), under];
    const y = axis.y(mean);
    return [
      box(x - BAR.width / 2, y, BAR.width, BAR.bottom - y, to >= range.from ? '#000' : '#fff'),
      label(formats.number(mean, 1), x, y - 3, { isBold: true }),
      under,
    ];
  });

  const title = `${painName(draft)} since ${startLabel(condition.startKind).toLowerCase()}`;
  const reading =
    step.units === 1
      ? `Mean by ${step.unit}, 0–10`
      : `Mean of ${step.units} ${step.unit}s, up to the ${step.unit} shown`;
  const key = stack(
    heading(title, null, KEY_WIDTH),
    paragraph(`${reading}\nFilled: in this report`, KEY_WIDTH),
  );
  const description = `${title}: ${bins.map(({ mean }) => mean ?? 'no entry').join(', ')}`;
  const chart = drawing(
    chartWidth,
    HEIGHT,
    description,
    markup`${rule(0, chartWidth, BAR.bottom, '#000')}${bars}`,
  );
  return {
    rows: [sideBySide([key, KEY_WIDTH], [chart, chartWidth])],
    frame: (rows) => underRule(stack(...rows)),
  };
}
