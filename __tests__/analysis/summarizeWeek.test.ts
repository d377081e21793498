import { buildHistoryEntry } from '../../dev/storageSeed';
import { isWeekLoaded, summarizeWeek } from '../../src/analysis/summarizeWeek';
import type { ProductSummary } from '../../src/types/product.type';

const TODAY = '2027-03-30';

function summarizeToday(...products: Partial<ProductSummary>[]) {
  return summarizeWeek(
    products.map((product, index) =>
      buildHistoryEntry(index, product, new Date(`${TODAY}T12:00`)),
    ),
    TODAY,
  );
}

test('the week is seven local days, also across a daylight-saving change', () => {
  const entries = [
    '2027-03-30T23:59',
    '2027-03-24T00:00',
    '2027-03-23T23:59',
  ].map((time, index) => buildHistoryEntry(index, {}, new Date(time)));
  expect(summarizeWeek(entries, TODAY).days.map(day => day.green)).toEqual([
    1, 0, 0, 0, 0, 0, 1,
  ]);
});

test('the green share leaves out cosmetics and unrated foods', () => {
  const summary = summarizeToday(
    { light: 'green' },
    { light: 'red' },
    { light: 'grey' },
    { light: 'grey', kind: 'cosmetic' },
  );
  expect(summary.greenShare).toBe(0.5);
});

test('the green share is unknown without a rated food', () => {
  expect(summarizeToday({ light: 'grey' }).greenShare).toBeNull();
});

test('the top additives are the three most frequent of moderate or high risk', () => {
  const { topAdditives } = summarizeToday(
    { additives: ['E330', 'E129', 'E102', 'E250', 'E220'] },
    { additives: ['E330', 'E102', 'E250', 'E220'] },
    { additives: ['E330', 'E220'] },
  );
  expect(
    topAdditives.map(({ additive, productCount }) => [
      additive.code,
      productCount,
    ]),
  ).toEqual([
    ['E220', 3],
    ['E102', 2],
    ['E250', 2],
  ]);
});

test.each([
  ['2027-03-23T23:59', true],
  ['2027-03-24T00:00', false],
])('for a history loaded back to %s, isWeekLoaded is %p', (time, expected) => {
  const entries = [buildHistoryEntry(1, {}, new Date(time))];
  expect(isWeekLoaded({ entries, isComplete: false }, TODAY)).toBe(expected);
});
