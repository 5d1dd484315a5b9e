import {
  expect,
  getButton,
  getField,
  getText,
  importRecords,
  launchApp,
  openSetup,
  openTab,
  pressButton,
  setTime,
  startGuide,
  test,
} from './support/app';
import { buildSession } from '../support/records';

test('two taps from launch start the last brew again', async ({ page }) => {
  await launchApp(page, '14:00');
  await importRecords(page, { brewSessions: [buildSession('pourover', '08:00Z', { doseG: 15 })] });
  await openTab(page, 'Brew');
  await pressButton(page, 'Brew again');
  await expect(page.getByRole('timer', { name: '3 get ready' })).toBeVisible();
  await setTime(page, '14:00:08');
  await expect(page.getByRole('timer', { name: '0:40 left' })).toBeVisible();
  await expect(page.getByLabel('Target water: 36 g')).toBeVisible();
});

test('a custom recipe goes from creation to history', async ({ page }) => {
  await launchApp(page, '14:00', '/brew');
  await pressButton(page, 'Write a recipe');
  await pressButton(page, 'Add a step');
  const values = {
    Name: 'Stovetop',
    Brewer: 'Moka pot',
    'Ratio (1 to …)': '10',
    'Title of step 1': 'Heat',
    'Time of step 1': '3 min',
    'Title of step 2': 'Fill',
  };
  for (const [label, text] of Object.entries(values)) await getField(page, label).fill(text);
  await pressButton(page, 'Move step 2 up');
  await pressButton(page, 'Save');

  await expect(getText(page, '150 g')).toBeVisible();
  await startGuide(page);
  await expect(page.getByRole('heading', { name: 'Fill' })).toBeVisible();
  await setTime(page, '14:03:30');
  await pressButton(page, 'Save');
  await openTab(page, 'Saved');
  await openTab(page, 'Brews');
  await expect(getButton(page, /^Stovetop Moka pot · 15 g · 1:10/)).toBeVisible();
});

test('a finished brew appears on the caffeine chart', async ({ page }) => {
  await launchApp(page, '19:57');
  await openSetup(page, 'Pour over');
  await startGuide(page);
  await setTime(page, '20:00');
  await pressButton(page, 'Log this cup');
  await openTab(page, 'Caffeine');
  const chart = page.getByRole('img', { name: /^Caffeine chart.* 123 mg at bedtime/ });
  await expect(chart.getByText('200 mg')).toBeVisible();
});

test('a brew continues after a reload', async ({ page }) => {
  await launchApp(page, '14:00');
  await openSetup(page, 'Pour over');
  await startGuide(page);
  await setTime(page, '14:01');
  await page.reload();
  await expect(page.getByRole('timer', { name: '0:25 left' })).toBeVisible();
});

test("reduced motion does not change a stage's length", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await launchApp(page, '14:00');
  await openSetup(page, 'Pour over');
  await startGuide(page);
  await setTime(page, '14:00:44');
  await expect(page.getByRole('timer', { name: '0:01 left' })).toBeVisible();
  await setTime(page, '14:00:45');
  await expect(getText(page, 'Step 2 of 4')).toBeVisible();
});

test('two browser tabs share a brew and save it once', async ({ page, context }) => {
  await launchApp(page, '14:00');
  await openSetup(page, 'Pour over');
  await startGuide(page);
  const otherPage = await context.newPage();
  await otherPage.goto(page.url());
  await pressButton(otherPage, 'Pause');
  await pressButton(page, 'Resume');
  await expect(getButton(otherPage, 'Pause')).toBeVisible();

  await setTime(page, '14:10');
  for (const tab of [page, otherPage]) await expect(getText(tab, 'Brew finished')).toBeVisible();
  await openTab(page, 'Saved');
  await openTab(page, 'Brews');
  await expect(getButton(page, /^Pour over/)).toHaveCount(1);
});
