import { buildHistoryEntry } from '../../dev/storageSeed';
import {
  buildHistoryRows,
  filterHistory,
} from '../../src/helpers/historyRows.helper';

const ENTRIES = [
  buildHistoryEntry(1, { name: 'Café molido', brand: 'Marcilla' }),
  buildHistoryEntry(2, {
    name: 'Corn Flakes (500 g)',
    brand: "Kellogg's",
    light: 'red',
  }),
  buildHistoryEntry(3, { name: 'Champú', kind: 'cosmetic', light: 'grey' }),
];

test.each([
  ['CAFE', ['Café molido']],
  ['  marcilla café ', ['Café molido']],
  ['kellogg’s', ['Corn Flakes (500 g)']],
  ['kelloggs', ['Corn Flakes (500 g)']],
  ['(500', ['Corn Flakes (500 g)']],
  ['.*', []],
])('the query %j finds %j', (query, expectedNames) => {
  expect(
    filterHistory(ENTRIES, query, 'all').map(entry => entry.product.name),
  ).toEqual(expectedNames);
});

test.each([
  ['green', ['Café molido']],
  ['orange', []],
  ['cosmetic', ['Champú']],
] as const)('the filter %s keeps %j', (filter, expectedNames) => {
  expect(
    filterHistory(ENTRIES, '', filter).map(entry => entry.product.name),
  ).toEqual(expectedNames);
});

test('each local day has one heading', () => {
  const entries = [
    '2027-01-06T09:00',
    '2027-01-06T00:10',
    '2027-01-05T23:50',
  ].map((time, index) => buildHistoryEntry(index, {}, new Date(time)));
  expect(buildHistoryRows([], entries).map(row => row.type)).toEqual([
    'day',
    'entry',
    'entry',
    'day',
    'entry',
  ]);
});
