import { useHaptics } from './use-haptics';
import { useLiveQuery } from './use-live-query';
import { usePagedQuery, type PagedRecords } from './use-paged-query';
import { useSingleWrite } from './use-write';
import { observeFavourite, observeFavouritePages, setFavourite } from '../data/favourites';
import type { Favourite } from '../domain/drinks/schema';

export function useFavouritePages(): PagedRecords<Favourite> {
  return usePagedQuery(observeFavouritePages);
}

export function useFavourite(drinkId: string): {
  isFavourite: boolean;
  toggleFavourite: () => void;
} {
  const isFavourite = Boolean(useLiveQuery(observeFavourite, drinkId));
  const haptics = useHaptics();
  const runWrite = useSingleWrite();

  function toggleFavourite(): void {
    haptics.playTick();
    void runWrite((store) => setFavourite(store, drinkId, !isFavourite));
  }

  return { isFavourite, toggleFavourite };
}
