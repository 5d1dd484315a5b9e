import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/app';
import { TOURS } from './support/scenes';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Texts that stick out of the window or of an ancestor, other than by scrolling. */
function findClippedTexts(page) {
  return page.locator('[dir="auto"]:visible').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const box = element.getBoundingClientRect();
        if (element.tagName === 'INPUT' || box.top < -1e6) return false;
        if (element.scrollWidth > element.clientWidth + 1) return true;
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          if (
            getComputedStyle(parent).overflowX === 'auto' &&
            getComputedStyle(parent).overflowY === 'hidden'
          )
            return false;
          const parentBox = parent.getBoundingClientRect();
          if (
            parentBox.width > 0 &&
            (box.left < parentBox.left - 1 || box.right > parentBox.right + 1)
          )
            return true;
        }
        return false;
      })
      .map((element) => element.textContent),
  );
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`${tourName} screens meet WCAG 2.2 AA in light and dark`, ({ page }) =>
    runTour(page, async (scene) => {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        expect.soft(await findViolations(page), `${scene}, ${colorScheme}`).toEqual([]);
      }
    }));

  test.describe('at 320 px and 200% text', () => {
    test.use({ viewport: { width: 320, height: 640 }, textScale: 2 });

    test(`${tourName} screens clip nothing`, ({ page }) =>
      runTour(page, async (scene) => expect.soft(await findClippedTexts(page), scene).toEqual([])));
  });
}
