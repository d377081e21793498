import { isSameJson } from '../../helpers/derivedObservable.helper';
import { normalizeInput } from '../../helpers/validation.helper';
import type { ProductSummary } from '../../types/product.type';
import type { RecordOf } from './userRecord';

// The server's limits, in code points.
const MAX_TEXT_LENGTH = 300;
const MAX_URL_LENGTH = 1000;
const MAX_ADDITIVES = 100;

type ProductRecord = RecordOf<'historyEntry' | 'collectionItem'>;

function truncateText(text: string | null): string | null {
  const characters = Array.from(normalizeInput(text ?? ''));
  return characters.slice(0, MAX_TEXT_LENGTH).join('').trimEnd() || null;
}

/** Fits `product` to the server's limits, so that no database product is refused. */
export function toStoredSummary(product: ProductSummary): ProductSummary {
  const imageUrl = normalizeInput(product.imageUrl ?? '');
  return {
    name: truncateText(product.name),
    brand: truncateText(product.brand),
    imageUrl: imageUrl && imageUrl.length <= MAX_URL_LENGTH ? imageUrl : null,
    kind: product.kind,
    light: product.light,
    score: product.score,
    additives: product.additives.slice(0, MAX_ADDITIVES),
  };
}

/** Returns a new version of each record whose summary differs from `product`. */
export function replaceSummaries(
  records: readonly ProductRecord[],
  product: ProductSummary,
): ProductRecord[] {
  const summary = toStoredSummary(product);
  return records
    .filter(record => !isSameJson(record.product, summary))
    .map(record => ({ ...record, product: summary }));
}
