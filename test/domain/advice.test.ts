import * as fc from 'fast-check';

import { findCatalogueItem } from '../../src/content/catalogue';
import { findRecipe } from '../../src/content/recipes';
import { estimateCup } from '../../src/domain/brew/cup-caffeine';
import { findFittingDoseG } from '../../src/domain/brew/fitting-dose';
import {
  assessDrinkNow,
  computeAllowance,
  findHeadroomMg,
  isAdvisable,
} from '../../src/domain/caffeine/advice';
import { computeForecast } from '../../src/domain/caffeine/forecast';
import { findLighterChoices, toLoggableDrink } from '../../src/domain/drinks/servings';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/defaults';
import { MINUTE_MS } from '../../src/domain/time';
import { parseTime } from '../support/records';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };

const situations = fc
  .record({
    minuteOfDay: fc.nat(24 * 60 - 1),
    drinks: fc.array(
      fc.record({
        caffeineMg: fc.nat(250),
        minutesAgo: fc.integer({ min: -60, max: 2000 }),
        sipMinutes: fc.constantFrom(0, 0, 30, 120),
      }),
      { maxLength: 4 },
    ),
    settings: fc.record({
      halfLifeH: fc.integer({ min: 2, max: 10 }),
      thresholdMg: fc.integer({ min: 10, max: 200 }),
      dailyLimitMg: fc.constantFrom(200, 400, 1000),
      bedtime: fc.constantFrom('21:45', '23:00', '00:30', '08:00'),
    }),
  })
  .map(({ minuteOfDay, drinks, settings }) => {
    const now = parseTime('00:00') + minuteOfDay * MINUTE_MS;
    const doses = drinks.map((drink) => ({
      ...drink,
      takenAt: now - drink.minutesAgo * MINUTE_MS,
    }));
    const todayMg = doses
      .filter(({ takenAt }) => new Date(takenAt).getDate() === 12)
      .reduce((total, dose) => total + dose.caffeineMg, 0);
    return {
      forecast: computeForecast(doses, settings, now),
      remainingMg: Math.max(settings.dailyLimitMg - todayMg, 0),
      logDrink: (caffeineMg) =>
        computeForecast([...doses, { caffeineMg, takenAt: now, sipMinutes: 0 }], settings, now),
    };
  });

test('logging the headroom never brings a warning where there was none', () => {
  fc.assert(
    fc.property(situations, ({ forecast, logDrink }) => {
      fc.pre(!forecast.hasWarning);
      expect(logDrink(findHeadroomMg(forecast)).hasWarning).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});

test('1 mg more than a headroom below the cap brings the warning', () => {
  fc.assert(
    fc.property(situations, ({ forecast, logDrink }) => {
      const headroomMg = findHeadroomMg(forecast);
      fc.pre(headroomMg < 1000);
      expect(logDrink(headroomMg + 1).hasWarning).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no advice passes the daily limit', () => {
  const recipe = findRecipe('pourover');
  fc.assert(
    fc.property(
      situations,
      fc.integer({ min: 1, max: 300 }),
      ({ forecast, remainingMg }, usualMg) => {
        const { headroomMg, lastCallAt } = computeAllowance(forecast, usualMg);
        const lighterChoices = findLighterChoices(findCatalogueItem('latte'), (caffeineMg) =>
          isAdvisable(forecast, caffeineMg),
        );
        const doseG = findFittingDoseG(recipe, { doseG: 60, ratio: 16 }, 'arabica', forecast);
        const advisedMg = [
          headroomMg,
          lastCallAt === null ? 0 : usualMg,
          doseG === null ? 0 : estimateCup(recipe, { doseG, ratio: 16 }, 'arabica').caffeineMg,
          ...lighterChoices.map((choice) => toLoggableDrink(choice).caffeineMg),
        ];
        expect(Math.max(...advisedMg)).toBeLessThanOrEqual(remainingMg);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test("a card's verdict equals the dashboard's after logging that drink", () => {
  fc.assert(
    fc.property(
      situations,
      fc.integer({ min: 1, max: 400 }),
      ({ forecast, logDrink }, caffeineMg) => {
        const { sleep } = assessDrinkNow(forecast, caffeineMg);
        const dashboard = logDrink(caffeineMg);
        expect(sleep.kind !== 'fits').toBe(dashboard.hasWarning);
        if (sleep.kind === 'activeAtBedtime')
          expect(Math.round(sleep.levelMg)).toBe(Math.round(dashboard.bedtimeMg));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

describe('the largest brew dose that fits', () => {
  const forecast = computeForecast([], DEFAULT_SETTINGS, parseTime('15:00'));

  test('is 16 g of pour over when the headroom is 146 mg', () => {
    expect(
      findFittingDoseG(findRecipe('pourover'), { doseG: 20, ratio: 16 }, 'arabica', forecast),
    ).toBe(16);
  });

  test("is absent when even the recipe's smallest dose is too much", () => {
    expect(
      findFittingDoseG(findRecipe('espresso'), { doseG: 18, ratio: 2 }, 'robusta', forecast),
    ).toBeNull();
  });
});
