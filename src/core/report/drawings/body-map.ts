import { BODY_VIEWS, shadeOf, type BodyView, type RegionHeat } from '../../body';
import { FIGURE_BOX, FIGURES, shapeOf, sideLetters } from '../../body/figure';
import { capitalised } from '../../wording';
import type { Block } from '../layout/blocks';
import { markup, type Markup } from '../layout/markup';
import { drawing, label, TO_BASELINE } from './svg';

export const BODY_MAP_WIDTH = 156;
/** The most often marked regions get a letter each. */
export const PIN_LETTERS = ['A', 'B', 'C', 'D', 'E', 'F'];

const SCALE = 0.285;
const TOP = 14;
const HEIGHT = TOP + FIGURE_BOX.height * SCALE;
const PIN = { radius: 6.5, offset: 28, highest: TOP + 26 };

/** Greys from light at 1 to dark at 10. */
function fillOf(region: RegionHeat): string {
  const shade = shadeOf(region);
  return shade === null ? 'none' : `hsl(0,0%,${84 - 6 * shade}%)`;
}

interface Pin {
  letter: string;
  /** Where it points to, from the figure's middle and the drawing's top. */
  x: number;
  y: number;
}

/** Pins stand in a column beside the figure, each as level with its region as its neighbours allow. */
function pinColumn(pins: Pin[], x: number, middle: number): Markup {
  const pitch = 2 * PIN.radius + 1;
  let above = PIN.highest - pitch;
  return markup`${pins
    .sort((a, b) => a.y - b.y)
    .map((pin, index) => {
      const lowest = HEIGHT - PIN.radius - pitch * (pins.length - 1 - index);
      const y = Math.min(lowest, Math.max(pin.y, above + pitch));
      above = y;
      return markup`<path d="M${middle + pin.x} ${pin.y}L${x} ${y}" stroke="#000" stroke-width="0.7"/>
<circle cx="${x}" cy="${y}" r="${PIN.radius}" stroke="#fff" stroke-width="0.7"/>${label(pin.letter, x, y + TO_BASELINE, { isBold: true, colour: '#fff' })}`;
    })}`;
}

function figure(view: BodyView, heat: readonly RegionHeat[], middle: number): Markup {
  const { outline, detail } = FIGURES[view];
  const marked = heat.flatMap((region, rank) => {
    const shape = region.views.includes(view) && shapeOf(view, region.region);
    return shape ? { shape, fill: fillOf(region), letter: PIN_LETTERS[rank] } : [];
  });
  const pins = marked.flatMap(({ shape, letter }) =>
    letter ? { letter, x: shape.x * SCALE, y: TOP + shape.y * SCALE } : [],
  );
  return markup`${label(capitalised(view), middle, 10)}
<g transform="translate(${middle} ${TOP}) scale(${String(SCALE)})" fill="none" stroke="#000" stroke-width="2.2" stroke-linejoin="round">
<clipPath id="${view}-outline"><path d="${outline}"/></clipPath>
<g clip-path="url(#${view}-outline)">${marked.map(({ shape, fill }) => markup`<path d="${shape.path}" fill="${fill}"/>`)}</g>
<path d="${detail}" stroke="#777" stroke-width="1.4"/><path d="${outline}"/></g>
${sideLetters(view).map(({ letter, x }) => label(letter, middle + x * SCALE, TOP + 14, { isBold: true }))}
${pinColumn(
  pins.filter(({ x }) => x < 0),
  middle - PIN.offset,
  middle,
)}
${pinColumn(
  pins.filter(({ x }) => x >= 0),
  middle + PIN.offset,
  middle,
)}`;
}

export function bodyMap(heat: readonly RegionHeat[]): Block {
  const figures = BODY_VIEWS.map((view, index) => figure(view, heat, (BODY_MAP_WIDTH * (2 * index + 1)) / 4));
  return drawing(
    BODY_MAP_WIDTH,
    HEIGHT,
    'Body map, front and back. The marked regions are listed below.',
    markup`${figures}`,
  );
}
