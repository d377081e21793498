import type { Word } from '../../types/ingredientList.type';
import { hasClass } from '../terms/wordClasses';
import type { Candidate } from './matchTerms';

const MAX_DECLARATION_LENGTH = 16;

/**
 * An `allergen` exception also cancels the typical and possible forms of its
 * allergen, unless they continue past it ("hazelnut milk chocolate") or have
 * the same words, which marks an ambiguous phrase ("pomme noisette").
 */
function cancelsMatch(exception: Candidate, match: Candidate): boolean {
  if (exception.value !== match.value) return false;
  if (exception.category === match.category) return true;
  const hasSameRange =
    match.first === exception.first && match.last === exception.last;
  return (
    exception.category === 'allergen' &&
    match.last <= exception.last &&
    !hasSameRange
  );
}

function canBeDeclared(word: Word): boolean {
  return (
    hasClass(word, 'allergen_name') ||
    (hasClass(word, 'plant') && hasClass(word, 'alert'))
  );
}

/** In "contains wheat, soy milk" a comma is missing: a declaration names allergens, not foods. */
function joinsDeclaredAllergens(
  { first, last }: Candidate,
  words: readonly Word[],
  cueEnd: number | null,
): boolean {
  if (cueEnd === null || first - cueEnd > MAX_DECLARATION_LENGTH) return false;
  return (
    hasClass(words[last], 'allergen_name') &&
    words.slice(first, last).every(canBeDeclared) &&
    words
      .slice(cueEnd + 1, first + 1)
      .every(word => word.boundary !== 'sentence' && hasClass(word, 'alert'))
  );
}

/** Removes the exceptions and the matches that they cancel. */
export function applyExceptions(
  candidates: readonly Candidate[],
  words: readonly Word[],
): readonly Candidate[] {
  if (!candidates.some(({ meaning }) => meaning.isException)) return candidates;
  const exceptionsByWord = new Map<number, Candidate[]>();
  let cueEnd: number | null = null;
  candidates.forEach(candidate => {
    const { isException, value } = candidate.meaning;
    if (value === 'contains' || value === 'precaution') cueEnd = candidate.last;
    if (!isException) return;
    if (joinsDeclaredAllergens(candidate, words, cueEnd)) return;
    for (let index = candidate.first; index <= candidate.last; index++) {
      exceptionsByWord.set(
        index,
        [candidate].concat(exceptionsByWord.get(index) ?? []),
      );
    }
  });
  return candidates.filter(match => {
    if (match.meaning.isException) return false;
    for (let index = match.first; index <= match.last; index++) {
      if (
        exceptionsByWord
          .get(index)
          ?.some(exception => cancelsMatch(exception, match))
      )
        return false;
    }
    return true;
  });
}
