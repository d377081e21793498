import type { TermMatch, Word } from '../../types/ingredientList.type';
import { getLanguageBit, READABLE_LANGUAGE_MASK } from '../terms/languages';
import {
  hasClass,
  isContentWord,
  isFoodWord,
  isIngredientWord,
  isNonLatinWord,
} from '../terms/wordClasses';

interface WordCounts {
  knownCount: number;
  foreignCount: number;
  maxSegmentScore: number;
}

/**
 * A text is a list when `knownShare` of its words are known, or when a segment
 * of it has `segmentScore` more known words than unknown ones.
 */
const THRESHOLDS = { knownShare: 0.6, segmentScore: 8 };
/** For a text with signs of an unreadable language, where cognates pass as known. */
const STRICT_THRESHOLDS = { knownShare: 0.8, segmentScore: 16 };
const FOREIGN_WORD_PENALTY = 8;
/** OCR noise contains a few short words of partial languages by chance. */
const MAX_FOREIGN_SHARE = 0.03;
const MIN_INCI_SHARE = 0.12;
const MIN_INCI_WORD_COUNT = 2;

/** Whether `words` use the nomenclature of cosmetics. */
export function isInciList(words: readonly Word[]): boolean {
  const inciCount = new Set(
    words
      .filter(word => !word.isRepaired && hasClass(word, 'inci'))
      .map(word => word.entry),
  ).size;
  return (
    inciCount >= MIN_INCI_WORD_COUNT &&
    inciCount >= MIN_INCI_SHARE * words.filter(isContentWord).length
  );
}

/** False for a bare "contains milk" and for a nutrition table, whose words are all known. */
function namesIngredient(
  words: readonly Word[],
  matches: readonly TermMatch[],
): boolean {
  const statementStart =
    matches.find(match => match.value === 'contains')?.first ?? words.length;
  const isNutritionTable = words.some(word => hasClass(word, 'nutrition'));

  function isIngredient(word: Word | undefined, index: number): boolean {
    if (word?.presence !== 'listed') return false;
    if (index > statementStart && hasClass(word, 'alert')) return false;
    return !hasClass(word, 'nutrient') || !isNutritionTable;
  }

  return (
    matches.some(
      ({ category, first }) =>
        category !== 'statement' && isIngredient(words[first], first),
    ) ||
    words.some(
      (word, index) =>
        (isFoodWord(word) || hasClass(word, 'inci')) &&
        isIngredient(word, index),
    )
  );
}

function isForeignWord(word: Word): boolean {
  if (!word.entry) return isNonLatinWord(word);
  return (
    !(word.entry.languageMask & READABLE_LANGUAGE_MASK) &&
    isIngredientWord(word)
  );
}

function countWords(contentWords: readonly Word[]): WordCounts {
  const counts = { knownCount: 0, foreignCount: 0, maxSegmentScore: 0 };
  let score = 0;
  contentWords.forEach(word => {
    if (isForeignWord(word)) {
      counts.foreignCount++;
      score = Math.max(0, score - FOREIGN_WORD_PENALTY);
    } else if (isIngredientWord(word)) {
      counts.knownCount++;
      score++;
      if (score > counts.maxSegmentScore) counts.maxSegmentScore = score;
    } else if (score > 0) {
      score--;
    }
  });
  return counts;
}

/** The cue of a statement, such as "does not contain", is no sign of prose. */
function selectContentWords(
  words: readonly Word[],
  matches: readonly TermMatch[],
): Word[] {
  const cueFlags = new Uint8Array(words.length);
  matches.forEach(({ category, first, last }) => {
    if (category === 'statement') cueFlags.fill(1, first, last + 1);
  });
  return words.filter((word, index) => !cueFlags[index] && isContentWord(word));
}

/** Whether `words` hold an ingredient list in a readable language. */
export function isRecognisedList(
  words: readonly Word[],
  matches: readonly TermMatch[],
  languageHint?: string | null,
): boolean {
  const contentWords = selectContentWords(words, matches);
  const { knownCount, foreignCount, maxSegmentScore } =
    countWords(contentWords);
  const hasForeignWords =
    foreignCount > MAX_FOREIGN_SHARE * contentWords.length;
  const isHintedUnreadable =
    Boolean(languageHint) &&
    !(getLanguageBit(languageHint) & READABLE_LANGUAGE_MASK);
  const { knownShare, segmentScore } =
    hasForeignWords || isHintedUnreadable ? STRICT_THRESHOLDS : THRESHOLDS;
  const isReadable =
    maxSegmentScore >= segmentScore ||
    (!hasForeignWords && knownCount >= knownShare * contentWords.length);
  return isReadable && namesIngredient(words, matches);
}
