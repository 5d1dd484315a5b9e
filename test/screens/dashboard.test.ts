import { screen } from '@testing-library/react-native';

import { seedRecords } from './flows';
import { launchApp, openTab, pressButton } from '../support/launch-app';
import { buildIntake } from '../support/records';

function launchDashboard(time, intakes, options = {}) {
  return launchApp({
    now: `2027-01-12T${time}`,
    url: 'coffee://caffeine',
    seedStore: seedRecords({ intakes }),
    ...options,
  });
}

test('the level updates every minute', async () => {
  const app = await launchDashboard('20:06', [buildIntake(200, '20:00')]);
  await app.advanceTime(60_000);
  expect(screen.getByLabelText('Active caffeine: 74 mg')).toBeOnTheScreen();
});

test("across midnight today's list starts afresh and the level carries on", async () => {
  const app = await launchDashboard('23:59', [buildIntake(200, '20:00')]);
  expect(screen.getByText('200 of 400 mg')).toBeOnTheScreen();
  await app.advanceTime(61 * 60_000);
  expect(screen.getByText('No drinks logged yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Active caffeine: 104 mg')).toBeOnTheScreen();
});

test('an intake whose drink left the catalogue is labelled and still counts', async () => {
  await launchDashboard('14:00', [buildIntake(100, '09:00', { drinkId: 'retired-drink' })]);
  expect(screen.getByText(/Drink no longer listed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Active caffeine: 52 mg')).toBeOnTheScreen();
});

test('a 12-hour device gets 12-hour times', async () => {
  await launchDashboard('20:00', [buildIntake(200, '20:00')], { uses24HourClock: false });
  expect(screen.getByText('Below 50 mg at 6:20 AM')).toBeOnTheScreen();
});

test('the last call is for the usual drink', async () => {
  await launchDashboard('15:00', [buildIntake(95, '2027-01-02T08:00', { name: 'Flat white' })]);
  expect(
    screen.getByText('Last call for a flat white: 18:00 · room for 146 mg now'),
  ).toBeOnTheScreen();
});

test("the phone's chart renderer draws paths and text", async () => {
  await launchDashboard('14:00', [buildIntake(100, '09:00')]);
  const chart = screen.getByRole('img', { name: /^Caffeine chart/ });
  const pathPointCounts = chart
    .findAllByType('skPath')
    .map(({ props }) => props.path.countPoints());
  const labelWidths = chart
    .findAllByType('skParagraph')
    .map(({ props }) => props.paragraph.getLongestLine());
  expect(Math.max(...pathPointCounts)).toBeGreaterThan(100);
  expect(labelWidths.filter((width) => width > 10).length).toBeGreaterThanOrEqual(6);
});

describe('a usual drink', () => {
  const latte = buildIntake(128, '2027-01-02T08:00', { name: 'Latte' });

  test('is logged once by a double tap', async () => {
    await launchDashboard('14:00', [latte]);
    await pressButton('Log Latte');
    await pressButton('Log Latte');
    expect(screen.getByText('128 of 400 mg')).toBeOnTheScreen();
  });

  test('is logged twice by two separate taps', async () => {
    const app = await launchDashboard('14:00', [latte]);
    await pressButton('Log Latte');
    await app.advanceTime(1000);
    await pressButton('Log Latte');
    expect(screen.getByText('256 of 400 mg')).toBeOnTheScreen();
  });

  test('logged from Discover can be undone', async () => {
    await launchApp({ seedStore: seedRecords({ intakes: [latte] }) });
    await pressButton('Log Latte');
    await pressButton('Undo');
    await openTab('Caffeine');
    expect(screen.getByText('0 of 400 mg')).toBeOnTheScreen();
  });

  test('above 400 mg asks first, and Cancel logs nothing', async () => {
    await launchDashboard('14:00', [{ ...latte, caffeineMg: 401 }]);
    await pressButton('Log Latte');
    await pressButton('Cancel');
    expect(screen.getByText('0 of 400 mg')).toBeOnTheScreen();
  });
});

test('trends show the insight and both charts', async () => {
  await launchDashboard(
    '14:00',
    ['10', '11'].map((day) => buildIntake(150, `2027-01-${day}T15:30`, { name: 'Espresso' })),
  );
  await pressButton('Trends');
  expect(
    screen.getByText(
      'Without your 15:30 espresso, 2 more of the last 2 nights would have been under 50 mg.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Daily totals.*Monday 150 mg/ })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Nights.*Sunday 55 mg/ })).toBeOnTheScreen();
});
