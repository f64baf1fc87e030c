import artwork from './artwork.json';
import type { BodyView, Region } from './regions';

export interface FigurePoint {
  x: number;
  y: number;
}

/** A plain shape, to be clipped by the figure's outline. Its `x` and `y` are where a mark's number sits. */
export interface RegionShape extends FigurePoint {
  region: Region;
  path: string;
}

export interface Figure {
  outline: string;
  /** Face, kneecaps and other lines that tell front from back. */
  detail: string;
  shapes: readonly RegionShape[];
}

/** The SVG view box of one figure, which is mirrored about x = 0. */
export const FIGURE_BOX = { x: -150, y: -6, width: 300, height: 532 } as const;
export const FIGURES = artwork as Record<BodyView, Figure>;

/** Seen from the front, the person's left is on the right of the page. */
export function sideLetters(view: BodyView): (FigurePoint & { letter: 'L' | 'R' })[] {
  const towardsLeft = view === 'front' ? 1 : -1;
  return [
    { letter: 'L', x: 92 * towardsLeft, y: 62 },
    { letter: 'R', x: -92 * towardsLeft, y: 62 },
  ];
}

export function shapeOf(view: BodyView, region: Region): RegionShape | undefined {
  return FIGURES[view].shapes.find((shape) => shape.region === region);
}

const ANCHOR_REACH = 22;
const STEPS_ALONG_CURVE = [0.25, 0.5, 0.75, 1];

function pointOnCurve([first, ...rest]: [FigurePoint, ...FigurePoint[]], t: number): FigurePoint {
  const [next, ...others] = rest;
  if (!next) return first;
  const [from, to] = [pointOnCurve([first, ...rest.slice(0, -1)], t), pointOnCurve([next, ...others], t)];
  return { x: from.x + (to.x - from.x) * t, y: from.y + (to.y - from.y) * t };
}

/** The shapes use absolute M, L, Q and C commands only, one segment each. */
function cornersOf(path: string): FigurePoint[] {
  const corners: FigurePoint[] = [];
  for (const segment of path.match(/[MLQC][^MLQCZ]+/g) ?? []) {
    const controls = [...segment.matchAll(/(-?[\d.]+) ?(-?[\d.]+)/g)].map(([, x, y]) => ({
      x: Number(x),
      y: Number(y),
    }));
    const start = corners.at(-1);
    corners.push(...(start ? STEPS_ALONG_CURVE.map((t) => pointOnCurve([start, ...controls], t)) : controls));
  }
  return corners;
}

function encloses(path: string, { x, y }: FigurePoint): boolean {
  const edgesToTheRight = cornersOf(path).filter((a, index, corners) => {
    const b = corners.at(index - 1) ?? a;
    return a.y > y !== b.y > y && x < a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y);
  });
  return edgesToTheRight.length % 2 === 1;
}

/**
 * The region that a tap means, in the units of `FIGURE_BOX`. A nearby anchor wins, which makes small regions such as
 * the wrist as easy to hit as large ones. Otherwise the unclipped shape decides, so a tap just off a limb still counts.
 */
export function regionAt(view: BodyView, tap: FigurePoint): Region | null {
  const { shapes } = FIGURES[view];
  const distanceTo = (shape: RegionShape): number => Math.hypot(shape.x - tap.x, shape.y - tap.y);
  const nearest = shapes.reduce((best, shape) => (distanceTo(shape) < distanceTo(best) ? shape : best));
  if (distanceTo(nearest) <= ANCHOR_REACH) return nearest.region;
  return shapes.find((shape) => encloses(shape.path, tap))?.region ?? null;
}
