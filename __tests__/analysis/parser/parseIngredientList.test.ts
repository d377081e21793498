import { parseIngredientList } from '../../../src/analysis/parser/parseIngredientList';

describe('parseIngredientList', () => {
  it.each([
    ['_Wheat_ flour,  <b>milk</b> &amp; sugar ', 'Wheat flour, milk & sugar'],
    ['Farina tipo &amp;quot;0&quot;, bl&eacute;', 'Farina tipo "0", blé'],
    ['Salt <2%, milk >5%', 'Salt <2%, milk >5%'],
  ])('removes the markup of %s', (text, expected) => {
    expect(parseIngredientList(text).text).toBe(expected);
  });

  it.each([
    [
      'Cocoa 2,5% (beans; sugar). Salt',
      ['Cocoa 2,5', 'beans', 'sugar', 'Salt'],
    ],
    [
      'AQUA / WATER • COCO-BETAINE - PARFUM',
      ['AQUA / WATER', 'COCO-BETAINE', 'PARFUM'],
    ],
    ['Aqua\nGlycerin', ['Aqua', 'Glycerin']],
    ['Sugar, cocoa\nbutter, salt', ['Sugar', 'cocoa\nbutter', 'salt']],
  ])('separates the ingredients of %j', (text, expected) => {
    expect(
      parseIngredientList(text).ingredients.map(ingredient => ingredient.text),
    ).toEqual(expected);
  });

  it.each([
    'Water',
    'Lentilles vertes',
    'Vollkornhaferflocken',
    'Peanuts, contains 1% or less of salt.',
    'Sunflower oil, vitamin E',
    'ROCHA PEARS',
    'Canadian honey',
    'Leche desnatada, vitamina D (0,75 μg)',
    'Açúcar mascavo. NÃO CONTÉM GLÚTEN.',
    'Sugar, cocoa butter / Sucre, beurre de cacao',
    'Qxz brrt NEW win a trip call 0800 now zz kkf plm wwq ytr. Wheat flour, sugar, palm oil, cocoa powder, salt',
  ])('recognises %s', text => {
    expect(parseIngredientList(text).status).toBe('recognised');
  });

  it.each([
    'I love this chocolate',
    'Contains milk.',
    'May contain nuts',
    'Gluten free',
    'Apple cobbler',
    'Energy 200 kcal, fat 3 g, sugars 4 g, protein 2 g, salt 0.1 g',
    'Sugar, zzkqk, wrrpl, frnoo',
    'Sugar, cocoa, ...',
    'Vetemjöl, socker, salt, glucose, aroma',
    'Farina de blat, sucre, sal, aigua',
    'Sugar, cocoa 小麦粉、卵、乳',
  ])('does not recognise %s', text => {
    expect(parseIngredientList(text).status).toBe('unrecognised');
  });

  it('reads English text under a wrong language code', () => {
    expect(
      parseIngredientList('Wheat flour, sugar', { languageHint: 'hr' }).status,
    ).toBe('recognised');
  });

  it('does not take cognates for a list when the language code is unreadable', () => {
    expect(
      parseIngredientList('Ananas 60%, mehu, ananas', { languageHint: 'fi' })
        .status,
    ).toBe('unrecognised');
  });

  it.each([
    ['Aqua, Sodium Laureth Sulfate, Parfum', 'cosmetic'],
    ['Almonds (Prunus dulcis), cocoa (Theobroma cacao)', 'food'],
    ['Water, glycerin, citric acid, sodium benzoate', 'food'],
  ])('detects the kind of %s', (text, expected) => {
    expect(parseIngredientList(text).kind).toBe(expected);
  });

  it.each([
    'Sugar, chocolate (cocoa mass, emulsifier (',
    'Azúcar, harina de',
    'Sugar, salt and',
    'Sugar, salt. Contains:',
    'Sugar, salt. May contain',
    'Sugar, salt [...]',
  ])('does not recognise the truncated list %s', text => {
    expect(parseIngredientList(text).status).toBe('unrecognised');
  });
});
