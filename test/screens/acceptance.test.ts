import { screen } from '@testing-library/react-native';

import {
  answerQuestions,
  enterCustomDrink,
  getNumbers,
  openSetup,
  seedRecords,
  skipToFinish,
  startBrew,
} from './flows';
import {
  blurField,
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressControl,
} from '../support/launch-app';
import { buildIntake, buildSession } from '../support/records';

test('check 1: a fresh install is empty', async () => {
  await launchApp();
  await openTab('Caffeine');
  expect(screen.getByText('No drinks logged yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Active caffeine: 0 mg')).toBeOnTheScreen();
  await expectSavedListsEmpty();
});

test('check 2: tired and focus at 14:00 gives four ranked drinks and one history entry', async () => {
  await launchApp({ now: '2027-01-12T14:00' });
  await answerQuestions('Tired', 'Focus');
  const scores = getNumbers(/^\d+% match$/);
  expect(scores).toHaveLength(4);
  expect(scores).toEqual([...scores].sort((first, second) => second - first));
  expect(screen.getByText(/afternoon/)).toBeOnTheScreen();

  await openTab('Saved');
  await openTab('History');
  expect(screen.getAllByText(/Tired · focus/)).toHaveLength(1);
});

test('check 3: stressed and wind down at 21:00 gives nothing above 80 mg', async () => {
  await launchApp({ now: '2027-01-12T21:00' });
  await answerQuestions('Stressed', 'Wind down');
  const dosesMg = getNumbers(/^\d+ mg$/);
  expect(dosesMg).toHaveLength(4);
  expect(Math.max(...dosesMg)).toBeLessThanOrEqual(80);
});

test('check 4: deleting a favourite clears its heart on Results', async () => {
  await launchApp();
  await answerQuestions('Tired', 'Focus');
  await pressButton(/^Favourite /, 1);
  const drinkName = screen
    .getByRole('button', { name: /^Favourite /, selected: true })
    .props.accessibilityLabel.replace('Favourite ', '');

  await openTab('Saved');
  await pressButton(`Delete ${drinkName}`);
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  await openTab('Discover');
  expect(screen.getByRole('button', { name: `Favourite ${drinkName}` })).not.toBeSelected();
});

test('check 5: 100 mg five hours ago reads 52 mg', async () => {
  await launchApp({
    now: '2027-01-12T14:00',
    seedStore: seedRecords({ intakes: [buildIntake(100, '09:00')] }),
  });
  await openTab('Caffeine');
  expect(screen.getByLabelText('Active caffeine: 52 mg')).toBeOnTheScreen();
});

test('check 6: 200 mg at 20:00 warns about bedtime', async () => {
  await launchApp({ now: '2027-01-12T20:00' });
  await enterCustomDrink('Big coffee', '200');
  await pressButton('Save');
  expect(screen.getByText('137 mg still active at bedtime')).toBeOnTheScreen();
  expect(screen.getByText('Below 50 mg at 06:20')).toBeOnTheScreen();
});

test('check 7: 1200 mg is refused and 450 mg asks first', async () => {
  await launchApp();
  await enterCustomDrink('Big coffee', '1200');
  expect(screen.getByText('Enter a number from 0 to 1000 mg')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await fillField('Caffeine (mg)', '450');
  await pressButton('Save');
  expect(screen.getByText('Log 450 mg at once?')).toBeOnTheScreen();
});

test('check 8: a 20 g pour over shows its water, ratio, temperature and grind', async () => {
  await launchApp();
  await openSetup('Pour over');
  await fillField('Dose (g)', '20');
  for (const text of ['320 g', '1:16', '94 °C', 'medium-fine'])
    expect(screen.getByText(text)).toBeOnTheScreen();

  await openTab('Settings');
  await pressControl('radio', '°F');
  await openTab('Brew');
  expect(screen.getByText('201 °F')).toBeOnTheScreen();
});

test('check 9: a stage that ended in the background carries over into the next', async () => {
  const app = await launchApp();
  await startBrew('Pour over');
  await app.suspendFor(55_000);
  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveAccessibleName('0:30 left');
});

test('check 10: a finished guide rated 4 is listed under Brews', async () => {
  await launchApp();
  await startBrew('Pour over');
  await skipToFinish();
  await pressControl('radio', '4 stars');
  await pressButton('Save');
  await openTab('Saved');
  await openTab('Brews');
  expect(screen.getByRole('button', { name: /^Pour over/ })).toHaveTextContent(/20 g.*4\/5/);
});

test('check 11: every tab works with no network', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  await launchApp();
  await answerQuestions('Happy', 'Treat');
  await pressButton('Log this');
  await pressButton('Save');
  await startBrew('AeroPress');
  await openTab('Saved');
  await openTab('Settings');
  await pressButton(/^Learn/);
  expect(screen.getByRole('heading', { name: 'Learn' })).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('check 12: deleting all data empties every list and resets Settings', async () => {
  await launchApp({
    seedStore: seedRecords({
      intakes: [buildIntake(100, '09:00')],
      brewSessions: [buildSession('pourover', '08:00')],
    }),
  });
  await answerQuestions('Tired', 'Focus');
  await pressButton(/^Favourite /);
  await openTab('Settings');
  await fillField('Half-life (hours)', '7');
  await blurField('Half-life (hours)');

  await pressButton('Delete all my data');
  await pressButton('Delete everything');
  await screen.findByText('All your data was deleted');
  expect(screen.getByLabelText('Half-life (hours)')).toHaveDisplayValue('5');
  await openTab('Caffeine');
  expect(screen.getByText('No drinks logged yet')).toBeOnTheScreen();
  await expectSavedListsEmpty();
});

async function expectSavedListsEmpty() {
  await openTab('Saved');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  await openTab('History');
  expect(screen.getByText('No recommendations yet')).toBeOnTheScreen();
  await openTab('Brews');
  expect(screen.getByText('No brews yet')).toBeOnTheScreen();
}
