import type { ProductSummary } from '../types/product.type';
import type { PendingScan } from '../types/scan.type';
import type { HistoryEntry } from '../types/userData.type';
import { getLocalDate } from './date.helper';
import { foldText } from './text.helper';

export const HISTORY_FILTERS = [
  'all',
  'green',
  'orange',
  'red',
  'cosmetic',
] as const;

export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

export type HistoryRow = { key: string } & (
  | { type: 'pending'; scan: PendingScan }
  | { type: 'day'; date: string }
  | { type: 'entry'; entry: HistoryEntry }
);

const searchTexts = new WeakMap<ProductSummary, string>();

function foldForSearch(text: string): string {
  return foldText(text).replace(/['’]/g, '');
}

function getSearchText(product: ProductSummary): string {
  let searchText = searchTexts.get(product);
  if (searchText === undefined) {
    searchText = foldForSearch(`${product.name ?? ''} ${product.brand ?? ''}`);
    searchTexts.set(product, searchText);
  }
  return searchText;
}

function matchesFilter(
  { kind, light }: ProductSummary,
  filter: HistoryFilter | 'food',
): boolean {
  return filter === 'all' || filter === kind || filter === light;
}

/** Keeps the entries whose name or brand has every word of `query`, in any order. */
export function filterHistory(
  entries: readonly HistoryEntry[],
  query: string,
  filter: HistoryFilter | 'food',
): HistoryEntry[] {
  const words = foldForSearch(query).split(/\s+/);
  return entries.filter(
    ({ product }) =>
      matchesFilter(product, filter) &&
      words.every(word => getSearchText(product).includes(word)),
  );
}

/** Lists pending scans first, then the entries with a heading before each local day. */
export function buildHistoryRows(
  pendingScans: readonly PendingScan[],
  entries: readonly HistoryEntry[],
): HistoryRow[] {
  const rows = pendingScans.map((scan): HistoryRow => ({
    type: 'pending',
    key: `pending/${scan.barcode.code}`,
    scan,
  }));
  let previousDate: string | null = null;
  for (const entry of entries) {
    const date = getLocalDate(entry.scannedAt);
    if (date !== previousDate) rows.push({ type: 'day', key: date, date });
    rows.push({ type: 'entry', key: entry.barcode, entry });
    previousDate = date;
  }
  return rows;
}
