import { getCosmeticClassInfo } from '../../src/analysis/cosmetics/cosmeticClassCatalog';
import { findCosmeticFlags } from '../../src/analysis/cosmetics/findCosmeticFlags';
import { findFragranceAllergens } from '../../src/analysis/cosmetics/findFragranceAllergens';
import { parseIngredientList } from '../../src/analysis/parser/parseIngredientList';
import { cosmeticData } from '../../src/data/cosmetics';
import { COSMETIC_CLASSES } from '../../src/types/cosmetic.type';

const { classRules, exceptions, fragranceAllergens } = cosmeticData;

function parseName(name: string) {
  return parseIngredientList(name, { kind: 'cosmetic' });
}

function findClasses(name: string) {
  return findCosmeticFlags(parseName(name)).map(flag => flag.class);
}

function isFragranceAllergen(name: string) {
  return findFragranceAllergens(parseName(name)).length > 0;
}

describe('bundled cosmetic data', () => {
  it.each(COSMETIC_CLASSES)('translates the description of %s', id => {
    const { name, explanation } = getCosmeticClassInfo(id);
    const texts = [name.en, name.es, explanation.en, explanation.es];

    expect(new Set(texts.filter(Boolean)).size).toBe(texts.length);
  });

  it.each(COSMETIC_CLASSES)('has no unreachable name in %s', id => {
    expect(
      classRules[id].names.filter(name => !findClasses(name).includes(id)),
    ).toEqual([]);
  });

  it('has no unreachable fragrance allergen', () => {
    const names = Object.entries(fragranceAllergens.aliasesByName).flat(2);

    expect(names.filter(isFragranceAllergen)).toEqual(names);
  });

  it('has no exception that a rule still matches', () => {
    expect(exceptions.names.flatMap(findClasses)).toEqual([]);
    expect(exceptions.names.filter(isFragranceAllergen)).toEqual([]);
  });
});
