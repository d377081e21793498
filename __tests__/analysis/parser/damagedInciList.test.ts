import { analyzeText, readAlerts } from '../../support/analyzeText';

const COSMETIC = { kind: 'cosmetic' } as const;
const INTACT_LIST =
  'Aqua, Glycerin, Cetearyl Alcohol, Dimethicone, Carbomer, Phenoxyethanol, Parfum, Linalool';

describe('damaged INCI lists', () => {
  it.each(['PRUNUS (SWEETALMOND) OIL*', 'HAZLENUT OIL'])(
    'repairs the English common name in %s',
    ingredient => {
      const text = `${INTACT_LIST}, ${ingredient}, Citronellol, Geraniol`;

      expect(readAlerts(text, COSMETIC).contains).toEqual(['nuts']);
    },
  );

  it('does not recognise a list of cropped lines', () => {
    const text = `uorp tearet, rospe rkii, ${INTACT_LIST}, ygdal lcis, xyeth ocoph`;

    expect(analyzeText(text, COSMETIC).listStatus).toBe('unrecognised');
  });

  it.each([
    `${INTACT_LIST}, Hypericum Perforatum Extract, Vaccinium Myrtillus Extract`,
    `${INTACT_LIST}. Massage gently onto damp scalp twice weekly, then rinse thoroughly with lukewarm water.`,
  ])('recognises an intact list with unknown words: %s', text => {
    expect(analyzeText(text, COSMETIC).listStatus).toBe('recognised');
  });
});
