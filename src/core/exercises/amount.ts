import * as v from 'valibot';

/** "10" or "10 to 15". The low end is the target; the range is what gets printed. */
export interface Amount {
  min: number;
  max: number | null;
}

export function amountOf(min: number, max: number | null = null): Amount {
  return { min, max: max === min ? null : max };
}

export function wholeNumberUpTo(limit: number): v.GenericSchema<number> {
  const rule = `Use a whole number from 1 to ${limit}.`;
  return v.pipe(v.number(rule), v.integer(rule), v.minValue(1, rule), v.maxValue(limit, rule));
}

export function amountUpTo(limit: number): v.GenericSchema<Amount> {
  return v.pipe(
    v.object({ min: wholeNumberUpTo(limit), max: v.nullable(wholeNumberUpTo(limit)) }),
    v.check(({ min, max }) => max === null || max > min, 'Put the lower number first.'),
  );
}

/** "10", "10–15" */
export function amountText({ min, max }: Amount): string {
  return max === null ? `${min}` : `${min}–${max}`;
}
