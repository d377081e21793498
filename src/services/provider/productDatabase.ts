import { z } from 'zod';
import type { LookupFailure } from '../../types/lookup.type';
import type { Product } from '../../types/product.type';
import {
  parseProviderProduct,
  type DatabaseSource,
} from './parseProviderProduct';
import {
  createProviderApi,
  READS_PER_MINUTE,
  type ProviderDependencies,
} from './providerApi';
import { PRODUCT_FIELDS } from './providerRecord';

const UNSUPPORTED_TYPE_MESSAGE = /different product type: (?:petfood|product)$/;

const readResponseSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal(1), product: z.looseObject({}) }),
  z.object({ status: z.literal(0), status_verbose: z.string().catch('') }),
]);

type DatabaseResult =
  | { status: 'found'; product: Product }
  | { status: 'not_found' }
  /** The code belongs to pet food or a general product, so neither database has it. */
  | { status: 'unsupported_type' }
  | LookupFailure;

export interface ProductDatabase {
  fetchProduct(code: string, signal?: AbortSignal): Promise<DatabaseResult>;
}

export function createProductDatabase(
  source: DatabaseSource,
  { endpoints, isOnline, locale }: ProviderDependencies,
): ProductDatabase {
  const api = createProviderApi({
    baseUrl:
      source === 'off'
        ? endpoints.foodDatabaseUrl
        : endpoints.cosmeticsDatabaseUrl,
    requestsPerMinute: READS_PER_MINUTE,
    isOnline,
  });

  return {
    fetchProduct: async (code, signal) => {
      const { language } = locale.getValue();
      const response = await api.fetchJson(
        `/api/v2/product/${encodeURIComponent(code)}.json`,
        readResponseSchema,
        { params: { fields: PRODUCT_FIELDS, lc: language }, signal },
      );
      if (response.status === 'failed') return response;

      const { body } = response;
      if (body.status === 1) {
        const product = parseProviderProduct(body.product, {
          source,
          language,
        });
        return { status: 'found', product };
      }
      return UNSUPPORTED_TYPE_MESSAGE.test(body.status_verbose)
        ? { status: 'unsupported_type' }
        : { status: 'not_found' };
    },
  };
}
