import * as fc from 'fast-check';
import Papa from 'papaparse';

import { exportCsv } from '../../src/data/backup';
import type { Store } from '../../src/data/store';
import type { CsvKind } from '../../src/domain/backup/csv-columns';
import type { Intake } from '../../src/domain/caffeine/schema';
import { createFakeFiles } from '../support/fake-files';
import { createCsvFile, ignoreProgress, importFile, planImport } from '../support/import-files';
import {
  buildIndexedSession,
  buildIndexedIntake,
  buildIndexedIntakes,
  readRecords,
} from '../support/stored-records';
import { openTestStore } from '../support/test-store';

const SPECIAL_NAMES = ['=1+1', "'=1+1", "'t Koffiehuis", '-', '@home', '1/2', 'a "b", c', 'a\nb'];

async function exportText(store: Store, kind: CsvKind) {
  const files = createFakeFiles();
  await exportCsv(store, files, kind, ignoreProgress);
  return files.sharedFiles[0]!.text;
}

async function openStoreWith(intakes: Intake[]) {
  const store = await openTestStore();
  await store.database.intakes.bulkInsert(intakes);
  return store;
}

function parseRows(text: string) {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

async function expectRoundTrip(intakes: Intake[]) {
  const source = await openStoreWith(intakes);
  const expected = await readRecords(source.database.intakes);
  const file = createCsvFile(await exportText(source, 'intakes'));

  const target = await openTestStore();
  await importFile(target, file);
  expect(await readRecords(target.database.intakes)).toEqual(expected);
}

test('the intake CSV has a byte order mark and local times, oldest first', async () => {
  const summer = buildIndexedIntake(1, { takenAt: Date.UTC(2026, 6, 2, 8) });
  const text = await exportText(await openStoreWith([buildIndexedIntake(0), summer]), 'intakes');
  expect(text).toMatch(/^\uFEFFDate,Time,Drink,Caffeine \(mg\),Volume \(ml\),/);
  expect(parseRows(text)).toMatchObject([
    { Date: '2026-07-02', Time: '09:00:00', 'Time zone': 'UTC+01:00', 'Caffeine (mg)': '63' },
    { Date: '2027-01-12', Time: '09:00:00', 'Time zone': 'UTC+00:00' },
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+1', '1/2'])(
  'the name %j is exported as text',
  async (name) => {
    const text = await exportText(
      await openStoreWith([buildIndexedIntake(0, { name })]),
      'intakes',
    );
    expect(parseRows(text)[0]?.Drink).toBe(`'${name}`);
  },
);

test('the brew CSV has numbers as numbers and the note as text', async () => {
  const store = await openTestStore();
  await store.database.brewSessions.insert(buildIndexedSession(0, { note: '=1+1, "sweet"' }));
  expect(parseRows(await exportText(store, 'brews'))).toMatchObject([
    {
      Recipe: 'Morning cone',
      Bean: 'Guji',
      'Dose (g)': '18.5',
      Rating: '4',
      Note: `'=1+1, "sweet"`,
    },
  ]);
});

test('special names import back unchanged', async () => {
  await expectRoundTrip(SPECIAL_NAMES.map((name, index) => buildIndexedIntake(index, { name })));
});

test('amounts with three decimal places import back unchanged', async () => {
  await expectRoundTrip([buildIndexedIntake(0, { caffeineMg: 2.125, volumeMl: 354.882 })]);
});

test('both occurrences of the repeated autumn hour import back unchanged', async () => {
  const times = [Date.UTC(2026, 9, 25, 0, 30), Date.UTC(2026, 9, 25, 1, 30)];
  await expectRoundTrip(times.map((takenAt, index) => buildIndexedIntake(index, { takenAt })));
});

test('random intakes import back unchanged', async () => {
  const instant = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
  const intake = fc.record({
    id: fc.uuid(),
    createdAt: instant,
    updatedAt: instant,
    takenAt: instant,
    drinkId: fc.constantFrom(null, 'espresso'),
    name: fc.string({ unit: fc.constantFrom(...`aé☕1 ,;"'=-`) }).map((text) => text.trim() || 'a'),
    caffeineMg: fc.double({ min: 0, max: 1000, noNaN: true }),
    volumeMl: fc.option(fc.double({ min: 1, max: 5000, noNaN: true })),
    sipMinutes: fc.nat(240),
  });
  const intakes = fc.uniqueArray(intake, { selector: ({ id }) => id, minLength: 40 });
  await fc.assert(fc.asyncProperty(intakes, expectRoundTrip), { seed: 5, numRuns: 10 });
});

test('an export imported into the same store adds nothing', async () => {
  const store = await openStoreWith(buildIndexedIntakes(3));
  const plan = await planImport(store, createCsvFile(await exportText(store, 'intakes')));
  expect(plan).toMatchObject({ records: { intakes: [] }, duplicateCount: 3 });
});

test('a row copied and changed in a spreadsheet is a new intake', async () => {
  const store = await openStoreWith([buildIndexedIntake(0)]);
  const [row] = parseRows(await exportText(store, 'intakes'));
  const plan = await planImport(
    store,
    createCsvFile(Papa.unparse([{ ...row, Drink: 'Tea' }, row])),
  );
  expect(plan.records.intakes).toMatchObject([{ name: 'Tea' }]);
});

test.each(['1,200', '1.200'])('%s mg typed into an export is not read as 1.2', async (amount) => {
  const [row] = parseRows(
    await exportText(await openStoreWith([buildIndexedIntake(0)]), 'intakes'),
  );
  const file = createCsvFile(Papa.unparse([{ ...row, 'Caffeine (mg)': amount }]));
  expect((await planImport(await openTestStore(), file)).records.intakes).toEqual([]);
});
