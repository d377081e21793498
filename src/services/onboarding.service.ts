import type { DeviceStores } from '../storage/deviceStores';

export interface OnboardingService {
  isFirstLaunch: boolean;
  completeOnboarding(): Promise<void>;
}

export async function createOnboardingService(
  store: DeviceStores['onboarding'],
): Promise<OnboardingService> {
  return {
    isFirstLaunch: (await store.readValue()) === null,
    completeOnboarding: () =>
      store.writeValue({ disclaimerAcceptedAt: new Date().toISOString() }),
  };
}
