import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import type { RequestHandler } from 'express';
import type { JsonObject } from '../readJsonLines';
import { BROKEN_IMAGE_URL } from '../samples/sampleOverrides';
import { getTags, type Catalog } from './catalog';
import { selectPackageShape } from './packageShapes';

const IMAGE_SIZES = [200, 400];
const HUES = [4, 18, 32, 44, 96, 150, 178, 204, 222, 268, 338];
const FONT_FILE = join(__dirname, '../../assets/fonts/Literata-Bold.ttf');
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

/** The categories and name select the shape, and the barcode selects the colour. */
function drawPackage(record: JsonObject, isCosmetic: boolean): string {
  const { body, closure, labelCenterY, labelWidth } = selectPackageShape(
    [...getTags(record, 'categories_tags'), record.product_name].join(' '),
    isCosmetic,
  );
  const hash = createHash('sha256').update(String(record.code)).digest();
  const hue = HUES[hash.readUInt8() % HUES.length];
  const getColor = (lightness: number): string =>
    `hsl(${hue}, ${isCosmetic ? 42 : 62}%, ${lightness}%)`;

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
    <path d="${body}" fill="${getColor(isCosmetic ? 64 : 50)}"/>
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
    <path d="${closure}" fill="${getColor(28)}"/>
    <path d="${closure}" fill="url(#shading)"/>
  </svg>`;
}
