import type { ReactElement } from 'react';
import { inPixels } from '@/core/report';
import type { DocumentPreviewProps } from './contract';

/** A frame ignores its document's viewport, so it is laid out at the paper's width and scaled from outside. */
export function DocumentPreview({ report, width, height, view }: DocumentPreviewProps): ReactElement {
  const isStill = view === 'thumbnail';
  const scale = view === 'actualSize' ? 1 : width / inPixels(report.paper.width);
  return (
    <div inert={isStill} style={{ width, height, overflow: 'hidden' }}>
      <iframe
        title={report.title}
        srcDoc={report.html}
        scrolling={isStill ? 'no' : undefined}
        style={{
          border: 0,
          width: width / scale,
          height: height / scale,
          transform: `scale(${scale})`,
          transformOrigin: '0 0',
          pointerEvents: isStill ? 'none' : 'auto',
        }}
      />
    </div>
  );
}
