import { NOTE_LIMIT } from '@/core/fields';
import type { Clause } from './clauses';
import { textOf, type Piece } from './pieces';
import { isFillerWord } from '../vocabulary';

function isFiller({ role, key }: Piece): boolean {
  return role === 'word' && (isFillerWord(key) || /^[-/"'#]$/.test(key));
}

/** The pieces of a clause that say something its facts do not. An instruction is kept whole, numbers and all. */
export function unspentPieces({ pieces, subject }: Clause, spent: ReadonlySet<Piece>): Piece[] {
  if (subject.kind === 'instruction' || subject.kind === 'talk') return pieces;
  const runs: Piece[][] = [[]];
  for (const piece of pieces) {
    if (piece.role === 'fact' || spent.has(piece)) runs.push([]);
    else runs.at(-1)?.push(piece);
  }
  return runs.flatMap((run) =>
    run.every(isFiller)
      ? []
      : run.slice(
          0,
          run.findLastIndex(({ key, role }) => role !== 'word' || !/^(ones|and|then|with|for)$/.test(key)) +
            1,
        ),
  );
}

/** The kept pieces as the writer wrote them, with the punctuation between neighbours. */
export function notesOf(line: string, sentence: Piece[], kept: ReadonlySet<Piece>): string[] {
  const runs: Piece[][] = [[]];
  for (const piece of sentence) {
    const run = runs.at(-1) ?? [];
    if (kept.has(piece) || (piece.role === 'break' && run.length > 0)) run.push(piece);
    else if (run.length > 0) runs.push([]);
  }
  return runs.flatMap((run) => {
    const opens = run.filter(({ key }) => key === '(').length;
    const last = run.findLastIndex(({ role, key }) => role !== 'break' || (key === ')' && opens > 0));
    const endsSentence = run.at(-1) === sentence.at(-1) && /^[.!?]$/.test(run.at(-1)?.key ?? '');
    const text = textOf(line, endsSentence && run[last + 1]?.key !== ')' ? run : run.slice(0, last + 1));
    return text ? [text.replace(/\s+/g, ' ')] : [];
  });
}

export function joinNotes(notes: readonly string[]): string {
  return notes.reduce((text, note) => text + (!text ? '' : /[.!?:]$/.test(text) ? ' ' : '; ') + note, '');
}

export function fitsInNote(notes: readonly string[]): boolean {
  return joinNotes(notes).length <= NOTE_LIMIT;
}
