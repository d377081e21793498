import {
  compareProducts,
  type Criterion,
} from '../../src/analysis/compareProducts';
import { evaluateProduct } from '../../src/analysis/evaluateProduct';
import type { Household } from '../../src/types/profile.type';
import { buildMember } from '../support/buildMember';
import { buildProduct } from '../support/buildProduct';

type Fields = Parameters<typeof buildProduct>[0];

const HOUSEHOLD: Household = [buildMember({ allergens: ['milk'] })];

function evaluateFields(fields: Fields) {
  const product = buildProduct(fields);
  return {
    product,
    evaluation: evaluateProduct(product, HOUSEHOLD, {
      hasPersonalAlerts: true,
    }),
  };
}

function getBetterIndex(criterion: Criterion, first: Fields, second: Fields) {
  const rows = compareProducts([evaluateFields(first), evaluateFields(second)]);
  return rows.find(row => row.criterion === criterion)?.betterIndex;
}

test.each<[Criterion, Fields, Fields]>([
  [
    'alerts',
    { ingredientsText: 'Water, sugar' },
    { ingredientsText: 'Milk, sugar' },
  ],
  ['light', { nova: 3 }, { nova: 4 }],
  ['nova', { nova: 1 }, { nova: 2 }],
  ['score', { nova: 4, nutriscore: 'a' }, { nova: 4, nutriscore: 'e' }],
  ['additives', { additives: ['E330'] }, { additives: ['E330', 'E322'] }],
  ['sugars', { nutriments: { sugars: 0 } }, { nutriments: { sugars: 9 } }],
  ['fibre', { nutriments: { fibre: 9 } }, { nutriments: { fibre: 1 } }],
])('marks the better %s on either side', (criterion, better, worse) => {
  expect(getBetterIndex(criterion, better, worse)).toBe(0);
  expect(getBetterIndex(criterion, worse, better)).toBe(1);
});

test('an unknown value never wins', () => {
  const worstProduct = evaluateFields({
    nova: 4,
    nutriscore: 'e',
    ingredientsText: 'Milk, sugar, colour E102',
    nutriments: { sugars: 90, salt: 9, fibre: 0 },
  });
  const rows = compareProducts([evaluateFields({}), worstProduct]);
  expect(rows.filter(row => row.betterIndex === 0)).toEqual([]);
});

test('equal values have no winner', () => {
  expect(getBetterIndex('nova', { nova: 3 }, { nova: 3 })).toBeNull();
});

test('prepared nutrition is not ranked against nutrition as sold', () => {
  const prepared = { isNutritionPrepared: true, nutriments: { salt: 1 } };
  expect(
    getBetterIndex('salt', prepared, { nutriments: { salt: 9 } }),
  ).toBeNull();
});

test('amounts that display as equal have no winner', () => {
  expect(
    getBetterIndex(
      'fat',
      { nutriments: { fat: 14.31 } },
      { nutriments: { fat: 14.34 } },
    ),
  ).toBeNull();
});
