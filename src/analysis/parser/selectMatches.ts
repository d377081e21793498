import type { TermMatch, Word } from '../../types/ingredientList.type';
import type { TermCategory } from '../../types/term.type';
import { hasClass } from '../terms/wordClasses';
import { applyExceptions } from './applyExceptions';
import { isInOwnLanguage, type ListContext } from './isInOwnLanguage';
import type { Candidate } from './matchTerms';

/** Within a group a word belongs to one term: "may contain" hides "contain". */
const EXCLUSIVE_GROUPS: Partial<Record<TermCategory, string>> = {
  additive: 'additive',
  ambiguousAdditive: 'additive',
  additiveClass: 'additiveClass',
  statement: 'statement',
};

/**
 * Whether `match` is a second name within `outer`, as in "carbonates de sodium
 * et d'ammonium" and "nitrito y nitrato de sodio".
 */
function isCoordinated(
  match: TermMatch,
  outer: TermMatch,
  words: readonly Word[],
): boolean {
  const startsItem =
    match.first === outer.first ||
    (match.first === outer.first + 2 &&
      hasClass(words[match.first - 1], 'and'));
  const endsItem =
    match.last === outer.last || hasClass(words[match.last + 1], 'and');
  return startsItem && endsItem;
}

function removeOverlaps(
  matches: readonly TermMatch[],
  words: readonly Word[],
): TermMatch[] {
  const previousByGroup: Record<string, TermMatch> = {};
  return matches.filter(match => {
    const exclusiveGroup = EXCLUSIVE_GROUPS[match.category];
    const group = exclusiveGroup ?? match.category;
    const previous = previousByGroup[group];
    if (previous && match.first <= previous.last) {
      if (match.value === previous.value && match.last <= previous.last)
        return false;
      if (exclusiveGroup) return isCoordinated(match, previous, words);
    }
    previousByGroup[group] = match;
    return true;
  });
}

/** Drops homographs of other languages, exceptions, duplicates and hidden terms. */
export function selectMatches(
  candidates: readonly Candidate[],
  context: ListContext,
): TermMatch[] {
  const applicable = candidates.filter(
    candidate =>
      !candidate.meaning.isHomograph || isInOwnLanguage(candidate, context),
  );
  return removeOverlaps(
    applyExceptions(applicable, context.words),
    context.words,
  );
}
