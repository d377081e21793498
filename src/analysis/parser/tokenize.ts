import type { Token } from '../../types/ingredientList.type';
import { expandLigatures, hasLigatures } from './foldCharacters';

/** Folded letters of any script, and U+FFFD, which stands for a lost letter. */
const LETTER =
  '[a-z\\u00df-\\u00f6\\u00f8-\\u02af\\u0370-\\u1fff\\u3040-\\ud7a3\\ufffd]';
/** A lone 0, 1 or 5 between letters is a misread letter: "m1lk". */
const TOKEN = new RegExp(
  `${LETTER}+(?:[015]${LETTER}+)*(?:0(?![.,]?\\d))?|\\d+`,
  'g',
);

/** `folded` is the result of `foldCharacters`. */
export function tokenize(folded: string): Token[] {
  const needsExpansion = hasLigatures(folded);
  let end = 0;
  return (folded.match(TOKEN) ?? []).map(word => {
    const start = folded.indexOf(word, end);
    end = start + word.length;
    return {
      word: needsExpansion ? expandLigatures(word) : word,
      start,
      end,
      presence: 'listed',
    };
  });
}
