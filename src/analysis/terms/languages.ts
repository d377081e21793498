import { LANGUAGE_TERMS } from '../../data/terms';
import type { Word } from '../../types/ingredientList.type';
import type { LanguageTerms } from '../../types/term.type';

const CONTEXT_WORD_COUNT = 8;
const LANGUAGE_BITS = new Map(
  LANGUAGE_TERMS.map(({ code }, index) => [code, 1 << index]),
);

function createLanguageMask(
  isIncluded: (language: LanguageTerms) => boolean,
): number {
  return LANGUAGE_TERMS.reduce(
    (mask, language, index) =>
      isIncluded(language) ? mask | (1 << index) : mask,
    0,
  );
}

export const ANY_LANGUAGE_MASK = createLanguageMask(() => true);
/** The languages in which a list can be recognised. */
export const READABLE_LANGUAGE_MASK = createLanguageMask(
  language => !language.isPartial,
);
export const COMPOUND_LANGUAGE_MASK = createLanguageMask(
  language => language.formsCompounds,
);

/** The bit of a language in a `languageMask`; 0 when `code` has no term file. */
export function getLanguageBit(code: string | null | undefined): number {
  return LANGUAGE_BITS.get(code ?? '') ?? 0;
}

/** The mask of the languages that list the most of `words`; several on a tie. */
export function detectLanguageMask(words: readonly Word[]): number {
  const counts = new Uint16Array(LANGUAGE_TERMS.length);
  let bestMask = ANY_LANGUAGE_MASK;
  let bestCount = 0;
  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    const { entry } = words[wordIndex] as Word;
    // Each iteration reads and clears the lowest set bit.
    for (let mask = entry ? entry.languageMask : 0; mask; mask &= mask - 1) {
      const bit = mask & -mask;
      const index = 31 - Math.clz32(bit);
      const count = (counts[index] ?? 0) + 1;
      counts[index] = count;
      if (count < bestCount) continue;
      bestMask = count === bestCount ? bestMask | bit : bit;
      bestCount = count;
    }
  }
  return bestMask;
}

/** Adds English to a mask that has INCI, which takes its common names from English. */
export function addCommonNameLanguage(languageMask: number): number {
  return languageMask & getLanguageBit('inci')
    ? languageMask | getLanguageBit('en')
    : languageMask;
}

/** The words that decide the language at `index`, since a text can have several. */
export function getSurroundingWords(
  words: readonly Word[],
  index: number,
): Word[] {
  const before = words.slice(Math.max(0, index - CONTEXT_WORD_COUNT), index);
  return before.concat(words.slice(index + 1, index + 1 + CONTEXT_WORD_COUNT));
}
