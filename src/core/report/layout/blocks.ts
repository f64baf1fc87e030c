import { markup, type Markup } from './markup';
import { LINE_HEIGHT, linesOf, passagesOf, textMarkup, type Text } from './text';

/** A piece that is never split between pages. It is at most `height` points tall. */
export interface Block {
  markup: Markup;
  height: number;
  /** What page 1 calls this row when it has no room for it. */
  name?: string;
}

/** Rows that may be spread over pages, and the heading and frame that each page's share of them gets. */
export interface Section {
  rows: Block[];
  frame(rows: Block[], isContinued: boolean): Block;
  /** A shorter form for a crowded page 1. The whole section then follows later. */
  brief?: Section;
}

export interface Column {
  head?: string;
  /** In points. One column leaves it out and takes the rest. */
  width?: number;
  isNumeric?: boolean;
}

/** Spacing in points, shared with the style sheet. */
export const SPACE = { section: 5, rule: 0.75, cell: 1, gutter: 6 } as const;
export const HEADING_SIZE = 10.5;
const SECTION_CHROME = 2 * SPACE.section + SPACE.rule;
const ROW_CHROME = 2 * SPACE.cell + SPACE.rule;
const MOST_LINES_IN_A_ROW = 24;

export function heightOf(blocks: readonly Block[]): number {
  return blocks.reduce((height, block) => height + block.height, 0);
}

export function stack(...blocks: Block[]): Block {
  return { markup: markup`${blocks.map((block) => block.markup)}`, height: heightOf(blocks) };
}

export function gap(height: number): Block {
  return { height, markup: markup`<div style="height:${height}pt"></div>` };
}

export function paragraph(text: Text, width: number): Block {
  return {
    markup: markup`<p>${textMarkup(text)}</p>`,
    height: linesOf(text, width) * LINE_HEIGHT + SPACE.cell,
  };
}

/** A title, and after it a plain remark. Both are the app's own words. */
export function heading(title: string, remark: string | null, width: number): Block {
  const lines = linesOf([{ bold: title }, remark && `  ${remark}`], width, HEADING_SIZE);
  return {
    markup: markup`<h2>${title}${remark && markup` <span>${remark}</span>`}</h2>`,
    height: lines * LINE_HEIGHT + 2 * SPACE.cell,
  };
}

export function sideBySide(...columns: [block: Block, width: number][]): Block {
  const cells = columns.map(([block, width]) => markup`<div style="width:${width}pt">${block.markup}</div>`);
  return {
    markup: markup`<div class="columns">${cells}</div>`,
    height: Math.max(...columns.map(([{ height }]) => height)),
  };
}

export function underRule(block: Block): Block {
  return { markup: markup`<section>${block.markup}</section>`, height: block.height + SECTION_CHROME };
}

export function continued(title: string, isContinued: boolean): string {
  return isContinued ? `${title} (continued)` : title;
}

export function titled(title: string, remark: string | null, rows: Block[], width: number): Section {
  return {
    rows,
    frame: (shown, isContinued) =>
      underRule(stack(heading(continued(title, isContinued), remark, width), ...shown)),
  };
}

export interface Table {
  title: string;
  /** The title stands at the head of the first column. With no other heads it has the whole line. */
  columns: Column[];
  /** The last cell of a short row spans the columns that remain. */
  rows: Text[][];
  /** Under the rows, on the table's first page. */
  note?: string;
  /** One for each row: see `Block`. */
  names?: string[];
}

export function table({ title, columns, rows, note, names }: Table, width: number): Section {
  const rest = columns.reduce((left, column) => left - (column.width ?? 0), width);
  const widths = columns.map((column) => column.width ?? rest);
  const spanOf = (cells: readonly unknown[], index: number): number =>
    index === cells.length - 1 ? columns.length - index : 1;
  const roomIn = (cells: readonly unknown[], index: number): number =>
    widths.slice(index, index + spanOf(cells, index)).reduce((room, more) => room + more, -SPACE.gutter);
  const attributes = (cells: readonly unknown[], index: number): Markup | false =>
    spanOf(cells, index) > 1
      ? markup` colspan="${spanOf(cells, index)}"`
      : columns[index]?.isNumeric === true && markup` class="numeric"`;

  const rowBlocks = (cells: Text[]): Block[] => {
    const passages = cells.map((cell, index) => passagesOf(cell, roomIn(cells, index), MOST_LINES_IN_A_ROW));
    return Array.from({ length: Math.max(...passages.map(({ length }) => length)) }, (_, part) => {
      const shown = passages.map((ofCell) => ofCell[part] ?? { text: '', lines: 1 });
      return {
        markup: markup`<tr${part > 0 && markup` class="more"`}>${shown.map(({ text }, index) => markup`<td${attributes(cells, index)}>${textMarkup(text)}</td>`)}</tr>`,
        height: Math.max(...shown.map(({ lines }) => lines)) * LINE_HEIGHT + ROW_CHROME,
      };
    });
  };

  const heads = columns.some(({ head }) => head) ? columns.map(({ head = '' }) => head) : [''];
  const headLines = Math.max(...heads.map((head, index) => linesOf(head, roomIn(heads, index))));
  return {
    rows: rows.flatMap((cells, index) =>
      rowBlocks(cells).map((block) => ({ ...block, name: names?.[index] })),
    ),
    frame: (pageRows, isContinued) => {
      const shown = note && !isContinued ? [...pageRows, ...rowBlocks([note])] : pageRows;
      const caption = heading(continued(title, isContinued), null, roomIn(heads, 0));
      const headRow = heads.map(
        (head, index) => markup`<th${attributes(heads, index)}>${index === 0 ? caption.markup : head}</th>`,
      );
      const cols = widths.map((points) => markup`<col style="width:${points}pt">`);
      return underRule({
        markup: markup`<table><colgroup>${cols}</colgroup><thead><tr>${headRow}</tr></thead><tbody>${shown.map((row) => row.markup)}</tbody></table>`,
        height: Math.max(caption.height, headLines * LINE_HEIGHT + ROW_CHROME) + heightOf(shown),
      });
    },
  };
}
