import { hasAmount, hasFirmAmount, hasFrequency, isEmpty, overlaps, type Facts } from '../facts';
import type { Statement } from '../sentence/statements';
import { doseOf, isBlock, isLoneDose, isNamed, standsAboveList, type Context, type Entry } from './entry';
import { opensExercise } from './openings';

/** A `heading` lends its facts to the lines below, and a `lineHeading` to the rest of its own line. */
export type Role = 'exercise' | 'heading' | 'lineHeading' | 'aboutEarlier' | 'stage' | 'detail' | 'unread';

/** For each statement, the first nameless dose below it, unless another name comes first. */
export function dosesAhead(statements: readonly Statement[]): (Facts | null)[] {
  const doses: (Facts | null)[] = [];
  let ahead: Facts | null = null;
  /** Unknown words in mid-paragraph may be a name or only a subtitle, so a plainer title above still gets the dose. */
  let isClaimedLoosely = false;
  for (const statement of [...statements].reverse()) {
    const { kind, facts, line, startsLine, aside } = statement;
    const isTitle = startsLine && (kind === 'exercise' || line.marker !== null);
    doses.push(isClaimedLoosely && !isTitle ? null : ahead);

    const isUnknownName = startsLine && kind === 'name';
    const isClaimed =
      (startsLine && (kind === 'exercise' || line.marker === 'name')) ||
      (isUnknownName && (line.marker !== null || line.afterBlank));
    if (isLoneDose(statement) && !isClaimed) [ahead, isClaimedLoosely] = [facts, false];
    else if (isClaimed || hasFirmAmount(facts) || aside === 'medicine' || aside === 'care') ahead = null;
    else if (isUnknownName) isClaimedLoosely = true;
  }
  return doses.reverse();
}

/** Between two exercises, a line of facts ends the one above or heads those below. */
function headsThoseBelow({ facts, line }: Statement, current: Entry, next: Statement): boolean {
  const aboveIsLent = hasAmount(current.lent);
  const aboveNeedsIt = isBlock(current) && hasAmount(facts) && !hasAmount(current.facts) && !aboveIsLent;
  if (aboveNeedsIt || line.indent > current.opening.line.indent) return false;

  const startsParagraph = line.afterBlank && !next.line.afterBlank;
  if (facts.weeks || startsParagraph || overlaps(current.facts, facts)) return true;
  if (hasAmount(facts)) return aboveIsLent && (line.afterBlank || next.line.marker !== null);
  if (!hasFrequency(facts) || (isBlock(current) && !aboveIsLent)) return false;
  return hasFrequency(current.facts) || (hasFrequency(current.lent) && !next.line.afterBlank);
}

/** A line of facts with no name: about the exercise above, all above, or those below. */
function roleOfFacts(statement: Statement, { current, next, afterOtherCare }: Context): Role {
  const { facts, keys, line, startsLine, endsWithColon, isAboutSeveral } = statement;
  const leadsItsLine = endsWithColon || (startsLine && current?.opening.line !== line);
  if (leadsItsLine && next?.line === line && isNamed(next)) return 'lineHeading';
  if (afterOtherCare && !isAboutSeveral && !endsWithColon && !line.afterBlank) return 'unread';
  if (keys.includes('above')) return 'aboutEarlier';
  if (keys.includes('following') || keys.includes('below')) return 'heading';
  if (endsWithColon && next && !isLoneDose(next)) return 'heading';
  if (!current) return next ? 'heading' : 'aboutEarlier';

  const doseFollows = next !== undefined && isLoneDose(next) && !hasAmount(current.facts);
  if (facts.weeks && (hasAmount(facts) || !startsLine || doseFollows)) return 'stage';
  if (!startsLine) return isAboutSeveral || !hasAmount(facts) ? 'aboutEarlier' : 'detail';

  const leadsList = next !== undefined && !next.aside && (isNamed(next) || next.kind === 'section');
  if (isAboutSeveral) {
    const endsBlock = isBlock(current) && !keys.includes('all');
    const closesList = !leadsList || (!line.afterBlank && (next.line.afterBlank || endsBlock));
    return closesList ? 'aboutEarlier' : 'heading';
  }
  if (leadsList) return headsThoseBelow(statement, current, next) ? 'heading' : 'detail';
  const isFooter = line.afterBlank || (!isBlock(current) && line.indent <= current.opening.line.indent);
  return isFooter && !hasAmount(facts) ? 'aboutEarlier' : 'detail';
}

/** Words with no dose belong to the exercise above while its paragraph lasts. */
function continuesExercise(statement: Statement, { current, doseAhead }: Context): boolean {
  if (!current) return false;
  const { line, kind, startsLine, isCaution, isAboutSeveral } = statement;
  const last = current.statements.at(-1);
  const hasBlock = isBlock(current);
  if (doseAhead && !overlaps(doseOf(current), doseAhead) && (hasBlock || !line.afterBlank)) return true;
  if (!startsLine) return last?.line === line && (kind !== 'talk' || hasBlock || isCaution);
  if (line.indent > current.opening.line.indent + 1) return true;
  if (line.afterBlank) return hasBlock && kind === 'instruction' && !isCaution && current.notes.length === 0;
  if (kind === 'instruction' || kind === 'none') return true;
  const goesOnExplaining = hasBlock && !hasAmount(current.lent) && last?.kind === 'instruction';
  return kind === 'talk' && !isAboutSeveral && goesOnExplaining;
}

/** Words that could have been a name, and opened no exercise. */
function roleOfTitle(statement: Statement, context: Context): Role | null {
  const { kind, facts, line, startsLine, endsWithColon } = statement;
  const { current, next, doseAhead } = context;
  if (next?.line === line && isNamed(next) && current?.opening.line !== line) return 'lineHeading';
  const isSetOff = line.afterBlank || !current || standsAboveList(statement, next);
  const headsList = kind === 'section' || endsWithColon || (isNamed(next) && isSetOff);
  if (startsLine && headsList && !(doseAhead && continuesExercise(statement, context))) return 'heading';
  return current && hasAmount(facts) && !hasAmount(doseOf(current)) ? 'detail' : null;
}

export function roleOf(statement: Statement, context: Context): Role {
  const { kind, facts, aside, isAboutSeveral } = statement;
  if (aside) return 'unread';
  if (opensExercise(statement, context)) return 'exercise';
  const isProse = kind === 'instruction' || kind === 'talk';
  if (!isEmpty(facts) && (kind === 'none' || (isProse && isAboutSeveral)))
    return roleOfFacts(statement, context);
  if (kind === 'none' && statement.endsWithColon && statement.startsLine && isNamed(context.next))
    return 'heading';
  const asTitle = isProse || kind === 'none' ? null : roleOfTitle(statement, context);
  return asTitle ?? (continuesExercise(statement, context) ? 'detail' : 'unread');
}
