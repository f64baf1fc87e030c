import { capitalised } from '@/core/wording';
import type { Clause } from './clauses';
import { hasAmount } from '../facts';
import type { Piece } from './pieces';
import { wordSet } from '../text/word-set';
import { FILLER } from '../vocabulary';

/** Well inside the limit on names, with room for a qualifier. */
const LONGEST_NAME = 58;
const LONGEST_QUALIFIER = 6;
const INITIALS = /^(?:[^AEIOUY]+|SAQ|LAQ|IRQ|TKE|A*P?ROM|[EI]R|ITB?|VMO|ACL|[YI])$/;
const QUALIFYING_WORDS =
  wordSet(`knee knees leg legs arm arms elbow elbows foot feet toes eyes palm palms straight bent
  forward forwards backward backwards sideways clockwise anticlockwise counterclockwise up down in out open closed shut
  single double slow fast quick long short inwards outwards standing sitting seated lying wide narrow front back side -`);

/** The opening pieces, as far as the first dose or the length of a name. */
export function piecesOfName(pieces: Piece[]): Piece[] {
  const start = pieces[0]?.start ?? 0;
  const cut = pieces.findIndex(
    ({ facts, end }, index) => index > 0 && (hasAmount(facts) || end - start > LONGEST_NAME),
  );
  return cut < 0 ? pieces : pieces.slice(0, cut);
}

/** "QUAD SETS" becomes "Quad sets". */
export function nameInWords(line: string, pieces: readonly Piece[], startsName = true): string {
  const name = pieces
    .map(
      ({ start, end }, index) =>
        (start > (pieces[index - 1]?.end ?? start) ? ' ' : '') + line.slice(start, end),
    )
    .join('');
  const trimmed = name
    .replace(/[\s\u2190-\u2bff\ud800-\udfff]+/g, ' ')
    .normalize('NFKC')
    .trim()
    .slice(0, LONGEST_NAME);
  const isShouted = trimmed === trimmed.toUpperCase();
  const words = isShouted
    ? trimmed.replace(/[A-Z']+/g, (word) => (INITIALS.test(word) ? word : word.toLowerCase()))
    : trimmed;
  return startsName ? capitalised(words) : words;
}

/** The words that tell one way of doing an exercise from another: "knee bent", "eyes closed". */
export function qualifierOf({ pieces, subject }: Clause): Piece[] | null {
  const isNamedHere =
    subject.kind === 'exercise' ||
    subject.name.some(({ key }) => !QUALIFYING_WORDS.has(key) && !FILLER.has(key));
  const spent = new Set(isNamedHere ? subject.spent : []);
  const words = pieces.filter((piece) => piece.role === 'word' && !spent.has(piece));
  const start = words.findIndex(({ key }) => QUALIFYING_WORDS.has(key));
  const qualifier = words.slice(start, words.findLastIndex(({ key }) => QUALIFYING_WORDS.has(key)) + 1);
  const isShort =
    qualifier.length <= LONGEST_QUALIFIER && (qualifier.at(-1)?.end ?? 0) - (qualifier[0]?.start ?? 0) <= 40;
  const isAllThatIsSaid = words.every(
    ({ key }) => QUALIFYING_WORDS.has(key) || FILLER.has(key) || key === 'your',
  );
  return start >= 0 && isShort && isAllThatIsSaid ? qualifier : null;
}
