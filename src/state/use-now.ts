import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './contexts';
import { getDayStart, MINUTE_MS, type Instant } from '../domain/time';

interface TickOptions {
  intervalMs: number;
  /** Ticks fall on whole intervals from this instant. */
  origin: Instant;
  isEnabled: boolean;
}

/** The time of the latest tick. While enabled, the caller renders again on each tick and on resume. */
export function useTick({ intervalMs, origin, isEnabled }: TickOptions): Instant {
  const { clock } = useServices();

  const getLatestTick = useCallback(
    () => origin + Math.floor((clock.now() - origin) / intervalMs) * intervalMs,
    [clock, intervalMs, origin],
  );

  const subscribe = useCallback(
    (notify: () => void) => {
      if (!isEnabled) return () => {};
      let timerId = 0;
      function handleTick(): void {
        clock.clearTimeout(timerId);
        timerId = clock.setTimeout(handleTick, getLatestTick() + intervalMs - clock.now());
        notify();
      }
      handleTick();
      const removeResumeListener = clock.addResumeListener(handleTick);
      return () => {
        clock.clearTimeout(timerId);
        removeResumeListener();
      };
    },
    [clock, getLatestTick, intervalMs, isEnabled],
  );

  return useSyncExternalStore(subscribe, getLatestTick);
}

/** The current minute. It ticks only while the calling screen is visible. */
export function useNow(): Instant {
  return useTick({ intervalMs: MINUTE_MS, origin: 0, isEnabled: useIsFocused() });
}

/** The start of the current local day. */
export function useToday(): Instant {
  return getDayStart(useNow());
}
