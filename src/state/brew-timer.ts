import { useServices } from './contexts';
import { useTick } from './use-now';
import { useWrite } from './use-write';
import { updateTimer } from '../data/active-brews';
import type { ActiveBrew } from '../domain/brew/active-brew';
import { applyTimerEvent, type TimerEventType } from '../domain/brew/timer-machine';
import type { TimerState } from '../domain/brew/timer-state';
import { SECOND_MS, type Instant } from '../domain/time';

/**
 * `brew`'s timer as of the latest tick. It is derived from the stored one and the clock, so
 * stages keep advancing even if storing a transition fails.
 */
export function useLiveTimer(
  brew: ActiveBrew,
  { intervalMs = SECOND_MS, isEnabled = true }: { intervalMs?: number; isEnabled?: boolean },
): { timer: TimerState; now: Instant } {
  const now = useTick({
    intervalMs,
    origin: brew.timer.stageStartedAt,
    isEnabled: isEnabled && brew.timer.status === 'running',
  });
  return { timer: applyTimerEvent(brew.recipe.steps, brew.timer, { type: 'tick', now }), now };
}

export function useSendTimerEvent(brewId: string): (type: TimerEventType) => Promise<boolean> {
  const { clock } = useServices();
  const runWrite = useWrite();
  return async (type) => {
    const event = { type, now: clock.now() };
    const outcome = await runWrite((store) =>
      updateTimer(store, brewId, ({ recipe, timer }) =>
        applyTimerEvent(recipe.steps, timer, event),
      ),
    );
    return outcome !== null;
  };
}
