import type { TermMatch, Word } from '../../types/ingredientList.type';
import {
  hasClass,
  isFoodWord,
  isLinkWord,
  isNumeric,
} from '../terms/wordClasses';

const MIN_CONTENT_WORD_LENGTH = 3;
/** The share of known words at which a whole text is a list. */
const MIN_KNOWN_SHARE = 0.6;
/** A list inside other text: a stretch with this many more known than unknown words. */
const MIN_STRETCH_SCORE = 8;
const MIN_STRETCH_SCORE_BESIDE_FOREIGN_TEXT = 16;
const FOREIGN_WORD_PENALTY = 8;
const MIN_INCI_SHARE = 0.25;
const MIN_INCI_WORD_COUNT = 2;

/** Whether `word` can name or describe an ingredient that is in the product. */
export function isContentWord(word: Word): boolean {
  const text = word.token.word;
  if (word.presence !== 'listed' || isNumeric(text)) return false;
  if (text.length < MIN_CONTENT_WORD_LENGTH) return isFoodWord(word);
  return (
    !isLinkWord(word) && !hasClass(word, '@and') && !hasClass(word, '@unit')
  );
}

export function isIngredientWord(word: Word): boolean {
  return (
    hasClass(word, '@term') ||
    isFoodWord(word) ||
    hasClass(word, '@descriptor') ||
    hasClass(word, '@inci')
  );
}

/** Whether `words` use the nomenclature of cosmetics. */
export function isInciList(words: readonly Word[]): boolean {
  const inciCount = words.filter(word => hasClass(word, '@inci')).length;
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
  const isNutritionTable = words.some(word => hasClass(word, '@nutrition'));
  const termIndexes = new Set<number>();
  const declaredIndexes = new Set<number>();
  for (const { category, first, last } of matches) {
    if (category === 'statement' || category === 'derivative') continue;
    const isDeclared = category === 'allergen' && first > statementStart;
    for (let index = first; index <= last; index++) {
      (isDeclared ? declaredIndexes : termIndexes).add(index);
    }
  }
  return words.some(
    (word, index) =>
      word.presence === 'listed' &&
      (termIndexes.has(index) || isFoodWord(word) || hasClass(word, '@inci')) &&
      !declaredIndexes.has(index) &&
      !(isNutritionTable && hasClass(word, '@nutrient')),
  );
}

/** Whether `words` hold an ingredient list in a language that has a term file. */
export function isRecognisedList(
  words: readonly Word[],
  matches: readonly TermMatch[],
): boolean {
  const contentWords = words.filter(isContentWord);
  let knownCount = 0;
  let foreignCount = 0;
  let score = 0;
  let bestScore = 0;
  for (const word of contentWords) {
    if (isIngredientWord(word)) {
      knownCount++;
      score++;
      if (score > bestScore) bestScore = score;
    } else if (hasClass(word, '@foreign')) {
      foreignCount++;
      score = Math.max(0, score - FOREIGN_WORD_PENALTY);
    } else if (score > 0) {
      score--;
    }
  }
  const isReadable =
    foreignCount > 0
      ? bestScore >= MIN_STRETCH_SCORE_BESIDE_FOREIGN_TEXT
      : bestScore >= MIN_STRETCH_SCORE ||
        knownCount >= MIN_KNOWN_SHARE * contentWords.length;
  return isReadable && namesIngredient(words, matches);
}
