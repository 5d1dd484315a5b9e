import type { Clock } from '../services';

export const BATCH_SIZE = 500;

/** How long a task may occupy the JavaScript thread before it yields to the event loop. */
const TIME_SLICE_MS = 30;

/** Receives the completed `fraction` of a task, from 0 to 1. Awaiting it lets the screen update. */
export type ProgressReporter = (fraction: number) => Promise<void>;

/** Calls `onProgress` and yields to the event loop, at most once per `TIME_SLICE_MS`. */
export function createProgressReporter(
  clock: Clock,
  onProgress: (fraction: number) => void,
): ProgressReporter {
  let sliceStartedAt = clock.now();
  return async (fraction) => {
    // The difference is negative after the device's clock was set back.
    if (Math.abs(clock.now() - sliceStartedAt) < TIME_SLICE_MS) return;
    onProgress(fraction);
    await new Promise<void>((resolve) => clock.setTimeout(resolve, 0));
    sliceStartedAt = clock.now();
  };
}

/** A reporter for a subtask that spans the fractions `start` to `end` of its parent task. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Calls `visitItem` for each of `items`, reporting progress after every `BATCH_SIZE` of them. */
export async function visitInBatches<T>(
  items: readonly T[],
  reportProgress: ProgressReporter,
  visitItem: (item: T, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE);
    batch.forEach((item, offset) => visitItem(item, start + offset));
    await reportProgress((start + batch.length) / items.length);
  }
}
