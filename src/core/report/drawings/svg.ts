import type { Block } from '../layout/blocks';
import { markup, type Markup } from '../layout/markup';

const GREY = '#b4b4b4';
/** From the middle of a line of 10 pt text down to its baseline. */
export const TO_BASELINE = 3.6;

/** A vector drawing whose units are points. `description` is what a screen reader says of it. */
export function drawing(width: number, height: number, description: string, content: Markup): Block {
  return {
    height,
    markup: markup`<svg role="img" aria-label="${description}" viewBox="0 0 ${width} ${height}" style="width:${width}pt;height:${height}pt">${content}</svg>`,
  };
}

interface LabelStyle {
  anchor?: 'start' | 'middle' | 'end';
  isBold?: boolean;
  colour?: string;
}

export function label(
  text: string,
  x: number,
  baseline: number,
  { anchor = 'middle', isBold, colour = '#000' }: LabelStyle = {},
): Markup {
  return markup`<text x="${x}" y="${baseline}" text-anchor="${anchor}" fill="${colour}"${isBold && markup` font-weight="700"`}>${text}</text>`;
}

export function rule(left: number, right: number, y: number, colour = GREY): Markup {
  return markup`<path d="M${left} ${y}H${right}" stroke="${colour}" stroke-width="0.7"/>`;
}

export function box(x: number, y: number, width: number, height: number, fill: string, radius = 0): Markup {
  return markup`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" stroke="#000" stroke-width="0.7"/>`;
}
