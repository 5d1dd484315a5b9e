import { omit } from 'es-toolkit/object/omit';
import { assign, setup, transition } from 'xstate';

import {
  COUNT_IN_MS,
  getStageEnd,
  getStageIndex,
  IDLE_TIMER,
  type Stage,
  type TimerPosition,
  type TimerState,
} from './timer-state';
import type { Instant } from '../time';

/** `tick` only reports the time. The machine has no clock: every event carries `now`. */
export type TimerEventType =
  'start' | 'countIn' | 'pause' | 'resume' | 'skip' | 'back' | 'cancel' | 'tick';

interface TimerEvent {
  type: TimerEventType;
  now: Instant;
}

interface TimerContext extends TimerPosition {
  stages: readonly Stage[];
}

function getCurrentStageEnd(context: TimerContext): Instant {
  const stage = context.stages[getStageIndex(context)];
  return stage ? getStageEnd(context, stage) : Infinity;
}

function getRunningElapsedMs(context: TimerContext, now: Instant): number {
  return Math.max(now - context.stageStartedAt, 0);
}

function completeStage(
  context: TimerContext,
  elapsedMs: number,
  endedAt: Instant,
): Partial<TimerContext> {
  return {
    completedStagesMs: [...context.completedStagesMs, elapsedMs],
    stageStartedAt: endedAt,
    pausedElapsedMs: 0,
  };
}

const IDLE_POSITION: TimerPosition = omit(IDLE_TIMER, ['status']);

const timerMachine = setup({
  types: { context: {} as TimerContext, events: {} as TimerEvent },
  guards: {
    isStageOver: ({ context, event }) => event.now >= getCurrentStageEnd(context),
    isEveryStageDone: ({ context }) => getStageIndex(context) >= context.stages.length,
    wasClockSetBack: ({ context, event }) => event.now < context.stageStartedAt - COUNT_IN_MS,
  },
  actions: {
    startFirstStage: assign(({ event }) => {
      const startedAt = event.now + (event.type === 'countIn' ? COUNT_IN_MS : 0);
      return { startedAt, stageStartedAt: startedAt };
    }),
    // The next stage starts at the planned end, so a late wake-up carries its overshoot forward.
    endStageOnTime: assign(({ context }) => {
      const endedAt = getCurrentStageEnd(context);
      return completeStage(context, endedAt - context.stageStartedAt, endedAt);
    }),
    endRunningStage: assign(({ context, event }) =>
      completeStage(context, getRunningElapsedMs(context, event.now), event.now),
    ),
    endPausedStage: assign(({ context, event }) =>
      completeStage(context, context.pausedElapsedMs, event.now),
    ),
    restartStage: assign(({ event }) => ({ stageStartedAt: event.now, pausedElapsedMs: 0 })),
    reopenPreviousStage: assign(({ context }) => ({
      completedStagesMs: context.completedStagesMs.slice(0, -1),
    })),
    pauseStage: assign(({ context, event }) => ({
      pausedElapsedMs: getRunningElapsedMs(context, event.now),
    })),
    resumeStage: assign(({ context, event }) => ({
      stageStartedAt: event.now - context.pausedElapsedMs,
    })),
    resetPosition: assign(() => IDLE_POSITION),
  },
}).createMachine({
  context: { ...IDLE_POSITION, stages: [] },
  initial: 'idle',
  states: {
    idle: {
      on: {
        start: { target: 'running', actions: 'startFirstStage' },
        countIn: { target: 'running', actions: 'startFirstStage' },
      },
    },
    running: {
      always: { guard: 'isStageOver', target: 'stageDone', actions: 'endStageOnTime' },
      on: {
        tick: { guard: 'wasClockSetBack', actions: 'restartStage' },
        pause: { target: 'paused', actions: 'pauseStage' },
        skip: { target: 'stageDone', actions: 'endRunningStage' },
        back: { actions: ['reopenPreviousStage', 'restartStage'] },
        cancel: { target: 'idle', actions: 'resetPosition' },
      },
    },
    paused: {
      always: { guard: 'isEveryStageDone', target: 'stageDone' },
      on: {
        resume: { target: 'running', actions: 'resumeStage' },
        skip: { actions: 'endPausedStage' },
        back: { actions: ['reopenPreviousStage', 'restartStage'] },
        cancel: { target: 'idle', actions: 'resetPosition' },
      },
    },
    stageDone: {
      always: [{ guard: 'isEveryStageDone', target: 'finished' }, { target: 'running' }],
    },
    finished: {},
  },
});

/**
 * The state after `event`, with every stage end missed before `event.now` applied first. The state
 * lives in the database and not in an actor, so a relaunch or a second tab continues from it.
 */
export function applyTimerEvent(
  stages: readonly Stage[],
  { status, ...position }: TimerState,
  event: TimerEvent,
): TimerState {
  const stored = timerMachine.resolveState({ value: status, context: { ...position, stages } });
  const [caughtUp] = transition(timerMachine, stored, { type: 'tick', now: event.now });
  const [{ value, context }] = transition(timerMachine, caughtUp, event);
  if (value === 'stageDone') throw new Error('The timer stopped in the transient state stageDone');
  return { status: value, ...omit(context, ['stages']) };
}
