import type { WordRange } from '../../types/ingredientList.type';
import type { CompiledRule } from './cosmeticIndex';
import type { NameToken } from './readNameTokens';

/** Tokens read before a match: "laureth", "2" and "ether" before "sulfate". */
const MAX_PRECEDING_TOKENS = 3;

/** The nearest index from which the words before `last`, then `prefix`, match `after`. */
function findPatternStart(
  tokens: readonly NameToken[],
  last: number,
  prefix: string,
  after: RegExp,
): number | null {
  const minIndex = Math.max(0, last - MAX_PRECEDING_TOKENS);
  let precedingText = prefix;
  for (let first = last; first >= minIndex; first--) {
    if (after.test(precedingText)) return first;
    precedingText = (tokens[first - 1]?.word ?? '') + precedingText;
  }
  return null;
}

/** Finds the families of ingredients that have too many members to list by name. */
export function matchPatterns(
  { patterns }: CompiledRule,
  tokens: readonly NameToken[],
): WordRange[] {
  const ranges: WordRange[] = [];
  for (const { word, after } of patterns) {
    tokens.forEach((token, last) => {
      const offset = token.word.search(word);
      if (offset === -1) return;
      const prefix = token.word.slice(0, offset);
      const first = after
        ? findPatternStart(tokens, last, prefix, after)
        : last;
      if (first !== null) ranges.push({ first, last });
    });
  }
  return ranges;
}
