import { readAlerts } from '../../support/analyzeText';

describe('statements around a list', () => {
  it.each([
    [
      'Maize, oil, seasoning. Allergens: milk, mustard.',
      ['milk', 'mustard'],
      [],
    ],
    [
      'Riz, épices, sel. Contient du céleri et de la moutarde. Peut contenir du sésame.',
      ['celery', 'mustard'],
      ['sesame'],
    ],
    [
      'Reis, Gewürze, Salz. Enthält Sellerie und Senf.',
      ['celery', 'mustard'],
      [],
    ],
    [
      'Riso, spezie, sale. Contiene solfiti e frutta a guscio.',
      ['nuts', 'sulphites'],
      [],
    ],
    [
      'Potato, oil. Allergy advice: contains egg, fish and lupin. May also contain molluscs.',
      ['eggs', 'fish', 'lupin'],
      ['molluscs'],
    ],
    ['Maíz, aceite. Puede contener soja. Contiene apio.', ['celery'], ['soy']],
    ['Maïs, huile. Allergènes : lait, œufs.', ['eggs', 'milk'], []],
    ['CONTAINS WHEAT SOY MILK', ['gluten', 'milk', 'soy'], []],
    ['Rice, sugar. Contains: almond butter and soy.', ['nuts', 'soy'], []],
    [
      'Rice, sugar. Contains: almond milk and soy.',
      ['milk', 'nuts', 'soy'],
      [],
    ],
    ['Rice. May contain hazelnuts milk and egg.', [], ['eggs', 'milk', 'nuts']],
  ])('reads a declaration: %s', (text, contains, mayContain) => {
    expect(readAlerts(text)).toEqual({ contains, mayContain });
  });

  it.each([
    [
      'Sugar, cocoa. Made in a factory that also handles peanuts, tree nuts and milk.',
      [],
      ['milk', 'nuts', 'peanuts'],
    ],
    [
      'Rice, salt. Not suitable for people with a nut or sesame allergy.',
      [],
      ['nuts', 'sesame'],
    ],
    [
      'Corn, salt. Manufactured on shared equipment with wheat, soy and eggs.',
      [],
      ['eggs', 'gluten', 'soy'],
    ],
    [
      'Maíz, sal. Elaborado en una fábrica que también utiliza leche y frutos secos.',
      [],
      ['milk', 'nuts'],
    ],
    [
      'Riz, sel. Fabriqué dans un atelier qui utilise des œufs, du lait et des fruits à coque.',
      [],
      ['eggs', 'milk', 'nuts'],
    ],
    [
      'Reis, Salz. Hergestellt in einem Betrieb, in dem auch Erdnüsse und Milch verarbeitet werden.',
      [],
      ['milk', 'peanuts'],
    ],
    [
      'Mais, Salz. Kann Gluten, Ei und Schalenfrüchte enthalten.',
      [],
      ['eggs', 'gluten', 'nuts'],
    ],
    [
      'Riso, sale. Prodotto in uno stabilimento che utilizza latte, uova e frutta a guscio.',
      [],
      ['eggs', 'milk', 'nuts'],
    ],
    [
      'Arroz, sal. ALÉRGICOS: PODE CONTER TRIGO, SOJA E LEITE. NÃO CONTÉM OVOS.',
      [],
      ['gluten', 'milk', 'soy'],
    ],
    ['Mais, Öl. Enthält Spuren von Soja.', [], ['soy']],
    ['Mais, Öl. Spuren von Nüssen und Sesam möglich.', [], ['nuts', 'sesame']],
    [
      'Mais, Öl. Das Produkt kann produktionsbedingt Milchbestandteile enthalten.',
      [],
      ['milk'],
    ],
    ['Maize, oil. Traces of peanuts possible.', [], ['peanuts']],
    [
      'Maize, oil. Packed in an environment where nuts are handled.',
      [],
      ['nuts'],
    ],
    [
      'Maize, oil. Produced on a line that also processes sesame.',
      [],
      ['sesame'],
    ],
    [
      'Maize, oil. We cannot guarantee that this product is nut free.',
      [],
      ['nuts'],
    ],
    [
      'Maize, oil. May contain: cereals containing gluten, soya.',
      [],
      ['gluten', 'soy'],
    ],
    [
      'Maíz, aceite. Posibles trazas de cacahuete y sésamo.',
      [],
      ['peanuts', 'sesame'],
    ],
    [
      'Maïs, huile. Présence possible de soja et de lupin.',
      [],
      ['lupin', 'soy'],
    ],
    ['Maïs, huile. Susceptible de contenir du gluten.', [], ['gluten']],
    ['Mais, olio. Potrebbe contenere uova e sedano.', [], ['celery', 'eggs']],
    [
      'Milho, óleo. Produzido em equipamento que processa amendoim e leite.',
      [],
      ['milk', 'peanuts'],
    ],
    ['Milho, óleo. Pode conter frutos de casca rija.', [], ['nuts']],
    ['Rice, salt. Milk may be present.', [], ['milk']],
    ['Riz, sel, soja (traces).', [], ['soy']],
    ['Rice, salt. May contain: peanuts. Tree nuts.', [], ['nuts', 'peanuts']],
    [
      'Pea protein. May not be suitable for those with peanut allergy.',
      [],
      ['peanuts'],
    ],
  ])('reads a precaution: %s', (text, contains, mayContain) => {
    expect(readAlerts(text)).toEqual({ contains, mayContain });
  });

  it.each([
    [
      'Dark chocolate (cocoa, sugar, may contain milk), almonds, wheat flour.',
      ['gluten', 'nuts'],
      ['milk'],
    ],
    [
      'May contain nuts. Ingredients: wheat flour, butter, sugar.',
      ['gluten', 'milk'],
      ['nuts'],
    ],
    [
      'Noodles: rice, water, may contain sesame; Sauce: soy beans, fish',
      ['fish', 'soy'],
      ['sesame'],
    ],
    ['Sucre, lait traces de noisettes', ['milk'], ['nuts']],
    ['Corn, trace of lime, wheat flour.', ['gluten'], []],
    ['Rice. Contains milk may be present: sesame', ['milk'], ['sesame']],
  ])(
    'keeps ingredients out of a precaution: %s',
    (text, contains, mayContain) => {
      expect(readAlerts(text)).toEqual({ contains, mayContain });
    },
  );

  it('does not read the month of May as a precaution', () => {
    expect(readAlerts('Best before May 2026 milk, sugar').contains).toEqual([
      'milk',
    ]);
  });

  it.each([
    'Raisins. Nuts and sesame are also handled in our factory.',
    'Reis. Wir verarbeiten auch Nüsse und Sesam.',
    "Riso. Confezionato in un'azienda che utilizza mandorle e sesamo.",
  ])('reads a statement about the premises as a precaution: %s', text => {
    expect(readAlerts(text)).toEqual({
      contains: [],
      mayContain: ['nuts', 'sesame'],
    });
  });
});
