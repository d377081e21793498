import {
  PROVIDER_OUTAGE,
  type Faults,
} from '../../../dev/productServer/protocol';
import {
  SAMPLE_BARCODES,
  UNKNOWN_BARCODE,
} from '../../../dev/samples/sampleBarcodes';
import { setUpDateNow } from '../../support/setUpDateNow';
import { setUpProductServer } from '../../support/setUpProductServer';

const { nutella, shampoo } = SAMPLE_BARCODES;

const createClient = setUpProductServer();
let client: ReturnType<typeof createClient>;
beforeEach(() => {
  client = createClient();
});

function fetchApi(path: string, options?: RequestInit) {
  return fetch(`${client.endpoints.foodDatabaseUrl}/api/v2/${path}`, options);
}

async function fetchBody(path: string) {
  return (await fetchApi(path)).json();
}

describe('product read', () => {
  it.each([
    [`${nutella}.json`, 200, 'product found'],
    [nutella, 200, 'product found'],
    [UNKNOWN_BARCODE, 404, 'product not found'],
    ['12', 200, 'no code or invalid code'],
    [shampoo, 404, 'product found with a different product type: beauty'],
  ])('answers %s with %i and "%s"', async (code, status, message) => {
    const response = await fetchApi(`product/${code}`);
    expect(response.status).toBe(status);
    expect((await response.json()).status_verbose).toBe(message);
  });

  it('returns the normalised code', async () => {
    expect(await fetchBody('product/51500240908')).toMatchObject({
      code: '0051500240908',
      status: 1,
    });
  });

  it('returns only the requested fields that have a value', async () => {
    const { product } = await fetchBody(
      `product/${nutella}?fields=brands,misspelt`,
    );
    expect(product).toEqual({ brands: 'Ferrero' });
  });

  it('redirects product_type=all to the other database', async () => {
    const response = await fetchApi(`product/${shampoo}?product_type=all`);
    expect(response.url).toContain(client.endpoints.cosmeticsDatabaseUrl);
  });
});

describe('category search', () => {
  it.each([
    ['categories_tags=en:cocoa-and-hazelnuts-spreads', 5],
    ['categories_tags=en:cocoa-and-hazelnuts-spreads|en:peanut-butters', 12],
    ['categories_tags=en:cocoa-and-hazelnuts-spreads,en:peanut-butters', 0],
    [
      'categories_tags=en:cocoa-and-hazelnuts-spreads&allergens_tags=-en:milk',
      4,
    ],
    ['categories_tags=en:peanut-butters&cc=es&search_terms=ignored', 3],
    ['unknown_tags=en:milk', 0],
  ])('matches %s with %i products', async (query, count) => {
    expect((await fetchBody(`search?${query}`)).count).toBe(count);
  });

  it('returns page as a string and page_count as the product count', async () => {
    expect(await fetchBody('search?page=2&page_size=3')).toMatchObject({
      page: '2',
      page_count: 3,
      skip: 3,
    });
  });

  it('refuses a page above 10', async () => {
    expect((await fetchApi('search?page=11')).status).toBe(401);
  });
});

describe('faults', () => {
  setUpDateNow();

  it('affect only the client that set them', async () => {
    await createClient().setFaults(PROVIDER_OUTAGE);
    expect((await fetchApi(`product/${nutella}`)).status).toBe(200);
  });

  it.each([
    ['unavailable', '*'],
    ['unavailable_without_cors', null],
  ] as const)('answer %s with the allowed origin %s', async (fault, origin) => {
    await client.setFaults({ categorySearch: fault });
    const { headers } = await fetchApi('search');
    expect(headers.get('Access-Control-Allow-Origin')).toBe(origin);
  });

  it('do not affect a preflight request', async () => {
    await client.setFaults(PROVIDER_OUTAGE);
    expect((await fetchApi('search', { method: 'OPTIONS' })).status).toBe(204);
  });

  it('enforce the published limit on demand', async () => {
    await client.setFaults({ categorySearch: 'published_rate_limit' });
    const responses = await Promise.all(
      Array.from({ length: 11 }, () => fetchApi('search?fields=code')),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  it('reject an unknown name', async () => {
    await expect(
      client.setFaults({ drinks: 'slow' } as Faults),
    ).rejects.toThrow('400');
  });
});

describe('images', () => {
  it.each([
    ['image_url', 400],
    ['image_front_small_url', 200],
  ])('serves %s as a PNG of %i pixels', async (field, width) => {
    const { product } = await fetchBody(`product/${nutella}`);
    const image = Buffer.from(
      await (await fetch(product[field])).arrayBuffer(),
    );
    expect(image.toString('ascii', 1, 4)).toBe('PNG');
    expect(image.readUInt32BE(16)).toBe(width);
  });

  it('answers 404 for the broken image', async () => {
    const { product } = await fetchBody(
      `product/${SAMPLE_BARCODES.brokenImage}`,
    );
    expect((await fetch(product.image_url)).status).toBe(404);
  });
});

it('lists every sample', async () => {
  const samples = await client.listSamples();
  expect(samples.map(sample => sample.barcode)).toEqual(
    Object.values(SAMPLE_BARCODES),
  );
});

describe('with productsFile', () => {
  const createFileClient = setUpProductServer([
    { code: '012345678905' },
    { code: '96385074', product_type: 'beauty' },
  ]);

  it("lists the file's records in place of the samples", async () => {
    expect(await createFileClient().listSamples()).toMatchObject([
      { barcode: '0012345678905', kind: 'food' },
      { barcode: '96385074', kind: 'cosmetic' },
    ]);
  });
});
