import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../helpers/toast.helper';

/** Returns a function that awaits an edit, reports a failure, and resolves to whether it was stored. */
export function useSaveEdit(): (edit: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  return useCallback(
    async edit => {
      try {
        await edit;
        return true;
      } catch {
        showToast(t('common.saveFailed'));
        return false;
      }
    },
    [t],
  );
}
