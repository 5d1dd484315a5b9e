import { getCatalogueArt } from '../../src/content/catalogue';
import { DRINKS } from '../../src/content/drinks';
import { describeLayers } from '../../src/ui/drink-art/describe-layers';

describe('describeLayers', () => {
  test('lists the layers top first, each with its share of the volume', () => {
    expect(describeLayers(getCatalogueArt('flat-white'))).toMatchObject([
      { label: 'Milk foam', share: 1 / 16 },
      { label: 'Steamed milk', share: 9 / 16 },
      { label: 'Espresso', share: 6 / 16 },
    ]);
  });

  test.each(['label', 'color'] as const)('gives each layer of a drink a distinct %s', (field) => {
    const drinksWithDuplicates = DRINKS.filter(
      ({ art }) =>
        new Set(describeLayers(art).map((layer) => layer[field])).size < art.layers.length,
    );
    expect(drinksWithDuplicates).toEqual([]);
  });
});
