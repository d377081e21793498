import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvaluateProduct } from '../../hooks/useEvaluateProduct';
import { useOpenLabelCapture } from '../../hooks/useOpenLabelCapture';
import type { Product } from '../../types/product.type';
import Button from '../Button';
import AdditivesCard from './AdditivesCard';
import AlertBanners from './AlertBanners';
import Alternatives from './Alternatives';
import CosmeticFlags from './CosmeticFlags';
import CosmeticVerdict from './CosmeticVerdict';
import IngredientsCard from './IngredientsCard';
import NutritionCard from './NutritionCard';
import ProductActions from './ProductActions';
import ProductCredit from './ProductCredit';
import ProductIdentity from './ProductIdentity';
import ProductNotes from './ProductNotes';
import ScoreCard from './ScoreCard';

interface Props {
  product: Product;
  hasRefreshFailed: boolean;
}

export default function ProductDetails({
  product,
  hasRefreshFailed,
}: Props): ReactNode {
  const { t } = useTranslation();
  const openLabelCapture = useOpenLabelCapture();
  const evaluateProduct = useEvaluateProduct();
  const evaluation = useMemo(
    () => evaluateProduct(product),
    [evaluateProduct, product],
  );
  // The alert and the verdict are painted first; the cards below follow in a second render.
  const isVerdictPainted = useDeferredValue(true, false);
  const { kind } = evaluation;
  const isFood = kind === 'food';
  const isListRead = evaluation.listStatus === 'recognised';
  const labelButton = (
    <Button
      variant="secondary"
      icon="camera-outline"
      label={t('product.analyseLabel')}
      onPress={() => openLabelCapture({ code: product.barcode, kind })}
    />
  );

  return (
    <>
      <AlertBanners evaluation={evaluation} />
      <ProductIdentity product={product} kind={kind} />
      {isFood ? (
        <ScoreCard analysis={evaluation} nutriscore={product.nutriscore} />
      ) : (
        <CosmeticVerdict analysis={evaluation} />
      )}
      <ProductNotes
        product={product}
        evaluation={evaluation}
        hasRefreshFailed={hasRefreshFailed}
      />
      {isVerdictPainted && (
        <>
          {!isListRead && labelButton}
          <ProductActions product={product} kind={kind} />
          {isFood ? (
            <AdditivesCard analysis={evaluation} />
          ) : (
            <CosmeticFlags analysis={evaluation} />
          )}
          <IngredientsCard evaluation={evaluation} />
          {isFood && <NutritionCard product={product} />}
          {isFood && <Alternatives product={product} />}
          {isListRead && labelButton}
          <ProductCredit product={product} />
        </>
      )}
    </>
  );
}
