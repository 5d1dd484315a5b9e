import { screen } from '@testing-library/react-native';

import { seedRecords, startBrew } from './flows';
import {
  blurField,
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressControl,
} from '../support/launch-app';
import { buildBean, buildIntake, buildRecipe, buildSession } from '../support/records';

const FAILURE_TOAST = "Couldn't save, try again";

const seedStore = seedRecords({
  intakes: [buildIntake(100, '09:00', { id: 'intake' })],
  myDrinks: [
    { id: 'mine', name: 'Office brew', caffeineMg: 85, volumeMl: null, createdAt: 1, updatedAt: 1 },
  ],
  favourites: [{ id: 'favourite', drinkId: 'mocha', createdAt: 1 }],
  brewSessions: [buildSession('pourover', '08:00', { id: 'session' })],
  recipes: [buildRecipe({ id: 'recipe' })],
  beans: [buildBean({ id: 'bean' })],
});

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

/** Runs `action` while writes fail, expects the toast, and lets the toast pass. */
async function failAction(app, action) {
  app.storage.failWrites(true);
  await action();
  expect(await screen.findByText(FAILURE_TOAST)).toBeOnTheScreen();
  app.storage.failWrites(false);
  await app.advanceTime(10_000);
}

test.each([
  ['caffeine/intake/intake', 'Name'],
  ['caffeine/my-drink/mine', 'Name'],
  ['saved/session/session', 'Note'],
  ['brew/guide/session', 'Note'],
  ['brew/recipe?recipeId=recipe', 'Name'],
  ['brew/bean?beanId=bean', 'Name'],
])('a failed save on %s keeps the typed %s, and the retry stores it', async (path, label) => {
  const app = await launchApp({ url: `coffee://${path}`, seedStore });
  await failAction(app, async () => {
    await fillField(label, 'Typed text');
    await pressButton('Save');
  });
  expect(screen.getByLabelText(label)).toHaveDisplayValue('Typed text');
  await pressButton('Save');
  await app.relaunchAfter();
  expect(screen.getByLabelText(label)).toHaveDisplayValue('Typed text');
});

test.each([
  ['', 'Log Coffee', 'Coffee logged'],
  ['mood/tired', 'Focus', 'Alternatives'],
  ['caffeine/add?drinkId=latte', 'Save', 'Latte logged'],
  ['saved', 'Delete Mocha', 'No favourites yet'],
  ['saved/session/session', 'Log this cup', 'House pour over logged'],
  ['brew', 'Brew again', 'Step 1 of 4'],
  ['brew/setup/pourover', 'Start guide', 'Step 1 of 4'],
])('on "%s" a failed "%s" works when pressed again', async (path, buttonName, expectedText) => {
  const app = await launchApp({ url: `coffee://${path}`, seedStore });
  await failAction(app, () => pressButton(buttonName));
  expect(screen.queryByText(expectedText)).toBeNull();
  await pressButton(buttonName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a failed heart stays empty until the retry', async () => {
  const app = await launchApp({ url: 'coffee://drink/latte' });
  await failAction(app, () => pressButton('Favourite Latte'));
  await pressButton('Favourite Latte');
  expect(screen.getByRole('button', { name: 'Favourite Latte' })).toBeSelected();
});

test('a failed setting keeps its text, and leaving the field again stores it', async () => {
  const app = await launchApp({ url: 'coffee://settings' });
  await fillField('Threshold (mg)', '35');
  await failAction(app, () => blurField('Threshold (mg)'));
  await blurField('Threshold (mg)');
  await app.relaunchAfter();
  expect(screen.getByLabelText('Threshold (mg)')).toHaveDisplayValue('35');
});

test('a failed switch stays as it was, and the toast is announced', async () => {
  const app = await launchApp({ url: 'coffee://settings' });
  await failAction(app, () => pressControl('switch', 'Haptics'));
  expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
  expect(app.announceMessage).toHaveBeenCalledWith(FAILURE_TOAST);
});

test('a failed "Delete all my data" can be run again', async () => {
  const app = await launchApp({ url: 'coffee://settings', seedStore });
  const deleteAllData = () =>
    pressButton('Delete all my data').then(() => pressButton('Delete everything'));
  await failAction(app, deleteAllData);
  await deleteAllData();
  expect(await screen.findByText('All your data was deleted')).toBeOnTheScreen();
});

test('the timer keeps running while writes fail, and its session can be saved afterwards', async () => {
  const app = await launchApp();
  await startBrew('Pour over');
  await failAction(app, async () => {
    await app.advanceTime(50_000);
    expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
    await app.advanceTime(200_000);
  });
  await pressButton('Save brew');
  expect(screen.getByRole('heading', { name: 'Brew finished' })).toBeOnTheScreen();
});

test('a store that fails to open says so, and Retry finds the data intact', async () => {
  const app = await launchApp({ seedStore });
  app.storage.failOpen(true);
  await app.relaunchAfter();
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
  app.storage.failOpen(false);
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: 'Log Coffee' })).toBeOnTheScreen();
});

test('a screen that throws shows a recovery screen, and the other tabs still work', async () => {
  jest.mocked(console.error).mockImplementation(() => {});
  const damagedSession = buildSession('pourover', '08:00', { recipe: null });
  await launchApp({
    url: 'coffee://brew',
    seedStore: seedRecords({
      brewSessions: [damagedSession],
      intakes: [buildIntake(100, '09:00')],
    }),
  });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await openTab('Caffeine');
  expect(screen.getByLabelText('Active caffeine: 52 mg')).toBeOnTheScreen();
});
