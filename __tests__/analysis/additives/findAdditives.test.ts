import { analyzeText } from '../../support/analyzeText';

function findCodes(text: string) {
  return analyzeText(text)
    .additives.map(additive => additive.code)
    .sort();
}

describe('additives in the text', () => {
  it.each([
    [
      'Water, stabilisers (E339(ii), E339, E452(i)), colour (E160a(ii)).',
      ['E160a', 'E339', 'E452'],
    ],
    [
      'Sugar, colours (102, 110, 133), food acid (330), emulsifier (472e).',
      ['E102', 'E110', 'E133', 'E330', 'E472e'],
    ],
    ['Azúcar, colorantes: E-102, E-110 y E-129.', ['E102', 'E110', 'E129']],
    ['Zucchero, coloranti: E102, 110 e 124.', ['E102', 'E110', 'E124']],
    [
      'Açúcar, corantes (INS 102 e INS 150d), acidulante INS 330.',
      ['E102', 'E150d', 'E330'],
    ],
    ['Zucker, Farbstoffe E102/E110/E122.', ['E102', 'E110', 'E122']],
    ['Sugar, colours E102/110/129.', ['E102', 'E110', 'E129']],
    [
      'Sucre, émulsifiants (E322i, E322, E472e), acidifiant E330.',
      ['E322', 'E330', 'E472e'],
    ],
    [
      'Zucker, Backtriebmittel (E 500 ii, E 503(ii), E450 i).',
      ['E450', 'E500', 'E503'],
    ],
    ['Azúcar, colorantes E (104, 122 y 150 d).', ['E104', 'E122', 'E150d']],
    ['Zucchero, coloranti E (100, 160c e 163).', ['E100', 'E160c', 'E163']],
    ['Sugar, thickeners E410, 412, 415.', ['E410', 'E412', 'E415']],
    ['Sugar, E-numbers: 102, 110.', ['E102', 'E110']],
  ])('reads numbers: %s', (text, expected) => {
    expect(findCodes(text)).toEqual(expected);
  });

  it.each([
    [
      'Water, sugar, Red 40, Yellow 5, Blue 1, sodium benzoate, BHT.',
      ['E102', 'E129', 'E133', 'E211', 'E321'],
    ],
    [
      'Wasser, Säuerungsmittel Citronensäure, Süßungsmittel Aspartam und Natriumcyclamat, Konservierungsstoff Kaliumsorbat.',
      ['E202', 'E330', 'E951', 'E952'],
    ],
    [
      'Carne suina, sale, antiossidante: ascorbato di sodio, conservanti: nitrito di sodio, nitrato di potassio.',
      ['E250', 'E252', 'E301'],
    ],
    [
      'Sal, realçador de sabor glutamato monossódico, antiumectante dióxido de silício.',
      ['E551', 'E621'],
    ],
    [
      'Water, thickeners (guar gum, carrageenan, locust bean gum), sweetener (sucralose).',
      ['E407', 'E410', 'E412', 'E955'],
    ],
    [
      'Agua, colorante (tartrazina), edulcorantes (ciclamato sódico, sacarina), conservador (sorbato potásico).',
      ['E102', 'E202', 'E952', 'E954'],
    ],
    [
      'Porc, sel, antioxydant : ascorbate de sodium, conservateur : nitrite de sodium.',
      ['E250', 'E301'],
    ],
    [
      'Zucker, Geliermittel Pektin, Emulgator Mono- und Diglyceride von Speisefettsäuren.',
      ['E440', 'E471'],
    ],
    [
      'Acqua, addensanti: gomma di xantano, farina di semi di carrube; acidificante: acido citrico.',
      ['E330', 'E410', 'E415'],
    ],
    [
      'Flour, raising agents (sodium hydrogen carbonate, disodium diphosphate).',
      ['E450', 'E500'],
    ],
    [
      'Azúcar, amarillo No. 5, rojo 40, color caramelo clase IV.',
      ['E102', 'E129', 'E150d'],
    ],
    ["Farine de riz, carbonates de sodium et d'ammonium.", ['E500', 'E503']],
    ['Sugar, turmeric (colour).', ['E100']],
  ])('reads names: %s', (text, expected) => {
    expect(findCodes(text)).toEqual(expected);
  });

  it.each([
    ['Oats, vitamin E 100 IU, vitamin B12, riboflavin.', []],
    ['Farina 300 g e 200 g di zucchero.', []],
    ['Riz, safran, curcuma, paprika.', []],
    ['Leche, azúcar, caramelo.', []],
    ['Amaranto, quinoa, milho.', []],
    ['Huile de colza, vitamine E 100 mg.', []],
    ['Sonnenblumenöl, Vitamin E 150 µg.', []],
    ['Riso. Peso netto e 500 g.', []],
    ['Puffed amaranth, caramel pieces, beetroot, gold kiwi.', []],
    ["Graines d'amarante, millet.", []],
    ['Wheat flour, calcium carbonate, iron, niacin, riboflavin.', []],
    ['Arroz rojo 40%, agua.', []],
    ['Apple juice, vitamin C (ascorbic acid).', []],
    ['Rice, salt. No MSG.', []],
  ])(
    'ignores quantities, nutrients, foods and claims: %s',
    (text, expected) => {
      expect(findCodes(text)).toEqual(expected);
    },
  );

  it('counts an additive once when the text and the tags both give it', () => {
    const { additives } = analyzeText('Sugar, caramel colour, diphosphates', {
      additives: ['E150d', 'E450', 'E330'],
    });

    expect(additives.map(additive => additive.code)).toEqual([
      'E450',
      'E150d',
      'E330',
    ]);
  });

  it('lists an uncatalogued number as not assessed', () => {
    expect(analyzeText('Sugar, E799').additives).toMatchObject([
      { code: 'E799', risk: 'not_assessed' },
    ]);
  });

  it.each([
    [
      "Farine, esters lactiques des mono - et diglycérides d'acides gras.",
      ['E472b'],
    ],
    [
      'Flour, diacetyl tartaric acid esters of mono- and diglycerides.',
      ['E472e'],
    ],
    ['Zucker, Emulgator: Polyglycerin-Polyricinoleat.', ['E476']],
    ['Harina, sulfato de aluminio y sodio.', ['E521']],
    ['Agua, isomaltulosa.', []],
  ])('finds no second additive inside a longer name: %s', (text, expected) => {
    expect(findCodes(text)).toEqual(expected);
  });

  it.each([
    ['Tomatoes, calcium chloride.', ['E509']],
    ['Water, minerals (calcium chloride, potassium citrate).', []],
  ])('lists a mineral salt unless it fortifies: %s', (text, expected) => {
    expect(findCodes(text)).toEqual(expected);
  });

  it('counts an additive once when its tag is an alternative or general number', () => {
    const { additives } = analyzeText('Propylene glycol, sodium carbonates', {
      additives: ['E490', 'E502'],
    });

    expect(additives.map(additive => additive.code)).toEqual(['E1520', 'E500']);
  });

  it.each([
    ['Acqua, addensanti: E401-410-412.', ['E401', 'E410', 'E412']],
    ['Sucre, carbonates et citrates de sodium.', ['E331', 'E500']],
    ['Cerdo, nitrito y nitrato de sodio.', ['E250', 'E251']],
  ])('finds each additive of a contracted series: %s', (text, expected) => {
    expect(findCodes(text)).toEqual(expected);
  });
});
