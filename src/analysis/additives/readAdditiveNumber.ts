import type {
  ParsedList,
  Word,
  WordRange,
} from '../../types/ingredientList.type';
import { getAdditive, parseAdditiveTag } from '../additiveCatalog';
import { startsIngredient } from '../parser/boundaries';
import { hasClass } from '../terms/wordClasses';

export interface AdditiveNumber extends WordRange {
  code: string;
}

const ADDITIVE_NUMBER = /^(?:[1-9]\d\d|1[0-5]\d\d)$/;
const QUANTITY_SUFFIX = /^(?: ?[%°]|[.,]\d\d?(?!\d))/;
const MAX_SERIES_LENGTH = 12;

function isCatalogued(code: string): boolean {
  return getAdditive(code).name !== null;
}

function endsItem(text: string, nextWord: Word | undefined): boolean {
  return (
    nextWord?.boundary !== 'none' ||
    hasClass(nextWord, 'and') ||
    // "E401-410-412"
    (text[nextWord.token.start - 1] === '-' &&
      isCatalogued(`E${nextWord.token.word}`))
  );
}

/** Reads the number at `index` with its letter or subtype: "150d", "150 d", "450i". */
function readCode(
  words: readonly Word[],
  index: number,
): { code: string; last: number } {
  const [number, suffix, nextWord] = words.slice(index, index + 3);
  const digits = number?.token.word;
  const code =
    suffix?.boundary === 'none' &&
    parseAdditiveTag(`e${digits}${suffix.token.word}`);
  const isAttached = suffix?.token.start === number?.token.end;
  if (
    code &&
    /\D/.test(suffix.token.word) &&
    (isAttached || startsIngredient(nextWord)) &&
    isCatalogued(code)
  ) {
    return { code, last: index + 1 };
  }
  return { code: `E${digits}`, last: index };
}

/** The index of the "E" or "INS" before the number at `index`, or -1. */
function findPrefix(words: readonly Word[], index: number): number {
  const boundary = words[index]?.boundary;
  if (boundary === 'separator' || boundary === 'close') return -1;
  const prefixIndex = hasClass(words[index - 1], 'number')
    ? index - 2
    : index - 1;
  return hasClass(words[prefixIndex], 'code_prefix') ? prefixIndex : -1;
}

/** Whether the number at `index` is inside the brackets of "E (102, 129)". */
function isInPrefixedSeries(words: readonly Word[], index: number): boolean {
  const depth = words[index]?.depth ?? 0;
  for (
    let current = index - 1;
    current >= Math.max(0, index - MAX_SERIES_LENGTH);
    current--
  ) {
    if ((words[current]?.depth ?? 0) >= depth) continue;
    return (
      hasClass(words[current], 'code_prefix') &&
      !hasClass(words[current - 1], 'vitamin')
    );
  }
  return false;
}

/** The additive that the number at `index` denotes; `null` for a quantity or any other word. */
export function readAdditiveNumber(
  { text, words }: ParsedList,
  index: number,
  isInClassScope: boolean,
): AdditiveNumber | null {
  const word = words[index];
  if (!word || !ADDITIVE_NUMBER.test(word.token.word)) return null;
  const { start, end } = word.token;
  const { code, last } = readCode(words, index);
  const prefixIndex = findPrefix(words, index);
  const prefixGap = text.slice(words[prefixIndex]?.token.end ?? 0, start);
  if (prefixIndex !== -1 && (prefixGap === '' || prefixGap === '-')) {
    const isVitaminDose =
      hasClass(words[prefixIndex - 1], 'vitamin') &&
      hasClass(words[last + 1], 'unit');
    return isVitaminDose ? null : { code, first: prefixIndex, last };
  }

  const isQuantity =
    QUANTITY_SUFFIX.test(text.slice(end, end + 4)) ||
    (words[last + 1]?.boundary === 'none' && hasClass(words[last + 1], 'unit'));
  if (isQuantity || !isCatalogued(code)) return null;
  if (prefixIndex !== -1) {
    return hasClass(words[prefixIndex - 1], 'vitamin')
      ? null
      : { code, first: prefixIndex, last };
  }
  const isListed = isInClassScope || isInPrefixedSeries(words, index);
  return isListed && endsItem(text, words[last + 1])
    ? { code, first: index, last }
    : null;
}
