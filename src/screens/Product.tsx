import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../components/IconButton';
import LookupStatus from '../components/LookupStatus';
import ProductDetails from '../components/Product/ProductDetails';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { useServices } from '../context/ServicesContext';
import { buildShareText } from '../helpers/shareText.helper';
import { showToast } from '../helpers/toast.helper';
import { useLocale } from '../hooks/useLocale';
import { useProductLookup } from '../hooks/useProductLookup';
import type { RootScreenProps } from '../types/navigation.type';

export default function Product({
  navigation,
  route,
}: RootScreenProps<'Product'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { share } = useServices().device;
  const { state, retryLookup } = useProductLookup(route.params);

  const shareButton = state.status === 'found' && (
    <IconButton
      icon="share-outline"
      label={t('share.action')}
      onPress={() =>
        share
          .shareText(buildShareText(t, language, state.product))
          .catch(() => showToast(t('share.failed')))
      }
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('product.title')}
          onBack={navigation.goBack}
          action={shareButton}
        />
      }
    >
      {state.status === 'found' ? (
        <ProductDetails
          key={state.product.barcode}
          product={state.product}
          hasRefreshFailed={state.hasRefreshFailed}
        />
      ) : (
        <LookupStatus
          request={route.params}
          state={state}
          onRetry={retryLookup}
        />
      )}
    </Screen>
  );
}
