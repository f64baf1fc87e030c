import type { Formats, LocalDate } from '../time';
import { countOf } from '../wording';
import { PART_NAMES, REPORT_PARTS, type ReportPart } from './choices';
import type { Draft, ReportContent } from './content';
import type { Section } from './layout/blocks';
import { contentWidth, documentOf } from './layout/document';
import type { Outline } from './layout/paginate';
import { paperFor } from './layout/paper';
import type { ReportDocument } from './saved';
import { activitySection, measuresSection, otherScoresSection, regionLinesSection } from './sections/charts';
import { comparisonSection } from './sections/comparison';
import { daysSection, periodsSection } from './sections/days';
import { exercisesSection } from './sections/exercises';
import { headerSection, questionsSection } from './sections/header';
import { eventsSection, notesSection, recordsSection } from './sections/lists';
import { doseStepsSection, medicinesSection } from './sections/medicines';
import { methodSection } from './sections/method';
import { flagsFor, painSection } from './sections/pain';
import { sinceStartSection } from './sections/since-start';

/** A section and the part that it belongs to. One with no part draws on several, and checks each itself. */
type Entry = [write: (draft: Draft) => Section | null, part?: ReportPart];

const NO_BREAK_SPACE = '\u00a0';

const SYMPTOM_SUMMARY: Entry[] = [
  [headerSection],
  [questionsSection, 'questions'],
  [comparisonSection],
  [painSection],
];
const TREATMENT_SUMMARY: Entry[] = [
  [exercisesSection, 'adherence'],
  [medicinesSection, 'medications'],
];
const DETAIL: Entry[] = [
  [otherScoresSection, 'symptoms'],
  [regionLinesSection, 'bodyMap'],
  [measuresSection, 'progress'],
  [periodsSection],
  [daysSection],
  [eventsSection],
  [doseStepsSection, 'medications'],
  [recordsSection, 'records'],
  [activitySection, 'activity'],
  [notesSection, 'notes'],
  [methodSection],
];

function outlineOf(draft: Draft): Outline {
  const write = (entries: Entry[]): Section[] =>
    entries.flatMap(([section, part]) => ((!part || draft.includes(part)) && section(draft)) || []);
  const symptoms = write(SYMPTOM_SUMMARY);
  const [sinceStart] = write([[sinceStartSection, 'symptoms']]);
  return {
    summary: [...symptoms, ...write(TREATMENT_SUMMARY)],
    ifRoom: sinceStart ? { section: sinceStart, before: symptoms.length } : null,
    detail: write(DETAIL),
  };
}

/** A reader must never take "left out" for "none". */
function footnoteOf(draft: Draft): string {
  const { figures, conditions, includes } = draft;
  const { condition, otherRegions, exercises, today } = figures;
  const omitted = REPORT_PARTS.filter((part) => !includes(part)).map((part) => PART_NAMES[part]);
  if (includes('activity') && !figures.health.some(({ date }) => date < today))
    omitted.push('activity (no health data)');
  if (condition && conditions.some(({ id }) => id !== condition.id))
    omitted.push('other conditions and their exercises');
  if (includes('bodyMap') && otherRegions > 0)
    omitted.push(`marks on ${countOf(otherRegions, 'other body region')}`);
  return [
    includes('adherence') && exercises.total.partial > 0 && 'Partial counts as half.',
    omitted.length > 0 && `Not included: ${omitted.join(', ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function writeReport(content: ReportContent, formats: Formats): ReportDocument {
  const paper = paperFor(formats.tag);
  const includes = (part: ReportPart): boolean => !content.leftOut.includes(part);
  const day = (date: LocalDate): string => formats.day(date).replace(/ /g, NO_BREAK_SPACE);
  const unflagged = { ...content, formats: { ...formats, day }, includes, width: contentWidth(paper) };
  const draft = { ...unflagged, flags: flagsFor(unflagged) };

  const { range } = content.figures;
  const owner = includes('identity') ? content.profile.name : null;
  const title = ['Recovery report', range.from, 'to', range.to, owner].filter(Boolean).join(' ');
  const parts = { title, owner, outline: outlineOf(draft), footnote: footnoteOf(draft) };
  return { title, range, paper, parts: REPORT_PARTS.filter(includes), ...documentOf(parts, paper) };
}
