import * as fc from 'fast-check';

import { findHeadroomMg, findLastCall } from '../../src/domain/caffeine/advice';
import { computeForecast, sampleTimeline } from '../../src/domain/caffeine/forecast';
import { computeLevel } from '../../src/domain/caffeine/model';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/defaults';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import FORECAST_CASES from '../fixtures/forecast-cases.json';
import { buildIntake, parseTime } from '../support/records';
import { sumFormula } from '../support/reference-model';

function parseOptionalTime(text) {
  return text === null ? null : parseTime(text);
}

test.each(FORECAST_CASES)(
  'worked case: $name',
  ({ timeZone, now, settings, intakes, expected }) => {
    setTimeZone(timeZone);
    const doses = intakes.map((intake) => ({ ...intake, takenAt: parseTime(intake.takenAt) }));
    const forecast = computeForecast(doses, { ...DEFAULT_SETTINGS, ...settings }, parseTime(now));

    expect(forecast).toMatchObject({
      activeMg: expect.closeTo(expected.activeMg, 1),
      bedtimeAt: parseTime(expected.bedtime),
      bedtimeMg: expect.closeTo(expected.bedtimeMg, 1),
      sleepFriendlyAt: parseOptionalTime(expected.sleepFriendlyAt),
      hasWarning: expected.warning,
    });
    expect(findHeadroomMg(forecast)).toBe(expected.headroomMg);
    expect(findLastCall(forecast, 95)).toBe(parseOptionalTime(expected.lastCallFor95Mg));
  },
);

test('the timeline equals the formula summed for each drink at each sample', () => {
  const now = parseTime('14:03');
  const dose = fc.record({
    caffeineMg: fc.nat(1000),
    takenAt: fc.integer({ min: now - 100 * HOUR_MS, max: now + HOUR_MS }),
    sipMinutes: fc.constant(0),
  });
  const property = fc.property(
    fc.array(dose),
    fc.integer({ min: 2, max: 10 }),
    (doses, halfLifeH) => {
      const timeline = sampleTimeline(
        computeForecast(doses, { ...DEFAULT_SETTINGS, halfLifeH }, now),
      );
      const errorsMg = timeline.map(({ time, levelMg }) =>
        Math.abs(levelMg - sumFormula(doses, halfLifeH, time)),
      );
      expect(Math.max(...errorsMg)).toBeLessThan(1e-6);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('a sipped drink equals many small doses spread over the same time', () => {
  const sipped = buildIntake(120, '09:00', { sipMinutes: 60 });
  const sips = Array.from({ length: 600 }, (_, index) => ({
    caffeineMg: 0.2,
    takenAt: sipped.takenAt + (index + 0.5) * 6000,
  }));
  for (const time of ['09:20', '10:00', '13:00'].map(parseTime)) {
    expect(computeLevel([sipped], 5, time)).toBeCloseTo(sumFormula(sips, 5, time), 2);
  }
});

test('the timeline runs from 24 hours ago to 24 hours ahead in 10-minute steps', () => {
  const now = parseTime('14:00');
  const times = sampleTimeline(computeForecast([], DEFAULT_SETTINGS, now)).map(({ time }) => time);
  expect(times).toEqual(
    Array.from({ length: 289 }, (_, index) => now - 24 * HOUR_MS + index * 10 * MINUTE_MS),
  );
});

test('samples fall on local marks in a zone with a 45-minute offset', () => {
  setTimeZone('Asia/Kathmandu');
  const forecast = computeForecast(
    [buildIntake(200, '20:00')],
    DEFAULT_SETTINGS,
    parseTime('20:07'),
  );
  expect(forecast.sleepFriendlyAt).toBe(parseTime('2027-01-13T06:20'));
});

test('an intake older than 7 days is left out', () => {
  const intakes = [buildIntake(1000, '2027-01-05T13:59'), buildIntake(1000, '2027-01-05T14:00')];
  expect(computeForecast(intakes, DEFAULT_SETTINGS, parseTime('14:00')).doses).toEqual([
    intakes[1],
  ]);
});
