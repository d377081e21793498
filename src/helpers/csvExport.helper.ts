import { formatISO9075 } from 'date-fns/formatISO9075';
import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import type { ProductSummary } from '../types/product.type';
import type { Collection, HistoryEntry } from '../types/userData.type';
import { getFormatters } from './format.helper';
import { getLightName } from './verdictText.helper';

const COLUMNS = [
  'list',
  'collection',
  'date',
  'barcode',
  'name',
  'brand',
  'verdict',
  'score',
  'additives',
] as const;

// Papa Parse's default pattern does not match a formula that contains a line break.
const FORMULA_PREFIX = /^\s*[=+\-@]|^[\t\r]/;

export interface ExportContent {
  entries: readonly HistoryEntry[];
  collections: readonly Collection[];
}

/** Builds a CSV file that Excel opens correctly in the locale `formatTag`. */
export function buildExportCsv(
  t: TFunction,
  formatTag: string,
  { entries, collections }: ExportContent,
): string {
  const verdictNames = new Map<string, string>();

  function getProductCells(
    time: string,
    barcode: string,
    product: ProductSummary,
  ): unknown[] {
    const verdictKey = `${product.kind}/${product.light}`;
    if (!verdictNames.has(verdictKey))
      verdictNames.set(verdictKey, getLightName(t, product));
    return [
      formatISO9075(time),
      // Excel would show bare digits as 3.02E+12 and drop their leading zeros.
      `EAN ${barcode}`,
      product.name,
      product.brand,
      verdictNames.get(verdictKey),
      product.score,
      product.additives.join(' '),
    ];
  }

  const historyTitle = t('history.title');
  const collectionsTitle = t('collections.title');
  const historyRows = entries.map(entry => [
    historyTitle,
    null,
    ...getProductCells(entry.scannedAt, entry.barcode, entry.product),
  ]);
  const collectionRows = collections.flatMap(({ name, items }) =>
    items.length === 0
      ? [[collectionsTitle, name]]
      : items.map(item => [
          collectionsTitle,
          name,
          ...getProductCells(item.addedAt, item.barcode, item.product),
        ]),
  );

  const hasDecimalComma = getFormatters(formatTag)
    .formatNumber(0.5)
    .includes(',');
  const csv = Papa.unparse(
    {
      fields: COLUMNS.map(column => t(`export.column.${column}`)),
      data: [...historyRows, ...collectionRows],
    },
    { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PREFIX },
  );
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + csv;
}
