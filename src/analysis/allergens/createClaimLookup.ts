import type {
  ParsedList,
  TermMatch,
  Word,
  WordRange,
} from '../../types/ingredientList.type';
import { startsIngredient } from '../parser/boundaries';
import { hasClass, isNameWord } from '../terms/wordClasses';

const MAX_NAME_LENGTH = 6;

function findIngredientRange(words: readonly Word[], index: number): WordRange {
  let first = index;
  let last = index;
  while (index - first < MAX_NAME_LENGTH && !startsIngredient(words[first]))
    first--;
  while (last - index < MAX_NAME_LENGTH && !startsIngredient(words[last + 1]))
    last++;
  return { first, last };
}

/** The words that the claim at `index` is about; `null` when it is about the whole product. */
function findClaimSubject(
  words: readonly Word[],
  index: number,
): WordRange | null {
  const range = findIngredientRange(words, index);
  const hasSubject = words
    .slice(range.first, range.last + 1)
    .some(word => !word.entry || isNameWord(word));
  if (hasSubject) return range;
  return words[range.first]?.boundary === 'open'
    ? findIngredientRange(words, range.first - 1)
    : null;
}

/**
 * Returns a predicate: whether the label claims that the product ("Gluten-free.")
 * or the matched ingredient ("gluten-free pasta") lacks the allergen of `match`.
 */
export function createClaimLookup({
  words,
  matches,
}: ParsedList): (match: TermMatch) => boolean {
  const claims = new Set<string>();
  matches.forEach(({ category, value, first }) => {
    const word = words[first];
    // "Lactose-free" and "wheat-free" do not rule out milk and gluten.
    if (
      category !== 'allergen' ||
      word?.presence !== 'negated' ||
      !hasClass(word, 'allergen_name')
    )
      return;
    const subject = findClaimSubject(words, first);
    if (!subject) claims.add(value);
    else
      for (let index = subject.first; index <= subject.last; index++)
        claims.add(`${value} ${index}`);
  });
  return ({ value, first }) =>
    claims.size > 0 && (claims.has(value) || claims.has(`${value} ${first}`));
}
