import type { Token } from './tokens';
import { wordSet } from './word-set';

const SMALL_NUMBERS =
  wordSet(`one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`);
const TENS = wordSet('twenty thirty forty fifty sixty seventy eighty ninety');
const OCCASIONS = ['once', 'twice', 'thrice'];
const NUMBER_WORDS = new Map([
  ...[...SMALL_NUMBERS].map((word, index) => [word, index + 1] as const),
  ...[...TENS].map((word, index) => [word, index * 10 + 20] as const),
  ...OCCASIONS.map((word, index) => [word, index + 1] as const),
]);
/** "Once you can…" is a condition, not a count. */
const AFTER_ONCE_AS_CONDITION = wordSet(
  'you youre it its this that these the your pain able comfortable easy',
);

const SECONDS_IN = new Map(Object.entries({ sec: 1, s: 1, '"': 1, min: 60, "'": 60, hour: 3600, h: 3600 }));
const MEASURE_UNITS = wordSet(`° % cm mm m km k metre metres meter meters mile miles yards inch inches ft feet
  laps lengths flights mg mcg µg g ml iu units bpm rpm watts st nd rd th`);
const LATER_WEEKDAYS = wordSet('t tu w th f sa');
const CHANGE_VERBS = wordSet('take increase bump progress change up move put go');
const MEASURED_IN_INCHES = wordSet('step box block high height');

/** Joins the token at `index` to those after it, and says how many tokens it took. */
type Joiner = (tokens: Token[], index: number) => [Partial<Token>, taken: number] | null;

function joined(tokens: Token[], line: string, joiner: Joiner): Token[] {
  const result: Token[] = [];
  for (let index = 0, first; (first = tokens[index]);) {
    const [changes, taken] = joiner(tokens, index) ?? [null, 1];
    const end = tokens[index + taken - 1]?.end ?? first.end;
    result.push(changes ? { ...first, end, text: line.slice(first.start, end), ...changes } : first);
    index += taken;
  }
  return result;
}

const numberWord: Joiner = (tokens, index) => {
  const [word = '', next = '', third = ''] = tokens.slice(index, index + 3).map(({ key }) => key);
  if (word === 'half' && /^an?$/.test(next) && SECONDS_IN.has(third))
    return [{ kind: 'N', values: [0.5] }, 2];
  if (word === 'a' && next === 'min') return [{ kind: 'N', values: [1] }, 1];
  const value = NUMBER_WORDS.get(word);
  if (!value || (word === 'once' && AFTER_ONCE_AS_CONDITION.has(next))) return null;
  const units = TENS.has(word) ? NUMBER_WORDS.get(next === '-' ? third : next) : undefined;
  return units && units < 10 && !OCCASIONS.includes(next)
    ? [{ kind: 'N', values: [value + units] }, next === '-' ? 3 : 2]
    : [{ kind: 'N', values: [value] }, 1];
};

/** In "3x10 - 40 kg" and "3 x 10 - 30 s rest" the dash separates two things. */
function dashSeparates(tokens: Token[], index: number): boolean {
  const [dash, , unit, next] = tokens.slice(index + 1, index + 5);
  if (dash?.key !== '-' || !dash.spaced || !/^(x|of)$/.test(tokens[index - 1]?.key ?? '')) return false;
  const isNamedTime = SECONDS_IN.has(unit?.key ?? '') && /^(rest|hold)$/.test(next?.key ?? '');
  return isNamedTime || /^(kg|lb|x|°|times)$/.test(unit?.key ?? '');
}

/** "Take it from 10 to 15" is a change, not a range. */
function changesFrom(tokens: Token[], index: number): boolean {
  const before = tokens.slice(Math.max(0, index - 16), index).map(({ key }) => key);
  return before.at(-1) === 'from' && before.some((key) => CHANGE_VERBS.has(key));
}

function rangeOf(kind: Token['kind']): Joiner {
  return (tokens, index) => {
    const [low, link, high] = tokens.slice(index, index + 3);
    if (low?.kind !== kind || high?.kind !== kind || !/^(-|to|or)$/.test(link?.key ?? '')) return null;
    const values = [...low.values, ...high.values];
    const [min = 0, max = 0] = values;
    return values.length === 2 && min < max && !dashSeparates(tokens, index) && !changesFrom(tokens, index)
      ? [{ values }, 3]
      : null;
  };
}

/** In "3x12 M/W/F" the M is Monday, not metres. */
function beginsWeekdays([first, second, third]: Token[]): boolean {
  const isJoined =
    /^[/-]$/.test(second?.key ?? '') || (first?.text === 'M' && /^(,|and)$/.test(second?.key ?? ''));
  return first?.key === 'm' && first.spaced && LATER_WEEKDAYS.has((isJoined ? third : second)?.key ?? '');
}

const numberWithUnit: Joiner = (tokens, index) => {
  const number = tokens[index];
  if (number?.kind !== 'N' || OCCASIONS.includes(number.key)) return null;
  const taken = tokens[index + 1]?.key === '-' && !tokens[index + 1]?.spaced ? 3 : 2;
  const [unit, next] = tokens.slice(index + taken - 1, index + taken + 1);
  if (!unit || beginsWeekdays(tokens.slice(index + 1, index + 4))) return null;
  const { key } = unit;
  const seconds = SECONDS_IN.get(key);
  if (MEASURE_UNITS.has(key) || (key === '"' && MEASURED_IN_INCHES.has(next?.key ?? '')))
    return [{ kind: 'MEASURE', key }, taken];
  if (seconds) return [{ kind: 'TIME', values: number.values.map((value) => value * seconds) }, taken];
  if (key === 'kg' || key === 'lb' || (key === '#' && !unit.spaced))
    return [{ kind: 'WEIGHT', key: key === 'kg' ? 'kg' : 'lb' }, taken];
  return null;
};

/** "1 min 30 s", "1 hour 30 min" */
const minutesAndSeconds: Joiner = (tokens, index) => {
  const [minutes, seconds, next] = tokens.slice(index, index + 3);
  if (minutes?.kind !== 'TIME' || seconds?.kind !== 'TIME' || /^(rest|hold)$/.test(next?.key ?? ''))
    return null;
  const [whole = 0, part = 0] = [...minutes.values, ...seconds.values];
  const unit = whole % 3600 === 0 ? 3600 : 60;
  return whole % unit === 0 && part < unit ? [{ values: [whole + part] }, 2] : null;
};

/** "8am" and "20:00" are times of day, but "0:30" and "hold 1:30" are lengths of time. */
const clock: Joiner = (tokens, index) => {
  const [token, next] = tokens.slice(index, index + 2);
  const half = /^[ap]m$/.test(next?.key ?? '') ? next?.key : null;
  if (!token || !(token.kind === 'CLOCK' || (token.kind === 'N' && half && token.values.length === 1)))
    return null;
  const [hours = 0, minutes = 0, seconds] = token.values;
  // "x 10 am and pm" is ten reps, morning and evening.
  if (token.kind === 'N' && (hours > 12 || tokens[index + 3]?.key === 'pm')) return null;
  if (half) return [{ kind: 'CLOCK', values: [((hours % 12) + (half === 'pm' ? 12 : 0)) * 60 + minutes] }, 2];
  if (seconds !== undefined) return [{ kind: 'TIME', values: [hours * 3600 + minutes * 60 + seconds] }, 1];
  const kind = hours < 5 ? 'TIME' : 'CLOCK';
  return [{ kind, values: [hours * 60 + minutes] }, kind === 'TIME' && next?.key === 'min' ? 2 : 1];
};

/** "Twice" is "2 times". */
function withTimes(token: Token): Token[] {
  if (token.kind !== 'N' || !OCCASIONS.includes(token.key)) return [token];
  return [token, { ...token, kind: 'word', key: 'times', start: token.end, text: '', values: [] }];
}

const STEPS = [numberWord, rangeOf('N'), numberWithUnit, minutesAndSeconds, clock, rangeOf('TIME')];

/** Makes one token of each quantity, however it is written: "three or four", "20-30s", "32,5 kg". */
export function withQuantities(tokens: Token[], line: string): Token[] {
  return STEPS.reduce((result, step) => joined(result, line, step), tokens).flatMap(withTimes);
}
