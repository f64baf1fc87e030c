/** HTML that is safe to put in the document. Only `markup` makes it, so the person's own text can never become a tag. */
export class Markup {
  constructor(readonly source: string) {}
}

type Part = Markup | string | number | null | undefined | false | readonly Part[];

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function sourceOf(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (typeof part === 'string') return part.replace(/[&<>"]/g, (character) => ESCAPES[character] ?? '');
  if (typeof part === 'number') return String(Math.round(part * 100) / 100);
  return part ? part.map(sourceOf).join('') : '';
}

/** A template tag that escapes text, rounds numbers, joins lists and drops what is absent. */
export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(strings.reduce((source, text, index) => source + sourceOf(parts[index - 1]) + text));
}
