import { assessDrinkNow, computeAllowance } from '../../src/domain/caffeine/advice';
import { computeForecast } from '../../src/domain/caffeine/forecast';
import {
  describeAllowance,
  describeBedtime,
  describeRise,
  describeSleepTime,
  describeSleepVerdict,
  describeWarning,
} from '../../src/domain/caffeine/sentences';
import { createFormatters } from '../../src/domain/formatters';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/defaults';
import { buildIntake, parseTime } from '../support/records';

const formatters = createFormatters({ ...DEFAULT_SETTINGS, uses24HourClock: true });

function buildForecast(now, intakes = [], settings = {}) {
  return computeForecast(intakes, { ...DEFAULT_SETTINGS, ...settings }, parseTime(now));
}

test('a drink just logged is described as rising', () => {
  expect(describeRise(buildForecast('20:00', [buildIntake(200, '20:00')]), formatters)).toBe(
    'Rising to 177 mg by 20:50',
  );
});

test('a small drink that stays under the threshold is still described as rising', () => {
  expect(describeRise(buildForecast('20:00', [buildIntake(20, '20:00')]), formatters)).toBe(
    'Rising to 18 mg by 20:50',
  );
});

test('past bedtime the warning gives the level now', () => {
  expect(describeWarning(buildForecast('23:30', [buildIntake(200, '20:00')]))).toBe(
    '128 mg still active now',
  );
});

test('a level that never passes the threshold is already sleep-friendly', () => {
  expect(describeSleepTime(buildForecast('22:00', [buildIntake(47, '22:00')]), formatters)).toBe(
    'Already sleep-friendly',
  );
});

test('a sleep-friendly time more than a day away names its day', () => {
  const forecast = buildForecast('12:00', [buildIntake(1000, '12:00')], {
    halfLifeH: 10,
    thresholdMg: 10,
  });
  expect(describeSleepTime(forecast, formatters)).toBe('Below 10 mg at 06:50 on Friday');
});

test.each([
  ['14:00', '23:00', 'Bedtime tonight, 23:00'],
  ['21:00', '00:30', 'Bedtime tonight, 00:30'],
  ['22:00', '08:00', 'Bedtime tomorrow, 08:00'],
  ['01:00', '23:00', 'Bedtime was at 23:00'],
])('at %s a bedtime of %s reads "%s"', (now, bedtime, expected) => {
  expect(describeBedtime(buildForecast(now, [], { bedtime }), formatters)).toBe(expected);
});

test.each([
  [0, '22:55', 'Adds no caffeine'],
  [95, '08:00', 'Fine for sleep'],
  [200, '20:00', 'Leaves 137 mg at bedtime'],
  [150, '22:55', 'Peaks at 133 mg after bedtime'],
  [150, '03:55', 'Peaks at 133 mg after bedtime'],
])('%d mg at %s reads "%s"', (caffeineMg, now, expected) => {
  expect(describeSleepVerdict(assessDrinkNow(buildForecast(now), caffeineMg).sleep)).toBe(expected);
});

test.each([
  ['15:00', {}, 'Last call for a flat white: 18:00 · room for 146 mg now'],
  ['07:00', {}, 'Last call for a flat white: 18:00 · room for another cup'],
  ['20:00', {}, 'Too late for a flat white · room for 73 mg now'],
  [
    '07:00',
    { dailyLimitMg: 80 },
    'Too near your daily limit for a flat white · room for 80 mg now',
  ],
])('at %s with %j the allowance reads "%s"', (now, settings, expected) => {
  const allowance = computeAllowance(buildForecast(now, [], settings), 95);
  expect(describeAllowance(allowance, { name: 'Flat white' }, formatters)).toBe(expected);
});

test('a day at its limit offers no more', () => {
  const allowance = computeAllowance(buildForecast('06:30', [buildIntake(400, '06:00')]), 95);
  expect(describeAllowance(allowance, { name: 'Flat white' }, formatters)).toBe(
    'Daily limit reached',
  );
});
