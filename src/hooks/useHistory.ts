import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServices } from '../context/ServicesContext';
import type { HistoryState } from '../types/userData.type';
import { useFocusedObservable } from './useFocusedObservable';

/** Returns the history, hidden entries included. Older entries are read only if `needsAll`. */
export function useHistory(needsAll: boolean): HistoryState {
  const { history } = useServices();
  const state = useFocusedObservable(history.state);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    if (needsAll && !state.isComplete) history.loadAll().catch(showBoundary);
  }, [history, needsAll, state.isComplete, showBoundary]);

  return state;
}
