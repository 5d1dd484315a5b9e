import type { Observable } from 'rxjs';

import { observeNewest, observePages, observeRecord, removeRecord, type Pages } from './records';
import type { Store } from './store';
import type { Favourite } from '../domain/drinks/schema';
import type { Instant } from '../domain/time';

export function observeFavourite(store: Store, drinkId: string): Observable<Favourite | null> {
  return observeRecord(store.database.favourites, drinkId);
}

export function observeNewestFavourites(store: Store, limit: number): Observable<Favourite[]> {
  return observeNewest(store.database.favourites, limit);
}

export function observeFavouritePages(
  store: Store,
  cursors: readonly Instant[],
): Observable<Pages<Favourite>> {
  return observePages(store.database.favourites, cursors);
}

export async function setFavourite(
  store: Store,
  drinkId: string,
  isFavourite: boolean,
): Promise<void> {
  const { favourites } = store.database;
  if (isFavourite) {
    await favourites.insertIfNotExists({
      id: store.createId(),
      drinkId,
      createdAt: store.clock.now(),
    });
  } else {
    await removeRecord(favourites, drinkId);
  }
}
