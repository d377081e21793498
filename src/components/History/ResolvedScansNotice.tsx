import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { showToast } from '../../helpers/toast.helper';
import { getProductName } from '../../helpers/verdictText.helper';
import { useEvaluateProduct } from '../../hooks/useEvaluateProduct';
import { useHousehold } from '../../hooks/useHousehold';
import type { ResolvedBatch } from '../../services/pendingScanResolver.service';
import type { Product } from '../../types/product.type';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Sheet from '../Sheet';
import { getAlertTag, getHouseholdAlertTag } from '../verdictTags';

/** Resolves pending scans, and names those that conflict with the profile or could not be checked. */
export default function ResolvedScansNotice(): ReactNode {
  const { t } = useTranslation();
  const { pendingScanResolver, device } = useServices();
  const household = useHousehold();
  const evaluateProduct = useEvaluateProduct();
  const [flaggedProducts, setFlaggedProducts] = useState<Product[]>([]);
  const [overLimitCount, setOverLimitCount] = useState(0);

  const reportBatch = useEffectEvent((batch: ResolvedBatch) => {
    const { products } = batch;
    setOverLimitCount(batch.overLimitCount);
    const newlyFlagged = products.filter(product =>
      getAlertTag(t, evaluateProduct(product)),
    );
    if (newlyFlagged.length > 0) {
      device.haptics.triggerAlertPulse();
      setFlaggedProducts(current => [...current, ...newlyFlagged]);
    } else if (batch.overLimitCount === 0) {
      showToast(t('pending.resolved', { count: products.length }));
    }
  });

  useEffect(
    () => pendingScanResolver.start(reportBatch),
    [pendingScanResolver],
  );

  if (flaggedProducts.length === 0 && overLimitCount === 0) return null;

  function closeNotice(): void {
    setFlaggedProducts([]);
    setOverLimitCount(0);
  }

  function renderProduct(product: Product): ReactNode {
    const alert = getHouseholdAlertTag(t, evaluateProduct(product), household);
    if (!alert) return null;
    return (
      <Banner
        key={product.barcode}
        tone={alert.tone}
        title={getProductName(t, product.barcode, product)}
        message={alert.label}
      />
    );
  }

  return (
    <Sheet title={t('pending.conflictTitle')} onClose={closeNotice}>
      {flaggedProducts.length > 0 && (
        <AppText isSecondary>{t('pending.conflictMessage')}</AppText>
      )}
      {flaggedProducts.map(renderProduct)}
      {overLimitCount > 0 && (
        <Banner
          tone="caution"
          message={t('pending.overLimit', { count: overLimitCount })}
        />
      )}
      <Button label={t('common.understood')} onPress={closeNotice} />
    </Sheet>
  );
}
