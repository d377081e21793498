import { getAdditive } from '../../src/analysis/additiveCatalog';
import { NOVA_MARKERS } from '../../src/analysis/nova/novaMarkers';
import { tokenize } from '../../src/analysis/parser/tokenize';
import { splitTermLines } from '../../src/analysis/terms/termIndex';
import { parsePattern } from '../../src/analysis/terms/termTrie';
import { LANGUAGE_TERMS } from '../../src/data/terms';
import { ALLERGENS } from '../../src/types/profile.type';
import type { TermCategory } from '../../src/types/term.type';

const SYMBOLS = ['*', '(', ')', '@alert', '@numeral', '@unknown'];
const CLASS_KEYS = LANGUAGE_TERMS.flatMap(({ wordClasses }) =>
  Object.keys(wordClasses).map(name => `@${name}`),
);
const MARKER_IDS = Object.keys(NOVA_MARKERS);
const VALUES: Partial<Record<TermCategory, readonly string[]>> = {
  allergen: ALLERGENS,
  typicalAllergen: ALLERGENS,
  possibleAllergen: ALLERGENS,
  derivative: [...ALLERGENS, 'flavouring'],
  origin: ['meat', 'animal', 'uncertain', 'palm'],
  novaMarker: MARKER_IDS,
  additiveClass: [...MARKER_IDS, 'nutrient', 'other'],
  statement: [
    'heading',
    'contains',
    'precaution',
    'precautionAfter',
    'disclaimer',
    'negationBefore',
    'negationAfter',
    'suitability',
  ],
};

function isValidValue(category: string, value: string) {
  return (
    VALUES[category as TermCategory]?.includes(value) ??
    getAdditive(value).name !== null
  );
}

describe.each(LANGUAGE_TERMS)('term file $code', language => {
  const tables = [
    ...Object.entries(language.terms),
    ...Object.entries(language.exceptions),
  ];
  const patterns = tables.flatMap(([, table]) =>
    Object.values(table).flatMap(splitTermLines),
  );

  it('has only values that the rules know', () => {
    const invalidValues = tables.flatMap(([category, table]) =>
      Object.keys(table).filter(value => !isValidValue(category, value)),
    );

    expect(invalidValues).toEqual([]);
  });

  it('has only defined classes, and words that are one token', () => {
    const keys = patterns
      .flatMap(parsePattern)
      .flatMap(element => element.alternatives)
      .concat(Object.values(language.wordClasses).flatMap(splitTermLines));

    expect(
      keys.filter(
        key =>
          !SYMBOLS.includes(key) &&
          !CLASS_KEYS.includes(key) &&
          tokenize(key)[0]?.word !== key,
      ),
    ).toEqual([]);
  });

  it('has a term for each homograph', () => {
    expect(patterns).toEqual(
      expect.arrayContaining(splitTermLines(language.homographs)),
    );
  });
});

describe('NOVA markers', () => {
  it('has no comma in a name, because reasons are joined with commas', () => {
    const names = Object.values(NOVA_MARKERS).flatMap(({ name }) =>
      Object.values(name),
    );

    expect(names.filter(name => name.includes(','))).toEqual([]);
  });
});
