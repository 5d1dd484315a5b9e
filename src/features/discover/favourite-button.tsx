import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';

import type { Drink } from '../../domain/drinks/drink-schema';
import { useFavourite } from '../../state/favourites';
import { IconButton } from '../../ui/button';

export function FavouriteButton({ drink }: { drink: Drink }): ReactNode {
  const { isFavourite, toggleFavourite } = useFavourite(drink.id);
  return (
    <IconButton
      label={`Favourite ${drink.name}`}
      // Phones read the first state and browsers the second.
      accessibilityState={{ selected: isFavourite }}
      aria-pressed={isFavourite}
      icon={Heart}
      isFilled={isFavourite}
      onPress={toggleFavourite}
    />
  );
}
