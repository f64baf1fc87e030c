import * as v from 'valibot';
import { capitalised } from '../wording';

export const BODY_VIEWS = ['front', 'back'] as const;
export type BodyView = (typeof BODY_VIEWS)[number];
export const BodyViewSchema = v.picklist(BODY_VIEWS);

/** Always the person's own side, whichever way the figure faces. */
export type BodySide = 'left' | 'right';

const MIDLINE_PARTS = {
  front: ['head', 'neck'],
  back: ['head', 'neck', 'upper-spine', 'lower-spine'],
} as const;
const ARM = ['shoulder', 'upper-arm', 'elbow', 'forearm', 'wrist', 'hand'] as const;
const PAIRED_PARTS = {
  front: [...ARM, 'chest', 'abdomen', 'hip', 'groin', 'thigh', 'knee', 'shin', 'ankle', 'foot'],
  back: [
    ...ARM,
    'shoulder-blade',
    'mid-back',
    'lower-back',
    'buttock',
    'hamstring',
    'knee',
    'calf',
    'achilles',
    'heel',
  ],
} as const;

/** A part of the body, such as `left-knee`. Some can be marked from both views. */
export type Region =
  (typeof MIDLINE_PARTS)[BodyView][number] | `${BodySide}-${(typeof PAIRED_PARTS)[BodyView][number]}`;

function regionsOf(view: BodyView): Region[] {
  return [
    ...MIDLINE_PARTS[view],
    ...PAIRED_PARTS[view].flatMap((part) => [`left-${part}`, `right-${part}`] as const),
  ];
}

/** From the head down, left before right. */
export const REGIONS_IN_VIEW: Record<BodyView, readonly Region[]> = {
  front: regionsOf('front'),
  back: regionsOf('back'),
};
export const REGIONS: readonly Region[] = [...new Set([...REGIONS_IN_VIEW.front, ...REGIONS_IN_VIEW.back])];
export const RegionSchema = v.picklist(REGIONS, 'This body region is not known.');

export function sideOf(region: Region): BodySide | null {
  if (region.startsWith('left-')) return 'left';
  return region.startsWith('right-') ? 'right' : null;
}

export function viewsOf(region: Region): BodyView[] {
  return BODY_VIEWS.filter((view) => REGIONS_IN_VIEW[view].includes(region));
}

/** "Left knee" */
export function regionName(region: Region): string {
  return capitalised(region.replace(/-/g, ' ').replace('achilles', 'Achilles'));
}

/** "Left knee, front", but "Left calf", which only one view shows. */
export function placeName(region: Region, ...views: BodyView[]): string {
  return viewsOf(region).length > 1 ? `${regionName(region)}, ${views.join(' and ')}` : regionName(region);
}
