import type { ParsedList } from '../types/ingredientList.type';
import { findAdditives, type AdditiveMatch } from './additives/findAdditives';
import { findAllergens, type AllergenMatch } from './allergens/findAllergens';
import type { TextSource } from './evidence';
import {
  parseIngredientList,
  type ParseOptions,
} from './parser/parseIngredientList';

/** A parsed text with the findings that several rules share. */
export interface TextReading {
  source: TextSource;
  list: ParsedList;
  /** The additives that are in the product, without those of precautions. */
  additives: AdditiveMatch[];
  allergens: AllergenMatch[];
}

export interface ReadOptions extends ParseOptions {
  hasGlutenFreeLabel?: boolean;
}

export function readText(
  text: string,
  source: TextSource,
  options: ReadOptions = {},
): TextReading {
  const list = parseIngredientList(text, options);
  const additives = findAdditives(list);
  return {
    source,
    list,
    additives: additives.filter(
      ({ first }) => list.words[first]?.presence === 'listed',
    ),
    allergens: findAllergens(
      list,
      additives,
      options.hasGlutenFreeLabel ?? false,
    ),
  };
}
