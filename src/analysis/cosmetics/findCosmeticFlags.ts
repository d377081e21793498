import { COSMETIC_CLASSES, type CosmeticFlag } from '../../types/cosmetic.type';
import type { IngredientList } from '../../types/ingredientList.type';
import { findRuleMatches } from './findRuleMatches';

/** The classes that have an ingredient in `list`, in the order of `COSMETIC_CLASSES`. */
export function findCosmeticFlags(list: IngredientList): CosmeticFlag[] {
  return COSMETIC_CLASSES.map(cosmeticClass => ({
    class: cosmeticClass,
    matches: findRuleMatches(list, cosmeticClass),
  })).filter(flag => flag.matches.length > 0);
}
