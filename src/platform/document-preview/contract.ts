import type { ReportDocument } from '@/core/report';

export interface DocumentPreviewProps {
  report: Pick<ReportDocument, 'html' | 'paper' | 'title'>;
  /** The room to fill. */
  width: number;
  height: number;
  /** A thumbnail is a still picture of the top of the document. The other two scroll. */
  view: 'thumbnail' | 'fitted' | 'actualSize';
}
