import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterCustomDrink, seedRecords } from './flows';
import type { PickedFile } from '../../src/domain/files';
import { createPickedFile } from '../support/fake-files';
import { createCsvFile, loadFixture } from '../support/import-files';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  waitUntilSettled,
} from '../support/launch-app';
import { buildIndexedSession, buildIndexedIntake } from '../support/stored-records';

type App = Awaited<ReturnType<typeof launchApp>>;

const LOG_FILE = loadFixture('imports/date-and-time-columns.csv');

async function openPreview(file: PickedFile | null) {
  const app = await launchApp();
  app.files.pickedFile = file;
  await openTab('Settings');
  await pressButton('Import');
  return app;
}

async function exportIntakeNames(app: App) {
  await pressButton('Export backup');
  const { intakes } = JSON.parse(app.files.sharedFiles.at(-1)!.text);
  return intakes.map((intake: { name: string }) => intake.name);
}

function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

test('Settings shows when the last backup was made', async () => {
  const app = await launchApp({ now: '2027-01-12T14:00' });
  await openTab('Settings');
  expectText('No backup yet');
  await pressButton('Export backup');
  expectText('Last backup: Today, 14:00');
  expect(app.files.sharedFiles).toMatchObject([{ name: 'coffee-backup-2027-01-12.json' }]);
});

test.each([
  ['Intakes', 'Espresso,63'],
  ['Brews', 'Morning cone'],
])('Export CSV shares the %s', async (label, expectedText) => {
  const seedStore = seedRecords({
    intakes: [buildIndexedIntake(0)],
    brewSessions: [buildIndexedSession(0)],
  });
  const app = await launchApp({ seedStore });
  await openTab('Settings');
  await pressButton('Export CSV');
  await pressButton(label);
  expect(app.files.sharedFiles).toMatchObject([{ text: expect.stringContaining(expectedText) }]);
});

test('log A, export, log B, import: A and B are there once each', async () => {
  const app = await launchApp({
    seedStore: seedRecords({ intakes: [buildIndexedIntake(0, { name: 'A' })] }),
  });
  await openTab('Settings');
  await pressButton('Export backup');
  await enterCustomDrink('B', '80');
  await pressButton('Save');
  await app.advanceTime(1000);

  app.files.pickedFile = createPickedFile('backup.json', app.files.sharedFiles[0]!.text);
  await openTab('Settings');
  await pressButton('Import');
  expectText('Nothing new to import');
  await pressButton('Back');
  expect(await exportIntakeNames(app)).toEqual(['B', 'A']);
});

test('the preview shows the count, the total and the date range', async () => {
  await openPreview(loadFixture('imports/semicolons-and-title.csv'));
  expectText('149.5 mg');
  expectText('2 Nov 2026 – 13 Nov 2026');
  expect(screen.getByRole('button', { name: 'Import 2 records' })).toBeOnTheScreen();
});

test('leaving the preview saves nothing', async () => {
  const app = await openPreview(LOG_FILE);
  await pressButton('Back');
  expect(await exportIntakeNames(app)).toEqual([]);
});

test('cancelling the picker stays in Settings', async () => {
  await openPreview(null);
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a link to Import offers to choose a file', async () => {
  const app = await launchApp({ url: 'coffee://settings/import' });
  app.files.pickedFile = loadFixture('format-1/backup.json');
  await pressButton('Choose a file');
  await pressButton('Import 10 records');
  expectText('Imported 10 records');
});

test('a double tap imports once', async () => {
  const app = await openPreview(LOG_FILE);
  const button = screen.getByRole('button', { name: 'Import 4 records' });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitUntilSettled();
  await pressButton('Done');
  expect(await exportIntakeNames(app)).toEqual(['Filter', 'Tablet', 'Tablet', 'Flat white']);
});

test('a failed write shows the toast and keeps the preview for a retry', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await openPreview(LOG_FILE);
  app.storage.failWrites(true);
  await pressButton('Import 4 records');
  expectText("Couldn't save, try again");

  app.storage.failWrites(false);
  await pressButton('Import 4 records');
  expectText('Imported 4 records');
  warn.mockRestore();
});

test('a slow import shows its progress, and finishes after the screen is left', async () => {
  const rows = Array<string>(1000).fill('2026-11-02,5');
  const app = await openPreview(createCsvFile('date,mg', ...rows));
  app.storage.setStatementListener(() => app.clock.advanceBy(20));
  await pressButton('Import 1000 records');
  expect(screen.getByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();

  app.storage.setStatementListener(null);
  await pressButton('Back');
  await app.advanceTime(1);
  expectText('Imported 1000 records');
});

test('ambiguous dates must be answered before importing', async () => {
  await openPreview(loadFixture('imports/ambiguous-dates.csv'));
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  await pressControl('radio', /Month first/);
  expectText('11 Feb 2026 – 11 Mar 2026');
});

test('a file without caffeine in mg says so and offers no import', async () => {
  await openPreview(loadFixture('imports/grams-of-coffee.csv'));
  expectText('No column of caffeine in mg was found');
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('a corrected column changes the preview', async () => {
  await openPreview(loadFixture('imports/us-locale.csv'));
  await pressButton(/^Columns/);
  await pressButton('Drink: Product');
  await pressControl('radio', /^Brand/);
  expectText('Corner Shop');
  expect(screen.queryByText('Cola')).toBeNull();
});

test('the preview states the time that it assumes', async () => {
  await openPreview(createCsvFile('date,mg', '2026-11-02,95'));
  expectText('Assumes 12:00 for 1 row with no time.');
});

test('every rejected row can be listed with its line and cause', async () => {
  const invalidRows = Array<string>(12).fill('2026-11-02,lots');
  await openPreview(createCsvFile('date,mg', '2026-11-02,95', ...invalidRows));
  await pressButton('Show more');
  expectText('Line 14');
  expect(screen.getAllByText('“lots” isn’t an amount of caffeine in mg.')).toHaveLength(12);
});

test('a damaged file names the cause, and another can be chosen', async () => {
  const app = await openPreview(createPickedFile('backup.json', '{"format":"coffee-ba'));
  expectText(/damaged: it is cut short/);
  app.files.pickedFile = loadFixture('imports/caffeine-health-backup.json');
  await pressButton('Choose another file');
  expectText('158 mg');
});
