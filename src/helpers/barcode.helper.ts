import type { BarcodeRead } from '../types/device.type';
import type { Barcode } from '../types/lookup.type';
import { expandUpcE, hasValidCheckDigit, normalizeGtin } from './gtin.helper';

export type TypedBarcodeError = 'characters' | 'length' | 'check_digit';

const TYPED_LENGTHS = [8, 12, 13];
/** Whitespace, hyphens, dashes and the invisible marks that pasted text can contain. */
const SEPARATORS = /[\s\u00ad\u200b-\u2015\u202a-\u202e\u2212-]/g;
const GTIN = /^(?:\d{8}|\d{12,14})$/;
const STORE_INTERNAL_CODE = /^(?:02|2\d)\d{11}$/;

const DIGITAL_LINK = /^https?:\/\/[^?#]+?\/(?:01|gtin)\/(\d+)(?:[/?#]|$)/i;
const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z]\d/;
const GROUP_SEPARATOR = '\u001d';
/** Application identifier 01. Dates (11 to 17) can precede it without a separator. */
const GTIN_ELEMENT = /^(?:\(?1[1-7]\)?\d{6})*\(?01\)?(\d{14})/;

export function parseTypedBarcode(
  text: string,
): { barcode: Barcode } | { error: TypedBarcodeError } {
  const digits = text.normalize('NFKC').replace(SEPARATORS, '');
  if (/\D/.test(digits)) return { error: 'characters' };
  if (!TYPED_LENGTHS.includes(digits.length)) return { error: 'length' };
  const upcE = digits.startsWith('0') ? parseUpcE(digits) : null;
  const barcode = upcE ?? parseGtin(digits);
  return barcode ? { barcode } : { error: 'check_digit' };
}

/** Returns `null` for a misread and for a 2D code that identifies no product. */
export function parseBarcodeRead({
  value,
  format,
}: BarcodeRead): Barcode | null {
  switch (format) {
    case 'qr-code':
    case 'data-matrix':
      return parseGs1Payload(value);
    case 'upc-e':
      return value.length === 8 ? parseUpcE(value) : parseGtin(value);
    default:
      return parseGtin(value);
  }
}

/** Whether the normalised `code` means different products in different shops. */
export function isStoreInternalCode(code: string): boolean {
  return STORE_INTERNAL_CODE.test(code);
}

function parseGtin(digits: string): Barcode | null {
  const isValid = GTIN.test(digits) && hasValidCheckDigit(digits);
  return isValid ? { code: normalizeGtin(digits) } : null;
}

function parseUpcE(digits: string): Barcode | null {
  const upcA = expandUpcE(digits);
  return upcA ? { code: normalizeGtin(upcA), fallbackCode: digits } : null;
}

/** Reads the GTIN of a GS1 Digital Link or a GS1 element string. */
function parseGs1Payload(payload: string): Barcode | null {
  const text = payload.trim().replace(SYMBOLOGY_IDENTIFIER, '');
  const gtin =
    DIGITAL_LINK.exec(text)?.[1] ??
    text
      .split(GROUP_SEPARATOR)
      .map(segment => GTIN_ELEMENT.exec(segment)?.[1])
      .find(Boolean);
  return gtin ? parseGtin(gtin) : null;
}
