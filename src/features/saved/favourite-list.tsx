import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement, ReactNode } from 'react';

import { getCatalogueArt } from '../../content/catalogue';
import { findDrink } from '../../content/drinks';
import type { Favourite } from '../../domain/drinks/schema';
import { formatMg, joinDetails, UNLISTED_DRINK_LABEL } from '../../domain/formatters';
import type { Navigation } from '../../routes';
import { useFavouritePages } from '../../state/favourites';
import { useDeleteRecord } from '../../state/use-delete-record';
import { useFormatters } from '../../state/use-formatters';
import { Button } from '../../ui/button';
import { DrinkArt } from '../../ui/drink-art/drink-art';
import { EmptyState } from '../../ui/empty-state';
import { RecordList } from '../../ui/record-list';
import { SwipeRow } from '../../ui/swipe-row';

export function FavouriteList(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const pages = useFavouritePages();
  const deleteFavourite = useDeleteRecord('favourites', 'Favourite removed');
  const { formatVolume } = useFormatters();

  function renderRow({ drinkId }: Favourite): ReactElement {
    const drink = findDrink(drinkId);
    return (
      <SwipeRow
        recordId={drinkId}
        title={drink?.name ?? UNLISTED_DRINK_LABEL}
        detail={drink && joinDetails(formatMg(drink.caffeineMg), formatVolume(drink.volumeMl))}
        leading={<DrinkArt art={getCatalogueArt(drinkId)} size={52} />}
        onPress={() => navigation.navigate('Drink', { drinkId })}
        onDelete={deleteFavourite}
      />
    );
  }

  return (
    <RecordList
      {...pages}
      getKey={(favourite) => favourite.drinkId}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon={Heart}
          title="No favourites yet"
          prompt="Tap the heart on a drink to keep it here."
        >
          <Button label="Find a drink" onPress={() => navigation.navigate('Discover')} />
        </EmptyState>
      }
    />
  );
}
