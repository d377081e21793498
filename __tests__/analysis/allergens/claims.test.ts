import { readAlerts } from '../../support/analyzeText';

describe('free-from claims', () => {
  it.each([
    ['Rice flour, water. Contains no nuts, milk or eggs.', [], []],
    ['Rice flour, water. Wheat, dairy and egg free.', [], []],
    [
      'Potato starch, salt. Does not contain gluten or soy. May contain mustard.',
      [],
      ['mustard'],
    ],
    ['Arroz, agua. Sin gluten, sin lactosa y sin huevo.', [], []],
    ['Arroz, agua. No contiene leche ni frutos secos.', [], []],
    ['Arroz, sal. Libre de gluten.', [], []],
    ['Riz, eau. Ne contient ni lait ni œufs.', [], []],
    ['Riz, eau. Garanti sans arachide, sans fruits à coque.', [], []],
    ['Reis, Wasser. Gluten- und laktosefrei.', [], []],
    ['Reis, Wasser. Frei von Milch, Ei und Soja.', [], []],
    ['Riso, acqua. Senza glutine e senza latte.', [], []],
    ['Riso, acqua. Senza glutine, latte e uova.', [], []],
    ['Arroz, água. Isento de glúten. Sem leite.', [], []],
    ['Rice, salt. Nut free, dairy free, soy-free.', [], []],
    ['Rice, salt. Made without wheat or eggs.', [], []],
    ['Rice, salt. No milk, no egg, no peanuts.', [], []],
    ['Rice, salt. Free from gluten, dairy, nuts.', [], []],
    ['Rice, salt. Free of gluten & dairy.', [], []],
    ['Arroz, sal. Producto exento de gluten y lactosa.', [], []],
    ['Arroz, sal. Sin trazas de frutos secos.', [], []],
    ['Arroz, sal. Sin leche, huevo ni soja.', [], []],
    ['Riz, sel. Naturellement sans gluten.', [], []],
    ["Riz, sel. Ne contient pas de lait, d'œufs ou de soja.", [], []],
    ['Riz, sel. Sans sulfites ajoutés.', [], []],
    ['Reis, Salz. Enthält kein Gluten und keine Milch.', [], []],
    ['Reis, Salz. Eifrei, nussfrei, sojafrei.', [], []],
    ['Reis, Salz. Ohne Zusatz von Milch und Ei.', [], []],
    ['Riso, sale. Non contiene glutine né lattosio.', [], []],
    ['Riso, sale. Non contiene fonti di glutine.', [], []],
    ['Riso, sale. Naturalmente privo di glutine.', [], []],
    ['Arroz, sal. Sem glúten e sem lactose. Não contém leite.', [], []],
    ['Gluten-free flour (rice, potato), egg, salt.', ['eggs'], []],
    ['Dairy-free chocolate (cocoa, sugar), hazelnuts.', ['nuts'], []],
  ])(
    'raises no alert for a denied allergen: %s',
    (text, contains, mayContain) => {
      expect(readAlerts(text)).toEqual({ contains, mayContain });
    },
  );

  it.each([
    [
      'Sugar, non-fat milk, fat free yogurt, free range eggs.',
      ['eggs', 'milk'],
      [],
    ],
    ['Pâte sans gluten, lait, sucre et œufs.', ['eggs', 'milk'], []],
    ['Harina de maíz sin gluten y huevo.', ['eggs'], []],
    ['Almonds, sugar, milk, gluten free', ['milk', 'nuts'], []],
    ['Bebida sin azúcar de almendra, sal.', ['nuts'], []],
    ['Sans gluten lait entier, sucre.', ['milk'], []],
    ['Milk free from hormones, salt.', ['milk'], []],
    ['Arroz cozido no leite, açúcar.', ['milk'], []],
    [
      'Ingredients: no added sugar, milk, eggs and almonds.',
      ['eggs', 'milk', 'nuts'],
      [],
    ],
  ])(
    'keeps the ingredients next to a claim: %s',
    (text, contains, mayContain) => {
      expect(readAlerts(text)).toEqual({ contains, mayContain });
    },
  );

  it.each([
    ['Milk, eggs, sugar and gluten free', ['eggs', 'milk']],
    ['Ingredients: peanuts, milk, gluten and soy free', ['milk', 'peanuts']],
    ['Cashews, gluten/dairy free', ['nuts']],
    ['Water, barley malt, alcohol free', ['gluten']],
    ['Dates, chocolate (almonds, cocoa, gluten and dairy free).', ['nuts']],
    ['Sugar, cocoa. Contains milk and gluten free.', ['milk']],
    ['Sugar, cocoa, peanuts\nFree delivery', ['peanuts']],
  ])('keeps the ingredients before a trailing claim: %j', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each([
    ['Galleta. Sin gluten, leche, huevo, azúcar, sal.', ['eggs', 'milk']],
    [
      'Sans gluten, lait, oeufs, sucre et sel. Conserver au frais.',
      ['eggs', 'milk'],
    ],
    ['Sugar, cocoa. Free from gluten, with milk.', ['milk']],
    ['Azúcar, cacao. Sin gluten y con leche.', ['milk']],
    ['Zucker, Kakao. Ohne Gluten, mit Milch und Mandeln.', ['milk', 'nuts']],
  ])('keeps the ingredients after a leading claim: %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each([
    ['Sugar, cocoa. Free from gluten, traces of milk.', ['milk']],
    ['Azúcar, cacao. Sin gluten, trazas de leche y soja.', ['milk', 'soy']],
    ['Rice, salt. Free from milk, egg and gluten, may contain soya.', ['soy']],
  ])('ends a claim at a precaution: %s', (text, expected) => {
    expect(readAlerts(text)).toEqual({ contains: [], mayContain: expected });
  });

  it.each([
    ['Sugar, cocoa. Not free from nuts.', ['nuts']],
    ['Sugar, cocoa. This product is not gluten-free.', ['gluten']],
    ['Azúcar, cacao. No es libre de gluten.', ['gluten']],
    ['Zucker, Kakao. Nicht glutenfrei.', ['gluten']],
    [
      'Rice, salt. No longer suitable for people with a milk allergy.',
      ['milk'],
    ],
    ['Arroz, sal. No es apto para alérgicos al huevo.', ['eggs']],
    ['Reis, Salz. Für Milchallergiker nicht geeignet.', ['milk']],
  ])('reads a negated claim as a precaution: %s', (text, expected) => {
    expect(readAlerts(text)).toEqual({ contains: [], mayContain: expected });
  });

  it.each([
    'Sugar, cocoa. Suitable for people with a milk allergy.',
    'Rice, salt, suitable for people with a milk allergy',
    'Arroz, sal. Apto para intolerantes a la lactosa.',
    'Riz, sel. Convient aux personnes allergiques au lait.',
    'Arroz, sal. Adequado para intolerantes à lactose.',
  ])('raises no alert for a suitability claim: %s', text => {
    expect(readAlerts(text)).toEqual({ contains: [], mayContain: [] });
  });

  it.each([
    'Dates, cocoa. Gluten, dairy and refined sugar free.',
    'Rice, salt. Contains no sugar, yeast, wheat, corn, soy, milk or egg.',
  ])('negates a series that includes a nutrient: %s', text => {
    expect(readAlerts(text)).toEqual({ contains: [], mayContain: [] });
  });

  it('does not apply a claim about one component to the whole product', () => {
    expect(
      readAlerts('Sugar, cream, salt. Dairy free sorbet swirl.').contains,
    ).toEqual(['milk']);
  });
});
