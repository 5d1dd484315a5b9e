import { sumBy } from 'es-toolkit/math';

import { getMethod } from '../../src/content/methods';
import { findRecipe, RECIPES } from '../../src/content/recipes';
import { findTopic } from '../../src/content/topics';
import { METHOD_IDS } from '../../src/domain/brew/constants';
import { estimateCup } from '../../src/domain/brew/cup-caffeine';
import { type BrewStep, type Recipe, recipeSchema } from '../../src/domain/brew/recipe-schema';

function getRecipesByMethod(method: Recipe['method']): Recipe[] {
  return RECIPES.filter((recipe) => recipe.method === method);
}

function getPourSteps({ steps }: Recipe): BrewStep[] {
  return steps.filter((step, index) => step.waterFraction > (steps[index - 1]?.waterFraction ?? 0));
}

test('there are at least 20 recipes', () => {
  expect(RECIPES.length).toBeGreaterThanOrEqual(20);
});

test.each(['id', 'name', 'summary'] as const)('each recipe has a unique %s', (field) => {
  expect(new Set(RECIPES.map((recipe) => recipe[field])).size).toBe(RECIPES.length);
});

test('no two recipes have the same schedule', () => {
  const schedules = RECIPES.map(({ steps }) =>
    steps.map((step) => `${step.seconds}:${step.waterFraction}`).join(),
  );
  expect(new Set(schedules).size).toBe(RECIPES.length);
});

test('findRecipe returns undefined for an unknown id', () => {
  expect(findRecipe('unknown')).toBeUndefined();
});

describe.each(RECIPES)('$id', (recipe) => {
  const { steps } = recipe;

  test('matches the schema, with no unknown field', () => {
    expect(recipeSchema.parse(recipe)).toEqual(recipe);
  });

  test('has defaults within its limits', () => {
    expect(recipe.defaultDoseG).toBeGreaterThanOrEqual(recipe.doseMinG);
    expect(recipe.defaultDoseG).toBeLessThanOrEqual(recipe.doseMaxG);
    expect(recipe.defaultRatio).toBeGreaterThanOrEqual(recipe.ratioMin);
    expect(recipe.defaultRatio).toBeLessThanOrEqual(recipe.ratioMax);
    expect(recipe.defaultDoseG * recipe.defaultRatio).toBeLessThanOrEqual(
      recipe.capacityG ?? Infinity,
    );
  });

  test('has a waterFraction that never decreases and ends at 1', () => {
    const fractions = steps.map((step) => step.waterFraction);
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });

  test('finishes each pour within its stage', () => {
    expect(steps.filter((step) => (step.pourSeconds ?? 0) > step.seconds)).toEqual([]);
  });

  test('has step titles of at most 3 words and texts of at most 110 characters', () => {
    expect(
      steps.filter(({ title, text }) => title.split(' ').length > 3 || text.length > 110),
    ).toEqual([]);
  });

  test('has no absolute amount or temperature in a step text', () => {
    expect(steps.filter(({ text }) => /\d ?(g|grams?|ml|oz)\b|°/.test(text))).toEqual([]);
  });

  test('links only to existing topics', () => {
    expect(steps.filter(({ topicId }) => topicId && !findTopic(topicId))).toEqual([]);
  });
});

describe.each(METHOD_IDS)('%s recipes', (methodId) => {
  const recipes = getRecipesByMethod(methodId);

  test('start with the house recipe', () => {
    expect(recipes[0]).toMatchObject({ id: methodId, name: expect.stringMatching(/^House /) });
  });

  test('have no waitsForTap step in the house recipe', () => {
    expect(recipes[0]?.steps.filter((step) => step.waitsForTap)).toEqual([]);
  });

  test.each(recipes)('$id has the limits of the method', (recipe) => {
    const { ratioMin, ratioMax, ratioBasis } = getMethod(methodId);
    const [doseMinG, doseMaxG] = methodId === 'espresso' ? [14, 22] : [5, 100];
    expect(recipe).toMatchObject({ ratioMin, ratioMax, ratioBasis, doseMinG, doseMaxG });
  });
});

test.each([
  ['pourover', 20],
  ['espresso', 18],
])('house %s defaults to %d g', (recipeId, expectedDoseG) => {
  expect(findRecipe(recipeId)?.defaultDoseG).toBe(expectedDoseG);
});

test('house cold brew steeps for 16 hours', () => {
  const steep = findRecipe('coldbrew')?.steps.find((step) => step.title === 'Steep');
  expect(steep?.seconds).toBe(16 * 3600);
});

test.each([
  ['v60-two-cup', [60, 300, 500], 210],
  ['v60-one-cup', [50, 100, 150, 200, 250], 180],
  ['four-six', [60, 120, 180, 240, 300], 210],
])(
  '%s reproduces the published weights %j in %d s',
  (recipeId, expectedWeightsG, expectedSeconds) => {
    const recipe = recipeSchema.parse(findRecipe(recipeId));
    const waterG = recipe.defaultDoseG * recipe.defaultRatio;
    const weightsG = getPourSteps(recipe).map((step) => Math.round(step.waterFraction * waterG));
    expect(weightsG).toEqual(expectedWeightsG);
    expect(sumBy(recipe.steps, (step) => step.seconds)).toBe(expectedSeconds);
  },
);

test.each(RECIPES.filter((recipe) => recipe.method !== 'espresso'))(
  '$id sets pourSeconds on exactly the steps that add water',
  (recipe) => {
    expect(recipe.steps.filter((step) => step.pourSeconds)).toEqual(getPourSteps(recipe));
  },
);

test.each(getRecipesByMethod('espresso'))('$id adds yield only during the shot', (recipe) => {
  expect(getPourSteps(recipe)).toMatchObject([{ title: 'Pull the shot' }]);
});

describe.each<[Recipe['method'], string]>([
  ['pourover', 'Drawdown'],
  ['espresso', 'Pull the shot'],
])('non-house %s recipes', (methodId, title) => {
  test.each(getRecipesByMethod(methodId).slice(1))(
    `$id waits for a tap at "${title}"`,
    (recipe) => {
      expect(recipe.steps.filter((step) => step.waitsForTap)).toMatchObject([{ title }]);
    },
  );
});

test.each(getRecipesByMethod('coldbrew'))('a glass of $id has 150 to 250 mg', (recipe) => {
  const brew = { doseG: recipe.defaultDoseG, ratio: recipe.defaultRatio };
  const { caffeineMg } = estimateCup(recipe, brew, 'arabica');
  expect(caffeineMg).toBeGreaterThanOrEqual(150);
  expect(caffeineMg).toBeLessThanOrEqual(250);
});
