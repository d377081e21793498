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

/** A label result alone has no name, brand or image, so those of `previous` are kept. */
export function mergeSummaries(
  previous: ProductSummary | undefined,
  product: ProductSummary,
): ProductSummary {
  return toStoredSummary({
    ...product,
    name: product.name ?? previous?.name ?? null,
    brand: product.brand ?? previous?.brand ?? null,
    imageUrl: product.imageUrl ?? previous?.imageUrl ?? null,
  });
}

/** Returns a new version of each record whose summary `product` changes. */
export function replaceSummaries(
  records: readonly ProductRecord[],
  product: ProductSummary,
): ProductRecord[] {
  return records.flatMap(record => {
    const summary = mergeSummaries(record.product, product);
    return isSameJson(record.product, summary)
      ? []
      : [{ ...record, product: summary }];
  });
}
