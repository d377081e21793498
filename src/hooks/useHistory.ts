import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServices } from '../context/ServicesContext';
import type { HistoryState } from '../types/userData.type';
import { useFocusedObservable } from './useFocusedObservable';

/** Returns the history, hidden entries included. Older entries are read only if `shouldLoadAllEntries`. */
export function useHistory(shouldLoadAllEntries: boolean): HistoryState {
  const { history } = useServices();
  const state = useFocusedObservable(history.state);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    if (shouldLoadAllEntries && !state.isComplete)
      history.loadAll().catch(showBoundary);
  }, [history, shouldLoadAllEntries, state.isComplete, showBoundary]);

  return state;
}
