import { useServices } from '../context/ServicesContext';
import type { Household } from '../types/profile.type';
import { useObservable } from './useObservable';

export function useHousehold(): Household {
  return useObservable(useServices().profile.household);
}
