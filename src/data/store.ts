import { createRxDatabase, type RxDatabase } from 'rxdb';

import { COLLECTION_DEFINITIONS, type Collections } from './collections';
import type { Services } from '../domain/services';

/** The open database, with the services that stamp ids and timestamps on its records. */
export interface Store extends Pick<Services, 'clock' | 'createId'> {
  database: RxDatabase<Collections>;
}

export async function openStore({
  clock,
  createId,
  openStorage,
}: Pick<Services, 'clock' | 'createId' | 'openStorage'>): Promise<Store> {
  const database = await createRxDatabase<Collections>({
    name: 'coffee',
    ...(await openStorage()),
  });
  await database.addCollections(COLLECTION_DEFINITIONS);
  return { database, clock, createId };
}

export async function closeStore(store: Store): Promise<void> {
  await store.database.close();
}
