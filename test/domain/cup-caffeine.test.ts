import type { BeanKind } from '../../src/domain/brew/constants';
import { estimateCup } from '../../src/domain/brew/cup-caffeine';
import type { Recipe } from '../../src/domain/brew/recipe-schema';
import { getRecipe } from '../support/coach-sessions';

const pourOver = getRecipe('pourover');
const coldBrew = getRecipe('coldbrew');
const mokaPot: Recipe = { ...pourOver, method: 'other' };

test.each([
  ['pourover', { doseG: 20, ratio: 16 }, { caffeineMg: 180, volumeMl: 280 }],
  ['aeropress', { doseG: 14, ratio: 15 }, { caffeineMg: 144, volumeMl: 182 }],
  ['frenchpress', { doseG: 30, ratio: 15 }, { caffeineMg: 246, volumeMl: 360 }],
  ['espresso', { doseG: 18.3, ratio: 2 }, { caffeineMg: 161, volumeMl: 37 }],
])('arabica %s with %j gives %j', (recipeId, brew, expected) => {
  expect(estimateCup(getRecipe(recipeId), brew, 'arabica')).toEqual(expected);
});

test.each<[BeanKind, number]>([
  ['robusta', 340],
  ['decaf', 10],
])('20 g of %s gives %d mg', (beanKind, expectedMg) => {
  expect(estimateCup(pourOver, { doseG: 20, ratio: 16 }, beanKind).caffeineMg).toBe(expectedMg);
});

test('method "other" uses the moka pot figure', () => {
  expect(estimateCup(mokaPot, { doseG: 15, ratio: 10 }, 'arabica').caffeineMg).toBe(153);
});

test('a cold brew gives one glass of the batch', () => {
  const cup = estimateCup(coldBrew, { doseG: 80, ratio: 8 }, 'arabica');
  expect(cup).toEqual({ caffeineMg: 184, volumeMl: 100 });
});

test('a batch smaller than a glass gives only what was brewed', () => {
  const cup = estimateCup(coldBrew, { doseG: 10, ratio: 8 }, 'arabica');
  expect(cup).toEqual({ caffeineMg: 92, volumeMl: 50 });
});

test('an estimate above the intake limit is not clamped', () => {
  expect(estimateCup(pourOver, { doseG: 100, ratio: 16 }, 'robusta').caffeineMg).toBe(1700);
});

test('a ratio below the retention ratio still gives a positive volume', () => {
  expect(estimateCup(mokaPot, { doseG: 20, ratio: 1 }, 'arabica').volumeMl).toBe(5);
});
