import type { Word } from '../../types/ingredientList.type';

/** The word classes that the code reads. The term files define others for patterns. */
export type WordClass =
  | '@abbreviation'
  | '@alert'
  | '@allergen_name'
  | '@and'
  | '@code_prefix'
  | '@descriptor'
  | '@filler'
  | '@food'
  | '@inci'
  | '@link'
  | '@nor'
  | '@number'
  | '@nutrient'
  | '@nutrition'
  | '@oat'
  | '@of'
  | '@plant'
  | '@prose'
  | '@term'
  | '@unit'
  | '@vitamin';

const MIN_CONTENT_WORD_LENGTH = 3;

export function hasClass(
  word: Word | undefined,
  wordClass: WordClass,
): boolean {
  return word?.entry?.keys.includes(wordClass) ?? false;
}

/** Whether `word` is an article or a preposition. */
export function isLinkWord(word: Word | undefined): boolean {
  return hasClass(word, '@of') || hasClass(word, '@link');
}

export function isFoodWord(word: Word | undefined): boolean {
  return hasClass(word, '@plant') || hasClass(word, '@food');
}

export function isNumeric(text: string): boolean {
  const code = text.charCodeAt(0);
  return code >= 48 && code <= 57;
}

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

/** Whether `word` belongs to an ingredient's name, and never to the wording of a statement. */
export function isNameWord(word: Word): boolean {
  return (
    isContentWord(word) &&
    isIngredientWord(word) &&
    !hasClass(word, '@prose') &&
    (!hasClass(word, '@filler') || hasClass(word, '@term'))
  );
}
