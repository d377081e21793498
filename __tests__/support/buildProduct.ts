import { createEmptyProduct } from '../../src/helpers/labelResult.helper';
import type { Product } from '../../src/types/product.type';

type ProductFields = Partial<Omit<Product, 'nutriments'>> & {
  nutriments?: Partial<Product['nutriments']>;
};

/** Builds a food about which nothing is known except `fields`. */
export function buildProduct(fields: ProductFields = {}): Product {
  const emptyProduct = createEmptyProduct('4006381333931');
  return {
    ...emptyProduct,
    fetchedAt: '2027-01-04T10:00:00.000Z',
    ...fields,
    nutriments: { ...emptyProduct.nutriments, ...fields.nutriments },
  };
}
