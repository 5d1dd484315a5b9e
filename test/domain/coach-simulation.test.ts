import { measureSuccessRates, TASTERS } from '../support/coach-simulation';

const SEED = 1000;

describe('a simulated brewer who follows the coach reaches a good cup within 6 brews', () => {
  test('in at least 90% of runs for every recipe, with an exact taster', () => {
    expect(measureSuccessRates(TASTERS.exact, SEED).minimum).toBeGreaterThanOrEqual(0.9);
  });

  test('in at least 90% of all runs, with a noisy taster', () => {
    expect(measureSuccessRates(TASTERS.noisy, SEED).overall).toBeGreaterThanOrEqual(0.9);
  });

  test('in at least 75% of all runs, with a taster who confuses sour and bitter', () => {
    expect(measureSuccessRates(TASTERS.confused, SEED).overall).toBeGreaterThanOrEqual(0.75);
  });
});
