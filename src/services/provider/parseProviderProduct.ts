import { parseAdditiveTag } from '../../analysis/additiveCatalog';
import type { Language } from '../../types/locale.type';
import type { Product } from '../../types/product.type';
import { parseIdentity } from './parseIdentity';
import { parseNutrition } from './parseNutrition';
import { providerRecordSchema, type ProviderRecord } from './providerRecord';

const LIST_LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt'] as const;
const TAXONOMY_CATEGORY = /^en:[a-z0-9]+(?:-[a-z0-9]+)*$/;
/** The database sorts this tag last although it covers unrelated products. */
const CATCH_ALL_CATEGORY = 'en:groceries';

export type DatabaseSource = Exclude<Product['source'], 'ai_label'>;

interface ParseOptions {
  /** The database that returned the record. */
  source?: DatabaseSource;
  /** The preferred language of the name. */
  language?: Language;
}

type Ingredients = Pick<
  Product,
  'ingredientsText' | 'ingredientsLanguage' | 'ingredientsTranslations'
>;

/** Converts a provider's `product` object. An absent or malformed field reads as unknown. */
export function parseProviderProduct(
  providerProduct: object,
  { source = 'off', language = 'en' }: ParseOptions = {},
): Product {
  const record = providerRecordSchema.parse(providerProduct);
  const isCosmetic = source === 'obf' || record.product_type === 'beauty';
  return {
    ...parseIdentity(record, language),
    ...parseIngredients(record),
    ...parseNutrition(record),
    kind: isCosmetic ? 'cosmetic' : 'food',
    source,
    imageUrl: record.image_url ?? record.image_front_small_url,
    nova: record.nova_group,
    novaMarkerTags: getNovaMarkerTags(record),
    nutriscore: record.nutriscore_grade,
    additives: parseAdditives(record),
    allergenTags: record.allergens_tags,
    traceTags: record.traces_tags,
    analysisTags: record.ingredients_analysis_tags,
    claimTags: record.labels_tags,
    categories: record.categories_tags,
    comparisonCategory: getComparisonCategory(record),
    fetchedAt: new Date(Date.now()).toISOString(),
  };
}

/** A record without a list in its main language can have one in another language. */
function parseIngredients(record: ProviderRecord): Ingredients {
  const translations = LIST_LANGUAGES.flatMap(language => {
    const text = record[`ingredients_text_${language}`];
    return text ? [{ language, text }] : [];
  });
  const parsedLanguage = record.ingredients_lc ?? record.lang;
  const list = record.ingredients_text
    ? { language: parsedLanguage, text: record.ingredients_text }
    : (translations.find(({ language }) => language === parsedLanguage) ??
      translations[0]);
  return {
    ingredientsText: list?.text ?? null,
    ingredientsLanguage: list?.language ?? null,
    ingredientsTranslations: Object.fromEntries(
      translations.map(({ language, text }) => [language, text]),
    ),
  };
}

/** The record also lists the markers of lower groups, which do not explain its group. */
function getNovaMarkerTags(record: ProviderRecord): string[] {
  if (record.nova_group === null) return [];
  return record.nova_groups_markers?.[record.nova_group] ?? [];
}

/** `additives_original_tags` is in label order and has no parent entries. */
function parseAdditives(record: ProviderRecord): string[] {
  const tags =
    record.additives_original_tags.length > 0
      ? record.additives_original_tags
      : record.additives_tags;
  return [...new Set(tags.flatMap(tag => parseAdditiveTag(tag) ?? []))];
}

function getComparisonCategory(record: ProviderRecord): string | null {
  const taxonomyCategories = record.categories_tags.filter(tag =>
    TAXONOMY_CATEGORY.test(tag),
  );
  const candidates = [
    record.compared_to_category,
    ...taxonomyCategories.reverse(),
  ];
  return candidates.find(tag => tag && tag !== CATCH_ALL_CATEGORY) ?? null;
}
