import { parseProviderProduct } from '../../../src/services/provider/parseProviderProduct';

it.each([
  ['keeps zero', { sugars_100g: 0 }, { sugars: 0 }],
  ['reads a numeric string', { fat_100g: '30.9' }, { fat: 30.9 }],
  ['reads a blank string as unknown', { fat_100g: ' ' }, { fat: null }],
  [
    'keeps a value beside a malformed one',
    { fat_100g: 'n/a', fiber_100g: 3 },
    { fat: null, fibre: 3 },
  ],
  ['derives kcal from kJ', { energy_100g: 418.4 }, { energyKcal: 100 }],
  ['derives salt from sodium', { sodium_100g: 0.12 }, { salt: 0.3 }],
  ['rejects more than 100 g', { salt_100g: 2002.97 }, { salt: null }],
  ['rejects impossible derived salt', { sodium_100g: 50 }, { salt: null }],
  ['rejects a negative value', { proteins_100g: -1 }, { protein: null }],
  [
    'rejects impossible energy',
    { 'energy-kcal_100g': 2674 },
    { energyKcal: null },
  ],
  [
    'tolerates a floating-point error',
    { salt_100g: 100.00000000000006 },
    { salt: 100 },
  ],
  [
    'rejects a total below its part',
    { carbohydrates_100g: 0, sugars_100g: 56 },
    { carbohydrates: null, sugars: 56 },
  ],
])('%s', (_, nutriments, expected) => {
  expect(parseProviderProduct({ nutriments }).nutriments).toMatchObject(
    expected,
  );
});

it('uses prepared values when there are no others', () => {
  const product = parseProviderProduct({
    nutriments: { sugars_prepared_100g: 8 },
  });
  expect(product).toMatchObject({
    isNutritionPrepared: true,
    nutriments: { sugars: 8 },
  });
});

it('never mixes prepared values with values as sold', () => {
  const product = parseProviderProduct({
    nutriments: { fat_100g: 6, sugars_prepared_100g: 8 },
  });
  expect(product).toMatchObject({
    isNutritionPrepared: false,
    nutriments: { fat: 6, sugars: null },
  });
});

it.each([
  [{ nutrition_data_per: '100ml' }, 'ml'],
  [{ categories_tags: ['en:beverages'], quantity: '1,5 L' }, 'ml'],
  [{ categories_tags: ['en:beverages'], quantity: '1 lb' }, 'g'],
  [{ categories_tags: ['en:ice-creams'], quantity: '500 ml' }, 'g'],
])('gives %j the unit %s', (record, unit) => {
  expect(parseProviderProduct(record).nutritionUnit).toBe(unit);
});
