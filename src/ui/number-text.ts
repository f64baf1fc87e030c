type Reading = { value: number | null; problem?: string };

/**
 * Reads a typed number, with a point or a comma for decimals. Blank is null. Text that cannot be read is NaN,
 * which no number schema accepts, so a form cannot save as if the field were empty.
 */
export function readNumber(typed: string, decimalMark: string): Reading {
  const text = typed.trim().replace('−', '-');
  if (text === '') return { value: null };
  if (!/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text))
    return { value: NaN, problem: 'Enter a number, in digits only.' };
  const groupMark = /^-?[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1];
  if (groupMark && groupMark !== decimalMark) {
    const [whole, decimal] = [text.replace(groupMark, ''), text.replace(groupMark, decimalMark)];
    return { value: NaN, problem: `This could be read two ways. Enter ${whole} or ${decimal}.` };
  }
  return { value: Number(text.replace(',', '.')) };
}
