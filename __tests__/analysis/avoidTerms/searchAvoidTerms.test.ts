import { searchAvoidTerms } from '../../../src/analysis/avoidTerms/searchAvoidTerms';
import { buildProduct } from '../../support/buildProduct';

function findQuotes(term: string, ingredientsText: string) {
  const { findEvidence } = searchAvoidTerms(buildProduct({ ingredientsText }), [
    'en',
  ]);
  return findEvidence(term).map(evidence => evidence.text);
}

describe('searchAvoidTerms', () => {
  it.each([
    ['palma', 'Azúcar, aceite de PALMA', 'aceite de PALMA'],
    ['azucar', 'Azúcares, sal', 'Azúcares'],
    ['palm oil', 'Sugar, palm\noil, salt', 'palm oil'],
    ['oeufs', 'Bœuf, œufs, sel', 'œufs'],
    ['gelatine', 'Süßholz, Gela-\ntine, Salz', 'Gela-tine'],
    ["huile d'olive", 'Huile d’olive, sel', 'Huile d’olive'],
    ['(2%)', 'Salt (2%)', '(2%)'],
  ])('quotes the ingredient that has the text %s', (term, text, expected) => {
    expect(findQuotes(term, text)).toEqual([expected]);
  });

  it.each(['.*', 's[ua]', '__'])('does not treat %s as a pattern', term => {
    expect(findQuotes(term, 'Sugar, salt')).toEqual([]);
  });

  it.each([
    ['E621', 'Salt, monosodium glutamate', 'monosodium glutamate'],
    ['monosodium glutamate', 'Salt, E 621', 'E 621'],
    ['tartrazine', 'Azúcar, amarillo 5', 'amarillo 5'],
    ['e150', 'Water, colour: E150d', 'E150d'],
  ])('finds the additive %s under another name', (term, text, expected) => {
    expect(findQuotes(term, text)).toEqual([expected]);
  });

  it('does not widen a qualified term to its additive', () => {
    expect(findQuotes('soy lecithin', 'Cocoa, sunflower lecithin')).toEqual([]);
  });

  it('finds an additive that only a tag gives', () => {
    const { findEvidence } = searchAvoidTerms(
      buildProduct({ additives: ['E951'] }),
      ['en'],
    );

    expect(findEvidence('aspartame')).toEqual([
      { source: 'database', text: 'E951', span: null },
    ]);
  });

  it('searches the translation into the language of the app', () => {
    const product = buildProduct({
      ingredientsText: 'Sucre, oignon',
      ingredientsTranslations: { en: 'Sugar, onion' },
    });
    const { findEvidence, isComplete } = searchAvoidTerms(product, ['en']);

    expect(findEvidence('onion')).toEqual([
      { source: 'database', text: 'onion', span: null },
    ]);
    expect(isComplete).toBe(true);
  });

  it.each([
    ['Sucre, oignon, sel', false],
    ['Sugar, onion, salt', true],
    ['Aqua, Sodium Laureth Sulfate', true],
  ])(
    'tells whether English terms can be checked against %s',
    (ingredientsText, expected) => {
      expect(
        searchAvoidTerms(buildProduct({ ingredientsText }), ['en']).isComplete,
      ).toBe(expected);
    },
  );

  it('highlights the whole ingredient', () => {
    const product = buildProduct({
      ingredientsText: 'Sal, aceite de palma, agua',
    });

    expect(
      searchAvoidTerms(product, ['es']).findEvidence('palma'),
    ).toMatchObject([{ span: { start: 5, end: 20 } }]);
  });
});
