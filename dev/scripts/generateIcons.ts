/** Draws the icons and the splash image in assets/ from the bead ring. */
import { chromium } from '@playwright/test';

import { palettes, skies } from '@/constants/theme';
import { getLaunchOptions } from '@/dev/scripts/chromium';

const BEAD_COUNT = 14;
const GOLD_BEAD_COUNT = 11;
const UNFILLED_BEAD_OPACITY = 0.3;

interface IconOptions {
  sizePixels: number;
  /** As a percentage of the image's width. */
  ringRadius: number;
  color: string;
  background?: string;
}

const { accent, background } = palettes.dark;

// Android crops adaptive icons and the splash image to their central two thirds.
const ICONS: Record<string, IconOptions> = {
  icon: {
    sizePixels: 1024,
    ringRadius: 30,
    color: accent,
    background: `linear-gradient(${skies.dark.brand[0]}, ${background})`,
  },
  'adaptive-icon': { sizePixels: 1024, ringRadius: 21, color: accent },
  'monochrome-icon': { sizePixels: 1024, ringRadius: 21, color: 'white' },
  'notification-icon': { sizePixels: 96, ringRadius: 40, color: 'white' },
  'splash-icon': { sizePixels: 1024, ringRadius: 32, color: accent },
};

const drawIcon = ({ ringRadius, color, background = 'none' }: IconOptions): string => {
  const beads = Array.from(
    { length: BEAD_COUNT },
    (_, index) =>
      `<circle cy="${-ringRadius}" r="${ringRadius * 0.16}" fill="${color}"
        opacity="${index < GOLD_BEAD_COUNT ? 1 : UNFILLED_BEAD_OPACITY}"
        transform="rotate(${(360 * index) / BEAD_COUNT})" />`,
  );
  return `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0; background: ${background}">
    ${beads.join('')}
  </svg>`;
};

const writeIcons = async (): Promise<void> => {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const [name, options] of Object.entries(ICONS)) {
    await page.setViewportSize({ width: options.sizePixels, height: options.sizePixels });
    await page.setContent(drawIcon(options));
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !options.background });
  }
  await browser.close();
};

void writeIcons();
