import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServices } from '../context/ServicesContext';
import type { HistoryState } from '../types/userData.type';
import { useFocusedObservable } from './useFocusedObservable';

interface History extends Pick<HistoryState, 'entries'> {
  isLoading: boolean;
}

/** Returns the history, hidden entries included. Reads older entries unless `isSufficient`. */
export function useHistory(
  isSufficient: (loadedPart: HistoryState) => boolean,
): History {
  const { history } = useServices();
  const state = useFocusedObservable(history.state);
  const { showBoundary } = useErrorBoundary();
  const isLoading = !state.isComplete && !isSufficient(state);

  useEffect(() => {
    if (isLoading) history.loadAll().catch(showBoundary);
  }, [history, isLoading, showBoundary]);

  return { entries: state.entries, isLoading };
}
