import { analyzeText, readAlerts } from '../../support/analyzeText';

describe('Dutch lists', () => {
  it.each([
    ['gluten', 'volkorenroggemeel'],
    ['crustaceans', 'rivierkreeftjes'],
    ['eggs', 'vrije-uitloopeigeel'],
    ['fish', 'zalmsnippers'],
    ['peanuts', 'pindakaas'],
    ['soy', 'tahoe'],
    ['milk', 'geitenkaas'],
    ['nuts', 'amandelspijs'],
    ['celery', 'knolselderij'],
    ['mustard', 'mosterdzaden'],
    ['sesame', 'sesampasta'],
    ['sulphites', 'zwaveldioxide'],
    ['lupin', 'lupinemeel'],
    ['molluscs', 'inktvisringen'],
  ])('finds only %s in %s', (allergen, ingredient) => {
    expect(readAlerts(`Suiker, ${ingredient}, zout.`).contains).toEqual([
      allergen,
    ]);
  });

  it.each([
    'Cacaoboter, kokosmelk, melkzuur, nootmuskaat.',
    'Bloemkool, zonnebloemolie, boekweitmeel, johannesbroodpitmeel.',
    'Erwteneiwit, prei, aardbei, oesterzwammen.',
    'Rijst, zout. Glutenvrij. Bevat geen melk.',
  ])('raises no alert for %s', text => {
    expect(readAlerts(text)).toEqual({ contains: [], mayContain: [] });
  });

  it.each([
    'Kan sporen van melk bevatten.',
    'Kan sporen bevatten van melk.',
    'Gemaakt in een bedrijf waar ook melk wordt verwerkt.',
  ])('reads the precaution %s', precaution => {
    expect(readAlerts(`Suiker, cacao. ${precaution}`)).toEqual({
      contains: [],
      mayContain: ['milk'],
    });
  });

  it.each([
    ['Eieren vrije uitloop, zout.', ['eggs']],
    ['Lactosevrije melk, suiker.', ['milk']],
  ])('keeps the allergen beside "vrije" in %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each(['viskroket', 'papegaaivis'])(
    'finds a three-letter allergen beside the unknown part of %s',
    compound => {
      expect(readAlerts(`Rijst, ${compound}, zout.`).contains).toEqual([
        'fish',
      ]);
    },
  );

  it('finds both allergens around a suspended hyphen', () => {
    expect(readAlerts('Rijst, schaal- en weekdieren.').contains).toEqual([
      'crustaceans',
      'molluscs',
    ]);
  });

  it('shows an absent allergen as not detected', () => {
    const { allergens } = analyzeText('Tarwebloem, water, gist, zout.', {
      ingredientsLanguage: 'nl',
    });

    expect(allergens.milk.state).toBe('not_detected');
  });
});
