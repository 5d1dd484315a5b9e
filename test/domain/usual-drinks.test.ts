import { findUsualDrinks } from '../../src/domain/caffeine/usual-drinks';

function buildDrinks(...names) {
  return names.map((name) => ({ drinkId: null, name, caffeineMg: 80, volumeMl: null }));
}

test('a habit ranks above a more recent one-off', () => {
  expect(findUsualDrinks(buildDrinks('Cola', 'Latte', 'Latte'), [])).toEqual(
    buildDrinks('Latte', 'Cola'),
  );
});

test('a favourite is usual before it was ever logged', () => {
  expect(findUsualDrinks([], buildDrinks('Mocha'))).toEqual(buildDrinks('Mocha'));
});

test('a name logged with several amounts appears once, with its most habitual amount', () => {
  const [latte] = buildDrinks('Latte');
  expect(findUsualDrinks([{ ...latte, caffeineMg: 200 }, latte, latte], [])).toEqual([latte]);
});
