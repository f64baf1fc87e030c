import { withQuantities } from './quantities';
import { tokensOf, type Token } from './tokens';
import { wordSet } from './word-set';

const TITLES = wordSet('dr mr mrs ms st approx incl vs');
const SHORT_FORMS = wordSet('hams ham quad ext int flex abd add rot ant post lat med iso ecc scap');
const ABBREVIATIONS = wordSet(
  'rep each week max ext int abd rot lt rt mon tue tues wed thu thur thurs fri sat',
);
const STOPS = wordSet('. ! ? …');
/** "Quad sets" is a name; its "sets" counts nothing. */
const MUSCLES_THAT_SET =
  wordSet(`quad quads quadricep quadriceps glute glutes glut gluteal hamstring hamstrings
  ham adductor abdominal ab scapular scap core`);

function isAbbreviation(word: Token | undefined, next: Token | undefined): boolean {
  if (!word || !next) return false;
  const mayBeShort = word.kind === 'TIME' || word.kind === 'WEIGHT' || ABBREVIATIONS.has(word.key);
  const goesOn = SHORT_FORMS.has(word.key) && /^[a-z\d]/.test(next.text) && next.key !== 'do';
  return (
    goesOn || TITLES.has(word.key) || (mayBeShort && /^(hold|rest|x|each|per|and|[,/)-])$/.test(next.key))
  );
}

/** Asterisks and underscores that mark bold text, where "3*10" multiplies. */
function isEmphasis({ text }: Token, before: Token | undefined, after: Token | undefined): boolean {
  return text === '_' || (text === '*' && !(before?.values.length && after?.values.length));
}

/** The sentences of a line, as tokens. */
export function sentencesOf(line: string): Token[][] {
  const tokens = withQuantities(tokensOf(line), line);
  const sentences: Token[][] = [];
  let isOpen = false;
  tokens.forEach((token, index) => {
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    if (isEmphasis(token, before, after) || (token.key === '.' && isAbbreviation(before, after))) return;
    const isStop = STOPS.has(token.text);
    if (!isOpen && !(isStop && sentences.length > 0)) sentences.push([]);
    const isPartOfName = token.key === 'set' && MUSCLES_THAT_SET.has(before?.key ?? '');
    sentences.at(-1)?.push(isPartOfName ? { ...token, key: 'setting' } : token);
    isOpen = !isStop || (after !== undefined && !after.spaced && !/^[A-Z][a-z]/.test(after.text));
  });
  return sentences;
}

const BREAKS = wordSet(', ; | ( ) : = @ . ! ? …');

/** Whether the token separates clauses. The dash in "step-ups" and the slash in "run/walk" do not. */
export function isBreak(tokens: readonly Token[], index: number): boolean {
  const [token, after] = [tokens[index], tokens[index + 1]];
  if (token?.kind !== 'symbol') return false;
  if (token.key !== '-' && token.key !== '/') return BREAKS.has(token.key) || token.text === '…';
  const joinsWords = !token.spaced && after?.spaced === false && token.text !== '—';
  return !joinsWords || (after.kind !== 'word' && tokens[index - 1]?.kind === 'word');
}
