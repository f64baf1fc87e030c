import type { ReportDocument } from '@/core/report';

export interface Printer {
  /** What the button that hands a report over says. */
  action: string;
  /** The bytes to keep: a PDF on a phone. A browser cannot make one, and keeps the HTML. */
  render(report: Pick<ReportDocument, 'html' | 'paper'>): Promise<Uint8Array>;
  /** Opens the share sheet or the browser's print dialog. It resolves alike whether or not the person goes on. */
  handOver(title: string, rendered: Uint8Array): Promise<void>;
}
