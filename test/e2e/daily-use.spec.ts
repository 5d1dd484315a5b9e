import {
  answerQuestions,
  enterCustomDrink,
  expect,
  getButton,
  getField,
  getText,
  importRecords,
  launchApp,
  openTab,
  pressButton,
  selectRadio,
  test,
} from './support/app';
import { buildIntake } from '../support/records';

test('one tap from launch logs a usual drink', async ({ page }) => {
  await launchApp(page);
  await importRecords(page, {
    intakes: [buildIntake(128, '2027-01-02T08:00Z', { name: 'Flat white' })],
  });
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, true);
  });
  await pressButton(page, 'Log Flat white');
  await expect(page.getByRole('alert')).toHaveText('Flat white logged');
  expect(await page.evaluate(() => window.tapCount)).toBe(1);
  await page.goto('/caffeine');
  await expect(getText(page, '128 of 400 mg')).toBeVisible();
});

test('a double click on Save makes one intake', async ({ page }) => {
  await launchApp(page);
  await enterCustomDrink(page, 'Tea', '47');
  await getButton(page, 'Save').dblclick({ delay: 60, position: { x: 60, y: 20 } });
  await expect(page.getByRole('alert')).toBeVisible();
  await page.reload();
  await expect(getText(page, '47 of 400 mg')).toBeVisible();
});

test('a touch on the chart reads off the time and the level', async ({ page }) => {
  await launchApp(page, '14:00');
  await importRecords(page, { intakes: [buildIntake(100, '09:00Z')] }, '/caffeine');
  await page.getByRole('img', { name: /^Caffeine chart/ }).click({ position: { x: 185, y: 80 } });
  await expect(getText(page, /^Today, 14:[01]0: 5[12] mg$/)).toBeVisible();
});

test.describe('a device in New York with a 12-hour clock', () => {
  test.use({ timezoneId: 'America/New_York', locale: 'en-US' });

  test('shows a London intake in local time, with the same level and a local bedtime', async ({
    page,
  }) => {
    await launchApp(page, '16:00');
    await importRecords(page, { intakes: [buildIntake(200, '08:00Z')] }, '/caffeine');
    await expect(getButton(page, /^Coffee 3:00 AM/)).toBeVisible();
    await expect(page.getByLabel('Active caffeine: 68 mg')).toBeVisible();
    await expect(getText(page, 'Bedtime tonight, 11:00 PM')).toBeVisible();
    await expect(getText(page, '12:00 PM')).toBeVisible();
  });
});

test('a typed bedtime is stored when its field is left', async ({ page }) => {
  await launchApp(page, '14:00', '/settings');
  await getField(page, 'Bedtime').fill('22:15');
  await openTab(page, 'Caffeine');
  await expect(getText(page, 'Bedtime tonight, 22:15')).toBeVisible();
});

test('the theme follows the system again after Dark, then System', async ({ page }) => {
  const expectBackground = (color) =>
    expect(page.getByRole('main')).toHaveCSS('background-color', color);
  await launchApp(page, '14:00', '/settings');
  await selectRadio(page, 'Dark');
  await expectBackground('rgb(23, 17, 13)');
  await page.reload();
  await expectBackground('rgb(23, 17, 13)');
  await selectRadio(page, 'System');
  await expectBackground('rgb(250, 245, 238)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectBackground('rgb(23, 17, 13)');
});

test("Results survive a reload, and the browser's Back returns to the question", async ({
  page,
}) => {
  await launchApp(page);
  await answerQuestions(page, 'Calm', 'Relax');
  await page.reload();
  await expect(getText(page, 'Calm · relax · afternoon')).toBeVisible();
  await page.goBack();
  await expect(getButton(page, 'Relax')).toBeVisible();
});

test('a link fills the form but saves nothing', async ({ page }) => {
  await launchApp(page, '14:00', '/caffeine/add?drinkId=latte');
  await expect(getButton(page, /^Latte 127 mg/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getText(page, 'No drinks logged yet')).toBeVisible();
});

test('markup in a name stays text', async ({ page }) => {
  await launchApp(page);
  await enterCustomDrink(page, '<b>Tea</b>', '40');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Log <b>Tea</b>')).toContainText('<b>Tea</b>');
});

test('a drink logged in one browser tab appears in another', async ({ page, context }) => {
  const otherPage = await context.newPage();
  await launchApp(otherPage, '14:00', '/caffeine');
  await launchApp(page, '14:00');
  await enterCustomDrink(page, 'Tea', '47');
  await pressButton(page, 'Save');
  await expect(getText(otherPage, '47 of 400 mg')).toBeVisible();
});
