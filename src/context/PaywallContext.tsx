import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';
import type { PremiumFeature } from '../helpers/tier.helper';

export interface PaywallRequest {
  /** The limit that opened the paywall; absent when the user asked to see the plans. */
  feature?: PremiumFeature;
  /** The action to continue after a purchase or restore. */
  onUpgraded?: () => void;
}

interface Paywall {
  request: PaywallRequest | null;
  openPaywall(request: PaywallRequest): void;
  closePaywall(): void;
}

const PaywallContext = createContext<Paywall | null>(null);

export function PaywallProvider({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<PaywallRequest | null>(null);
  const paywall = useMemo(
    () => ({
      request,
      openPaywall: setRequest,
      closePaywall: () => setRequest(null),
    }),
    [request],
  );
  return <PaywallContext value={paywall}>{children}</PaywallContext>;
}

export function usePaywall(): Paywall {
  const paywall = useContext(PaywallContext);
  if (!paywall)
    throw new Error('usePaywall was called outside PaywallProvider');
  return paywall;
}
