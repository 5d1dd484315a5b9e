import DateTimePicker from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { enterCustomDrink, seedRecords } from './flows';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  waitUntilSettled,
} from '../support/launch-app';
import { buildIntake, parseTime } from '../support/records';

async function pickTime(time) {
  const date = new Date(parseTime(time));
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(date);
    await pressButton(/^Time: \d/);
  } else {
    await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
  }
}

function launchEditor(intake) {
  return launchApp({
    url: 'coffee://caffeine/log',
    seedStore: seedRecords({ intakes: [intake] }),
  }).then(() => pressButton(/^Coffee/));
}

test('a searched drink is logged with its serving, decaf, time and sipping', async () => {
  await launchApp({ url: 'coffee://caffeine/add' });
  await fillField('Search', 'CAFFE LATTE');
  await pressButton(/^Latte/);
  await pressControl('radio', /^Large/);
  await pressControl('switch', 'Decaf');
  await pressButton('15 min ago');
  await pressControl('radio', '30 min');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /^13:45 · 470 ml · over 30 min/ })).toHaveTextContent(
    /^Latte \(large, decaf\).*29 mg/,
  );
});

test('the form says what the drink would do before it is saved', async () => {
  await launchApp({ now: '2027-01-12T20:00' });
  await enterCustomDrink('Big coffee', '200');
  expect(screen.getByText('Leaves 137 mg at bedtime')).toBeOnTheScreen();
});

test('exactly 400 mg saves without a question', async () => {
  await launchApp();
  await enterCustomDrink('Big coffee', '400');
  await pressButton('Save');
  expect(screen.getByText('400 of 400 mg')).toBeOnTheScreen();
});

test('a blank amount is an error, not 0 mg', async () => {
  await launchApp({ url: 'coffee://caffeine/add' });
  await openTab('Custom');
  await fillField('Name', 'Mystery');
  await pressButton('Save');
  expect(screen.getByText('Enter a number from 0 to 1000 mg')).toBeOnTheScreen();
});

test('a double tap on Save makes one intake', async () => {
  await launchApp();
  await enterCustomDrink('Tea', '47,5');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitUntilSettled();
  expect(screen.getByText('48 of 400 mg')).toBeOnTheScreen();
});

test("a time chosen in the phone's picker is saved", async () => {
  await launchApp();
  await enterCustomDrink('Coffee', '100');
  await pickTime('09:00');
  await pressButton('Save');
  expect(screen.getByLabelText('Active caffeine: 52 mg')).toBeOnTheScreen();
});

test('a time more than an hour ahead keeps Save disabled, also after other edits', async () => {
  await launchApp();
  await enterCustomDrink('Coffee', '100');
  await pickTime('15:30');
  await fillField('Name', 'Tea');
  expect(screen.getByText('Choose a time no more than 1 hour ahead')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a time out of the window is still refused after another serving is chosen', async () => {
  await launchApp({ url: 'coffee://caffeine/add?drinkId=latte' });
  await pickTime('15:30');
  await pressControl('radio', /^Large/);
  await pressButton('Save');
  expect(screen.getByText('Choose a time no more than 1 hour ahead')).toBeOnTheScreen();
});

test('a volume typed in ml stays in ml if the unit changes before it is saved', async () => {
  await launchApp();
  await enterCustomDrink('Cola', '33');
  await fillField('Volume (ml)', '100');
  await openTab('Settings');
  await pressControl('radio', 'fl oz');
  await openTab('Caffeine');
  await pressButton('Save');
  expect(screen.getByText('14:00 · 3.4 fl oz')).toBeOnTheScreen();
});

test('renaming a ten-day-old intake keeps its time and amount', async () => {
  await launchEditor(buildIntake(450, '2027-01-02T08:15'));
  await fillField('Name', 'Renamed');
  await pressButton('Save');
  expect(screen.getByText('Sat 2 Jan')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Renamed/ })).toHaveTextContent('Renamed08:15450 mg');
});

test('the preview of an edited intake does not count it twice', async () => {
  await launchEditor(buildIntake(130, '14:00'));
  expect(screen.getByText('Fine for sleep')).toBeOnTheScreen();
});

test('Delete asks, then removes the intake and closes the form', async () => {
  await launchEditor(buildIntake(100, '09:00'));
  await fillField('Name', 'Half typed');
  await pressButton('Delete');
  expect(screen.getByText('Delete this drink?')).toBeOnTheScreen();
  await pressButton('Delete', -1);
  expect(screen.getByText('No drinks logged yet')).toBeOnTheScreen();
});

test('leaving with typed text asks first', async () => {
  await launchApp();
  await enterCustomDrink('Tea', '40');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea');
});

describe('a custom entry kept in my drinks', () => {
  beforeEach(async () => {
    await launchApp();
    await enterCustomDrink('Office brew', '85');
    await pressControl('switch', 'Keep in my drinks');
    await pressButton('Save');
    await pressButton('Add drink');
    await pressButton('Edit Office brew');
  });

  test('can be edited and logged again', async () => {
    await fillField('Caffeine (mg)', '100');
    await pressButton('Save');
    await pressButton(/^Office brew/);
    await pressButton('Save');
    expect(screen.getByText('185 of 400 mg')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await pressButton('Delete');
    expect(screen.getByLabelText('Search')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Office brew/ })).toBeNull();
  });
});
