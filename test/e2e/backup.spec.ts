import { readFile } from 'node:fs/promises';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
  chooseImportFile,
  enterCustomDrink,
  expect,
  getButton,
  getText,
  launchApp,
  openTab,
  pressButton,
  test,
} from './support/app';

const LOG_PATH = 'test/fixtures/imports/date-and-time-columns.csv';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const PREVIEW_STATES = [
  { file: 'test/fixtures/imports/ambiguous-dates.csv', text: 'Does the day or month come first?' },
  { file: 'test/fixtures/imports/grams-of-coffee.csv', text: /^No column of caffeine/ },
  { file: { name: 'backup.json', text: '{' }, text: 'Nothing was imported' },
  { file: { name: 'log.csv', text: 'date,mg,volume\n2026-11-02,95,8\nTotal,95' }, text: 'Line 3' },
  { file: 'test/fixtures/format-1/backup.json', text: 'What this adds' },
];

async function downloadFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

async function importLog(page: Page) {
  await chooseImportFile(page, LOG_PATH);
  await getButton(page, 'Import 4 records').dblclick();
  await expect(getText(page, 'Imported 4 records')).toBeVisible();
}

async function expectNoViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  expect(violations).toEqual([]);
}

test.beforeEach(({ page }) => launchApp(page));

test('a downloaded backup restores the log after everything is deleted', async ({ page }) => {
  await enterCustomDrink(page, 'Café crème', '85');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Add drink')).toBeVisible();
  await openTab(page, 'Settings');
  const backup = await downloadFile(page, 'Export backup');
  await pressButton(page, 'Delete all my data');
  await pressButton(page, 'Delete everything');
  await expect(getText(page, 'All your data was deleted')).toBeVisible();

  await chooseImportFile(page, backup);
  await pressButton(page, /^Import \d records?$/);
  await openTab(page, 'Caffeine');
  await expect(getText(page, 'Café crème').first()).toBeVisible();
});

test('the intake CSV downloads with a dated name', async ({ page }) => {
  await importLog(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Export CSV');
  expect(await downloadFile(page, 'Intakes')).toEqual({
    name: 'coffee-intakes-2027-01-12.csv',
    text: expect.stringContaining('\r\n2026-11-02,07:45:00,Flat white,128,'),
  });
});

test('a second import after a reload adds nothing', async ({ page }) => {
  await importLog(page);
  await page.goto('/');
  await chooseImportFile(page, LOG_PATH);
  await expect(getText(page, 'You already have 4 records from this file.')).toBeVisible();
});

test('reloading the preview offers to choose a file', async ({ page }) => {
  await chooseImportFile(page, LOG_PATH);
  await expect(getText(page, '323 mg')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Choose a file')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no violation in the import states, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    for (const { file, text } of PREVIEW_STATES) {
      await chooseImportFile(page, file);
      await expect(getText(page, text)).toBeVisible();
      await expectNoViolations(page);
      await pressButton(page, 'Back');
    }
    await importLog(page);
    await expectNoViolations(page);
    await pressButton(page, 'Done');
    await pressButton(page, 'Export CSV');
    await expectNoViolations(page);
  });
}
