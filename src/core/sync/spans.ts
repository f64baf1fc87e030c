/** A run of positions in this device's change log, both ends included. */
export type Span = [first: number, last: number];

/** 1, 2, 3, 7 gives 1–3 and 7–7. */
export function spansOf(positions: readonly number[]): Span[] {
  const spans: Span[] = [];
  for (const position of [...positions].sort((a, b) => a - b)) {
    const latest = spans.at(-1);
    if (latest && position <= latest[1] + 1) latest[1] = position;
    else spans.push([position, position]);
  }
  return spans;
}

/** Every position that no span covers, in order. The last gap has no end. */
export function gapsBetween(spans: readonly Span[]): Span[] {
  const gaps: Span[] = [];
  let next = 1;
  for (const [first, last] of [...spans].sort((a, b) => a[0] - b[0])) {
    if (first > next) gaps.push([next, first - 1]);
    next = Math.max(next, last + 1);
  }
  return [...gaps, [next, Number.MAX_SAFE_INTEGER]];
}

export function spansAfter(spans: readonly Span[], position: number): Span[] {
  return spans
    .filter(([, last]) => last > position)
    .map(([first, last]) => [Math.max(first, position + 1), last]);
}
