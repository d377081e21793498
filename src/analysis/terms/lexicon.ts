import type { LexiconEntry } from '../../types/term.type';

/** The number of letters in a key of `byPrefix` and `bySuffix`. */
export const AFFIX_LENGTH = 3;
const MIN_BASE_LENGTH = 3;

interface Ending {
  inflected: string;
  base: string;
  languageBit: number;
}

/** Every word of the term files. */
export interface Lexicon {
  entries: Map<string, LexiconEntry>;
  endingsByLastLetter: Map<string, Ending[]>;
  /** Longest word first. */
  byPrefix: Map<string, LexiconEntry[]>;
  bySuffix: Map<string, LexiconEntry[]>;
  compoundLanguageMask: number;
}

function appendValue<Value>(
  map: Map<string, Value[]>,
  key: string,
  value: Value,
): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

function addKey(entry: LexiconEntry, key: string): void {
  if (!entry.keys.includes(key)) entry.keys.push(key);
}

export function createLexicon(): Lexicon {
  return {
    entries: new Map(),
    endingsByLastLetter: new Map(),
    byPrefix: new Map(),
    bySuffix: new Map(),
    compoundLanguageMask: 0,
  };
}

export function addEnding(lexicon: Lexicon, ending: Ending): void {
  appendValue(lexicon.endingsByLastLetter, ending.inflected.slice(-1), ending);
}

export function addWord(
  lexicon: Lexicon,
  word: string,
  languageBit: number,
  wordClasses: readonly string[] = [],
): void {
  let entry = lexicon.entries.get(word);
  if (!entry) {
    entry = { word, languageMask: 0, keys: [word] };
    lexicon.entries.set(word, entry);
    appendValue(lexicon.byPrefix, word.slice(0, AFFIX_LENGTH), entry);
    appendValue(lexicon.bySuffix, word.slice(-AFFIX_LENGTH), entry);
  }
  entry.languageMask |= languageBit;
  for (const wordClass of wordClasses) addKey(entry, wordClass);
}

function findBaseEntry(
  lexicon: Lexicon,
  word: string,
  languageMask: number,
): LexiconEntry | null {
  const endings = lexicon.endingsByLastLetter.get(word.slice(-1)) ?? [];
  for (const { inflected, base, languageBit } of endings) {
    if (!(languageBit & languageMask) || !word.endsWith(inflected)) continue;
    const entry = lexicon.entries.get(word.slice(0, -inflected.length) + base);
    if (
      entry &&
      entry.languageMask & languageBit &&
      entry.word.length >= MIN_BASE_LENGTH
    )
      return entry;
  }
  return null;
}

/** A plural in -s can belong to another language than the one that lists it. */
function findListedBase(
  lexicon: Lexicon,
  { word, languageMask, keys }: LexiconEntry,
): LexiconEntry | null {
  const baseEntry = findBaseEntry(
    lexicon,
    word,
    word.endsWith('s') ? ~lexicon.compoundLanguageMask : languageMask,
  );
  // "Rahmen" is listed as prose because it is not a form of "Rahm".
  const isFalseForm =
    keys.includes('@prose') && !baseEntry?.keys.includes('@prose');
  return isFalseForm ? null : baseEntry;
}

/** Call after the last `addWord`: a listed plural also gets its singular's keys. */
export function completeLexicon(lexicon: Lexicon): void {
  lexicon.entries.forEach(entry => {
    const baseEntry = findListedBase(lexicon, entry);
    baseEntry?.keys.forEach(key => addKey(entry, key));
    entry.languageMask |= baseEntry?.languageMask ?? 0;
  });
  lexicon.byPrefix.forEach(entries =>
    entries.sort((left, right) => right.word.length - left.word.length),
  );
}

/** The entry of `word` or of its uninflected form. */
export function findEntry(lexicon: Lexicon, word: string): LexiconEntry | null {
  return lexicon.entries.get(word) ?? findBaseEntry(lexicon, word, ~0);
}
