import novaData from '../../data/terms/nova.json';
import type { ParsedList, TermMatch } from '../../types/ingredientList.type';
import type { LocalizedText } from '../../types/locale.type';

export interface NovaMarker {
  group: number;
  name: LocalizedText;
  /** The database's names for the marker in `Product.novaMarkerTags`. */
  tags: string[];
}

/** Keyed by the values of the term categories `novaMarker` and `additiveClass`. */
export const NOVA_MARKERS: Record<string, NovaMarker> = novaData.markers;

/** Whether `markerId` is a group 2 food when it stands alone, as salt and oil are. */
export function isCulinaryMarker(markerId: string): boolean {
  return novaData.culinaryMarkers.includes(markerId);
}

/** Additives that change taste, colour or texture give group 4, and most others give 3. */
export function getAdditiveGroup(code: string): 1 | 3 | 4 {
  if (novaData.group1Additives.includes(code)) return 1;
  const number = parseInt(code.slice(1).replace('xx', '00'), 10);
  return novaData.group4AdditiveRanges.some(
    ({ min, max }) => number >= min && number <= max,
  )
    ? 4
    : 3;
}

export function findMarkerMatches({ words, matches }: ParsedList): TermMatch[] {
  return matches.filter(
    ({ category, value, first }) =>
      (category === 'novaMarker' || category === 'additiveClass') &&
      value in NOVA_MARKERS &&
      words[first]?.presence === 'listed',
  );
}
