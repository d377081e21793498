import type { Word } from '../../types/ingredientList.type';

/** The word classes that the code reads. The term files define others for patterns. */
const CLASS_NAMES = [
  'abbreviation',
  'affix',
  'alert',
  'allergen_name',
  'and',
  'code_prefix',
  'correctable',
  'descriptor',
  'filler',
  'food',
  'inci',
  'link',
  'nor',
  'number',
  'numeral',
  'nutrient',
  'nutrition',
  'oat',
  'of',
  'plant',
  'prefix',
  'prose',
  'short_part',
  'term',
  'unit',
  'vitamin',
] as const;

export type WordClass = (typeof CLASS_NAMES)[number];

/** The bit of each class in `LexiconEntry.classMask`. */
export const CLASS_BITS = Object.fromEntries(
  CLASS_NAMES.map((name, index) => [name, 1 << index]),
) as Record<WordClass, number>;

const LINK_MASK = CLASS_BITS.of | CLASS_BITS.link;
const FUNCTION_WORD_MASK =
  LINK_MASK |
  CLASS_BITS.and |
  CLASS_BITS.nor |
  CLASS_BITS.unit |
  CLASS_BITS.numeral;
const FOOD_MASK = CLASS_BITS.plant | CLASS_BITS.food;
const INGREDIENT_MASK =
  FOOD_MASK | CLASS_BITS.term | CLASS_BITS.descriptor | CLASS_BITS.inci;
const MIN_CONTENT_WORD_LENGTH = 3;
const LAST_LATIN_CODE = 0x2af;
const REPLACEMENT_CHARACTER_CODE = 0xfffd;

function hasAnyClass(word: Word | undefined, classMask: number): boolean {
  return word !== undefined && (word.classMask & classMask) !== 0;
}

export function hasClass(
  word: Word | undefined,
  wordClass: WordClass,
): boolean {
  return word !== undefined && (word.classMask & CLASS_BITS[wordClass]) !== 0;
}

/** Whether `word` is an article or a preposition. */
export function isLinkWord(word: Word | undefined): boolean {
  return hasAnyClass(word, LINK_MASK);
}

export function isFoodWord(word: Word | undefined): boolean {
  return hasAnyClass(word, FOOD_MASK);
}

export function isIngredientWord(word: Word): boolean {
  return (word.classMask & INGREDIENT_MASK) !== 0;
}

export function isNumeric(text: string): boolean {
  const firstCharacter = text[0] ?? '';
  return firstCharacter <= '9' && firstCharacter >= '0';
}

export function isNonLatinWord({ token }: Word): boolean {
  const code = token.word.charCodeAt(0);
  return code > LAST_LATIN_CODE && code !== REPLACEMENT_CHARACTER_CODE;
}

/** Whether `word` can name or describe an ingredient that is in the product. */
export function isContentWord(word: Word): boolean {
  if (word.presence !== 'listed' || word.classMask & FUNCTION_WORD_MASK)
    return false;
  return (
    word.token.word.length >= MIN_CONTENT_WORD_LENGTH ||
    isIngredientWord(word) ||
    isNonLatinWord(word)
  );
}

/** Whether `word` belongs to an ingredient's name, and never to the wording of a statement. */
export function isNameWord(word: Word): boolean {
  const isWording =
    hasClass(word, 'prose') ||
    (hasClass(word, 'filler') && !hasClass(word, 'term'));
  return !isWording && isContentWord(word) && isIngredientWord(word);
}
