import { getCosmeticIndex } from './cosmetics/cosmeticIndex';
import { getTermIndex } from './terms/termIndex';

/** Builds the term indexes ahead of the first scan. Call it after the first frame. */
export function prepareAnalysis(): void {
  getTermIndex();
  getCosmeticIndex();
}
