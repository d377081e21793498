import type { Product } from '../types/product.type';
import { readText, type TextReading } from './readText';

export interface ProductReading {
  /** The list that Product displays. */
  main: TextReading;
  /** `main` and the other lists that can add alerts. */
  lists: TextReading[];
  name: TextReading | null;
  /** The product, and the database's record of a label photo's product. */
  records: Product[];
}

const GLUTEN_FREE_TAGS = ['en:no-gluten', 'en:gluten-free'];

const readingCache = new WeakMap<Product, ProductReading>();

function computeReading(product: Product): ProductReading {
  const { databaseProduct } = product;
  const hasGlutenFreeLabel = product.claimTags.some(tag =>
    GLUTEN_FREE_TAGS.includes(tag),
  );
  const isKindCertain =
    product.source === 'ai_label' || product.kind === 'cosmetic';
  const main = readText(product.ingredientsText ?? '', 'ingredients', {
    kind: isKindCertain ? product.kind : undefined,
    languageHint: product.ingredientsLanguage,
    hasGlutenFreeLabel,
  });
  const { kind, status } = main.list;

  const lists = [main];
  const addList = (text: string | null, languageHint: string | null): void => {
    if (!text || text === product.ingredientsText) return;
    lists.push(
      readText(text, 'database', { kind, languageHint, hasGlutenFreeLabel }),
    );
  };
  if (databaseProduct)
    addList(
      databaseProduct.ingredientsText,
      databaseProduct.ingredientsLanguage,
    );
  if (status !== 'recognised') {
    for (const [language, text] of Object.entries(
      product.ingredientsTranslations,
    ))
      addList(text, language);
  }

  const nameOptions = {
    kind,
    languageHint: product.ingredientsLanguage,
    hasGlutenFreeLabel,
    isName: true,
  };
  return {
    main,
    lists,
    name: product.name ? readText(product.name, 'name', nameOptions) : null,
    records: databaseProduct ? [product, databaseProduct] : [product],
  };
}

/** Parses the texts of `product`, once for each `product` object. */
export function readProduct(product: Product): ProductReading {
  const reading = readingCache.get(product) ?? computeReading(product);
  readingCache.set(product, reading);
  return reading;
}
