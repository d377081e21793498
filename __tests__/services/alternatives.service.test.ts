import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import {
  createAlternativesService,
  type AlternativesService,
} from '../../src/services/alternatives.service';
import { createProductService } from '../../src/services/product.service';
import { SEARCHES_PER_MINUTE } from '../../src/services/provider/providerApi';
import { CACHE_TTL_MS } from '../../src/storage/productCache';
import { buildProduct } from '../support/buildProduct';
import { setUpDateNow } from '../support/setUpDateNow';
import {
  setUpProductServer,
  SPAIN_LOCALE,
  US_LOCALE,
} from '../support/setUpProductServer';

const PEANUT_BUTTER = buildProduct({ comparisonCategory: 'en:peanut-butters' });

const createClient = setUpProductServer();
const advanceClock = setUpDateNow();
let client: ReturnType<typeof createClient>;
let service: AlternativesService;
beforeEach(() => {
  client = createClient();
  service = createAlternativesService(client);
});

async function fetchBarcodes() {
  return (await service.fetchCandidates(PEANUT_BUTTER)).map(
    product => product.barcode,
  );
}

it("returns only products sold in the phone's current country", async () => {
  expect(await fetchBarcodes()).not.toContain(SAMPLE_BARCODES.purePeanutButter);
  client.locale.setValue(SPAIN_LOCALE);
  expect(await fetchBarcodes()).toContain(SAMPLE_BARCODES.purePeanutButter);
});

it('sends the country code GB as uk', async () => {
  client.locale.setValue({ ...US_LOCALE, countryCode: 'GB' });
  await fetchBarcodes();
  expect(await client.listRequests()).toMatchObject([{ query: { cc: 'uk' } }]);
});

it('returns candidates as complete as a lookup', async () => {
  const code = SAMPLE_BARCODES.mixedNutButter;
  const candidates = await service.fetchCandidates(PEANUT_BUTTER);
  expect(await createProductService(client).lookupProduct({ code })).toEqual({
    status: 'found',
    hasRefreshFailed: false,
    product: candidates.find(({ barcode }) => barcode === code),
  });
});

it('caches a category until its TTL ends', async () => {
  await fetchBarcodes();
  await fetchBarcodes();
  expect(await client.listRequests()).toHaveLength(1);
  advanceClock(CACHE_TTL_MS);
  await fetchBarcodes();
  expect(await client.listRequests()).toHaveLength(2);
});

it('returns nothing offline, even for a cached category', async () => {
  await fetchBarcodes();
  client.isOnline.setValue(false);
  expect(await fetchBarcodes()).toEqual([]);
});

it.each(['unavailable', 'html_body', 'database_error'] as const)(
  'returns nothing and caches nothing after the fault %s',
  async fault => {
    await client.setFaults({ categorySearch: fault });
    expect(await fetchBarcodes()).toEqual([]);
    await client.setFaults({});
    expect(await fetchBarcodes()).toContain(SAMPLE_BARCODES.plainPeanutButter);
  },
);

it('sends no request for a cosmetic or a product without a category', async () => {
  await service.fetchCandidates({ ...PEANUT_BUTTER, kind: 'cosmetic' });
  await service.fetchCandidates(buildProduct());
  expect(await client.listRequests()).toEqual([]);
});

it('sends no request above the published limit', async () => {
  for (let index = 0; index <= SEARCHES_PER_MINUTE; index++) {
    await service.fetchCandidates(
      buildProduct({ comparisonCategory: `en:category-${index}` }),
    );
  }
  expect(await client.listRequests()).toHaveLength(SEARCHES_PER_MINUTE);
});
