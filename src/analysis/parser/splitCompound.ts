import type { LexiconEntry } from '../../types/term.type';
import { AFFIX_LENGTH, findEntry, type Lexicon } from '../terms/lexicon';

const MIN_COMPOUND_LENGTH = 5;
const MAX_PART_COUNT = 5;
/** Letters that can join two parts: Schwein-e-fleisch, Ziege-n-milch. */
const LINKING_ELEMENTS = ['s', 'n', 'e', 'en', 'er', 'es'];
/** Shorter words occur by chance inside unrelated words. */
const MIN_EMBEDDED_LENGTH = 6;
const MIN_EMBEDDED_COMPOUND_LENGTH = 4;

/** A word of one or two letters is a part only if its term file allows that. */
function canBePart(
  entry: LexiconEntry | null | undefined,
  languageMask: number,
): entry is LexiconEntry {
  if (!entry || !(entry.languageMask & languageMask)) return false;
  return (
    entry.word.length >= AFFIX_LENGTH || entry.keys.includes('@short_part')
  );
}

function findLeadingParts(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
): LexiconEntry[] {
  const candidates = lexicon.byPrefix.get(text.slice(0, AFFIX_LENGTH)) ?? [];
  const parts = candidates.filter(
    entry => entry.languageMask & languageMask && text.startsWith(entry.word),
  );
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
  const entry = findEntry(lexicon, text);
  if (text.length > 1 && canBePart(entry, languageMask)) return [entry];
  if (partCount === MAX_PART_COUNT) return null;

  for (const part of findLeadingParts(lexicon, text, languageMask)) {
    const sharedMask = part.languageMask & languageMask;
    const remainder = text.slice(part.word.length);
    let parts = splitRemainder(lexicon, remainder, sharedMask, partCount + 1);
    const compoundMask = sharedMask & lexicon.compoundLanguageMask;
    if (compoundMask && part.word.length >= AFFIX_LENGTH) {
      for (const element of LINKING_ELEMENTS) {
        if (parts || !remainder.startsWith(element)) continue;
        parts = splitRemainder(
          lexicon,
          remainder.slice(element.length),
          compoundMask,
          partCount + 1,
        );
      }
    }
    if (parts) return [part, ...parts];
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
  if (text.length < MIN_COMPOUND_LENGTH) return null;
  return splitRemainder(lexicon, text, languageMask, 1);
}

function findEmbeddedWord(
  lexicon: Lexicon,
  text: string,
  index: number,
  languageMask: number,
): LexiconEntry | undefined {
  return lexicon.byPrefix
    .get(text.slice(index, index + AFFIX_LENGTH))
    ?.find(entry => {
      const sharedMask = entry.languageMask & languageMask;
      const minLength =
        sharedMask & lexicon.compoundLanguageMask
          ? MIN_EMBEDDED_COMPOUND_LENGTH
          : MIN_EMBEDDED_LENGTH;
      return (
        sharedMask &&
        entry.word.length >= minLength &&
        text.startsWith(entry.word, index)
      );
    });
}

/** The known words inside `text`, with `null` for each run of other letters. */
export function findEmbeddedWords(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
): (LexiconEntry | null)[] {
  const parts: (LexiconEntry | null)[] = [];
  let index = 0;
  while (index < text.length) {
    const fits = index + MIN_EMBEDDED_COMPOUND_LENGTH <= text.length;
    const entry = fits
      ? findEmbeddedWord(lexicon, text, index, languageMask)
      : undefined;
    if (entry || parts[parts.length - 1] !== null) parts.push(entry ?? null);
    index += entry?.word.length ?? 1;
  }
  return parts;
}
