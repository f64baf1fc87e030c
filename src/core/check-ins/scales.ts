export const SCORE_KEYS = ['pain', 'stiffness', 'sleep', 'energy', 'mood'] as const;
export type ScoreKey = (typeof SCORE_KEYS)[number];

/** 10 is bad on some scales and good on others, so both ends are worded wherever a score is shown. */
export interface Scale {
  name: string;
  /** Beside a slider. */
  lowEnd: string;
  highEnd: string;
  /** One word each, for an axis. */
  zeroMeans: string;
  tenMeans: string;
  tenIsWorst: boolean;
}

export const SCALES: Record<ScoreKey, Scale> = {
  pain: {
    name: 'Pain',
    lowEnd: 'No pain',
    highEnd: 'Worst pain',
    zeroMeans: 'none',
    tenMeans: 'worst',
    tenIsWorst: true,
  },
  stiffness: {
    name: 'Stiffness',
    lowEnd: 'None',
    highEnd: 'Worst stiffness',
    zeroMeans: 'none',
    tenMeans: 'worst',
    tenIsWorst: true,
  },
  sleep: {
    name: 'Sleep quality',
    lowEnd: 'Very poor',
    highEnd: 'Very good',
    zeroMeans: 'poor',
    tenMeans: 'best',
    tenIsWorst: false,
  },
  energy: {
    name: 'Energy',
    lowEnd: 'Drained',
    highEnd: 'Full of energy',
    zeroMeans: 'least',
    tenMeans: 'most',
    tenIsWorst: false,
  },
  mood: {
    name: 'Mood',
    lowEnd: 'Very low',
    highEnd: 'Very good',
    zeroMeans: 'low',
    tenMeans: 'best',
    tenIsWorst: false,
  },
};

/** "10 = worst" */
export function directionText(key: ScoreKey): string {
  return `10 = ${SCALES[key].tenMeans}`;
}

/** "4 lower (10 = worst)": the size and direction of a change, and never a verdict on it. */
export function changeText(
  key: ScoreKey,
  from: number,
  to: number,
  write: (size: number) => string = String,
): string {
  const size = Math.round(Math.abs(to - from) * 10) / 10;
  const change = size === 0 ? 'the same' : `${write(size)} ${to < from ? 'lower' : 'higher'}`;
  return `${change} (${directionText(key)})`;
}
