import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NUTRIENTS } from '../../analysis/compareProducts';
import { getNutrientLevel } from '../../analysis/nutrientLevel';
import { SPACING } from '../../constants/layout';
import { usePalette } from '../../context/PaletteContext';
import { describeNutritionBasis } from '../../helpers/verdictText.helper';
import { useLocale } from '../../hooks/useLocale';
import type { Nutrient, Product } from '../../types/product.type';
import AppText from '../AppText';
import Card from '../Card';
import Meter from '../Meter';
import Row from '../Row';

/** The amount per 100 g that fills a bar. A rated nutrient turns red at half of it. */
const FULL_BAR_AMOUNTS: Record<Nutrient, number> = {
  sugars: 45,
  saturatedFat: 10,
  salt: 3,
  energyKcal: 900,
  fat: 50,
  carbohydrates: 100,
  fibre: 15,
  protein: 40,
};

const LEVEL_LIGHTS = { low: 'green', medium: 'orange', high: 'red' } as const;

interface Props {
  product: Product;
}

export default function NutritionCard({ product }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatNutrient } = useLocale();

  if (NUTRIENTS.every(nutrient => product.nutriments[nutrient] === null)) {
    return (
      <Card title={t('nutrition.title')}>
        <AppText isSecondary>{t('nutrition.unknown')}</AppText>
      </Card>
    );
  }

  function renderNutrient(nutrient: Nutrient): ReactNode {
    const amount = product.nutriments[nutrient];
    const level = amount === null ? null : getNutrientLevel(nutrient, amount);
    const light = level ? LEVEL_LIGHTS[level] : 'grey';
    return (
      <View key={nutrient} accessible style={styles.nutrient}>
        <Row isSpread isWrapping gap={SPACING.xs}>
          <AppText>{t(`criterion.${nutrient}`)}</AppText>
          <Row gap={SPACING.xs}>
            {level && (
              <AppText variant="captionLabel" color={palette.quality[light]}>
                {t(`nutrition.level.${level}`)}
              </AppText>
            )}
            <AppText
              variant={amount === null ? 'body' : 'label'}
              isSecondary={amount === null}
            >
              {amount === null
                ? t('common.unknown')
                : formatNutrient(nutrient, amount)}
            </AppText>
          </Row>
        </Row>
        {amount !== null && (
          <Meter
            fraction={amount / FULL_BAR_AMOUNTS[nutrient]}
            color={palette.qualityFill[light]}
          />
        )}
      </View>
    );
  }

  return (
    <Card
      title={t('nutrition.title')}
      accessory={
        <AppText variant="caption" isSecondary>
          {describeNutritionBasis(t, product)}
        </AppText>
      }
    >
      {NUTRIENTS.map(renderNutrient)}
    </Card>
  );
}

const styles = StyleSheet.create({
  nutrient: { gap: 4 },
});
