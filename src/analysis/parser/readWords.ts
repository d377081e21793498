import type { Word } from '../../types/ingredientList.type';
import type { LexiconEntry } from '../../types/term.type';
import { detectLanguageMaskAround } from '../terms/languages';
import { findEntry, type Lexicon } from '../terms/lexicon';
import { isNumeric } from '../terms/wordClasses';
import { classifyBoundary, getDepthAfter, isLineSeparated } from './boundaries';
import { correctSpelling } from './correctSpelling';
import { joinBrokenWords } from './joinBrokenWords';
import { findEmbeddedWords, splitCompound } from './splitCompound';
import { tokenize } from './tokenize';

type Parts = (LexiconEntry | null)[];

function lookUpTokens(lexicon: Lexicon, text: string): Word[] {
  const splitsLines = isLineSeparated(text);
  let previous: Word | undefined;
  return tokenize(text).map(token => {
    const gap = text.slice(previous?.token.end ?? 0, token.start);
    previous = {
      token,
      entry: findEntry(lexicon, token.word),
      isGuessed: false,
      boundary: previous
        ? classifyBoundary(gap, previous, token.word, splitsLines)
        : 'sentence',
      depth: getDepthAfter(gap, previous?.depth ?? 0),
      presence: 'listed',
      derivative: null,
    };
    return previous;
  });
}

/** Replaces each unknown word with the parts that `findParts` returns for it. */
function resolveUnknownWords(
  words: readonly Word[],
  isGuessed: boolean,
  findParts: (text: string, index: number) => Parts | null,
): Word[] {
  const result: Word[] = [];
  words.forEach((word, index) => {
    const { token, depth, presence, derivative } = word;
    const parts =
      word.entry || isNumeric(token.word) ? null : findParts(token.word, index);
    if (!parts) result.push(word);
    parts?.forEach((entry, partIndex) => {
      const boundary = partIndex === 0 ? word.boundary : 'none';
      result.push({
        token,
        entry,
        isGuessed,
        boundary,
        depth,
        presence,
        derivative,
      });
    });
  });
  return result;
}

function repairWord(
  lexicon: Lexicon,
  text: string,
  languageMask: number,
  allowsEdits: boolean,
): Parts {
  const parts = splitCompound(
    lexicon,
    text,
    languageMask & ~lexicon.compoundLanguageMask,
  );
  if (parts) return parts;
  const correction =
    allowsEdits && correctSpelling(lexicon, text, languageMask);
  return correction
    ? [correction]
    : findEmbeddedWords(lexicon, text, languageMask);
}

/** Looks up each token of `text`. A compound gives one word for each of its parts. */
export function readWords(
  lexicon: Lexicon,
  text: string,
  allowsEdits: boolean,
): Word[] {
  const tokenWords = joinBrokenWords(
    lexicon,
    text,
    lookUpTokens(lexicon, text),
  );
  const words = resolveUnknownWords(tokenWords, false, word =>
    splitCompound(lexicon, word, lexicon.compoundLanguageMask),
  );
  return resolveUnknownWords(words, true, (word, index) =>
    repairWord(
      lexicon,
      word,
      detectLanguageMaskAround(words, index),
      allowsEdits,
    ),
  );
}
