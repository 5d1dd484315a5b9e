import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Art } from '../../domain/drinks/drink-schema';
import { describeLayers } from '../../ui/drink-art/describe-layers';
import { DrinkArt } from '../../ui/drink-art/drink-art';
import { Column, Row } from '../../ui/layout';
import { Caption } from '../../ui/text';

/** A large drawing of a drink, with a legend of its layers. */
export function DrinkFigure({ art }: { art: Art }): ReactNode {
  return (
    <Row gap="lg" justify="center" wraps>
      <DrinkArt art={art} size={156} />
      <Column gap="xs">
        {describeLayers(art).map(({ label, color }) => (
          <Row key={label} gap="sm">
            <View style={styles.swatch(color)} />
            <Caption>{label}</Caption>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  swatch: (backgroundColor: string) => ({
    backgroundColor,
    borderColor: theme.colors.outline,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    height: 14,
    width: 14,
  }),
}));
