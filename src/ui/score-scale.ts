import { useTheme } from './theme';

export const SCORES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;

export interface ScoreInputProps {
  label: string;
  /** Null until answered. */
  value: number | null;
  /** Choosing the chosen score again gives null. */
  onChange(value: number | null): void;
  /** The words for 0 and for 10. */
  ends?: readonly [string, string];
  /** The intensity ramp is for scores where 10 is worst; the others take the accent. */
  tenIsBest?: boolean;
}

export function useScoreColors(
  tenIsBest = false,
): (score: number) => { fill: string; numeral: string; ring: string } {
  const { colors, ramp } = useTheme();
  return (score) =>
    tenIsBest
      ? { fill: colors.accent, numeral: colors.onAccent, ring: colors.accent }
      : { ...ramp(score), ring: colors.ink };
}
