import type { Product, ProductSummary } from '../types/product.type';
import { analyzeProduct } from './analyzeProduct';

export function summarizeProduct(product: Product): ProductSummary {
  const { kind, light, score, additives } = analyzeProduct(product);
  return {
    name: product.name,
    brand: product.brand,
    imageUrl: product.thumbnailUrl ?? product.imageUrl,
    kind,
    light,
    score,
    additives: additives.map(additive => additive.code),
  };
}
