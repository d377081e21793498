import type { ParsedList, TermMatch } from '../../types/ingredientList.type';
import type { NovaGroup } from '../../types/product.type';
import { startsIngredient } from '../parser/boundaries';
import type { TextReading } from '../readText';
import { hasClass, isContentWord, isFoodWord } from '../terms/wordClasses';
import {
  findMarkerMatches,
  getAdditiveGroup,
  isCulinaryMarker,
  NOVA_MARKERS,
} from './novaMarkers';

/** An unknown word could be a marker, so a green light needs nearly every word known. */
const MAX_UNKNOWN_SHARE_FOR_GREEN = 0.34;

/** Whether every ingredient outside brackets is a fat, a sugar, salt, starch or vinegar. */
function hasOnlyCulinaryIngredients(
  { words, matches }: ParsedList,
  markers: readonly TermMatch[],
): boolean {
  const culinaryIndexes = new Set(
    markers
      .filter(match => isCulinaryMarker(match.value))
      .map(match => match.first),
  );
  const foodIndexes = new Set(
    matches
      .filter(
        ({ category }) =>
          category === 'allergen' ||
          category === 'typicalAllergen' ||
          category === 'origin',
      )
      .map(match => match.first),
  );
  let hasCulinaryIngredient = false;
  let isCulinary = false;
  let isFood = false;
  const hasOtherFood = words.some((word, index) => {
    if (word.depth === 0 && word.presence === 'listed') {
      isCulinary ||= culinaryIndexes.has(index);
      isFood ||=
        foodIndexes.has(index) ||
        isFoodWord(word) ||
        (!word.entry && isContentWord(word));
    }
    const nextWord = words[index + 1];
    if (!startsIngredient(nextWord) && !hasClass(nextWord, 'and')) return false;
    const isOtherFood = isFood && !isCulinary;
    hasCulinaryIngredient ||= isCulinary;
    isCulinary = false;
    isFood = false;
    return isOtherFood;
  });
  return hasCulinaryIngredient && !hasOtherFood;
}

function isWellKnown({ words }: ParsedList): boolean {
  const contentWords = words.filter(isContentWord);
  const unknownCount = contentWords.filter(word => !word.entry).length;
  return unknownCount <= MAX_UNKNOWN_SHARE_FOR_GREEN * contentWords.length;
}

/** The highest group among the list's markers; `null` when the list is not known well enough. */
export function estimateNovaGroup({
  list,
  additives,
}: TextReading): NovaGroup | null {
  if (list.status !== 'recognised') return null;
  const markers = findMarkerMatches(list);
  const groups = markers
    .map(match => NOVA_MARKERS[match.value]?.group)
    .concat(additives.map(({ code }) => getAdditiveGroup(code)));
  if (groups.includes(4)) return 4;

  const isCulinary =
    markers.every(match => match.value !== 'processed_food') &&
    hasOnlyCulinaryIngredients(list, markers);
  if (groups.includes(3) && !isCulinary) return 3;
  if (!isWellKnown(list)) return null;
  return isCulinary ? 2 : 1;
}
