import type { Product } from '../../src/types/product.type';

type ProductFields = Partial<Omit<Product, 'nutriments'>> & {
  nutriments?: Partial<Product['nutriments']>;
};

/** Builds a food about which nothing is known except `fields`. */
export function buildProduct(fields: ProductFields = {}): Product {
  return {
    barcode: '4006381333931',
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
    nutritionUnit: 'g',
    isNutritionPrepared: false,
    categories: [],
    comparisonCategory: null,
    fetchedAt: '2027-01-04T10:00:00.000Z',
    ...fields,
    nutriments: {
      energyKcal: null,
      fat: null,
      saturatedFat: null,
      carbohydrates: null,
      sugars: null,
      fibre: null,
      protein: null,
      salt: null,
      ...fields.nutriments,
    },
  };
}
