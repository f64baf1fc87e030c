/** "1 day", "3 days" */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present: "250 mg · with food". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The parts that are present, each on a line of its own. */
export function joinLines(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join('\n');
}

/** "a", "a and b", "a, b and c" */
export function listInWords(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The form in which text is compared when searching: no case, no accents, no curly apostrophes. */
export function searchForm(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'")
    .toLowerCase();
}

/** The innermost cause, which names what really failed; wrappers such as Drizzle's quote whole queries. */
export function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause && !(error instanceof Refusal) ? causeOf(error.cause) : error.message;
}

/** An expected "no" whose message is written for the person using the app. */
export class Refusal extends Error {}
