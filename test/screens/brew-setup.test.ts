import { screen } from '@testing-library/react-native';

import { openSetup, seedRecords } from './flows';
import { copyBean } from '../../src/domain/brew/session';
import { fillField, launchApp, pressButton, pressControl } from '../support/launch-app';
import { buildBean, buildSession } from '../support/records';

function launchSetup(recipeId, options = {}) {
  return launchApp({ url: `coffee://brew/setup/${recipeId}`, ...options });
}

test.each([
  ['pourover', '18,5', '296 g'],
  ['espresso', '18.3', '36.6 g'],
])('%s with a dose of %s makes %s', async (recipeId, dose, expected) => {
  await launchSetup(recipeId);
  await fillField('Dose (g)', dose);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['pourover', '4', 'Enter a number from 5 to 100 g'],
  ['espresso', '23', 'Enter a number from 14 to 22 g'],
])('%s with a dose of %s cannot start', async (recipeId, dose, expected) => {
  await launchSetup(recipeId);
  await fillField('Dose (g)', dose);
  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start guide' })).toBeDisabled();
});

test('the dose follows the amount to make', async () => {
  await launchSetup('pourover');
  await fillField('Water (g)', '500');
  expect(screen.getByLabelText('Dose (g)')).toHaveDisplayValue('31.25');
});

test('the steppers change dose and ratio', async () => {
  await launchSetup('pourover');
  await pressButton('Increase dose');
  await pressButton('Decrease ratio');
  expect(screen.getByLabelText('Water (g)')).toHaveDisplayValue('326');
});

test('every step scales with the dose', async () => {
  await launchSetup('pourover');
  await fillField('Dose (g)', '15');
  await pressButton('Start guide');
  await pressButton('Start');
  for (const targetG of [36, 144, 240, 240]) {
    expect(screen.getByLabelText(`Target water: ${targetG} g`)).toBeOnTheScreen();
    await pressButton('Skip');
  }
});

test('more water than the brewer holds gets advice and can still start', async () => {
  await launchSetup('aeropress');
  await fillField('Dose (g)', '30');
  expect(screen.getByText('This brewer holds about 250 g')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start guide' })).toBeEnabled();
});

test('each recipe remembers its own values across a relaunch', async () => {
  const app = await launchApp();
  await openSetup('Pour over');
  await fillField('Dose (g)', '17');
  await pressButton(/^Recipe:/);
  await pressControl('radio', /^Chemex/);
  await fillField('Dose (g)', '42');
  await app.relaunchAfter();
  await openSetup('Pour over');
  expect(screen.getByLabelText('Dose (g)')).toHaveDisplayValue('17');
});

test("a cup that doesn't fit tonight offers the largest dose that does", async () => {
  await launchSetup('pourover', { now: '2027-01-12T15:00' });
  expect(screen.getByText('Leaves 62 mg at bedtime')).toBeOnTheScreen();
  await pressButton('Use 16 g, which fits');
  expect(screen.getByText('Fine for sleep')).toBeOnTheScreen();
});

test("the coach's change is applied in one tap", async () => {
  const brewSessions = [buildSession('pourover', '08:00', { taste: 'sour', grinderSetting: 24 })];
  await launchSetup('pourover', { seedStore: seedRecords({ brewSessions }) });
  await pressButton('Use grinder 21');
  await pressButton(/^Bean, grinder/);
  expect(screen.getByLabelText('Grinder setting')).toHaveDisplayValue('21');
});

test('the bean and grinder setting of the last brew carry over', async () => {
  const bean = buildBean();
  const brewSessions = [
    buildSession('pourover', '08:00', { ...copyBean(bean), grinderSetting: 28 }),
  ];
  await launchSetup('pourover', { seedStore: seedRecords({ beans: [bean], brewSessions }) });
  expect(screen.getByText('Kochere · grinder 28')).toBeOnTheScreen();
});

test('the tip card opens its article', async () => {
  await launchSetup('pourover');
  await pressButton(/^Pour over tips/);
  expect(screen.getByRole('heading', { name: 'Pour over tips' })).toBeOnTheScreen();
});
