import { OWNER_ID, type MemberProfile } from '../../src/types/profile.type';

/** Builds the owner's profile, which is empty except for `fields`. */
export function buildMember(
  fields: Partial<MemberProfile> = {},
): MemberProfile {
  return {
    id: OWNER_ID,
    name: null,
    allergens: [],
    diets: [],
    avoidTerms: [],
    ...fields,
  };
}
