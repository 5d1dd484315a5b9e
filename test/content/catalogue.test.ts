import artPresets from '../../src/content/art-presets.json';
import { CATALOGUE, findCatalogueItem, getCatalogueArt } from '../../src/content/catalogue';
import { DRINKS, findDrink } from '../../src/content/drinks';
import { catalogueItemSchema } from '../../src/domain/drinks/catalogue-schema';
import { artSchema } from '../../src/domain/drinks/drink-schema';
import { searchByName } from '../../src/domain/drinks/search';

describe('catalogue.json', () => {
  test('matches the schema', () => {
    expect(catalogueItemSchema.array().parse(CATALOGUE)).toEqual(CATALOGUE);
  });

  test('has at least 120 items', () => {
    expect(CATALOGUE.length).toBeGreaterThanOrEqual(120);
  });

  test('has at least 300 servings', () => {
    expect(CATALOGUE.flatMap((item) => item.servings).length).toBeGreaterThanOrEqual(300);
  });

  test.each(['id', 'name'] as const)('has no duplicate %s', (field) => {
    expect(new Set(CATALOGUE.map((item) => item[field])).size).toBe(CATALOGUE.length);
  });

  test('has no duplicate serving label within an item', () => {
    const itemsWithDuplicates = CATALOGUE.filter(
      ({ servings }) => new Set(servings.map((serving) => serving.label)).size < servings.length,
    );
    expect(itemsWithDuplicates).toEqual([]);
  });

  test('lists servings in ascending order of caffeine', () => {
    for (const { servings } of CATALOGUE) {
      expect(servings).toEqual([...servings].sort((a, b) => a.caffeineMg - b.caffeineMg));
    }
  });

  test('has a serving at every defaultServingIndex', () => {
    expect(CATALOGUE.filter((item) => !item.servings[item.defaultServingIndex])).toEqual([]);
  });

  test.each(DRINKS)(
    'has the curated $id as a default serving',
    ({ id, caffeineMg, volumeMl, basis }) => {
      const item = findCatalogueItem(id);
      expect(item?.servings[item.defaultServingIndex]).toMatchObject({
        caffeineMg,
        volumeMl,
        basis,
      });
    },
  );

  test.each([
    ['coffee', 'filter-coffee'],
    ['tea', 'breakfast-tea'],
    ['coke', 'cola'],
    ['diet coke', 'diet-cola'],
    ['cafetiere', 'french-press'],
    ['ca phe sua da', 'vietnamese-iced-coffee'],
    ['hojicha', 'hojicha'],
    ['McDonald’s', 'mcdonalds'],
  ])('a search for "%s" puts %s first', (query, expectedId) => {
    expect(searchByName(CATALOGUE, query)[0]?.id).toBe(expectedId);
  });
});

describe('art-presets.json', () => {
  test('matches the schema', () => {
    const presets = Object.values(artPresets);
    expect(artSchema.array().parse(presets)).toEqual(presets);
  });

  test('has exactly the artIds that are not ids of curated drinks', () => {
    const presetIds = CATALOGUE.map((item) => item.artId).filter((artId) => !findDrink(artId));
    expect(new Set(Object.keys(artPresets))).toEqual(new Set(presetIds));
  });
});

describe('getCatalogueArt', () => {
  test("returns a curated drink's own drawing", () => {
    expect(getCatalogueArt('cortado')).toBe(findDrink('cortado')?.art);
  });

  test('returns the preset of an item that is not curated', () => {
    expect(getCatalogueArt('cola').vessel).toBe('can');
  });

  test.each([null, 'removed-drink'])('returns a plain mug for the id %s', (id) => {
    expect(getCatalogueArt(id)).toMatchObject({ vessel: 'mug', decorations: [] });
  });
});
