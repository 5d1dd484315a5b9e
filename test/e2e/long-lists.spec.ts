import {
  answerQuestions,
  expect,
  getButton,
  importRecords,
  launchApp,
  openTab,
  pressButton,
  swipeLeft,
  test,
} from './support/app';
import { buildRecommendation, parseTime } from '../support/records';

test.beforeEach(async ({ page }) => {
  const recommendations = Array.from({ length: 1000 }, (_, index) =>
    buildRecommendation([index === 2 ? 'mocha' : 'espresso', 'latte', 'cortado', 'rooibos'], {
      createdAt: parseTime('08:00Z') - index * 3_600_000,
    }),
  );
  await launchApp(page);
  await importRecords(page, { recommendations }, '/saved');
  await openTab(page, 'History');
  await expect(getButton(page, /^Mocha/)).toBeVisible();
});

test('in 1,000 rows, a swiped row stays the only open one, and Delete removes it', async ({
  page,
}) => {
  await swipeLeft(page, getButton(page, /^Mocha/));
  await expect(getButton(page, 'Delete')).toBeVisible();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getButton(page, /Fri 8 Jan/).first()).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await expect(getButton(page, 'Delete')).not.toBeInViewport();
  for (const row of await getButton(page, /^Espresso/).all())
    expect((await row.boundingBox()).x).toBe(16);

  await page.mouse.wheel(0, -100_000);
  await expect(getButton(page, /^Mocha/)).toBeInViewport();
  await swipeLeft(page, getButton(page, /^Mocha/));
  await pressButton(page, 'Delete');
  await expect(getButton(page, /^Mocha/)).toBeHidden();
  await pressButton(page, 'Undo');
  await expect(getButton(page, /^Mocha/)).toBeVisible();
});

test('a list that changes while hidden renders no more rows, and is current when shown', async ({
  page,
}) => {
  await openTab(page, 'Discover');
  await answerQuestions(page, 'Calm', 'Relax');
  await pressButton(page, 'Log this');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  expect(await page.locator('[aria-label^="Delete "]').count()).toBeLessThan(25);
  await openTab(page, 'Saved');
  await expect(getButton(page, /Calm · relax/)).toBeInViewport();
});

test('a list keeps its scroll position while another tab is open', async ({ page }) => {
  const row = getButton(page, /Yesterday, 08:00/);
  await getButton(page, /^Mocha/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [0] });
  await openTab(page, 'Brew');
  await expect(getButton(page, 'Beans')).toBeVisible();
  await openTab(page, 'Saved');
  await expect(row).toBeInViewport();
});
