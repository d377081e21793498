import type { Photo } from '../../../src/types/device.type';
import { createCanvasContext } from './photos';

const WIDTH = 1200;
const HEIGHT = 1600;
const LINE_HEIGHT = 68;
const LABEL_MARGIN = 140;
const LABEL_PADDING = 56;

export const SAMPLE_LABELS = {
  food: [
    'Ingredients: wheat flour, sugar,',
    'palm oil, hazelnuts 8%, skimmed',
    'milk powder, egg, emulsifier (soy',
    'lecithin), flavouring, salt.',
    'May contain peanuts and sesame.',
  ],
  cosmetic: [
    'Ingredients: Aqua, Sodium Laureth',
    'Sulfate, Cocamidopropyl Betaine,',
    'Dimethicone, Parfum, Citric Acid,',
    'Methylparaben, Limonene.',
  ],
  blank: [],
} satisfies Record<string, string[]>;

/** Draws a package label with one line of text for each of `lines`. */
export function drawLabelPhoto(lines: readonly string[]): Photo {
  const context = createCanvasContext(WIDTH, HEIGHT, '#7d6a4c');
  const labelWidth = WIDTH - 2 * LABEL_MARGIN;
  const labelHeight = lines.length * LINE_HEIGHT + 2 * LABEL_PADDING;

  context.translate(LABEL_MARGIN, (HEIGHT - labelHeight) / 2);
  context.fillStyle = '#f6f2e7';
  context.roundRect(0, 0, labelWidth, labelHeight, 24);
  context.fill();

  context.fillStyle = '#1c1b18';
  context.font = '48px Arial, sans-serif';
  context.textBaseline = 'middle';
  lines.forEach((line, index) =>
    context.fillText(
      line,
      LABEL_PADDING,
      LABEL_PADDING + (index + 0.5) * LINE_HEIGHT,
      labelWidth - 2 * LABEL_PADDING,
    ),
  );

  const uri = context.canvas.toDataURL('image/jpeg');
  return { uri, width: WIDTH, height: HEIGHT };
}
