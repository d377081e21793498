import { readText } from '../readText';
import { isContentWord, isFoodWord, isNumeric } from '../terms/wordClasses';
import { createSearchText } from './findLiteralMatches';

export interface AvoidTerm {
  foldedText: string;
  /** The additives that the term is a code or a name of. */
  additiveCodes: string[];
}

const parsedTerms = new Map<string, AvoidTerm>();

function computeAvoidTerm(term: string): AvoidTerm {
  const { list, additives } = readText(term, 'name', {
    kind: 'food',
    isName: true,
  });
  // "Soy lecithin" is narrower than E322, so it stays literal text.
  const isQualified = list.words.some(
    (word, index) =>
      isContentWord(word) &&
      (isFoodWord(word) || !word.entry) &&
      !additives.some(({ first, last }) => index >= first && index <= last),
  );
  return {
    foldedText: createSearchText(list).folded,
    additiveCodes: isQualified ? [] : additives.map(match => match.code),
  };
}

export function parseAvoidTerm(term: string): AvoidTerm {
  const parsedTerm = parsedTerms.get(term) ?? computeAvoidTerm(term);
  parsedTerms.set(term, parsedTerm);
  return parsedTerm;
}

/** `E150` also names `E150d`, but not `E1505`. */
export function namesAdditive(
  { additiveCodes }: AvoidTerm,
  code: string,
): boolean {
  return additiveCodes.some(
    termCode =>
      code.startsWith(termCode) && !isNumeric(code.slice(termCode.length)),
  );
}
