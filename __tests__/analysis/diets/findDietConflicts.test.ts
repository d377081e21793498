import { DIETS } from '../../../src/types/profile.type';
import { analyzeText } from '../../support/analyzeText';

function findConflicts(text: string) {
  const { diets } = analyzeText(text);
  return DIETS.filter(diet => diets[diet].state === 'conflict').sort();
}

describe('diet conflicts in the text', () => {
  it.each([
    [
      'Sugar, glucose syrup, gelatine, colour: carmine.',
      ['vegan', 'vegetarian'],
    ],
    ['Azúcar, cera de abejas, aroma.', ['vegan']],
    [
      "Sucre, colorant : E120, agent d'enrobage : gomme laque.",
      ['vegan', 'vegetarian'],
    ],
    ['Linsen, Speck, Zwiebeln, Hühnerbrühe.', ['vegan', 'vegetarian']],
    ['Nudeln (Hartweizengrieß, Hühnerei), Wasser.', ['vegan']],
    ['Farina di frumento, strutto, sale.', ['vegan', 'vegetarian']],
    ['Arroz, caldo de galinha, sal.', ['vegan', 'vegetarian']],
    ['Plant-based burger. Ingredients: pea protein, honey, whey.', ['vegan']],
    ['Vegetables, beef stock, anchovy paste.', ['vegan', 'vegetarian']],
    ['Sugar, shellac, beeswax.', ['vegan', 'vegetarian']],
    ['Garbanzos, chorizo, manteca de cerdo.', ['vegan', 'vegetarian']],
    ['Haricots, graisse de canard, lardons.', ['vegan', 'vegetarian']],
    ['Zucker, Speisegelatine, Bienenwachs.', ['vegan', 'vegetarian']],
    ['Zucchero, miele, colla di pesce.', ['vegan', 'vegetarian']],
    ['Feijão, toucinho, linguiça.', ['vegan', 'vegetarian']],
  ])('finds animal ingredients: %s', (text, expected) => {
    expect(findConflicts(text)).toEqual(expected);
  });

  it.each([
    ['Hearts of palm, water, salt.', []],
    ['Coconut palm sugar, cocoa, vitamin A palmitate.', []],
    ['Oli vegetali (girasole, palma), zucchero.', ['palm_free']],
    ['Zucchero, nocciole. Senza olio di palma.', []],
    ['Sugar, hazelnuts. Palm oil free.', []],
    ['Zucker, Haselnüsse. Ohne Palmöl.', []],
    ['Zucker, Haselnüsse. Palmölfrei.', []],
    ['Azúcar, avellanas. Sin aceite de palma.', []],
    ['Açúcar, azeite de dendê, sal.', ['palm_free']],
    ['Sucre, graisses végétales (palmiste, coprah).', ['palm_free']],
    ['Zucker, Palmkernfett.', ['palm_free']],
    ['Palm kernel oil, sugar.', ['palm_free']],
    ['Sustainable palm fat, sugar.', ['palm_free']],
    ['Oleína de palma, patata.', ['palm_free']],
    ['Palmitos, agua, sal.', []],
    ['Cœurs de palmier, eau, sel.', []],
    ['Pflanzliche Fette (Palm, Shea), Zucker.', ['palm_free']],
    ['Sugar, sunflower oil. No palm oil.', []],
    ['Açúcar, cacau. Sem óleo de palma.', []],
  ])('finds palm oil: %s', (text, expected) => {
    expect(findConflicts(text)).toEqual(expected);
  });

  it.each([
    ['Kidney beans, beefsteak tomatoes, honeydew melon, coconut meat.', []],
    ['Holunderblüten, Kokosblütenzucker, Blutorangen.', []],
    ['Riso, funghi porcini, cipolla.', []],
    ['Cocoa, sugar. May contain milk and fish.', []],
  ])('ignores plants with animal names, and traces: %s', (text, expected) => {
    expect(findConflicts(text)).toEqual(expected);
  });
});
