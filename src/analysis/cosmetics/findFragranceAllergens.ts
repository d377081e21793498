import type { IngredientList } from '../../types/ingredientList.type';
import type { TextMatch } from '../../types/text.type';
import { findRuleMatches } from './findRuleMatches';

/** The fragrance allergens that Regulation (EC) No 1223/2009 makes declarable. */
export function findFragranceAllergens(list: IngredientList): TextMatch[] {
  return findRuleMatches(list, 'fragrance_allergens');
}

/** The fragrance allergens that Annex II of that regulation prohibits. */
export function findProhibitedFragrances(list: IngredientList): TextMatch[] {
  return findRuleMatches(list, 'prohibited_fragrances');
}
