import type { TextMatch, TextSpan } from './text.type';

/**
 * What the surrounding sentence says about a word: it is in the product
 * (`listed`), it may be ("may contain"), or it is not ("paraben-free").
 */
export type Presence = 'listed' | 'precautionary' | 'negated';

/** A run of letters or a run of digits: "Nylon-12" and "nylon12" are two tokens. */
export interface Token extends TextSpan {
  /** Lower case, without accents. */
  word: string;
  presence: Presence;
}

/** The text between two separators: commas, brackets, bullets or sentence ends. */
export interface Ingredient extends TextMatch {
  tokens: Token[];
}

export interface IngredientList {
  /** The text without markup. Every span refers to it. */
  text: string;
  ingredients: Ingredient[];
}
