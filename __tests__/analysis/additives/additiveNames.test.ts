import { analyzeText } from '../../support/analyzeText';

function findCodes(text: string) {
  return analyzeText(text)
    .additives.map(additive => additive.code)
    .sort();
}

describe('additive names', () => {
  it.each([
    ['Dutch', 'Suiker, kaliumsorbaat, citroenzuur'],
    ['Polish', 'Cukier, sorbinian potasu, kwas cytrynowy'],
    ['Swedish', 'Socker, kaliumsorbat, citronsyra'],
    ['Norwegian', 'Sukker, kaliumsorbat, sitronsyre'],
    ['Danish', 'Sukker, kaliumsorbat, citronsyre'],
    ['Czech', 'Cukr, sorban draselný, kyselina citronová'],
    ['Finnish', 'Sokeri, kaliumsorbaatti, sitruunahappo'],
    ['Hungarian', 'Cukor, kálium-szorbát, citromsav'],
    ['Croatian', 'Šećer, kalijev sorbat, limunska kiselina'],
    ['Romanian', 'Zahăr, sorbat de potasiu, acid citric'],
    ['Bulgarian', 'Захар, калиев сорбат, лимонена киселина'],
  ])('finds potassium sorbate and citric acid in %s', (_language, text) => {
    expect(findCodes(text)).toEqual(['E202', 'E330']);
  });

  it('finds a colour whose name has "FD&C" inside it', () => {
    expect(findCodes('Azúcar, amarillo FD&C 6, rojo FD&C No. 40')).toEqual([
      'E110',
      'E129',
    ]);
  });

  it.each([
    ['Agua, lactato y diacetato de sodio', ['E262', 'E325']],
    ['Sucre, carbonates de sodium et de potassium', ['E500', 'E501']],
  ])('finds both coordinated salts in %s', (text, expected) => {
    expect(findCodes(text)).toEqual(expected);
  });
});
