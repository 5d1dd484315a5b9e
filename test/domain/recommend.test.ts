import { assert, integer, property } from 'fast-check';

import { findDrink } from '../../src/content/drinks';
import { drinkSchema, type Drink } from '../../src/domain/drinks/drink-schema';
import {
  getScoreParts,
  getTimeOfDay,
  rankDrinks,
  type Answers,
} from '../../src/domain/drinks/recommend';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/defaults';
import type { Preferences } from '../../src/domain/settings/schema';

const ANSWERS: Answers = { mood: 'tired', goal: 'focus', timeOfDay: 'afternoon' };
const BASE_DRINK: Drink = { ...drinkSchema.parse(findDrink('espresso')), caffeineMg: 0 };

/** A drink that has the given weights for `ANSWERS`. */
function createWeightedDrink(mood: number, goal: number, time: number): Drink {
  return {
    ...BASE_DRINK,
    moodWeights: { ...BASE_DRINK.moodWeights, tired: mood },
    goalWeights: { ...BASE_DRINK.goalWeights, focus: goal },
    timeWeights: { ...BASE_DRINK.timeWeights, afternoon: time },
  };
}

function getScore(drink: Drink): number | undefined {
  return rankDrinks([drink], ANSWERS, DEFAULT_SETTINGS)[0]?.score;
}

function getRankedIds(
  overrides: Partial<Drink>[],
  answers: Partial<Answers> = {},
  preferences: Partial<Preferences> = {},
): string[] {
  const drinks = overrides.map((override) => ({ ...BASE_DRINK, ...override }));
  return rankDrinks(
    drinks,
    { ...ANSWERS, ...answers },
    { ...DEFAULT_SETTINGS, ...preferences },
  ).map(({ drink }) => drink.id);
}

describe('getTimeOfDay', () => {
  test.each([
    ['00:00', 'evening'],
    ['04:59', 'evening'],
    ['05:00', 'morning'],
    ['11:59', 'morning'],
    ['12:00', 'afternoon'],
    ['16:59', 'afternoon'],
    ['17:00', 'evening'],
  ])('%s local time is %s', (time, expected) => {
    expect(getTimeOfDay(new Date(`2026-07-01T${time}`).getTime())).toBe(expected);
  });
});

describe('rankDrinks', () => {
  test.each([
    [1, 0, 0, 45],
    [0, 1, 0, 40],
    [0, 0, 1, 15],
  ])('scores the weights %d, %d and %d as %d', (mood, goal, time, expected) => {
    expect(getScore(createWeightedDrink(mood, goal, time))).toBe(expected);
  });

  test('rounds an exact 64.5 up', () => {
    expect(getScore(createWeightedDrink(0.7, 0.6, 0.6))).toBe(65);
  });

  test('orders by descending score', () => {
    const drinks = [
      { ...createWeightedDrink(0.5, 0.5, 0.5), id: 'a' },
      { ...createWeightedDrink(0.6, 0.5, 0.5), id: 'b', caffeineMg: 200 },
    ];
    expect(getRankedIds(drinks)).toEqual(['b', 'a']);
  });

  test('breaks a tie in score by lower caffeine', () => {
    expect(getRankedIds([{ id: 'a', caffeineMg: 1 }, { id: 'b' }])).toEqual(['b', 'a']);
  });

  test('breaks a tie in score and caffeine by id', () => {
    expect(getRankedIds([{ id: 'b' }, { id: 'a' }])).toEqual(['a', 'b']);
  });

  describe('the 80 mg limit', () => {
    const drinks = [
      { id: 'at-limit', caffeineMg: 80 },
      { id: 'above-limit', caffeineMg: 81 },
    ];

    test.each(['relax', 'wind down'] as const)('applies to "%s" in the evening', (goal) => {
      expect(getRankedIds(drinks, { goal, timeOfDay: 'evening' })).toEqual(['at-limit']);
    });

    test('does not apply to other goals', () => {
      expect(getRankedIds(drinks, { goal: 'treat', timeOfDay: 'evening' })).toHaveLength(2);
    });

    test('does not apply before the evening', () => {
      expect(getRankedIds(drinks, { goal: 'relax', timeOfDay: 'afternoon' })).toHaveLength(2);
    });
  });

  test.each<[keyof Preferences, Partial<Drink>]>([
    ['noDairy', { hasDairy: true }],
    ['noAddedSugar', { hasAddedSugar: true }],
    ['coffeeOnly', { isCoffee: false }],
    ['lowCaffeine', { caffeineMg: 16 }],
  ])('%s excludes a drink with %j', (preference, override) => {
    const drinks = [
      { id: 'excluded', ...override },
      { id: 'included', caffeineMg: 15 },
    ];
    expect(getRankedIds(drinks, {}, { [preference]: true })).toEqual(['included']);
  });
});

describe('getScoreParts', () => {
  test('returns the points and the maximum of each part', () => {
    expect(getScoreParts(createWeightedDrink(0.8, 0.5, 1), ANSWERS)).toEqual({
      mood: { points: 36, maxPoints: 45 },
      goal: { points: 20, maxPoints: 40 },
      time: { points: 15, maxPoints: 15 },
    });
  });

  test('rounds up the part with the largest remainder', () => {
    // The exact parts are 22.5, 20 and 0.75, and the score is 43.
    expect(getScoreParts(createWeightedDrink(0.5, 0.5, 0.05), ANSWERS)).toMatchObject({
      mood: { points: 22 },
      time: { points: 1 },
    });
  });

  test('returns parts that sum to the score for any weights', () => {
    const weight = integer({ min: 0, max: 100 }).map((hundredths) => hundredths / 100);
    assert(
      property(weight, weight, weight, (...weights) => {
        const drink = createWeightedDrink(...weights);
        const { mood, goal, time } = getScoreParts(drink, ANSWERS);
        expect(mood.points + goal.points + time.points).toBe(getScore(drink));
      }),
    );
  });
});
