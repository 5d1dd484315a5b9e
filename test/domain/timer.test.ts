import { applyTimerEvent } from '../../src/domain/brew/timer-machine';
import {
  getCountInSeconds,
  getDialSeconds,
  getStageIndex,
  IDLE_TIMER,
} from '../../src/domain/brew/timer-state';

const STAGES = [{ seconds: 45 }, { seconds: 30 }, { seconds: 60 }];
const ORIGIN = 1_800_000_000_000;

/** Each event is `[second, type]`. */
function applyEvents(events, stages = STAGES) {
  return events.reduce(
    (timer, [second, type]) =>
      applyTimerEvent(stages, timer, { type, now: ORIGIN + second * 1000 }),
    IDLE_TIMER,
  );
}

function readDial(events, stages = STAGES) {
  const timer = applyEvents([[0, 'start'], ...events], stages);
  const stage = stages[getStageIndex(timer)];
  return [
    timer.status,
    getStageIndex(timer) + 1,
    stage && getDialSeconds(timer, stage, ORIGIN + events.at(-1)[0] * 1000),
  ];
}

test.each([
  ['a stage ends exactly on time', [[45, 'tick']], ['running', 2, 30]],
  ['missed stage ends apply at once, with the overshoot', [[90, 'tick']], ['running', 3, 45]],
  [
    'a pause freezes the stage',
    [
      [25, 'pause'],
      [325, 'tick'],
    ],
    ['paused', 1, 20],
  ],
  [
    'resuming continues from the pause',
    [
      [25, 'pause'],
      [325, 'resume'],
      [330, 'tick'],
    ],
    ['running', 1, 15],
  ],
  ['a late pause applies to the stage that is really running', [[50, 'pause']], ['paused', 2, 25]],
  ['skip starts the next stage in full', [[10, 'skip']], ['running', 2, 30]],
  [
    'skip keeps a pause',
    [
      [10, 'pause'],
      [20, 'skip'],
    ],
    ['paused', 2, 30],
  ],
  ['back restarts the previous stage', [[50, 'back']], ['running', 1, 45]],
  ['back on the first stage restarts it', [[10, 'back']], ['running', 1, 45]],
  [
    'back keeps a pause',
    [
      [50, 'pause'],
      [60, 'back'],
    ],
    ['paused', 1, 45],
  ],
  ['a clock set back shows no more than the stage has', [[-3600, 'tick']], ['running', 1, 45]],
  [
    'the timer keeps running after a clock was set back',
    [
      [-3600, 'tick'],
      [-3590, 'tick'],
    ],
    ['running', 1, 35],
  ],
])('%s', (_name, events, expected) => {
  expect(readDial(events)).toEqual(expected);
});

test('a late wake-up finishes at the planned time', () => {
  expect(
    applyEvents([
      [0, 'start'],
      [9999, 'tick'],
    ]),
  ).toMatchObject({ status: 'finished', stageStartedAt: ORIGIN + 135_000 });
});

test.each(['tick', 'pause'])('skip on the last stage finishes after a %s', (type) => {
  expect(
    applyEvents([
      [0, 'start'],
      [80, type],
      [81, 'skip'],
    ]).status,
  ).toBe('finished');
});

test('cancel leads back to idle', () => {
  expect(
    applyEvents([
      [0, 'start'],
      [50, 'cancel'],
    ]),
  ).toEqual(IDLE_TIMER);
});

test('a stage that waits for a tap counts up past its target', () => {
  expect(readDial([[41, 'tick']], [{ seconds: 28, waitsForTap: true }])).toEqual([
    'running',
    1,
    41,
  ]);
});

test('a tapped stage records its real time, without pauses', () => {
  const events = [
    [0, 'start'],
    [10, 'pause'],
    [70, 'resume'],
    [93, 'skip'],
  ];
  expect(applyEvents(events, [{ seconds: 28, waitsForTap: true }]).completedStagesMs).toEqual([
    33_000,
  ]);
});

test('a count-in precedes the first stage by three seconds', () => {
  const timer = applyEvents([[0, 'countIn']]);
  expect([0, 2500, 3000].map((elapsedMs) => getCountInSeconds(timer, ORIGIN + elapsedMs))).toEqual([
    3, 1, 0,
  ]);
});
