import { useServices } from '../context/ServicesContext';
import { getTier, type Tier } from '../helpers/tier.helper';
import { useObservable } from './useObservable';

export function useTier(): Tier {
  return getTier(useObservable(useServices().entitlements.entitlement));
}
