import { normalizeGtin } from '../../helpers/gtin.helper';
import { foldText } from '../../helpers/text.helper';
import { removeDuplicates } from '../../helpers/unique.helper';
import type { Language } from '../../types/locale.type';
import type { SearchHit } from '../../types/lookup.type';
import type { IdentityRecord } from './providerRecord';

const TAG_LANGUAGE_PREFIX = /^[a-z]{2}:/;

/**
 * `barcode` is empty when the record has no code. Eight digits are not expanded as UPC-E,
 * because a record does not tell UPC-E from EAN-8 and the expansion could be another product.
 */
export function parseIdentity(
  record: IdentityRecord,
  language: Language,
): SearchHit {
  const brands = record.brands.map(brand =>
    brand.replace(TAG_LANGUAGE_PREFIX, ''),
  );
  return {
    barcode: record.code ? normalizeGtin(record.code) : '',
    name:
      record[`product_name_${language}`] ??
      record.product_name ??
      record.generic_name ??
      record.product_name_en ??
      record.product_name_es,
    // The database sorts brands, so the first need not be the main one.
    brand: removeDuplicates(brands, foldText).join(', ') || null,
    quantity: record.quantity,
    thumbnailUrl: record.image_front_small_url ?? record.image_url,
  };
}
