import { normalizeGtin } from '../../src/helpers/gtin.helper';
import type { DatabaseSource } from '../../src/services/provider/parseProviderProduct';
import { readJsonLines, type JsonObject } from '../readJsonLines';
import { loadSamples } from '../samples/loadSamples';

const MAX_LISTED_COUNT = 60;

/** JSON Lines files that replace the sample products. */
export interface CatalogFiles {
  /** Food, except for the records with `product_type: "beauty"`. */
  productsFile?: string | string[];
  cosmeticsFile?: string | string[];
}

export interface CatalogEntry {
  source: DatabaseSource;
  description: string;
  record: JsonObject;
}

export interface Catalog {
  /** Each database's records by normalised code. */
  databases: Record<DatabaseSource, Map<string, JsonObject>>;
  /** All samples, or an evenly spaced selection from the files. */
  listedEntries: CatalogEntry[];
}

export function loadCatalog({
  productsFile,
  cosmeticsFile,
}: CatalogFiles): Catalog {
  const entries: CatalogEntry[] =
    productsFile || cosmeticsFile
      ? [
          ...readEntries(productsFile, 'off'),
          ...readEntries(cosmeticsFile, 'obf'),
        ]
      : loadSamples();

  const databases: Catalog['databases'] = { off: new Map(), obf: new Map() };
  for (const { source, record } of entries) {
    databases[source].set(String(record.code), record);
  }
  const stride = Math.ceil(entries.length / MAX_LISTED_COUNT);
  const listedEntries = entries.filter((_, index) => index % stride === 0);
  return { databases, listedEntries };
}

/** The providers neither expand UPC-E nor validate the check digit. */
export function normalizeCode(code: unknown): string {
  return normalizeGtin(String(code).replace(/\D/g, ''));
}

export function getTags(record: JsonObject, field: string): unknown[] {
  const tags = record[field];
  return Array.isArray(tags) ? tags : [];
}

function readEntries(
  filePaths: string | string[] | undefined,
  source: DatabaseSource,
): CatalogEntry[] {
  return [filePaths || []]
    .flat()
    .flatMap(readJsonLines)
    .filter(record => record.code)
    .map(record => ({
      source: record.product_type === 'beauty' ? 'obf' : source,
      description: String(record.brands ?? ''),
      record: { ...record, code: normalizeCode(record.code) },
    }));
}
