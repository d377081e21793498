import { readAlerts } from '../../support/analyzeText';

describe('compounds and damaged text', () => {
  it.each([
    [
      'Vollkorn_weizen_mehl, Süß_molken_pulver, Hühner_ei_gelb.',
      ['eggs', 'gluten', 'milk'],
    ],
    ['Sauerkraut, Milchsäurebakterien, Schweineschmalz.', []],
    ['Kartoffeleiweiß, Johannisbrotkernmehl, Reisstärke.', []],
    ['Weizeneiweiß, Wasser, Lupineneiweiß.', ['gluten', 'lupin']],
    [
      'Voll_ei_pulver, _Weizen_stärke, _Butter_reinfett.',
      ['eggs', 'gluten', 'milk'],
    ],
    ['_Ei_weißpulver, Zucker.', ['eggs']],
    ['Reiseiweiß, Eisbergsalat, Weißwein, Fleischtomaten.', []],
    ['Sonnenblumenlecithin, Flachssamen, Meerrettich.', []],
    ['Weizen- und Roggenmehl, Mandel- und Kokosmilch.', ['gluten', 'nuts']],
    ['Reis- und Maismehl, Salz.', []],
    ['Pflanzliches Eiweiß (Erbse), Ackerbohneneiweiß.', []],
  ])('splits compounds: %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each([
    ['Sugar, hazel-\nnuts, cocoa\nbutter, buck-\nwheat, salt.', ['nuts']],
    [
      'Sugar, m1lk powder, hazlenuts, wheatflour, s0ya lecithin, rnustard.',
      ['gluten', 'milk', 'mustard', 'nuts', 'soy'],
    ],
    ['HARINADETRIGO, AZUCAR, LECHEENPOLVO, SAL.', ['gluten', 'milk']],
    ['Açúcar, am�ndoas, sal.', ['nuts']],
    ['Semoule de _blé_dur, eau.', ['gluten']],
    ['Azúcar, ce bada, matequilla.', ['gluten', 'milk']],
    ['Sugar, mlk powder, eqq white, almods.', ['eggs', 'milk', 'nuts']],
    ['Sugar, salt, lecithin of s0ja.', ['soy']],
    ['Cocoa\nButter\nSugar', ['milk']],
  ])('repairs broken, joined and misread words: %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each([
    ['Water, glucono delta lactone, sodium bisulfate, bitter orange.', []],
    ['Boisson au café, eau, sucre en boîte.', []],
    ['Aceitunas sin hueso, agua, nuevo sabor.', []],
  ])('does not correct a real word to an allergen: %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });
});
