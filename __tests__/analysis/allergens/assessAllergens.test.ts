import { MAX_INGREDIENTS_LENGTH } from '../../../src/analysis/limits';
import {
  analyzeText,
  listAllergens,
  readAlerts,
} from '../../support/analyzeText';
import { buildProduct } from '../../support/buildProduct';

describe('allergen evidence', () => {
  it.each([
    ['Sugar, 12% whey powder, salt', 'whey powder'],
    ['Sucre, poudre de _lait_ écrémé 8 %, sel', 'poudre de lait écrémé'],
    ['Zucker, Magermilchpulver', 'Magermilchpulver'],
    ['Rice, salt. Contains soy and milk.', 'milk'],
    ['Riz, sel. Peut contenir des traces de lait.', 'lait'],
  ])('quotes the ingredient in %s', (text, expected) => {
    const { allergens, ingredientsText } = analyzeText(text);
    const [evidence] = allergens.milk.evidence;

    expect(evidence?.text).toBe(expected);
    expect(
      ingredientsText?.slice(evidence?.span?.start, evidence?.span?.end),
    ).toBe(expected);
  });

  it.each([
    ['Sugar, qxzas brrtw kkfqw milk wwqas ytrzx lkjhg', 'kkfqw milk wwqas'],
    [
      'soy lecithin corn starch barley malt extract modified milk peanut oil monoglycerides baking soda',
      'extract modified milk peanut oil',
    ],
    [`Sugar, ${'qxz'.repeat(10)}cheese${'qxz'.repeat(10)}`, 'cheese'],
  ])('keeps the quote short in damaged text: %s', (text, expected) => {
    expect(analyzeText(text).allergens.milk.evidence).toMatchObject([
      { text: expected },
    ]);
  });

  it('keeps only the evidence for the strongest state', () => {
    const { nuts } = analyzeText(
      'Almonds, sugar. May contain walnuts.',
    ).allergens;

    expect(nuts.evidence.map(evidence => evidence.text)).toEqual(['Almonds']);
  });
});

describe('database tags', () => {
  it('alerts for a tag although the text denies the allergen', () => {
    expect(
      readAlerts('Rice, salt. Soy-free.', { allergenTags: ['en:soybeans'] })
        .contains,
    ).toEqual(['soy']);
  });

  it('reports a trace tag as may contain unless the text lists the allergen', () => {
    expect(
      readAlerts('Milk, sugar', { traceTags: ['en:milk', 'en:sesame-seeds'] }),
    ).toEqual({ contains: ['milk'], mayContain: ['sesame'] });
  });

  it.each([
    ['es:Grasa de la leche', ['milk']],
    ['en:Oeufs', ['eggs']],
    ['es:almendra-y-avena', ['gluten', 'nuts']],
    ['en:shellfish', ['crustaceans', 'molluscs']],
    ['pt:nao-contem-gluten', []],
    ['en:none', []],
  ])('reads the free-text tag %s', (tag, expected) => {
    expect(readAlerts(null, { allergenTags: [tag] }).contains).toEqual(
      expected,
    );
  });

  it('reports the additive tag E224 as sulphites', () => {
    expect(readAlerts(null, { additives: ['E224'] }).contains).toEqual([
      'sulphites',
    ]);
  });
});

describe('may contain', () => {
  it.each([
    ['Wheat glucose syrup, sugar', 'gluten'],
    ['Sirop de glucose (blé), sucre', 'gluten'],
    ['Potatoes, fully refined soybean oil', 'soy'],
    ['Gluten-free oats, raisins', 'gluten'],
    ['Haferflocken (glutenfrei), Rosinen', 'gluten'],
    ['Copos de avena, pasas. Sin gluten.', 'gluten'],
    ['Maize, cheese flavouring', 'milk'],
  ])('covers %s', (text, allergen) => {
    expect(readAlerts(text)).toEqual({ contains: [], mayContain: [allergen] });
  });

  it('covers oats in a product labelled gluten-free', () => {
    expect(
      readAlerts('Oats, raisins', { claimTags: ['en:no-gluten'] }).mayContain,
    ).toEqual(['gluten']);
  });

  it.each(['Gluten-free oats, barley malt', 'Oats, gluten-free rice flour'])(
    'does not cover %s',
    text => {
      expect(readAlerts(text).contains).toEqual(['gluten']);
    },
  );

  it('covers an allergen that only the name gives', () => {
    const { nuts } = analyzeText('Sugar, palm oil', {
      name: 'Hazelnut spread',
    }).allergens;

    expect(nuts).toMatchObject({
      state: 'may_contain',
      evidence: [{ source: 'name', span: null }],
    });
  });

  it.each(['Choco Crackers', 'Snack Bar', 'Nut-free bites'])(
    'does not cover the name %s',
    name => {
      expect(readAlerts('Rice, sugar', { name }).mayContain).toEqual([]);
    },
  );
});

describe('unknown allergens', () => {
  it.each([null, 'super great 10 out of 10', 'vehnäjauho, sokeri, suola'])(
    'never reports not detected for the text %s',
    text => {
      expect(listAllergens(analyzeText(text), 'not_detected')).toEqual([]);
    },
  );

  it('alerts from a list in a partly known language', () => {
    expect(
      readAlerts('Vetemjöl, socker, ägg. Kan innehålla spår av mjölk.'),
    ).toEqual({ contains: ['eggs', 'gluten'], mayContain: ['milk'] });
  });

  it('leaves undetected allergens unknown for a store-internal code', () => {
    const { allergens } = analyzeText('Milk, sugar', {
      barcode: '2000000000008',
    });

    expect([allergens.milk.state, allergens.eggs.state]).toEqual([
      'contains',
      'unknown',
    ]);
  });

  it('alerts for the part of a long text that was read and leaves the rest unknown', () => {
    const { allergens, listStatus } = analyzeText(
      `Milk, ${'salt, '.repeat(MAX_INGREDIENTS_LENGTH)}eggs`,
    );

    expect([listStatus, allergens.milk.state, allergens.eggs.state]).toEqual([
      'too_long',
      'contains',
      'unknown',
    ]);
  });
});

describe('cosmetics', () => {
  it.each([
    ['Aqua, Prunus Amygdalus Dulcis Oil, Glycine Soja Oil', ['nuts', 'soy']],
    [
      'Aqua, Hydrolyzed Wheat Protein, Lac, Sesamum Indicum Seed Oil',
      ['gluten', 'milk', 'sesame'],
    ],
    ['Butyrospermum Parkii (Shea) Butter, Glycine, Arachidyl Alcohol', []],
  ])('reads %s', (text, expected) => {
    expect(readAlerts(text, { kind: 'cosmetic' }).contains).toEqual(expected);
  });
});

describe('a label photo of a product that the database has', () => {
  const databaseProduct = buildProduct({
    ingredientsText: 'Sugar, whey powder',
    allergenTags: ['en:eggs'],
  });
  const analysis = analyzeText('Sugar, peanuts', {
    source: 'ai_label',
    databaseProduct,
  });

  it('adds to the allergens of the database', () => {
    expect(listAllergens(analysis, 'contains')).toEqual([
      'eggs',
      'milk',
      'peanuts',
    ]);
  });

  it('quotes the text of the database without a span', () => {
    expect(analysis.allergens.milk.evidence).toEqual([
      { source: 'database', text: 'whey powder', span: null },
    ]);
  });
});
