import type { Observable } from 'rxjs';

import { saveRecord } from './editing';
import { findRecord, observeRange, observeRecord, removeRecord } from './records';
import type { Store } from './store';
import type { ActiveBrew } from '../domain/brew/active-brew';
import { createSession } from '../domain/brew/session';
import type { TimerState } from '../domain/brew/timer-state';
import type { Draft } from '../domain/record-schema';
import { MAX_INSTANT } from '../domain/time';

export function observeActiveBrews(store: Store): Observable<ActiveBrew[]> {
  return observeRange(store.database.activeBrews, 0, MAX_INSTANT);
}

export function observeActiveBrew(store: Store, id: string): Observable<ActiveBrew | null> {
  return observeRecord(store.database.activeBrews, id);
}

/** Resolves to the new brew's id. */
export function addActiveBrew(store: Store, draft: Draft<ActiveBrew>): Promise<string> {
  return saveRecord(store, store.database.activeBrews, undefined, draft);
}

export function removeActiveBrew(store: Store, id: string): Promise<void> {
  return removeRecord(store.database.activeBrews, id);
}

async function saveSession({ database }: Store, brew: ActiveBrew): Promise<void> {
  const { beanId } = brew.parameters;
  const bean = beanId === null ? null : await findRecord(database.beans, beanId);
  await database.brewSessions.insertIfNotExists(createSession(brew, bean));
}

/**
 * Replaces the stored timer with `getNextTimer(brew)`. On finishing, the session is saved first:
 * if the app dies between the two writes, the brew finishes again and finds its session there.
 */
export async function updateTimer(
  store: Store,
  id: string,
  getNextTimer: (brew: ActiveBrew) => TimerState,
): Promise<void> {
  const document = await store.database.activeBrews.findOne(id).exec();
  await document?.incrementalModify(async (brew) => {
    const nextBrew = { ...brew, timer: getNextTimer(brew), updatedAt: store.clock.now() };
    const isFinishing = nextBrew.timer.status === 'finished' && brew.timer.status !== 'finished';
    if (isFinishing) await saveSession(store, nextBrew);
    return nextBrew;
  });
}
