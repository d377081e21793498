import {
  SAMPLE_BARCODES,
  UNKNOWN_BARCODE,
} from '../../dev/samples/sampleBarcodes';
import { providerClient } from '../../src/config/providerClient';
import {
  createProductService,
  NOT_FOUND_TTL_MS,
  type ProductService,
} from '../../src/services/product.service';
import { READS_PER_MINUTE } from '../../src/services/provider/providerApi';
import { CACHE_TTL_MS } from '../../src/storage/productCache';
import { buildProduct } from '../support/buildProduct';
import { setUpDateNow } from '../support/setUpDateNow';
import { setUpProductServer } from '../support/setUpProductServer';

const NUTELLA = { code: SAMPLE_BARCODES.nutella };
const UNKNOWN = { code: UNKNOWN_BARCODE };
const FOUND_NUTELLA = {
  status: 'found',
  hasRefreshFailed: false,
  product: { name: 'Nutella' },
};

const createClient = setUpProductServer();
const advanceClock = setUpDateNow();
let client: ReturnType<typeof createClient>;
let service: ProductService;
beforeEach(() => {
  client = createClient();
  service = createProductService(client);
});

async function listRequestedRoutes() {
  return (await client.listRequests()).map(request => request.route);
}

describe('lookup order', () => {
  it('finds food with one request', async () => {
    expect(await service.lookupProduct(NUTELLA)).toMatchObject({
      product: {
        barcode: '3017620422003',
        source: 'off',
        nova: 4,
        nutriscore: 'e',
        additives: ['E322'],
        allergenTags: ['en:milk', 'en:nuts', 'en:soybeans'],
        nutriments: { sugars: 56.3 },
      },
    });
    expect(await listRequestedRoutes()).toEqual(['food']);
  });

  it('asks the cosmetics database second', async () => {
    expect(
      await service.lookupProduct({ code: SAMPLE_BARCODES.shampoo }),
    ).toMatchObject({
      product: { kind: 'cosmetic', source: 'obf' },
    });
    expect(await listRequestedRoutes()).toEqual(['food', 'cosmetics']);
  });

  it.each([
    [NOT_FOUND_TTL_MS - 1, 2],
    [NOT_FOUND_TTL_MS, 4],
  ])(
    'makes two lookups of an unknown code, %i ms apart, with %i requests',
    async (intervalMs, requestCount) => {
      await service.lookupProduct(UNKNOWN);
      advanceClock(intervalMs);
      await service.lookupProduct(UNKNOWN);
      expect(await listRequestedRoutes()).toHaveLength(requestCount);
    },
  );

  it('reports not found when both databases say so', async () => {
    expect(await service.lookupProduct(UNKNOWN)).toEqual({
      status: 'not_found',
    });
  });

  it.each([
    { code: '0013000002691', fallbackCode: SAMPLE_BARCODES.upcE },
    { code: '0013000002691' },
  ])('finds %j under its UPC-E digits and keeps its key', async barcode => {
    expect(await service.lookupProduct(barcode)).toMatchObject({
      product: { barcode: '0013000002691', brand: 'Heinz' },
    });
  });

  it('identifies the app and sends no token', async () => {
    await service.lookupProduct(NUTELLA);
    expect(await client.listRequests()).toMatchObject([
      {
        userAgent: expect.stringMatching(/^Labelight\//),
        xUserAgent: expect.stringMatching(/^Labelight\//),
        hasAuthorization: false,
      },
    ]);
  });

  describe('for pet food', () => {
    const createPetFoodClient = setUpProductServer([
      { code: UNKNOWN_BARCODE, product_type: 'petfood' },
    ]);

    it('skips the cosmetics database', async () => {
      client = createPetFoodClient();
      expect(await createProductService(client).lookupProduct(UNKNOWN)).toEqual(
        { status: 'not_found' },
      );
      expect(await listRequestedRoutes()).toEqual(['food']);
    });
  });
});

describe('failures', () => {
  it.each([
    [{ food: 'unavailable' }, 'provider'],
    [{ cosmetics: 'unavailable' }, 'provider'],
    [{ food: 'html_body' }, 'provider'],
    [{ food: 'truncated_json' }, 'provider'],
    [{ food: 'empty_body' }, 'provider'],
    [{ food: 'database_error' }, 'provider'],
    [{ food: 'dropped_connection' }, 'connection'],
  ] as const)('reports %j as a %s failure', async (faults, cause) => {
    await client.setFaults(faults);
    expect(await service.lookupProduct(UNKNOWN)).toEqual({
      status: 'failed',
      cause,
    });
  });

  it('does not read an HTML 404 page as not found', async () => {
    client.endpoints.foodDatabaseUrl += '/moved';
    expect(await createProductService(client).lookupProduct(UNKNOWN)).toEqual({
      status: 'failed',
      cause: 'provider',
    });
  });

  it('reports a timeout as a connection failure', async () => {
    jest.replaceProperty(providerClient.defaults, 'timeout', 50);
    await client.setFaults({ food: 'timeout' });
    expect(await service.lookupProduct(NUTELLA)).toEqual({
      status: 'failed',
      cause: 'connection',
    });
  });

  it('fails without a request when offline', async () => {
    client.isOnline.setValue(false);
    expect(await service.lookupProduct(NUTELLA)).toEqual({
      status: 'failed',
      cause: 'connection',
    });
    expect(await client.listRequests()).toEqual([]);
  });

  it('fails without a request when aborted', async () => {
    expect(
      await service.lookupProduct(NUTELLA, AbortSignal.abort()),
    ).toMatchObject({ status: 'failed' });
    expect(await client.listRequests()).toEqual([]);
  });
});

describe('rate limit', () => {
  it('sends no request above the published limit', async () => {
    for (let index = 0; index < READS_PER_MINUTE; index++) {
      await service.lookupProduct({ code: String(4_999_999_000_000 + index) });
    }
    expect(await service.lookupProduct(NUTELLA)).toEqual({
      status: 'failed',
      cause: 'rate_limit',
      retryAfterMs: 60_000,
    });
    expect(await client.listRequests()).toHaveLength(2 * READS_PER_MINUTE);
  });

  it('backs off for one minute after a 429', async () => {
    await client.setFaults({ food: 'rate_limited' });
    await service.lookupProduct(NUTELLA);
    await client.setFaults({});
    advanceClock(59_000);
    expect(await service.lookupProduct(NUTELLA)).toMatchObject({
      cause: 'rate_limit',
      retryAfterMs: 1000,
    });
    advanceClock(1000);
    expect(await service.lookupProduct(NUTELLA)).toMatchObject(FOUND_NUTELLA);
  });
});

describe('cache', () => {
  it('serves a product for seven days, also after a restart', async () => {
    await service.lookupProduct(NUTELLA);
    await new Promise(setImmediate);
    advanceClock(CACHE_TTL_MS - 1);
    expect(
      await createProductService(client).lookupProduct(NUTELLA),
    ).toMatchObject(FOUND_NUTELLA);
    expect(await client.listRequests()).toHaveLength(1);
  });

  it('refreshes an expired product', async () => {
    await service.lookupProduct(NUTELLA);
    advanceClock(CACHE_TTL_MS);
    expect(await service.lookupProduct(NUTELLA)).toMatchObject(FOUND_NUTELLA);
    expect(await client.listRequests()).toHaveLength(2);
  });

  it('returns the expired copy with its date when the refresh fails', async () => {
    await service.lookupProduct(NUTELLA);
    advanceClock(CACHE_TTL_MS);
    client.isOnline.setValue(false);
    expect(await service.lookupProduct(NUTELLA)).toMatchObject({
      hasRefreshFailed: true,
      product: { fetchedAt: '2027-01-05T10:00:00.000Z' },
    });
  });

  it.each(['getMany', 'setMany'] as const)(
    'finds a product when %s rejects',
    async method => {
      jest
        .spyOn(client.storage, method)
        .mockRejectedValue(new Error('I/O error'));
      expect(await service.lookupProduct(NUTELLA)).toMatchObject(FOUND_NUTELLA);
    },
  );

  it('does not wait for a storage write', async () => {
    jest
      .spyOn(client.storage, 'setMany')
      .mockReturnValue(new Promise(() => undefined));
    void service.cacheProduct(buildProduct());
    expect(await service.lookupProduct(NUTELLA)).toMatchObject(FOUND_NUTELLA);
  });

  it('serves a product straight after an unawaited cacheProduct', async () => {
    const product = buildProduct({ barcode: UNKNOWN_BARCODE });
    void service.cacheProduct(product);
    expect(await service.lookupProduct(UNKNOWN)).toMatchObject({ product });
  });

  it('keeps the newer of two copies', async () => {
    await service.lookupProduct(NUTELLA);
    await service.cacheProduct(
      buildProduct({ barcode: NUTELLA.code, name: 'Older copy' }),
    );
    expect(await service.getCachedProduct(NUTELLA.code)).toMatchObject({
      name: 'Nutella',
    });
  });

  it('does not store a label result', async () => {
    await service.cacheProduct(
      buildProduct({ barcode: UNKNOWN_BARCODE, source: 'ai_label' }),
    );
    expect(await service.getCachedProduct(UNKNOWN_BARCODE)).toBeNull();
  });
});
