import { range } from 'es-toolkit/math';

import { parseDuration } from '../../src/domain/brew/format';
import { validateIntakeTime } from '../../src/domain/caffeine/intake-window';
import {
  caffeineFieldSchema,
  createPortionFieldsSchema,
  toPortionFields,
} from '../../src/domain/caffeine/portion-fields';
import { formatClockTime } from '../../src/domain/formatters';
import { parseAmount } from '../../src/domain/number-text';
import { toCelsius, toFahrenheit } from '../../src/domain/units';
import { parseTime } from '../support/records';

test.each([
  ['18,5', 18.5],
  [' 18.5 ', 18.5],
  ['5,', 5],
  [',5', 0.5],
  ['1,200', 1200],
  ['1.200', 1200],
  ['1.200,5', 1200.5],
  ['0.125', 0.125],
  ['', null],
  ['1e3', null],
  ['1,2,3', null],
  ['lots', null],
])('the amount %j is %s', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each(['', '1,200', '1.200', '1000.5', '-1'])('%j mg is refused', (text) => {
  expect(caffeineFieldSchema.safeParse(text).error.issues[0].message).toBe(
    'Enter a number from 0 to 1000 mg',
  );
});

test.each([
  ['45', 45],
  ['27,5', 28],
  ['1:30', 90],
  ['16:00:00', 57_600],
  ['4 MIN', 240],
  ['1,5h', 5400],
  ['1.30', null],
  ['1:75', null],
  ['', null],
])('the duration %j is %s seconds', (text, expected) => {
  expect(parseDuration(text)).toBe(expected);
});

test.each([
  ['2027-01-10T14:00', undefined],
  ['2027-01-10T13:59', 'Choose a time in the last 48 hours'],
  ['15:00', undefined],
  ['15:01', 'Choose a time no more than 1 hour ahead'],
])('at 14:00:30 an intake time of %s has the error %j', (time, expected) => {
  expect(validateIntakeTime(parseTime(time), parseTime('14:00:30'))).toBe(expected);
});

test('a volume shown in fl oz and left alone keeps its exact ml', () => {
  const portion = { name: 'Latte', caffeineMg: 127, volumeMl: 350 };
  expect(
    createPortionFieldsSchema('floz', portion).parse(toPortionFields(portion, 'floz')),
  ).toEqual(portion);
});

test('a volume typed in fl oz is stored in ml', () => {
  expect(
    createPortionFieldsSchema('floz', null).parse({ name: 'Cola', caffeineMg: '33', volume: '12' })
      .volumeMl,
  ).toBe(354.9);
});

test('every whole °F shows as typed after being stored in °C', () => {
  const temperaturesF = range(32, 213);
  expect(temperaturesF.map((tempF) => toFahrenheit(toCelsius(tempF)))).toEqual(temperaturesF);
});

test.each([
  ['22:40', '10:40 PM'],
  ['00:05', '12:05 AM'],
])('a 12-hour device shows %s as %s', (time, expected) => {
  expect(formatClockTime(parseTime(time), false)).toBe(expected);
});
