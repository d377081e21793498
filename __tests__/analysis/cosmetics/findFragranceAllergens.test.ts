import {
  findFragranceAllergens,
  findProhibitedFragrances,
} from '../../../src/analysis/cosmetics/findFragranceAllergens';
import { parseIngredientList } from '../../../src/analysis/parser/parseIngredientList';

function findNames(text: string) {
  const list = parseIngredientList(text, { kind: 'cosmetic' });
  return findFragranceAllergens(list).map(match => match.text);
}

describe('findFragranceAllergens', () => {
  it('returns the allergens in label order', () => {
    expect(findNames('Aqua, Parfum (Linalool, Citral), Coumarin*')).toEqual([
      'Linalool',
      'Citral',
      'Coumarin',
    ]);
  });

  it('separates adjacent names in a list without separators', () => {
    expect(findNames('PARFUM HEXYL CINNAMAL BENZYL ALCOHOL')).toEqual([
      'HEXYL CINNAMAL',
      'BENZYL ALCOHOL',
    ]);
  });

  it.each([
    'd-Limonene',
    'Limoneno',
    'Alpha-Isomethyl lonone',
    'Citrus Limon (Lemon) Peel Oil',
    'Lavandula Oil/Extract',
  ])('finds %s', name => {
    expect(findNames(`Aqua, ${name}, Glycerin`)).toEqual([name]);
  });

  it.each([
    'Ethyl Vanillin',
    'Linalool Oxide',
    'Citronellal',
    'Menthyl Salicylate',
    'Cinnamyl Acetate',
    '4-Methylbenzylidene Camphor',
    'Cinnamomum Camphora (Camphor) Leaf Extract',
    'Citrus Limon (Lemon) Fruit Extract',
  ])('does not find the similar name %s', name => {
    expect(findNames(`Aqua, ${name}, Glycerin`)).toEqual([]);
  });

  it('ignores a "free from" claim', () => {
    expect(findNames('Aqua, Sorbitol. Menthol-free.')).toEqual([]);
  });
});

test('findProhibitedFragrances returns no declarable allergen', () => {
  const list = parseIngredientList(
    'Aqua, Butylphenyl Methylpropional, Linalool',
    { kind: 'cosmetic' },
  );
  expect(findProhibitedFragrances(list)).toMatchObject([
    { text: 'Butylphenyl Methylpropional' },
  ]);
});
