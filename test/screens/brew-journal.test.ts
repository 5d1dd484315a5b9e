import { screen } from '@testing-library/react-native';

import { openSetup, seedRecords, skipToFinish, startBrew } from './flows';
import { copyBean } from '../../src/domain/brew/session';
import { fillField, launchApp, openTab, pressButton, pressControl } from '../support/launch-app';
import { buildBean, buildRecipe, buildSession } from '../support/records';

function launchSession(session, otherRecords = {}) {
  return launchApp({
    url: `coffee://saved/session/${session.id}`,
    seedStore: seedRecords({ brewSessions: [session], ...otherRecords }),
  });
}

test('a rating and a note survive the app closing on the finish screen', async () => {
  const app = await launchApp();
  await startBrew('Pour over');
  await skipToFinish();
  await pressControl('radio', '4 stars');
  await fillField('Note', 'Bright and sweet');
  await app.relaunchAfter();
  await pressButton(/^House pour over/);
  expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bright and sweet');
});

test('a note of more than 500 characters is refused, not cut', async () => {
  await launchSession(buildSession('pourover', '08:00'));
  await fillField('Note', 'x'.repeat(501));
  expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
});

test('the coach answers a corrected shot time and a taste', async () => {
  await launchSession(buildSession('espresso', '08:00'));
  await fillField('Shot time', '19');
  await pressControl('radio', 'Sour');
  expect(screen.getByText('Sour and fast: grind a little finer')).toBeOnTheScreen();
});

test('a session shows what changed since the brew before', async () => {
  const session = buildSession('pourover', '09:00', { grinderSetting: 21 });
  await launchSession(session, {
    brewSessions: [session, buildSession('pourover', '08:00', { grinderSetting: 24 })],
  });
  expect(screen.getByText('24 → 21')).toBeOnTheScreen();
});

test('"Brew again" counts in and then runs', async () => {
  const app = await launchSession(buildSession('pourover', '08:00'));
  await pressButton('Brew again');
  expect(screen.getByRole('timer')).toHaveAccessibleName('3 get ready');
  await app.advanceTime(5000);
  expect(screen.getByRole('timer')).toHaveAccessibleName('0:43 left');
});

describe('"Log this cup"', () => {
  test('logs the share that was drunk', async () => {
    await launchSession(buildSession('pourover', '08:00'));
    await pressButton(/^About 180 mg/);
    await pressControl('radio', '½');
    await pressButton('Log this cup');
    await openTab('Caffeine');
    expect(screen.getByText('90 of 400 mg')).toBeOnTheScreen();
  });

  test('logs one glass of a cold brew', async () => {
    await launchSession(buildSession('coldbrew', '2027-01-10T08:00'));
    await pressButton('Log this cup');
    await openTab('Caffeine');
    expect(screen.getByText(/^[12]\d\d of 400 mg$/)).toBeOnTheScreen();
  });

  test('asks above 400 mg', async () => {
    await launchSession(buildSession('pourover', '08:00', { doseG: 60 }));
    await pressButton('Log this cup');
    expect(screen.getByText('Log 540 mg at once?')).toBeOnTheScreen();
  });

  test('refuses more than 1000 mg', async () => {
    await launchSession(
      buildSession('pourover', '08:00', {
        doseG: 100,
        ...copyBean(buildBean({ kind: 'robusta' })),
      }),
    );
    await pressButton('Log this cup');
    expect(screen.getByText('Enter a number from 0 to 1000 mg')).toBeOnTheScreen();
  });
});

describe('a bean', () => {
  const bean = buildBean();
  const sessions = [3, 5].map((rating) =>
    buildSession('pourover', `0${rating}:00`, { ...copyBean(bean), rating }),
  );

  test('shows its age, what is left and its best brew', async () => {
    await launchApp({
      url: 'coffee://brew/beans',
      seedStore: seedRecords({ beans: [bean], brewSessions: sessions }),
    });
    for (const text of ['10 days ago', '210 g', 'Best brew: 5 of 5'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('can be added', async () => {
    await launchApp({ url: 'coffee://brew/beans' });
    await pressButton('Add a bean');
    await fillField('Name', 'Huila');
    await fillField('Bag weight (g)', '1,000');
    await pressButton('Save');
    expect(screen.getByText('1000 g')).toBeOnTheScreen();
  });

  test('stays in its sessions after it is deleted', async () => {
    await launchSession(sessions[0], { beans: [bean] });
    await openTab('Brew');
    await pressButton('Beans');
    await pressButton(/^Kochere/);
    await pressButton('Delete');
    await openTab('Saved');
    expect(screen.getByRole('button', { name: 'Bean: Kochere' })).toBeOnTheScreen();
  });
});

describe('the recipe editor', () => {
  const recipe = buildRecipe();

  beforeEach(async () => {
    await launchSession(buildSession('pourover', '08:00', { recipe, recipeId: recipe.id }), {
      recipes: [recipe],
    });
    await openSetup(recipe.name);
    await pressButton('Edit recipe');
  });

  test('reorders steps', async () => {
    await pressButton('Move step 1 down');
    expect(screen.getByLabelText('Title of step 2')).toHaveDisplayValue('Stage 1');
  });

  test('marks the step at which the water goes down', async () => {
    await fillField('Water so far (%) of step 2', '20');
    expect(screen.getByLabelText('Water so far (%) of step 2')).toHaveProp(
      'accessibilityHint',
      "Water can't go down: the step before reaches 33.33%",
    );
  });

  test('refuses a last step that does not reach the total', async () => {
    await pressButton('Remove step 3');
    await pressButton('Save');
    expect(screen.getByText('The last step must reach 100%')).toBeOnTheScreen();
  });

  test("accepts a dose outside the method's limits", async () => {
    await fillField('Dose (g)', '120');
    await pressButton('Save');
    expect(screen.getByText('1920 g')).toBeOnTheScreen();
  });

  test('leaves past sessions as they were brewed', async () => {
    await fillField('Name', 'Renamed');
    await pressButton('Save');
    await openTab('Saved');
    expect(screen.getByRole('heading', { name: 'Three pours' })).toBeOnTheScreen();
  });

  test('returns to the methods after deleting', async () => {
    await pressButton('Delete');
    expect(screen.getByRole('heading', { name: 'Your recipes' })).toBeOnTheScreen();
  });
});
