import { useServices } from './contexts';
import { useLogDrink } from './intakes';
import { useHaptics } from './use-haptics';
import { useLiveQuery } from './use-live-query';
import { getCatalogueArt } from '../content/catalogue';
import { findDrink } from '../content/drinks';
import { observeNewestFavourites } from '../data/favourites';
import { observeNewestIntakes } from '../data/intakes';
import {
  findUsualDrinks,
  USUAL_DRINK_SAMPLE_SIZE,
  type LoggableDrink,
} from '../domain/caffeine/usual-drinks';
import type { Art } from '../domain/drinks/drink-schema';

export function useUsualDrinks(): (LoggableDrink & { art: Art })[] | undefined {
  const intakes = useLiveQuery(observeNewestIntakes, USUAL_DRINK_SAMPLE_SIZE);
  const favourites = useLiveQuery(observeNewestFavourites, USUAL_DRINK_SAMPLE_SIZE);
  if (!intakes || !favourites) return undefined;

  const favouriteDrinks = favourites.flatMap(({ drinkId }) => {
    const drink = findDrink(drinkId);
    return drink ? [{ ...drink, drinkId }] : [];
  });
  return findUsualDrinks(intakes, favouriteDrinks).map((drink) => ({
    ...drink,
    art: getCatalogueArt(drink.drinkId),
  }));
}

/** The returned function logs `drink` as taken now and at once. */
export function useLogDrinkNow(): (drink: LoggableDrink) => Promise<boolean> {
  const { clock } = useServices();
  const haptics = useHaptics();
  const logDrink = useLogDrink();
  return ({ drinkId, name, caffeineMg, volumeMl }) => {
    haptics.playTick();
    return logDrink({ drinkId, name, caffeineMg, volumeMl, takenAt: clock.now(), sipMinutes: 0 });
  };
}
