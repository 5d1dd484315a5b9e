import drinksJson from './drinks.json';
import type { Drink } from '../domain/drinks/drink-schema';

/** The drinks that the picker recommends. A test validates the JSON against `drinkSchema`. */
export const DRINKS = drinksJson as readonly Drink[];

const DRINKS_BY_ID = new Map(DRINKS.map((drink) => [drink.id, drink]));

export function findDrink(id: string): Drink | undefined {
  return DRINKS_BY_ID.get(id);
}
