import { amountOf, type Amount } from '@/core/exercises';
import type { Facts } from '../facts';
import { rule, type Match, type Rule } from './pattern';

const IS = ':|=';
const UNIT = '(? in? sec|s|min? )?';
const NEXT_LABEL = 'END|set|rep|hold|rest|daily|weekly|times|session|day|frequency';

function inSeconds({ tokens, first }: Match): Amount {
  const scale = tokens.some(({ key }) => key === 'min') ? 60 : 1;
  return amountOf(first.min * scale, first.max && first.max * scale);
}

function namesUnit({ tokens }: Match): boolean {
  return tokens.some(({ key }) => /^(sec|s|min)$/.test(key));
}

function weight({ tokens, first }: Match): Facts | null {
  const unit = tokens.some(({ key }) => key === 'kg') ? 'kg' : 'lb';
  return first.max || !first.min || first.min > 2000
    ? null
    : { load: { kind: 'weight', amount: first.min, unit } };
}

/** "Reps: 12  Sets: 2". These go first, so that the 12 is never read as "12 sets". */
export const LABEL_RULES: Rule[] = [
  rule(`set ${IS} N x!`, ({ first }) => ({ sets: first })),
  rule(`rep ${IS} N x!`, ({ first, after, trail }) =>
    after === 'set' && trail[1]?.key === 'of' ? null : { reps: first },
  ),
  rule(`rep ${IS} x? N x|times|rep END`, ({ first }) => ({ reps: first })),
  rule(`hold times|duration? ${UNIT} ${IS} N`, (match) =>
    namesUnit(match) ? { holdSec: inSeconds(match) } : null,
  ),
  rule(`hold times|duration? ${IS} N x!`, ({ first, after, trail }) =>
    /^(set|rep)$/.test(after) && trail[1]?.key !== ':' ? null : { holdSec: first, holdUnitAssumed: true },
  ),
  rule(`hold times|duration? ${UNIT} ${IS} TIME`, ({ first }) => ({ holdSec: first })),
  rule(`rest times? ${UNIT} ${IS} N`, (match) => (namesUnit(match) ? { restSec: inSeconds(match) } : null)),
  rule(`rest times? ${UNIT} ${IS} TIME`, ({ first }) => ({ restSec: first })),
  rule(`duration|times ${UNIT} ${IS} N`, (match) =>
    namesUnit(match) ? { seconds: inSeconds(match) } : null,
  ),
  rule(`duration ${IS} TIME`, ({ first }) => ({ seconds: first })),
  rule(`weight|load? (? kg|lb )? ${IS} N`, weight),
  rule(`hold|rest|set|rep|weight|load|resistance ${IS} N|TIME|WEIGHT`, ({ first }) =>
    first.min === 0 ? {} : null,
  ),
  rule(`hold|rest|weight|load|resistance|tempo ${IS} none|nil|- END`, {}),
  rule(`daily ${IS}? N ${NEXT_LABEL}`, ({ first, after, tokens, lead }) => {
    const endsRowOfLabels =
      after === '' && lead[0]?.values.length && /^(set|rep|hold)$/.test(lead[1]?.key ?? '');
    const countsWhatFollows =
      tokens.length === 2 && !endsRowOfLabels && (after !== 'weekly' || lead[0]?.key === 'x');
    return countsWhatFollows || after === 'times' ? null : { timesPerDay: first };
  }),
  rule(`weekly ${IS}? N ${NEXT_LABEL}`, ({ first, after, tokens }) =>
    after === 'times' || (tokens.length === 2 && /^(set|rep|hold)$/.test(after))
      ? null
      : { timesPerWeek: first },
  ),
  rule(`times|session|x|frequency|freq? (? per|a|/ day )? ${IS} N x? ${NEXT_LABEL}`, ({ first, lead }) =>
    lead[0]?.values.length || /^(x|times)$/.test(lead[0]?.key ?? '') ? null : { timesPerDay: first },
  ),
  rule(
    `times|session|x|day|frequency|freq? (? per|a|/ week )? ${IS} N x? ${NEXT_LABEL}`,
    ({ first, lead }) =>
      lead[0]?.values.length || /^(x|times)$/.test(lead[0]?.key ?? '') ? null : { timesPerWeek: first },
  ),
  rule(`frequency|freq|day ${IS} N END`, ({ text }) => ({ unclearFrequency: text })),
];
