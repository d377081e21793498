import { cosmeticData } from '../../data/cosmetics';
import {
  COSMETIC_CLASSES,
  type CosmeticClass,
  type IngredientRule,
} from '../../types/cosmetic.type';
import {
  addWord,
  completeLexicon,
  createLexicon,
  type Lexicon,
} from '../terms/lexicon';
import { getNameKey } from './nameKey';

export type RuleId =
  CosmeticClass | 'fragrance_allergens' | 'prohibited_fragrances';

export interface CompiledRule {
  id: RuleId;
  nameKeys: ReadonlySet<string>;
  patterns: { word: RegExp; after: RegExp | null }[];
  leadingWord: RegExp | null;
  trailingWords: RegExp | null;
}

export interface CosmeticIndex {
  rules: CompiledRule[];
  /** The name keys of all rules and of the exceptions. */
  lexicon: Lexicon;
  exceptionKeys: ReadonlySet<string>;
  /** Words that make the adjacent name part of another substance's name. */
  derivativePrefix: RegExp;
  derivativeSuffix: RegExp;
}

/** The lexicon's only language bit: a name is accepted in a list of any language. */
export const NAME_LANGUAGE_BIT = 1;

let cachedIndex: CosmeticIndex | undefined;

function compileAnchored(source: string): RegExp {
  return new RegExp(`^(?:${source})$`);
}

function compileRule(id: RuleId, rule: IngredientRule): CompiledRule {
  const { names, patterns = [], leadingWord, trailingWords } = rule;
  return {
    id,
    nameKeys: new Set(names.map(getNameKey)),
    patterns: patterns.map(({ word, after }) => ({
      word: new RegExp(word),
      after: after ? new RegExp(after) : null,
    })),
    leadingWord: leadingWord ? compileAnchored(leadingWord) : null,
    trailingWords: trailingWords ? compileAnchored(trailingWords) : null,
  };
}

function buildIndex(): CosmeticIndex {
  const { classRules, exceptions, fragranceAllergens } = cosmeticData;
  const rules = [
    ...COSMETIC_CLASSES.map(id => compileRule(id, classRules[id])),
    compileRule('fragrance_allergens', {
      names: Object.entries(fragranceAllergens.aliasesByName).flat(2),
      leadingWord: fragranceAllergens.leadingWord,
    }),
    compileRule('prohibited_fragrances', {
      names: fragranceAllergens.prohibitedNames,
    }),
  ];

  const lexicon = createLexicon();
  const ruleKeys = rules.flatMap(rule => [...rule.nameKeys]);
  const exceptionKeys = new Set(exceptions.names.map(getNameKey));
  for (const key of [...ruleKeys, ...exceptionKeys]) {
    addWord(lexicon, key, NAME_LANGUAGE_BIT);
  }
  completeLexicon(lexicon);

  return {
    rules,
    lexicon,
    exceptionKeys,
    derivativePrefix: compileAnchored(exceptions.derivativePrefix),
    derivativeSuffix: compileAnchored(exceptions.derivativeSuffix),
  };
}

/** Builds the index on the first call. */
export function getCosmeticIndex(): CosmeticIndex {
  cachedIndex ??= buildIndex();
  return cachedIndex;
}
