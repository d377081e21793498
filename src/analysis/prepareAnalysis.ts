import { getTermIndex } from './terms/termIndex';

/** Builds the term index ahead of the first scan. Call it after the first frame. */
export function prepareAnalysis(): void {
  getTermIndex();
}
