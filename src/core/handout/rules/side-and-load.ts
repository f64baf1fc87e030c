import { NAME_LIMIT } from '@/core/fields';
import type { Facts } from '../facts';
import { isExerciseWord } from '../vocabulary';
import { notedRule, rule, type Match, type Rule } from './pattern';

const LIMB = 'side|leg|arm|hand|foot';
const JOINT = `${LIMB}|knee|hip|ankle|shoulder|elbow|wrist|le|ue`;
const LEFT = 'left|l|lt|lhs|lle|lue';
const RIGHT = 'right|r|rt|rhs|rle|rue';
const AFFECTED = 'op|operated|affected|injured|involved|surgical|bad|sore|painful|weak|weaker';
const COLOUR = 'yellow|red|green|blue|black|orange|purple|grey|gray|silver|gold|pink|tan|light|medium|heavy';
const WITH = 'with|using|use|w|holding|hold|at? a|an|the|your?';

function oneSide(match: Match): Facts | null {
  const { tokens, before, after } = match;
  // "Turn to the left", "right angle", "S/L" and "L-sit" name no side.
  if (/^(to|towards|toward|your|the|all|thats)$/.test(before)) return null;
  if (
    /^(angle|angles|away|now|up|down|back|through)$/.test(after) &&
    !isExerciseWord(match.trail[1]?.key ?? '')
  )
    return null;
  if (before === '/' && tokens[0]?.spaced === false && match.lead[1]?.key.length === 1) return null;
  if (after === '-' && match.trail[0]?.spaced === false && match.trail[1]?.spaced === false) return null;
  return { side: tokens.some(({ key }) => LEFT.split('|').includes(key)) ? 'left' : 'right' };
}

/** In "left leg press" the leg belongs to the name; in "left leg calf raises" to the side. */
function sideOfLimb(match: Match): Facts | null {
  return isExerciseWord(match.after) ? null : oneSide(match);
}

function band({ tokens }: Match): Facts | null {
  const colour = tokens.find(({ key }) => COLOUR.split('|').includes(key));
  return colour ? { load: { kind: 'words', text: `${colour.key} band` } } : null;
}

function weight({ first, tokens }: Match): Facts | null {
  const unit = tokens.some(({ key }) => key === 'kg') ? 'kg' : 'lb';
  if (first.max) return { load: { kind: 'words', text: `${first.min}–${first.max} ${unit}` } };
  return first.min > 0 && first.min <= 2000 ? { load: { kind: 'weight', amount: first.min, unit } } : null;
}

export const SIDE_AND_LOAD_RULES: Rule[] = [
  rule(`on|for|with|to? each|per|/|either ${JOINT}`, { side: 'each' }),
  rule('repeat|do? on|for|to? both sides', { side: 'each' }),
  rule('repeat? on? both legs|arms|feet|hands|knees|ankles', ({ tokens }) =>
    tokens.length > 2 ? { side: 'each' } : null,
  ),
  rule(`then? repeat on|with|for|to? the|your? other|opposite ${JOINT}`, { side: 'each' }),
  rule('then? swap|switch|change|alternate|alternating sides|legs|arms', { side: 'each' }),
  rule('e / s', { side: 'each' }),
  rule('b / l', { side: 'each' }),
  rule('es|bilaterally|bilat', { side: 'each' }),
  rule('bilateral END', { side: 'each' }),
  rule('side : both|each', { side: 'each' }),
  rule(`${LEFT}|${RIGHT} and|/|then ${LEFT}|${RIGHT} sides|legs|arms?`, { side: 'each' }),
  rule('in? each|per|both direction|directions|way|ways', { perDirection: true }),
  rule(`on|with|for? the|your? ${AFFECTED} ${JOINT} only?`, ({ before }) =>
    /^(non|un|-)$/.test(before) ? null : { side: 'affected' },
  ),
  rule(`on|for? the|your? ${LEFT}|${RIGHT} ${JOINT}? only? END`, oneSide),
  rule(`on? the? ${LEFT}|${RIGHT} ${LIMB} only?`, sideOfLimb),
  rule(`${LEFT}|${RIGHT} only?`, oneSide),

  rule(`${WITH} WEIGHT weight|load|resistance?`, weight),
  rule('w / WEIGHT', weight),
  rule(`w / ${COLOUR} band`, band),
  notedRule(`${WITH} WEIGHT ankle|hand|cuff weight|weights`, weight),
  notedRule(`${WITH} WEIGHT dumbbell|dumbbells|db|dbs|kettlebell|kb`, weight),
  rule(`${WITH} ${COLOUR} resistance|exercise|mini|thera|t? -? band band?`, band),
  rule(`band :|( ${COLOUR} )?`, band),
  rule('MEASURE of? your? body? weight|bodyweight|bw', ({ tokens, text }) =>
    tokens[0]?.key === '%' && text.length <= NAME_LIMIT ? { load: { kind: 'words', text } } : null,
  ),
  rule('bodyweight|bw only?', { load: { kind: 'words', text: 'body weight' } }),
  rule('body weight only? END', { load: { kind: 'words', text: 'body weight' } }),
];

/** "Band rotations (yellow)": a colour on its own is a load only where the sentence names a band. */
export const BAND_COLOUR_RULES: Rule[] = [
  rule(`${COLOUR} END`, (match) => (/^[(,|:-]$/.test(match.before) ? band(match) : null)),
];
