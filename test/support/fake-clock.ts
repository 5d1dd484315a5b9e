import type { Clock } from '../../src/domain/services';

/** A clock that moves only when a test moves it. `start` without an offset is local time. */
export class FakeClock implements Clock {
  #now: number;
  #nextTimerId = 1;
  #timers = new Map<number, { dueAt: number; callback: () => void }>();
  #resumeListeners = new Set<() => void>();

  constructor(start: string | number = '2027-01-12T14:00') {
    this.#now = new Date(start).getTime();
  }

  now() {
    return this.#now;
  }

  setTimeout(callback: () => void, delayMs: number) {
    this.#timers.set(this.#nextTimerId, { dueAt: this.#now + delayMs, callback });
    return this.#nextTimerId++;
  }

  clearTimeout(timerId: number) {
    this.#timers.delete(timerId);
  }

  addResumeListener = (listener: () => void) => {
    this.#resumeListeners.add(listener);
    return () => void this.#resumeListeners.delete(listener);
  };

  /** Time passes in the foreground: each timer fires at its due time. */
  advanceBy(durationMs: number) {
    const endAt = this.#now + durationMs;
    for (let next = this.#findDueTimer(endAt); next; next = this.#findDueTimer(endAt)) {
      const [timerId, timer] = next;
      this.#timers.delete(timerId);
      this.#now = Math.max(this.#now, timer.dueAt);
      timer.callback();
    }
    this.#now = endAt;
  }

  /**
   * Time passes while the app is suspended: timers stand still, then the app resumes. A negative
   * `durationMs` models a user who sets the device's clock back.
   */
  suspendFor(durationMs: number) {
    this.#now += durationMs;
    for (const timer of this.#timers.values()) timer.dueAt += durationMs;
    for (const listener of [...this.#resumeListeners]) listener();
  }

  #findDueTimer(endAt: number) {
    return [...this.#timers]
      .filter(([, timer]) => timer.dueAt <= endAt)
      .sort(([, first], [, second]) => first.dueAt - second.dueAt)[0];
  }
}
