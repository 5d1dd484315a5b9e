import * as fc from 'fast-check';

import { RECIPES } from '../../src/content/recipes';
import { findTopic } from '../../src/content/topics';
import { type Advice, suggestAdjustment } from '../../src/domain/brew/coach';
import { STRENGTHS, TASTES } from '../../src/domain/brew/constants';
import type { Recipe } from '../../src/domain/brew/recipe-schema';
import { createTestSession, getRecipe } from '../support/coach-sessions';

function generateTenths(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
}

const temperature = fc.option(generateTenths(1, 100));

const userRecipe = fc
  .record({ ratioMin: generateTenths(1, 20), width: generateTenths(0, 8), tempC: temperature })
  .map(({ ratioMin, width, tempC }): Recipe => ({
    ...getRecipe('pourover'),
    method: 'other',
    defaultRatio: ratioMin,
    ratioMin,
    ratioMax: ratioMin + width,
    tempC,
  }));

// A session can lie outside the recipe's ranges: the user may have edited the recipe since.
const sessionFields = fc.record({
  ratio: generateTenths(1, 20),
  tempC: temperature,
  grinderSetting: fc.option(fc.oneof(fc.nat(3), generateTenths(0, 40))),
  brewSeconds: fc.nat(60),
  yieldG: fc.option(generateTenths(10, 80), { freq: 2 }),
  taste: fc.constantFrom(...TASTES, null),
  strength: fc.constantFrom(...STRENGTHS, null),
});

/** Runs `assertAdvice` on generated advice. `fc.pre` in it discards cases that do not apply. */
function checkAdvice(assertAdvice: (advice: Advice, recipe: Recipe) => void): void {
  const property = fc.property(
    fc.oneof(fc.constantFrom(...RECIPES), userRecipe),
    fc.array(sessionFields, { minLength: 1, maxLength: 6 }),
    (recipe, history) => {
      const sessions = history.map((fields) => createTestSession(recipe, fields));
      const advice = suggestAdjustment(recipe, sessions);
      fc.pre(advice !== null);
      assertAdvice(advice, recipe);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 500 });
}

test('a suggested ratio is within the range of the recipe', () => {
  checkAdvice(({ change }, recipe) => {
    fc.pre(change?.ratio !== undefined);
    expect(change.ratio).toBeGreaterThanOrEqual(recipe.ratioMin);
    expect(change.ratio).toBeLessThanOrEqual(recipe.ratioMax);
  });
});

test('a suggested temperature is within 4 °C of the recipe and never above boiling', () => {
  checkAdvice(({ change }, recipe) => {
    fc.pre(change?.tempC !== undefined);
    const recipeTempC = recipe.tempC ?? NaN;
    expect(change.tempC).toBeGreaterThanOrEqual(recipeTempC - 4);
    expect(change.tempC).toBeLessThanOrEqual(Math.min(recipeTempC + 4, 100));
  });
});

test('a suggested grinder setting is never negative', () => {
  checkAdvice(({ change }) => {
    fc.pre(change?.grinderSetting !== undefined);
    expect(change.grinderSetting).toBeGreaterThanOrEqual(0);
  });
});

test('a change sets exactly one parameter', () => {
  checkAdvice(({ change }) => {
    fc.pre(change !== null);
    expect(Object.values(change)).toEqual([expect.any(Number)]);
  });
});

test('advice links to an existing topic', () => {
  checkAdvice(({ topicId }) => expect(findTopic(topicId)).toBeDefined());
});

test('advice text has no temperature and no unformatted value', () => {
  checkAdvice(({ headline, reason }) => {
    expect(`${headline} ${reason}`).not.toMatch(/°|NaN|null|undefined|\.\d{3}/);
  });
});
