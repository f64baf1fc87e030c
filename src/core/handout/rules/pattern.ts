import { amountOf, type Amount } from '@/core/exercises';
import { isPlausible, type Facts } from '../facts';
import { isBreak } from '../text/sentences';
import type { Token } from '../text/tokens';

export interface Match {
  tokens: Token[];
  /** The quantities among the tokens, in order. */
  first: Amount;
  second: Amount;
  third: Amount;
  /** The keys of the tokens on either side, or "" at an end of the sentence. */
  before: string;
  after: string;
  /** The few tokens before the match, nearest first, that no earlier rule has taken. */
  lead: Token[];
  /** The same, after the match. */
  trail: Token[];
  text: string;
}

export interface Rule {
  steps: Step[];
  /** Null declines the match. */
  read(match: Match): Facts | null;
  /** Its words also stay in the note, because the facts do not say all that they do. */
  staysInNote: boolean;
}

interface Step {
  choices: ReadonlySet<string>;
  mode: 'once' | 'optional' | 'repeated' | 'absent';
}

const MODES: Record<string, Step['mode']> = { '?': 'optional', '+': 'repeated', '!': 'absent' };
const MOST_REPEATS = 16;
const CONTEXT = 4;

/**
 * A pattern is a row of steps, each a choice of token keys or kinds: `N x|times per? day`.
 * A step ends in ? if optional, + if it may repeat, and ! if it must not come next.
 * END is the end of a clause, and BAR is the symbol |.
 */
export function rule(pattern: string, read: Rule['read'] | Facts): Rule {
  const steps = pattern.split(/\s+/).map((written): Step => {
    const mode = MODES[written.slice(-1)];
    const choices = (mode ? written.slice(0, -1) : written).split('|');
    return {
      choices: new Set(choices.map((choice) => (choice === 'BAR' ? '|' : choice))),
      mode: mode ?? 'once',
    };
  });
  return { steps, read: typeof read === 'function' ? read : () => read, staysInNote: false };
}

export function notedRule(pattern: string, read: Rule['read'] | Facts = {}): Rule {
  return { ...rule(pattern, read), staysInNote: true };
}

/** A sentence in which rules take tokens. */
export interface Scan {
  line: string;
  tokens: Token[];
  taken: boolean[];
}

function freeToken({ tokens, taken }: Scan, index: number): Token | undefined {
  return taken[index] ? undefined : tokens[index];
}

/** Where the steps end if they match from `index`. */
function endOfMatch(scan: Scan, steps: Step[], stepIndex: number, index: number, repeats = 0): number | null {
  const step = steps[stepIndex];
  if (!step) return index;
  const { choices, mode } = step;
  const token = freeToken(scan, index);
  const fits =
    token !== undefined && (choices.has(token.kind) || (token.values.length === 0 && choices.has(token.key)));
  const from = (next: number): number | null => endOfMatch(scan, steps, stepIndex + 1, next);

  if (mode === 'absent') return fits ? null : from(index);
  if (choices.has('END')) return fits || !token || isBreak(scan.tokens, index) ? from(index) : null;
  if (!fits) return mode === 'optional' ? from(index) : null;
  if (mode === 'repeated' && repeats < MOST_REPEATS)
    return endOfMatch(scan, steps, stepIndex, index + 1, repeats + 1) ?? from(index + 1);
  return from(index + 1) ?? (mode === 'optional' ? from(index) : null);
}

function freeRun(scan: Scan, from: number, direction: 1 | -1): Token[] {
  const run: Token[] = [];
  for (let token; run.length < CONTEXT && (token = freeToken(scan, from + run.length * direction));)
    run.push(token);
  return run;
}

export function amountIn(token: Token | undefined): Amount {
  return amountOf(token?.values[0] ?? 0, token?.values[1] ?? null);
}

function matchOf(scan: Scan, start: number, end: number): Match {
  const tokens = scan.tokens.slice(start, end);
  const [first, second, third] = tokens.filter(({ values }) => values.length > 0);
  return {
    tokens,
    first: amountIn(first),
    second: amountIn(second),
    third: amountIn(third),
    before: scan.tokens[start - 1]?.key ?? '',
    after: scan.tokens[end]?.key ?? '',
    lead: freeRun(scan, start - 1, -1),
    trail: freeRun(scan, end, 1),
    text: scan.line.slice(tokens[0]?.start, tokens.at(-1)?.end),
  };
}

const rulesByOpening = new WeakMap<readonly Rule[], Map<string, Rule[]>>();

function canOpen({ steps }: Rule, word: string): boolean {
  const required = steps.findIndex(({ mode }) => mode !== 'optional');
  return steps.slice(0, required + 1).some(({ choices }) => choices.has(word));
}

/** Most words open no rule at all, so each list is sorted once by what its rules can open with. */
function rulesOpenedBy({ kind, key }: Token, rules: readonly Rule[]): Rule[] {
  let sorted = rulesByOpening.get(rules);
  if (!sorted) {
    const words = new Set(rules.flatMap(({ steps }) => steps.flatMap(({ choices }) => [...choices])));
    sorted = new Map([...words].map((word) => [word, rules.filter((one) => canOpen(one, word))]));
    rulesByOpening.set(rules, sorted);
  }
  return sorted.get(kind === 'word' || kind === 'symbol' ? key : kind) ?? [];
}

interface Finding {
  end: number;
  facts: Facts;
  staysInNote: boolean;
}

/** The longest match that starts at a token; of two as long, the earlier rule's. */
export function longestFinding(scan: Scan, rules: readonly Rule[], start: number): Finding | null {
  let longest: Finding | null = null;
  const token = scan.tokens[start];
  for (const { steps, read, staysInNote } of token ? rulesOpenedBy(token, rules) : []) {
    const end = endOfMatch(scan, steps, 0, start);
    if (end === null || end <= (longest?.end ?? start)) continue;
    const facts = read(matchOf(scan, start, end));
    if (facts && isPlausible(facts)) longest = { end, facts, staysInNote };
  }
  return longest;
}
