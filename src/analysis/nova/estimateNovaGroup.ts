import type {
  ParsedList,
  TermMatch,
  Word,
} from '../../types/ingredientList.type';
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

/** The words of each ingredient outside brackets. "And" also separates ingredients. */
function groupTopLevelWords(words: readonly Word[]): Word[][] {
  const groups: Word[][] = [];
  for (const word of words) {
    if (startsIngredient(word) || hasClass(word, 'and')) groups.push([]);
    if (word.depth === 0 && isContentWord(word))
      groups[groups.length - 1]?.push(word);
  }
  return groups;
}

function canNameFood(word: Word): boolean {
  return (
    !word.entry ||
    isFoodWord(word) ||
    (hasClass(word, 'alert') && hasClass(word, 'term'))
  );
}

/** Whether every ingredient is a fat, a sugar, salt, starch or vinegar. */
function hasOnlyCulinaryIngredients(
  { words }: ParsedList,
  markers: readonly TermMatch[],
): boolean {
  const ingredientMarkers = markers.filter(
    match => match.category === 'novaMarker',
  );
  const markersByWord = new Map(
    ingredientMarkers.map(match => [words[match.first], match.value]),
  );

  function isCulinaryIngredient(group: Word[]): boolean {
    const groupMarkers = new Set(
      group.flatMap(word => markersByWord.get(word) ?? []),
    );
    // Several markers are a list without separators: "corn meal cane sugar sea salt".
    return (
      groupMarkers.size === 1 ||
      group.every(word => markersByWord.has(word) || !canNameFood(word))
    );
  }

  return (
    ingredientMarkers.length > 0 &&
    ingredientMarkers.every(match => isCulinaryMarker(match.value)) &&
    groupTopLevelWords(words).every(isCulinaryIngredient)
  );
}

function hasSufficientCoverage({ words }: ParsedList): boolean {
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

  const isCulinary = hasOnlyCulinaryIngredients(list, markers);
  if (groups.includes(3) && !isCulinary) return 3;
  if (!hasSufficientCoverage(list)) return null;
  return isCulinary ? 2 : 1;
}
