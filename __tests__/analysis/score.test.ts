import { getAdditive } from '../../src/analysis/additiveCatalog';
import {
  calculateScore,
  getLight,
  getScoreParts,
} from '../../src/analysis/score';

const UNKNOWN = { nova: null, nutriscore: null, additives: null };

function getAdditivePoints(...codes: string[]) {
  return getScoreParts({ ...UNKNOWN, additives: codes.map(getAdditive) })
    .additives;
}

describe('getScoreParts', () => {
  it.each([
    [1, 50],
    [2, 40],
    [3, 25],
    [4, 5],
  ] as const)('gives NOVA %i %i points', (nova, expected) => {
    expect(getScoreParts({ ...UNKNOWN, nova }).nova).toBe(expected);
  });

  it.each([
    ['a', 30],
    ['b', 24],
    ['c', 16],
    ['d', 8],
    ['e', 0],
  ] as const)('gives Nutri-Score %s %i points', (nutriscore, expected) => {
    expect(getScoreParts({ ...UNKNOWN, nutriscore }).nutriscore).toBe(expected);
  });

  it('gives an additive-free product 20 points', () => {
    expect(getAdditivePoints()).toBe(20);
  });

  it('subtracts 6 for a high-risk additive and 3 for a moderate one', () => {
    expect(getAdditivePoints('E250')).toBe(14);
    expect(getAdditivePoints('E250', 'E450')).toBe(11);
  });

  it('subtracts nothing for the other risk levels', () => {
    expect(getAdditivePoints('E330', 'E202', 'E1100', 'E9999')).toBe(20);
  });

  it('clamps the additive part at 0', () => {
    expect(getAdditivePoints('E102', 'E110', 'E129', 'E171')).toBe(0);
  });

  it('keeps unknown inputs unknown', () => {
    expect(getScoreParts(UNKNOWN)).toEqual(UNKNOWN);
  });
});

describe('calculateScore', () => {
  it('scores Nutella 25', () => {
    const parts = getScoreParts({
      nova: 4,
      nutriscore: 'e',
      additives: [getAdditive('E322')],
    });

    expect(calculateScore(parts)).toBe(25);
  });

  it.each([
    [{ nova: null, nutriscore: 24, additives: 17 }, 82],
    [{ nova: 5, nutriscore: null, additives: 20 }, 36],
    [{ nova: 25, nutriscore: 16, additives: null }, 51],
    [{ nova: 50, nutriscore: 30, additives: null }, 100],
  ])('rescales %j to %i', (parts, expected) => {
    expect(calculateScore(parts)).toBe(expected);
  });

  it('counts a part with 0 points as known', () => {
    expect(calculateScore({ nova: null, nutriscore: 0, additives: 0 })).toBe(0);
  });

  it('returns null when only one part is known', () => {
    expect(calculateScore({ ...UNKNOWN, nova: 50 })).toBeNull();
  });
});

describe('getLight', () => {
  it.each([
    [1, 0, 'green'],
    [2, 0, 'green'],
    [3, 100, 'orange'],
    [4, 100, 'red'],
  ] as const)('prefers NOVA %i to a score of %i', (nova, score, expected) => {
    expect(getLight(nova, score)).toBe(expected);
  });

  it.each([
    [70, 'green'],
    [69, 'orange'],
    [40, 'orange'],
    [39, 'red'],
    [0, 'red'],
  ])('maps a score of %i to %s without NOVA', (score, expected) => {
    expect(getLight(null, score)).toBe(expected);
  });

  it('is grey without NOVA or a score', () => {
    expect(getLight(null, null)).toBe('grey');
  });
});
