import { chromium } from '@playwright/test';
import { findChromium } from './setup/programs.mjs';

const TEAL = '#14625A';
const CREAM = '#F6F3ED';
const AMBER = '#F2CB88';

interface Inks {
  figure: string;
  knee: string;
}

/** Someone stepping up, with the knee marked as on the body map. Drawn in a square of 100, about its centre. */
function mark({ figure, knee }: Inks): string {
  return `
    <g fill="none" stroke="${figure}" stroke-linecap="round" stroke-linejoin="round">
      <circle cx="2" cy="-39" r="9.5" fill="${figure}" stroke="none"/>
      <path d="M-1.5 -19L-6 5" stroke-width="15"/>
      <path d="M-8 5L-12 25L-20 44M-5 6L18 8L16 30" stroke-width="10"/>
      <path d="M-3 -21L-19 -13L-24 0M0 -20L11 -11L25 -16" stroke-width="8"/>
      <path d="M4 44H32" stroke-width="10" opacity="0.45"/>
    </g>
    <circle cx="17.5" cy="8.5" r="7" fill="${knee}"/>`;
}

interface Picture {
  path: string;
  pixels: number;
  /** The share of the side that the mark takes. Launchers crop an adaptive or maskable icon to its middle. */
  share: number;
  ground?: 'square' | 'rounded';
  inks?: Inks;
}

/** Android keeps only the shape of these, and colours it itself. */
const SILHOUETTE: Inks = { figure: 'white', knee: 'white' };

const PICTURES: Picture[] = [
  { path: 'assets/icon.png', pixels: 1024, share: 0.68, ground: 'square' },
  { path: 'assets/adaptive-icon.png', pixels: 1024, share: 0.48 },
  { path: 'assets/monochrome-icon.png', pixels: 1024, share: 0.48, inks: SILHOUETTE },
  { path: 'assets/notification-icon.png', pixels: 96, share: 0.9, inks: SILHOUETTE },
  { path: 'assets/splash-icon.png', pixels: 512, share: 0.68, ground: 'rounded' },
  { path: 'assets/favicon.png', pixels: 64, share: 0.8, ground: 'rounded' },
  { path: 'public/icon-192.png', pixels: 192, share: 0.64, ground: 'square' },
  { path: 'public/icon-512.png', pixels: 512, share: 0.64, ground: 'square' },
];

function svgOf({ share, ground, inks = { figure: CREAM, knee: AMBER } }: Picture): string {
  const square = `<rect x="-50" y="-50" width="100" height="100" rx="${ground === 'rounded' ? 22 : 0}" fill="${TEAL}"/>`;
  return `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
    ${ground ? square : ''}<g transform="scale(${share})">${mark(inks)}</g>
  </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking', '--disable-component-update'],
  });
  const page = await browser.newPage();
  for (const picture of PICTURES) {
    await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
    await page.setContent(svgOf(picture));
    await page.screenshot({ path: picture.path, omitBackground: picture.ground !== 'square' });
  }
  await browser.close();
}

void drawIcons();
