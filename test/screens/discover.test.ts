import { screen } from '@testing-library/react-native';
import { sum } from 'es-toolkit/math';

import { answerQuestions, getNumbers, seedRecords } from './flows';
import { DRINKS } from '../../src/content/drinks';
import { launchApp, openTab, pressButton, pressControl } from '../support/launch-app';
import { buildIntake, buildRecommendation } from '../support/records';

const recommendation = buildRecommendation(['flat-white', 'espresso', 'retired-drink', 'rooibos']);

function launchResults(now, intakes = []) {
  return launchApp({
    now,
    url: `coffee://results/${recommendation.id}`,
    seedStore: seedRecords({ recommendations: [recommendation], intakes }),
  });
}

test('a mood gives a haptic tick and leads to the goal question', async () => {
  const app = await launchApp();
  await pressButton('Calm');
  expect(app.haptics.playTick).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Relax' })).toBeOnTheScreen();
});

test('Back returns to the mood question', async () => {
  await launchApp();
  await pressButton('Calm');
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'How do you feel?' })).toBeOnTheScreen();
});

test('each card says what its drink would do tonight', async () => {
  await launchResults('2027-01-12T19:00');
  for (const verdict of ['Leaves 76 mg at bedtime', 'Fine for sleep', 'Adds no caffeine'])
    expect(screen.getByText(verdict)).toBeOnTheScreen();
});

test('a card says when its drink would pass the daily limit', async () => {
  await launchResults('2027-01-12T07:00', [buildIntake(300, '06:00')]);
  expect(screen.getAllByText('Over your 400 mg daily limit')).toHaveLength(1);
});

test('a top drink that fits brings no other offer', async () => {
  await launchResults('2027-01-12T08:00');
  expect(screen.queryByText('Better for tonight')).toBeNull();
});

test("a top drink that doesn't fit is offered as decaf, ready to log", async () => {
  await launchResults('2027-01-12T22:30');
  await pressButton(/^Flat white \(decaf\)/);
  await pressButton('Save');
  expect(screen.getByText('19 of 400 mg')).toBeOnTheScreen();
});

test('a stored result whose drink left the catalogue keeps its position and score', async () => {
  await launchResults('2027-01-12T08:00');
  expect(screen.getByText('Drink no longer listed')).toBeOnTheScreen();
  expect(getNumbers(/^\d+% match$/)).toEqual([90, 89, 88, 87]);
});

test('"Why this drink" shows three parts that add up to the score', async () => {
  await launchApp();
  await answerQuestions('Happy', 'Treat');
  const [topScore] = getNumbers(/^\d+% match$/);
  await pressButton(/% match/);
  const parts = getNumbers(/^\d+ of (45|40|15)$/);
  expect([parts.length, sum(parts)]).toEqual([3, topScore]);
});

test('"No dairy" filters the results and says so', async () => {
  await launchApp();
  await openTab('Settings');
  await pressControl('switch', 'No dairy');
  await openTab('Discover');
  await answerQuestions('Happy', 'Treat');
  const shownDrinks = DRINKS.filter(({ name }) => screen.queryByLabelText(`Favourite ${name}`));
  expect(shownDrinks.map((drink) => drink.hasDairy)).toEqual([false, false, false, false]);
  expect(screen.getByText('Filtered: no dairy')).toBeOnTheScreen();
});

test('"Brew it" opens the setup of the drink\'s method', async () => {
  await launchApp({ url: 'coffee://drink/flat-white' });
  await pressButton('Brew it');
  expect(screen.getByLabelText('Yield (g)')).toHaveDisplayValue('36');
});

test('a drink without a method has no "Brew it"', async () => {
  await launchApp({ url: 'coffee://drink/rooibos' });
  expect(screen.getByRole('heading', { name: 'Rooibos' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Brew it' })).toBeNull();
});
