import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeNutritionBasis,
  getProductName,
} from '../../helpers/verdictText.helper';
import type { Product } from '../../types/product.type';
import AppText from '../AppText';
import Tag from '../Tag';
import Touchable from '../Touchable';

interface Props {
  product: Product;
  onPress(): void;
}

export default function ComparisonHeading({
  product,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const name = getProductName(t, product.barcode, product);
  const basis = describeNutritionBasis(t, product);
  return (
    <Touchable
      label={`${name}, ${basis}`}
      onPress={onPress}
      style={styles.heading}
    >
      <AppText variant="label" isCentered numberOfLines={2}>
        {name}
      </AppText>
      <AppText variant="caption" isSecondary isCentered>
        {basis}
      </AppText>
      {product.source === 'ai_label' && (
        <View>
          <Tag tone="info" icon="sparkles" label={t('product.aiEstimate')} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingBottom: 4,
  },
});
