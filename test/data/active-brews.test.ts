import * as fc from 'fast-check';

import { addActiveBrew, updateTimer } from '../../src/data/active-brews';
import { findRecord } from '../../src/data/records';
import { getDefaultParameters } from '../../src/domain/brew/initial-parameters';
import { applyTimerEvent } from '../../src/domain/brew/timer-machine';
import { IDLE_TIMER } from '../../src/domain/brew/timer-state';
import { FakeClock } from '../support/fake-clock';
import { buildRecipe } from '../support/records';
import { createTestStorage } from '../support/test-storage';
import { openTestStore } from '../support/test-store';

const recipe = buildRecipe();
recipe.steps[1].waitsForTap = true;

function sendEvent(store, brewId, type) {
  return updateTimer(store, brewId, ({ timer }) =>
    applyTimerEvent(recipe.steps, timer, { type, now: store.clock.now() }),
  );
}

/** Each action is a timer event, a wait in milliseconds, or 'restart'. */
async function runActions(actions) {
  const options = { clock: new FakeClock(), storage: createTestStorage() };
  let store = await openTestStore(options);
  const brewId = await addActiveBrew(store, {
    recipe,
    parameters: getDefaultParameters(recipe),
    timer: IDLE_TIMER,
  });
  for (const action of ['start', ...actions, 'tick']) {
    if (action === 'restart') store = await openTestStore(options);
    if (typeof action === 'number') options.clock.advanceBy(action);
    else await sendEvent(store, brewId, action === 'restart' ? 'tick' : action);
  }
  const { timer } = await findRecord(store.database.activeBrews, brewId);
  return { timer, sessionCount: await store.database.brewSessions.count().exec() };
}

test('any run of events and waits ends in the same state with or without restarts', async () => {
  const action = fc.oneof(
    fc.constantFrom('start', 'countIn', 'pause', 'resume', 'skip', 'skip', 'back', 'cancel'),
    fc.nat(70_000),
    fc.constant('restart'),
  );
  const property = fc.asyncProperty(
    fc.array(action, { minLength: 6, maxLength: 18 }),
    async (actions) => {
      expect(await runActions(actions)).toEqual(
        await runActions(actions.filter((entry) => entry !== 'restart')),
      );
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 60 });
});

test('a finished brew has one session however often it is told the time', async () => {
  expect(await runActions([50_000, 'skip', 99_000, 'tick', 'restart', 'tick'])).toMatchObject({
    timer: { status: 'finished' },
    sessionCount: 1,
  });
});
