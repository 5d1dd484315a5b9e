import {
  answerQuestions,
  enterCustomDrink,
  expect,
  getButton,
  getField,
  getText,
  importRecords,
  launchApp,
  openSetup,
  openTab,
  pressButton,
  selectRadio,
  setTime,
  startGuide,
  swipeLeft,
  test,
} from './support/app';
import { buildIntake, buildRecommendation, buildSession } from '../support/records';

async function expectEveryListEmpty(page) {
  await openTab(page, 'Caffeine');
  await expect(getText(page, 'No drinks logged yet')).toBeVisible();
  await expect(page.getByLabel('Active caffeine: 0 mg')).toBeVisible();
  await openTab(page, 'Saved');
  for (const [segment, noun] of [
    ['Favourites', 'favourites'],
    ['History', 'recommendations'],
    ['Brews', 'brews'],
  ]) {
    await openTab(page, segment);
    await expect(getText(page, `No ${noun} yet`)).toBeVisible();
  }
}

async function readNumbers(page, pattern) {
  return (await getText(page, pattern).allTextContents()).map(parseFloat);
}

test('check 1: a fresh install is empty', async ({ page }) => {
  await launchApp(page);
  await expectEveryListEmpty(page);
});

test('check 2: tired and focus at 14:00 gives four ranked drinks and one history entry', async ({
  page,
}) => {
  await launchApp(page, '14:00');
  await answerQuestions(page, 'Tired', 'Focus');
  const scores = await readNumbers(page, /^\d+% match$/);
  expect(scores).toHaveLength(4);
  expect(scores).toEqual([...scores].sort((first, second) => second - first));
  await openTab(page, 'Saved');
  await openTab(page, 'History');
  await expect(getButton(page, /Tired · focus/)).toHaveCount(1);
});

test('check 3: stressed and wind down at 21:00 gives nothing above 80 mg', async ({ page }) => {
  await launchApp(page, '21:00');
  await answerQuestions(page, 'Stressed', 'Wind down');
  const dosesMg = await readNumbers(page, /^\d+ mg$/);
  expect(dosesMg).toHaveLength(4);
  expect(Math.max(...dosesMg)).toBeLessThanOrEqual(80);
});

test('check 4: a swipe-delete removes a favourite from Saved and from Results', async ({
  page,
}) => {
  await launchApp(page);
  await answerQuestions(page, 'Tired', 'Focus');
  const heart = getButton(page, /^Favourite /).nth(1);
  await heart.click();
  await expect(heart).toHaveAttribute('aria-pressed', 'true');
  const drinkName = (await heart.getAttribute('aria-label')).replace('Favourite ', '');

  await openTab(page, 'Saved');
  await swipeLeft(page, getButton(page, new RegExp(`^${drinkName}`)));
  await pressButton(page, 'Delete');
  await expect(getText(page, 'No favourites yet')).toBeVisible();
  await openTab(page, 'Discover');
  await expect(heart).toHaveAttribute('aria-pressed', 'false');
});

test('check 5: 100 mg five hours ago reads 52 mg', async ({ page }) => {
  await launchApp(page, '14:00');
  await enterCustomDrink(page, 'Coffee', '100');
  await getField(page, 'Time').fill('2027-01-12T09:00');
  await pressButton(page, 'Save');
  await expect(page.getByLabel('Active caffeine: 52 mg')).toBeVisible();
});

test('check 6: 200 mg at 20:00 warns about bedtime', async ({ page }) => {
  await launchApp(page, '20:00');
  await enterCustomDrink(page, 'Coffee', '200');
  await pressButton(page, 'Save');
  await expect(getText(page, '137 mg still active at bedtime')).toBeVisible();
  await expect(getText(page, 'Below 50 mg at 06:20')).toBeVisible();
});

test('check 7: 1200 mg is refused and 450 mg asks first', async ({ page }) => {
  await launchApp(page);
  await enterCustomDrink(page, 'Coffee', '1200');
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 0 to 1000 mg');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await getField(page, 'Caffeine (mg)').fill('450');
  await pressButton(page, 'Save');
  await pressButton(page.getByRole('dialog', { name: 'Log 450 mg at once?' }), 'Confirm');
  await expect(getText(page, /^450 of 400 mg/)).toBeVisible();
});

test('check 8: a 20 g pour over shows its water, ratio, temperature and grind', async ({
  page,
}) => {
  await launchApp(page);
  await openSetup(page, 'Pour over');
  await getField(page, 'Dose (g)').fill('20');
  for (const text of ['320 g', '1:16', '94 °C', 'medium-fine'])
    await expect(getText(page, text)).toBeVisible();
  await openTab(page, 'Settings');
  await selectRadio(page, '°F');
  await openTab(page, 'Brew');
  await expect(getText(page, '201 °F')).toBeVisible();
});

test('check 9: a stage that ended in the background carries over into the next', async ({
  page,
}) => {
  await launchApp(page, '14:00');
  await openSetup(page, 'Pour over');
  await startGuide(page);
  await setTime(page, '14:00:55');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getText(page, 'Step 2 of 4')).toBeVisible();
  await expect(page.getByRole('timer')).toContainText('0:30');
});

test('check 10: a finished guide rated 4 is listed under Brews', async ({ page }) => {
  await launchApp(page, '14:00');
  await openSetup(page, 'Pour over');
  await startGuide(page);
  await setTime(page, '14:05');
  await selectRadio(page, '4 stars');
  await pressButton(page, 'Save');
  await openTab(page, 'Saved');
  await openTab(page, 'Brews');
  await expect(getButton(page, /^Pour over 20 g.*Rated 4 of 5/)).toBeVisible();
});

test('check 11: every tab works offline, and nothing is requested from another origin', async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  // The ring is the last part to be preloaded.
  const ringResponse = page.waitForResponse(/countdown-ring/, { timeout: 60_000 });
  await launchApp(page);
  await (await ringResponse).finished();
  await context.setOffline(true);

  await answerQuestions(page, 'Happy', 'Treat');
  await pressButton(page, 'Log this');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Add drink')).toBeVisible();
  await expect(getText(page, 'Bed')).toBeVisible();
  await openSetup(page, 'AeroPress');
  await startGuide(page);
  await expect(page.locator('canvas')).toBeVisible();
  await openTab(page, 'Saved');
  await expect(getText(page, 'No favourites yet')).toBeVisible();
  await openTab(page, 'Settings');
  await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export backup')]);
  expect([...origins]).toEqual([baseURL]);
});

test('check 12: deleting all data empties every list and resets Settings', async ({ page }) => {
  await launchApp(page);
  await importRecords(
    page,
    {
      intakes: [buildIntake(100, '09:00Z')],
      favourites: [{ id: 'favourite', drinkId: 'mocha', createdAt: 1 }],
      recommendations: [buildRecommendation(['espresso', 'latte', 'mocha', 'rooibos'])],
      brewSessions: [buildSession('pourover', '08:00Z')],
    },
    '/settings',
  );
  await selectRadio(page, 'Dark');
  await getField(page, 'Half-life (hours)').fill('7');

  await pressButton(page, 'Delete all my data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByRole('alert')).toHaveText('All your data was deleted');
  await expect(getField(page, 'Half-life (hours)')).toHaveValue('5');
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await expectEveryListEmpty(page);
});
