import {
  DARK_PALETTE,
  DARK_SURFACE,
  LIGHT_PALETTE,
  type Palette,
} from '../../src/constants/colors';

function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel =
      parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      luminance +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(textColors: string[], fills: string[]) {
  return textColors.flatMap(text => fills.map(fill => [text, fill]));
}

function getTextPairs(palette: Palette) {
  const { textPrimary, textSecondary, actionColor, quality, tones } = palette;
  return [
    ...combineColors(
      [textPrimary, textSecondary, actionColor, ...Object.values(quality)],
      [palette.pageBackground, palette.cardBackground, palette.inputFill],
    ),
    ...combineColors([palette.actionTextColor], [actionColor, quality.red]),
    ...Object.values(tones).map(({ text, fill }) => [text, fill]),
  ];
}

test.each([
  ['the light palette', getTextPairs(LIGHT_PALETTE)],
  ['the dark palette', getTextPairs(DARK_PALETTE)],
  [
    'the score card',
    combineColors(Object.values(DARK_SURFACE.quality), [DARK_SURFACE.fill]),
  ],
  [
    'a tile',
    combineColors(
      [DARK_SURFACE.text, DARK_SURFACE.secondaryText, DARK_SURFACE.actionColor],
      [DARK_SURFACE.tileFill],
    ),
  ],
])('text on %s has a contrast of at least 4.5', (_description, pairs) => {
  expect(pairs.filter(pair => getContrast(pair) < 4.5)).toEqual([]);
});
