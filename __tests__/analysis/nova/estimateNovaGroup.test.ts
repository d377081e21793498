import { analyzeText } from '../../support/analyzeText';

describe('NOVA estimate', () => {
  it.each([
    ['Leche entera pasteurizada, fermentos lácticos.', 1],
    ['Milch, Joghurtkulturen.', 1],
    ['Vollmilch, Milchsäurekulturen.', 1],
    ['Milk, lactic acid bacteria cultures.', 1],
    ['Leite pasteurizado, sal, coalho, fermentos lácteos.', 3],
    ['Pasteurised milk, salt, starter culture, vegetarian rennet.', 3],
    ['Lait entier, ferments lactiques sélectionnés.', 1],
    ['Leite integral, fermento lácteo.', 1],
    [
      'Milk, live cultures (Lactobacillus bulgaricus, Streptococcus thermophilus).',
      1,
    ],
    ['Pasteurisierte Kuhmilch, Salz, Lab, Milchsäurebakterienkulturen.', 3],
  ])('does not count cultures as additives: %s', (text, expected) => {
    expect(analyzeText(text).nova?.group).toBe(expected);
  });

  it.each([
    ['Miel.', 2],
    ['Cane sugar.', 2],
    ['Natives Olivenöl extra.', 2],
    ['Sel marin.', 2],
    ['Butter (cream, salt).', 2],
    ['Tomates, sal.', 3],
    ['Lentilles vertes.', 1],
    ['Wheat flour, water, salt, yeast.', 3],
    ['Pêssego, água, açúcar.', 3],
    ['Agua, azúcar, jarabe de glucosa y fructosa.', 4],
    ['Atún en aceite de oliva.', 3],
    ['Roasted salted peanuts.', 3],
    ['Aceite de girasol.', 2],
    ['Azeite de oliva extra virgem.', 2],
    ['Maple syrup.', 2],
    ['Beurre.', 2],
    ['Zucker.', 2],
    ['Pomodori pelati, succo di pomodoro.', 1],
    ['Haricots verts, eau, sel.', 3],
    ['Rolled oats, raisins, almonds.', 1],
    ['Erdnüsse, Salz.', 3],
    ['Potatoes, sunflower oil, maltodextrin.', 4],
    ['Patata, grasa vegetal no hidrogenada.', 3],
    ['Apples. No artificial colours or flavours.', 1],
    ['Pipas de girasol y sal', 3],
  ])('takes the highest group among the markers: %s', (text, expected) => {
    expect(analyzeText(text).nova?.group).toBe(expected);
  });

  it('gives no green estimate when an unknown word could be a marker', () => {
    const analysis = analyzeText('Apples, pears, plums, zorbatrix, quoxelin');

    expect(analysis).toMatchObject({ listStatus: 'recognised', nova: null });
  });

  it.each([
    'whole grain corn meal cane sugar sea salt',
    'Cheddar, tomatoes.',
    'Potatoes, mayonnaise.',
  ])('does not estimate the processed food %s as green', text => {
    expect(analyzeText(text).nova?.group).toBe(3);
  });

  it.each(['Dates, pea protein.', 'Ceci, proteine isolate di riso.'])(
    'counts the extracted protein in %s as ultra-processed',
    text => {
      expect(analyzeText(text).nova?.group).toBe(4);
    },
  );

  it.each([
    ['Leite integral. CONTÉM LACTOSE.', 1],
    ['Leche entera. Contiene leche (caseína y lactosa).', 1],
    ['Leite integral, lactose.', 4],
  ])('counts lactose only when it is added: %s', (text, expected) => {
    expect(analyzeText(text).nova?.group).toBe(expected);
  });
});
