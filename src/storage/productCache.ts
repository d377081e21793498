import { millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';
import type { KeyValueStorage } from '../types/device.type';
import { productSchema, type Product } from '../types/product.type';
import { createBoundedCache, type BoundedCache } from './boundedCache';

export const CACHE_TTL_MS = millisecondsInWeek;
export const MAX_CACHED_PRODUCTS = 3000;
const MAX_CACHED_CATEGORIES = 30;
const PRODUCT_BUCKET_COUNT = 100;

const categoryPageSchema = z.object({
  fetchedAt: z.iso.datetime(),
  products: z.array(productSchema),
});

type CategoryPage = z.infer<typeof categoryPageSchema>;

/** Database products by barcode. Pinned products do not count against the limit. */
export function createProductCache(
  storage: KeyValueStorage,
  getPinnedBarcodes: () => Promise<Set<string>>,
): BoundedCache<Product> {
  return createBoundedCache(storage, {
    format: { name: 'productCache', version: 1, schema: productSchema },
    bucketCount: PRODUCT_BUCKET_COUNT,
    bucketSize: MAX_CACHED_PRODUCTS / PRODUCT_BUCKET_COUNT,
    getPinnedIds: getPinnedBarcodes,
  });
}

/** Results of category searches. */
export function createCategoryCache(
  storage: KeyValueStorage,
): BoundedCache<CategoryPage> {
  return createBoundedCache(storage, {
    format: { name: 'categoryCache', version: 1, schema: categoryPageSchema },
    bucketCount: 1,
    bucketSize: MAX_CACHED_CATEGORIES,
  });
}

/** An entry dated far in the future, by a clock that was wrong, is expired too. */
export function isCacheEntryFresh(entry: { fetchedAt: string }): boolean {
  return Math.abs(Date.now() - Date.parse(entry.fetchedAt)) < CACHE_TTL_MS;
}
