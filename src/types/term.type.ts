/** docs/verdict.md describes each category and the pattern syntax. */
export type TermCategory =
  | 'allergen'
  | 'typicalAllergen'
  | 'possibleAllergen'
  | 'derivative'
  | 'origin'
  | 'additive'
  | 'ambiguousAdditive'
  | 'additiveClass'
  | 'novaMarker'
  | 'statement';

/** Each string holds several items, separated by commas. */
export type TermLines = readonly string[];

export type TermTable = Partial<
  Record<TermCategory, Record<string, TermLines>>
>;

/** The content of one file in src/data/terms. */
export interface LanguageTerms {
  /** ISO 639-1 code, or a name such as `inci`. */
  code: string;
  /** A partial language raises allergen alerts, but its lists stay unrecognised. */
  isPartial: boolean;
  formsCompounds: boolean;
  /** Maps an inflected ending to the ending of the listed word. */
  endings: Record<string, string>;
  /** One-word terms that mean something else in another language. */
  homographs: TermLines;
  wordClasses: Record<string, TermLines>;
  terms: TermTable;
  /** Patterns that cancel the matches of `terms` that they overlap. */
  exceptions: TermTable;
}

export interface LexiconEntry {
  word: string;
  /** One bit for each language that lists the word. */
  languageMask: number;
  /** One bit for each class of the word that the code reads. */
  classMask: number;
  /** What a pattern can call the word: itself, its base form and its `@classes`. */
  keys: string[];
  /** The children of the main trie's root for `keys`; `null` when not precomputed. */
  startNodes: TrieNode[] | null;
}

export interface TermMeaning {
  category: TermCategory;
  value: string;
  languageBit: number;
  isException: boolean;
  isHomograph: boolean;
}

/** An edge is a word, an `@class`, the wildcard `*` or a bracket. */
export interface TrieNode {
  children: Map<string, TrieNode> | null;
  meanings: TermMeaning[] | null;
}
