import { useLiveQuery } from './use-live-query';
import { usePagedQuery, type PagedRecords } from './use-paged-query';
import { useWrite } from './use-write';
import {
  observeBeanSessions,
  observeBrewSession,
  observeBrewSessionPages,
  observeLatestSession,
  observeRecipeHistory,
  updateBrewSession,
} from '../data/brew-sessions';
import type { BrewSession } from '../domain/brew/session-schema';
import { MAX_INSTANT, type Instant } from '../domain/time';

export function useBrewSession(id: string): BrewSession | null | undefined {
  return useLiveQuery(observeBrewSession, id);
}

export function useBrewSessionPages(): PagedRecords<BrewSession> {
  return usePagedQuery(observeBrewSessionPages);
}

export function useLatestSession(): BrewSession | null | undefined {
  return useLiveQuery(observeLatestSession);
}

export function useRecipeHistory(
  recipeId: string,
  before: Instant = MAX_INSTANT,
): BrewSession[] | undefined {
  return useLiveQuery(observeRecipeHistory, recipeId, before);
}

export function useBeanSessions(beanId: string): BrewSession[] | undefined {
  return useLiveQuery(observeBeanSessions, beanId);
}

export function useUpdateSession(id: string): (changes: Partial<BrewSession>) => Promise<boolean> {
  const runWrite = useWrite();
  return async (changes) =>
    (await runWrite((store) => updateBrewSession(store, id, changes))) !== null;
}
