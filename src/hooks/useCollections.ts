import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServices } from '../context/ServicesContext';
import type { Collection } from '../types/userData.type';
import { useObservable } from './useObservable';

/** Returns the collections, or `null` while they are read. */
export function useCollections(): readonly Collection[] | null {
  const service = useServices().collections;
  const collections = useObservable(service.collections);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    if (collections === null) service.loadAll().catch(showBoundary);
  }, [collections, service, showBoundary]);

  return collections;
}
