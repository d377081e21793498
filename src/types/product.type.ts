import { z } from 'zod';
import type { LabelResult } from './userData.type';

export const productKindSchema = z.enum(['food', 'cosmetic']);
export const lightSchema = z.enum(['green', 'orange', 'red', 'grey']);
export const novaGroupSchema = z.literal([1, 2, 3, 4]);
export const nutriScoreSchema = z.enum(['a', 'b', 'c', 'd', 'e']);

/** Values per 100 g or 100 ml, in grams except for energy. `null` is unknown. */
const nutrimentsSchema = z.object({
  energyKcal: z.number().nullable(),
  fat: z.number().nullable(),
  saturatedFat: z.number().nullable(),
  carbohydrates: z.number().nullable(),
  sugars: z.number().nullable(),
  fibre: z.number().nullable(),
  protein: z.number().nullable(),
  salt: z.number().nullable(),
});

export const productSchema = z.object({
  barcode: z.string(),
  kind: productKindSchema,
  source: z.enum(['off', 'obf', 'ai_label']),
  name: z.string().nullable(),
  brand: z.string().nullable(),
  quantity: z.string().nullable(),
  imageUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  nova: novaGroupSchema.nullable(),
  /** The database's reasons for `nova`, such as `en:e322` or `en:flavouring`. */
  novaMarkerTags: z.array(z.string()),
  nutriscore: nutriScoreSchema.nullable(),
  /** The database's additives as E-codes without subtypes, such as `E150d`. */
  additives: z.array(z.string()),
  allergenTags: z.array(z.string()),
  traceTags: z.array(z.string()),
  /** The database's list, unmodified. */
  ingredientsText: z.string().nullable(),
  /** ISO 639-1 code that the database gives for the list. It is often wrong. */
  ingredientsLanguage: z.string().nullable(),
  /** The database's translations of the list, by ISO 639-1 code. */
  ingredientsTranslations: z.record(z.string(), z.string()),
  analysisTags: z.array(z.string()),
  /** Claims on the package, such as `en:no-gluten`. */
  claimTags: z.array(z.string()),
  nutriments: nutrimentsSchema,
  nutritionUnit: z.enum(['g', 'ml']),
  /** Whether `nutriments` describes the prepared product. */
  isNutritionPrepared: z.boolean(),
  categories: z.array(z.string()),
  /** The most specific category that can be searched for alternatives. */
  comparisonCategory: z.string().nullable(),
  fetchedAt: z.iso.datetime(),
});

/** What a list row needs when the product itself is not on the phone. */
export const productSummarySchema = z.object({
  name: z.string().nullable(),
  brand: z.string().nullable(),
  imageUrl: z.string().nullable(),
  kind: productKindSchema,
  light: lightSchema,
  score: z.number().nullable(),
  additives: z.array(z.string()),
});

export type ProductKind = z.infer<typeof productKindSchema>;
export type Light = z.infer<typeof lightSchema>;
export type NovaGroup = z.infer<typeof novaGroupSchema>;
export type NutriScore = z.infer<typeof nutriScoreSchema>;
export type Nutriments = z.infer<typeof nutrimentsSchema>;
export type Nutrient = keyof Nutriments;
export type ProductSummary = z.infer<typeof productSummarySchema>;

export type Product = z.infer<typeof productSchema> & {
  /**
   * Set when `source` is `ai_label` and a database has the product too.
   * `ingredientsText` is then the photo's text, and this record's alerts still apply.
   */
  databaseProduct?: Product;
  /** Set when `source` is `ai_label`. */
  labelResult?: LabelResult;
};
