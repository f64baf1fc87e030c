import { placeName, regionName, type RegionHeat } from '../../body';
import { flagsOf, periodUnitFor, type Flag } from '../../charts';
import { coverageText, markersOf, type Marker, type MarkerKind } from '../../figures';
import type { LocalDate } from '../../time';
import { countOf, joinDetails } from '../../wording';
import type { ReportPart } from '../choices';
import { painName, type Draft } from '../content';
import { BODY_MAP_WIDTH, bodyMap, PIN_LETTERS } from '../drawings/body-map';
import { painChart, painChartAxis } from '../drawings/pain-chart';
import {
  gap,
  heading,
  paragraph,
  sideBySide,
  stack,
  titled,
  underRule,
  type Block,
  type Section,
} from '../layout/blocks';
import { linesOf, type Text } from '../layout/text';

const GAP = 12;
const FLAG_SPACING = 19;
const MOST_LINES_OF_FLAGS = 2;
/** More would bury the changes. They are all listed under Records. */
const MOST_APPOINTMENTS_FLAGGED = 6;
const FLAGS_ELSEWHERE = 'The numbers above the chart are listed under “Changes and events”.';

const PART_OF_MARKER: Record<MarkerKind, ReportPart> = {
  exercises: 'adherence',
  doses: 'medications',
  appointment: 'records',
  milestone: 'progress',
  flare: 'symptoms',
};

type Unflagged = Omit<Draft, 'flags'>;

export const hasPainChart = ({ figures, includes }: Unflagged): boolean =>
  includes('symptoms') && figures.scores.pain.values.length > 0;
const hasBodyMap = ({ figures, includes }: Unflagged): boolean =>
  includes('bodyMap') && figures.heat.length > 0;
const chartWidth = (draft: Unflagged): number => draft.width - (hasBodyMap(draft) ? BODY_MAP_WIDTH + GAP : 0);

/** A part that is left out leaves no marker either: a dose change would name the medicine. */
export function flagsFor(draft: Unflagged): Flag<Marker>[] {
  const hasManyVisits = draft.figures.appointments.length > MOST_APPOINTMENTS_FLAGGED;
  const markers = markersOf(draft.figures, draft.formats).filter(
    ({ kind }) => draft.includes(PART_OF_MARKER[kind]) && !(hasManyVisits && kind === 'appointment'),
  );
  return flagsOf(markers, painChartAxis(draft.figures.range, chartWidth(draft)), FLAG_SPACING);
}

function chartColumn(draft: Draft, width: number): Block {
  const { range, scores } = draft.figures;
  const mean = draft.formats.number(scores.pain.mean ?? 0, 1);
  const isDaily = periodUnitFor(range) === 'day';

  const title = `${painName(draft)} by ${isDaily ? 'day' : 'week'}`;
  const remark = `Mean ${mean}, ${coverageText(scores.pain.values.length, range)}${isDaily ? '' : '. Grey: lowest to highest'}`;
  return stack(heading(title, remark, width), painChart(draft, width, `${title}. ${remark}.`));
}

export function oneLinePerDate(markers: readonly Marker[]): Pick<Marker, 'date' | 'text'>[] {
  const texts = new Map<LocalDate, string[]>();
  for (const { date, text } of markers) texts.set(date, [...(texts.get(date) ?? []), text]);
  return Array.from(texts, ([date, ofDate]) => ({ date, text: ofDate.join('; ') }));
}

/** What the chart's numbers stand for, or null when that is too long for page 1. */
export function flagKey({ flags, formats, width }: Draft): Text | null {
  const key: Text = flags.flatMap(({ number, markers }) => [
    number > 1 && ' · ',
    { bold: `${number}\u00a0` },
    oneLinePerDate(markers)
      .map(({ date, text }) => `${text}, ${formats.day(date)}`)
      .join('; '),
  ]);
  return linesOf(key, width) <= MOST_LINES_OF_FLAGS ? key : null;
}

function regionLine(heat: RegionHeat, letter: string | undefined, { figures, formats, width }: Draft): Block {
  const { region, views, kinds, daysMarked, mean, peak, lastDate } = heat;
  const details = joinDetails(
    kinds.slice(0, 2).join(', '),
    `${daysMarked} of ${countOf(figures.checkInDays, 'check-in day')}`,
    mean === null ? 'not rated' : `mean ${formats.number(mean, 1)}, peak ${peak}`,
    `last ${formats.day(lastDate)}`,
  );
  return paragraph(
    [{ bold: `${letter ? `${letter}\u00a0 ` : ''}${placeName(region, ...views)}` }, ` · ${details}`],
    width,
  );
}

/** The pain chart beside the body map, and under them the key to each. */
export function painSection(draft: Draft): Section | null {
  const { figures, includes, width } = draft;
  const columns: [Block, number][] = [];
  if (hasPainChart(draft)) columns.push([chartColumn(draft, chartWidth(draft)), chartWidth(draft)]);
  if (hasBodyMap(draft)) {
    columns.push([stack(heading('Where', null, BODY_MAP_WIDTH), bodyMap(figures.heat)), BODY_MAP_WIDTH]);
  }
  const absences = [
    includes('symptoms') && !hasPainChart(draft) && 'No pain scores were logged in this period.',
    includes('bodyMap') && !hasBodyMap(draft) && 'No pain areas were marked in this period.',
  ].flatMap((absence) => (absence ? paragraph(absence, width) : []));
  if (columns.length === 0) return absences.length > 0 ? titled('Pain', null, absences, width) : null;

  const key =
    hasPainChart(draft) && draft.flags.length > 0
      ? [paragraph(flagKey(draft) ?? FLAGS_ELSEWHERE, width)]
      : [];
  const drawings = stack(sideBySide(...columns), gap(3), ...key, ...absences);
  const regions = hasBodyMap(draft) ? figures.heat : [];
  return {
    rows: regions.map((area, rank) => ({
      ...regionLine(area, PIN_LETTERS[rank], draft),
      name: regionName(area.region),
    })),
    frame: (rows, isContinued) =>
      isContinued
        ? titled('Where', null, rows, width).frame(rows, true)
        : underRule(stack(drawings, ...rows)),
  };
}
