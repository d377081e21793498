import { findCosmeticFlags } from '../../../src/analysis/cosmetics/findCosmeticFlags';
import { parseIngredientList } from '../../../src/analysis/parser/parseIngredientList';

function findFlags(text: string) {
  return findCosmeticFlags(parseIngredientList(text, { kind: 'cosmetic' }));
}

function findNamesByClass(text: string) {
  return Object.fromEntries(
    findFlags(text).map(flag => [
      flag.class,
      flag.matches.map(match => match.text),
    ]),
  );
}

describe('findCosmeticFlags', () => {
  it('returns the span of each matching ingredient', () => {
    expect(findFlags('Aqua, Sodium Lauryl Sulfate, Parfum')).toEqual([
      {
        class: 'sulfates',
        matches: [{ text: 'Sodium Lauryl Sulfate', start: 6, end: 27 }],
      },
    ]);
  });

  it.each([
    ['sulfates', 'Ammonium Laureth-7 Sulphate'],
    ['sulfates', 'Sodium C12-15 Pareth Sulfate'],
    ['sulfates', 'MIPA-Laureth Sulfate'],
    ['sulfates', 'Laurilsulfato de sodio'],
    ['sulfates', 'Natriumlaurylsulfat'],
    ['sulfates', 'SLES'],
    ['parabens', 'Sodium Ethylparaben'],
    ['parabens', 'Isobutyl Paraben'],
    ['parabens', 'Benzylparaben'],
    ['parabens', 'Parahidroxibenzoato de etilo'],
    ['silicones', 'Cetyl PEG/PPG-10/1 Dimethicone'],
    ['silicones', 'Acrylates/Dimethicone Copolymer'],
    ['silicones', 'Polysilicone-11'],
    ['silicones', 'Silicone Quaternium-15'],
    ['silicones', 'Dimeticona'],
    ['microplastics', 'Nylon-66'],
    ['microplastics', 'Ethylene/VA Copolymer'],
    ['microplastics', 'Polietileno'],
    ['endocrine_disruptors', 'Benzophenone-4'],
    ['endocrine_disruptors', 'Ácido salicílico'],
    ['formaldehyde_releasers', '2-Bromo-2-Nitropropane-1,3-Diol'],
    ['formaldehyde_releasers', 'DMDM hidantoína'],
  ])('flags only %s for %s', (cosmeticClass, name) => {
    expect(findNamesByClass(`Aqua, ${name}, Parfum`)).toEqual({
      [cosmeticClass]: [name],
    });
  });

  it('lists an ingredient under each of its classes', () => {
    expect(findNamesByClass('Aqua, Propylparaben')).toEqual({
      parabens: ['Propylparaben'],
      endocrine_disruptors: ['Propylparaben'],
    });
  });

  it('lists a repeated ingredient once', () => {
    expect(findNamesByClass('Aqua, RESORCINOL. Contains resorcinol.')).toEqual({
      endocrine_disruptors: ['RESORCINOL'],
    });
  });

  it.each([
    'Ferrous Sulfate',
    'Cetrimonium Methosulfate',
    'Polyethylene Glycol 400',
    'Sodium Polystyrene Sulfonate',
    'Benzophenone-12',
    '4-Butyl Resorcinol',
    'Kojic Acid Dipalmitate',
    'Tosylamide/Formaldehyde Resin',
    'Ethylene Glycol',
    'Quaternium-14',
    'Polyquaternium-15',
  ])('does not flag the similar name %s', name => {
    expect(findFlags(`Aqua, ${name}, Parfum`)).toEqual([]);
  });

  it('does not apply an exception across a separator', () => {
    expect(findNamesByClass('Polyethylene, Glycol Distearate')).toEqual({
      microplastics: ['Polyethylene'],
    });
  });

  it.each([', ', ' • ', ' - ', '/', '. ', '\n', ' '])(
    'reads a list separated by %j',
    separator => {
      const names = [
        'AQUA',
        'SODIUM LAURETH SULFATE',
        'MAGNESIUM SULFATE',
        'CI 77891',
        'PHENYL TRIMETHICONE',
        'CAPRYLOYL SALICYLIC ACID',
        'BHT',
        'PARFUM',
      ];

      expect(findNamesByClass(names.join(separator))).toEqual({
        sulfates: ['SODIUM LAURETH SULFATE'],
        silicones: ['PHENYL TRIMETHICONE'],
        endocrine_disruptors: ['BHT'],
      });
    },
  );

  it.each([
    ['sulfates', 'Sodium Coco - Sulfate'],
    ['sulfates', 'SodiumLaureth Suifate'],
    ['silicones', 'Dimethlcone'],
    ['silicones', 'Dirnethicone'],
    ['endocrine_disruptors', 'Octo crylene'],
    ['endocrine_disruptors', 'Hom0salate'],
    ['formaldehyde_releasers', 'Imidazoldinyl Urea'],
  ])('flags %s for the OCR error in "%s"', (cosmeticClass, name) => {
    expect(findNamesByClass(`Aqua, ${name}, Parfum`)).toEqual({
      [cosmeticClass]: [name],
    });
  });

  it('corrects a misspelt name in a list without separators', () => {
    const text =
      'Aqua Glycerin Cetyl Alcohol Citric Acid Diazolidnyl Urea Xanthan Gum Parfum';

    expect(findNamesByClass(text)).toEqual({
      formaldehyde_releasers: ['Diazolidnyl Urea'],
    });
  });

  it.each([
    'Paraben-free',
    'Sans sulfates',
    'Dimethicone free',
    'Sans SLS',
    'Libre de triclosán',
    'No sodium lauryl sulfate',
    'Sodium laureth sulfate free',
    'Free from SLS, triclosan and BHT',
    '0% SLS',
  ])('does not flag the claim "%s"', claim => {
    expect(findFlags(`Aqua, Glycerin, Parfum. ${claim}.`)).toEqual([]);
  });

  it.each(['10%', '5.0 %'])(
    'flags an ingredient after the amount %s',
    amount => {
      expect(findNamesByClass(`Aqua, ${amount} Homosalate`)).toEqual({
        endocrine_disruptors: ['Homosalate'],
      });
    },
  );

  it('flags an ingredient that follows a claim', () => {
    expect(findNamesByClass('SLS free. Aqua, Dimethicone')).toEqual({
      silicones: ['Dimethicone'],
    });
  });

  it('flags an ingredient that the product may contain', () => {
    expect(findNamesByClass('Talc. May contain: Mica, Nylon-12')).toEqual({
      microplastics: ['Nylon-12'],
    });
  });
});
