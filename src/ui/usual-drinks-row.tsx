import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DrinkArt } from './drink-art/drink-art';
import { Column } from './layout';
import { Caption, Text } from './text';
import { Touchable } from './touchable';
import type { LoggableDrink } from '../domain/caffeine/usual-drinks';
import type { Art } from '../domain/drinks/drink-schema';
import { formatMg } from '../domain/formatters';

interface UsualDrinksRowProps {
  drinks: readonly (LoggableDrink & { art: Art })[];
  onLog: (drink: LoggableDrink) => void;
}

export function UsualDrinksRow({ drinks, onLog }: UsualDrinksRowProps): ReactNode {
  return (
    <ScrollView
      horizontal
      contentContainerStyle={styles.row}
      showsHorizontalScrollIndicator={false}
    >
      {drinks.map((drink) => (
        <Touchable
          key={drink.name}
          aria-label={`Log ${drink.name}`}
          ignoresDoubleTap
          onPress={() => onLog(drink)}
          style={styles.button}
        >
          <DrinkArt art={drink.art} size={40} />
          <Column gap="none">
            <Text preset="captionBold">{drink.name}</Text>
            <Caption>+{formatMg(drink.caffeineMg)}</Caption>
          </Column>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: theme.space.sm },
  button: {
    alignItems: 'center',
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.divider,
    borderRadius: theme.radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: theme.space.sm,
    paddingLeft: theme.space.sm,
    paddingRight: theme.space.md,
    paddingVertical: theme.space.xs,
  },
}));
