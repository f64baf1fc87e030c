const DEFAULT_FONT_SIZE = 16;
let scale: number | undefined;

/** React Native sizes text in pixels, which ignore the browser's font size setting. */
export function manualTextScale(): number {
  return (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE);
}
