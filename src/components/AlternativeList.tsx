import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getProductName } from '../helpers/verdictText.helper';
import { useOpenAlternative } from '../hooks/useOpenAlternative';
import type { EvaluatedProduct } from '../types/evaluation.type';
import type { ProductRequest } from '../types/navigation.type';
import AppText from './AppText';
import ProductImage from './ProductImage';
import RowCard from './RowCard';
import TagList from './TagList';
import { getLightTag } from './verdictTags';

interface Props {
  alternatives: EvaluatedProduct[];
  onChoose(request: ProductRequest): void;
}

export default function AlternativeList({
  alternatives,
  onChoose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const chooseAlternative = useOpenAlternative(onChoose);

  return alternatives.map(({ product, evaluation }) => {
    const name = getProductName(t, product.barcode, product);
    const lightTag = getLightTag(t, evaluation);
    const scoreText = t('score.short', { score: evaluation.score });
    return (
      <RowCard
        key={product.barcode}
        label={`${name}, ${lightTag.label}, ${scoreText}`}
        leading={
          <ProductImage
            url={product.thumbnailUrl ?? product.imageUrl}
            kind="food"
            height={60}
          />
        }
        onPress={() => chooseAlternative(product)}
      >
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <TagList tags={[lightTag, { tone: 'neutral', label: scoreText }]} />
      </RowCard>
    );
  });
}
