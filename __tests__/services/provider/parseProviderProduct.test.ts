import { parseProviderProduct } from '../../../src/services/provider/parseProviderProduct';
import { PRODUCT_FIELDS } from '../../../src/services/provider/providerRecord';
import { productSchema } from '../../../src/types/product.type';
import { buildProduct } from '../../support/buildProduct';

describe('malformed records', () => {
  it('reads every field of an empty record as unknown', () => {
    expect(parseProviderProduct({})).toEqual(
      buildProduct({ barcode: '', fetchedAt: expect.any(String) }),
    );
  });

  it.each([[null], [''], [true], [-7], ['text'], [[null, {}]], [{ 4: 1 }]])(
    'keeps the allergen tags when every other field is %j',
    value => {
      const product = parseProviderProduct({
        ...Object.fromEntries(
          PRODUCT_FIELDS.split(',').map(field => [field, value]),
        ),
        allergens_tags: ['en:milk'],
      });
      expect(productSchema.parse(product).allergenTags).toEqual(['en:milk']);
    },
  );

  it('keeps the valid tags beside a malformed one', () => {
    const product = parseProviderProduct({
      allergens_tags: ['en:milk', null, {}, 'es:Moutarde'],
    });
    expect(product.allergenTags).toEqual(['en:milk', 'es:Moutarde']);
  });

  it('reads tags from a comma-separated string', () => {
    const product = parseProviderProduct({ traces_tags: 'en:nuts, en:eggs' });
    expect(product.traceTags).toEqual(['en:nuts', 'en:eggs']);
  });

  it('rejects an image URL that is not HTTP', () => {
    expect(
      parseProviderProduct({ image_url: 'file:///photo.jpg' }).imageUrl,
    ).toBeNull();
  });
});

it.each([
  ['012345678905', '0012345678905'],
  ['01234565', '01234565'],
])('gives the record %s the key %s', (code, key) => {
  expect(parseProviderProduct({ code }).barcode).toBe(key);
});

describe('name and brand', () => {
  it.each([
    [{ product_name_es: 'Leche', product_name: 'Lait' }, 'Leche'],
    [{ product_name_en: 'Milk', product_name: 'Lait' }, 'Lait'],
    [{ product_name: ' ', generic_name: 'Lait entier' }, 'Lait entier'],
    [{ product_name: '', product_name_en: 'Milk' }, 'Milk'],
    [
      { product_name: 'Farina &quot;00&quot;\n d&#039;oro' },
      'Farina "00" d\'oro',
    ],
    [{ product_name: 'Fruit&notes' }, 'Fruit&notes'],
    [{ product_name: 1664 }, '1664'],
  ])('names %j %s in Spanish', (record, name) => {
    expect(parseProviderProduct(record, { language: 'es' }).name).toBe(name);
  });

  it('lists each brand once', () => {
    const product = parseProviderProduct({ brands: 'Nestlé,nestle, M&amp;M' });
    expect(product.brand).toBe('Nestlé, M&M');
  });
});

describe('ingredient list', () => {
  it('is kept unmodified, with the language in which it was parsed', () => {
    expect(
      parseProviderProduct({
        ingredients_text: '_milk_ &lt; 2%',
        lang: 'sv',
        ingredients_lc: 'en',
      }),
    ).toMatchObject({
      ingredientsText: '_milk_ &lt; 2%',
      ingredientsLanguage: 'en',
    });
  });

  it('falls back to a translation', () => {
    expect(
      parseProviderProduct({
        ingredients_text: '',
        lang: 'th',
        ingredients_text_fr: 'lait',
      }),
    ).toMatchObject({ ingredientsText: 'lait', ingredientsLanguage: 'fr' });
  });
});

describe('classification', () => {
  it.each([
    ['4', 4],
    [1, 1],
    [0, null],
    [5, null],
  ])('reads nova_group %j as %j', (value, nova) => {
    expect(parseProviderProduct({ nova_group: value }).nova).toBe(nova);
  });

  it.each([
    ['B', 'b'],
    ['unknown', null],
    ['not-applicable', null],
  ])('reads nutriscore_grade %j as %j', (value, grade) => {
    expect(parseProviderProduct({ nutriscore_grade: value }).nutriscore).toBe(
      grade,
    );
  });

  it("keeps the markers of the product's own NOVA group", () => {
    const product = parseProviderProduct({
      nova_group: 4,
      nova_groups_markers: {
        3: [['ingredients', 'en:sugar']],
        4: [['additives', 'en:e322']],
      },
    });
    expect(product.novaMarkerTags).toEqual(['en:e322']);
  });

  it('counts an additive and its subtype once', () => {
    const product = parseProviderProduct({
      additives_tags: ['en:e150d', 'en:e322', 'en:e322i'],
    });
    expect(product.additives).toEqual(['E150d', 'E322']);
  });

  it('prefers the additives in label order', () => {
    const product = parseProviderProduct({
      additives_tags: ['en:e322', 'en:e450'],
      additives_original_tags: ['en:e450i', 'en:e322'],
    });
    expect(product.additives).toEqual(['E450', 'E322']);
  });

  it.each([
    [{}, 'off', 'food'],
    [{ product_type: 'beauty' }, 'off', 'cosmetic'],
    [{}, 'obf', 'cosmetic'],
  ] as const)('reads %j from %s as %s', (record, source, kind) => {
    expect(parseProviderProduct(record, { source }).kind).toBe(kind);
  });

  it.each([
    [
      {
        compared_to_category: 'en:sodas',
        categories_tags: ['en:sodas', 'en:colas'],
      },
      'en:sodas',
    ],
    [
      {
        categories_tags: [
          'en:snacks',
          'en:biscuits',
          'en:My biscuits',
          'fr:petits',
        ],
      },
      'en:biscuits',
    ],
    [
      { categories_tags: ['en:sauces', 'en:ketchup', 'en:groceries'] },
      'en:ketchup',
    ],
    [{ categories_tags: ['es:Botanas'] }, null],
  ])('compares %j within %s', (record, category) => {
    expect(parseProviderProduct(record).comparisonCategory).toBe(category);
  });
});
