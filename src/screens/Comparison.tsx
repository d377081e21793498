import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ComparisonTable from '../components/Comparison/ComparisonTable';
import LookupStatus from '../components/LookupStatus';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { useProductLookup } from '../hooks/useProductLookup';
import { useStoredProduct } from '../hooks/useStoredProduct';
import type { RootScreenProps } from '../types/navigation.type';

export default function Comparison({
  navigation,
  route: { params },
}: RootScreenProps<'Comparison'>): ReactNode {
  const { t } = useTranslation();
  // The stored copy includes a label result that was added after the comparison opened.
  const first = useStoredProduct(params.first.barcode) ?? params.first;
  const { state, retryLookup } = useProductLookup(params.second);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('comparison.title')}
          onBack={navigation.goBack}
        />
      }
      isScrollable={state.status !== 'found'}
    >
      {state.status === 'found' ? (
        <ComparisonTable
          key={state.product.barcode}
          first={first}
          second={state.product}
          hasSecondRefreshFailed={state.hasRefreshFailed}
          onOpenProduct={product =>
            navigation.push('Product', { barcode: { code: product.barcode } })
          }
        />
      ) : (
        <LookupStatus
          request={params.second}
          state={state}
          onRetry={retryLookup}
        />
      )}
    </Screen>
  );
}
