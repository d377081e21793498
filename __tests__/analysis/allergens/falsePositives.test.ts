import { readAlerts } from '../../support/analyzeText';

describe('words that only resemble an allergen', () => {
  it.each([
    ['Oat milk (water, oats), cashew cream, maple syrup.', ['gluten', 'nuts']],
    ['Coconut yoghurt, mango, shea butter.', []],
    ['Butter beans, water, salt.', []],
    ['Sunflower seed butter, cocoa powder, sea salt.', []],
    [
      'Bebida de avena, crema de cacahuete, manteca de cacao.',
      ['gluten', 'peanuts'],
    ],
    ['Azúcar, manteca de karité, leche de almendras.', ['nuts']],
    ["Lait d'amande, crème de marrons, sucre.", ['nuts']],
    ['Eau, lait de noix de coco, laitue, haricots beurre.', []],
    [
      'Haferdrink, Kokosmilchpulver, Sheabutter, Mandelmus.',
      ['gluten', 'nuts'],
    ],
    ['Sojajoghurt (Wasser, Sojabohnen), Reismilch, Zucker.', ['soy']],
    ["Burro d'arachidi, latte di cocco, zucchero di canna.", ['peanuts']],
    ['Leite de coco, manteiga de cacau, creme de avelã.', ['nuts']],
    ['Water, coconut cream, cacao butter, agave syrup.', []],
    ['Cashew nut butter, dates, oat cream.', ['gluten', 'nuts']],
    ['Hemp milk, butternut squash, cream of coconut.', []],
    ['Soya bean curd, rice milk powder, salt.', ['soy']],
    ['Peanut butter (peanuts, salt), milk thistle extract.', ['peanuts']],
    ['Mantequilla de maní, leche de arroz, cacao.', ['peanuts']],
    ['Crema de avellanas (avellanas, azúcar), lechuga.', ['nuts']],
    ['Nata vegetal de soja, azúcar, crémor tártaro.', ['soy']],
    [
      'Beurre de cacahuètes, lait d’avoine, crème de coco.',
      ['gluten', 'peanuts'],
    ],
    ['Crème de riz, beurre de karité, sucre.', []],
    ['Kokoscreme, Mandelmilch, Butternusskürbis, Weinstein.', ['nuts']],
    ['Cashewbutter, Hafersahne, Kakao-Butter.', ['gluten', 'nuts']],
    ["Latte d'avena, panna di cocco, cremor tartaro, lattuga.", ['gluten']],
    ['Manteiga de amendoim, leite de amêndoas, açúcar.', ['nuts', 'peanuts']],
    ['Vegetable butters (cocoa, shea), sugar.', []],
  ])('does not take plant milks and butters for milk: %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each([
    ['Buchweizenmehl, Wasser, Salz.', []],
    ['Farinha de trigo sarraceno, água, sal.', []],
    ['Harina integral de trigo sarraceno, agua.', []],
    ['Farine de sarrasin, farine de riz complet, eau.', []],
    ['Buchweizengrütze, Buchweizenvollkornmehl.', []],
    ['Buckwheat groats, buckwheat noodles, glutinous rice flour.', []],
    ['Grano saraceno decorticato, granoturco, melograno.', []],
    ['Trigo-mourisco, maltodextrina.', []],
    ['Cocoa, shea and cocoa butter, rice and corn flour.', []],
    ['Farines (riz, maïs), eau.', []],
  ])('does not take other flours for gluten: %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each([
    ['Water chestnuts, pine nuts, coconut flakes.', []],
    ['Noce moscata, noce di cocco, castagne, pinoli.', []],
    ['Noz-moscada, coco, pinhões, castanhas.', []],
    ['Nuez de coco, castañas, chufas.', []],
    ['Ground nutmeg, coconut, nutritional yeast, kola nut.', []],
    ['Gemahlene Muskatnuss, Kokosnussmilch, Pinienkerne, Esskastanien.', []],
    ['Noix de muscade moulue, huile de noix de coco, pommes noisettes.', []],
    ['Peanuts, groundnuts, monkey nuts.', ['peanuts']],
    ['Noccioline americane, olive denocciolate.', ['peanuts']],
  ])('does not take other nuts for tree nuts: %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each([
    ['Aubergine, eggplant, oyster mushrooms, crab apple.', []],
    ['Cacao en polvo, azúcar.', []],
    ['Pepe nero in grani.', []],
    ['Fromage râpé, carottes râpées.', ['milk']],
    ['Açúcar, cacao, baunilha.', []],
    ['Brote de espinaca, lechuga.', []],
    ['Yaourt brassé, sucre.', ['milk']],
    ['Zucker, Kakaocreme, Salz.', []],
  ])('reads a word in its context and language: %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each(['Harina (maíz), agua.', 'Flour (rice), water.'])(
    'reads the source of a flour from its bracket: %s',
    text => {
      expect(readAlerts(text)).toEqual({ contains: [], mayContain: [] });
    },
  );

  it.each([
    ['Riso. Proteini 7,5g So 2,13g', []],
    ['Wine, SO2 (0,2%)', ['sulphites']],
    ['Wine, SO2 80 mg/l', ['sulphites']],
  ])('tells SO2 from a damaged nutrition row: %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each([
    'Zucchero, pasta di cacao.',
    'Tomate en pasta, sal.',
    'Pommes noisettes, sel.',
    'Butternusskürbis, Salz.',
  ])('raises no alert for the other meaning of an ambiguous word: %s', text => {
    expect(readAlerts(text)).toEqual({ contains: [], mayContain: [] });
  });
});
