import type { Boundary, Word } from '../../types/ingredientList.type';
import type { LexiconEntry } from '../../types/term.type';
import {
  addCommonNameLanguage,
  ANY_LANGUAGE_MASK,
  COMPOUND_LANGUAGE_MASK,
  detectLanguageMask,
  getSurroundingWords,
} from '../terms/languages';
import { findEntry, type Lexicon } from '../terms/lexicon';
import {
  areLinesWithoutCommas,
  classifyBoundary,
  getDepthAfter,
} from './boundaries';
import { correctSpelling } from './correctSpelling';
import { joinBrokenWords } from './joinBrokenWords';
import { findEmbeddedWords, splitCompound } from './splitCompound';
import { tokenize } from './tokenize';

type Parts = (LexiconEntry | null)[];

const MIN_REPAIRED_LENGTH = 3;

function lookUpTokens(lexicon: Lexicon, text: string): Word[] {
  const hasCommas = text.includes(',');
  let previous: Word | undefined;
  let previousEnd = 0;
  let depth = 0;
  return tokenize(text).map(token => {
    const gap = text.slice(previousEnd, token.start);
    const entry = findEntry(lexicon, token.word, ANY_LANGUAGE_MASK);
    let boundary: Boundary = 'none';
    if (gap !== ' ') {
      const splitsLines =
        !hasCommas ||
        (gap.includes('\n') &&
          areLinesWithoutCommas(text, previousEnd - 1, token.start));
      boundary = previous
        ? classifyBoundary(gap, previous, token.word, splitsLines)
        : 'sentence';
      depth = getDepthAfter(gap, depth);
    }
    previousEnd = token.end;
    previous = {
      token,
      entry,
      classMask: entry ? entry.classMask : 0,
      isRepaired: false,
      boundary,
      depth,
      presence: 'listed',
      derivative: null,
    };
    return previous;
  });
}

function createPartWords(
  { token, boundary, depth, presence, derivative }: Word,
  parts: Parts,
  isRepaired: boolean,
): Word[] {
  return parts.map((entry, index) => ({
    token,
    entry,
    classMask: entry ? entry.classMask : 0,
    isRepaired,
    boundary: index === 0 ? boundary : 'none',
    depth,
    presence,
    derivative,
  }));
}

/** Replaces each unknown word with the parts that `findParts` returns for it. */
function resolveUnknownWords(
  words: Word[],
  isRepaired: boolean,
  findParts: (text: string, index: number) => Parts | null,
): Word[] {
  if (words.every(word => word.entry)) return words;
  return words.flatMap((word, index) => {
    const parts =
      !word.entry &&
      word.token.word.length >= MIN_REPAIRED_LENGTH &&
      findParts(word.token.word, index);
    return parts ? createPartWords(word, parts, isRepaired) : word;
  });
}

function repairWord(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
): Parts {
  const parts = splitCompound(
    lexicon,
    text,
    languageMask & ~COMPOUND_LANGUAGE_MASK,
  );
  if (parts) return parts;
  const correction = correctSpelling(lexicon, text, languageMask);
  return correction
    ? [correction]
    : findEmbeddedWords(lexicon, text, languageMask);
}

/** Looks up each token of the folded `text`. A compound gives one word for each of its parts. */
export function readWords(lexicon: Lexicon, text: string): Word[] {
  const words = joinBrokenWords(lexicon, text, lookUpTokens(lexicon, text));
  return resolveUnknownWords(words, false, word =>
    splitCompound(lexicon, word, COMPOUND_LANGUAGE_MASK),
  );
}

/** Reads each unknown word as a damaged word of the surrounding language. */
export function repairWords(lexicon: Lexicon, words: Word[]): Word[] {
  return resolveUnknownWords(words, true, (word, index) =>
    repairWord(
      lexicon,
      word,
      addCommonNameLanguage(
        detectLanguageMask(getSurroundingWords(words, index)),
      ),
    ),
  );
}
