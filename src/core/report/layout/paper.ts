/** In points. */
export interface Paper {
  name: 'A4' | 'Letter';
  width: number;
  height: number;
}

const A4: Paper = { name: 'A4', width: 595, height: 842 };
const LETTER: Paper = { name: 'Letter', width: 612, height: 792 };
const LETTER_REGIONS = /-(US|CA|MX|PR|PH|CL|CO|VE|CR|GT|NI|PA|SV|BZ)(-|$)/;

/** The paper sold in the region of a locale such as `en-US`. */
export function paperFor(localeTag: string): Paper {
  return LETTER_REGIONS.test(localeTag) ? LETTER : A4;
}

/** CSS has 96 pixels to an inch, and paper 72 points. */
export function inPixels(points: number): number {
  return Math.ceil((points * 96) / 72);
}
