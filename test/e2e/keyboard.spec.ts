import { expect, getButton, getField, getText, launchApp, test } from './support/app';

const MAX_TAB_PRESSES = 80;

async function focusByTabbing(page, locator) {
  await expect(locator.first()).toBeEnabled();
  const element = await locator.first().elementHandle();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await element.evaluate((target) => target === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${locator} was not focused within ${MAX_TAB_PRESSES} presses of Tab`);
}

async function activateControl(page, role, name) {
  await focusByTabbing(page, page.getByRole(role, { name, exact: true }));
  await page.keyboard.press(role === 'button' ? 'Enter' : 'Space');
}

async function activateButtons(page, ...names) {
  for (const name of names) await activateControl(page, 'button', name);
}

async function typeIntoField(page, label, text) {
  await focusByTabbing(page, getField(page, label));
  await page.keyboard.type(text);
}

test.beforeEach(({ page }) => launchApp(page));

test('a drink can be picked, favoured and removed from the favourites', async ({ page }) => {
  await activateButtons(page, 'Tired', 'Focus', /^Favourite /);
  await activateControl(page, 'tab', 'Saved');
  await activateButtons(page, /^Delete /);
  await expect(page.getByRole('alert')).toHaveText('Favourite removed');
});

test('a drink can be found, logged and deleted through the dialog', async ({ page }) => {
  await activateControl(page, 'tab', 'Caffeine');
  await activateButtons(page, 'Add drink');
  await typeIntoField(page, 'Search', 'cortado');
  await expect(getButton(page, /^Filter coffee/)).toBeHidden();
  await activateButtons(page, /^Cortado/, 'Save', /^Cortado 14:00/, 'Delete');
  await expect(getButton(page.getByRole('dialog'), 'Delete')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getText(page, 'No drinks logged yet')).toBeVisible();
});

test('a cup can be set up, brewed and rated', async ({ page }) => {
  await activateControl(page, 'tab', 'Brew');
  await activateButtons(page, /^Pour over/);
  await typeIntoField(page, 'Dose (g)', '18');
  await activateButtons(page, 'Start guide', 'Start', 'Skip', 'Skip', 'Skip', 'Skip');
  await activateControl(page, 'radio', '5 stars');
  await activateButtons(page, 'Save');
  await expect(getText(page, '18 g · 1:16')).toBeVisible();
});

test('settings can be changed, and Escape closes a dialog', async ({ page }) => {
  await activateControl(page, 'tab', 'Settings');
  await activateControl(page, 'switch', 'No dairy');
  await activateButtons(page, 'Delete all my data');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('switch', { name: 'No dairy' })).toBeChecked();
});
