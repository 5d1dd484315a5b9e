import { useServices, useSettings } from './contexts';
import { useLiveQuery } from './use-live-query';
import { usePagedQuery, type PagedRecords } from './use-paged-query';
import { useSingleWrite } from './use-write';
import { DRINKS } from '../content/drinks';
import {
  addRecommendation,
  observeRecommendation,
  observeRecommendationPages,
} from '../data/recommendations';
import type { Goal, Mood } from '../domain/drinks/questions';
import { getTimeOfDay, rankDrinks } from '../domain/drinks/recommend';
import type { Recommendation } from '../domain/drinks/schema';
import { PREFERENCE_NAMES } from '../domain/settings/preferences';

const RESULT_COUNT = 4;

export function useRecommendation(id: string): Recommendation | null | undefined {
  return useLiveQuery(observeRecommendation, id);
}

export function useRecommendationPages(): PagedRecords<Recommendation> {
  return usePagedQuery(observeRecommendationPages);
}

/** The returned function ranks the drinks, stores the result and resolves to its id if saved. */
export function useRecommendDrinks(): (mood: Mood, goal: Goal) => Promise<string | undefined> {
  const { clock } = useServices();
  const settings = useSettings();
  const runWrite = useSingleWrite();

  return async (mood, goal) => {
    const createdAt = clock.now();
    const answers = { mood, goal, timeOfDay: getTimeOfDay(createdAt) };
    const results = rankDrinks(DRINKS, answers, settings)
      .slice(0, RESULT_COUNT)
      .map(({ drink, score }) => ({ drinkId: drink.id, score }));
    const preferences = PREFERENCE_NAMES.filter((name) => settings[name]);
    const draft = {
      ...answers,
      createdAt,
      results,
      ...(preferences.length > 0 && { preferences }),
    };
    return (await runWrite((store) => addRecommendation(store, draft)))?.result;
  };
}
