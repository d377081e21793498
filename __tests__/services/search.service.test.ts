import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { SEARCHES_PER_MINUTE } from '../../src/services/provider/providerApi';
import {
  createSearchService,
  type SearchService,
} from '../../src/services/search.service';
import {
  setUpProductServer,
  SPAIN_LOCALE,
} from '../support/setUpProductServer';

const createClient = setUpProductServer();
let client: ReturnType<typeof createClient>;
let service: SearchService;
beforeEach(() => {
  client = createClient();
  service = createSearchService(client);
});

it('finds food by name and brand', async () => {
  expect(await service.searchByName('Ferrero NUTELLA')).toEqual({
    status: 'found',
    hits: [
      {
        barcode: SAMPLE_BARCODES.nutella,
        name: 'Nutella',
        brand: 'Ferrero',
        quantity: '400 g',
        thumbnailUrl: expect.stringMatching(/200\.png$/),
      },
    ],
  });
});

it("searches in the app's language and in English", async () => {
  client.locale.setValue(SPAIN_LOCALE);
  await service.searchByName('avena');
  expect(await client.listRequests()).toMatchObject([
    { query: { langs: 'es,en' } },
  ]);
});

it.each([
  ['Coca-Cola (zero', 'coca cola zero'],
  ['mac AND "cheese', 'mac and cheese'],
  ['brands:M&M’s*', "brands m m's"],
  ["shake 'n bake", 'shake n bake'],
])('sends %s as plain words', async (query, q) => {
  await service.searchByName(query);
  expect(await client.listRequests()).toMatchObject([{ query: { q } }]);
});

it('sends no request for a query without words', async () => {
  expect(await service.searchByName(' *? ')).toEqual({
    status: 'found',
    hits: [],
  });
  expect(await client.listRequests()).toEqual([]);
});

it.each(['unavailable', 'html_body', 'database_error'] as const)(
  'reports the fault %s as a provider failure',
  async fault => {
    await client.setFaults({ nameSearch: fault });
    expect(await service.searchByName('nutella')).toEqual({
      status: 'failed',
      cause: 'provider',
    });
  },
);

it('sends no request above the published limit', async () => {
  for (let index = 0; index < SEARCHES_PER_MINUTE; index++) {
    await service.searchByName('nutella');
  }
  expect(await service.searchByName('nutella')).toMatchObject({
    cause: 'rate_limit',
  });
  expect(await client.listRequests()).toHaveLength(SEARCHES_PER_MINUTE);
});
