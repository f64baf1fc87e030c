import { countsText, percentText } from '../../adherence';
import {
  lastDayInUse,
  prescriptionText,
  REASON_WORDS,
  scheduleText,
  SESSION_REASONS,
  SIDE_WORDS,
  type ExerciseFigures,
  type SessionTally,
} from '../../exercises';
import { lowestFirst } from '../../figures';
import type { DateRange, Formats } from '../../time';
import { countOf, joinDetails } from '../../wording';
import type { Draft } from '../content';
import { paragraph, table, titled, type Column, type Section } from '../layout/blocks';
import type { Text } from '../layout/text';

const COLUMNS: Column[] = [
  {},
  { head: 'Done', width: 34, isNumeric: true },
  { head: 'Partial', width: 42, isNumeric: true },
  { head: 'Skipped', width: 49, isNumeric: true },
  { head: 'No entry', width: 51, isNumeric: true },
  { head: '%', width: 41, isNumeric: true },
  { head: 'Pain during', width: 98 },
];

function untilText({ plan }: ExerciseFigures, range: DateRange, formats: Formats): string | null {
  const lastDay = lastDayInUse(plan, range.to);
  return lastDay < range.to ? `until ${formats.day(lastDay)}` : null;
}

function countCells(tally: SessionTally): Text[] {
  return [
    ...[tally.done, tally.partial, tally.skipped, tally.noEntry].map(String),
    { bold: percentText(tally) },
  ];
}

function exerciseRow(figures: ExerciseFigures, range: DateRange, formats: Formats): Text[] {
  const { plan, prescription, tally, painDuring, pausedDays } = figures;
  const { trackFrom, startDate } = plan.program;

  const details = joinDetails(
    scheduleText(prescription.schedule, formats),
    trackFrom && trackFrom > startDate && trackFrom > range.from && `tracked from ${formats.day(trackFrom)}`,
    untilText(figures, range, formats),
    pausedDays > 0 && `${countOf(pausedDays, 'day')} paused`,
    tally.moved > 0 && `${tally.moved} moved`,
    tally.extra > 0 && `${tally.extra} ${tally.scheduled === 0 ? 'logged' : 'extra'}`,
  );
  const pain = painDuring
    ? `${formats.number(painDuring.mean, 1)} (${countOf(painDuring.ratings, 'rating')})${painDuring.ratings > 1 ? `\npeak ${painDuring.peak}` : ''}`
    : 'not rated';
  return [
    [{ bold: plan.exercise.name }, ` ${prescriptionText(prescription)}\n`, details],
    ...countCells(tally),
    pain,
  ];
}

/** One line, without the prescription. */
function briefRow(figures: ExerciseFigures, range: DateRange, formats: Formats): Text[] {
  const { plan, prescription, tally, painDuring, pausedDays } = figures;
  const { side } = prescription;
  const details = joinDetails(
    side && SIDE_WORDS[side],
    untilText(figures, range, formats),
    pausedDays > 0 && `${countOf(pausedDays, 'day')} paused`,
  );
  return [
    [{ bold: plan.exercise.name }, ` ${details}`],
    ...countCells(tally),
    painDuring ? `${formats.number(painDuring.mean, 1)}, peak ${painDuring.peak}` : 'not rated',
  ];
}

function reasonsNote(exercises: ExerciseFigures[]): string | undefined {
  const reasons = SESSION_REASONS.map((reason) => ({
    words: REASON_WORDS[reason].toLowerCase(),
    times: exercises.reduce((times, { reasons: given }) => times + (given[reason] ?? 0), 0),
  }))
    .filter(({ times }) => times > 0)
    .sort((a, b) => b.times - a.times)
    .map(({ words, times }) => `${words} (${times})`);
  return reasons.length > 0 ? `Reasons for skipping or stopping short: ${reasons.join(', ')}` : undefined;
}

export function exercisesSection({ figures, formats, width }: Draft): Section {
  const { exercises, total } = figures.exercises;
  if (exercises.length === 0) {
    return titled('Exercises', null, [paragraph('No exercises were entered for this period.', width)], width);
  }
  const title =
    total.scheduled === 0 ? 'Exercises' : `Exercises: ${percentText(total)} (${countsText(total)})`;
  const listed = lowestFirst(exercises);
  const names = listed.map(({ plan, tally }) => `${plan.exercise.name} ${percentText(tally)}`);
  const rows = listed.map((exercise) => exerciseRow(exercise, figures.range, formats));
  const briefRows = listed.map((exercise) => briefRow(exercise, figures.range, formats));
  return {
    ...table({ title, columns: COLUMNS, rows, note: reasonsNote(exercises) }, width),
    brief: table(
      {
        title,
        columns: COLUMNS,
        rows: briefRows,
        names,
        note: 'Prescriptions and reasons for skipping are on the following pages.',
      },
      width,
    ),
  };
}
