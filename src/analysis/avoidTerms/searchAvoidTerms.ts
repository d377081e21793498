import type { Evidence } from '../../types/evaluation.type';
import type { Language } from '../../types/locale.type';
import type { Product } from '../../types/product.type';
import { appendEvidence, createEvidence, TAG_EVIDENCE } from '../evidence';
import {
  quoteEnclosingIngredients,
  quoteIngredient,
} from '../parser/quoteIngredient';
import { readProduct } from '../readProduct';
import { readText, type TextReading } from '../readText';
import { detectLanguageMask, getLanguageBit } from '../terms/languages';
import {
  createSearchText,
  findLiteralMatches,
  type SearchText,
} from './findLiteralMatches';
import {
  namesAdditive,
  parseAvoidTerm,
  type AvoidTerm,
} from './parseAvoidTerm';

export interface AvoidTermSearch {
  findEvidence: (term: string) => Evidence[];
  /** False when no whole list is available in the language of the user's terms. */
  isComplete: boolean;
}

function findListEvidence(
  { source, list, additives }: TextReading,
  searchText: SearchText,
  term: AvoidTerm,
): Evidence[] {
  const evidence: Evidence[] = [];
  const literalSpans = findLiteralMatches(searchText, term.foldedText);
  additives
    .filter(match => namesAdditive(term, match.code))
    .map(match => quoteIngredient(list, match))
    .concat(quoteEnclosingIngredients(list, literalSpans))
    .sort((left, right) => left.start - right.start)
    .forEach(match => appendEvidence(evidence, createEvidence(source, match)));
  return evidence;
}

/** INCI names are the same in every language. */
function isWrittenIn(
  { list }: TextReading,
  languages: readonly Language[],
): boolean {
  if (list.status !== 'recognised') return false;
  const languageMask = detectLanguageMask(list.words);
  return (
    list.kind === 'cosmetic' ||
    languages.some(language => languageMask & getLanguageBit(language))
  );
}

/** Searches the product's lists and the database's translations into `languages`. */
export function searchAvoidTerms(
  product: Product,
  languages: readonly Language[],
): AvoidTermSearch {
  const { main, lists, records } = readProduct(product);
  const translations = languages.flatMap(languageHint => {
    const text = product.ingredientsTranslations[languageHint];
    if (!text || text === product.ingredientsText) return [];
    return readText(text, 'database', { kind: main.list.kind, languageHint });
  });
  const readings = lists.concat(translations);
  const targets = readings.map(reading => ({
    reading,
    searchText: createSearchText(reading.list),
  }));
  const taggedCodes = records.flatMap(record => record.additives);

  function findEvidence(text: string): Evidence[] {
    const term = parseAvoidTerm(text);
    for (const { reading, searchText } of targets) {
      const evidence = findListEvidence(reading, searchText, term);
      if (evidence.length > 0) return evidence;
    }
    const taggedCode = taggedCodes.find(code => namesAdditive(term, code));
    return taggedCode ? [{ ...TAG_EVIDENCE, text: taggedCode }] : [];
  }

  return {
    findEvidence,
    isComplete: readings.some(reading => isWrittenIn(reading, languages)),
  };
}
