import { format } from 'date-fns/format';

import type { PickedFile } from '../../src/domain/files';
import { detectColumns } from '../../src/domain/import/columns';
import { parseCsvLog, type CsvOptions } from '../../src/domain/import/csv-log';
import { readSource } from '../../src/domain/import/read-source';
import { createCsvFile, ignoreProgress, loadFixture } from '../support/import-files';

async function parseFile(file: PickedFile, overrides: Partial<CsvOptions> = {}) {
  const source = await readSource(file, ignoreProgress);
  if (source.kind !== 'csv') throw new Error(`Expected a CSV, got ${source.kind}`);
  const options = { ...source.options, ...overrides };
  const { log, ambiguousDate } = await parseCsvLog(source.table, options, ignoreProgress);
  const summaries = log?.intakes.map(
    (intake) => `${format(intake.takenAt, 'd MMM HH:mm')} ${intake.name} ${intake.caffeineMg}`,
  );
  return { log, ambiguousDate, summaries };
}

describe('layout', () => {
  test.each([
    [
      'date-and-time-columns.csv',
      [
        '2 Nov 07:45 Flat white 128',
        '2 Nov 14:10 Tablet 50',
        '2 Nov 14:10 Tablet 50',
        '3 Nov 08:00 Filter 95',
      ],
    ],
    [
      'mixed-line-ends.csv',
      ['2 Nov 09:48 energy drink 80', '2 Nov 13:05 latte, oat 128', '3 Nov 07:15 tea 47'],
    ],
    ['semicolons-and-title.csv', ['2 Nov 07:30 Café crème 85.5', '13 Nov 15:00 Espresso 64']],
    ['us-locale.csv', ['13 Nov 00:05 Cola 33', '2 Nov 15:20 Cold brew 200']],
  ])('parses %s', async (name, expected) => {
    expect((await parseFile(loadFixture(`imports/${name}`))).summaries).toEqual(expected);
  });

  test.each([
    ['a sep= line', 'sep=;\nDate;Drink;mg\n2026-11-02 8:00;Tea;47,5'],
    ['tabs and carriage returns', 'Time\tDrink\tcaffeineMg\r2026-11-02 8:00\tTea\t47.5 mg\r'],
    ['a dated title', 'Exported,2027-01-01\n\nWhen,Item,Caffeine\n2026-11-02 8:00,Tea,4.75E+01'],
    ['German headers', 'Datum;Uhrzeit;Getränk;Koffein (mg)\n2026-11-02;8:00;Tea;４７,５'],
    ['a zone in a header', 'Time (UTC+2),drink,mg\n2026-11-02 10:00,Tea,47.5'],
    ['trailing delimiters', 'date,drink,mg\n2026-11-02 8:00, Tea ,47.5,,'],
  ])('parses a file with %s', async (_, text) => {
    expect((await parseFile(createCsvFile(text))).summaries).toEqual(['2 Nov 08:00 Tea 47.5']);
  });

  test.each(['grams', 'Sodium (mg)', 'Caffeine (g)', 'Caffeine mg/100ml', 'Daily caffeine (mg)'])(
    'does not take "%s" for the caffeine column',
    (header) => {
      expect(detectColumns(['Date', header]).caffeine).toBeUndefined();
    },
  );

  test('keeps the first row of a file without headers', async () => {
    const file = createCsvFile('2026-11-02 8:00,Coffee,95', '2026-11-03 8:00,Tea,47');
    const { summaries } = await parseFile(file, { columns: { date: 0, name: 1, caffeine: 2 } });
    expect(summaries).toEqual(['2 Nov 08:00 Coffee 95', '3 Nov 08:00 Tea 47']);
  });
});

describe('date order', () => {
  test.each([
    ['02/11/2026', ['01/01/2026', '02/11/2026']],
    ['02/11/2026', ['13/11/2026', '11/14/2026', '02/11/2026']],
    ['26-11-02', ['26-11-02']],
  ])('asks about %s in %j', async (expectedText, dates) => {
    const result = await parseFile(createCsvFile('date,mg', ...dates.map((date) => `${date},95`)));
    expect(result).toMatchObject({ log: null, ambiguousDate: { text: expectedText } });
  });

  test.each([
    ['dayFirst', ['2 Nov 08:00 Filter 95', '3 Nov 08:10 Filter 95']],
    ['monthFirst', ['11 Feb 08:00 Filter 95', '11 Mar 08:10 Filter 95']],
  ] as const)('applies the answer %s', async (dateOrder, expected) => {
    const file = loadFixture('imports/ambiguous-dates.csv');
    expect((await parseFile(file, { dateOrder })).summaries).toEqual(expected);
  });

  test('does not ask when both orders give the same dates', async () => {
    const { summaries } = await parseFile(createCsvFile('date,mg', '11/11/2026,95'));
    expect(summaries).toEqual(['11 Nov 12:00 Imported drink 95']);
  });
});

describe('rejected rows', () => {
  test.each([
    ['Tea,"1,200"', '1200 mg is over the 1000 mg limit'],
    ['Tea,1.200', '1200 mg is over the 1000 mg limit'],
    ['Tea,1 200', '1200 mg is over the 1000 mg limit'],
    ['Tea,1,200,', 'more values than columns'],
    ['Tea,85,5,strong', 'more values than columns'],
    ['Tea,-5', 'below zero'],
    ['Tea,', 'caffeine is missing'],
    ['Tea,0.1 g', '“0.1 g” isn’t an amount'],
    ['"Tea,47', 'quotation mark'],
  ])('lists %s and keeps the next row', async (cells, expectedCause) => {
    const { log, summaries } = await parseFile(
      createCsvFile('date,drink,mg,note', `2026-11-02,${cells}`, '2026-11-03,"Filter",1000'),
    );
    expect(log?.rejectedRows).toEqual([
      { location: 'Line 2', cause: expect.stringContaining(expectedCause) },
    ]);
    expect(summaries).toEqual(['3 Nov 12:00 Filter 1000']);
  });

  test('lists a data row above the header, but not a title', async () => {
    const { log } = await parseFile(
      createCsvFile('Exported,2027-01-01', '2026-11-02,95', 'date,mg', '2026-11-03,95'),
    );
    expect(log?.rejectedRows).toEqual([
      { location: 'Line 2', cause: 'This row is above the column names.' },
    ]);
  });

  test('counts titles, blank lines and multi-line cells in line numbers', async () => {
    const threeLineRows = Array<string>(300).fill('2026-11-02,95,"one\ntwo\nthree"');
    const { log } = await parseFile(
      createCsvFile('My log', '', 'date,mg,note', ...threeLineRows, 'Total,28500'),
    );
    expect(log?.intakes).toHaveLength(300);
    expect(log?.rejectedRows.map((row) => row.location)).toEqual(['Line 904']);
  });
});

describe('volumes', () => {
  test.each([
    ['Volume,Unit', '12,oz', 354.9],
    ['Volume (fl oz)', '8', 236.6],
    ['Volume (mL)', '354.882', 354.882],
    ['Volume (ml)', '1.200', 1200],
    ['Size', '0.330 l', 330],
    ['size_oz', '1.6E+01', 473.2],
  ])('converts %s of %s', async (headers, cells, expectedMl) => {
    const { log } = await parseFile(createCsvFile(`date,mg,${headers}`, `2026-11-02,95,${cells}`));
    expect(log?.intakes[0]?.volumeMl).toBe(expectedMl);
  });

  test('counts a volume without a unit as an assumption', async () => {
    const file = createCsvFile('date,mg,volume', '2026-11-02,95,8');
    const { log } = await parseFile(file, { volumeUnit: 'floz' });
    expect(log).toMatchObject({
      intakes: [{ volumeMl: 236.6 }],
      warningCounts: { assumedVolumeUnit: 1 },
    });
  });

  test('keeps a row with an invalid volume and counts it', async () => {
    const { log } = await parseFile(createCsvFile('date,mg,size', '2026-11-02,95,Large'));
    expect(log).toMatchObject({
      intakes: [{ volumeMl: null }],
      warningCounts: { invalidVolume: 1 },
    });
  });
});
