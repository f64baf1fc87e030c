import * as v from 'valibot';

export const NAME_LIMIT = 120;
export const NOTE_LIMIT = 1000;

export const IdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(200));

const SCORE_RULE = 'A score is a whole number from 0 to 10.';
export const ScoreSchema = v.pipe(
  v.number(SCORE_RULE),
  v.integer(SCORE_RULE),
  v.minValue(0, SCORE_RULE),
  v.maxValue(10, SCORE_RULE),
);

function trimmedText(limit: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), v.maxLength(limit, `Use at most ${limit} characters.`));
}

export function requiredText(messageWhenEmpty: string, limit = NAME_LIMIT): v.GenericSchema<string> {
  return v.pipe(trimmedText(limit), v.nonEmpty(messageWhenEmpty));
}

/** Blank text is no answer, and no answer is null. */
export function optionalText(limit = NAME_LIMIT): v.GenericSchema<string | null> {
  return v.nullable(
    v.pipe(
      trimmedText(limit),
      v.transform((text) => text || null),
    ),
  );
}
