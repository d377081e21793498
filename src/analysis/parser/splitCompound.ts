import type { LexiconEntry } from '../../types/term.type';
import { COMPOUND_LANGUAGE_MASK } from '../terms/languages';
import {
  AFFIX_LENGTH,
  findEntry,
  findLeadingEntries,
  type Lexicon,
} from '../terms/lexicon';
import { CLASS_BITS } from '../terms/wordClasses';

const MIN_COMPOUND_LENGTH = 5;
const MIN_LAST_PART_LENGTH = 2;
const MAX_PART_COUNT = 5;
/** Letters that can join two parts: Schwein-e-fleisch, Ziege-n-milch. */
const LINKING_ELEMENTS = ['s', 'n', 'e', 'en', 'er', 'es'];
/** Shorter words occur by chance inside unrelated words. */
const MIN_EMBEDDED_LENGTH = 6;
const MIN_EMBEDDED_COMPOUND_LENGTH = 4;
const CONNECTIVE_MASK = CLASS_BITS.and | CLASS_BITS.of | CLASS_BITS.link;

/**
 * A word of one or two letters is a part only if a term file allows that. A
 * connective such as "en" can lose its spaces, but is never part of a compound.
 */
function canBePart(
  entry: LexiconEntry | null | undefined,
  languageMask: number,
): entry is LexiconEntry {
  if (!entry || !(entry.languageMask & languageMask)) return false;
  if (entry.word.length >= AFFIX_LENGTH) return true;
  if (
    languageMask & COMPOUND_LANGUAGE_MASK &&
    entry.classMask & CONNECTIVE_MASK
  )
    return false;
  return (entry.classMask & CLASS_BITS.short_part) !== 0;
}

function findLeadingParts(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
): LexiconEntry[] {
  const parts = findLeadingEntries(lexicon, text, 0, languageMask);
  for (let length = AFFIX_LENGTH - 1; length > 0; length--) {
    const entry = lexicon.entries.get(text.slice(0, length));
    if (canBePart(entry, languageMask)) parts.push(entry);
  }
  return parts;
}

function splitRemainder(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
  partCount: number,
): LexiconEntry[] | null {
  if (text.length < MIN_LAST_PART_LENGTH) return null;
  const entry = findEntry(lexicon, text, languageMask);
  if (canBePart(entry, languageMask)) return [entry];
  return partCount < MAX_PART_COUNT
    ? splitText(lexicon, text, languageMask, partCount)
    : null;
}

function splitLinkedRemainder(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
  partCount: number,
): LexiconEntry[] | null {
  if (!languageMask) return null;
  for (const element of LINKING_ELEMENTS.filter(letters =>
    text.startsWith(letters),
  )) {
    const parts = splitRemainder(
      lexicon,
      text.slice(element.length),
      languageMask,
      partCount,
    );
    if (parts) return parts;
  }
  return null;
}

/** Tries the longest first part first. `partCount` includes that part. */
function splitText(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
  partCount: number,
): LexiconEntry[] | null {
  const leadingParts = findLeadingParts(lexicon, text, languageMask);
  for (let index = 0; index < leadingParts.length; index++) {
    const part = leadingParts[index] as LexiconEntry;
    const sharedMask = part.languageMask & languageMask;
    const remainder = text.slice(part.word.length);
    const parts =
      splitRemainder(lexicon, remainder, sharedMask, partCount + 1) ??
      splitLinkedRemainder(
        lexicon,
        remainder,
        sharedMask & COMPOUND_LANGUAGE_MASK,
        partCount + 1,
      );
    if (parts) return [part].concat(parts);
  }
  return null;
}

/**
 * Splits a compound ("magermilchpulver") or words that lost their spaces
 * ("harinadetrigo") into words of one language, with no letters left over.
 */
export function splitCompound(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
): LexiconEntry[] | null {
  if (!languageMask || text.length < MIN_COMPOUND_LENGTH) return null;
  return splitText(lexicon, text, languageMask, 1);
}

function getMinEmbeddedLength(languageMask: number): number {
  return languageMask & COMPOUND_LANGUAGE_MASK
    ? MIN_EMBEDDED_COMPOUND_LENGTH
    : MIN_EMBEDDED_LENGTH;
}

function findEmbeddedWord(
  lexicon: Lexicon,
  text: string,
  index: number,
  languageMask: number,
): LexiconEntry | undefined {
  return findLeadingEntries(lexicon, text, index, languageMask).find(
    entry =>
      entry.word.length >=
      getMinEmbeddedLength(entry.languageMask & languageMask),
  );
}

/** A word of the class `affix` at `index`, when the context has no other language: "vis" in "viskroket". */
function findAffixWord(
  lexicon: Lexicon,
  text: string,
  index: number,
  languageMask: number,
): LexiconEntry | undefined {
  const entry = lexicon.entries.get(text.slice(index, index + AFFIX_LENGTH));
  if (!entry || languageMask & ~entry.languageMask) return undefined;
  return entry.classMask & CLASS_BITS.affix ? entry : undefined;
}

/** The known words inside `text`, with `null` for each run of other letters. */
export function findEmbeddedWords(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
): (LexiconEntry | null)[] {
  const parts: (LexiconEntry | null)[] = [];
  const minLength = getMinEmbeddedLength(languageMask);
  let index = 0;
  while (index < text.length) {
    const fits = index + minLength <= text.length;
    let entry = fits
      ? findEmbeddedWord(lexicon, text, index, languageMask)
      : undefined;
    if (index === 0 || index === text.length - AFFIX_LENGTH)
      entry ??= findAffixWord(lexicon, text, index, languageMask);
    if (entry || parts[parts.length - 1] !== null) parts.push(entry ?? null);
    index += entry?.word.length ?? 1;
  }
  return parts;
}
