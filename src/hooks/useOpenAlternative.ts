import { useServices } from '../context/ServicesContext';
import type { ProductRequest } from '../types/navigation.type';
import type { Product } from '../types/product.type';

/** Returns a function that caches an alternative, so that `onOpen` shows it without a request. */
export function useOpenAlternative(
  onOpen: (request: ProductRequest) => void,
): (product: Product) => void {
  const { products } = useServices();
  return product => {
    void products.cacheProduct(product);
    onOpen({ barcode: { code: product.barcode } });
  };
}
