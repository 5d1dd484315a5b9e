import { countBy } from 'es-toolkit/array';

import { DRINKS } from '../../src/content/drinks';
import type { Drink } from '../../src/domain/drinks/drink-schema';
import { GOALS, MOODS, TIMES_OF_DAY } from '../../src/domain/drinks/questions';
import { rankDrinks, type Answers } from '../../src/domain/drinks/recommend';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/defaults';
import type { Preferences } from '../../src/domain/settings/schema';

const ALL_ANSWERS = MOODS.flatMap((mood) =>
  GOALS.flatMap((goal) => TIMES_OF_DAY.map((timeOfDay) => ({ mood, goal, timeOfDay }))),
);
const WIND_DOWN_ANSWERS = ALL_ANSWERS.filter(({ goal }) => goal === 'wind down');
const EVENING_ANSWERS = ALL_ANSWERS.filter(({ timeOfDay }) => timeOfDay === 'evening');
const STRESSED_OR_RESTLESS_ANSWERS = ALL_ANSWERS.filter(
  ({ mood }) => mood === 'stressed' || mood === 'restless',
);
const MORNING_BOOST_ANSWERS = ALL_ANSWERS.filter(
  ({ goal, timeOfDay }) => goal === 'energy boost' && timeOfDay === 'morning',
);

const BOOLEANS = [false, true];
const ALL_PREFERENCES = BOOLEANS.flatMap((noDairy) =>
  BOOLEANS.flatMap((noAddedSugar) =>
    BOOLEANS.flatMap((coffeeOnly) =>
      BOOLEANS.map((lowCaffeine) => ({ noDairy, noAddedSugar, coffeeOnly, lowCaffeine })),
    ),
  ),
);

/** The first `count` drinks for each of `answerSets`, concatenated. */
function getTopDrinks(
  answerSets: Answers[],
  count: number,
  preferences: Preferences = DEFAULT_SETTINGS,
): Drink[] {
  return answerSets
    .flatMap((answers) => rankDrinks(DRINKS, answers, preferences).slice(0, count))
    .map(({ drink }) => drink);
}

function getDosesMg(drinks: Drink[]): number[] {
  return drinks.map((drink) => drink.caffeineMg);
}

describe('over the 90 combinations of mood, goal and time', () => {
  test('at least 24 different drinks come top', () => {
    expect(new Set(getTopDrinks(ALL_ANSWERS, 1)).size).toBeGreaterThanOrEqual(24);
  });

  test('no drink comes top more than 10 times', () => {
    const topCounts = countBy(getTopDrinks(ALL_ANSWERS, 1), (drink) => drink.id);
    expect(Math.max(...Object.values(topCounts))).toBeLessThanOrEqual(10);
  });

  test('every drink reaches a top four', () => {
    const recommended = new Set(getTopDrinks(ALL_ANSWERS, 4));
    expect(DRINKS.filter((drink) => !recommended.has(drink))).toEqual([]);
  });

  test('all four evening results have at most 130 mg', () => {
    expect(Math.max(...getDosesMg(getTopDrinks(EVENING_ANSWERS, 4)))).toBeLessThanOrEqual(130);
  });
});

describe.each(ALL_PREFERENCES)('with preferences %j', (preferences) => {
  test('every combination gives four drinks', () => {
    expect(getTopDrinks(ALL_ANSWERS, 4, preferences)).toHaveLength(4 * 90);
  });

  test('all four results for "wind down" have at most 15 mg', () => {
    const drinks = getTopDrinks(WIND_DOWN_ANSWERS, 4, preferences);
    expect(Math.max(...getDosesMg(drinks))).toBeLessThanOrEqual(15);
  });

  test('the top drink for "stressed" or "restless" has at most 130 mg', () => {
    const drinks = getTopDrinks(STRESSED_OR_RESTLESS_ANSWERS, 1, preferences);
    expect(Math.max(...getDosesMg(drinks))).toBeLessThanOrEqual(130);
  });

  test('the top drink in the evening has at most 130 mg', () => {
    const drinks = getTopDrinks(EVENING_ANSWERS, 1, preferences);
    expect(Math.max(...getDosesMg(drinks))).toBeLessThanOrEqual(130);
  });
});

test.each(ALL_PREFERENCES.filter(({ lowCaffeine }) => !lowCaffeine))(
  'the top drink for a morning "energy boost" has at least 60 mg with preferences %j',
  (preferences) => {
    const drinks = getTopDrinks(MORNING_BOOST_ANSWERS, 1, preferences);
    expect(Math.min(...getDosesMg(drinks))).toBeGreaterThanOrEqual(60);
  },
);
