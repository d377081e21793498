import { useDeferredValue, useMemo, useState } from 'react';
import {
  filterHistory,
  type HistoryFilter,
} from '../helpers/historyRows.helper';
import type { HistoryEntry } from '../types/userData.type';
import { useHistory } from './useHistory';
import { useTier } from './useTier';

const FIRST_PAGE_SIZE = 20;

interface HistorySearch {
  /** The pages of matching entries that the user has scrolled to. */
  entries: HistoryEntry[];
  isHistoryEmpty: boolean;
  isLoading: boolean;
  hasHiddenEntries: boolean;
  showNextPage(): void;
}

/** Searches only the entries that the user's tier may see. */
export function useHistorySearch(
  query: string,
  filter: HistoryFilter | 'food',
): HistorySearch {
  const { visibleHistoryLimit } = useTier();
  const [displayLimit, setDisplayLimit] = useState(FIRST_PAGE_SIZE);
  const deferredQuery = useDeferredValue(query);
  const isFirstPage =
    query === '' && filter === 'all' && displayLimit === FIRST_PAGE_SIZE;
  const history = useHistory(
    () => isFirstPage || visibleHistoryLimit <= FIRST_PAGE_SIZE,
  );

  const entries = useMemo(() => {
    const visibleEntries = history.entries.slice(0, visibleHistoryLimit);
    return filterHistory(visibleEntries, deferredQuery, filter).slice(
      0,
      displayLimit,
    );
  }, [
    history.entries,
    visibleHistoryLimit,
    deferredQuery,
    filter,
    displayLimit,
  ]);

  return {
    entries,
    isHistoryEmpty: history.entries.length === 0,
    isLoading: history.isLoading,
    hasHiddenEntries: history.entries.length > visibleHistoryLimit,
    showNextPage() {
      if (entries.length === displayLimit) setDisplayLimit(displayLimit * 2);
    },
  };
}
