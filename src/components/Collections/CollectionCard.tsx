import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Collection } from '../../types/userData.type';
import AppText from '../AppText';
import Card from '../Card';
import ProductImage from '../ProductImage';
import Touchable from '../Touchable';

interface Props {
  collection: Collection;
  onPress(): void;
}

export default function CollectionCard({
  collection: { name, items },
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const cover = items.find(item => item.product.imageUrl)?.product;
  const countText = t('common.productCount', { count: items.length });

  return (
    <Touchable
      label={`${name}, ${countText}`}
      onPress={onPress}
      style={styles.cell}
    >
      <Card style={styles.card}>
        <ProductImage
          url={cover?.imageUrl ?? null}
          kind={cover?.kind ?? 'food'}
          height={104}
          width="100%"
        />
        <View>
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" isSecondary>
            {countText}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, marginHorizontal: SPACING.xs },
  card: { flexGrow: 1, padding: SPACING.sm },
});
