import type { DateRange, Instant } from '../time';
import type { ReportPart } from './choices';
import type { Paper } from './layout/paper';

export interface ReportDocument {
  /** Also the file's name. */
  title: string;
  range: DateRange;
  parts: ReportPart[];
  paper: Paper;
  pages: number;
  html: string;
}

/** A report that was handed over. It stays on this device, as it was made. */
export interface SavedReport extends DateRange, Pick<ReportDocument, 'title' | 'parts' | 'pages'> {
  id: string;
  createdAt: Instant;
}

export function savedReportPath(id: string): string {
  return `reports/${id}`;
}
