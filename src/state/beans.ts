import { useLiveQuery } from './use-live-query';
import { usePagedQuery, type PagedRecords } from './use-paged-query';
import { useSingleWrite } from './use-write';
import { observeBean, observeBeanPages, saveBean } from '../data/beans';
import type { Bean } from '../domain/brew/session-schema';
import type { Draft } from '../domain/record-schema';

export function useBean(id: string | null): Bean | null | undefined {
  return useLiveQuery(observeBean, id);
}

export function useBeanPages(): PagedRecords<Bean> {
  return usePagedQuery(observeBeanPages);
}

export function useSaveBean(): (id: string | undefined, draft: Draft<Bean>) => Promise<boolean> {
  const runWrite = useSingleWrite();
  return async (id, draft) => (await runWrite((store) => saveBean(store, id, draft))) !== null;
}
