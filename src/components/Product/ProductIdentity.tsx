import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/layout';
import { getProductName } from '../../helpers/verdictText.helper';
import type { Product, ProductKind } from '../../types/product.type';
import AppText from '../AppText';
import ProductImage from '../ProductImage';
import Row from '../Row';
import Sheet from '../Sheet';
import TagList from '../TagList';
import Touchable from '../Touchable';

interface Props {
  product: Product;
  kind: ProductKind;
}

export default function ProductIdentity({ product, kind }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const name = getProductName(t, product.barcode, product);
  const details = [product.name && product.brand, product.quantity]
    .filter(Boolean)
    .join(' · ');
  const image = <ProductImage url={product.imageUrl} kind={kind} height={88} />;

  return (
    <Row gap={CARD_GAP}>
      {product.imageUrl ? (
        <Touchable
          label={t('product.enlargePhoto')}
          onPress={() => setIsPhotoOpen(true)}
        >
          {image}
        </Touchable>
      ) : (
        image
      )}
      <View style={styles.text}>
        <AppText variant="heading" role="heading" numberOfLines={3}>
          {name}
        </AppText>
        {details !== '' && (
          <AppText isSecondary numberOfLines={2}>
            {details}
          </AppText>
        )}
        {product.source === 'ai_label' && (
          <TagList
            tags={[
              {
                tone: 'info',
                icon: 'sparkles',
                label: t('product.aiEstimate'),
              },
            ]}
          />
        )}
      </View>
      {isPhotoOpen && (
        <Sheet title={name} onClose={() => setIsPhotoOpen(false)}>
          <ProductImage
            url={product.imageUrl}
            kind={kind}
            height={240}
            width="100%"
          />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
