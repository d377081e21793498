import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Criterion } from '../../analysis/compareProducts';
import { RADIUS, SPACING } from '../../constants/layout';
import { usePalette } from '../../context/PaletteContext';
import { getProductName } from '../../helpers/verdictText.helper';
import { useHousehold } from '../../hooks/useHousehold';
import { useLocale } from '../../hooks/useLocale';
import type { EvaluatedProduct } from '../../types/evaluation.type';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';
import Tag, { type TagProps } from '../Tag';
import { getHouseholdAlertTag, getLightTag } from '../verdictTags';

interface Props {
  criterion: Criterion;
  item: EvaluatedProduct;
  value: number | null;
  isBetter: boolean;
}

export default function ComparisonCell({
  criterion,
  item: { product, evaluation },
  value,
  isBetter,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { tones, cardBackground, divider } = usePalette();
  const household = useHousehold();
  const { formatNumber, formatNutrient } = useLocale();

  function getTag(): TagProps | null {
    if (criterion === 'light') return getLightTag(t, evaluation);
    return criterion === 'alerts'
      ? getHouseholdAlertTag(t, evaluation, household)
      : null;
  }

  function getValueText(): string {
    if (value === null) return t('common.unknown');
    switch (criterion) {
      case 'alerts':
        return t('comparison.noAlerts');
      case 'light':
      case 'score':
      case 'nova':
      case 'additives':
        return formatNumber(value);
      default:
        return formatNutrient(criterion, value);
    }
  }

  const tag = getTag();
  const text = tag?.label ?? getValueText();
  const description = `${t(`criterion.${criterion}`)}, ${getProductName(t, product.barcode, product)}: ${text}`;

  return (
    <Row
      accessible
      role="group"
      aria-label={
        isBetter ? `${description}, ${t('comparison.better')}` : description
      }
      isWrapping
      gap={4}
      style={[
        styles.cell,
        {
          backgroundColor: isBetter ? tones.success.fill : cardBackground,
          borderColor: divider,
        },
      ]}
    >
      {isBetter && (
        <Icon name="thumbs-up" color={tones.success.text} size={15} />
      )}
      {tag ? (
        <Tag {...tag} />
      ) : (
        <AppText
          variant={isBetter ? 'label' : 'body'}
          color={isBetter ? tones.success.text : undefined}
          isSecondary={value === null}
          isCentered
        >
          {text}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignContent: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
