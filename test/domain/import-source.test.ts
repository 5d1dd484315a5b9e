import { readSource } from '../../src/domain/import/read-source';
import { createPickedFile } from '../support/fake-files';
import { ignoreProgress, loadFixture } from '../support/import-files';

const CSV_TEXT = 'date,drink,mg\n2026-11-02,Café,95';

test.each([
  ['Latin-1', Buffer.from(CSV_TEXT, 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${CSV_TEXT}`, 'utf16le')],
  ['UTF-16 without a byte order mark', Buffer.from('date,mg\n2026-11-02,95', 'utf16le')],
])('explains how to save a %s file', async (_, bytes) => {
  const file = createPickedFile('log.csv', bytes);
  await expect(readSource(file, ignoreProgress)).rejects.toThrow('“CSV UTF-8”');
});

test.each([
  ['log.csv', ' \n', 'is empty'],
  ['log.csv', 'Dear diary', 'No columns were found'],
  ['backup.json', '{"format":"coffee-backup","version":1,"inta', 'cut short'],
  ['backup.json', 'null', 'isn’t a backup from this app'],
  ['download', '[{"mg":95}]', 'isn’t a backup from this app'],
])('names the cause for %s containing %j', async (name, text, expectedCause) => {
  const file = createPickedFile(name, text);
  await expect(readSource(file, ignoreProgress)).rejects.toThrow(expectedCause);
});

test.each([
  ['log.csv', 50_000_001, '51 MB, and the limit is 50 MB'],
  ['backup.json', 200_000_001, '201 MB, and the limit is 200 MB'],
])('refuses an oversized %s without reading it', async (name, sizeBytes, expectedMessage) => {
  const readBytes = jest.fn<() => Promise<Uint8Array>>();
  const result = readSource({ name, sizeBytes, readBytes }, ignoreProgress);
  await expect(result).rejects.toThrow(expectedMessage);
  expect(readBytes).not.toHaveBeenCalled();
});

test('parses a Caffeine Health backup without multiplying by the quantity', async () => {
  const file = loadFixture('imports/caffeine-health-backup.json');
  const intakes = [
    { name: 'Espresso', caffeineMg: 128, takenAt: Date.UTC(2026, 10, 2, 8), sipMinutes: 5 },
    { name: 'Green tea', caffeineMg: 30, takenAt: Date.UTC(2026, 10, 2, 15), sipMinutes: 20 },
  ];
  expect(await readSource(file, ignoreProgress)).toMatchObject({ log: { intakes } });
});

test('lists the invalid entries of a Caffeine Health backup', async () => {
  const startedAtMillis = 1793606400000;
  const consumptionLog = [
    { caffeineMg: '95', startedAtMillis },
    { caffeineMg: 95 },
    { caffeineMg: 1200, startedAtMillis },
  ];
  const file = createPickedFile('backup.json', JSON.stringify({ consumptionLog }));
  expect(await readSource(file, ignoreProgress)).toMatchObject({
    log: {
      intakes: [{ caffeineMg: 95 }],
      rejectedRows: [
        { location: 'Entry 2', cause: '“startedAtMillis” is missing or not valid.' },
        { location: 'Entry 3', cause: '1200 mg is over the 1000 mg limit for one drink.' },
      ],
    },
  });
});
