import type { Instant } from '../time';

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
