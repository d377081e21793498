import type { JsonObject } from '../readJsonLines';
import type { SampleName } from './sampleBarcodes';

/** As a record's `image_url`, makes the local server's image URL answer 404. */
export const BROKEN_IMAGE_URL = 'https://example.invalid/broken.png';

const SOLD_IN_SPAIN_AND_UNITED_STATES = {
  countries_tags: ['en:spain', 'en:united-states'],
};

/** Values that replace the recorded ones, for states that no recorded product has. */
export const SAMPLE_OVERRIDES: Partial<Record<SampleName, JsonObject>> = {
  beanSpread: SOLD_IN_SPAIN_AND_UNITED_STATES,
  chestnutSpread: SOLD_IN_SPAIN_AND_UNITED_STATES,
  darkSpread: SOLD_IN_SPAIN_AND_UNITED_STATES,
  hazelnutSpread: SOLD_IN_SPAIN_AND_UNITED_STATES,
  brokenImage: { image_url: BROKEN_IMAGE_URL },
  cola: { nutrition_data_per: '100ml' },
  freeTextCategory: {
    compared_to_category: undefined,
    categories_tags: [
      'en:breakfasts',
      'en:breakfast-cereals',
      'en:Wheat biscuits',
    ],
  },
  numbersAsStrings: {
    nova_group: '3',
    nutriments: {
      'energy-kcal_100g': '72',
      fat_100g: '2',
      'saturated-fat_100g': '0.7',
      carbohydrates_100g: '1.9',
      sugars_100g: '0.5',
      proteins_100g: '11',
      salt_100g: '0.79',
    },
  },
};
