import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { createObservable, subscribeToAll } from '../helpers/observable.helper';
import type { ValueStore } from '../storage/deviceStores';
import type {
  BillingService,
  Entitlement,
  Plan,
  PlanId,
  PurchaseResult,
} from '../types/billing.type';
import type { Observable } from '../types/observable.type';

export interface EntitlementService {
  entitlement: Observable<Entitlement>;
  getPlans(): Promise<Plan[]>;
  purchasePlan(plan: PlanId): Promise<PurchaseResult['status']>;
  /** Resolves to whether a subscription was found. */
  restorePurchases(): Promise<boolean>;
  /** Keeps `entitlement` current until the returned function is called. */
  start(): () => void;
}

interface Dependencies {
  billing: BillingService;
  store: ValueStore<Entitlement>;
  isOnline: Observable<boolean>;
  isForeground: Observable<boolean>;
  onWriteFailure(): void;
}

const NO_ENTITLEMENT: Entitlement = {
  isPremium: false,
  plan: 'none',
  trialActive: false,
  expiresAt: null,
  checkedAt: new Date(0).toISOString(),
};

/** Returns the time until which `entitlement` applies without a successful check. */
function getValidUntil({ checkedAt, expiresAt }: Entitlement): number {
  return Math.min(
    Date.parse(checkedAt) + millisecondsInDay,
    expiresAt ? Date.parse(expiresAt) : Infinity,
  );
}

function getCheckDelay(entitlement: Entitlement): number {
  if (!entitlement.isPremium) return millisecondsInHour;
  const remainingTime = getValidUntil(entitlement) - Date.now();
  // A store may report Premium after `expiresAt`, during its own grace period.
  return remainingTime > 0
    ? Math.min(remainingTime, millisecondsInHour)
    : millisecondsInMinute;
}

export async function createEntitlementService({
  billing,
  store,
  isOnline,
  isForeground,
  onWriteFailure,
}: Dependencies): Promise<EntitlementService> {
  const entitlement = createObservable(
    (await store.readValue()) ?? NO_ENTITLEMENT,
  );
  // A check is discarded when a later check, purchase or restore has superseded it.
  let latestRequestId = 0;

  async function saveEntitlement(received: Entitlement): Promise<void> {
    latestRequestId += 1;
    if (!received.isPremium && !entitlement.getValue().isPremium) return;
    // The 24 hours are measured on the phone's clock, which can differ from the server's.
    const checked = { ...received, checkedAt: new Date().toISOString() };
    entitlement.setValue(checked);
    await store.writeValue(checked).catch(onWriteFailure);
  }

  async function checkEntitlement(): Promise<void> {
    const requestId = ++latestRequestId;
    const received = await billing.getEntitlement().catch(() => null);
    if (requestId !== latestRequestId) return;
    if (received) {
      await saveEntitlement(received);
    } else if (Date.now() >= getValidUntil(entitlement.getValue())) {
      entitlement.setValue(NO_ENTITLEMENT);
    }
  }

  function start(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleCheck(): void {
      clearTimeout(timer);
      timer = setTimeout(runCheck, getCheckDelay(entitlement.getValue()));
    }

    function runCheck(): void {
      scheduleCheck();
      if (isForeground.getValue()) void checkEntitlement();
    }

    const stopChecking = subscribeToAll(
      [billing, isOnline, isForeground],
      runCheck,
    );
    const stopScheduling = entitlement.subscribe(scheduleCheck);
    runCheck();
    return () => {
      stopChecking();
      stopScheduling();
      clearTimeout(timer);
    };
  }

  return {
    entitlement,
    start,
    getPlans: () => billing.getPlans(),
    async purchasePlan(plan) {
      const result = await billing.purchase(plan);
      if (result.status === 'purchased')
        await saveEntitlement(result.entitlement);
      return result.status;
    },
    async restorePurchases() {
      const restored = await billing.restore();
      await saveEntitlement(restored);
      return restored.isPremium;
    },
  };
}
