import { isStoreInternalCode } from '../helpers/barcode.helper';
import type { Product } from '../types/product.type';

/** False when the list may be another product's, or when a database's alerts are not on the phone. */
export function isDataComplete({
  barcode,
  labelResult,
  databaseProduct,
}: Product): boolean {
  const isRecordMissing = labelResult?.hasDatabaseRecord && !databaseProduct;
  return !isStoreInternalCode(barcode) && !isRecordMissing;
}
