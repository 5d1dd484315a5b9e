import { DRINKS, findDrink } from '../../src/content/drinks';
import { drinkSchema } from '../../src/domain/drinks/drink-schema';

describe('drinks.json', () => {
  test.each(DRINKS)('$id matches the schema', (drink) => {
    expect(drinkSchema.parse(drink)).toEqual(drink);
  });

  test('has at least 40 drinks', () => {
    expect(DRINKS.length).toBeGreaterThanOrEqual(40);
  });

  test('has at least 6 caffeine-free drinks', () => {
    expect(DRINKS.filter((drink) => drink.caffeineMg === 0).length).toBeGreaterThanOrEqual(6);
  });

  test.each(['id', 'name', 'reason', 'art'] as const)('has no duplicate %s', (field) => {
    const values = DRINKS.map((drink) => JSON.stringify(drink[field]));
    expect(new Set(values).size).toBe(DRINKS.length);
  });

  test('sets hasDairy on exactly the drinks that have a dairy layer', () => {
    const withDairyLayer = DRINKS.filter((drink) =>
      drink.art.layers.some((layer) => /milk|cream|^foam$/i.test(layer.ingredient)),
    );
    expect(DRINKS.filter((drink) => drink.hasDairy)).toEqual(withDairyLayer);
  });
});

// The caffeine bands of the rubric in docs/drinks.md.
describe.each([
  { minMg: 0, maxMg: 15, energy: [0, 0.25], windDown: [0.7, 1], evening: [0.85, 1] },
  { minMg: 16, maxMg: 59, energy: [0.25, 0.6], windDown: [0, 0.4], evening: [0.5, 0.8] },
  { minMg: 60, maxMg: 99, energy: [0.45, 0.95], windDown: [0, 0.1], evening: [0.25, 0.65] },
  { minMg: 100, maxMg: 1000, energy: [0.65, 1], windDown: [0, 0], evening: [0, 0.15] },
] as const)('drinks of $minMg to $maxMg mg', ({ minMg, maxMg, energy, windDown, evening }) => {
  const drinks = DRINKS.filter(({ caffeineMg }) => caffeineMg >= minMg && caffeineMg <= maxMg);

  test('have an "energy boost" weight in the range of the rubric', () => {
    expect(drinks.filter((drink) => isOutside(drink.goalWeights['energy boost'], energy))).toEqual(
      [],
    );
  });

  test('have a "wind down" weight in the range of the rubric', () => {
    expect(drinks.filter((drink) => isOutside(drink.goalWeights['wind down'], windDown))).toEqual(
      [],
    );
  });

  test('have an evening weight in the range of the rubric', () => {
    expect(drinks.filter((drink) => isOutside(drink.timeWeights.evening, evening))).toEqual([]);
  });
});

describe('findDrink', () => {
  test('returns the drink with the given id', () => {
    expect(findDrink('flat-white')?.name).toBe('Flat white');
  });

  test('returns undefined for an unknown id', () => {
    expect(findDrink('removed-drink')).toBeUndefined();
  });
});

function isOutside(weight: number, [min, max]: readonly [number, number]): boolean {
  return weight < min || weight > max;
}
