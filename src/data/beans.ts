import type { Observable } from 'rxjs';

import { saveRecord } from './editing';
import { observePages, observeRecord, type Pages } from './records';
import type { Store } from './store';
import type { Bean } from '../domain/brew/session-schema';
import type { Draft } from '../domain/record-schema';
import type { Instant } from '../domain/time';

export function observeBean(store: Store, id: string | null): Observable<Bean | null> {
  return observeRecord(store.database.beans, id);
}

export function observeBeanPages(
  store: Store,
  cursors: readonly Instant[],
): Observable<Pages<Bean>> {
  return observePages(store.database.beans, cursors);
}

export function saveBean(
  store: Store,
  id: string | undefined,
  draft: Draft<Bean>,
): Promise<string> {
  return saveRecord(store, store.database.beans, id, draft);
}
