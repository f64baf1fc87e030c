/** What font sizes must be multiplied by to follow the person's text setting. Phones do that themselves. */
export function manualTextScale(): number {
  return 1;
}
