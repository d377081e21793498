import { MemoryStorage } from '../../dev/MemoryStorage';
import {
  createProductCache,
  MAX_CACHED_PRODUCTS,
} from '../../src/storage/productCache';
import { buildProduct } from '../support/buildProduct';

const FIRST_BARCODE = 8400000000000;

jest.useFakeTimers();

describe('after 10,000 products', () => {
  const storage = new MemoryStorage();
  const cache = createProductCache(
    storage,
    async () => new Set([String(FIRST_BARCODE)]),
  );

  beforeAll(async () => {
    for (let index = 0; index < 10_000; index++) {
      const barcode = String(FIRST_BARCODE + index);
      await cache.writeEntry(barcode, buildProduct({ barcode }));
    }
    await jest.runAllTimersAsync();
  });
  afterEach(() => jest.restoreAllMocks());

  it('holds the limit plus the pinned product', async () => {
    const keys = (await storage.getAllKeys()).filter(key =>
      key.startsWith('productCache/'),
    );
    expect(keys).toHaveLength(MAX_CACHED_PRODUCTS + 1);
    expect(keys).toContain(`productCache/${FIRST_BARCODE}`);
  });

  it('writes less than 1 kB in addition to the product', async () => {
    const setMany = jest.spyOn(storage, 'setMany');
    const product = buildProduct();
    await cache.writeEntry(product.barcode, product);
    const overhead =
      JSON.stringify(setMany.mock.calls).length -
      JSON.stringify(product).length;
    expect(overhead).toBeGreaterThan(0);
    expect(overhead).toBeLessThan(1000);
  });

  it('reads two keys and lists none for a miss and its write', async () => {
    const getMany = jest.spyOn(storage, 'getMany');
    const getAllKeys = jest.spyOn(storage, 'getAllKeys');
    await cache.readEntry('96385074');
    await cache.writeEntry('96385074', buildProduct({ barcode: '96385074' }));
    expect(getMany.mock.calls.flat(2)).toHaveLength(2);
    expect(getAllKeys).not.toHaveBeenCalled();
  });
});
