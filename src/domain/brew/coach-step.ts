import { round } from 'es-toolkit/math/round';

import type { Direction, Verdict } from './coach-diagnosis';

/** One parameter's value in one session, and the verdict on it. */
interface Observation {
  value: number | null;
  verdict: Verdict;
}

interface Step {
  size: number;
  /** Whether an earlier session needed the opposite direction. */
  isReversal: boolean;
}

/**
 * Sizes a move from `value` in `direction` by bisection. The bound is the newest of the `earlier`
 * observations (newest first) that has a different verdict.
 */
export function calculateStep(
  value: number | null,
  direction: Direction,
  earlier: readonly Observation[],
  initialSize: number,
): Step {
  const bound = earlier.find(({ verdict }) => verdict !== null && verdict !== direction);
  if (!bound) return { size: initialSize, isReversal: false };

  const isReversal = bound.verdict !== 0;
  const distance =
    value === null || bound.value === null ? 0 : round((bound.value - value) * direction, 2);
  // Bisection needs a known `bound.value` that lies in `direction`.
  if (distance <= 0) return { size: initialSize / 2, isReversal };
  return { size: Math.min(initialSize, isReversal ? distance / 2 : distance), isReversal };
}
