import type { ReactElement } from 'react';
import { useObservable } from '../../../src/hooks/useObservable';
import type { FakeBilling, PurchaseOutcome } from '../../FakeBilling';
import type { BrowserPhone } from '../phone/BrowserPhone';
import { Checkbox, Section, Select } from './controls';

const OUTCOME_OPTIONS: Record<PurchaseOutcome, string> = {
  purchased: 'Succeed',
  refused: 'Are refused',
  cancelled: 'Are cancelled',
};

export function BillingSection({
  phone,
}: {
  phone: BrowserPhone;
}): ReactElement | null {
  const billing = useObservable(phone.billing);
  return billing && <BillingControls billing={billing} />;
}

function BillingControls({ billing }: { billing: FakeBilling }): ReactElement {
  const { purchaseOutcome, isCheckFailing } = useObservable(billing.state);

  return (
    <Section title="Billing">
      <div className="grid">
        <button onClick={() => billing.grantPremium()}>Grant Premium</button>
        <button onClick={() => billing.expireSubscription()}>
          Expire Premium
        </button>
      </div>
      <Select
        label="Purchases"
        options={OUTCOME_OPTIONS}
        value={purchaseOutcome}
        onChange={outcome => billing.setPurchaseOutcome(outcome)}
      />
      <Checkbox
        label="Subscription check fails"
        value={isCheckFailing}
        onChange={isFailing => billing.setCheckFailing(isFailing)}
      />
    </Section>
  );
}
