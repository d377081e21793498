import type { Additive } from '../types/additive.type';
import type { NovaFinding, ProductAnalysis } from '../types/evaluation.type';
import type { Product } from '../types/product.type';
import { getAdditive, mergeAdditiveCodes } from './additiveCatalog';
import { assessAllergens } from './allergens/assessAllergens';
import { findCosmeticFlags } from './cosmetics/findCosmeticFlags';
import {
  findFragranceAllergens,
  findProhibitedFragrances,
} from './cosmetics/findFragranceAllergens';
import { assessDiets } from './diets/assessDiets';
import { estimateNovaGroup } from './nova/estimateNovaGroup';
import { explainNovaGroup } from './nova/explainNovaGroup';
import { readProduct, type ProductReading } from './readProduct';
import type { TextReading } from './readText';
import { calculateScore, getLight, getScoreParts } from './score';

type Verdict = Omit<
  ProductAnalysis,
  'kind' | 'listStatus' | 'ingredientsText' | 'allergens' | 'diets'
>;

const analysisCache = new WeakMap<Product, ProductAnalysis>();

function assessNova(
  product: Product,
  reading: TextReading,
  additives: readonly Additive[],
): NovaFinding | null {
  const group = product.nova ?? estimateNovaGroup(reading);
  if (group === null) return null;
  return {
    group,
    isEstimated: product.nova === null,
    reasons: explainNovaGroup(group, product, reading, additives),
  };
}

function assessFood(
  product: Product,
  { main, lists, records }: ProductReading,
): Verdict {
  const taggedCodes = records.flatMap(record => record.additives);
  const listedCodes = lists.flatMap(reading =>
    reading.additives.map(match => match.code),
  );
  const additives = mergeAdditiveCodes(
    listedCodes.concat(taggedCodes.filter(code => !listedCodes.includes(code))),
  ).map(getAdditive);
  const record = product.databaseProduct ?? product;
  const areAdditivesKnown =
    taggedCodes.length > 0 ||
    main.list.status === 'recognised' ||
    (record.nova !== null && Boolean(record.ingredientsText));

  const nova = assessNova(product, main, additives);
  const scoreParts = getScoreParts({
    nova: nova?.group ?? null,
    nutriscore: product.nutriscore,
    additives: areAdditivesKnown ? additives : null,
  });
  const score = calculateScore(scoreParts);
  const light = getLight(nova?.group ?? null, score);
  return {
    light,
    score,
    scoreParts,
    nova,
    additives,
    cosmeticFlags: [],
    fragranceAllergens: [],
    prohibitedFragrances: [],
  };
}

function assessCosmetic({ list }: TextReading): Verdict {
  return {
    light: 'grey',
    score: null,
    scoreParts: { nova: null, nutriscore: null, additives: null },
    nova: null,
    additives: [],
    cosmeticFlags: findCosmeticFlags(list),
    fragranceAllergens: findFragranceAllergens(list),
    prohibitedFragrances: findProhibitedFragrances(list),
  };
}

function computeAnalysis(product: Product): ProductAnalysis {
  const reading = readProduct(product);
  const { kind, status, text } = reading.main.list;
  const verdict =
    kind === 'cosmetic'
      ? assessCosmetic(reading.main)
      : assessFood(product, reading);
  return Object.assign(verdict, {
    kind,
    listStatus: status,
    ingredientsText: status === 'missing' ? null : text,
    allergens: assessAllergens(product, reading),
    diets: assessDiets(product.nutriments, reading),
  });
}

/** The result is cached by the identity of `product`, so neither may be mutated. */
export function analyzeProduct(product: Product): ProductAnalysis {
  const analysis = analysisCache.get(product) ?? computeAnalysis(product);
  analysisCache.set(product, analysis);
  return analysis;
}
