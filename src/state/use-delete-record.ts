import { useSingleWrite } from './use-write';
import type { Collections } from '../data/collections';
import { removeUndoably } from '../data/editing';

/** The returned function deletes a record, offers Undo, and resolves to whether it succeeded. */
export function useDeleteRecord(
  collectionName: keyof Collections,
  message: string,
): (id: string) => Promise<boolean> {
  const runWrite = useSingleWrite();
  return async (id) => {
    const outcome = await runWrite((store) => removeUndoably(store, collectionName, id), {
      message,
      undo: (_store, restoreRecord) => restoreRecord(),
    });
    return outcome !== null;
  };
}
