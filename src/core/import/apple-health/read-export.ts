import { SaxesParser } from 'saxes';
import type { HealthDay } from '../../health';
import { Refusal } from '../../wording';
import type { Problem } from '../problem';
import { HealthTally } from './tally';

export const EXPORT_LIMIT_BYTES = 8 * 1024 ** 3;
export const EXPORT_TOO_LARGE =
  'This Health export is larger than 8 GB unpacked, the most that can be imported.';
const CUT_OFF = 'This Health export is cut off before its end. Export or copy it again.';
const ROOT = /<HealthData[\s>/]/;
const LONGEST_PREAMBLE = 1024 ** 2;
/** Short strings are collected at once; long ones pile up. */
const SLICE_BYTES = 16_384;
const MOST_PROBLEMS_LISTED = 100;

export interface HealthExport {
  days: HealthDay[];
  /** The first few of `problemCount`. */
  problems: Problem[];
  problemCount: number;
}

export function isHealthExport(head: Uint8Array): boolean {
  return /<(!DOCTYPE\s+)?HealthData[\s>/[]/.test(new TextDecoder().decode(head));
}

class ExportParser {
  isFinished = false;
  private readonly xml = new SaxesParser();
  private readonly tally = new HealthTally();
  private readonly problems: Problem[] = [];
  private problemCount = 0;
  private depth = 0;
  /** Some versions of iOS write a malformed DTD, so the parser is shown nothing before the root. */
  private preamble: string | null = '';
  private preambleLines = 0;

  constructor() {
    this.xml.on('opentag', ({ name, attributes }) => {
      // Deeper records, inside a Correlation, repeat top-level ones.
      if (++this.depth !== 2 || this.isFinished) return;
      if (name === 'Record') this.note(this.tally.addRecord(attributes));
      if (name === 'ActivitySummary') this.note(this.tally.addActivitySummary(attributes));
    });
    this.xml.on('closetag', () => {
      if (--this.depth === 0) this.isFinished = true;
    });
    this.xml.on('error', ({ message }) => {
      // XML forbids control characters, but Apple copies them from notes and device names.
      if (this.isFinished || message.includes('disallowed character.')) return;
      throw new Refusal(`This Health export is damaged at line ${this.line()}. Export or copy it again.`);
    });
  }

  write(text: string): void {
    if (this.preamble === null) return void this.xml.write(text);
    const start = this.preamble + text;
    const rootAt = start.search(ROOT);
    if (rootAt < 0 && start.length > LONGEST_PREAMBLE) throw new Refusal(CUT_OFF);
    this.preamble = rootAt < 0 ? start : null;
    if (rootAt < 0) return;
    this.preambleLines = start.slice(0, rootAt).split('\n').length - 1;
    this.xml.write(start.slice(rootAt));
  }

  result(): HealthExport {
    return { days: this.tally.days(), problems: this.problems, problemCount: this.problemCount };
  }

  private line(): number {
    return this.preambleLines + this.xml.line;
  }

  private note(reason: string | null): void {
    if (reason && ++this.problemCount <= MOST_PROBLEMS_LISTED)
      this.problems.push({ line: this.line(), reason });
  }
}

/** Reads the XML of an Apple Health export. It reads to the very end, where a zip checks what it gave. */
export async function readHealthExport(
  xml: AsyncIterable<Uint8Array>,
  limitBytes = EXPORT_LIMIT_BYTES,
): Promise<HealthExport> {
  const parser = new ExportParser();
  const decoder = new TextDecoder();
  let bytesRead = 0;
  for await (const bytes of xml) {
    bytesRead += bytes.length;
    if (bytesRead > limitBytes) throw new Refusal(EXPORT_TOO_LARGE);
    for (let at = 0; at < bytes.length && !parser.isFinished; at += SLICE_BYTES) {
      parser.write(decoder.decode(bytes.subarray(at, at + SLICE_BYTES), { stream: true }));
    }
  }
  if (!parser.isFinished) throw new Refusal(CUT_OFF);
  return parser.result();
}
