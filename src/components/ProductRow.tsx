import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getProductName } from '../helpers/verdictText.helper';
import { useEvaluateProduct } from '../hooks/useEvaluateProduct';
import { useHousehold } from '../hooks/useHousehold';
import { useStoredProduct } from '../hooks/useStoredProduct';
import type { ProductSummary } from '../types/product.type';
import AppText from './AppText';
import ProductImage from './ProductImage';
import RowCard from './RowCard';
import type { TagProps } from './Tag';
import TagList from './TagList';
import { getLightTag, getUncheckedTag, getVerdictTags } from './verdictTags';

interface Props {
  barcode: string;
  summary: ProductSummary;
  timeText?: string;
  onPress(): void;
  onDelete?: () => void;
}

export default function ProductRow({
  barcode,
  summary,
  timeText,
  onPress,
  onDelete,
}: Props): ReactNode {
  const { t } = useTranslation();
  const hasAllergens = useHousehold().some(
    member => member.allergens.length > 0,
  );
  const product = useStoredProduct(barcode);
  const evaluateProduct = useEvaluateProduct();
  const evaluation = useMemo(
    () => product && evaluateProduct(product),
    [evaluateProduct, product],
  );

  function getTags(): TagProps[] {
    // A light is never shown before it is known whether an alert belongs in front of it.
    if (evaluation === undefined) return [];
    if (evaluation) return getVerdictTags(t, evaluation);
    const lightTag = getLightTag(t, summary);
    return hasAllergens ? [getUncheckedTag(t), lightTag] : [lightTag];
  }

  const tags = getTags();
  const name = getProductName(t, barcode, summary);
  const { score } = evaluation ?? summary;
  const details = [
    timeText,
    score !== null && t('score.short', { score }),
    summary.name && summary.brand,
  ].filter(Boolean);

  return (
    <RowCard
      label={[name, ...tags.map(tag => tag.label), ...details].join(', ')}
      leading={
        <ProductImage url={summary.imageUrl} kind={summary.kind} height={60} />
      }
      onPress={onPress}
      onDelete={onDelete}
    >
      <AppText variant="label" numberOfLines={2}>
        {name}
      </AppText>
      <TagList tags={tags} />
      {details.length > 0 && (
        <AppText variant="caption" isSecondary numberOfLines={1}>
          {details.join(' · ')}
        </AppText>
      )}
    </RowCard>
  );
}
