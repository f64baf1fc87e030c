import { hasAmount, hasFirmAmount, hasFrequency } from '../facts';
import { factsIn, keysOf, type Piece } from './pieces';
import { wordSet } from '../text/word-set';
import {
  ADD_VERBS,
  commonNameLength,
  END_VERBS,
  FILLER,
  isFillerWord,
  INSTRUCTION_VERBS,
  isExerciseWord,
  LEAD_IN,
  namesAnExercise,
  NOTE_LABELS,
  SECTION_WORDS,
  SENTENCE_WORDS,
  UPDATE_VERBS,
} from '../vocabulary';

export type Change = 'add' | 'update' | 'end';

/** What a clause is about. */
export interface Subject {
  /**
   * `exercise` has a word of the trade in it, and `name` merely could be one. An `instruction` tells how to move.
   * `talk` is any other sentence, and `none` has no words of its own, like "Repeat 10 times".
   */
  kind: 'exercise' | 'name' | 'section' | 'instruction' | 'talk' | 'none';
  name: Piece[];
  /** The name and the words that lead up to it. */
  spent: Piece[];
  change: Change | null;
}

const MOST_WORDS = 10;
const AFTER_NAME =
  wordSet(`for x with w at to of and then now do from is are please each about - / " ' on in by a the
  too as well today completely altogether should be can go goes stays stay same`);
const POINTERS = wordSet('your the it a an yourself both one this onto into');
const LINKS = wordSet('on in with at to against for from over by of until so through towards');
const DOSE_VERBS = wordSet('hold repeat perform performed');
const ALL_ELSE_STAYS = /\b(rest|else|others?)\b.{0,30}\b(same|unchanged|as before|as is|as they are)$/;
const MANNER = /^(slowly|gently|carefully)$/;

/** Runs of words, in which a side may stand: "Shoulder L rotation". */
function wordRuns(pieces: Piece[]): Piece[][] {
  const runs: Piece[][] = [[]];
  for (const piece of pieces) {
    const run = runs.at(-1) ?? [];
    const isSide = /^(left|right)$/.test(piece.facts.side ?? '') && run.length < MOST_WORDS;
    if (piece.role === 'word') run.push(piece);
    else if (run.length > 0 && !(isSide && !namesAnExercise(keysOf(run)))) runs.push([]);
  }
  return runs;
}

function isInstruction(keys: string[]): boolean {
  const [first = '', second = ''] = keys;
  if (!INSTRUCTION_VERBS.has(first)) return false;
  const common = commonNameLength(keys);
  if (common > 1 || second === '-' || second === '/') return false;
  if (POINTERS.has(second) || MANNER.test(first) || keys.includes('your') || keys.includes('you'))
    return true;
  if (common === 1 && !/^(step|squat|row)$/.test(first)) return false;
  const endsAsName = keys.length <= 5 && isExerciseWord(keys.at(-1) ?? '') && !LINKS.has(second);
  return !endsAsName;
}

function trimmedEnd(words: Piece[]): Piece[] {
  let end = words.length;
  const goesWithTo = (): boolean =>
    /^(up|down|back)$/.test(words[end - 1]?.key ?? '') && words[end]?.key === 'to';
  const isHyphenated = (): boolean => words[end - 2]?.key === '-';
  while (end > 0 && !isHyphenated() && (AFTER_NAME.has(words[end - 1]?.key ?? '') || goesWithTo())) end--;
  return words.slice(0, end);
}

function changeOf(verb: string, keys: string[], hasDose: boolean): Change | null {
  const towards = keys.at(-1) === 'to' || keys.includes('from');
  if (ADD_VERBS.has(verb)) return 'add';
  if (END_VERBS.has(verb) || (verb === 'no' && keys[0] === 'more')) {
    if (hasDose) return towards ? 'update' : null;
    return verb === 'leave' && !keys.includes('out') && !keys.includes('off') ? null : 'end';
  }
  const isPlainlyChange = /^(increase|reduce|decrease|bump|change|progress)$/.test(verb);
  return UPDATE_VERBS.has(verb) && hasDose && (towards || isPlainlyChange) ? 'update' : null;
}

/** "Drop the clams" ends an exercise; "drop the heel" and "add a cushion" say how to do one. */
function changedExercise(words: Piece[], hasDose: boolean): Pick<Subject, 'name' | 'change'> | null {
  const [verb = '', ...keys] = keysOf(words);
  const change = changeOf(verb, keys, hasDose);
  if (!change) return null;
  const start = keys.findIndex((key) => !LEAD_IN.has(key) && !/^(out|off|up|back|exercise)$/.test(key));
  const named = start < 0 ? [] : words.slice(start + 1);
  const from = named.findIndex(({ key }) => key === 'from' || (change === 'end' && key === 'out'));
  const name = trimmedEnd(from > 0 ? named.slice(0, from) : named);
  const nameKeys = keysOf(name);
  const last = nameKeys.at(-1) ?? '';
  const isName =
    change === 'end'
      ? isExerciseWord(last) || commonNameLength(nameKeys) > 0
      : namesAnExercise(nameKeys) || (hasDose && /s$/.test(last));
  const isWholeName = change === 'end' && start === 0 && commonNameLength([verb, ...nameKeys]) > 1;
  return isName && !isWholeName && name.length <= MOST_WORDS ? { name, change } : null;
}

function kindOfWords(keys: string[]): Subject['kind'] {
  const words = keys.filter((key) => /[a-z\u00c0-\ud7ff]/.test(key) && !/^[\u2000-\u2bff]/.test(key));
  if (
    isInstruction(keys) ||
    (NOTE_LABELS.has(keys[0] ?? '') && words.every((key) => NOTE_LABELS.has(key) || FILLER.has(key)))
  )
    return 'instruction';
  if (words.length === 0 || words.length > MOST_WORDS || words.some((key) => SENTENCE_WORDS.has(key)))
    return keys.some((key) => DOSE_VERBS.has(key)) ? 'instruction' : 'talk';
  if (words.every((key) => SECTION_WORDS.has(key) || /\d/.test(key)) && commonNameLength(keys) === 0)
    return 'section';
  if (
    /^(program|programme|plan|routine|protocol|sheet|exercises)$/.test(words.at(-1) ?? '') &&
    !words.some(isExerciseWord)
  )
    return 'section';
  return namesAnExercise(keys) ? 'exercise' : 'name';
}

/** In "the main thing I want is calf raises 3x10" the name is what follows the last word of the sentence proper. */
function nameEndingTalk(words: Piece[]): Piece[] {
  const start = words.findLastIndex(
    ({ key }) => SENTENCE_WORDS.has(key) || /^(do|doing|try|the|some|on|with)$/.test(key),
  );
  const tail = words.slice(start + 1);
  return kindOfWords(keysOf(tail)) === 'exercise' && commonNameLength(keysOf(tail)) > 0 ? tail : [];
}

/** How many words come before the name in "can you also try the…" or "hold a calf stretch". */
function leadInLength(keys: string[], hasDose: boolean): number {
  const leadsIn = (key: string, index: number): boolean => {
    const next = keys[index + 1] ?? '';
    if (key === 'keep') return hasDose || /^(going|doing|on|with)$/.test(next);
    if (key === 'hold') return /^an?$/.test(next) && commonNameLength(keys.slice(index + 2)) > 0;
    return LEAD_IN.has(key) || /^["']$/.test(key);
  };
  return Math.max(
    0,
    keys.findIndex((key, index) => !leadsIn(key, index)),
  );
}

function subjectInRun(run: Piece[], clause: Piece[]): Subject {
  const facts = factsIn(clause);
  const hasDose = Object.keys(facts).length > 0;
  const subject = (kind: Subject['kind'], name: Piece[] = [], change: Change | null = null): Subject => ({
    kind,
    name,
    change,
    spent: name.length > 0 ? run : [],
  });

  const keys = keysOf(run);
  if (ALL_ELSE_STAYS.test(keys.join(' '))) return subject('talk');
  const leadIn = leadInLength(keys, hasAmount(facts));
  const words = run.slice(leadIn);
  const changed = changedExercise(words, hasDose);
  if (changed) return subject('exercise', changed.name, changed.change);

  const name = trimmedEnd(words);
  const kind = kindOfWords(keysOf(name));
  if (kind === 'section' && leadIn > 0 && hasFirmAmount(facts) && namesAnExercise(keysOf(name)))
    return subject('exercise', name);
  if (kind === 'talk' && hasFirmAmount(facts)) {
    const tail = nameEndingTalk(name);
    if (tail.length > 0) return subject('exercise', tail);
  }
  if (leadIn > 0 && kind !== 'talk' && kind !== 'instruction') {
    const isName =
      kind === 'exercise'
        ? hasDose || commonNameLength(keysOf(name)) > 0
        : kind === 'section' || !!facts.sets;
    if (!isName)
      return subject(INSTRUCTION_VERBS.has(keys[0] ?? '') || keys[0] === 'do' ? 'instruction' : 'talk');
  }
  const isUpdate = /\b(now|up to|down to)\b/.test(keysOf(words.slice(name.length)).join(' ')) && hasDose;
  return /^(talk|instruction)$/.test(kind) ? subject(kind) : subject(kind, name, isUpdate ? 'update' : null);
}

export function hasCommonName({ name }: Subject): boolean {
  return commonNameLength(keysOf(name)) > 0;
}

const NO_SUBJECT: Subject = { kind: 'none', name: [], spent: [], change: null };

export function subjectOf(clause: Piece[]): Subject {
  const run = wordRuns(clause).find((words) => words.some(({ key }) => !isFillerWord(key) && key !== '-'));
  const start = run?.[0]?.start ?? 0;
  const earlier = clause.filter((piece) => !run || piece.start < start);
  const isCaution = earlier.some(({ role }) => role === 'caution') && !hasAmount(factsIn(earlier));
  if (isCaution) return { ...NO_SUBJECT, kind: 'instruction' };
  const goesOnTalking =
    run?.[0]?.key === 'and' && hasFrequency(factsIn(earlier)) && !namesAnExercise(keysOf(run));
  if (!run || goesOnTalking) return NO_SUBJECT;
  if (!hasAmount(factsIn(earlier))) return subjectInRun(run, clause);

  // After the dose, as in "3 sets of 10 squats", only a word of the trade makes a name.
  const words = trimmedEnd(run[0]?.key === 'of' ? run.slice(1) : run);
  const keys = keysOf(words);
  const isName =
    kindOfWords(keys) === 'exercise' &&
    !/^(and|then|with|while|to|per|each|at|on|in|for)$/.test(keys[0] ?? '');
  const isPlainlyName =
    /^(slow|slowly|gentle|gently)$/.test(keys[0] ?? '') && isExerciseWord(keys.at(-1) ?? '');
  return (isName || isPlainlyName) && !keysOf(earlier).some((key) => DOSE_VERBS.has(key))
    ? { kind: 'exercise', name: words, spent: run, change: null }
    : NO_SUBJECT;
}
