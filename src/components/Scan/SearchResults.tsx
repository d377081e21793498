import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getProductName } from '../../helpers/verdictText.helper';
import type { Barcode, SearchResult } from '../../types/lookup.type';
import AppText from '../AppText';
import ProductImage from '../ProductImage';
import RowCard from '../RowCard';
import StatusView from '../StatusView';

interface Props {
  result: SearchResult;
  onBarcode(barcode: Barcode): void;
}

export default function SearchResults({ result, onBarcode }: Props): ReactNode {
  const { t } = useTranslation();

  if (result.status === 'failed') {
    const title = t(
      result.cause === 'connection'
        ? 'lookup.noConnection'
        : 'search.unavailable',
    );
    return (
      <StatusView
        isAnnounced
        icon="cloud-offline"
        tone="caution"
        title={title}
        message={t(`search.cause.${result.cause}`)}
      />
    );
  }
  if (result.hits.length === 0) {
    return (
      <StatusView
        isAnnounced
        icon="search"
        tone="neutral"
        title={t('search.noResults')}
        message={t('search.noResultsMessage')}
      />
    );
  }

  return result.hits.map(hit => {
    const name = getProductName(t, hit.barcode, hit);
    const details = [hit.name && hit.brand, hit.quantity].filter(Boolean);
    return (
      <RowCard
        key={hit.barcode}
        label={[name, ...details].join(', ')}
        leading={
          <ProductImage url={hit.thumbnailUrl} kind="food" height={48} />
        }
        onPress={() => onBarcode({ code: hit.barcode })}
      >
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" isSecondary numberOfLines={1}>
          {details.join(' · ')}
        </AppText>
      </RowCard>
    );
  });
}
