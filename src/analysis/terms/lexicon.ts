import type { LexiconEntry } from '../../types/term.type';
import { COMPOUND_LANGUAGE_MASK } from './languages';
import { CLASS_BITS, isNumeric } from './wordClasses';

/** The number of letters in a key of `byPrefix` and `bySuffix`. */
export const AFFIX_LENGTH = 3;
const MIN_BASE_LENGTH = 3;

/** The entry of a run of digits that no term lists. */
const NUMERAL_ENTRY: LexiconEntry = {
  word: '',
  languageMask: 0,
  classMask: CLASS_BITS.numeral,
  keys: ['@numeral'],
  startNodes: null,
};

interface Ending {
  inflected: string;
  base: string;
  languageMask: number;
}

/** Every word of the term files. */
export interface Lexicon {
  entries: Map<string, LexiconEntry>;
  endingsByLastLetter: Map<string, Ending[]>;
  /** Longest word first. */
  byPrefix: Map<string, LexiconEntry[]>;
  bySuffix: Map<string, LexiconEntry[]>;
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

export function addKey(entry: LexiconEntry, key: string): void {
  if (!entry.keys.includes(key)) entry.keys.push(key);
}

function inheritEntry(entry: LexiconEntry, baseEntry: LexiconEntry): void {
  baseEntry.keys.forEach(key => addKey(entry, key));
  entry.languageMask |= baseEntry.languageMask;
  entry.classMask |= baseEntry.classMask;
}

export function createLexicon(): Lexicon {
  return {
    entries: new Map(),
    endingsByLastLetter: new Map(),
    byPrefix: new Map(),
    bySuffix: new Map(),
  };
}

export function addEnding(lexicon: Lexicon, ending: Ending): void {
  const lastLetter = ending.inflected.slice(-1);
  const existing = lexicon.endingsByLastLetter
    .get(lastLetter)
    ?.find(
      ({ inflected, base }) =>
        inflected === ending.inflected && base === ending.base,
    );
  if (existing) existing.languageMask |= ending.languageMask;
  else appendValue(lexicon.endingsByLastLetter, lastLetter, ending);
}

function createEntry(lexicon: Lexicon, word: string): LexiconEntry {
  const entry = {
    word,
    languageMask: 0,
    classMask: 0,
    keys: [word],
    startNodes: null,
  };
  lexicon.entries.set(word, entry);
  if (isNumeric(word)) inheritEntry(entry, NUMERAL_ENTRY);
  appendValue(lexicon.byPrefix, word.slice(0, AFFIX_LENGTH), entry);
  appendValue(lexicon.bySuffix, word.slice(-AFFIX_LENGTH), entry);
  return entry;
}

export function addWord(
  lexicon: Lexicon,
  word: string,
  languageBit: number,
): LexiconEntry {
  const entry = lexicon.entries.get(word) ?? createEntry(lexicon, word);
  entry.languageMask |= languageBit;
  return entry;
}

function findBaseEntry(
  lexicon: Lexicon,
  word: string,
  languageMask: number,
): LexiconEntry | null {
  const endings = lexicon.endingsByLastLetter.get(word.slice(-1));
  if (!endings) return null;
  for (let index = 0; index < endings.length; index++) {
    const ending = endings[index] as Ending;
    const sharedMask = ending.languageMask & languageMask;
    if (!sharedMask || !word.endsWith(ending.inflected)) continue;
    const { inflected, base } = ending;
    const entry = lexicon.entries.get(word.slice(0, -inflected.length) + base);
    if (
      entry &&
      entry.languageMask & sharedMask &&
      entry.word.length >= MIN_BASE_LENGTH
    )
      return entry;
  }
  return null;
}

function findListedBase(
  lexicon: Lexicon,
  { word, languageMask, classMask }: LexiconEntry,
): LexiconEntry | null {
  // A plural in -s can belong to another language than the one that lists it.
  const isPlural = word.endsWith('s');
  const baseEntry = findBaseEntry(
    lexicon,
    word,
    isPlural ? ~COMPOUND_LANGUAGE_MASK : languageMask,
  );
  if (!baseEntry || !(baseEntry.classMask & CLASS_BITS.alert)) return baseEntry;
  // "Rahmen" and "Blüte" have classes of their own: they are not forms of "Rahm" and "Blut".
  const distinguishingMask =
    CLASS_BITS.prose | (isPlural ? 0 : CLASS_BITS.descriptor);
  const ownClassMask = classMask & ~baseEntry.classMask;
  return ownClassMask & distinguishingMask ? null : baseEntry;
}

/** Call after the last `addWord`: a listed plural also gets its singular's keys. */
export function completeLexicon(lexicon: Lexicon): void {
  lexicon.entries.forEach(entry => {
    const baseEntry = findListedBase(lexicon, entry);
    if (baseEntry) inheritEntry(entry, baseEntry);
  });
  lexicon.byPrefix.forEach(entries =>
    entries.sort((left, right) => right.word.length - left.word.length),
  );
}

/** The entry of `word` or of its uninflected form, in a language of `languageMask`. */
export function findEntry(
  lexicon: Lexicon,
  word: string,
  languageMask: number,
): LexiconEntry | null {
  const entry = lexicon.entries.get(word);
  if (entry && entry.languageMask & languageMask) return entry;
  return isNumeric(word)
    ? NUMERAL_ENTRY
    : findBaseEntry(lexicon, word, languageMask);
}

/** The entries of `AFFIX_LENGTH` or more letters that `text` has at `start`, longest first. */
export function findLeadingEntries(
  lexicon: Lexicon,
  text: string,
  start: number,
  languageMask: number,
): LexiconEntry[] {
  const entries: LexiconEntry[] = [];
  const candidates = lexicon.byPrefix.get(
    text.slice(start, start + AFFIX_LENGTH),
  );
  if (!candidates) return entries;
  const maxLength = text.length - start;
  // On Hermes, an indexed loop is faster than `filter` with a callback.
  for (let index = 0; index < candidates.length; index++) {
    const entry = candidates[index] as LexiconEntry;
    if (
      entry.languageMask & languageMask &&
      entry.word.length <= maxLength &&
      text.startsWith(entry.word, start)
    )
      entries.push(entry);
  }
  return entries;
}
