import { removeDuplicates } from '../../helpers/unique.helper';
import { getAvoidTermKey } from '../../helpers/validation.helper';
import {
  ALLERGENS,
  DIETS,
  OWNER_ID,
  type Household,
  type MemberProfile,
} from '../../types/profile.type';
import { compareText, sortByCreation } from './recordOrder';
import { filterByType, type RecordOf, type UserRecord } from './userRecord';

export type PreferenceRecord = RecordOf<'allergen' | 'diet' | 'avoidTerm'>;

export function filterPreferences(
  records: readonly UserRecord[],
  memberId: string,
): PreferenceRecord[] {
  return filterByType(records, 'allergen', 'diet', 'avoidTerm').filter(
    record => record.memberId === memberId,
  );
}

/** Oldest first. Of two spellings of one term, the older is listed. */
export function listAvoidTerms(preferences: PreferenceRecord[]): string[] {
  const records = filterByType(preferences, 'avoidTerm').sort(
    (first, second) =>
      compareText(first.updatedAt, second.updatedAt) ||
      compareText(first.term, second.term),
  );
  return removeDuplicates(
    records.map(({ term }) => term),
    getAvoidTermKey,
  );
}

function buildMember(
  records: readonly UserRecord[],
  id: string,
  name: string | null,
): MemberProfile {
  const preferences = filterPreferences(records, id);
  const allergenRecords = filterByType(preferences, 'allergen');
  const dietRecords = filterByType(preferences, 'diet');
  return {
    id,
    name,
    allergens: ALLERGENS.filter(allergen =>
      allergenRecords.some(record => record.allergen === allergen),
    ),
    diets: DIETS.filter(diet =>
      dietRecords.some(record => record.diet === diet),
    ),
    avoidTerms: listAvoidTerms(preferences),
  };
}

/** `records` are the live profile records, in any order. */
export function buildHousehold(records: readonly UserRecord[]): Household {
  const members = sortByCreation(filterByType(records, 'member'));
  return [
    buildMember(records, OWNER_ID, null),
    ...members.map(({ id, name }) => buildMember(records, id, name)),
  ];
}
