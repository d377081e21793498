import type {
  AllergenFinding,
  AllergenState,
  Evidence,
} from '../../types/evaluation.type';
import type { Product } from '../../types/product.type';
import { ALLERGENS, type Allergen } from '../../types/profile.type';
import { getAdditiveAllergen } from '../additives/additiveSources';
import { appendEvidence, createEvidence, TAG_EVIDENCE } from '../evidence';
import { isDataComplete } from '../isDataComplete';
import { quoteIngredient } from '../parser/quoteIngredient';
import type { ProductReading } from '../readProduct';
import type { TextReading } from '../readText';
import { readAllergenTag } from './readAllergenTag';

type Findings = Record<Allergen, AllergenFinding>;

/** A finding keeps only the evidence for its strongest state. */
function addAlert(
  finding: AllergenFinding,
  state: 'contains' | 'may_contain',
  evidence: Evidence,
): void {
  if (finding.state === 'contains' && state === 'may_contain') return;
  if (finding.state !== state) finding.evidence = [];
  finding.state = state;
  appendEvidence(finding.evidence, evidence);
}

function addListAlerts(
  findings: Findings,
  { source, list, allergens }: TextReading,
): void {
  for (const match of allergens) {
    const isContained =
      match.basis === 'ingredient' || match.basis === 'recipe';
    addAlert(
      findings[match.allergen],
      isContained ? 'contains' : 'may_contain',
      createEvidence(source, quoteIngredient(list, match)),
    );
  }
}

function addTagAlerts(findings: Findings, record: Product): void {
  for (const allergen of record.allergenTags.flatMap(readAllergenTag)) {
    addAlert(findings[allergen], 'contains', TAG_EVIDENCE);
  }
  for (const allergen of record.traceTags.flatMap(readAllergenTag)) {
    addAlert(findings[allergen], 'may_contain', TAG_EVIDENCE);
  }
  for (const code of record.additives) {
    const allergen = getAdditiveAllergen(code);
    if (allergen && findings[allergen].state !== 'contains') {
      addAlert(findings[allergen], 'contains', { ...TAG_EVIDENCE, text: code });
    }
  }
}

/** A name alerts only for an allergen that nothing else gives. */
function addNameAlerts(
  findings: Findings,
  { list, allergens }: TextReading,
  hasRecognisedList: boolean,
): void {
  for (const match of allergens) {
    const finding = findings[match.allergen];
    // The list says what a "cracker" or a cosmetic "milk" is made of.
    const namesProductType =
      match.basis === 'recipe' ||
      (list.kind === 'cosmetic' && match.allergen === 'milk');
    if (finding.evidence.length > 0 || (hasRecognisedList && namesProductType))
      continue;
    addAlert(
      finding,
      'may_contain',
      createEvidence('name', quoteIngredient(list, match)),
    );
  }
}

export function assessAllergens(
  product: Product,
  { main, lists, name, records }: ProductReading,
): Findings {
  const hasRecognisedList = main.list.status === 'recognised';
  const state: AllergenState =
    hasRecognisedList && isDataComplete(product) ? 'not_detected' : 'unknown';
  const findings = {} as Findings;
  ALLERGENS.forEach(allergen => {
    findings[allergen] = { state, evidence: [] };
  });

  lists.forEach(reading => addListAlerts(findings, reading));
  records.forEach(record => addTagAlerts(findings, record));
  if (name) addNameAlerts(findings, name, hasRecognisedList);
  return findings;
}
