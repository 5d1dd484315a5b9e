import { omit } from 'es-toolkit/object/omit';
import { map, type Observable } from 'rxjs';

import { observeRecord, patchRecord } from './records';
import type { Store } from './store';
import { DEFAULT_SETTINGS } from '../domain/settings/defaults';
import type { Settings } from '../domain/settings/schema';

const SETTINGS_ID = 'settings';

export function observeSettings(store: Store): Observable<Settings> {
  return observeRecord(store.database.settings, SETTINGS_ID).pipe(
    map((record) => (record ? omit(record, ['id']) : DEFAULT_SETTINGS)),
  );
}

/** Stores a change made by the user and sets `updatedAt`. */
export async function updateSettings(store: Store, changes: Partial<Settings>): Promise<void> {
  await store.database.settings.insertIfNotExists({ ...DEFAULT_SETTINGS, id: SETTINGS_ID });
  await patchRecord(store, store.database.settings, SETTINGS_ID, changes);
}

/** Stores `values` exactly as given: `updatedAt` changes only if it is among them. */
export async function writeSettings(store: Store, values: Partial<Settings>): Promise<void> {
  const { settings } = store.database;
  const document = await settings.insertIfNotExists({ ...DEFAULT_SETTINGS, id: SETTINGS_ID });
  await document.incrementalPatch(values);
}
