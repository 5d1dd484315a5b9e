import { clamp } from 'es-toolkit/math/clamp';

import type { BrewStep } from './recipe-schema';
import { MINUTE_MS, SECOND_MS, type Instant } from '../time';

export const COUNT_IN_MS = 3 * SECOND_MS;

const LONG_STAGE_MS = 20 * MINUTE_MS;

export type Stage = Pick<BrewStep, 'seconds' | 'waitsForTap'>;

/** The timer's position, in timestamps only, so it stays valid while the app is not running. */
export interface TimerPosition {
  /** Measured length of each completed stage. Its length is the index of the current stage. */
  completedStagesMs: number[];
  /** When the current stage started, shifted later by any pause. In the future during a count-in. */
  stageStartedAt: Instant;
  /** Elapsed time of the current stage at the pause. Read only while paused. */
  pausedElapsedMs: number;
  startedAt: Instant;
}

export interface TimerState extends TimerPosition {
  status: 'idle' | 'running' | 'paused' | 'finished';
}

export const IDLE_TIMER: TimerState = {
  status: 'idle',
  completedStagesMs: [],
  stageStartedAt: 0,
  pausedElapsedMs: 0,
  startedAt: 0,
};

export function getStageIndex(timer: TimerPosition): number {
  return timer.completedStagesMs.length;
}

/** A long stage lets the screen sleep. */
export function isLongStage(stage: Stage): boolean {
  return stage.seconds * SECOND_MS >= LONG_STAGE_MS;
}

/** A long stage that ends by itself, and so shows its end time. */
export function isSteep(stage: Stage): boolean {
  return isLongStage(stage) && !stage.waitsForTap;
}

/** `Infinity` for a stage that waits for a tap. */
function getStageLimitMs(stage: Stage): number {
  return stage.waitsForTap ? Infinity : stage.seconds * SECOND_MS;
}

/** When the running `stage` ends by itself; `Infinity` if it waits for a tap. */
export function getStageEnd(timer: TimerPosition, stage: Stage): Instant {
  return timer.stageStartedAt + getStageLimitMs(stage);
}

/** Never negative or longer than the stage, whatever the device's clock does. */
export function getStageElapsedMs(timer: TimerState, stage: Stage, now: Instant): number {
  const elapsedMs = timer.status === 'running' ? now - timer.stageStartedAt : timer.pausedElapsedMs;
  return clamp(elapsedMs, 0, getStageLimitMs(stage));
}

/** The seconds on the dial: counting up in a stage that waits for a tap, otherwise down. */
export function getDialSeconds(timer: TimerState, stage: Stage, now: Instant): number {
  const elapsedSeconds = Math.floor(getStageElapsedMs(timer, stage, now) / SECOND_MS);
  return stage.waitsForTap ? elapsedSeconds : stage.seconds - elapsedSeconds;
}

/** Whole seconds of count-in left, or 0 outside a count-in. */
export function getCountInSeconds(timer: TimerState, now: Instant): number {
  const remainingMs = timer.stageStartedAt - now;
  const isCountingIn =
    timer.status === 'running' &&
    getStageIndex(timer) === 0 &&
    remainingMs > 0 &&
    remainingMs <= COUNT_IN_MS;
  return isCountingIn ? Math.ceil(remainingMs / SECOND_MS) : 0;
}
