import type {
  BillingService,
  Entitlement,
  EntitlementApi,
} from '../types/billing.type';

function createFreeEntitlement(): Entitlement {
  return {
    isPremium: false,
    plan: 'none',
    trialActive: false,
    expiresAt: null,
    checkedAt: new Date(Date.now()).toISOString(),
  };
}

/** Billing without a store: it reads the server's entitlement and has no plans to sell. */
export function createServerBilling(
  entitlementApi: EntitlementApi,
): BillingService {
  async function getEntitlement(): Promise<Entitlement> {
    return (await entitlementApi.fetchEntitlement()) ?? createFreeEntitlement();
  }

  return {
    getPlans: async () => [],
    purchase: async () => ({ status: 'refused' }),
    restore: getEntitlement,
    getEntitlement,
    subscribe: listener => entitlementApi.subscribe(listener),
  };
}
