import { foldText } from '../helpers/text.helper';
import type {
  AllergenState,
  Conflict,
  Evaluation,
  EvaluationNote,
  ProductAnalysis,
} from '../types/evaluation.type';
import { LANGUAGES, type Language } from '../types/locale.type';
import type { Product } from '../types/product.type';
import {
  ALLERGENS,
  DIETS,
  type Allergen,
  type Diet,
  type Household,
  type MemberProfile,
} from '../types/profile.type';
import { analyzeProduct } from './analyzeProduct';
import { searchAvoidTerms } from './avoidTerms/searchAvoidTerms';
import { isDataComplete } from './isDataComplete';

export interface EvaluationOptions {
  /** Whether diet and avoid-term alerts are active. Allergen alerts always are. */
  hasPersonalAlerts: boolean;
  /** The language of the avoid terms. When omitted, any language of the interface. */
  language?: Language;
}

interface Alerts {
  conflicts: Conflict[];
  notes: EvaluationNote[];
  compatibleDiets: Diet[];
}

function getMemberIds(
  household: Household,
  isAffected: (member: MemberProfile) => boolean,
): string[] {
  return household.filter(isAffected).map(member => member.id);
}

function groupAllergensByState(
  { allergens }: ProductAnalysis,
  household: Household,
): Record<AllergenState, Allergen[]> {
  const groups: Record<AllergenState, Allergen[]> = {
    contains: [],
    may_contain: [],
    not_detected: [],
    unknown: [],
  };
  const selected = household.flatMap(member => member.allergens);
  ALLERGENS.forEach(allergen => {
    if (selected.includes(allergen))
      groups[allergens[allergen].state].push(allergen);
  });
  return groups;
}

function createAllergenConflict(
  allergen: Allergen,
  { allergens }: ProductAnalysis,
  household: Household,
): Conflict {
  const { state, evidence } = allergens[allergen];
  return {
    type: 'allergen',
    allergen,
    state: state === 'contains' ? 'contains' : 'may_contain',
    evidence,
    memberIds: getMemberIds(household, member =>
      member.allergens.includes(allergen),
    ),
  };
}

function addDietAlerts(
  { conflicts, notes, compatibleDiets }: Alerts,
  { diets }: ProductAnalysis,
  household: Household,
): void {
  DIETS.forEach(diet => {
    const memberIds = getMemberIds(household, member =>
      member.diets.includes(diet),
    );
    if (memberIds.length === 0) return;
    const { state, evidence } = diets[diet];
    if (state === 'conflict')
      conflicts.push({ type: 'diet', diet, evidence, memberIds });
    if (state === 'uncertain')
      notes.push({ type: 'diet_uncertain', diet, evidence });
    if (state === 'unknown') notes.push({ type: 'diet_unknown', diet });
    if (state === 'not_detected') compatibleDiets.push(diet);
  });
}

function addTermAlerts(
  { conflicts, notes }: Alerts,
  product: Product,
  household: Household,
  language?: Language,
): void {
  const terms = household.flatMap(member => member.avoidTerms);
  if (terms.length === 0) return;
  const { findEvidence, isComplete } = searchAvoidTerms(
    product,
    language ? [language] : LANGUAGES,
  );
  const reportedTerms = new Set<string>();
  terms.forEach(term => {
    const evidence = findEvidence(term);
    if (evidence.length === 0) return;
    const foldedTerm = foldText(term);
    if (reportedTerms.has(foldedTerm)) return;
    reportedTerms.add(foldedTerm);
    const memberIds = getMemberIds(household, member =>
      member.avoidTerms.some(other => foldText(other) === foldedTerm),
    );
    conflicts.push({ type: 'term', term, evidence, memberIds });
  });
  if (!isComplete) notes.push({ type: 'terms_unchecked' });
}

/** Adds the household's conflicts and notes to the product's analysis. */
export function evaluateProduct(
  product: Product,
  household: Household,
  { hasPersonalAlerts, language }: EvaluationOptions,
): Evaluation {
  const analysis = analyzeProduct(product);
  const allergensByState = groupAllergensByState(analysis, household);
  const alerts: Alerts = {
    conflicts: allergensByState.contains
      .concat(allergensByState.may_contain)
      .map(allergen => createAllergenConflict(allergen, analysis, household)),
    notes: [],
    compatibleDiets: [],
  };
  if (hasPersonalAlerts) {
    addDietAlerts(alerts, analysis, household);
    addTermAlerts(alerts, product, household, language);
  } else if (
    household.some(
      member => member.diets.length > 0 || member.avoidTerms.length > 0,
    )
  ) {
    alerts.notes.push({ type: 'premium_alerts_paused' });
  }
  return Object.assign(alerts, analysis, {
    uncheckedAllergens: allergensByState.unknown,
    undetectedAllergens: allergensByState.not_detected,
    compatibleDiets: isDataComplete(product) ? alerts.compatibleDiets : [],
  });
}
