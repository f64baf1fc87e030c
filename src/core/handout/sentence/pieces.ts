import { cautionsOf } from './cautions';
import type { Facts } from '../facts';
import { AMOUNT_RULES, LONE_NUMBER_RULES } from '../rules/amounts';
import { FREQUENCY_RULES } from '../rules/frequency';
import { LABEL_RULES } from '../rules/labels';
import { longestFinding, type Rule, type Scan } from '../rules/pattern';
import { REMARK_RULES } from '../rules/remarks';
import { BAND_COLOUR_RULES, SIDE_AND_LOAD_RULES } from '../rules/side-and-load';
import { isBreak } from '../text/sentences';
import type { Span, Token } from '../text/tokens';

/** A stretch of a sentence: one loose word, a break, a caution, or the words that a rule read. */
export interface Piece extends Span {
  role: 'word' | 'break' | 'caution' | 'remark' | 'fact';
  /** Of its first token. */
  key: string;
  facts: Facts;
}

/** Each kind of rule sees only what the kinds before it left, which is how the two "3x" of "3x10, 3x/day" differ. */
export function piecesOf(line: string, tokens: Token[]): Piece[] {
  const scan: Scan = { line, tokens, taken: tokens.map(() => false) };
  const found = new Map<number, Pick<Piece, 'role' | 'facts'> & { next: number }>();
  const take = (start: number, next: number, role: Piece['role'], facts: Facts): void => {
    scan.taken.fill(true, start, next);
    found.set(start, { role, facts, next });
  };
  const apply = (rules: Rule[]): void => {
    for (let start = 0; start < tokens.length; start++) {
      const finding = scan.taken[start] ? null : longestFinding(scan, rules, start);
      if (finding) take(start, finding.end, finding.staysInNote ? 'remark' : 'fact', finding.facts);
    }
  };

  apply(LABEL_RULES);
  apply(REMARK_RULES);
  for (const { start, end, facts } of cautionsOf(scan)) take(start, end, 'caution', facts);
  apply(FREQUENCY_RULES);
  apply(AMOUNT_RULES);
  apply(SIDE_AND_LOAD_RULES);
  if (tokens.some(({ key }) => key === 'band')) apply(BAND_COLOUR_RULES);
  apply(LONE_NUMBER_RULES);

  const pieces: Piece[] = [];
  for (let index = 0, token; (token = tokens[index]);) {
    const loose = { role: isBreak(tokens, index) ? 'break' : 'word', facts: {}, next: index + 1 } as const;
    const { role, facts, next } = found.get(index) ?? loose;
    pieces.push({ role, facts, key: token.key, start: token.start, end: tokens[next - 1]?.end ?? token.end });
    index = next;
  }
  return pieces;
}

export function factsIn(pieces: readonly Piece[]): Facts {
  return pieces.reduceRight((facts, piece) => Object.assign(facts, piece.facts), {});
}

export function keysOf(pieces: readonly Piece[]): string[] {
  return pieces.filter(({ role }) => role === 'word').map(({ key }) => key);
}

export function textOf(line: string, pieces: readonly Span[]): string {
  return pieces.length === 0 ? '' : line.slice(pieces[0]?.start, pieces.at(-1)?.end);
}
