import type { TFunction } from 'i18next';
import type {
  Conflict,
  Evaluation,
  Evidence,
  NovaFinding,
} from '../types/evaluation.type';
import type { Language } from '../types/locale.type';
import type { Product, ProductSummary } from '../types/product.type';
import type { Household } from '../types/profile.type';

const MAX_QUOTE_COUNT = 3;

export function getProductName(
  t: TFunction,
  barcode: string,
  { name, brand }: Pick<ProductSummary, 'name' | 'brand'>,
): string {
  return name ?? brand ?? t('product.unnamed', { barcode });
}

export function getLightName(
  t: TFunction,
  { kind, light }: Pick<ProductSummary, 'kind' | 'light'>,
): string {
  return t(`light.${kind === 'cosmetic' ? kind : light}`);
}

export function isAllergenInfoUnavailable({
  listStatus,
  uncheckedAllergens,
}: Evaluation): boolean {
  return listStatus !== 'recognised' || uncheckedAllergens.length > 0;
}

/** Whether a conflict is certain (red) rather than precautionary (amber). */
export function isCertainConflict(conflict: Conflict): boolean {
  return conflict.type !== 'allergen' || conflict.state === 'contains';
}

export function getConflictName(t: TFunction, conflict: Conflict): string {
  switch (conflict.type) {
    case 'allergen':
      return t(`allergen.${conflict.allergen}`);
    case 'diet':
      return t(`alerts.dietConflict.${conflict.diet}`);
    case 'term':
      return t('alerts.term', { term: conflict.term });
  }
}

/** Names the conflicts on one line, such as "Milk, may contain nuts". */
export function listConflicts(t: TFunction, conflicts: Conflict[]): string {
  return conflicts
    .map(conflict => {
      const name = getConflictName(t, conflict);
      return isCertainConflict(conflict)
        ? name
        : t('alerts.possibleAllergen', { name: name.toLowerCase() });
    })
    .join(', ');
}

/** Quotes the label's words where there are any, and otherwise names the source. */
export function describeEvidence(t: TFunction, evidence: Evidence[]): string {
  const quotes = evidence.flatMap(({ source, text }) =>
    source === 'ingredients' && text ? [text.toLowerCase()] : [],
  );
  const descriptions =
    quotes.length > 0
      ? quotes
      : evidence.map(({ source }) => t(`alerts.source.${source}`));
  return [...new Set(descriptions)].slice(0, MAX_QUOTE_COUNT).join(', ');
}

/** Describes a conflict's evidence without repeating its name, as in "Milk: milk". */
export function describeConflictEvidence(
  t: TFunction,
  conflict: Conflict,
): string {
  const description = describeEvidence(t, conflict.evidence);
  return description === getConflictName(t, conflict).toLowerCase()
    ? t('alerts.source.ingredients')
    : description;
}

/** Returns `null` when the owner is the only person in the household. */
export function listAffectedMembers(
  t: TFunction,
  conflicts: Conflict[],
  household: Household,
): string | null {
  if (household.length === 1 || conflicts.length === 0) return null;
  const names = household
    .filter(member =>
      conflicts.some(({ memberIds }) => memberIds.includes(member.id)),
    )
    .map(member => member.name ?? t('alerts.owner'));
  return t('alerts.affects', { names: names.join(', ') });
}

export function explainNovaGroup(
  t: TFunction,
  language: Language,
  { group, reasons }: NovaFinding,
): string {
  if (reasons.length === 0 || group === 1 || group === 2)
    return t(`nova.description.${group}`);
  const reasonNames = reasons.map(({ name, additiveCodes }) =>
    additiveCodes.length > 0
      ? `${name[language]} (${additiveCodes.join(', ')})`
      : name[language],
  );
  return t(`nova.because.${group}`, { reasons: reasonNames.join(', ') });
}

/** Returns the database that a product's data comes from; `null` for a label photo alone. */
export function getDatabaseSource(product: Product): 'off' | 'obf' | null {
  const { source } = product.databaseProduct ?? product;
  return source === 'ai_label' ? null : source;
}

export function describeNutritionBasis(
  t: TFunction,
  { nutritionUnit, isNutritionPrepared }: Product,
): string {
  return t(
    isNutritionPrepared ? 'nutrition.basisPrepared' : 'nutrition.basis',
    { unit: nutritionUnit },
  );
}
