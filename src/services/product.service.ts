import { millisecondsInMinute } from 'date-fns/constants';
import { compressToUpcE } from '../helpers/gtin.helper';
import { createProductCache, isCacheEntryFresh } from '../storage/productCache';
import type { KeyValueStorage } from '../types/device.type';
import type { Barcode, LookupResult } from '../types/lookup.type';
import type { Product } from '../types/product.type';
import { createProductDatabase } from './provider/productDatabase';
import type { ProviderDependencies } from './provider/providerApi';

/** Each edit of a label result repeats its lookup, which would exhaust the provider's rate limit. */
export const NOT_FOUND_TTL_MS = millisecondsInMinute;

/** No method rejects. */
export interface ProductService {
  /** Asks the cache, the food database and the cosmetics database, in that order. */
  lookupProduct(barcode: Barcode, signal?: AbortSignal): Promise<LookupResult>;
  /** Returns a cached copy of any age, without a request. */
  getCachedProduct(code: string): Promise<Product | null>;
  /** Caches a database product unless the cached copy is newer. Callers need not await it. */
  cacheProduct(product: Product): Promise<void>;
}

interface ProductServiceDependencies extends ProviderDependencies {
  storage: KeyValueStorage;
  getPinnedBarcodes(): Promise<Set<string>>;
}

export function createProductService(
  dependencies: ProductServiceDependencies,
): ProductService {
  const { storage, getPinnedBarcodes } = dependencies;
  const cache = createProductCache(storage, getPinnedBarcodes);
  const databases = [
    createProductDatabase('off', dependencies),
    createProductDatabase('obf', dependencies),
  ];
  // Orders a cache read after an earlier `cacheProduct` that its caller did not await.
  let lastCacheUpdate = Promise.resolve();
  let lastNotFound = { code: '', expiresAt: 0 };

  async function fetchFromDatabases(
    { code, fallbackCode }: Barcode,
    signal?: AbortSignal,
  ): Promise<LookupResult> {
    // History entries and search hits have only the key, so its UPC-E form is derived.
    const upcE = fallbackCode ?? compressToUpcE(code);
    for (const requestCode of upcE ? [code, upcE] : [code]) {
      for (const database of databases) {
        const result = await database.fetchProduct(requestCode, signal);
        if (result.status === 'failed') return result;
        if (result.status === 'unsupported_type')
          return { status: 'not_found' };
        if (result.status === 'found') {
          const product = { ...result.product, barcode: code };
          return { status: 'found', product, hasRefreshFailed: false };
        }
      }
    }
    return { status: 'not_found' };
  }

  async function getCachedProduct(code: string): Promise<Product | null> {
    await lastCacheUpdate;
    return cache.readEntry(code);
  }

  async function lookupProduct(
    barcode: Barcode,
    signal?: AbortSignal,
  ): Promise<LookupResult> {
    const cachedProduct = await getCachedProduct(barcode.code);
    if (cachedProduct && isCacheEntryFresh(cachedProduct)) {
      return {
        status: 'found',
        product: cachedProduct,
        hasRefreshFailed: false,
      };
    }
    if (
      barcode.code === lastNotFound.code &&
      Date.now() < lastNotFound.expiresAt
    ) {
      return { status: 'not_found' };
    }

    const result = await fetchFromDatabases(barcode, signal);
    if (result.status === 'not_found') {
      lastNotFound = {
        code: barcode.code,
        expiresAt: Date.now() + NOT_FOUND_TTL_MS,
      };
    }
    if (result.status === 'found') {
      void cache.writeEntry(barcode.code, result.product);
    }
    if (result.status === 'failed' && cachedProduct) {
      return {
        status: 'found',
        product: cachedProduct,
        hasRefreshFailed: true,
      };
    }
    return result;
  }

  async function updateCache(product: Product): Promise<void> {
    const cachedProduct = await getCachedProduct(product.barcode);
    if (cachedProduct && cachedProduct.fetchedAt > product.fetchedAt) return;
    void cache.writeEntry(product.barcode, product);
  }

  function cacheProduct(product: Product): Promise<void> {
    if (product.source !== 'ai_label') lastCacheUpdate = updateCache(product);
    return lastCacheUpdate;
  }

  return { lookupProduct, getCachedProduct, cacheProduct };
}
