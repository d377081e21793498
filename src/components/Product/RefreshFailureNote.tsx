import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import type { Product } from '../../types/product.type';
import Banner from '../Banner';

interface Props {
  product: Product;
  title?: string;
}

/** Says which stored data is shown for a product whose lookup failed. */
export default function RefreshFailureNote({
  product,
  title,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const message =
    product.source === 'ai_label' && !product.databaseProduct
      ? t('product.labelOnly')
      : t('product.expiredCopy', { date: formatDate(product.fetchedAt) });
  return <Banner tone="info" title={title} message={message} />;
}
