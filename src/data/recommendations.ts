import type { Observable } from 'rxjs';

import { observePages, observeRecord, type Pages } from './records';
import type { Store } from './store';
import type { Recommendation } from '../domain/drinks/schema';
import type { Instant } from '../domain/time';

export function observeRecommendation(store: Store, id: string): Observable<Recommendation | null> {
  return observeRecord(store.database.recommendations, id);
}

export function observeRecommendationPages(
  store: Store,
  cursors: readonly Instant[],
): Observable<Pages<Recommendation>> {
  return observePages(store.database.recommendations, cursors);
}

/** Resolves to the new record's id. */
export async function addRecommendation(
  store: Store,
  draft: Omit<Recommendation, 'id'>,
): Promise<string> {
  const id = store.createId();
  await store.database.recommendations.insert({ ...draft, id });
  return id;
}
