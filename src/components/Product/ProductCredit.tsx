import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PROVIDER_ENDPOINTS } from '../../config/providerEndpoints';
import { getDatabaseSource } from '../../helpers/verdictText.helper';
import type { Product } from '../../types/product.type';
import AppText from '../AppText';
import ExternalLink from '../ExternalLink';

const SITE_URLS = {
  off: PROVIDER_ENDPOINTS.foodDatabaseUrl,
  obf: PROVIDER_ENDPOINTS.cosmeticsDatabaseUrl,
};

interface Props {
  product: Product;
}

export default function ProductCredit({ product }: Props): ReactNode {
  const { t } = useTranslation();
  const source = getDatabaseSource(product);
  return (
    <View>
      {source && (
        <ExternalLink
          label={t(`credit.${source}`)}
          url={`${SITE_URLS[source]}/product/${product.barcode}`}
        />
      )}
      <AppText variant="caption" isSecondary>
        {t('disclaimer.short')}
      </AppText>
    </View>
  );
}
