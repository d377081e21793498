import { analyzeText, readAlerts } from '../../support/analyzeText';

describe('Polish lists', () => {
  it.each([
    ['gluten', 'ekstrakt słodu jęczmiennego'],
    ['crustaceans', 'pasta z krewetek'],
    ['eggs', 'masa jajowa'],
    ['fish', 'filet z łososia'],
    ['peanuts', 'orzeszki ziemne'],
    ['soy', 'ziarna soi'],
    ['milk', 'mieszanka serów'],
    ['nuts', 'masło orzechowe'],
    ['celery', 'korzeń selera'],
    ['mustard', 'nasiona gorczycy'],
    ['sesame', 'chałwa'],
    ['sulphites', 'dwutlenek siarki'],
    ['lupin', 'mąka łubinowa'],
    ['molluscs', 'małże'],
  ])('finds only %s in %s', (allergen, ingredient) => {
    expect(readAlerts(`Cukier, ${ingredient}, woda.`).contains).toEqual([
      allergen,
    ]);
  });

  it.each([
    'Masło kakaowe, mleczko kokosowe, kwas mlekowy, gałka muszkatołowa.',
    'Mąka ryżowa, kasza gryczana, mączka chleba świętojańskiego.',
    'Ziemniaki z solą, papryka ostra, sole mineralne.',
    'Ryż, woda. Produkt nie zawiera glutenu.',
  ])('raises no alert for %s', text => {
    expect(readAlerts(text)).toEqual({ contains: [], mayContain: [] });
  });

  it.each([
    'Może zawierać śladowe ilości mleka.',
    'Na terenie zakładu używane jest mleko.',
  ])('reads the precaution %s', precaution => {
    expect(readAlerts(`Cukier, kakao. ${precaution}`)).toEqual({
      contains: [],
      mayContain: ['milk'],
    });
  });

  it.each([
    'mleko bez laktozy',
    'jogurt orzechowy',
    'krem śmietankowo-kokosowy',
  ])('does not take %s for a dairy substitute', ingredient => {
    expect(readAlerts(`Cukier, ${ingredient}.`).contains).toContain('milk');
  });

  it.each(['ŻÓŁTKA', 'zoltka'])('ignores the stroke of "ł" in %s', word => {
    expect(readAlerts(`Cukier, ${word}.`).contains).toEqual(['eggs']);
  });

  it('repairs a misread inflected word', () => {
    expect(readAlerts('Cukier, masto, migdaty, woda.').contains).toEqual([
      'milk',
      'nuts',
    ]);
  });

  it('shows an absent allergen as not detected', () => {
    const { allergens } = analyzeText('Mąka pszenna, woda, drożdże, sól.', {
      ingredientsLanguage: 'pl',
    });

    expect(allergens.milk.state).toBe('not_detected');
  });
});
