import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  compareProducts,
  isNutritionComparable,
  type ProductPair,
} from '../../analysis/compareProducts';
import { CARD_GAP, SPACING } from '../../constants/layout';
import { usePalette } from '../../context/PaletteContext';
import { getProductName } from '../../helpers/verdictText.helper';
import { useAlertFeedback } from '../../hooks/useAlertFeedback';
import { useEvaluateProduct } from '../../hooks/useEvaluateProduct';
import type { Product } from '../../types/product.type';
import AppText from '../AppText';
import Banner from '../Banner';
import ProductCredit from '../Product/ProductCredit';
import RefreshFailureNote from '../Product/RefreshFailureNote';
import ProductImage from '../ProductImage';
import StatusView from '../StatusView';
import ComparisonCell from './ComparisonCell';
import ComparisonHeading from './ComparisonHeading';

const SIDES = [0, 1] as const;
const HEADINGS_INDEX = 1;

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
  const palette = usePalette();
  const evaluateProduct = useEvaluateProduct();
  const pair: ProductPair = [
    { product: first, evaluation: evaluateProduct(first) },
    { product: second, evaluation: evaluateProduct(second) },
  ];
  // The first product's alerts were given on its own screen.
  useAlertFeedback(pair[1].evaluation);

  if (pair.some(({ evaluation }) => evaluation.kind === 'cosmetic')) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <StatusView
          icon="water"
          tone="neutral"
          title={t('comparison.foodOnly')}
          message={t('comparison.chooseAnother')}
        />
      </ScrollView>
    );
  }

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      stickyHeaderIndices={[HEADINGS_INDEX]}
    >
      <View style={styles.columns}>
        {SIDES.map(side => (
          <View key={side} style={styles.image}>
            <ProductImage
              url={pair[side].product.imageUrl}
              kind="food"
              height={88}
            />
          </View>
        ))}
      </View>
      <View style={{ backgroundColor: palette.pageBackground }}>
        <View style={styles.columns}>
          {SIDES.map(side => (
            <ComparisonHeading
              key={side}
              product={pair[side].product}
              onPress={() => onOpenProduct(pair[side].product)}
            />
          ))}
        </View>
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.xs },
  image: { flex: 1, alignItems: 'center' },
  content: {
    gap: CARD_GAP,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  criterion: { gap: 4 },
});
