import {
  SAMPLE_BARCODES,
  type SampleName,
} from '../../dev/samples/sampleBarcodes';
import { analyzeProduct } from '../../src/analysis/analyzeProduct';
import { selectAlternatives } from '../../src/analysis/selectAlternatives';
import { parseTypedBarcode } from '../../src/helpers/barcode.helper';
import { createAlternativesService } from '../../src/services/alternatives.service';
import { createProductService } from '../../src/services/product.service';
import type { Household } from '../../src/types/profile.type';
import { buildMember } from '../support/buildMember';
import {
  setUpProductServer,
  SPAIN_LOCALE,
  US_LOCALE,
} from '../support/setUpProductServer';

const HOUSEHOLD: Household = [buildMember()];

const createClient = setUpProductServer();

async function lookupSample(name: SampleName) {
  const input = parseTypedBarcode(SAMPLE_BARCODES[name]);
  if ('error' in input) throw new Error(`${name}: invalid ${input.error}`);
  const result = await createProductService(createClient()).lookupProduct(
    input.barcode,
  );
  if (result.status !== 'found') throw new Error(`${name}: ${result.status}`);
  return result.product;
}

it('finds a different product for each typed sample barcode', async () => {
  const names = Object.keys(SAMPLE_BARCODES) as SampleName[];
  const products = await Promise.all(names.map(lookupSample));
  expect(new Set(products.map(({ barcode }) => barcode)).size).toBe(
    names.length,
  );
});

it.each<[SampleName, object]>([
  ['nutella', { light: 'red', score: 25 }],
  ['ketchup', { light: 'orange' }],
  ['oatFlakes', { light: 'green' }],
  ['noIngredientList', { light: 'grey', listStatus: 'missing' }],
  ['estimatedNova', { nova: { isEstimated: true } }],
  ['unreadableLanguage', { listStatus: 'unrecognised' }],
  [
    'palmOilNoodles',
    { ingredientsText: expect.stringContaining('aceite de palma') },
  ],
  ['tracesOnly', { allergens: { milk: { state: 'may_contain' } } }],
  ['untaggedAllergen', { allergens: { milk: { state: 'contains' } } }],
  ['storeInternalCode', { allergens: { milk: { state: 'unknown' } } }],
  [
    'almondLotion',
    { kind: 'cosmetic', allergens: { nuts: { state: 'contains' } } },
  ],
  ['cosmeticFiledAsFood', { kind: 'cosmetic' }],
])('shows the described state for %s', async (name, expected) => {
  expect(analyzeProduct(await lookupSample(name))).toMatchObject(expected);
});

describe.each([US_LOCALE, SPAIN_LOCALE])('in $countryCode', locale => {
  it.each(['nutella', 'peanutButter'] as const)(
    '%s has several alternatives',
    async name => {
      const client = createClient();
      client.locale.setValue(locale);
      const product = await lookupSample(name);
      const candidates =
        await createAlternativesService(client).fetchCandidates(product);
      const alternatives = selectAlternatives(product, candidates, HOUSEHOLD, {
        hasPersonalAlerts: false,
      });
      expect(alternatives.length).toBeGreaterThanOrEqual(3);
    },
  );
});
