import { AppState } from 'react-native';

import type { Clock } from '../domain/services';

export const clock: Clock = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => Number(setTimeout(callback, delayMs)),
  clearTimeout: (timerId) => clearTimeout(timerId),
  addResumeListener: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};

const IDLE_FALLBACK_DELAY_MS = 100;

export function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => {
    // Safari has no `requestIdleCallback`.
    if (typeof requestIdleCallback === 'function') requestIdleCallback(() => resolve());
    else setTimeout(resolve, IDLE_FALLBACK_DELAY_MS);
  });
}
