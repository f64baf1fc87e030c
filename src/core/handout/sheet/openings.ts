import { contradicts, hasAmount, hasFirmAmount, hasFrequency, hasReps, overlaps } from '../facts';
import type { Statement } from '../sentence/statements';
import { commonNameLength, nameKey } from '../vocabulary';
import { awaitsDose, doseOf, isBlock, isNamed, standsAboveList, type Context, type Entry } from './entry';

const WHOLE_BODY_VERB = /^(Stand|Sit|Lie|Walk|Kneel|Balance|Step|Lying|Standing|Sitting)\b/;
const DOSE_VERB = /^(Hold|Repeat|Rest|Relax)\b/;

/** It stands where the next item of the list would. */
function isNewItem({ startsLine, line }: Statement, current: Entry | null): boolean {
  if (!startsLine || !line.marker) return false;
  const above = current?.opening.line;
  if (!above || line.marker === 'name') return true;
  return line.marker === above.marker && line.indent <= above.indent + 1;
}

function standsApart(statement: Statement, current: Entry | null): boolean {
  return !current || isNewItem(statement, current) || (statement.startsLine && statement.line.afterBlank);
}

/** The exercise above has its dose, so the next dose must be another's. */
function doseAheadIsAnothers({ current, doseAhead }: Context): boolean {
  return current !== null && doseAhead !== null && overlaps(doseOf(current), doseAhead);
}

/** Words that are not of the trade name an exercise only where the layout or a dose says so. */
function unknownNameOpens(statement: Statement, context: Context): boolean {
  const { kind, facts, line, startsLine, endsWithColon } = statement;
  const { current, doseAhead, heading, afterOtherCare } = context;
  if (afterOtherCare && !facts.sets && !facts.holdSec && !doseAhead?.sets) return false;
  const isApart = standsApart(statement, current);
  if (hasFirmAmount(facts) || (hasAmount(facts) && hasFrequency(facts)))
    return isApart || !awaitsDose(current) || !current.opening.startsLine;
  if (!startsLine && current?.opening.line === line) return false;

  const isItem = isNewItem(statement, current);
  if (doseAhead) {
    const isSubtitle = !isItem && awaitsDose(current) && current.opening.kind === 'exercise';
    return (isApart && !isSubtitle) || doseAheadIsAnothers(context);
  }
  const hasSomeDose = hasAmount(heading) || hasAmount(facts) || (hasFrequency(facts) && current !== null);
  return kind === 'name' && isItem && !endsWithColon && hasSomeDose;
}

/** "Calf stretch", then "Stretch for 30 s". */
function describesExerciseAbove(statement: Statement, current: Entry | null): boolean {
  if (standsApart(statement, current) || !awaitsDose(current)) return false;
  if (nameKey(current.opening.name).includes(nameKey(statement.name))) return true;
  const isBareWords = commonNameLength(statement.keys) === 0 && !hasAmount(statement.facts);
  return isBareWords && !hasFrequency(current.facts) && !hasFrequency(current.lent);
}

function knownNameOpens(statement: Statement, context: Context): boolean {
  const { facts, keys, startsLine, endsWithColon } = statement;
  const { current, next, doseAhead, heading } = context;
  if (describesExerciseAbove(statement, current)) return false;
  if (hasAmount(facts)) return true;

  const isCommon = commonNameLength(keys) > 0;
  if (doseAhead) {
    const aboveIsComplete = doseAheadIsAnothers(context) || hasAmount(current?.lent ?? {});
    return isCommon || aboveIsComplete || standsApart(statement, current);
  }
  if (isNamed(next) && (endsWithColon || standsAboveList(statement, next))) return false;
  if (hasFrequency(facts) || isNewItem(statement, current)) return true;
  return startsLine && (isCommon || hasAmount(heading) || (hasFrequency(heading) && keys.length <= 4));
}

/** A leaflet may describe an exercise and never name it. */
function instructionOpens(statement: Statement, { current, doseAhead, afterOtherCare }: Context): boolean {
  const { facts, line, startsLine, name, isCaution, isAboutSeveral } = statement;
  const dose = hasAmount(facts) ? facts : doseAhead;
  if (!dose || !name || isAboutSeveral || DOSE_VERB.test(name)) return false;
  const hasWholeDose = hasAmount(facts) && hasFrequency(facts) && !isCaution;
  if (hasWholeDose && current && hasAmount(current.facts) && hasFrequency(current.facts)) return true;
  if (!startsLine) return hasWholeDose && !current;
  if (isCaution && !hasAmount(facts) && !line.marker) return false;
  if (afterOtherCare && !line.marker && !line.afterBlank) return false;
  if (!current) return true;

  const isItem = isNewItem(statement, current);
  if (!hasAmount(doseOf(current))) return isItem && line.afterBlank && current.opening.kind === 'instruction';
  if (isItem || (line.afterBlank && overlaps(current.facts, dose))) return true;
  const followsOneLiner = !isBlock(current) && hasAmount(facts) && line.indent <= current.opening.line.indent;
  const isComplete = hasFrequency(facts) || hasReps(facts) || !!facts.sets || WHOLE_BODY_VERB.test(name);
  return followsOneLiner && (isComplete || contradicts(current.facts, facts));
}

/** "Balance 3 x 30 s" is an exercise, unless a list follows it. */
function sectionNamesExercise(statement: Statement, { next, doseAhead }: Context): boolean {
  const { facts, line, endsWithColon } = statement;
  const hasOwnDose = hasFirmAmount(facts);
  const headsList = isNamed(next) && (endsWithColon || !hasOwnDose || !next?.line.marker !== !line.marker);
  const isAboutSeveral =
    statement.isAboutSeveral && !/^(stretches|exercises)$/.test(statement.keys.at(-1) ?? '');
  return (hasOwnDose || doseAhead !== null) && !headsList && !isAboutSeveral;
}

/** Whether a new exercise begins with this statement. */
export function opensExercise(statement: Statement, context: Context): boolean {
  const { kind, change, line, startsLine } = statement;
  if (kind === 'instruction')
    return (line.marker === 'name' && startsLine) || instructionOpens(statement, context);
  if (!isNamed(statement) && !(kind === 'section' && sectionNamesExercise(statement, context))) return false;
  if (change || (line.marker === 'name' && startsLine)) return true;
  return kind === 'exercise' ? knownNameOpens(statement, context) : unknownNameOpens(statement, context);
}
