import { analyzeText } from '../../support/analyzeText';

describe('diets from tags and text', () => {
  it.each([
    ['en:non-vegan', 'conflict'],
    ['en:maybe-vegan', 'uncertain'],
    ['en:vegan-status-unknown', 'unknown'],
    ['en:vegan', 'not_detected'],
  ])('reads the tag %s as %s', (tag, expected) => {
    expect(
      analyzeText('Rice, salt', { analysisTags: [tag] }).diets.vegan.state,
    ).toBe(expected);
  });

  it('reports a conflict in the text despite a compatible tag', () => {
    const { vegan } = analyzeText('Oats, honey', {
      analysisTags: ['en:vegan'],
    }).diets;

    expect(vegan).toMatchObject({
      state: 'conflict',
      evidence: [{ text: 'honey' }],
    });
  });

  it.each(['Milk, salt, rennet', 'Potatoes, chicken flavouring'])(
    'is uncertain whether %s is vegetarian',
    text => {
      expect(analyzeText(text).diets.vegetarian.state).toBe('uncertain');
    },
  );

  it('is unknown for unrecognised text', () => {
    expect(analyzeText('super great 10 out of 10').diets.vegan.state).toBe(
      'unknown',
    );
  });

  it('reads INCI names', () => {
    const { diets } = analyzeText('Aqua, Lanolin, Sodium Tallowate', {
      kind: 'cosmetic',
    });

    expect(diets.vegan.evidence.map(evidence => evidence.text)).toEqual([
      'Lanolin',
      'Sodium Tallowate',
    ]);
    expect(diets.vegetarian.evidence.map(evidence => evidence.text)).toEqual([
      'Sodium Tallowate',
    ]);
  });
});

describe('keto', () => {
  it.each([
    [5.1, 6, 'conflict'],
    [5, 10, 'not_detected'],
    [3, 49, 'uncertain'],
    [null, 49, 'uncertain'],
    [null, 2, 'not_detected'],
    [null, 8, 'unknown'],
    [3, null, 'unknown'],
  ])(
    'reads %s g of sugars in %s g of carbohydrates as %s',
    (sugars, carbohydrates, expected) => {
      expect(
        analyzeText(null, { nutriments: { sugars, carbohydrates } }).diets.keto
          .state,
      ).toBe(expected);
    },
  );

  it('does not apply to cosmetics', () => {
    expect(
      analyzeText(null, { kind: 'cosmetic', nutriments: { sugars: 40 } }).diets
        .keto.state,
    ).toBe('not_detected');
  });
});
