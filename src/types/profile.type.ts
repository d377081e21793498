export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;

export const DIETS = ['vegan', 'vegetarian', 'keto', 'palm_free'] as const;

/** The member id of the phone's user. */
export const OWNER_ID = 'owner';

export type Allergen = (typeof ALLERGENS)[number];
export type Diet = (typeof DIETS)[number];

export interface MemberProfile {
  id: string;
  /** `null` for the owner. */
  name: string | null;
  allergens: Allergen[];
  diets: Diet[];
  avoidTerms: string[];
}

/** The owner, then the household members in the order of their creation. */
export type Household = readonly [MemberProfile, ...MemberProfile[]];
