/**
 * The mean to one decimal, or null with no answers. A blank is left out, never counted as 0: 6, blank, blank is 6.
 * Every screen and the report show this rounded figure, so a difference between two means always adds up.
 */
export function meanOf(values: readonly (number | null)[]): number | null {
  let sum = 0;
  let count = 0;
  for (const value of values) {
    if (value === null) continue;
    sum += value;
    count += 1;
  }
  return count === 0 ? null : Math.round((10 * sum) / count) / 10;
}
