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
});
