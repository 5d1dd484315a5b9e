import { describeInsight } from '../../src/domain/caffeine/insight';
import { computeTrends } from '../../src/domain/caffeine/trends';
import { createFormatters } from '../../src/domain/formatters';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/defaults';
import { buildIntake, parseTime } from '../support/records';

const formatters = createFormatters({ ...DEFAULT_SETTINGS, uses24HourClock: true });
const LAST_WEEK = ['05', '06', '07', '08', '09', '10', '11'];

function buildHabit(name, caffeineMg, time, days = LAST_WEEK) {
  return days.map((day) => buildIntake(caffeineMg, `2027-01-${day}T${time}`, { name }));
}

function computeWeek(intakes, now = '14:00') {
  return computeTrends(intakes, DEFAULT_SETTINGS, parseTime(now), 7);
}

function describeWeek(intakes) {
  return describeInsight(computeWeek(intakes), DEFAULT_SETTINGS, formatters);
}

test('daily totals split at local midnight, also on a 23-hour day', () => {
  const intakes = [
    buildIntake(10, '2027-03-27T23:59'),
    buildIntake(20, '2027-03-28T23:30'),
    buildIntake(40, '2027-03-29T00:10'),
  ];
  expect(computeWeek(intakes, '2027-03-29T12:00').days.map((day) => day.valueMg)).toEqual([
    0, 0, 0, 0, 10, 20, 40,
  ]);
});

test("a night's level is the highest in the five hours from bedtime", () => {
  const { nights } = computeWeek([buildIntake(150, '2027-01-11T22:55')]);
  expect(nights.at(-1)).toMatchObject({
    time: parseTime('2027-01-11T23:00'),
    valueMg: expect.closeTo(133, 0),
  });
});

test('sources are ordered by their caffeine within the period', () => {
  const intakes = [
    ...buildHabit('Tea', 40, '10:00'),
    buildIntake(300, '08:00', { name: 'Cold brew' }),
    buildIntake(0, '09:00', { name: 'Rooibos' }),
  ];
  expect(computeWeek(intakes).sources).toEqual([
    { name: 'Cold brew', caffeineMg: 300 },
    { name: 'Tea', caffeineMg: 240 },
  ]);
});

test('the insight names the habit that cost the most nights', () => {
  const intakes = [
    ...buildHabit('Filter coffee', 95, '08:00'),
    ...buildHabit('Espresso', 128, '15:30', LAST_WEEK.slice(2)),
  ];
  expect(describeWeek(intakes)).toBe(
    'Without your 15:30 espresso, 5 more of the last 7 nights would have been under 50 mg.',
  );
});

test('of two habits that would save the same nights, the insight names the one that lowers them more', () => {
  const intakes = [
    ...buildHabit('Filter coffee', 250, '08:00'),
    ...buildHabit('Espresso', 64, '15:30'),
  ];
  expect(describeWeek(intakes)).toMatch(/^Without your 08:00 filter coffee, 7 more/);
});

test('when no single habit would save a night, the insight gives the largest reduction', () => {
  const intakes = [...buildHabit('Latte', 200, '17:00'), ...buildHabit('Cola', 150, '20:00')];
  expect(describeWeek(intakes)).toMatch(
    /^You were over 50 mg on 7 of the last 7 nights. Without your 20:00 cola.* 93 mg, not 199 mg/,
  );
});

test('nights before the first logged drink are not counted as good ones', () => {
  expect(describeWeek(buildHabit('Tea', 40, '10:00', ['10', '11']))).toBe(
    'Each of the last 2 nights was under 50 mg.',
  );
});

test('there is no insight before the first logged night', () => {
  expect(describeWeek([buildIntake(95, '08:00')])).toBeNull();
});
