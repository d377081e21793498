import type { TextMatch } from './text.type';

export const COSMETIC_CLASSES = [
  'sulfates',
  'parabens',
  'silicones',
  'microplastics',
  'endocrine_disruptors',
  'formaldehyde_releasers',
] as const;

export type CosmeticClass = (typeof COSMETIC_CLASSES)[number];

export interface CosmeticFlag {
  class: CosmeticClass;
  matches: TextMatch[];
}

/** Regular expressions, tested against lower-case words without accents. */
export interface IngredientPattern {
  /** Searched within one word. */
  word: string;
  /** Must match the letters and digits before `word`, joined without spaces. */
  after?: string;
}

/** Selects the ingredients of one cosmetic class, or the fragrance allergens. */
export interface IngredientRule {
  /** Compared without case, accents, spaces or punctuation. */
  names: readonly string[];
  patterns?: readonly IngredientPattern[];
  /** Regular expression for each word before a match that belongs to its name. */
  leadingWord?: string;
  /** Regular expression for the one or two words that can end the name. */
  trailingWords?: string;
}
