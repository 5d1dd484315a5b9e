import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';

import { SavedList } from './saved-list';
import { getCatalogueArt } from '../../content/catalogue';
import { findDrink } from '../../content/drinks';
import type { Favourite } from '../../domain/drinks/schema';
import { formatMg, joinDetails, UNLISTED_DRINK_LABEL } from '../../domain/formatters';
import type { Navigation } from '../../routes';
import { useFavouritePages } from '../../state/favourites';
import { useDeleteRecord } from '../../state/use-delete-record';
import { useFormatters } from '../../state/use-formatters';
import { DrinkArt } from '../../ui/drink-art/drink-art';
import type { ListRowProps } from '../../ui/list-row';

export function FavouriteList(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const pages = useFavouritePages();
  const deleteFavourite = useDeleteRecord('favourites', 'Favourite removed');
  const { formatVolume } = useFormatters();

  function describeRow({ drinkId }: Favourite): ListRowProps {
    const drink = findDrink(drinkId);
    return {
      title: drink?.name ?? UNLISTED_DRINK_LABEL,
      detail: drink && joinDetails(formatMg(drink.caffeineMg), formatVolume(drink.volumeMl)),
      leading: <DrinkArt art={getCatalogueArt(drinkId)} size={52} />,
      onPress: () => navigation.navigate('Drink', { drinkId }),
    };
  }

  return (
    <SavedList
      pages={pages}
      getKey={({ drinkId }) => drinkId}
      describeRow={describeRow}
      onDelete={deleteFavourite}
      empty={{
        icon: Heart,
        title: 'No favourites yet',
        prompt: 'Tap the heart on a drink to keep it here.',
        buttonLabel: 'Find a drink',
        tabName: 'Discover',
      }}
    />
  );
}
