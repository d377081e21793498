import {
  getAdditive,
  isFlaggedRisk,
  mergeAdditiveCodes,
  parseAdditiveTag,
} from '../../src/analysis/additiveCatalog';

describe('parseAdditiveTag', () => {
  it.each([
    ['en:e322', 'E322'],
    ['en:e1422', 'E1422'],
    ['xx:e386', 'E386'],
    ['en:e150d', 'E150d'],
    ['en:e450i', 'E450'],
    ['en:e450viii', 'E450'],
    ['en:e450ix', 'E450'],
    ['en:e160aii', 'E160a'],
    ['E160a(ii)', 'E160a'],
    ['en:e161i', 'E161i'],
    ['en:e161j', 'E161j'],
    ['en:e14xx', 'E14xx'],
    ['en:e15x', 'E150'],
  ])('converts %s to %s', (tag, expected) => {
    expect(parseAdditiveTag(tag)).toBe(expected);
  });

  it.each(['', 'en:potassium-iodide', 'en:e12', 'en:e12345', 'constructor'])(
    'returns null for "%s"',
    tag => {
      expect(parseAdditiveTag(tag)).toBeNull();
    },
  );
});

describe('getAdditive', () => {
  it('returns the name, function and risk', () => {
    expect(getAdditive('E250')).toMatchObject({
      code: 'E250',
      name: { en: 'Sodium nitrite', es: 'Nitrito sódico' },
      functionName: { en: 'Preservative', es: 'Conservante' },
      risk: 'high',
    });
  });

  it('returns the finding behind the risk and its authority', () => {
    const { finding } = getAdditive('E621');

    expect(finding?.text.en).toContain('30 mg per kg');
    expect(finding?.authority.en).toContain('EFSA');
    expect(finding?.year).toBe(2017);
  });

  it("prefers an additive's own explanation", () => {
    expect(getAdditive('E330').explanation?.en).toContain('lemons');
  });

  it("falls back to the functional class's explanation", () => {
    expect(getAdditive('E938').explanation?.en).toContain('Packaging gases');
  });

  it('resolves a subtype to its parent', () => {
    expect(getAdditive('E450(i)')).toEqual(getAdditive('E450'));
  });

  it('rates lettered codes separately', () => {
    expect(getAdditive('E150a').risk).toBe('low');
    expect(getAdditive('E150d').risk).toBe('moderate');
  });

  it('gives no finding for a bundled additive that is not assessed', () => {
    expect(getAdditive('E1100')).toMatchObject({
      name: { en: 'Amylase' },
      risk: 'not_assessed',
      finding: null,
    });
  });

  it.each(['E9999', 'constructor'])(
    'returns the unknown code %s as not assessed',
    code => {
      expect(getAdditive(code)).toEqual({
        code,
        name: null,
        functionName: null,
        explanation: null,
        risk: 'not_assessed',
        finding: null,
      });
    },
  );
});

describe('mergeAdditiveCodes', () => {
  it('removes duplicates and keeps the order of first occurrence', () => {
    expect(mergeAdditiveCodes(['E500', 'E322', 'E500'])).toEqual([
      'E500',
      'E322',
    ]);
  });

  it('counts a subtype and its parent once', () => {
    expect(mergeAdditiveCodes(['E450i', 'E450'])).toEqual(['E450']);
  });

  it.each([
    ['E150', 'E150d'],
    ['E14xx', 'E1422'],
    ['E924', 'E924a'],
  ])('removes the general code %s when %s is present', (general, member) => {
    expect(mergeAdditiveCodes([general, member])).toEqual([member]);
  });

  it.each([
    ['E150', 'E160a'],
    ['E150c', 'E150d'],
    ['E407', 'E407a'],
    ['E14xx', 'E1400'],
    ['E330', 'E9999'],
  ])('keeps the distinct additives %s and %s', (first, second) => {
    expect(mergeAdditiveCodes([first, second])).toEqual([first, second]);
  });
});

describe('isFlaggedRisk', () => {
  it('accepts only moderate and high', () => {
    const risks = ['none', 'low', 'moderate', 'high', 'not_assessed'] as const;

    expect(risks.filter(isFlaggedRisk)).toEqual(['moderate', 'high']);
  });
});
