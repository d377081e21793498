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
      // "Carbonates de sodium et d'ammonium" names two additives.
      const sharesWords =
        match.first === previous.first &&
        (match.last === previous.last ||
          hasClass(words[match.last + 1], 'and'));
      if (exclusiveGroup) return sharesWords;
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
