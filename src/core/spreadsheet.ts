import Papa from 'papaparse';

export type Cell = string | number | null;

/** A spreadsheet would run text that starts with one of these. The apostrophe is here so that adding one can be undone. */
const RUNS_AS_FORMULA = /^[=+\-@\t\r']/;
/** Without it, Excel reads UTF-8 as the local code page. */
const BYTE_ORDER_MARK = '\uFEFF';

export function csvBytes(header: string[], rows: Cell[][]): Uint8Array {
  const text = Papa.unparse([header, ...rows], { escapeFormulae: RUNS_AS_FORMULA });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}
