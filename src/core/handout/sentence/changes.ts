import { hasAmount, hasFrequency } from '../facts';
import { ADD_VERBS, END_VERBS, namesAnExercise, SWAP_VERBS } from '../vocabulary';
import { factsIn, keysOf, type Piece } from './pieces';

const LONGEST_NAME = 8;

/** The place of the "for" in "swap the clams for side planks". */
function swapLink(pieces: Piece[], verb: number): number | null {
  const ahead = pieces.slice(verb + 1, verb + 1 + LONGEST_NAME * 2);
  const link = ahead.findIndex(({ key, role }) => role !== 'word' || /^(for|with|to)$/.test(key));
  const namesBoth = [ahead.slice(0, link), ahead.slice(link + 1)].every((side) =>
    namesAnExercise(keysOf(side)),
  );
  return ahead[link]?.role === 'word' && namesBoth ? verb + 1 + link : null;
}

/** The pieces change in place, since notes are later cut from these same ones. */
function startingClause(pieces: Piece[], index: number, changes: Partial<Piece>): Piece[] {
  return pieces.flatMap((piece, place): Piece[] =>
    place === index ? [{ ...piece, role: 'break', key: ',' }, Object.assign(piece, changes)] : [piece],
  );
}

/** "Swap A for B" is "drop A, add B". */
function withoutSwap(pieces: Piece[]): Piece[] {
  const verb = pieces.findIndex(({ key }) => SWAP_VERBS.has(key));
  const link = verb < 0 ? null : swapLink(pieces, verb);
  if (link === null) return pieces;
  Object.assign(pieces[verb] ?? {}, { key: 'drop' });
  return startingClause(pieces, link, { key: 'add' });
}

/** "New: B" is "new B". */
function withoutLabel(pieces: Piece[]): Piece[] {
  const [first, second, third] = pieces;
  const isLabel =
    first && second?.key === ':' && third && (ADD_VERBS.has(first.key) || END_VERBS.has(first.key));
  return isLabel ? [first, ...pieces.slice(2)] : pieces;
}

/** "3x10 for 2 weeks, then 3x15" is "weeks 1-2: 3x10, from week 3: 3x15". */
function withWeeksNumbered(pieces: Piece[]): Piece[] {
  const length = pieces.findIndex(({ facts }) => facts.lengthInDays);
  const weeks = (pieces[length]?.facts.lengthInDays ?? NaN) / 7;
  const then = pieces.findIndex(
    ({ key, role }, index) => index > length && role === 'word' && key === 'then',
  );
  if (!Number.isInteger(weeks) || then < 0) return pieces;
  const afterwards = pieces.slice(then + 1);
  const isNewDose = hasAmount(factsIn(afterwards)) || hasFrequency(factsIn(afterwards));
  if (!isNewDose || namesAnExercise(keysOf(afterwards))) return pieces;
  Object.assign(pieces[length] ?? {}, { facts: { weeks: { first: 1, last: weeks } } });
  return startingClause(pieces, then, { role: 'fact', facts: { weeks: { first: weeks + 1, last: null } } });
}

/** Rewrites the ways of stating a change into those that the rest of the reader knows. */
export function withPlainChanges(sentence: Piece[]): Piece[] {
  return withWeeksNumbered(withoutSwap(withoutLabel(sentence)));
}
