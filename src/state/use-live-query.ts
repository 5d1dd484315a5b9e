import { use, useEffect, useEffectEvent, useState } from 'react';
import type { Observable } from 'rxjs';

import { StoreContext } from './contexts';
import type { Store } from '../data/store';

/**
 * The latest value of `observe(store, ...args)`, or `undefined` before the first. When `args`
 * change, the previous value stays until the new one arrives. A failed read throws during render.
 */
export function useLiveQuery<T, Args extends unknown[]>(
  observe: (store: Store, ...args: Args) => Observable<T>,
  ...args: Args
): T | undefined {
  const store = use(StoreContext);
  const [result, setResult] = useState<{ value?: T; error?: unknown }>({});
  const createObservable = useEffectEvent((openStore: Store) => observe(openStore, ...args));
  const serializedArgs = JSON.stringify(args);

  useEffect(() => {
    if (!store) return;
    const subscription = createObservable(store).subscribe({
      next: (value) => setResult({ value }),
      error: (error: unknown) => setResult({ error }),
    });
    return () => subscription.unsubscribe();
  }, [store, observe, serializedArgs]);

  if (result.error) throw result.error;
  return result.value;
}
