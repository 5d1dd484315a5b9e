import { searchByName } from '../../src/domain/drinks/search';

const ITEMS = [
  { name: 'Matcha latte', aliases: ['green tea latte'] },
  { name: 'Iced latte' },
  { name: 'Latte' },
  { name: 'Café au lait' },
  { name: 'French press', aliases: ['cafetière', 'plunger'] },
  { name: 'Green tea' },
  { name: 'Irn-Bru' },
];

function searchNames(query: string): string[] {
  return searchByName(ITEMS, query).map((item) => item.name);
}

describe('searchByName', () => {
  test.each(['', '   '])('returns every item in order for the blank query "%s"', (query) => {
    expect(searchByName(ITEMS, query)).toEqual(ITEMS);
  });

  test('ignores case', () => {
    expect(searchNames('FRENCH')).toEqual(['French press']);
  });

  test('ignores accents in a name', () => {
    expect(searchNames('cafe au')).toEqual(['Café au lait']);
  });

  test('ignores accents in the query', () => {
    expect(searchNames('iced latté')).toEqual(['Iced latte']);
  });

  test('ignores word order', () => {
    expect(searchNames('latte iced')).toEqual(['Iced latte']);
  });

  test.each([
    ['irn bru', 'Irn-Bru'],
    ['french-press', 'French press'],
  ])('treats hyphens and spaces alike in "%s"', (query, expected) => {
    expect(searchNames(query)).toEqual([expected]);
  });

  test('matches an alias', () => {
    expect(searchNames('plunger')).toEqual(['French press']);
  });

  test('puts an exact name first', () => {
    expect(searchNames('green tea')).toEqual(['Green tea', 'Matcha latte']);
  });

  test('keeps the input order of equal matches', () => {
    expect(searchNames('latte')).toEqual(['Latte', 'Matcha latte', 'Iced latte']);
  });

  test('returns nothing if one word has no match', () => {
    expect(searchNames('iced soup')).toEqual([]);
  });
});
