import fc from 'fast-check';
import { evaluateProduct } from '../../src/analysis/evaluateProduct';
import { foldText } from '../../src/helpers/text.helper';
import { ALLERGENS, DIETS } from '../../src/types/profile.type';
import { analyzeText, readAlerts } from '../support/analyzeText';
import { buildMember } from '../support/buildMember';
import { buildProduct } from '../support/buildProduct';

fc.configureGlobal({ seed: 20270108, numRuns: 300 });

const ingredient = fc.constantFrom(
  'wheat flour',
  'cocoa butter',
  'lactose-free milk',
  'colour (E150d)',
  'sea salt 1.5%',
  'azúcar',
  'leche de coco',
  'maní tostado',
  'crème fraîche',
  "jaune d'œuf",
  'farine de blé noir',
  'Süßmolkenpulver',
  'Haselnüsse',
  'olio di palma',
  'amêndoas',
  'lécithine de soja',
);
const statement = fc.constantFrom(
  '',
  'May contain sesame and mustard.',
  'Sin gluten.',
  'Peut contenir du céleri.',
  'Enthält Sulfite.',
);
const label = fc
  .tuple(fc.array(ingredient, { minLength: 1, maxLength: 8 }), statement)
  .map(([ingredients, sentence]) => `${ingredients.join(', ')}. ${sentence}`);
const fragment = fc.oneof(
  ingredient,
  statement,
  fc.constantFrom(
    '(',
    ')',
    ', ',
    ': ',
    '-\n',
    ' ',
    'E',
    '330',
    '&amp;',
    '&#99999999;',
    '<b>',
    'free',
    'sans',
    'constructor',
    'İ',
  ),
  fc.string({ unit: 'binary', maxLength: 6 }),
);
const noise = fc
  .array(fragment, { maxLength: 30 })
  .map(fragments => fragments.join(''));

function summarizeText(text: string) {
  const { listStatus, nova, additives, diets } = analyzeText(text);
  return {
    listStatus,
    nova,
    additives,
    alerts: readAlerts(text),
    diets: DIETS.map(diet => diets[diet].state),
  };
}

describe('any text', () => {
  it('is evaluated without an error, and every span lies inside the displayed text', () => {
    fc.assert(
      fc.property(noise, noise, fragment, (ingredientsText, name, term) => {
        const member = buildMember({
          allergens: [...ALLERGENS],
          diets: [...DIETS],
          avoidTerms: [term],
        });
        const product = buildProduct({
          ingredientsText,
          name,
          allergenTags: [term],
        });
        const evaluation = evaluateProduct(product, [member], {
          hasPersonalAlerts: true,
        });
        const spans = evaluation.conflicts.flatMap(({ evidence }) =>
          evidence.flatMap(({ span }) => span ?? []),
        );
        const textLength = evaluation.ingredientsText?.length ?? 0;

        expect(
          spans.filter(
            ({ start, end }) => start < 0 || start >= end || end > textLength,
          ),
        ).toEqual([]);
      }),
    );
  });

  it('never removes the alert of a database tag', () => {
    fc.assert(
      fc.property(noise, text => {
        expect(
          readAlerts(text, { allergenTags: ['en:gluten'] }).contains,
        ).toContain('gluten');
      }),
    );
  });
});

describe('a label', () => {
  it.each<[string, (text: string) => string]>([
    ['in upper case', text => text.toUpperCase()],
    ['without accents', foldText],
    ['with decomposed accents', text => text.normalize('NFD')],
    ['with extra spaces', text => text.replace(/[ ,()]/g, ' $& \u00a0')],
    ['without spaces after commas', text => text.replaceAll(', ', ',')],
    [
      'with a line break after each comma',
      text => text.replaceAll(', ', ',\r\n'),
    ],
  ])('gives the same result %s', (_description, transform) => {
    fc.assert(
      fc.property(label, text => {
        expect(summarizeText(transform(text))).toEqual(summarizeText(text));
      }),
    );
  });

  it('keeps its allergens when an ingredient is added', () => {
    fc.assert(
      fc.property(ingredient, label, (added, text) => {
        expect(readAlerts(`${added}, ${text}`).contains).toEqual(
          expect.arrayContaining(readAlerts(text).contains),
        );
      }),
    );
  });
});
