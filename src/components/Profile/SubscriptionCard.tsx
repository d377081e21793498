import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaywall } from '../../context/PaywallContext';
import { useServices } from '../../context/ServicesContext';
import { FREE_TIER } from '../../helpers/tier.helper';
import { showToast } from '../../helpers/toast.helper';
import { useLocale } from '../../hooks/useLocale';
import { useObservable } from '../../hooks/useObservable';
import { usePurchase } from '../../hooks/usePurchase';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';

export default function SubscriptionCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { openPaywall } = usePaywall();
  const { isPremium, plan, trialActive, expiresAt } = useObservable(
    useServices().entitlements.entitlement,
  );
  const { isBusy, restorePurchases } = usePurchase(outcome =>
    showToast(t(`paywall.outcome.${outcome}`)),
  );
  const validity = expiresAt
    ? t(trialActive ? 'subscription.trialUntil' : 'subscription.activeUntil', {
        date: formatDate(expiresAt),
      })
    : undefined;

  return (
    <Card title={t('subscription.title')}>
      {isPremium ? (
        <ListRow
          icon="star"
          title={t(`subscription.plan.${plan}`)}
          detail={validity}
        />
      ) : (
        <>
          <ListRow
            icon="star-outline"
            title={t('subscription.free')}
            detail={t('subscription.freeDetail', { ...FREE_TIER })}
          />
          <Button
            label={t('subscription.seePlans')}
            onPress={() => openPaywall({})}
          />
        </>
      )}
      <ListRow
        icon="refresh"
        title={t('subscription.restore')}
        onPress={restorePurchases}
        isDisabled={isBusy}
      />
    </Card>
  );
}
