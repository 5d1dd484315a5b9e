import { useLiveQuery } from './use-live-query';
import { useWrite } from './use-write';
import { observeActiveBrew, observeActiveBrews, removeActiveBrew } from '../data/active-brews';
import type { ActiveBrew } from '../domain/brew/active-brew';

export function useActiveBrews(): ActiveBrew[] | undefined {
  return useLiveQuery(observeActiveBrews);
}

export function useActiveBrew(id: string): ActiveBrew | null | undefined {
  return useLiveQuery(observeActiveBrew, id);
}

/** The returned function removes a finished brew's bar. Its session stays. */
export function useDismissBrew(): (id: string) => void {
  const runWrite = useWrite();
  return (id) => void runWrite((store) => removeActiveBrew(store, id));
}
