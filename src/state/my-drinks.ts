import { useLiveQuery } from './use-live-query';
import { useSingleWrite } from './use-write';
import { observeMyDrink, observeMyDrinks, updateMyDrink } from '../data/my-drinks';
import type { MyDrink, Portion } from '../domain/caffeine/schema';

export function useMyDrinks(): MyDrink[] | undefined {
  return useLiveQuery(observeMyDrinks);
}

export function useMyDrink(id: string): MyDrink | null | undefined {
  return useLiveQuery(observeMyDrink, id);
}

export function useUpdateMyDrink(): (id: string, portion: Portion) => Promise<boolean> {
  const runWrite = useSingleWrite();
  return async (id, portion) =>
    (await runWrite((store) => updateMyDrink(store, id, portion))) !== null;
}
