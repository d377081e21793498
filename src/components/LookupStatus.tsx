import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaywall } from '../context/PaywallContext';
import { useServices } from '../context/ServicesContext';
import { isStoreInternalCode } from '../helpers/barcode.helper';
import { useOpenLabelCapture } from '../hooks/useOpenLabelCapture';
import type { LookupState } from '../hooks/useProductLookup';
import { MAX_PENDING_SCANS } from '../services/pendingScans.service';
import type { ProductRequest } from '../types/navigation.type';
import Banner from './Banner';
import Button from './Button';
import Spinner from './Spinner';
import StatusView from './StatusView';

interface Props {
  request: ProductRequest;
  state: Exclude<LookupState, { status: 'found' }>;
  onRetry(): void;
}

/** Every state of a lookup that has no product to show. */
export default function LookupStatus({
  request,
  state,
  onRetry,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { pendingScans } = useServices();
  const { openPaywall } = usePaywall();
  const openLabelCapture = useOpenLabelCapture();
  const { code } = request.barcode;

  switch (state.status) {
    case 'loading':
      return <Spinner label={t('lookup.loading', { code })} />;
    case 'limit_reached':
      return (
        <StatusView icon="lock-closed" title={t('paywall.reason.scans')}>
          <Button
            label={t('subscription.seePlans')}
            onPress={() =>
              openPaywall({ feature: 'scans', onUpgraded: onRetry })
            }
          />
        </StatusView>
      );
    case 'not_found':
      return (
        <>
          <StatusView
            isAnnounced
            icon="help"
            tone="neutral"
            title={t('lookup.notFound')}
            message={t('lookup.notFoundMessage', { code })}
          >
            <Button
              icon="camera"
              label={t('lookup.photograph')}
              onPress={() => openLabelCapture({ code })}
            />
          </StatusView>
          {isStoreInternalCode(code) && (
            <Banner tone="info" message={t('product.storeCode')} />
          )}
          <Banner tone="caution" title={t('alerts.unavailable')} />
        </>
      );
    case 'failed':
      return (
        <>
          <StatusView
            isAnnounced
            icon="cloud-offline"
            tone="caution"
            title={t('lookup.noConnection')}
            message={
              state.cause === 'connection'
                ? undefined
                : t(`lookup.cause.${state.cause}`)
            }
          >
            <Button
              icon="refresh"
              label={t('common.retry')}
              onPress={onRetry}
            />
          </StatusView>
          {request.scannedAt !== undefined && (
            <Banner
              tone="info"
              message={
                pendingScans.findScan(code)
                  ? t('pending.saved')
                  : t('pending.full', { limit: MAX_PENDING_SCANS })
              }
            />
          )}
        </>
      );
  }
}
