import type { Observable } from 'rxjs';

import { observeNewest, observeRecord, patchRecord, stampRecord } from './records';
import type { Store } from './store';
import type { MyDrink, Portion } from '../domain/caffeine/schema';

/** The picker searches these in memory, together with the catalogue. */
const MAX_LISTED_DRINKS = 1000;

export function observeMyDrinks(store: Store): Observable<MyDrink[]> {
  return observeNewest(store.database.myDrinks, MAX_LISTED_DRINKS);
}

export function observeMyDrink(store: Store, id: string): Observable<MyDrink | null> {
  return observeRecord(store.database.myDrinks, id);
}

export function updateMyDrink(store: Store, id: string, portion: Portion): Promise<void> {
  return patchRecord(store, store.database.myDrinks, id, portion);
}

/** Does nothing if an identical drink is stored, so a retried save makes one record. */
export async function addMyDrink(
  store: Store,
  { name, caffeineMg, volumeMl }: Portion,
): Promise<void> {
  const portion = { name, caffeineMg, volumeMl };
  const duplicate = await store.database.myDrinks.findOne({ selector: portion }).exec();
  if (!duplicate) await store.database.myDrinks.insert(stampRecord(store, portion));
}
