import { expandUpcE } from '../../src/helpers/gtin.helper';
import type { BarcodeFormat, BarcodeRead } from '../../src/types/device.type';

const FORMATS_BY_LENGTH: Record<number, BarcodeFormat> = {
  8: 'ean-8',
  12: 'upc-a',
  13: 'ean-13',
};

/** Gives a plain `code` the symbology in which a package prints it. */
export function createBarcodeRead(code: string | BarcodeRead): BarcodeRead {
  if (typeof code !== 'string') return code;
  if (/^0\d{7}$/.test(code) && expandUpcE(code))
    return { value: code, format: 'upc-e' };
  return { value: code, format: FORMATS_BY_LENGTH[code.length] ?? 'qr-code' };
}
