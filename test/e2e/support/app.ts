import { test as base, expect, type Locator, type Page } from '@playwright/test';

import { COLLECTION_NAMES } from '../../../src/domain/backup/backup-format';
import { serializeBackup } from '../../../src/domain/backup/serialize-backup';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/defaults';

export { expect };

/** Fails on any uncaught error in the page. `textScale` is the browser's text-size setting. */
export const test = base.extend<{ textScale: number }>({
  textScale: [1, { option: true }],
  page: async ({ page, textScale }, runTest) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error)));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens `path` with the clock stopped at `time` on 12 January 2027. Timers still fire. */
export async function launchApp(page: Page, time = '14:00', path = '/') {
  await setTime(page, time);
  await page.goto(path);
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
}

export function setTime(page: Page, time: string) {
  return page.clock.setFixedTime(`2027-01-12T${time}Z`);
}

export function getButton(page: Page | Locator, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Screens that are hidden stay in the page, so this matches visible text only. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page | Locator, name: string | RegExp) {
  return getButton(page, name).first().click();
}

export function selectRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function createBackupText(records: object, settings = {}) {
  const emptyRecords = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
  return serializeBackup({
    exportedAt: 1,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    records: { ...emptyRecords, ...records },
  });
}

/** Chooses a file to import: its path, or its name and text. */
export async function chooseImportFile(page: Page, file: string | { name: string; text: string }) {
  await openTab(page, 'Settings');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import');
  await (
    await fileChooser
  ).setFiles(
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: 'text/plain', buffer: Buffer.from(file.text) },
  );
}

/** Fills the database the way a user can, by importing a backup, then opens `path` afresh. */
export async function importRecords(page: Page, records: object, path = '/') {
  await chooseImportFile(page, { name: 'backup.json', text: createBackupText(records) });
  await pressButton(page, /^Import [\d,]+ record/);
  await expect(getText(page, /imported/i).first()).toBeVisible();
  await page.goto(path);
}

export async function answerQuestions(page: Page, mood: string, goal: string) {
  await pressButton(page, mood);
  await pressButton(page, goal);
  await expect(getButton(page, 'Log this')).toHaveCount(4);
}

export async function enterCustomDrink(page: Page, name: string, caffeineMg: string) {
  await openTab(page, 'Caffeine');
  await pressButton(page, 'Add drink');
  await openTab(page, 'Custom');
  await getField(page, 'Name').fill(name);
  await getField(page, 'Caffeine (mg)').fill(caffeineMg);
}

export async function openSetup(page: Page, name: string) {
  await openTab(page, 'Brew');
  await pressButton(page, new RegExp(`^${name}`));
}

export async function startGuide(page: Page) {
  await pressButton(page, 'Start guide');
  await pressButton(page, 'Start');
  await expect(getButton(page, 'Pause')).toBeVisible();
}

export async function swipeLeft(page: Page, row: Locator) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 170, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
