import type { TFunction } from 'i18next';
import { COSMETIC_ICON, LIGHT_STYLES } from '../constants/verdictStyles';
import {
  getLightName,
  isCertainConflict,
  listAffectedMembers,
  listConflicts,
} from '../helpers/verdictText.helper';
import type { Evaluation } from '../types/evaluation.type';
import type { ProductSummary } from '../types/product.type';
import type { Household } from '../types/profile.type';
import type { TagProps } from './Tag';

export function getLightTag(
  t: TFunction,
  verdict: Pick<ProductSummary, 'kind' | 'light'>,
): TagProps {
  const { tone, icon } = LIGHT_STYLES[verdict.light];
  return {
    label: getLightName(t, verdict),
    tone,
    icon: verdict.kind === 'cosmetic' ? COSMETIC_ICON : icon,
  };
}

export function getUncheckedTag(t: TFunction): TagProps {
  return {
    label: t('alerts.notChecked'),
    tone: 'caution',
    icon: 'help-circle',
    isSolid: true,
  };
}

/** Returns the tag that precedes a product's light, or `null` when there is nothing to warn of. */
export function getAlertTag(
  t: TFunction,
  { conflicts, uncheckedAllergens }: Evaluation,
): TagProps | null {
  if (conflicts.length === 0)
    return uncheckedAllergens.length > 0 ? getUncheckedTag(t) : null;
  return {
    label: listConflicts(t, conflicts),
    tone: conflicts.some(isCertainConflict) ? 'danger' : 'caution',
    icon: 'warning',
    isSolid: true,
  };
}

/** Like `getAlertTag`, but also names the affected members of `household`. */
export function getHouseholdAlertTag(
  t: TFunction,
  evaluation: Evaluation,
  household: Household,
): TagProps | null {
  const alert = getAlertTag(t, evaluation);
  const affectedMembers = listAffectedMembers(
    t,
    evaluation.conflicts,
    household,
  );
  return alert && affectedMembers
    ? { ...alert, label: `${alert.label} (${affectedMembers})` }
    : alert;
}

function getCosmeticFlagTag(
  t: TFunction,
  { cosmeticFlags, prohibitedFragrances }: Evaluation,
): TagProps | null {
  return cosmeticFlags.length > 0 || prohibitedFragrances.length > 0
    ? { label: t('cosmetics.flagTag'), tone: 'caution', icon: 'flag' }
    : null;
}

export function getVerdictTags(
  t: TFunction,
  evaluation: Evaluation,
): TagProps[] {
  return [
    getAlertTag(t, evaluation),
    getLightTag(t, evaluation),
    getCosmeticFlagTag(t, evaluation),
  ].filter(tag => tag !== null);
}
