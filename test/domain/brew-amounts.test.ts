import * as fc from 'fast-check';

import { findRecipe, RECIPES } from '../../src/content/recipes';
import {
  computeDoseG,
  computeScaleReadingG,
  computeStepWaterG,
  computeWaterG,
} from '../../src/domain/brew/amounts';
import {
  createRecipeFieldsSchema,
  toRecipeDraft,
  toRecipeFields,
} from '../../src/domain/brew/recipe-fields';

function generateProportions(recipe) {
  const generateTenths = (min, max) =>
    fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
  return fc.record({
    doseG: generateTenths(recipe.doseMinG, recipe.doseMaxG),
    ratio: generateTenths(recipe.ratioMin, recipe.ratioMax),
  });
}

describe.each(RECIPES)('$name', (recipe) => {
  test('water never decreases and ends at the total, for any allowed dose', () => {
    const property = fc.property(generateProportions(recipe), (proportions) => {
      const readingsG = recipe.steps.flatMap(({ seconds }, index) => [
        ...[0, 300, 700].map((msPerSecond) =>
          computeScaleReadingG(recipe, proportions, index, seconds * msPerSecond),
        ),
        computeStepWaterG(recipe, proportions, index),
      ]);
      expect(readingsG).toEqual([...readingsG].sort((first, second) => first - second));
      expect(readingsG.at(-1)).toBe(computeWaterG(recipe, proportions));
    });
    fc.assert(property, { seed: 3 });
  });

  test('the dose found for an amount makes exactly that amount', () => {
    const property = fc.property(
      generateProportions(recipe),
      fc.integer({ min: 20, max: 1500 }),
      ({ ratio }, waterG) => {
        expect(computeWaterG(recipe, { doseG: computeDoseG(recipe, waterG, ratio), ratio })).toBe(
          waterG,
        );
      },
    );
    fc.assert(property, { seed: 4 });
  });

  test('an unedited copy brews the same as the original', () => {
    const copy = toRecipeDraft(
      createRecipeFieldsSchema('C').parse(toRecipeFields(recipe, 'C')),
      recipe,
    );
    const proportions = { doseG: recipe.defaultDoseG, ratio: recipe.defaultRatio };
    const listStages = (source) =>
      source.steps.map((step, index) => [
        step.seconds,
        computeStepWaterG(source, proportions, index),
      ]);
    expect(listStages(copy)).toEqual(listStages(recipe));
  });
});

test('half-way through a pour the scale reads half of it', () => {
  expect(computeScaleReadingG(findRecipe('pourover'), { doseG: 20, ratio: 16 }, 1, 15_000)).toBe(
    (48 + 192) / 2,
  );
});

test('a yield that ends in half a tenth rounds up', () => {
  expect(computeWaterG(findRecipe('espresso'), { doseG: 18.3, ratio: 1.5 })).toBe(27.5);
});
