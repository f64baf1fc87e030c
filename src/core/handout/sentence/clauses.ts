import { contradicts, hasAmount, hasFirmAmount, hasFrequency, overlaps, without, type Facts } from '../facts';
import { factsIn, keysOf, type Piece } from './pieces';
import { hasCommonName, subjectOf, type Subject } from './subjects';
import { asideOf, type Aside } from './asides';
import { withPlainChanges } from './changes';
import { namesAnExercise } from '../vocabulary';

export interface Clause {
  /** The key of the break or joining word before it, or "". */
  joint: string;
  pieces: Piece[];
  subject: Subject;
  facts: Facts;
  aside: Aside | null;
}

const JOINING_WORD = /^(and|then|plus|also|but|followed)$/;
/** No name and dose take more pieces than this, and the bound keeps the reader linear. */
const REACH = 24;

/** "Clams 2x10 and side plank 30 s" is two exercises; "wrist flexion and extension x10" is one. */
function joinsTwo(left: Piece[], right: Piece[], line: string): boolean {
  const next = right.findIndex(
    ({ key }, index) => index > 1 && JOINING_WORD.test(key) && hasAmount(factsIn(right.slice(0, index))),
  );
  const following = next < 0 ? right : right.slice(0, next);
  const [before, after] = [subjectOf(left), subjectOf(following)];
  const [leftFacts, facts] = [factsIn(left), factsIn(following)];
  if (after.change) return true;
  if (hasAmount(leftFacts)) {
    if (hasFrequency(facts) && asideOf(following, after, line)) return true;
    if (hasAmount(facts) && overlaps(leftFacts, facts) && before.kind !== 'instruction') return true;
  }
  if (after.kind !== 'exercise') return false;
  if (before.change === 'end') return true;
  const hasOwnDose = hasAmount(leftFacts) || hasFrequency(leftFacts);
  if (hasOwnDose) return hasAmount(facts) || hasFrequency(facts);
  return before.kind === 'talk' || (hasCommonName(before) && hasCommonName(after));
}

/** Where a second dose begins a new clause with no punctuation: "bridges 3x10 clams 2x15 all daily". */
function startOfNextDose(clause: Piece[], piece: Piece): number | null {
  if (
    hasFrequency(piece.facts) &&
    clause.length > 1 &&
    /^(all|both)$/.test(clause.at(-1)?.key ?? '') &&
    hasAmount(factsIn(clause))
  )
    return clause.length - 1;
  if (!hasAmount(piece.facts) || !overlaps(factsIn(clause), piece.facts)) return null;
  const runStart = clause.findLastIndex(({ role }) => role !== 'word') + 1;
  const isNameFirst = clause[0]?.role === 'word' || !hasAmount(clause[0]?.facts ?? {});
  return isNameFirst && namesAnExercise(keysOf(clause.slice(runStart))) ? runStart : clause.length;
}

/** "Turn to your left" names no side, and a time beside "hold" is a hold. */
function factsOfInstruction(pieces: Piece[]): Facts {
  const { seconds, side, ...facts } = without(factsIn(pieces), 'count', 'namedRounds');
  const rounds = factsIn(pieces).namedRounds;
  // One part of the day is a schedule only beside a dose: "it is stiff in the morning" sets none.
  const isSchedule = rounds && (rounds.length > 1 || hasFirmAmount(factsIn(pieces)));
  const isHold = keysOf(pieces).includes('hold') && !facts.holdSec;
  return {
    ...facts,
    ...(side === 'each' && { side }),
    ...(isSchedule && { namedRounds: rounds }),
    ...(seconds && { [isHold ? 'holdSec' : 'seconds']: seconds }),
  };
}

/** Of two values for one thing the first is read, and the second stays in the note. */
function markSecondValues(pieces: Piece[]): void {
  const facts: Facts = {};
  for (const piece of pieces.filter(({ role }) => role === 'fact')) {
    if (contradicts(facts, piece.facts)) Object.assign(piece, { role: 'remark', facts: {} });
    else Object.assign(facts, piece.facts);
  }
}

function clauseOf(joint: string, pieces: Piece[], line: string): Clause {
  markSecondValues(pieces);
  const subject = subjectOf(pieces);
  const isAboutHolding = subject.kind === 'none' && keysOf(pieces).includes('hold');
  const facts =
    subject.kind === 'instruction' || isAboutHolding ? factsOfInstruction(pieces) : factsIn(pieces);
  return { joint, pieces, subject, facts, aside: asideOf(pieces, subject, line) };
}

export function clausesOf(sentence: Piece[], line: string): Clause[] {
  const clauses: Clause[] = [];
  let open: Piece[] = [];
  let joint = '';
  const close = (nextJoint: string, carried: Piece[] = []): void => {
    if (open.length > 0) clauses.push(clauseOf(joint, open, line));
    joint = open.length > 0 || !joint || joint === ')' ? nextJoint : joint;
    open = carried;
  };

  const pieces = withPlainChanges(sentence);
  pieces.forEach((piece, index) => {
    if (piece.role === 'break') return close(piece.key);
    if (open.length > 0 && open.length < REACH * 2) {
      const ahead = pieces.slice(index, index + REACH);
      const clauseEnd = ahead.findIndex(({ role }) => role === 'break');
      const isJoint = piece.role === 'word' && JOINING_WORD.test(piece.key);
      const cut = isJoint ? null : startOfNextDose(open, piece);
      if (isJoint && joinsTwo(open, ahead.slice(1, clauseEnd < 0 ? REACH : clauseEnd), line))
        return close('and');
      if (cut !== null) close('and', open.splice(cut));
    }
    open.push(piece);
  });
  close('');
  return clauses;
}
