import type { TFunction } from 'i18next';
import { analyzeProduct } from '../analysis/analyzeProduct';
import { getCosmeticClassInfo } from '../analysis/cosmetics/cosmeticClassCatalog';
import type { Language } from '../types/locale.type';
import type { Product } from '../types/product.type';
import {
  explainNovaGroup,
  getDatabaseSource,
  getLightName,
  getProductName,
} from './verdictText.helper';

/** Describes a verdict from the product alone, so nothing from the profile can be shared. */
export function buildShareText(
  t: TFunction,
  language: Language,
  product: Product,
): string {
  const analysis = analyzeProduct(product);
  const databaseSource = getDatabaseSource(product);
  const additiveCodes = analysis.additives
    .map(additive => additive.code)
    .join(', ');
  const classNames = analysis.cosmeticFlags
    .map(flag => getCosmeticClassInfo(flag.class).name[language])
    .join(', ');

  const lines = [
    getProductName(t, product.barcode, product),
    product.name && product.brand,
    getLightName(t, analysis),
    analysis.score !== null && t('score.outOf100', { score: analysis.score }),
    analysis.nova && explainNovaGroup(t, language, analysis.nova),
    additiveCodes && t('share.additives', { codes: additiveCodes }),
    classNames && t('share.flags', { names: classNames }),
    product.source === 'ai_label' && t('product.aiEstimate'),
    t('share.footer'),
    databaseSource && t(`credit.${databaseSource}`),
  ];
  return lines.filter(Boolean).join('\n');
}
