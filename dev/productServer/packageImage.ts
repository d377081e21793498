import { createHash } from 'node:crypto';
import { Resvg } from '@resvg/resvg-js';
import type { RequestHandler } from 'express';
import type { JsonObject } from '../readJsonLines';
import { BROKEN_IMAGE_URL } from '../samples/sampleOverrides';
import { getTags, type Catalog } from './catalog';
import { selectPackageShape } from './packageShapes';

const IMAGE_SIZES = [200, 400];
const HUES_BY_KEYWORD: [keywords: RegExp, hue: number][] = [
  [/cocoa|chocolate|coffee/, 18],
  [/tomato|ketchup|colas|meats|berr/, 2],
  [/peanut|biscuit|bread|cereals|noodle/, 32],
  [/mustard|butter|cheese|juice|honey/, 42],
  [/water|dairies|seafood/, 206],
  [/vegetable|fruit|tea/, 140],
];
const HUE_VARIATION = 12;
const CLOSURE_COLORS = ['#43302b', '#2f5d50', '#8c2f2b', '#2c4468', '#3b3f46'];
const FONT_FILE =
  require.resolve('@expo-google-fonts/literata/700Bold/Literata_700Bold.ttf');
const MAX_FONT_SIZE = 18;
const GLYPH_WIDTH_EM = 0.66;
/** Letters only, so that the match needs no XML escaping. */
const LABEL_WORD = /\p{Script=Latin}{4,14}/u;

/** `GET /images/{code}/{size}.png`: a drawing in place of the product's photo. */
export function createImageHandler({ databases }: Catalog): RequestHandler {
  return (request, response) => {
    const code = String(request.params.code);
    const size = Number(request.params.size);
    const record = databases.off.get(code) ?? databases.obf.get(code);
    if (
      !record ||
      record.image_url === BROKEN_IMAGE_URL ||
      !IMAGE_SIZES.includes(size)
    ) {
      return response.sendStatus(404);
    }
    const image = new Resvg(drawPackage(record, !databases.off.has(code)), {
      fitTo: { mode: 'width', value: size },
      font: { fontFiles: [FONT_FILE], loadSystemFonts: false },
    });
    return response
      .type('png')
      .set('Cache-Control', 'max-age=3600')
      .send(image.render().asPng());
  };
}

/** The barcode varies the hue within a category, and selects it for other products. */
function selectHue(productText: string, barcodeHash: number): number {
  const match = HUES_BY_KEYWORD.find(([keywords]) =>
    keywords.test(productText),
  );
  return match ? match[1] + (barcodeHash % HUE_VARIATION) : barcodeHash % 360;
}

function drawPackage(record: JsonObject, isCosmetic: boolean): string {
  const productText = [
    ...getTags(record, 'categories_tags'),
    record.product_name,
  ]
    .join(' ')
    .toLowerCase();
  const { body, closure, labelCenterY, labelWidth } = selectPackageShape(
    productText,
    isCosmetic,
  );
  const barcodeHash = createHash('sha256')
    .update(String(record.code))
    .digest()
    .readUInt16BE();
  const closureColor = CLOSURE_COLORS[barcodeHash % CLOSURE_COLORS.length];
  const hue = selectHue(productText, barcodeHash);
  // At equal saturation, green, blue and purple look brighter than red to yellow.
  const saturation = hue < 60 ? 62 : 38;
  const getColor = (lightness: number): string =>
    `hsl(${hue}, ${saturation}%, ${lightness}%)`;

  const word =
    LABEL_WORD.exec([record.product_name, record.brands].join(' '))?.[0] ?? '';
  const label = word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    labelWidth / (label.length * GLYPH_WIDTH_EM),
  );

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">
    <clipPath id="body"><path d="${body}"/></clipPath>
    <linearGradient id="shading">
      <stop offset="0" stop-color="white" stop-opacity="0"/>
      <stop offset="0.16" stop-color="white" stop-opacity="0.28"/>
      <stop offset="0.4" stop-color="white" stop-opacity="0"/>
      <stop offset="0.7" stop-opacity="0"/>
      <stop offset="1" stop-opacity="0.18"/>
    </linearGradient>
    <rect width="200" height="200" fill="${getColor(94)}"/>
    <circle cx="100" cy="102" r="82" fill="${getColor(88)}"/>
    <ellipse cx="100" cy="183" rx="${labelWidth * 0.74}" ry="5" opacity="0.14"/>
    <path d="${body}" fill="${getColor(isCosmetic ? 62 : 46)}"/>
    <g clip-path="url(#body)">
      <g transform="translate(100 ${labelCenterY})" fill="${getColor(26)}">
        <path d="M-70 -34Q0 -22 70 -34V26Q0 38 -70 26Z" fill="#fffaf0"/>
        <path d="M0 -23L4.5 -17L0 -11L-4.5 -17Z" fill="${getColor(50)}"/>
        <text y="${2 + fontSize / 3}" font-family="Literata" font-size="${fontSize}" text-anchor="middle">${label}</text>
        <rect x="-14" y="16" width="28" height="2.5" rx="1" opacity="0.3"/>
        <rect x="-8" y="21" width="16" height="2.5" rx="1" opacity="0.3"/>
      </g>
    </g>
    <path d="${body}" fill="url(#shading)"/>
    <path d="${closure}" fill="${closureColor}"/>
    <path d="${closure}" fill="url(#shading)"/>
  </svg>`;
}
