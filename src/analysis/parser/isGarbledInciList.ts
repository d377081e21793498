import type { Word } from '../../types/ingredientList.type';
import { hasClass, isContentWord } from '../terms/wordClasses';

/** Rare botanical names leave up to a third of an intact list unknown. */
const MAX_DAMAGED_SHARE = 0.4;
const MIN_DAMAGED_COUNT = 4;
/** Prose can name one or two ingredients. */
const MIN_INCI_WORD_COUNT = 3;

function splitSentences(words: readonly Word[]): Word[][] {
  const sentences: Word[][] = [];
  for (const word of words) {
    if (word.boundary === 'sentence') sentences.push([]);
    sentences[sentences.length - 1]?.push(word);
  }
  return sentences;
}

function isListSentence(sentence: readonly Word[]): boolean {
  const inciWords = sentence.filter(word => hasClass(word, 'inci'));
  return inciWords.length >= MIN_INCI_WORD_COUNT;
}

function countTokens(words: readonly Word[]): number {
  return new Set(words.map(word => word.token)).size;
}

/** Whether the sentences with INCI names are so damaged that an ingredient may be lost. */
export function isGarbledInciList(words: readonly Word[]): boolean {
  const listWords = splitSentences(words)
    .filter(isListSentence)
    .flat()
    .filter(isContentWord);
  const damagedCount = countTokens(
    listWords.filter(word => !word.entry || word.isRepaired),
  );
  return (
    damagedCount >= MIN_DAMAGED_COUNT &&
    damagedCount > MAX_DAMAGED_SHARE * countTokens(listWords)
  );
}
