import type {
  ParsedList,
  TermMatch,
  Word,
  WordRange,
} from '../../types/ingredientList.type';
import type { Allergen } from '../../types/profile.type';
import { getAdditiveAllergen } from '../additives/additiveSources';
import type { AdditiveMatch } from '../additives/findAdditives';
import { startsIngredient } from '../parser/boundaries';
import { hasClass, isFoodWord } from '../terms/wordClasses';
import { createClaimLookup } from './createClaimLookup';

/**
 * - `ingredient`: the product contains the allergen.
 * - `recipe`: it contains a food that is made with the allergen, such as bread.
 * - `derivative`: an exempt derivative, or oats that are declared gluten-free.
 * - `possible`: a flavouring, or a food that often has the allergen.
 * - `precaution`: a "may contain" statement.
 */
export type AllergenBasis =
  'ingredient' | 'recipe' | 'derivative' | 'possible' | 'precaution';

export interface AllergenMatch extends WordRange {
  allergen: Allergen;
  basis: AllergenBasis;
}

const ALLERGEN_CATEGORIES = ['allergen', 'typicalAllergen', 'possibleAllergen'];
const MAX_NAME_LENGTH = 8;
const MAX_LOOKAHEAD = 20;

/** Whether the label spells out the recipe: "noodles (rice, water)", but not "pasta (spinach)". */
function hasSublist(words: readonly Word[], { last }: WordRange): boolean {
  const following = words.slice(last + 1, last + 1 + MAX_LOOKAHEAD);
  const startIndex = following.findIndex(startsIngredient);
  const start = following[startIndex];
  if (start?.boundary !== 'open' && start?.boundary !== 'colon') return false;
  // "Flour (with iron and enzymes)" names additions.
  if (startIndex >= MAX_NAME_LENGTH || hasClass(start, 'link')) return false;

  let hasFood = false;
  let hasSeveralItems = false;
  for (const word of following.slice(startIndex)) {
    if (word.depth < start.depth || hasClass(word, 'prose')) break;
    hasFood ||= isFoodWord(word) && !hasClass(word, 'nutrient');
    hasSeveralItems ||= word.boundary === 'separator' || hasClass(word, 'and');
  }
  return hasFood && hasSeveralItems;
}

/** The allergens that `list` names and does not deny. */
export function findAllergens(
  list: ParsedList,
  additives: readonly AdditiveMatch[],
  hasGlutenFreeLabel: boolean,
): AllergenMatch[] {
  const { words, matches } = list;
  const isClaimedAbsent = createClaimLookup(list);

  function getBasis(match: TermMatch): AllergenBasis | null {
    const word = words[match.last];
    if (word?.presence === 'negated') return null;
    if (word?.presence === 'precautionary') return 'precaution';

    const isDenied =
      isClaimedAbsent(match) ||
      (hasGlutenFreeLabel && match.value === 'gluten');
    if (match.category !== 'allergen' && (isDenied || hasSublist(words, match)))
      return null;
    const derivative = words[match.first]?.derivative;
    if (derivative === match.value || (isDenied && hasClass(word, 'oat')))
      return 'derivative';
    if (derivative === 'flavouring' || match.category === 'possibleAllergen')
      return 'possible';
    return match.category === 'allergen' ? 'ingredient' : 'recipe';
  }

  const allergens: AllergenMatch[] = [];
  matches.forEach(match => {
    const basis =
      ALLERGEN_CATEGORIES.includes(match.category) && getBasis(match);
    if (basis)
      allergens.push({
        allergen: match.value as Allergen,
        basis,
        first: match.first,
        last: match.last,
      });
  });
  for (const { code, first, last } of additives) {
    const allergen = getAdditiveAllergen(code);
    const basis =
      words[first]?.presence === 'listed' ? 'ingredient' : 'precaution';
    if (allergen) allergens.push({ allergen, basis, first, last });
  }
  return allergens.sort((left, right) => left.first - right.first);
}
