import type { IngredientListStatus } from './evaluation.type';
import type { ProductKind } from './product.type';
import type { LexiconEntry, TermCategory } from './term.type';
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

/** The punctuation before a word. `conjunction` is a slash, `&` or `+`. */
export type Boundary =
  | 'none'
  | 'conjunction'
  | 'dash'
  | 'separator'
  | 'colon'
  | 'open'
  | 'close'
  | 'sentence';

/** A token, or one part of a compound token, looked up in the lexicon. */
export interface Word {
  token: Token;
  /** `null` for an unknown word. */
  entry: LexiconEntry | null;
  /** The `classMask` of `entry`, or 0. */
  classMask: number;
  /** Whether `entry` comes from a repair of damaged text. */
  isRepaired: boolean;
  boundary: Boundary;
  /** The number of brackets that enclose the word. */
  depth: number;
  presence: Presence;
  /** The value of the `derivative` term that covers the word, such as `flavouring`. */
  derivative: string | null;
}

/** Inclusive indexes into `ParsedList.words`. */
export interface WordRange {
  first: number;
  last: number;
}

export interface TermMatch extends WordRange {
  category: TermCategory;
  value: string;
}

export interface ParsedList extends IngredientList {
  /** `text` without case and accents, with the same indexes. */
  foldedText: string;
  status: IngredientListStatus;
  kind: ProductKind;
  words: Word[];
  /** Ordered by first word, then longest first. */
  matches: TermMatch[];
}
