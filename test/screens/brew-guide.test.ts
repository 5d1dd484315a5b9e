import { screen } from '@testing-library/react-native';

import { openSetup, seedRecords, startBrew } from './flows';
import { updateSettings } from '../../src/data/settings';
import { HOUR_MS } from '../../src/domain/time';
import { launchApp, openTab, pressButton } from '../support/launch-app';
import { buildRecipe } from '../support/records';

/** Starts a brew whose stages last 45, 30 and 60 seconds, unless `recipe` says otherwise. */
async function launchGuide({ recipe = buildRecipe(), settings = {}, now = undefined } = {}) {
  const seedStore = (store) =>
    Promise.all([seedRecords({ recipes: [recipe] })(store), updateSettings(store, settings)]);
  const app = await launchApp({ now, seedStore });
  await startBrew(recipe.name);
  return app;
}

function launchSteep() {
  const steps = [{ title: 'Steep', text: '', seconds: 16 * 3600, waterFraction: 1 }];
  return launchGuide({ now: '2027-01-12T20:00', recipe: buildRecipe({ name: 'Jar', steps }) });
}

function expectDial(stageTitle, expected) {
  expect(screen.getByRole('heading', { name: stageTitle })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveAccessibleName(expected);
}

async function countSessions() {
  await openTab('Saved');
  await openTab('Brews');
  return screen.queryAllByRole('button', { name: /^Delete / }).length;
}

test('leaving at 10 s for 80 s returns to stage 3 with 45 s left and one buzz', async () => {
  const app = await launchGuide();
  await app.advanceTime(10_000);
  await app.suspendFor(80_000);
  expectDial('Stage 3', '0:45 left');
  expect(app.haptics.playBuzz).toHaveBeenCalledTimes(1);
});

test('each stage end buzzes, chimes and is announced, on any tab', async () => {
  const app = await launchGuide();
  await openTab('Discover');
  await app.advanceTime(135_000, 15_000);
  expect(app.haptics.playBuzz).toHaveBeenCalledTimes(3);
  expect(app.playChime).toHaveBeenCalledTimes(3);
  expect(app.announceMessage.mock.calls.flat()).toEqual([
    'Stage 1. Pour.',
    'Stage 2. Pour.',
    'Stage 3. Pour.',
    'Three pours is ready',
  ]);
});

test('with haptics and the chime off, a stage end is silent', async () => {
  const app = await launchGuide({ settings: { haptics: false, chime: false } });
  await app.advanceTime(45_000);
  expectDial('Stage 2', '0:30 left');
  expect(app.haptics.playBuzz).not.toHaveBeenCalled();
  expect(app.playChime).not.toHaveBeenCalled();
});

test('staying away past the last stage shows the finish screen and saves one session', async () => {
  const app = await launchGuide();
  await app.suspendFor(HOUR_MS);
  expect(screen.getByRole('heading', { name: 'Brew finished' })).toBeOnTheScreen();
  await app.relaunchAfter();
  expect(await countSessions()).toBe(1);
});

test('a pause holds while the app is away', async () => {
  const app = await launchGuide();
  await app.advanceTime(25_000);
  await pressButton('Pause');
  await app.suspendFor(5 * 60_000);
  expectDial('Stage 1', '0:20 paused');
});

test('the screen is kept on exactly while a short stage runs', async () => {
  const app = await launchGuide();
  const states = [app.isScreenKeptOn()];
  for (const name of ['Pause', 'Resume', 'Back', 'Cancel', 'Cancel brew']) {
    await pressButton(name);
    states.push(app.isScreenKeptOn());
  }
  expect(states).toEqual([true, false, true, true, true, false]);
});

test('a cancelled brew saves nothing', async () => {
  const app = await launchGuide();
  await pressButton('Cancel');
  await pressButton('Cancel brew');
  await app.advanceTime(HOUR_MS);
  expect(await countSessions()).toBe(0);
});

test('leaving the guide keeps the brew, and its bar leads back', async () => {
  const app = await launchGuide();
  await pressButton('Leave guide');
  await openTab('Caffeine');
  await app.advanceTime(50_000);
  await pressButton(/^Three pours · Stage 2/);
  expectDial('Stage 2', '0:25 left');
});

test('a second hot brew asks before replacing the first', async () => {
  await launchGuide();
  await openTab('Brew');
  await openSetup('AeroPress');
  await pressButton('Start guide');
  expect(screen.getByText('Replace the brew in progress?')).toBeOnTheScreen();
});

test('a step that waits for a tap counts up, and its real time goes into the session', async () => {
  const steps = [{ title: 'Shot', text: '', seconds: 28, waterFraction: 1, waitsForTap: true }];
  const app = await launchGuide({ recipe: buildRecipe({ steps }) });
  await app.advanceTime(34_000);
  expectDial('Shot', '0:34 aim for 0:28');
  await pressButton('Done');
  expect(screen.getByLabelText('Brew time')).toHaveDisplayValue('0:34');
});

test('the ring is a Skia path', async () => {
  await launchGuide();
  expect(screen.getByRole('timer').findByType('skPath').props).toMatchObject({
    style: 'stroke',
    color: '#9C4A1A',
  });
});

describe('a 16-hour steep from 20:00', () => {
  test('still ends at 12:00 after the app was killed overnight', async () => {
    const app = await launchSteep();
    await app.relaunchAfter(12 * HOUR_MS);
    await pressButton(/^Jar · Steep/);
    expect(screen.getByText('Ends at 12:00')).toBeOnTheScreen();
  });

  test('lets the screen sleep', async () => {
    expect((await launchSteep()).isScreenKeptOn()).toBe(false);
  });

  test('does not block a hot brew', async () => {
    await launchSteep();
    await openTab('Brew');
    await startBrew('Pour over');
    expectDial('Bloom', '0:45 left');
    expect(screen.getByText('Ends at 12:00 tomorrow')).toBeOnTheScreen();
  });
});
