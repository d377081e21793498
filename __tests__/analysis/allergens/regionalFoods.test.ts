import { analyzeText, readAlerts } from '../../support/analyzeText';

describe('regional foods', () => {
  it.each([
    ['Rice, steelhead, littlenecks, khoya.', ['fish', 'milk', 'molluscs']],
    ['Arroz, pintarroja, cholgas, sal.', ['fish', 'molluscs']],
    ['Sucre, dacquoise, chevrotin.', ['eggs', 'milk', 'nuts']],
    ['Kartoffeln, Huchen, Handkäs, Salz.', ['fish', 'milk']],
    ['Riso, ombrina, moeche, sale.', ['crustaceans', 'fish']],
    ['Açúcar, toucinho do céu, água.', ['eggs', 'nuts']],
  ])('finds the allergens of %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each([
    ['Azúcar, garrapiñadas, sal.', ['nuts', 'peanuts']],
    ['Azúcar, manteca, sal.', ['milk']],
  ])('gives may contain for the unspecified source in %s', (text, expected) => {
    expect(readAlerts(text).mayContain).toEqual(expected);
  });

  it.each([
    'Azúcar, almendras garrapiñadas.',
    'Manteca de cacao, manteca vegetal, manteca de cerdo.',
  ])('adds no may contain when the source is named: %s', text => {
    expect(readAlerts(text).mayContain).toEqual([]);
  });

  it('reads a bare "manteca" as butter or lard', () => {
    const { diets } = analyzeText('Harina de trigo, manteca, azúcar, sal');

    expect(diets.vegan.state).toBe('conflict');
    expect(diets.vegetarian).toMatchObject({
      state: 'uncertain',
      evidence: [{ text: 'manteca' }],
    });
  });

  it('finds no diet evidence in a vegetable "manteca"', () => {
    const { diets } = analyzeText('Azúcar, manteca de cacao, manteca vegetal');

    expect(diets.vegan.evidence).toEqual([]);
  });

  it.each([
    ['Almond creamer', ['nuts']],
    ['Hazelnut creamer', ['milk', 'nuts']],
  ])('tells a plant base from a flavour in the name %s', (name, expected) => {
    expect(readAlerts('Water, sugar.', { name }).mayContain).toEqual(expected);
  });
});
