import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { findCatalogueItem } from '../../content/catalogue';
import { assessDrinkNow, isAdvisable } from '../../domain/caffeine/advice';
import type { Forecast } from '../../domain/caffeine/forecast';
import { describeSleepVerdict } from '../../domain/caffeine/sentences';
import type { Drink } from '../../domain/drinks/drink-schema';
import { findLighterChoices, toLoggableDrink } from '../../domain/drinks/servings';
import { formatMg, joinDetails } from '../../domain/formatters';
import type { Navigation } from '../../routes';
import { DrinkArt } from '../../ui/drink-art/drink-art';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';

interface FittingOffersProps {
  drink: Drink;
  /** Other drinks to offer, best first. */
  substitutes?: readonly Drink[];
  forecast: Forecast;
}

/** When `drink` is not advisable now: its smaller serving, its decaf, and the best other drink that is. */
export function FittingOffers({ drink, substitutes, forecast }: FittingOffersProps): ReactNode {
  const navigation = useNavigation<Navigation>();
  if (isAdvisable(forecast, drink.caffeineMg)) return null;

  const item = findCatalogueItem(drink.id);
  const lighterChoices = item
    ? findLighterChoices(item, (caffeineMg) => isAdvisable(forecast, caffeineMg))
    : [];
  const offers = lighterChoices.map((choice) => ({
    ...toLoggableDrink(choice),
    art: drink.art,
    openOffer: () =>
      navigation.navigate('AddIntake', {
        drinkId: drink.id,
        serving: String(choice.servingIndex),
        ...(choice.isDecaf && { decaf: 'true' }),
      }),
  }));
  const substitute = substitutes?.find(({ caffeineMg }) => isAdvisable(forecast, caffeineMg));
  if (substitute) {
    const drinkId = substitute.id;
    offers.unshift({
      ...substitute,
      drinkId,
      openOffer: () => navigation.push('Drink', { drinkId }),
    });
  }
  if (offers.length === 0) return null;

  return (
    <Notice icon={Moon} tone="success" title="Better for tonight">
      {offers.map(({ drinkId, name, caffeineMg, art, openOffer }) => (
        <ListRow
          key={`${drinkId} ${name}`}
          title={name}
          detail={joinDetails(
            caffeineMg > 0 && formatMg(caffeineMg),
            describeSleepVerdict(assessDrinkNow(forecast, caffeineMg).sleep),
          )}
          leading={<DrinkArt art={art} size={40} />}
          onPress={openOffer}
        />
      ))}
    </Notice>
  );
}
