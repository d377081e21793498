import { decode } from 'html-entities';
import { z } from 'zod';
import { novaGroupSchema, nutriScoreSchema } from '../../types/product.type';

/** An absent or malformed value reads as `null`, so that it never invalidates its record. */
function makeLenient<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null).catch(null);
}

/** An array from which malformed items are dropped. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z
    .array(makeLenient(itemSchema))
    .transform(items => items.filter(item => item !== null));
}

const nonBlankText = z.string().regex(/\S/);
const textOrNumber = z.union([nonBlankText, z.number().transform(String)]);
const numeric = z.union([
  z.number(),
  nonBlankText.transform(Number).pipe(z.number()),
]);

const text = makeLenient(nonBlankText);
const displayText = makeLenient(
  textOrNumber.transform(cleanDisplayText).pipe(nonBlankText),
);
const imageUrl = makeLenient(z.string().regex(/^https?:\/\//));

/** An array, or one comma-separated string. */
const textList = z
  .union([
    createListSchema(textOrNumber),
    textOrNumber.transform(value => value.split(',')),
  ])
  .transform(items => items.map(cleanDisplayText).filter(Boolean))
  .default([])
  .catch([]);

const novaMarkerTag = z
  .tuple([z.string(), z.string()])
  .transform(([, tag]) => tag);

/** The fields that identify a product. Name search returns only these. */
export const identityRecordSchema = z.object({
  code: makeLenient(textOrNumber.pipe(z.string().trim().regex(/^\d+$/))),
  product_name: displayText,
  product_name_en: displayText,
  product_name_es: displayText,
  generic_name: displayText,
  brands: textList,
  quantity: displayText,
  image_url: imageUrl,
  image_front_small_url: imageUrl,
});

/** The `product` object of API v2. Any JSON object is valid. */
export const providerRecordSchema = identityRecordSchema.extend({
  product_type: text,
  lang: text,
  ingredients_lc: text,
  ingredients_text: text,
  ingredients_text_en: text,
  ingredients_text_es: text,
  ingredients_text_fr: text,
  ingredients_text_de: text,
  ingredients_text_it: text,
  ingredients_text_pt: text,
  ingredients_analysis_tags: textList,
  allergens_tags: textList,
  traces_tags: textList,
  additives_tags: textList,
  additives_original_tags: textList,
  labels_tags: textList,
  nova_group: makeLenient(numeric.pipe(novaGroupSchema)),
  nova_groups_markers: makeLenient(
    z.record(z.string(), makeLenient(createListSchema(novaMarkerTag))),
  ),
  nutriscore_grade: makeLenient(
    z.string().trim().toLowerCase().pipe(nutriScoreSchema),
  ),
  nutriments: makeLenient(z.record(z.string(), makeLenient(numeric))),
  nutrition_data_per: text,
  categories_tags: textList,
  compared_to_category: text,
});

export type IdentityRecord = z.infer<typeof identityRecordSchema>;
export type ProviderRecord = z.infer<typeof providerRecordSchema>;

/** Values for the `fields` request parameter. */
export const IDENTITY_FIELDS = Object.keys(identityRecordSchema.shape).join(
  ',',
);
export const PRODUCT_FIELDS = Object.keys(providerRecordSchema.shape).join(',');

function cleanDisplayText(value: string): string {
  // `strict` requires the semicolon, so that "fish&notes" is not read as an entity.
  return decode(value, { scope: 'strict' }).replace(/\s+/g, ' ').trim();
}
