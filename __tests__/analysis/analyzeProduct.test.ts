import { analyzeText } from '../support/analyzeText';

const SHAMPOO = 'Aqua, Sodium Lauryl Sulfate, Parfum, Limonene';

describe('NOVA group', () => {
  it('prefers the group of the database', () => {
    expect(analyzeText('Oats, flavouring', { nova: 3 })).toMatchObject({
      light: 'orange',
      nova: { group: 3, isEstimated: false },
    });
  });

  it('marks a group from the text as estimated', () => {
    expect(analyzeText('Oats, flavouring')).toMatchObject({
      light: 'red',
      nova: { group: 4, isEstimated: true },
    });
  });

  it('gives the reasons for the group in both languages', () => {
    const { nova } = analyzeText(
      'Sugar, salt, emulsifiers (soya lecithin, E476), flavouring',
    );

    expect(nova?.reasons).toEqual([
      {
        name: { en: 'emulsifier', es: 'emulgente' },
        additiveCodes: ['E322', 'E476'],
      },
      { name: { en: 'flavouring', es: 'aroma' }, additiveCodes: [] },
    ]);
  });

  it('takes reasons from the tags when there is no text', () => {
    const { nova } = analyzeText(null, {
      nova: 4,
      additives: ['E951'],
      novaMarkerTags: ['en:e951', 'en:flavouring'],
    });

    expect(nova?.reasons.map(reason => reason.name.en)).toEqual([
      'sweetener',
      'flavouring',
    ]);
  });
});

describe('additive points', () => {
  it.each([
    ['a recognised list', 'Oats, raisins', {}, 20],
    ['additive tags', null, { additives: ['E330'] }, 20],
    [
      'a list that the database classified',
      'płatki owsiane',
      { nova: 1 as const },
      20,
    ],
    ['a NOVA group without a list', null, { nova: 2 as const }, null],
    ['unrecognised text', 'super great 10 out of 10', {}, null],
  ])('are given or withheld for %s', (_description, text, fields, expected) => {
    expect(analyzeText(text, fields).scoreParts.additives).toBe(expected);
  });
});

describe('product kind', () => {
  it('gives a product without data no verdict', () => {
    expect(analyzeText(null)).toMatchObject({
      listStatus: 'missing',
      ingredientsText: null,
      light: 'grey',
      score: null,
    });
  });

  it('evaluates a food record with an INCI list as a cosmetic', () => {
    expect(analyzeText(SHAMPOO, { nova: 4, nutriscore: 'a' })).toMatchObject({
      kind: 'cosmetic',
      light: 'grey',
      score: null,
      nova: null,
      cosmeticFlags: [{ class: 'sulfates' }],
      fragranceAllergens: [{ text: 'Limonene' }],
    });
  });

  it('keeps the kind that the user chose for a label photo', () => {
    expect(
      analyzeText(SHAMPOO, { source: 'ai_label', kind: 'food' }).kind,
    ).toBe('food');
  });
});
