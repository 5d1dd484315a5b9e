import { screen } from '@testing-library/react-native';

import { blurField, fillField, launchApp, pressButton } from '../support/launch-app';

const HALF_LIFE = 'Half-life (hours)';

function launchSettings() {
  return launchApp({ url: 'coffee://settings' });
}

test('a half-life typed as 5 , 5 keeps each keystroke and is stored as 5.5', async () => {
  const app = await launchSettings();
  for (const text of ['5', '5,', '5,5']) {
    await fillField(HALF_LIFE, text);
    expect(screen.getByLabelText(HALF_LIFE)).toHaveDisplayValue(text);
  }
  await blurField(HALF_LIFE);
  await app.relaunchAfter();
  expect(screen.getByLabelText(HALF_LIFE)).toHaveDisplayValue('5.5');
});

test('a value out of range shows an error and is not stored', async () => {
  const app = await launchSettings();
  await fillField(HALF_LIFE, '11');
  await blurField(HALF_LIFE);
  expect(screen.getByText('Enter a number from 2 to 10 hours')).toBeOnTheScreen();
  await app.relaunchAfter();
  expect(screen.getByLabelText(HALF_LIFE)).toHaveDisplayValue('5');
});

test('an error in one field does not keep another from being stored', async () => {
  const app = await launchSettings();
  await fillField(HALF_LIFE, '11');
  await fillField('Threshold (mg)', '40');
  await blurField('Threshold (mg)');
  await app.relaunchAfter();
  expect(screen.getByLabelText('Threshold (mg)')).toHaveDisplayValue('40');
});

test('a preset shows its source and fills in its fields', async () => {
  await launchSettings();
  await pressButton(/^Presets/);
  expect(screen.getByText(/Late pregnancy can be slower still \(Knutti 1982/)).toBeOnTheScreen();
  await pressButton(/^Pregnant/);
  expect(screen.getByLabelText(HALF_LIFE)).toHaveDisplayValue('10');
  expect(screen.getByLabelText('Daily limit (mg)')).toHaveDisplayValue('200');
});

test('"Delete all my data" also removes leftover export files', async () => {
  const app = await launchSettings();
  await pressButton('Export backup');
  expect(app.files.temporaryFileNames).toHaveLength(1);
  await pressButton('Delete all my data');
  await pressButton('Delete everything');
  await screen.findByText('All your data was deleted');
  expect(app.files.temporaryFileNames).toEqual([]);
});
