import type { Files } from './files';
import type { StorageBackend } from './storage';
import type { Instant } from './time';

/** Tells the time and schedules callbacks. It also satisfies XState's `clock` option. */
export interface Clock {
  now(): Instant;
  setTimeout(callback: () => void, delayMs: number): number;
  clearTimeout(timerId: number): void;
  /**
   * Calls `listener` when the app returns to the foreground, because timers do not run while it
   * is suspended. Returns the function that removes the listener.
   */
  addResumeListener(listener: () => void): () => void;
}

export interface Haptics {
  playTick(): void;
  playBuzz(): void;
}

/** Everything through which the app touches the device. `createApp` receives one of these. */
export interface Services {
  clock: Clock;
  files: Files;
  haptics: Haptics;
  createId(): string;
  openStorage(): Promise<StorageBackend>;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
  playChime(): void;
  uses24HourClock(): boolean;
  waitUntilIdle(): Promise<void>;
}
