import type { TermMatch, Word } from '../../types/ingredientList.type';
import type { ProductKind } from '../../types/product.type';
import type { TermCategory } from '../../types/term.type';
import {
  COMPOUND_LANGUAGE_MASK,
  detectLanguageMaskAround,
  getLanguageBit,
} from '../terms/languages';
import { hasClass } from '../terms/wordClasses';
import type { Candidate } from './matchTerms';

interface ListContext {
  words: readonly Word[];
  kind: ProductKind;
  languageHint?: string | null;
}

const MAX_DECLARATION_LENGTH = 16;

/** Within a group a word belongs to one term: "may contain" hides "contain". */
const EXCLUSIVE_GROUPS: Partial<Record<TermCategory, string>> = {
  additive: 'additive',
  ambiguousAdditive: 'additive',
  additiveClass: 'additiveClass',
  statement: 'statement',
};

function isInOwnLanguage(
  { first, meaning }: Candidate,
  { words, kind, languageHint }: ListContext,
): boolean {
  if (
    words[first]?.isGuessed &&
    !(meaning.languageBit & COMPOUND_LANGUAGE_MASK)
  )
    return false;
  if (meaning.languageBit === getLanguageBit('inci'))
    return kind === 'cosmetic';
  const languageMask = detectLanguageMaskAround(words, first);
  const hintedMask = languageMask & getLanguageBit(languageHint);
  return ((hintedMask || languageMask) & meaning.languageBit) !== 0;
}

/** An `allergen` exception also cancels the typical and possible forms of its allergen. */
function cancelsMatch(exception: Candidate, match: Candidate): boolean {
  return (
    exception.value === match.value &&
    (exception.category === match.category || exception.category === 'allergen')
  );
}

/** In "contains wheat, soy milk" a comma is missing: a declaration names allergens, not foods. */
function joinsDeclaredAllergens(
  { first, last }: Candidate,
  words: readonly Word[],
  cueEnd: number | null,
): boolean {
  if (cueEnd === null || first - cueEnd > MAX_DECLARATION_LENGTH) return false;
  return (
    words
      .slice(first, last + 1)
      .every(word => hasClass(word, 'allergen_name')) &&
    words
      .slice(cueEnd + 1, first + 1)
      .every(word => word.boundary !== 'sentence' && hasClass(word, 'alert'))
  );
}

function applyExceptions(
  candidates: readonly Candidate[],
  { words, kind }: ListContext,
): Candidate[] {
  const ignoredLanguageBit = kind === 'food' ? getLanguageBit('inci') : 0;
  const exceptionsByWord = new Map<number, Candidate[]>();
  let cueEnd: number | null = null;
  candidates.forEach(candidate => {
    const { isException, languageBit, value } = candidate.meaning;
    if (value === 'contains' || value === 'precaution') cueEnd = candidate.last;
    if (!isException || languageBit === ignoredLanguageBit) return;
    if (joinsDeclaredAllergens(candidate, words, cueEnd)) return;
    for (let index = candidate.first; index <= candidate.last; index++) {
      exceptionsByWord.set(
        index,
        [candidate].concat(exceptionsByWord.get(index) ?? []),
      );
    }
  });
  return candidates.filter(match => {
    if (match.meaning.isException) return false;
    for (let index = match.first; index <= match.last; index++) {
      if (
        exceptionsByWord
          .get(index)
          ?.some(exception => cancelsMatch(exception, match))
      )
        return false;
    }
    return true;
  });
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
  return removeOverlaps(applyExceptions(applicable, context), context.words);
}
