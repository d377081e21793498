import type {
  IngredientList,
  WordRange,
} from '../../types/ingredientList.type';
import type { TextMatch } from '../../types/text.type';
import { getCosmeticIndex, type RuleId } from './cosmeticIndex';
import { extendToFullName } from './extendToFullName';
import { matchNames } from './matchNames';
import { matchPatterns } from './matchPatterns';
import { getNameKey } from './nameKey';
import { readNameTokens, type NameToken } from './readNameTokens';

type RuleMatches = ReadonlyMap<RuleId, TextMatch[]>;

/** Ends the text before the name in "0% SLS", but not in "10% homosalate". */
const ZERO_PERCENT = /(?:^|[^\d.,])0 ?% ?(?:de )?$/;
const ZERO_PERCENT_CONTEXT_LENGTH = 8;

const matchesByList = new WeakMap<IngredientList, RuleMatches>();

function mergeOverlappingRanges(ranges: WordRange[]): WordRange[] {
  const mergedRanges: WordRange[] = [];
  for (const range of ranges.sort((left, right) => left.first - right.first)) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous && range.first <= previous.last) {
      previous.last = Math.max(previous.last, range.last);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/** Quotes each distinct name once, and omits those in a "free from" claim. */
function quoteRanges(
  listText: string,
  tokens: readonly NameToken[],
  ranges: readonly WordRange[],
): TextMatch[] {
  const matchesByKey = new Map<string, TextMatch>();
  for (const { first, last } of ranges) {
    const nameTokens = tokens.slice(first, last + 1);
    if (nameTokens.some(token => token.presence === 'negated')) continue;
    const start = tokens[first]?.start ?? 0;
    const precedingText = listText.substring(
      start - ZERO_PERCENT_CONTEXT_LENGTH,
      start,
    );
    if (ZERO_PERCENT.test(precedingText)) continue;
    const end = tokens[last]?.end ?? start;
    const text = listText.slice(start, end);
    const key = getNameKey(text);
    if (!matchesByKey.has(key)) matchesByKey.set(key, { start, end, text });
  }
  return [...matchesByKey.values()];
}

function matchRules(list: IngredientList): RuleMatches {
  const index = getCosmeticIndex();
  const tokens = readNameTokens(list);
  const nameMatches = matchNames(index, tokens);
  const matches = new Map<RuleId, TextMatch[]>();
  for (const rule of index.rules) {
    const ranges = [
      ...nameMatches.filter(match => rule.nameKeys.has(match.key)),
      ...matchPatterns(rule, tokens),
    ].map(range => extendToFullName(rule, tokens, range));
    matches.set(
      rule.id,
      quoteRanges(list.text, tokens, mergeOverlappingRanges(ranges)),
    );
  }
  return matches;
}

/** The ingredients that a rule selects, in label order. `list` is scanned once for all rules. */
export function findRuleMatches(
  list: IngredientList,
  ruleId: RuleId,
): TextMatch[] {
  const matches = matchesByList.get(list) ?? matchRules(list);
  matchesByList.set(list, matches);
  return matches.get(ruleId) ?? [];
}
