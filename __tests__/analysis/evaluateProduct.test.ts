import { evaluateProduct } from '../../src/analysis/evaluateProduct';
import { buildMember } from '../support/buildMember';
import { buildProduct } from '../support/buildProduct';

const PREMIUM = { hasPersonalAlerts: true };
const FREE = { hasPersonalAlerts: false };
const spread = buildProduct({
  ingredientsText: 'Sugar, palm oil, whey powder. May contain eggs.',
});
const member = buildMember({
  allergens: ['eggs', 'milk', 'fish'],
  diets: ['vegan'],
  avoidTerms: ['palm'],
});

describe('evaluateProduct', () => {
  it('orders conflicts as contained allergens, possible allergens, diets and terms', () => {
    expect(evaluateProduct(spread, [member], PREMIUM).conflicts).toMatchObject([
      {
        allergen: 'milk',
        state: 'contains',
        evidence: [{ text: 'whey powder' }],
      },
      { allergen: 'eggs', state: 'may_contain' },
      { diet: 'vegan' },
      { term: 'palm' },
    ]);
  });

  it.each([
    ['4006381333931', ['vegan']],
    ['2006050040957', []],
  ])(
    'lists compatible diets except for a store-internal code: %s',
    (barcode, expectedDiets) => {
      const rice = buildProduct({
        barcode,
        ingredientsText: 'Rice, water, salt',
      });
      expect(evaluateProduct(rice, [member], PREMIUM).compatibleDiets).toEqual(
        expectedDiets,
      );
    },
  );

  it('keeps allergen alerts and pauses the others without Premium', () => {
    const { conflicts, notes } = evaluateProduct(spread, [member], FREE);

    expect(conflicts.map(conflict => conflict.type)).toEqual([
      'allergen',
      'allergen',
    ]);
    expect(notes).toEqual([{ type: 'premium_alerts_paused' }]);
  });

  it('mentions no paused alerts to a user who set none', () => {
    expect(
      evaluateProduct(spread, [buildMember({ allergens: ['milk'] })], FREE)
        .notes,
    ).toEqual([]);
  });

  it('lists the allergens of the profile that were not detected', () => {
    expect(evaluateProduct(spread, [member], FREE)).toMatchObject({
      undetectedAllergens: ['fish'],
      uncheckedAllergens: [],
    });
  });

  it('reports everything as unchecked for a product without a list', () => {
    expect(evaluateProduct(buildProduct(), [member], PREMIUM)).toMatchObject({
      conflicts: [],
      undetectedAllergens: [],
      uncheckedAllergens: ['eggs', 'fish', 'milk'],
      notes: [
        { type: 'diet_unknown', diet: 'vegan' },
        { type: 'terms_unchecked' },
      ],
    });
  });

  it('gives white bread a keto note instead of a conflict', () => {
    const bread = buildProduct({
      nutriments: { sugars: 3, carbohydrates: 49 },
    });

    expect(
      evaluateProduct(bread, [buildMember({ diets: ['keto'] })], PREMIUM),
    ).toMatchObject({
      conflicts: [],
      notes: [
        {
          type: 'diet_uncertain',
          diet: 'keto',
          evidence: [{ source: 'nutrition' }],
        },
      ],
    });
  });

  it('reports a shared conflict once, with each member that it affects', () => {
    const owner = buildMember({ allergens: ['milk'], avoidTerms: ['Palm'] });
    const child = buildMember({
      id: 'child',
      allergens: ['milk', 'eggs'],
      avoidTerms: ['palm'],
    });

    expect(
      evaluateProduct(spread, [owner, child], PREMIUM).conflicts,
    ).toMatchObject([
      { allergen: 'milk', memberIds: ['owner', 'child'] },
      { allergen: 'eggs', memberIds: ['child'] },
      { term: 'Palm', memberIds: ['owner', 'child'] },
    ]);
  });
});
