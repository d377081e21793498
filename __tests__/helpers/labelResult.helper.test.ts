import { buildLabelResult } from '../../dev/storageSeed';
import { analyzeProduct } from '../../src/analysis/analyzeProduct';
import { applyLabelResult } from '../../src/helpers/labelResult.helper';
import type { Product } from '../../src/types/product.type';
import { buildProduct } from '../support/buildProduct';

function applyLabelText(product: Product, ingredientsText: string) {
  return applyLabelResult(
    product,
    buildLabelResult(product.barcode, ingredientsText),
  ) as Product;
}

test("a label result adds to the allergens of the database's tags and text", () => {
  const databaseProduct = buildProduct({
    allergenTags: ['en:eggs'],
    ingredientsText: 'Milk, sugar',
  });
  const { allergens } = analyzeProduct(
    applyLabelText(databaseProduct, 'Hazelnuts, sugar'),
  );

  expect(allergens).toMatchObject({
    eggs: { state: 'contains' },
    milk: { state: 'contains' },
    nuts: { state: 'contains' },
  });
});

test("a label result keeps the database's nutrition", () => {
  const databaseProduct = buildProduct({
    nutriscore: 'b',
    nutriments: { sugars: 4 },
  });
  expect(applyLabelText(databaseProduct, 'Oats')).toMatchObject({
    nutriscore: 'b',
    nutriments: { sugars: 4 },
  });
});

test.each([
  [true, 'unknown'],
  [false, 'not_detected'],
])(
  'without a record on the phone, hasDatabaseRecord %p leaves other allergens %s',
  (hasDatabaseRecord, expectedState) => {
    const labelResult = {
      ...buildLabelResult('40000008', 'Rice, sugar, salt'),
      hasDatabaseRecord,
    };
    const { allergens } = analyzeProduct(
      applyLabelResult(null, labelResult) as Product,
    );
    expect(allergens.peanuts.state).toBe(expectedState);
  },
);
