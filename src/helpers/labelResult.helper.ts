import type { Product } from '../types/product.type';
import type { LabelResult } from '../types/userData.type';

/** Returns a food about which nothing is known except its barcode. */
export function createEmptyProduct(barcode: string): Product {
  return {
    barcode,
    kind: 'food',
    source: 'off',
    name: null,
    brand: null,
    quantity: null,
    imageUrl: null,
    thumbnailUrl: null,
    nova: null,
    novaMarkerTags: [],
    nutriscore: null,
    additives: [],
    allergenTags: [],
    traceTags: [],
    ingredientsText: null,
    ingredientsLanguage: null,
    ingredientsTranslations: {},
    analysisTags: [],
    claimTags: [],
    nutriments: {
      energyKcal: null,
      fat: null,
      saturatedFat: null,
      carbohydrates: null,
      sugars: null,
      fibre: null,
      protein: null,
      salt: null,
    },
    nutritionUnit: 'g',
    isNutritionPrepared: false,
    categories: [],
    comparisonCategory: null,
    fetchedAt: new Date().toISOString(),
  };
}

/**
 * Returns the product that the user sees. A label result replaces the ingredient list;
 * the database's nutrition and tags stay, so a photo can add alerts but never remove one.
 */
export function applyLabelResult(
  databaseProduct: Product | null,
  labelResult: LabelResult | null,
): Product | null {
  if (!labelResult) return databaseProduct;
  return {
    ...(databaseProduct ?? createEmptyProduct(labelResult.barcode)),
    source: 'ai_label',
    name: databaseProduct?.name ?? labelResult.name,
    kind: labelResult.kind,
    ingredientsText: labelResult.ingredientsText,
    ingredientsLanguage: null,
    databaseProduct: databaseProduct ?? undefined,
    labelResult,
  };
}
