import { LANGUAGE_TERMS } from '../../data/terms';
import type {
  LanguageTerms,
  TermCategory,
  TermLines,
  TermMeaning,
  TrieNode,
} from '../../types/term.type';
import { expandLigatures, foldCharacters } from '../parser/foldCharacters';
import { getLanguageBit } from './languages';
import {
  addEnding,
  addKey,
  addWord,
  completeLexicon,
  createLexicon,
  type Lexicon,
} from './lexicon';
import { createTrieNode, insertPattern, parsePattern } from './termTrie';
import { CLASS_BITS, type WordClass } from './wordClasses';

export interface TermIndex {
  lexicon: Lexicon;
  trie: TrieNode;
  /** The exceptions of INCI, which apply to cosmetics only. */
  cosmeticTrie: TrieNode;
}

const PATTERN_SYMBOLS = '@*()';
const ALERT_CATEGORIES: TermCategory[] = [
  'allergen',
  'typicalAllergen',
  'possibleAllergen',
  'origin',
];

let termIndex: TermIndex | null = null;

export function splitTermLines(lines: TermLines): string[] {
  if (lines.length === 0) return [];
  return expandLigatures(foldCharacters(lines.join(', '))).split(', ');
}

/** The classes that a word gets from being part of a term. */
function getTermClassMask({ category, isException }: TermMeaning): number {
  if (isException) return 0;
  if (category === 'statement') return CLASS_BITS.alert;
  return (
    CLASS_BITS.term |
    (ALERT_CATEGORIES.includes(category) ? CLASS_BITS.alert : 0)
  );
}

function addTerm(
  index: TermIndex,
  pattern: string,
  meaning: TermMeaning,
): void {
  const elements = parsePattern(pattern);
  const classMask = getTermClassMask(meaning);
  const isCosmeticOnly =
    meaning.isException && meaning.languageBit === getLanguageBit('inci');
  insertPattern(
    isCosmeticOnly ? index.cosmeticTrie : index.trie,
    elements,
    meaning,
  );
  elements
    .flatMap(element => element.alternatives)
    .forEach(key => {
      if (PATTERN_SYMBOLS.includes(key.charAt(0))) return;
      const entry = addWord(index.lexicon, key, meaning.languageBit);
      entry.classMask |= classMask;
      if (classMask & CLASS_BITS.alert) addKey(entry, '@alert');
    });
}

function addTermTable(
  index: TermIndex,
  language: LanguageTerms,
  tableName: 'terms' | 'exceptions',
): void {
  const languageBit = getLanguageBit(language.code);
  const homographs = new Set(splitTermLines(language.homographs));
  for (const [category, table] of Object.entries(language[tableName])) {
    for (const [value, lines] of Object.entries(table)) {
      for (const pattern of splitTermLines(lines)) {
        addTerm(index, pattern, {
          category: category as TermCategory,
          value,
          languageBit,
          isException: tableName === 'exceptions',
          isHomograph: homographs.has(pattern),
        });
      }
    }
  }
}

function addVocabulary(lexicon: Lexicon, language: LanguageTerms): void {
  const languageBit = getLanguageBit(language.code);
  for (const [inflected, base] of Object.entries(language.endings)) {
    addEnding(lexicon, { inflected, base, languageMask: languageBit });
  }
  for (const [name, lines] of Object.entries(language.wordClasses)) {
    const classKey = `@${name}`;
    splitTermLines(lines).forEach(word => {
      const entry = addWord(lexicon, word, languageBit);
      entry.classMask |= CLASS_BITS[name as WordClass] ?? 0;
      addKey(entry, classKey);
    });
  }
}

function buildTermIndex(): TermIndex {
  const index = {
    lexicon: createLexicon(),
    trie: createTrieNode(),
    cosmeticTrie: createTrieNode(),
  };
  for (const language of LANGUAGE_TERMS) {
    addVocabulary(index.lexicon, language);
    addTermTable(index, language, 'terms');
    addTermTable(index, language, 'exceptions');
  }
  completeLexicon(index.lexicon);
  index.lexicon.entries.forEach(entry => {
    entry.startNodes = entry.keys.flatMap(
      key => index.trie.children?.get(key) ?? [],
    );
  });
  return index;
}

/** Builds the index on the first call. */
export function getTermIndex(): TermIndex {
  return (termIndex ??= buildTermIndex());
}
