import { LANGUAGE_TERMS } from '../../data/terms';
import type { Word } from '../../types/ingredientList.type';

const CONTEXT_WORD_COUNT = 8;

/** The languages in which a list can be recognised. */
export const READABLE_LANGUAGE_MASK = LANGUAGE_TERMS.reduce(
  (mask, { isPartial }, index) => (isPartial ? mask : mask | (1 << index)),
  0,
);

/** The bit of a language in a `languageMask`; 0 when `code` has no term file. */
export function getLanguageBit(code: string | null | undefined): number {
  const index = LANGUAGE_TERMS.findIndex(language => language.code === code);
  return index === -1 ? 0 : 1 << index;
}

/** The mask of the languages that list the most of `words`; several on a tie. */
export function detectLanguageMask(words: readonly Word[]): number {
  let bestMask = 0;
  let bestCount = 0;
  for (let index = 0; index < LANGUAGE_TERMS.length; index++) {
    const bit = 1 << index;
    let count = 0;
    for (const { entry } of words) {
      if (entry && entry.languageMask & bit) count++;
    }
    if (count > bestCount) bestMask = 0;
    if (count >= bestCount) {
      bestMask |= bit;
      bestCount = count;
    }
  }
  return bestMask;
}

/** The language of the words on both sides of `index`, since a text can have several. */
export function detectLanguageMaskAround(
  words: readonly Word[],
  index: number,
): number {
  const before = words.slice(Math.max(0, index - CONTEXT_WORD_COUNT), index);
  const after = words.slice(index + 1, index + 1 + CONTEXT_WORD_COUNT);
  return detectLanguageMask(before.concat(after));
}
