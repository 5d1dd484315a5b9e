import { useState } from 'react';
import type { Observable } from 'rxjs';

import { useLiveQuery } from './use-live-query';
import type { Pages } from '../data/records';
import type { Store } from '../data/store';
import type { Instant } from '../domain/time';

export interface PagedRecords<T> {
  /** `undefined` until the first page has loaded. */
  records: T[] | undefined;
  loadMore: () => void;
}

export function usePagedQuery<T>(
  observe: (store: Store, cursors: readonly Instant[]) => Observable<Pages<T>>,
): PagedRecords<T> {
  const [cursors, setCursors] = useState<readonly Instant[]>([]);
  const pages = useLiveQuery(observe, cursors);
  const nextCursor = pages?.nextCursor ?? null;

  function loadMore(): void {
    if (nextCursor !== null && !cursors.includes(nextCursor)) setCursors([...cursors, nextCursor]);
  }

  return { records: pages?.records, loadMore };
}
