import type { WordRange } from '../../types/ingredientList.type';
import type { Allergen, Diet } from '../../types/profile.type';
import { getAdditiveOrigin } from '../additives/additiveSources';
import type { TextReading } from '../readText';

export type IngredientDiet = Exclude<Diet, 'keto'>;

export interface DietMatch extends WordRange {
  diets: readonly IngredientDiet[];
  state: 'conflict' | 'uncertain';
}

const DIETS_BY_ORIGIN: Record<string, readonly IngredientDiet[]> = {
  meat: ['vegan', 'vegetarian'],
  uncertain: ['vegan', 'vegetarian'],
  animal: ['vegan'],
  palm: ['palm_free'],
};

const ALLERGEN_ORIGINS: Partial<Record<Allergen, string>> = {
  milk: 'animal',
  eggs: 'animal',
  fish: 'meat',
  crustaceans: 'meat',
  molluscs: 'meat',
};

/** The ingredients that a diet excludes, in label order. Traces are no conflict. */
export function findDietConflicts({
  list,
  additives,
  allergens,
}: TextReading): DietMatch[] {
  const conflicts: DietMatch[] = [];
  function addConflict(
    origin: string | undefined,
    { first, last }: WordRange,
    isCertain: boolean,
  ): void {
    const diets = origin && DIETS_BY_ORIGIN[origin];
    if (diets)
      conflicts.push({
        diets,
        state: isCertain ? 'conflict' : 'uncertain',
        first,
        last,
      });
  }

  allergens.forEach(match => {
    if (match.basis !== 'precaution')
      addConflict(
        ALLERGEN_ORIGINS[match.allergen],
        match,
        match.basis !== 'possible',
      );
  });
  additives.forEach(match =>
    addConflict(getAdditiveOrigin(match.code), match, true),
  );
  list.matches.forEach(match => {
    if (match.category !== 'origin') return;
    const word = list.words[match.last];
    if (word?.presence === 'listed') {
      addConflict(
        match.value,
        match,
        match.value !== 'uncertain' && word.derivative !== 'flavouring',
      );
    } else if (word?.presence === 'precautionary' && match.value === 'palm') {
      // "Vegetable oil (may contain palm)" names a possible ingredient, not a trace.
      addConflict(match.value, match, false);
    }
  });
  return conflicts.sort((left, right) => left.first - right.first);
}
