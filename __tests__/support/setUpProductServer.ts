import { randomUUID } from 'node:crypto';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { getProductEndpoints } from '../../dev/productServer/productEndpoints';
import { createProductServerClient } from '../../dev/productServer/productServerClient';
import {
  startProductServer,
  type ProductServer,
} from '../../dev/productServer/startProductServer';
import { createObservable } from '../../src/helpers/observable.helper';
import type { DeviceLocale } from '../../src/types/locale.type';
import { setUpJsonLinesFile } from './setUpJsonLinesFile';

export const US_LOCALE: DeviceLocale = {
  language: 'en',
  formatTag: 'en-US',
  countryCode: 'US',
};
export const SPAIN_LOCALE: DeviceLocale = {
  language: 'es',
  formatTag: 'es-ES',
  countryCode: 'ES',
};

/**
 * Runs the local product server, with `records` or the samples, for the enclosing tests.
 * The returned function creates an isolated client with the provider services' dependencies.
 */
export function setUpProductServer(records?: object[]) {
  const productsFile = records && setUpJsonLinesFile()(records);
  let server: ProductServer;
  beforeAll(async () => {
    server = await startProductServer({ port: 0, productsFile });
  });
  afterAll(() => server.close());

  return function createClient() {
    const clientId = randomUUID();
    return {
      ...createProductServerClient(server.url, clientId),
      endpoints: getProductEndpoints(server.url, clientId),
      storage: new MemoryStorage(),
      isOnline: createObservable(true),
      locale: createObservable(US_LOCALE),
      getPinnedBarcodes: async () => new Set<string>(),
    };
  };
}
