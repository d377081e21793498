import { usePaywall } from '../context/PaywallContext';
import { useTier } from './useTier';

/** Returns a function that runs an action, after an upgrade if the tier has no personal alerts. */
export function usePersonalAlertGate(
  feature: 'diets' | 'avoidTerms',
): (action: () => void) => void {
  const { hasPersonalAlerts } = useTier();
  const { openPaywall } = usePaywall();
  return action =>
    hasPersonalAlerts ? action() : openPaywall({ feature, onUpgraded: action });
}
