import { DevSettings } from 'react-native';
import type { FakeBilling } from '../FakeBilling';

export function addBillingMenuItems(billing: FakeBilling): void {
  const actionByTitle = {
    'grant Premium': () => billing.grantPremium(),
    'expire Premium': () => billing.expireSubscription(),
    'accept purchases': () => billing.setPurchaseOutcome('purchased'),
    'refuse purchases': () => billing.setPurchaseOutcome('refused'),
    'cancel purchases': () => billing.setPurchaseOutcome('cancelled'),
    'disconnect the store': () => billing.setCheckFailing(true),
    'reconnect the store': () => billing.setCheckFailing(false),
  };
  for (const [title, action] of Object.entries(actionByTitle)) {
    DevSettings.addMenuItem(`Billing: ${title}`, action);
  }
}
