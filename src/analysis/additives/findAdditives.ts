import type { ParsedList, WordRange } from '../../types/ingredientList.type';
import { hasClass } from '../terms/wordClasses';
import { isNutrientSource } from './additiveSources';
import { findClassScopes } from './findClassScopes';
import { readAdditiveNumber } from './readAdditiveNumber';

export interface AdditiveMatch extends WordRange {
  code: string;
  /** The class under which the label lists the additive. */
  additiveClass: string | undefined;
}

/** E100 to E169. E170, calcium carbonate, is listed under many classes. */
const COLOUR_CODE = /^E1[0-6]\d\D?$/;

/** "Amaranth" and "turmeric" are additives only where the label calls them colours. */
function matchesClass(
  code: string,
  additiveClass: string | undefined,
): boolean {
  return COLOUR_CODE.test(code)
    ? additiveClass === 'colour'
    : additiveClass !== undefined;
}

/** The additives that `list` gives by name or number, in label order, negated ones excluded. */
export function findAdditives(list: ParsedList): AdditiveMatch[] {
  const classByWord = findClassScopes(list);
  const additives: AdditiveMatch[] = [];

  list.matches.forEach(({ category, value: code, first, last }) => {
    if (category !== 'additive' && category !== 'ambiguousAdditive') return;
    // "Arroz rojo 40%" ends in a quantity.
    if (list.text[list.words[last]?.token.end ?? 0] === '%') return;
    const additiveClass = classByWord.get(first);
    // Ascorbic acid and calcium phosphate are also added as a vitamin and a mineral.
    if (additiveClass === 'nutrient' && isNutrientSource(code)) return;
    if (category === 'additive' || matchesClass(code, additiveClass)) {
      additives.push({ code, first, last, additiveClass });
    }
  });
  list.words.forEach((word, index) => {
    if (!hasClass(word, 'numeral')) return;
    const additiveClass = classByWord.get(index);
    const isInClassScope =
      additiveClass !== undefined && additiveClass !== 'nutrient';
    const number = readAdditiveNumber(list, index, isInClassScope);
    if (number) additives.push({ ...number, additiveClass });
  });

  return additives
    .filter(({ first }) => list.words[first]?.presence !== 'negated')
    .sort((left, right) => left.first - right.first);
}
