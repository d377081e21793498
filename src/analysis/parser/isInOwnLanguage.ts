import type { Word } from '../../types/ingredientList.type';
import type { ProductKind } from '../../types/product.type';
import {
  COMPOUND_LANGUAGE_MASK,
  detectLanguageMask,
  getLanguageBit,
  getSurroundingWords,
  READABLE_LANGUAGE_MASK,
} from '../terms/languages';
import type { Candidate } from './matchTerms';

export interface ListContext {
  words: readonly Word[];
  kind: ProductKind;
  languageHint?: string | null;
  isName: boolean;
}

/** "Cod, chorizo" is English although its only other word is Spanish. */
const MAX_LOANWORD_COUNT = 2;

function countLoanwords(words: readonly Word[], languageBit: number): number {
  return words.filter(
    ({ entry }) => entry?.languageMask && !(entry.languageMask & languageBit),
  ).length;
}

/** Whether a homograph has its term's meaning: "polvo" is octopus only in Portuguese. */
export function isInOwnLanguage(
  { first, meaning: { languageBit } }: Candidate,
  { words, kind, languageHint, isName }: ListContext,
): boolean {
  const word = words[first];
  // Only a language that forms compounds has its words inside longer tokens.
  if (word?.isRepaired && !(languageBit & COMPOUND_LANGUAGE_MASK)) return false;
  if (languageBit === getLanguageBit('inci')) return kind === 'cosmetic';

  const surroundingWords = getSurroundingWords(words, first);
  const detectedMask = detectLanguageMask(surroundingWords);
  const languageMask =
    detectedMask & getLanguageBit(languageHint) || detectedMask;
  if (isName) return languageMask === languageBit;
  if (languageMask & languageBit) return true;

  const hasOtherMeaning = (word?.entry?.languageMask ?? 0) & languageMask;
  if (hasOtherMeaning || !(languageBit & READABLE_LANGUAGE_MASK)) return false;
  return countLoanwords(surroundingWords, languageBit) <= MAX_LOANWORD_COUNT;
}
