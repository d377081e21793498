import { addMonths } from 'date-fns/addMonths';
import { z } from 'zod';
import { createObservable } from '../src/helpers/observable.helper';
import {
  createVersionedStore,
  type VersionedStore,
} from '../src/storage/versionedStore';
import {
  entitlementSchema,
  type BillingService,
  type Entitlement,
  type EntitlementApi,
  type Plan,
  type PlanId,
  type PurchaseResult,
} from '../src/types/billing.type';
import type { KeyValueStorage } from '../src/types/device.type';

const STATE_ID = 'state';
const PLANS = [
  { id: 'monthly', price: 2.99, currency: 'EUR' },
  { id: 'yearly', price: 19.99, currency: 'EUR' },
] as const;

const stateSchema = z.object({
  subscription: z
    .object({
      plan: z.enum(['monthly', 'yearly']),
      trialActive: z.boolean(),
      expiresAt: z.iso.datetime(),
    })
    .nullable(),
  hasUnsentReceipt: z.boolean(),
  /** The server's last answer, which holds while the server is unreachable. */
  serverEntitlement: entitlementSchema.nullable(),
  purchaseOutcome: z.enum(['purchased', 'refused', 'cancelled']),
  isCheckFailing: z.boolean(),
});

type BillingState = z.infer<typeof stateSchema>;
export type PurchaseOutcome = BillingState['purchaseOutcome'];

const SIGNED_OUT_API: EntitlementApi = {
  fetchEntitlement: async () => null,
  submitReceipt: async () => null,
  subscribe: () => () => {},
};

function isUnexpired(period: { expiresAt: string | null } | null): boolean {
  if (!period) return false;
  return !period.expiresAt || Date.parse(period.expiresAt) > Date.now();
}

/** An app store that charges nothing. Its state and faults survive a restart. */
export class FakeBilling implements BillingService {
  readonly state = createObservable<BillingState>({
    subscription: null,
    hasUnsentReceipt: false,
    serverEntitlement: null,
    purchaseOutcome: 'purchased',
    isCheckFailing: false,
  });

  private readonly changeCount = createObservable(0);
  private readonly entitlementApi: EntitlementApi;
  private readonly store: VersionedStore<BillingState>;
  private readonly stateLoaded: Promise<void>;
  private lastServerSync = Promise.resolve();

  constructor(storage: KeyValueStorage, entitlementApi = SIGNED_OUT_API) {
    this.entitlementApi = entitlementApi;
    this.store = createVersionedStore(storage, {
      name: 'fakeBilling',
      version: 1,
      schema: stateSchema,
    });
    this.stateLoaded = this.store.readOne(STATE_ID).then(storedState => {
      if (storedState) this.state.setValue(storedState);
    });
  }

  async getPlans(): Promise<Plan[]> {
    const { subscription } = await this.queryStore();
    return PLANS.map(plan => ({ ...plan, isTrialEligible: !subscription }));
  }

  async purchase(plan: PlanId): Promise<PurchaseResult> {
    const { purchaseOutcome, subscription } = await this.queryStore();
    if (purchaseOutcome !== 'purchased') return { status: purchaseOutcome };
    await this.startSubscription(plan, !subscription);
    return { status: 'purchased', entitlement: this.buildEntitlement() };
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.queryStore();
    await this.enqueueServerSync();
    return this.buildEntitlement();
  }

  subscribe(listener: () => void): () => void {
    const unsubscribeFromStore = this.changeCount.subscribe(listener);
    const unsubscribeFromServer = this.entitlementApi.subscribe(listener);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromServer();
    };
  }

  /** Starts a paid period, as a purchase outside the app does. */
  async grantPremium(plan: PlanId = 'yearly'): Promise<void> {
    await this.startSubscription(plan, false);
    this.notifyListeners();
  }

  async expireSubscription(): Promise<void> {
    await this.stateLoaded;
    await this.saveSubscription({
      plan: this.state.getValue().subscription?.plan ?? 'monthly',
      trialActive: false,
      expiresAt: new Date().toISOString(),
    });
    this.notifyListeners();
  }

  /** Sets the result of every later `purchase`. */
  setPurchaseOutcome(purchaseOutcome: PurchaseOutcome): Promise<void> {
    return this.updateState({ purchaseOutcome });
  }

  /** While `isCheckFailing` is true, every `BillingService` request rejects. */
  async setCheckFailing(isCheckFailing: boolean): Promise<void> {
    await this.updateState({ isCheckFailing });
    this.notifyListeners();
  }

  private async queryStore(): Promise<BillingState> {
    await this.stateLoaded;
    const state = this.state.getValue();
    if (state.isCheckFailing) {
      throw new Error('Store request failed: isCheckFailing is true');
    }
    return state;
  }

  private buildEntitlement(): Entitlement {
    const { subscription, serverEntitlement } = this.state.getValue();
    const checkedAt = new Date().toISOString();
    if (subscription && isUnexpired(subscription)) {
      return { ...subscription, isPremium: true, checkedAt };
    }
    if (serverEntitlement?.isPremium && isUnexpired(serverEntitlement)) {
      return { ...serverEntitlement, checkedAt };
    }
    return {
      isPremium: false,
      plan: 'none',
      trialActive: false,
      expiresAt: null,
      checkedAt,
    };
  }

  private startSubscription(plan: PlanId, trialActive: boolean): Promise<void> {
    const monthCount = trialActive || plan === 'monthly' ? 1 : 12;
    const expiresAt = addMonths(new Date(), monthCount).toISOString();
    return this.saveSubscription({ plan, trialActive, expiresAt });
  }

  private async saveSubscription(
    subscription: BillingState['subscription'],
  ): Promise<void> {
    await this.updateState({
      subscription,
      hasUnsentReceipt: true,
      serverEntitlement: null,
    });
    await this.enqueueServerSync();
  }

  /** Runs one sync at a time, so that concurrent checks submit a receipt once. */
  private enqueueServerSync(): Promise<void> {
    // After a failed request the state is unchanged, and the next check retries.
    this.lastServerSync = this.lastServerSync
      .then(() => this.submitUnsentReceipt().catch(() => {}))
      .then(() => this.refreshServerEntitlement().catch(() => {}));
    return this.lastServerSync;
  }

  private async submitUnsentReceipt(): Promise<void> {
    const { subscription, hasUnsentReceipt } = this.state.getValue();
    if (!hasUnsentReceipt) return;
    const serverEntitlement = await this.entitlementApi.submitReceipt(
      JSON.stringify({ issuer: 'labelight-dev', ...subscription }),
    );
    if (
      serverEntitlement &&
      subscription === this.state.getValue().subscription
    ) {
      await this.updateState({ serverEntitlement, hasUnsentReceipt: false });
    }
  }

  private async refreshServerEntitlement(): Promise<void> {
    const serverEntitlement = await this.entitlementApi.fetchEntitlement();
    const { subscription, hasUnsentReceipt } = this.state.getValue();
    await this.updateState({
      serverEntitlement,
      // The next account gets only an unexpired receipt: an expired one would
      // end a subscription that the account has from another phone.
      hasUnsentReceipt: serverEntitlement
        ? hasUnsentReceipt
        : isUnexpired(subscription),
    });
  }

  private async updateState(changes: Partial<BillingState>): Promise<void> {
    await this.stateLoaded;
    this.state.setValue({ ...this.state.getValue(), ...changes });
    // A real store does not depend on the app's storage, so a failed write is not an error.
    await this.store.writeOne(STATE_ID, this.state.getValue()).catch(() => {});
  }

  private notifyListeners(): void {
    this.changeCount.setValue(this.changeCount.getValue() + 1);
  }
}
