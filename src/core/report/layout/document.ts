import { HEADING_SIZE, paragraph, sideBySide, SPACE, stack, underRule, type Block } from './blocks';
import { markup, Markup } from './markup';
import { paginate, type Outline } from './paginate';
import { inPixels, type Paper } from './paper';
import { FONT_SIZE, LINE_HEIGHT, widthOf } from './text';

const DISCLAIMER = 'Self-reported. Not medical advice.';
const MARGIN = { side: 36, top: 32, bottom: 6 };
/** A page ends this far above the paper's edge, which is spare height for an engine that rounds up. */
const SHORT_OF_EDGE = 20;
const DISCLAIMER_WIDTH = 215;

export interface DocumentParts {
  title: string;
  outline: Outline;
  /** Beside the page number if it fits, so that a loose sheet finds its way back. */
  owner: string | null;
  /** At the foot of page 1. */
  footnote: string;
}

export function contentWidth(paper: Paper): number {
  return paper.width - 2 * MARGIN.side;
}

/**
 * Pages have the paper's exact width. WebKit shrinks what is wider than its own layout to fit the sheet, so this gives
 * true size there as in Chromium. Ligatures are off because they garble text that is copied from a PDF.
 */
function styleSheet(paper: Paper): Markup {
  return new Markup(`
@page { size: ${paper.name}; margin: 0 }
* { box-sizing: border-box; margin: 0 }
html { background: #fff; -webkit-text-size-adjust: 100%; text-size-adjust: 100%; color-scheme: only light }
body { width: ${paper.width}pt; color: #000; background: #fff; overflow-wrap: anywhere; font-variant-ligatures: none;
  text-rendering: geometricPrecision;
  font: ${FONT_SIZE}pt/${LINE_HEIGHT}pt Inter, "Helvetica Neue", Roboto, Arial, sans-serif }
.page { display: flex; flex-direction: column; min-height: ${paper.height - SHORT_OF_EDGE}pt; background: #fff;
  padding: ${MARGIN.top}pt ${MARGIN.side}pt ${MARGIN.bottom}pt }
.page + .page { break-before: page; page-break-before: always }
.foot { margin-top: auto }
.foot .columns > :last-child, .numeric, .aside { text-align: right }
section { border-top: ${SPACE.rule}pt solid #000; padding: ${SPACE.section}pt 0 }
.box + section, .body > section:first-child { border-color: transparent }
h1 { font-size: inherit; font-weight: 400 }
h2 { font-size: ${HEADING_SIZE}pt; padding: ${SPACE.cell}pt 0 }
h2 span { font-size: ${FONT_SIZE}pt; line-height: 1; font-weight: 400; margin-left: 3pt }
p { padding-bottom: ${SPACE.cell}pt }
p, td { white-space: pre-line }
table { width: 100%; table-layout: fixed; border-spacing: 0 }
th, td { padding: ${SPACE.cell}pt ${SPACE.gutter}pt ${SPACE.cell}pt 0; text-align: left; vertical-align: top }
th { font-weight: 400; vertical-align: bottom }
th h2, .box h2 { padding: 0 }
.numeric + :not(.numeric) { padding-left: ${SPACE.gutter}pt; padding-right: 0 }
td { border-top: ${SPACE.rule}pt solid #b4b4b4 }
.more td { border-color: transparent }
.columns { display: flex; justify-content: space-between }
.box { border: 1pt solid #000; border-radius: 5pt }
svg { display: block; overflow: visible; font-size: ${FONT_SIZE}px }
@media screen {
  body { background: #8c8c8c }
  .page { min-height: ${paper.height}pt; padding-bottom: ${MARGIN.bottom + SHORT_OF_EDGE}pt }
  .page + .page { margin-top: 9pt }
}`);
}

/** One HTML file with no script and nothing to fetch, cut into pages that each carry their own footer. */
export function documentOf(
  { title, outline, owner, footnote }: DocumentParts,
  paper: Paper,
): { html: string; pages: number } {
  const width = contentWidth(paper);
  const numberWidth = width - DISCLAIMER_WIDTH;
  const signature = owner && widthOf(`${owner} · page 99 of 99`) <= numberWidth && `${owner} · `;
  const footer = (page: number, pages: number): Block => {
    const lastLine = sideBySide(
      [paragraph({ bold: DISCLAIMER }, DISCLAIMER_WIDTH), DISCLAIMER_WIDTH],
      [paragraph([signature || null, `page\u00a0${page}\u00a0of\u00a0${pages}`], numberWidth), numberWidth],
    );
    return underRule(page === 1 && footnote ? stack(paragraph(footnote, width), lastLine) : lastLine);
  };

  const height = paper.height - SHORT_OF_EDGE - MARGIN.top - MARGIN.bottom;
  const pages = paginate(outline, {
    width,
    firstPage: height - footer(1, 999).height,
    laterPages: height - footer(999, 999).height,
  });
  const body = pages.map(
    (blocks, index) =>
      markup`<div class="page"><div class="body">${stack(...blocks).markup}</div><div class="foot">${footer(index + 1, pages.length).markup}</div></div>`,
  );
  const html = markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${inPixels(paper.width)}">
<title>${title}</title><style>${styleSheet(paper)}</style></head><body><main>${body}</main></body></html>`;
  return { html: html.source, pages: pages.length };
}
