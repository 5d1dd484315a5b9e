import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { CATALOGUE, getCatalogueArt } from '../../../content/catalogue';
import type { MyDrink } from '../../../domain/caffeine/schema';
import type { LoggableDrink } from '../../../domain/caffeine/usual-drinks';
import type { CatalogueItem } from '../../../domain/drinks/catalogue-schema';
import { searchByName } from '../../../domain/drinks/search';
import {
  getDefaultChoice,
  toLoggableDrink,
  type ServingChoice,
} from '../../../domain/drinks/servings';
import { formatMg, joinDetails } from '../../../domain/formatters';
import type { Navigation } from '../../../routes';
import { useMyDrinks } from '../../../state/my-drinks';
import { useFormatters } from '../../../state/use-formatters';
import { Button, IconButton } from '../../../ui/button';
import { DrinkArt } from '../../../ui/drink-art/drink-art';
import { EmptyState } from '../../../ui/empty-state';
import { Fill, Row } from '../../../ui/layout';
import { ListRow, type ListRowProps } from '../../../ui/list-row';
import { RecordList } from '../../../ui/record-list';
import { TextField } from '../../../ui/text-field';

export interface Selection {
  drink: LoggableDrink;
  /** Absent for a drink that is not from the catalogue. */
  choice?: ServingChoice;
}

export function toSelection(choice: ServingChoice): Selection {
  return { drink: toLoggableDrink(choice), choice };
}

interface DrinkPickerProps {
  onSelect: (selection: Selection) => void;
  onEnterCustom: (name: string) => void;
}

/** Searches the user's own drinks and the catalogue. */
export function DrinkPicker({ onSelect, onEnterCustom }: DrinkPickerProps): ReactNode {
  const myDrinks = useMyDrinks();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <>
      <TextField
        label="Search"
        placeholder="Latte, tea, cola…"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <RecordList
        records={
          myDrinks &&
          searchByName<MyDrink | CatalogueItem>([...myDrinks, ...CATALOGUE], deferredQuery)
        }
        scrollResetKey={deferredQuery}
        getKey={({ id }) => id}
        renderRow={(entry) => <PickerRow entry={entry} onSelect={onSelect} />}
        empty={
          <EmptyState
            icon={SearchX}
            title="No match"
            prompt="Try another word, or enter it yourself."
          >
            <Button label="Enter it myself" onPress={() => onEnterCustom(deferredQuery)} />
          </EmptyState>
        }
      />
    </>
  );
}

function PickerRow({
  entry,
  onSelect,
}: Pick<DrinkPickerProps, 'onSelect'> & { entry: MyDrink | CatalogueItem }): ReactNode {
  const navigation = useNavigation<Navigation>();
  if ('servings' in entry) {
    const selection = toSelection(getDefaultChoice(entry));
    return <DrinkRow drink={selection.drink} onPress={() => onSelect(selection)} />;
  }
  const { id, name, caffeineMg, volumeMl } = entry;
  const drink = { drinkId: null, name, caffeineMg, volumeMl };
  return (
    <Row gap="none">
      <Fill>
        <DrinkRow drink={drink} note="My drink" onPress={() => onSelect({ drink })} />
      </Fill>
      <IconButton
        label={`Edit ${name}`}
        icon={Pencil}
        variant="quiet"
        onPress={() => navigation.navigate('MyDrink', { myDrinkId: id })}
      />
    </Row>
  );
}

interface DrinkRowProps extends Pick<ListRowProps, 'onPress' | 'trailing'> {
  drink: LoggableDrink;
  note?: string;
}

export function DrinkRow({
  drink: { drinkId, name, caffeineMg, volumeMl },
  note,
  trailing = false,
  onPress,
}: DrinkRowProps): ReactNode {
  const { formatVolume } = useFormatters();
  return (
    <ListRow
      title={name}
      detail={joinDetails(formatMg(caffeineMg), volumeMl !== null && formatVolume(volumeMl), note)}
      leading={<DrinkArt art={getCatalogueArt(drinkId)} size={44} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
