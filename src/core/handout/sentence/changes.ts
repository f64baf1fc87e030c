import { ADD_VERBS, END_VERBS, namesAnExercise, SWAP_VERBS } from '../vocabulary';
import { keysOf, type Piece } from './pieces';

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

/** Rewrites "swap A for B" as "drop A, add B", and "New: B" as "new B", which the rest of the reader knows. */
export function withPlainChanges(sentence: Piece[]): Piece[] {
  const [first, second, third] = sentence;
  const isLabel =
    first && second?.key === ':' && third && (ADD_VERBS.has(first.key) || END_VERBS.has(first.key));
  const pieces = isLabel ? [first, ...sentence.slice(2)] : sentence;
  const verb = pieces.findIndex(({ key }) => SWAP_VERBS.has(key));
  const link = verb < 0 ? null : swapLink(pieces, verb);
  if (link === null) return pieces;
  // The keys change in place, since notes are later cut from these same pieces.
  return pieces.flatMap((piece, index): Piece[] => {
    if (index === verb) return [Object.assign(piece, { key: 'drop' })];
    return index === link
      ? [{ ...piece, role: 'break', key: ',' }, Object.assign(piece, { key: 'add' })]
      : [piece];
  });
}
