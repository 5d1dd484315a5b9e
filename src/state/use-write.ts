import { use, useRef } from 'react';

import { StoreContext, useServices } from './contexts';
import { useFeedback } from './feedback';
import type { Store } from '../data/store';
import { DOUBLE_TAP_WINDOW_MS } from '../domain/double-tap';

interface UndoOffer<T> {
  message: string;
  undo: (store: Store, result: T) => Promise<unknown>;
}

/** Resolves to the write's result, or to `null` if nothing was written. */
type RunWrite = <T>(
  write: (store: Store) => Promise<T>,
  undoOffer?: UndoOffer<T>,
) => Promise<{ result: T } | null>;

/** Every write goes through this: a failure shows the toast and never rejects. */
export function useWrite(): RunWrite {
  const store = use(StoreContext);
  const { showToast } = useFeedback();

  async function attemptWrite<T>(
    write: (store: Store) => Promise<T>,
  ): Promise<{ result: T } | null> {
    if (!store) throw new Error('A write was attempted before the store opened');
    try {
      return { result: await write(store) };
    } catch (error) {
      console.warn('Storage write failed', error);
      showToast({ message: "Couldn't save, try again" });
      return null;
    }
  }

  function offerUndo(message: string, undo: (store: Store) => Promise<unknown>): void {
    showToast({ message, onUndo: () => void attemptWrite(undo) });
  }

  return async (write, undoOffer) => {
    const outcome = await attemptWrite(write);
    if (outcome && undoOffer)
      offerUndo(undoOffer.message, (openStore) => undoOffer.undo(openStore, outcome.result));
    return outcome;
  };
}

/** `useWrite` for a control that creates or removes a record: a double tap writes once. */
export function useSingleWrite(): RunWrite {
  const { clock } = useServices();
  const runWrite = useWrite();
  const isLocked = useRef(false);

  function releaseLock(): void {
    isLocked.current = false;
  }

  return async (write, undoOffer) => {
    if (isLocked.current) return null;
    isLocked.current = true;
    const outcome = await runWrite(write, undoOffer);
    if (outcome) clock.setTimeout(releaseLock, DOUBLE_TAP_WINDOW_MS);
    else releaseLock();
    return outcome;
  };
}
