import { analyzeText, readAlerts } from '../../support/analyzeText';

describe('words that several languages share', () => {
  it.each([
    ['Wasser, Malze, Hopfen.', ['gluten']],
    ['Zucchero, cacao, lecitina di sola.', ['soy']],
    ['Choux-fleurs, riz soufflé, graines de lin, moût de raisin.', []],
    ['Rice vermicelli, mace, salt. Store at room temperature.', []],
  ])('reads %s in its own language', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it('does not read the German "rund" as Dutch beef', () => {
    const { diets } = analyzeText('Rundkornreis, Zucker, Salz.');

    expect(diets.vegetarian.evidence).toEqual([]);
  });

  it.each([
    'Mléko, smetana, cukr, jogurtová kultura',
    'Melk, sukker, aroma, salt',
  ])('does not recognise %s from its cognates', text => {
    expect(analyzeText(text).listStatus).toBe('unrecognised');
  });
});
