import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { type PurchaseOutcome, usePurchase } from '../../hooks/usePurchase';
import type { PlanId } from '../../types/billing.type';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import Spinner from '../Spinner';
import PlanOption from './PlanOption';

export default function PlanOffer(): ReactNode {
  const { t } = useTranslation();
  const { entitlements } = useServices();
  const plans = useQuery({
    queryKey: ['plans'],
    queryFn: () => entitlements.getPlans(),
  });
  const [selectedId, setSelectedId] = useState<PlanId>('yearly');
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const { isBusy, purchasePlan, restorePurchases } = usePurchase(setOutcome);
  const selectedPlan =
    plans.data?.find(plan => plan.id === selectedId) ?? plans.data?.[0];

  return (
    <>
      {plans.isPending && <Spinner />}
      {plans.isError && (
        <>
          <ErrorBanner message={t('paywall.outcome.failed')} />
          <Button label={t('common.retry')} onPress={plans.refetch} />
        </>
      )}
      {plans.data?.length === 0 && (
        <Banner tone="neutral" message={t('paywall.noPlans')} />
      )}
      {selectedPlan && (
        <View
          role="radiogroup"
          aria-label={t('paywall.plans')}
          style={styles.plans}
        >
          {plans.data?.map(plan => (
            <PlanOption
              key={plan.id}
              plan={plan}
              isSelected={plan === selectedPlan}
              onSelect={() => setSelectedId(plan.id)}
            />
          ))}
        </View>
      )}
      {outcome && (
        <Banner
          tone={
            outcome === 'failed' || outcome === 'refused' ? 'danger' : 'neutral'
          }
          message={t(`paywall.outcome.${outcome}`)}
        />
      )}
      {selectedPlan && (
        <>
          <Button
            label={t(
              selectedPlan.isTrialEligible
                ? 'paywall.startTrial'
                : 'paywall.subscribe',
            )}
            onPress={() => purchasePlan(selectedPlan.id)}
            isBusy={isBusy}
          />
          <AppText variant="caption" isSecondary isCentered>
            {t('paywall.terms')}
          </AppText>
        </>
      )}
      <Button
        variant="link"
        label={t('subscription.restore')}
        onPress={restorePurchases}
        isDisabled={isBusy}
      />
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
});
