import type { Additive } from './additive.type';
import type { CosmeticFlag } from './cosmetic.type';
import type { LocalizedText } from './locale.type';
import type { Light, NovaGroup, Product, ProductKind } from './product.type';
import type { Allergen, Diet } from './profile.type';
import type { TextMatch, TextSpan } from './text.type';

/** Only a `recognised` list can show that something is not detected. */
export type IngredientListStatus =
  'recognised' | 'missing' | 'unrecognised' | 'too_long';

export interface Evidence {
  source: 'ingredients' | 'database' | 'name' | 'nutrition';
  /** The words as written ("whey powder"); `null` for a tag or a nutrient. */
  text: string | null;
  /** Position in `ProductAnalysis.ingredientsText`, when the words are there. */
  span: TextSpan | null;
}

export type AllergenState =
  'contains' | 'may_contain' | 'not_detected' | 'unknown';

export interface AllergenFinding {
  state: AllergenState;
  evidence: Evidence[];
}

export interface DietFinding {
  state: 'conflict' | 'uncertain' | 'not_detected' | 'unknown';
  evidence: Evidence[];
}

/** A reason for a NOVA group, displayed as "emulsifier (E322)" or "flavouring". */
export interface NovaReason {
  name: LocalizedText;
  additiveCodes: string[];
}

export interface NovaFinding {
  group: NovaGroup;
  isEstimated: boolean;
  reasons: NovaReason[];
}

/** Points for each part of the score; `null` when the part is unknown. */
export interface ScoreParts {
  nova: number | null;
  nutriscore: number | null;
  additives: number | null;
}

/** Everything about a product that does not depend on the user. */
export interface ProductAnalysis {
  /** Differs from `Product.kind` for a cosmetic filed in the food database. */
  kind: ProductKind;
  listStatus: IngredientListStatus;
  /** The list for display, without markup. Every span refers to this text. */
  ingredientsText: string | null;
  light: Light;
  score: number | null;
  scoreParts: ScoreParts;
  nova: NovaFinding | null;
  /** Empty means additive-free only when `scoreParts.additives` is known. */
  additives: Additive[];
  allergens: Record<Allergen, AllergenFinding>;
  diets: Record<Diet, DietFinding>;
  cosmeticFlags: CosmeticFlag[];
  fragranceAllergens: TextMatch[];
  prohibitedFragrances: TextMatch[];
}

export type Conflict = { evidence: Evidence[]; memberIds: string[] } & (
  | { type: 'allergen'; allergen: Allergen; state: 'contains' | 'may_contain' }
  | { type: 'diet'; diet: Diet }
  | { type: 'term'; term: string }
);

/** A remark outside the alert banner, with no haptic pulse. */
export type EvaluationNote =
  | { type: 'diet_uncertain'; diet: Diet; evidence: Evidence[] }
  | { type: 'diet_unknown'; diet: Diet }
  | { type: 'terms_unchecked' }
  | { type: 'premium_alerts_paused' };

export interface Evaluation extends ProductAnalysis {
  /** Contained allergens first, then possible allergens, diets and terms. */
  conflicts: Conflict[];
  /** The household's allergens whose state is `unknown`. */
  uncheckedAllergens: Allergen[];
  /** The household's allergens whose state is `not_detected`. */
  undetectedAllergens: Allergen[];
  /** The household's active diets whose state is `not_detected`. */
  compatibleDiets: Diet[];
  notes: EvaluationNote[];
}

export interface EvaluatedProduct {
  product: Product;
  evaluation: Evaluation;
}
