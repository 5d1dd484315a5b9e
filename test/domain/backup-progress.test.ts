import { setImmediate } from 'node:timers/promises';

import { createProgressReporter } from '../../src/domain/backup/progress';
import { FakeClock } from '../support/fake-clock';

test('a task within its time slice continues without a report', async () => {
  const onProgress = jest.fn();
  await createProgressReporter(new FakeClock(), onProgress)(0.5);
  expect(onProgress).not.toHaveBeenCalled();
});

test('a task past its time slice reports progress and waits for a timer', async () => {
  const clock = new FakeClock();
  const onProgress = jest.fn();
  const onResume = jest.fn();
  const reportProgress = createProgressReporter(clock, onProgress);

  clock.advanceBy(100);
  const resumption = reportProgress(0.5).then(onResume);
  await setImmediate();
  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(onResume).not.toHaveBeenCalled();

  clock.advanceBy(0);
  await resumption;
  expect(onResume).toHaveBeenCalled();
});
