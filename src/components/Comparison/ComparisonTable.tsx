import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  compareProducts,
  isNutritionComparable,
  type ProductPair,
} from '../../analysis/compareProducts';
import { SPACING } from '../../constants/layout';
import {
  describeNutritionBasis,
  getProductName,
} from '../../helpers/verdictText.helper';
import { useAlertFeedback } from '../../hooks/useAlertFeedback';
import { useEvaluateProduct } from '../../hooks/useEvaluateProduct';
import type { Product } from '../../types/product.type';
import AppText from '../AppText';
import Banner from '../Banner';
import ProductCredit from '../Product/ProductCredit';
import RefreshFailureNote from '../Product/RefreshFailureNote';
import ProductImage from '../ProductImage';
import StatusView from '../StatusView';
import Tag from '../Tag';
import Touchable from '../Touchable';
import ComparisonCell from './ComparisonCell';

const SIDES = [0, 1] as const;

interface Props {
  first: Product;
  second: Product;
  hasSecondRefreshFailed: boolean;
  onOpenProduct(product: Product): void;
}

export default function ComparisonTable({
  first,
  second,
  hasSecondRefreshFailed,
  onOpenProduct,
}: Props): ReactNode {
  const { t } = useTranslation();
  const evaluateProduct = useEvaluateProduct();
  const pair: ProductPair = [
    { product: first, evaluation: evaluateProduct(first) },
    { product: second, evaluation: evaluateProduct(second) },
  ];
  // The first product's alerts were given on its own screen.
  useAlertFeedback(pair[1].evaluation);

  if (pair.some(({ evaluation }) => evaluation.kind === 'cosmetic')) {
    return (
      <StatusView
        icon="water"
        tone="neutral"
        title={t('comparison.foodOnly')}
        message={t('comparison.chooseAnother')}
      />
    );
  }

  function renderHeading(product: Product): ReactNode {
    const name = getProductName(t, product.barcode, product);
    const basis = describeNutritionBasis(t, product);
    return (
      <Touchable
        label={`${name}, ${basis}`}
        onPress={() => onOpenProduct(product)}
        style={styles.heading}
      >
        <ProductImage url={product.imageUrl} kind="food" height={88} />
        <AppText variant="label" isCentered numberOfLines={3}>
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

  return (
    <>
      <View style={styles.columns}>
        {renderHeading(first)}
        {renderHeading(second)}
      </View>
      {hasSecondRefreshFailed && (
        <RefreshFailureNote
          product={second}
          title={getProductName(t, second.barcode, second)}
        />
      )}
      {!isNutritionComparable(pair) && (
        <Banner tone="info" message={t('comparison.differentBasis')} />
      )}
      {compareProducts(pair).map(row => (
        <View key={row.criterion} style={styles.criterion}>
          <AppText variant="captionLabel" role="heading" isSecondary isCentered>
            {t(`criterion.${row.criterion}`)}
          </AppText>
          <View style={styles.columns}>
            {SIDES.map(side => (
              <ComparisonCell
                key={side}
                criterion={row.criterion}
                item={pair[side]}
                value={row.values[side]}
                isBetter={row.betterIndex === side}
              />
            ))}
          </View>
        </View>
      ))}
      <ProductCredit product={first.source === 'ai_label' ? second : first} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.xs },
  heading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 4,
  },
  criterion: { gap: 4 },
});
