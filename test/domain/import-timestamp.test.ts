import { parseTimestamp } from '../../src/domain/import/timestamp';

function parseToIso(dateText: string, timeText = '', zoneText = '') {
  const { takenAt } = parseTimestamp({ dateText, timeText, zoneText }, 'dayFirst');
  return new Date(takenAt).toISOString();
}

test.each([
  '2026-11-02',
  '2026/11/2',
  '2026.11.02',
  '20261102',
  '2026-Nov-02',
  '02/11/2026',
  '2.11.26',
  '2. 11. 2026',
  '2 Nov 2026',
  '02-NOV-26',
  'Monday, 2nd November 2026',
  'Nov. 2, 2026',
  'Mon November 2nd 2026',
  '46328',
  '2026-11-02 00:00:00',
  '02/11/2026 12:00:00 AM',
])('parses the date %s', (dateText) => {
  expect(parseToIso(dateText, '07:45')).toBe('2026-11-02T07:45:00.000Z');
});

test.each([
  ['7:45', '07:45:00.000'],
  ['07.45', '07:45:00.000'],
  ['7h45', '07:45:00.000'],
  ['0745', '07:45:00.000'],
  ['19:45:30.5', '19:45:30.500'],
  ['12:05 AM', '00:05:00.000'],
  ['12:05 pm', '12:05:00.000'],
  ['3:20:00\u202Fp.m.', '15:20:00.000'],
  ['3pm', '15:00:00.000'],
  ['1899-12-30 07:45:00', '07:45:00.000'],
])('parses the time %s', (timeText, expected) => {
  expect(parseToIso('2026-11-02', timeText)).toBe(`2026-11-02T${expected}Z`);
});

test.each([
  '2026-07-02T08:00:00Z',
  '2026-07-02T10:00:00.000+02:00',
  '2026-07-02 03:00:00 -0500',
  '2026-07-02 13:30 UTC+5:30',
  '20260702T080000Z',
  'July 2, 2026 at 4:00 AM EDT',
  'Thu Jul 02 2026 09:00:00 GMT+0100 (British Summer Time)',
  '1782979200',
  '1782979200000',
])('parses the absolute timestamp %s', (dateText) => {
  expect(parseToIso(dateText)).toBe('2026-07-02T08:00:00.000Z');
});

test.each(['2026-07-02 09:00', '46205.375'])('parses %s in the device’s zone', (dateText) => {
  expect(parseToIso(dateText)).toBe('2026-07-02T08:00:00.000Z');
});

test.each([
  ['2026-07-02 09:00', 'UTC-04:00', '2026-07-02T13:00:00.000Z'],
  ['2026-07-02 00:30', 'America/New_York', '2026-07-02T04:30:00.000Z'],
  ['2026-03-08 03:30', 'America/New_York', '2026-03-08T07:30:00.000Z'],
])('parses %s with the zone cell %s', (dateText, zoneText, expected) => {
  expect(parseToIso(dateText, '', zoneText)).toBe(expected);
});

test('assumes local noon for a date without a time', () => {
  const cells = { dateText: '2026-07-02', timeText: '', zoneText: '' };
  expect(parseTimestamp(cells, 'dayFirst')).toEqual({
    takenAt: Date.parse('2026-07-02T11:00Z'),
    isTimeAssumed: true,
    wallClockMs: Date.UTC(2026, 6, 2, 12),
  });
});

test.each([
  ['', '08:00', 'The date is missing'],
  ['2026-02-30', '', '“2026-02-30” isn’t a date'],
  ['2 Nov 08:00', '', '“2 Nov 08:00” isn’t a date'],
  ['2 cups 2026', '', '“2 cups 2026” isn’t a date'],
  ['1926-11-02', '', 'isn’t between 1970 and 2199'],
  ['2026-11-02', '25:00', '“25:00” isn’t a time'],
  ['2026-11-02', '13:00 AM', '“13:00 AM” isn’t a time'],
  ['2026-11-02', '0.25', '“0.25” isn’t a time'],
  ['2026-11-02', 'morning', '“morning” isn’t a time'],
  ['2026-11-02', '08:00 IST', '“ist” isn’t a time zone'],
])('rejects the date "%s" with the time "%s"', (dateText, timeText, expectedCause) => {
  expect(() => parseToIso(dateText, timeText)).toThrow(expectedCause);
});
