import { selectAlternatives } from '../../src/analysis/selectAlternatives';
import type { Product } from '../../src/types/product.type';
import type { MemberProfile } from '../../src/types/profile.type';
import { buildMember } from '../support/buildMember';
import { buildProduct } from '../support/buildProduct';

/** Scores 100 unless `fields` changes it. */
function buildFood(barcode: string, fields: Partial<Product> = {}) {
  return buildProduct({
    barcode,
    nova: 1,
    nutriscore: 'a',
    ingredientsText: 'water, rice, salt',
    ...fields,
  });
}

/** Scores 25 + 16 + 20 = 61. */
const SCANNED = buildFood('scanned', { nova: 3, nutriscore: 'c' });

function selectBarcodes(
  candidates: Product[],
  member: Partial<MemberProfile> = {},
  product = SCANNED,
) {
  const household = [
    buildMember(),
    buildMember({ id: 'child', name: 'Ana', ...member }),
  ] as const;
  return selectAlternatives(product, candidates, household, {
    hasPersonalAlerts: true,
  }).map(alternative => alternative.product.barcode);
}

it('includes a gain of exactly 10 points', () => {
  const scoring90 = buildFood('scanned', { nova: 2 });
  expect(selectBarcodes([buildFood('100')], {}, scoring90)).toEqual(['100']);
});

it('excludes a gain of 9 points', () => {
  expect(selectBarcodes([buildFood('70', { nutriscore: 'e' })])).toEqual([]);
});

it('returns the five highest scores, best first', () => {
  const candidates = [
    buildFood('78', { nutriscore: 'd' }),
    buildFood('86', { nutriscore: 'c' }),
    buildFood('100'),
    buildFood('84', { nova: 2, nutriscore: 'b' }),
    buildFood('94', { nutriscore: 'b' }),
    buildFood('90', { nova: 2 }),
  ];
  expect(selectBarcodes(candidates)).toEqual(['100', '94', '90', '86', '84']);
});

it('excludes the scanned product and duplicates', () => {
  expect(
    selectBarcodes([
      buildFood('scanned'),
      buildFood('other'),
      buildFood('other'),
    ]),
  ).toEqual(['other']);
});

it('returns nothing for a product without a score', () => {
  expect(selectBarcodes([buildFood('100')], {}, buildProduct())).toEqual([]);
});

it.each<[string, Partial<Product>, Partial<MemberProfile>]>([
  ['an allergen', { allergenTags: ['en:milk'] }, { allergens: ['milk'] }],
  ['a trace', { traceTags: ['en:milk'] }, { allergens: ['milk'] }],
  [
    'an unknown allergen state',
    { ingredientsText: null },
    { allergens: ['milk'] },
  ],
  ['a diet conflict', { analysisTags: ['en:non-vegan'] }, { diets: ['vegan'] }],
  [
    'an avoid term',
    { ingredientsText: 'water, garlic' },
    { avoidTerms: ['garlic'] },
  ],
])(
  'excludes a candidate with %s of a household member',
  (_, fields, member) => {
    expect(
      selectBarcodes(
        [buildFood('unsuitable', fields), buildFood('suitable')],
        member,
      ),
    ).toEqual(['suitable']);
  },
);

it('allows a candidate without a list when nobody has allergens', () => {
  expect(
    selectBarcodes([buildFood('unlisted', { ingredientsText: null })]),
  ).toEqual(['unlisted']);
});

it('excludes a product that may conflict with a diet', () => {
  const candidate = buildFood('uncertain', {
    analysisTags: ['en:maybe-vegan'],
  });
  expect(selectBarcodes([candidate], { diets: ['vegan'] })).toEqual([]);
});
