import type { Nutriments, Product } from '../../types/product.type';
import type { ProviderRecord } from './providerRecord';

const KILOCALORIES_PER_KILOJOULE = 1 / 4.184;
const SALT_PER_SODIUM = 2.5;
const MAX_GRAMS = 100;
/** Pure fat has 900 kcal. Values scaled up from a rounded serving reach about 933. */
const MAX_KILOCALORIES = 950;
const ROUNDING_TOLERANCE_GRAMS = 1;
const VOLUME_QUANTITY = /\d ?(?:[mcd]?l|lit(?:re|er|ro)s?|fl\.? ?oz)\b/i;

type Nutrition = Pick<
  Product,
  'nutriments' | 'nutritionUnit' | 'isNutritionPrepared'
>;

/** Uses the values for the prepared product only when there are none for the product as sold. */
export function parseNutrition(record: ProviderRecord): Nutrition {
  const asSold = readNutriments(record, '_100g');
  const prepared = readNutriments(record, '_prepared_100g');
  const isNutritionPrepared = !hasKnownValue(asSold) && hasKnownValue(prepared);
  return {
    nutriments: isNutritionPrepared ? prepared : asSold,
    nutritionUnit: isMeasuredByVolume(record) ? 'ml' : 'g',
    isNutritionPrepared,
  };
}

function readNutriments(record: ProviderRecord, keySuffix: string): Nutriments {
  function readValue(name: string, factor = 1): number | null {
    const value = record.nutriments?.[name + keySuffix] ?? null;
    return value === null ? null : value * factor;
  }

  const energyKcal =
    readValue('energy-kcal') ?? readValue('energy', KILOCALORIES_PER_KILOJOULE);
  const salt = readValue('salt') ?? readValue('sodium', SALT_PER_SODIUM);
  const saturatedFat = validateAmount(readValue('saturated-fat'));
  const sugars = validateAmount(readValue('sugars'));
  return {
    energyKcal: validateAmount(energyKcal, MAX_KILOCALORIES),
    fat: validateTotal(readValue('fat'), saturatedFat),
    saturatedFat,
    carbohydrates: validateTotal(readValue('carbohydrates'), sugars),
    sugars,
    fibre: validateAmount(readValue('fiber')),
    protein: validateAmount(readValue('proteins')),
    salt: validateAmount(salt),
  };
}

/** Rounds first, so that a floating-point error (100.00000000000006) crosses no limit. */
function validateAmount(
  value: number | null,
  maximum = MAX_GRAMS,
): number | null {
  if (value === null) return null;
  const amount = Number(value.toFixed(6));
  return amount >= 0 && amount <= maximum ? amount : null;
}

/** A `total` below its `part` is impossible. The part is kept, because warnings depend on it. */
function validateTotal(
  total: number | null,
  part: number | null,
): number | null {
  const amount = validateAmount(total);
  if (amount === null || part === null) return amount;
  return amount + ROUNDING_TOLERANCE_GRAMS >= part ? amount : null;
}

function hasKnownValue(nutriments: Nutriments): boolean {
  return Object.values(nutriments).some(value => value !== null);
}

/** Older records have `100g` for drinks too, although their values are per 100 ml. */
function isMeasuredByVolume(record: ProviderRecord): boolean {
  return (
    record.nutrition_data_per === '100ml' ||
    (record.categories_tags.includes('en:beverages') &&
      VOLUME_QUANTITY.test(record.quantity ?? ''))
  );
}
