import { createDeviceStores } from '../storage/deviceStores';
import type { AppDependencies } from '../types/device.type';
import {
  type AlternativesService,
  createAlternativesService,
} from './alternatives.service';
import {
  type CalendarService,
  createCalendarService,
} from './calendar.service';
import {
  createEntitlementService,
  type EntitlementService,
} from './entitlement.service';
import { createLabelService, type LabelService } from './label.service';
import {
  createOnboardingService,
  type OnboardingService,
} from './onboarding.service';
import {
  createPendingScanResolver,
  type PendingScanResolver,
} from './pendingScanResolver.service';
import {
  createPendingScanService,
  type PendingScanService,
} from './pendingScans.service';
import { createProductService, type ProductService } from './product.service';
import { createScanService, type ScanService } from './scan.service';
import {
  createScanQuotaService,
  type ScanQuotaService,
} from './scanQuota.service';
import { createSearchService, type SearchService } from './search.service';
import {
  createUserDataServices,
  type UserDataServices,
} from './userData.service';

export interface AppServices extends UserDataServices {
  device: AppDependencies;
  alternatives: AlternativesService;
  calendar: CalendarService;
  entitlements: EntitlementService;
  labels: LabelService;
  onboarding: OnboardingService;
  pendingScanResolver: PendingScanResolver;
  pendingScans: PendingScanService;
  products: ProductService;
  quota: ScanQuotaService;
  scans: ScanService;
  search: SearchService;
}

/**
 * Connects the services and reads the state that the first screen needs.
 * `onWriteFailure` reports a failed write that no screen is waiting for.
 */
export async function createAppServices(
  device: AppDependencies,
  onWriteFailure: () => void,
): Promise<AppServices> {
  const stores = createDeviceStores(device.storage);
  const calendar = createCalendarService(device.isForeground);
  const { today } = calendar;
  const [userData, onboarding, pendingScans] = await Promise.all([
    createUserDataServices({ ...device, apiUrl: device.endpoints.apiUrl }),
    createOnboardingService(stores.onboarding),
    createPendingScanService(stores.pendingScans),
  ]);
  const entitlements = await createEntitlementService({
    ...device,
    billing: device.createBilling(userData.entitlementApi),
    store: stores.entitlement,
    onWriteFailure,
  });
  const quota = await createScanQuotaService({
    store: stores.scanCounter,
    entitlement: entitlements.entitlement,
    today,
  });
  const products = createProductService({
    ...device,
    getPinnedBarcodes: userData.getPinnedBarcodes,
  });
  const scans = createScanService({
    ...userData,
    products,
    quota,
    pendingScans,
    onWriteFailure,
  });

  // Pending scans are rows of the history, so they are erased with the account's data.
  let previousStatus = userData.account.state.getValue().status;
  userData.account.state.subscribe(() => {
    const { status } = userData.account.state.getValue();
    if (status === 'signed_out' && previousStatus !== status)
      pendingScans.removeAllScans().catch(onWriteFailure);
    previousStatus = status;
  });

  return {
    ...userData,
    device,
    alternatives: createAlternativesService(device),
    calendar,
    entitlements,
    labels: createLabelService({
      ...device,
      serverClient: userData.serverClient,
    }),
    onboarding,
    pendingScanResolver: createPendingScanResolver({
      ...device,
      scans,
      pendingScans,
      quota,
      today,
    }),
    pendingScans,
    products,
    quota,
    scans,
    search: createSearchService(device),
    start() {
      const stopFunctions = [
        userData.start(),
        calendar.start(),
        entitlements.start(),
      ];
      return () => stopFunctions.forEach(stopService => stopService());
    },
  };
}
