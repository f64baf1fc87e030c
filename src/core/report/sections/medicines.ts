import { countsText, percentText } from '../../adherence';
import { medicinesInUse, type MedicineInUse } from '../../figures';
import {
  asNeededInWords,
  dateOfPlanTime,
  doseAdherence,
  doseSplitInWords,
  lastDayBefore,
  regimenInWords,
  type DoseStep,
} from '../../medications';
import { earlierOf, includesDate, type DateRange, type Formats } from '../../time';
import { countOf, joinDetails } from '../../wording';
import type { Draft } from '../content';
import { paragraph, table, titled, type Section } from '../layout/blocks';
import type { Text } from '../layout/text';

const NAME_WIDTH = 205;

/** The dose printed is the last one in the range, so whatever makes it untrue of other days is said beside it. */
function regimenText({ tally: { plan }, steps }: MedicineInUse, range: DateRange, formats: Formats): string {
  const [first, last] = [steps[0], steps.at(-1)];
  if (!first || !last) return '';
  const trackFrom = plan.medication.trackFrom && dateOfPlanTime(plan.medication.trackFrom);
  const gaps = plan.interruptions.flatMap(({ kind, startsAt, endsAt }) => {
    const [from, to] = [dateOfPlanTime(startsAt), endsAt && lastDayBefore(endsAt)];
    const isEmpty = endsAt !== null && endsAt <= startsAt;
    const isOutside = from > earlierOf(last.to ?? range.to, range.to) || (to && to < range.from);
    if (isEmpty || isOutside || (kind === 'stop' && !to)) return [];
    return `paused ${to ? formats.range({ from, to }) : `from ${formats.day(from)}`}`;
  });
  return joinDetails(
    regimenInWords(last.version.regimen, formats),
    last.from > range.from && `${steps.length > 1 ? 'changed' : 'from'} ${formats.day(last.from)}`,
    last.to && last.to <= range.to && `until ${formats.day(last.to)}`,
    trackFrom &&
      trackFrom > plan.medication.startDate &&
      includesDate(range, trackFrom) &&
      `tracked from ${formats.day(trackFrom)}`,
    ...gaps,
  );
}

function countsCell({ tally, steps }: MedicineInUse): Text {
  const adherence = doseAdherence(tally.counts);
  const wasAsNeeded = tally.counts.asNeeded > 0 || steps.some(({ version }) => version.regimen.asNeeded);
  if (adherence.scheduled + tally.counts.extra === 0)
    return wasAsNeeded ? asNeededInWords(tally) : '— no doses counted yet';
  return [
    { bold: percentText(adherence) },
    ` of ${countOf(adherence.scheduled, 'dose')}: ${doseSplitInWords(tally)}`,
    wasAsNeeded && `\nAs needed: ${asNeededInWords(tally)}`,
  ];
}

export function medicinesSection(draft: Draft): Section {
  const { figures, formats, width } = draft;
  const medicines = medicinesInUse(figures.doses, formats);
  if (medicines.length === 0) {
    return titled('Medicines', null, [paragraph('No medicines were entered for this period.', width)], width);
  }
  const total = doseAdherence(figures.doses.total);
  const title =
    total.scheduled === 0
      ? 'Medicines'
      : `Medicines: ${percentText(total)} of scheduled doses (${countsText(total)})`;
  const rows = medicines.map((medicine) => [
    [{ bold: medicine.tally.plan.medication.name }, ' ', regimenText(medicine, figures.range, formats)],
    countsCell(medicine),
  ]);
  const names = medicines.map(({ tally }) => tally.plan.medication.name);
  return table({ title, columns: [{ width: NAME_WIDTH }, {}], rows, names }, width);
}

/** Earlier versions are not read, so the start of a step that began before the range is not known. */
function stepDates({ from, to }: DoseStep, range: DateRange, formats: Formats): string {
  if (!to) return `from ${formats.day(from)}`;
  return from < range.from ? `until ${formats.day(to)}` : formats.range({ from, to });
}

/** Each step of every medicine whose dose changed, such as a taper. */
export function doseStepsSection(draft: Draft): Section | null {
  const { formats, width } = draft;
  const rows = medicinesInUse(draft.figures.doses, formats)
    .filter(({ steps }) => steps.length > 1)
    .flatMap(({ tally, steps }) =>
      steps.map((step): Text[] => [
        { bold: tally.plan.medication.name },
        stepDates(step, draft.figures.range, formats),
        regimenInWords(step.version.regimen, formats),
      ]),
    );
  if (rows.length === 0) return null;
  return table({ title: 'Dose history', columns: [{ width: 150 }, { width: 160 }, {}], rows }, width);
}
