import { z } from 'zod';

export const entitlementSchema = z.object({
  isPremium: z.boolean(),
  plan: z.enum(['monthly', 'yearly', 'none']),
  trialActive: z.boolean(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  checkedAt: z.iso.datetime({ offset: true }),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type PlanId = Exclude<Entitlement['plan'], 'none'>;

export interface Plan {
  id: PlanId;
  price: number;
  /** ISO 4217 code. */
  currency: string;
  /** Whether this user gets the first month free. */
  isTrialEligible: boolean;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  | { status: 'refused' };

/** Each method rejects when the store or server cannot be reached. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Calls `listener` when the entitlement may have changed outside a call above. */
  subscribe(listener: () => void): () => void;
}

/** The signed-in user's entitlement on the server, for a `BillingService` to use. */
export interface EntitlementApi {
  /** Resolves to `null` without an account. */
  fetchEntitlement(): Promise<Entitlement | null>;
  /** Resolves to `null` without an account. */
  submitReceipt(receipt: string): Promise<Entitlement | null>;
  /** Calls `listener` after sign-in, sign-out and each live update. */
  subscribe(listener: () => void): () => void;
}
