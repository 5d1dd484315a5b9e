// `npm run screenshots` writes every screen to build/screenshots, and the README's to docs/images.
import { copyFileSync } from 'node:fs';

import { test } from '../test/e2e/support/app';
import { TOURS } from '../test/e2e/support/scenes';

const VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 640 } },
  'large-text': { viewport: { width: 320, height: 640 }, textScale: 2 },
} as const;

const README_IMAGES = [
  'light/discover',
  'light/results',
  'light/dashboard',
  'dark/guide',
  'dark/trends',
];
const RING_ANIMATION_MS = 1500;

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use({ ...options, deviceScaleFactor: 2 });
    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(tourName, ({ page }) =>
        runTour(page, async (scene) => {
          const path = `build/screenshots/${variant}/${scene}.png`;
          if (scene.startsWith('guide')) await page.waitForTimeout(RING_ANIMATION_MS);
          await page.screenshot({ path });
          if (README_IMAGES.includes(`${variant}/${scene}`))
            copyFileSync(path, `docs/images/${scene}.png`);
        }),
      );
    }
  });
}
