import { map, type Observable } from 'rxjs';

import {
  observeNewest,
  observePages,
  observeQuery,
  observeRange,
  observeRecord,
  patchRecord,
  type Pages,
} from './records';
import type { Store } from './store';
import type { BrewSession } from '../domain/brew/session-schema';
import { MAX_INSTANT, type Instant } from '../domain/time';

const RECIPE_HISTORY_LENGTH = 20;

export function observeBrewSession(store: Store, id: string): Observable<BrewSession | null> {
  return observeRecord(store.database.brewSessions, id);
}

export function observeBrewSessionPages(
  store: Store,
  cursors: readonly Instant[],
): Observable<Pages<BrewSession>> {
  return observePages(store.database.brewSessions, cursors);
}

export function observeLatestSession(store: Store): Observable<BrewSession | null> {
  return observeNewest(store.database.brewSessions, 1).pipe(map(([session]) => session ?? null));
}

/** The recipe's most recent sessions that finished before `before`, newest first. */
export function observeRecipeHistory(
  store: Store,
  recipeId: string,
  before: Instant,
): Observable<BrewSession[]> {
  return observeQuery(store.database.brewSessions, {
    before,
    limit: RECIPE_HISTORY_LENGTH,
    filter: { recipeId },
  });
}

export function observeBeanSessions(store: Store, beanId: string): Observable<BrewSession[]> {
  return observeRange(store.database.brewSessions, 0, MAX_INSTANT, { beanId });
}

export function updateBrewSession(
  store: Store,
  id: string,
  changes: Partial<BrewSession>,
): Promise<void> {
  return patchRecord(store, store.database.brewSessions, id, changes);
}
