import { getNutrientLevel } from '../../src/analysis/nutrientLevel';

describe('getNutrientLevel', () => {
  it.each([
    ['sugars', 0, 'low'],
    ['sugars', 5, 'low'],
    ['sugars', 5.1, 'medium'],
    ['sugars', 22.5, 'medium'],
    ['sugars', 22.6, 'high'],
    ['saturatedFat', 1.5, 'low'],
    ['saturatedFat', 1.6, 'medium'],
    ['saturatedFat', 5, 'medium'],
    ['saturatedFat', 5.1, 'high'],
    ['salt', 0.3, 'low'],
    ['salt', 0.31, 'medium'],
    ['salt', 1.5, 'medium'],
    ['salt', 1.51, 'high'],
  ] as const)('rates %s at %d g as %s', (nutrient, value, expected) => {
    expect(getNutrientLevel(nutrient, value)).toBe(expected);
  });

  it('returns null for a nutrient without thresholds', () => {
    expect(getNutrientLevel('fat', 80)).toBeNull();
  });

  it('returns null for an unknown value', () => {
    expect(getNutrientLevel('salt', null)).toBeNull();
  });
});
