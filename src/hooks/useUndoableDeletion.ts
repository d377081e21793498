import { showToast } from '../helpers/toast.helper';
import { useSaveEdit } from './useSaveEdit';

interface Deletion {
  message: string;
  deleteRecord(): Promise<unknown>;
  restoreRecord(): Promise<unknown>;
}

/** Returns a function that deletes a record and offers to undo that in a toast. */
export function useUndoableDeletion(): (
  deletion: Deletion,
) => Promise<boolean> {
  const saveEdit = useSaveEdit();
  return async ({ message, deleteRecord, restoreRecord }) => {
    const isDeleted = await saveEdit(deleteRecord());
    if (isDeleted) showToast(message, () => saveEdit(restoreRecord()));
    return isDeleted;
  };
}
