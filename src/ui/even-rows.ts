function wrap(widths: readonly number[], room: number, gap: number): number[][] {
  const rows: number[][] = [];
  for (const width of widths) {
    const row = rows.at(-1);
    if (row && lengthOf([...row, width], gap) <= room) row.push(width);
    else rows.push([width]);
  }
  return rows;
}

function lengthOf(row: readonly number[], gap: number): number {
  return row.reduce((sum, width) => sum + width + gap, -gap);
}

/**
 * Widths that spread items over the fewest rows without leaving one stretched across the last:
 * equal columns if they need no more rows, or else rows of about the same length.
 */
export function evenWidths(widths: readonly number[], room: number, gap: number): number[] {
  const rowCount = wrap(widths, room, gap).length;
  const column = (room + gap) / Math.ceil(widths.length / rowCount) - gap;
  if (widths.every((width) => width <= column)) return widths.map(() => column);

  let shortest = room;
  while (shortest > gap && wrap(widths, shortest - gap, gap).length === rowCount) shortest -= gap;
  return wrap(widths, shortest, gap).flatMap((row) =>
    row.map((width) => width + (room - lengthOf(row, gap)) / row.length),
  );
}
