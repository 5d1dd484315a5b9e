import type { Observable } from 'rxjs';

import {
  observeNewest,
  observePages,
  observeRange,
  observeRecord,
  patchRecord,
  removeRecord,
  stampRecord,
  type Pages,
} from './records';
import type { Store } from './store';
import type { Intake } from '../domain/caffeine/schema';
import type { Draft } from '../domain/record-schema';
import type { Instant } from '../domain/time';

export function observeIntake(store: Store, id: string): Observable<Intake | null> {
  return observeRecord(store.database.intakes, id);
}

export function observeIntakesBetween(
  store: Store,
  from: Instant,
  before: Instant,
): Observable<Intake[]> {
  return observeRange(store.database.intakes, from, before);
}

export function observeNewestIntakes(store: Store, limit: number): Observable<Intake[]> {
  return observeNewest(store.database.intakes, limit);
}

export function observeIntakePages(
  store: Store,
  cursors: readonly Instant[],
): Observable<Pages<Intake>> {
  return observePages(store.database.intakes, cursors);
}

export async function addIntake(store: Store, draft: Draft<Intake>): Promise<Intake> {
  const intake = stampRecord(store, draft);
  await store.database.intakes.insert(intake);
  return intake;
}

export function updateIntake(store: Store, id: string, changes: Draft<Intake>): Promise<void> {
  return patchRecord(store, store.database.intakes, id, changes);
}

export function removeIntake(store: Store, { id }: Intake): Promise<void> {
  return removeRecord(store.database.intakes, id);
}
