import { analyzeText } from '../../support/analyzeText';

function findClasses(text: string) {
  return analyzeText(text, { kind: 'cosmetic' })
    .cosmeticFlags.map(flag => flag.class)
    .sort();
}

describe('free-from claims on cosmetics', () => {
  it.each([
    'SLS & paraben free',
    'SLS/SLES free',
    'Free from parabens, SLS and formaldehyde',
    'Sin triclosán.',
    'Frei von Silikonen, Mikroplastik und Triclosan.',
  ])('flags nothing in %s after a list', claim => {
    expect(findClasses(`Aqua, Glycerin, Parfum. ${claim}`)).toEqual([]);
  });

  it.each([
    'SLS & paraben free',
    'SLS/SLES free',
    'Free from parabens, SLS and formaldehyde',
  ])('flags nothing in %s alone', claim => {
    expect(findClasses(claim)).toEqual([]);
  });

  it.each([
    ['Aqua, Methylparaben, Alcohol free', ['endocrine_disruptors', 'parabens']],
    ['Aqua, Dimethicone, paraben and alcohol free', ['silicones']],
  ])('keeps the ingredients before a trailing claim: %s', (text, expected) => {
    expect(findClasses(text)).toEqual(expected);
  });
});
