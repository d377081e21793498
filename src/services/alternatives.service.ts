import { z } from 'zod';
import {
  createCategoryCache,
  isCacheEntryFresh,
} from '../storage/productCache';
import type { KeyValueStorage } from '../types/device.type';
import type { DeviceLocale } from '../types/locale.type';
import type { Product } from '../types/product.type';
import { parseProviderProduct } from './provider/parseProviderProduct';
import {
  createProviderApi,
  SEARCH_TIMEOUT_MS,
  SEARCHES_PER_MINUTE,
  type ProviderDependencies,
} from './provider/providerApi';
import { createListSchema, PRODUCT_FIELDS } from './provider/providerRecord';

const CANDIDATE_COUNT = 50;

const categoryResponseSchema = z.object({
  // After a database failure the provider sends an empty page without `count`.
  count: z.union([z.number(), z.string()]),
  products: createListSchema(z.looseObject({})),
});

export interface AlternativesService {
  /** Products of the same category in the phone's country. Empty offline and on failure. */
  fetchCandidates(product: Product, signal?: AbortSignal): Promise<Product[]>;
}

export function createAlternativesService({
  endpoints,
  storage,
  isOnline,
  locale,
}: ProviderDependencies & { storage: KeyValueStorage }): AlternativesService {
  const cache = createCategoryCache(storage);
  const api = createProviderApi({
    baseUrl: endpoints.foodDatabaseUrl,
    requestsPerMinute: SEARCHES_PER_MINUTE,
    isOnline,
  });

  async function searchCategory(
    category: string,
    { countryCode, language }: DeviceLocale,
    signal?: AbortSignal,
  ): Promise<Product[] | null> {
    const params = {
      categories_tags: category,
      cc: getProviderCountryCode(countryCode),
      lc: language,
      sort_by: 'nutriscore_score',
      page_size: CANDIDATE_COUNT,
      fields: PRODUCT_FIELDS,
    };
    const response = await api.fetchJson(
      '/api/v2/search',
      categoryResponseSchema,
      { params, signal, timeout: SEARCH_TIMEOUT_MS },
    );
    if (response.status === 'failed') return null;
    return response.body.products
      .map(record => parseProviderProduct(record, { language }))
      .filter(
        ({ barcode, categories }) => barcode && categories.includes(category),
      );
  }

  return {
    fetchCandidates: async ({ kind, comparisonCategory }, signal) => {
      if (kind !== 'food' || !comparisonCategory || !isOnline.getValue()) {
        return [];
      }
      const deviceLocale = locale.getValue();
      const cacheId = `${deviceLocale.countryCode}/${deviceLocale.language}/${comparisonCategory}`;
      const cachedPage = await cache.readEntry(cacheId);
      if (cachedPage && isCacheEntryFresh(cachedPage)) {
        return cachedPage.products;
      }

      const products = await searchCategory(
        comparisonCategory,
        deviceLocale,
        signal,
      );
      if (!products) return [];
      const fetchedAt = new Date(Date.now()).toISOString();
      void cache.writeEntry(cacheId, { fetchedAt, products });
      return products;
    },
  };
}

/** The provider uses ISO 3166-1 codes, except for the United Kingdom. */
function getProviderCountryCode(countryCode: string): string {
  return countryCode === 'GB' ? 'uk' : countryCode.toLowerCase();
}
