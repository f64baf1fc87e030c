/** A vocabulary written as plain text, so that a long list stays readable. */
export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
