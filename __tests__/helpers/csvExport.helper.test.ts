import Papa from 'papaparse';
import { buildHistoryEntry } from '../../dev/storageSeed';
import { createI18n } from '../../src/config/i18n';
import { buildExportCsv } from '../../src/helpers/csvExport.helper';
import type { Collection, HistoryEntry } from '../../src/types/userData.type';

const { t } = createI18n('en');

function exportRows(entries: HistoryEntry[], collections: Collection[] = []) {
  const csv = buildExportCsv(t, 'en-US', { entries, collections });
  return Papa.parse<Record<string, string>>(csv, {
    header: true,
    delimiter: ',',
  }).data;
}

test('a history entry is one row in local time', () => {
  const product = {
    name: 'Crème',
    brand: 'Acme',
    light: 'red' as const,
    score: 25,
    additives: ['E322', 'E330'],
  };
  expect(
    exportRows([
      buildHistoryEntry(1, product, new Date('2027-01-05T09:30:00Z')),
    ]),
  ).toEqual([
    {
      List: 'History',
      Collection: '',
      Date: '2027-01-05 10:30:00',
      Barcode: 'EAN 5000000000001',
      Name: 'Crème',
      Brand: 'Acme',
      Verdict: 'Ultra-processed',
      Score: '25',
      Additives: 'E322 E330',
    },
  ]);
});

test('an unknown score is an empty cell', () => {
  expect(exportRows([buildHistoryEntry(1, { score: null })])).toMatchObject([
    { Score: '' },
  ]);
});

test.each([
  '=1+1',
  '+34 cola',
  '-20% salt',
  '@SUM(A1)',
  '=1+1\nsecond line',
  ' =1+1',
])('the name %j stays text', name => {
  expect(exportRows([buildHistoryEntry(1, { name })])).toMatchObject([
    { Name: `'${name}` },
  ]);
});

test('separators, quotes and line breaks stay inside their cell', () => {
  const name = 'Salt, "sea"; fine\nground';
  expect(exportRows([buildHistoryEntry(1, { name })])).toMatchObject([
    { Name: name },
  ]);
});

test('an empty collection is exported by name', () => {
  const collection = {
    id: 'a',
    name: 'Desayunos',
    createdAt: '2027-01-05T09:30:00Z',
    items: [],
  };
  expect(exportRows([], [collection])).toMatchObject([
    { List: 'Collections', Collection: 'Desayunos', Name: '' },
  ]);
});

test.each([
  ['en-US', '\uFEFFList,Collection,'],
  ['es-MX', '\uFEFFList,Collection,'],
  ['es-ES', '\uFEFFList;Collection;'],
])('the file starts as Excel expects in %s', (formatTag, expectedStart) => {
  const csv = buildExportCsv(t, formatTag, {
    entries: [buildHistoryEntry(1)],
    collections: [],
  });
  expect(csv.slice(0, expectedStart.length)).toBe(expectedStart);
});
