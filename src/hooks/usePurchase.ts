import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { PlanId } from '../types/billing.type';

export type PurchaseOutcome =
  | 'purchased'
  | 'restored'
  | 'cancelled'
  | 'refused'
  | 'nothing_to_restore'
  | 'failed';

interface Purchase {
  isBusy: boolean;
  purchasePlan(plan: PlanId): void;
  restorePurchases(): void;
}

export function usePurchase(
  onOutcome: (outcome: PurchaseOutcome) => void,
): Purchase {
  const { entitlements } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: (callStore: () => Promise<PurchaseOutcome>) => callStore(),
    onSuccess: outcome => onOutcome(outcome),
    onError: () => onOutcome('failed'),
  });

  return {
    isBusy: isPending,
    purchasePlan: plan => mutate(() => entitlements.purchasePlan(plan)),
    restorePurchases: () =>
      mutate(async () =>
        (await entitlements.restorePurchases())
          ? 'restored'
          : 'nothing_to_restore',
      ),
  };
}
