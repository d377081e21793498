import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { usePalette } from '../../context/PaletteContext';
import { usePaywall } from '../../context/PaywallContext';
import { useServices } from '../../context/ServicesContext';
import { showToast } from '../../helpers/toast.helper';
import { useObservable } from '../../hooks/useObservable';
import AppText from '../AppText';
import Banner from '../Banner';
import Icon from '../Icon';
import Row from '../Row';
import Sheet from '../Sheet';
import PlanOffer from './PlanOffer';

const BENEFITS = ['scans', 'alerts', 'history', 'labels'] as const;

export default function PaywallSheet(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { request, closePaywall } = usePaywall();
  const { isPremium } = useObservable(useServices().entitlements.entitlement);

  useEffect(() => {
    if (!request || !isPremium) return;
    closePaywall();
    showToast(t('paywall.outcome.purchased'));
    request.onUpgraded?.();
  }, [request, isPremium, closePaywall, t]);

  if (!request) return null;

  return (
    <Sheet title={t('paywall.title')} onClose={closePaywall}>
      {request.feature && (
        <Banner tone="info" message={t(`paywall.reason.${request.feature}`)} />
      )}
      <View style={styles.benefits}>
        {BENEFITS.map(benefit => (
          <Row key={benefit} gap={SPACING.xs}>
            <Icon name="checkmark-circle" color={palette.actionColor} />
            <AppText>{t(`paywall.benefit.${benefit}`)}</AppText>
          </Row>
        ))}
      </View>
      <PlanOffer />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: SPACING.xs },
});
