import type { Word } from '../../types/ingredientList.type';

/** The word classes that the code reads. The term files define others for patterns. */
export type WordClass =
  | '@abbreviation'
  | '@allergen_name'
  | '@and'
  | '@code_prefix'
  | '@descriptor'
  | '@filler'
  | '@food'
  | '@foreign'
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
