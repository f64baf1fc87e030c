import { GOAL_SCALE, type Measure } from '@/core/progress';

interface KindWords {
  plural: string;
  /** What one entry is called. */
  entry: string;
  verb: string;
  examples: string;
  placeholder: string;
}

export const KIND_WORDS: Record<Measure['kind'], KindWords> = {
  measurement: {
    plural: 'Measurements',
    entry: 'reading',
    verb: 'Log',
    examples: 'Knee bend in degrees, swelling in centimetres, or a score from your clinic.',
    placeholder: 'Knee bend',
  },
  goal: {
    plural: 'Goals',
    entry: 'rating',
    verb: 'Rate',
    examples: 'Something you want to do again, such as stairs, rated from 0 to 10.',
    placeholder: 'Stairs',
  },
};

export const GOAL_ENDS = `0 = ${GOAL_SCALE.low}, 10 = ${GOAL_SCALE.high}`;
