import { useEffect, useEffectEvent, useState } from 'react';
import type { Observable } from 'rxjs';

import { useStore } from './contexts';
import type { Store } from '../data/store';

/**
 * The latest value of `observe(store, ...args)`, or `undefined` before the first. When `args`
 * change, the previous value stays until the new one arrives. A failed read throws during render.
 */
export function useLiveQuery<T, Args extends unknown[]>(
  observe: (store: Store, ...args: Args) => Observable<T>,
  ...args: Args
): T | undefined {
  const store = useStore();
  const [result, setResult] = useState<{ value?: T; error?: unknown }>({});
  const createObservable = useEffectEvent(() => observe(store, ...args));
  const serializedArgs = JSON.stringify(args);

  useEffect(() => {
    const subscription = createObservable().subscribe({
      next: (value) => setResult({ value }),
      error: (error: unknown) => setResult({ error }),
    });
    return () => subscription.unsubscribe();
  }, [store, observe, serializedArgs]);

  if (result.error) throw result.error;
  return result.value;
}
