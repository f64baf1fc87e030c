import * as v from 'valibot';
import { ScoreSchema } from '../../fields';

const NO_ANSWER = /^(|[-–—.?]+|#?n\/?a|nan|null)$/i;
/** 6, 6.0, 6,0, 6/10 and a spreadsheet's 6.00E+00. Three decimals could be thousands. */
const SCORE = /^'?\+?(\d+([.,]\d\d?)?|\d([.,]\d+)?e\+?\d+)(\s*(\/|out of)\s*10)?$/i;
const FLARE = /^(yes|y|true|1|x|flare|✓|✔)$/i;
const NO_FLARE = /^(no|n|false|0)$/i;
/** Spreadsheets run a cell that starts like a formula, so exports put an apostrophe in front. */
const FORMULA_GUARD = /^'(?=[=+\-@\t\n'])/;

/** These readers give null for no answer and undefined for a cell that cannot be read. */
export function readScore(cell: string): number | null | undefined {
  if (NO_ANSWER.test(cell)) return null;
  const score = Number(SCORE.exec(cell.normalize('NFKC'))?.[1]?.replace(',', '.'));
  return v.is(ScoreSchema, score) ? score : undefined;
}

export function readFlare(cell: string): boolean | null | undefined {
  if (NO_ANSWER.test(cell)) return null;
  if (FLARE.test(cell)) return true;
  return NO_FLARE.test(cell) ? false : undefined;
}

export function readNote(cell: string): string | null {
  return cell.replace(FORMULA_GUARD, '').trim() || null;
}

/** A cell as a message quotes it. */
export function quoted(cell: string): string {
  return `“${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}”`;
}
