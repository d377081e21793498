import {
  isStoreInternalCode,
  parseBarcodeRead,
  parseTypedBarcode,
} from '../../src/helpers/barcode.helper';
import { compressToUpcE, expandUpcE } from '../../src/helpers/gtin.helper';

describe('parseTypedBarcode', () => {
  it.each([
    ['EAN-13', '3017620422003', '3017620422003'],
    ['EAN-8', '96385074', '96385074'],
    ['EAN-8 that starts with 0', '00614139', '00614139'],
    ['zero-padded EAN-8', '0000096385074', '96385074'],
    ['UPC-A', '012345678905', '0012345678905'],
    ['13-digit UPC-A', '0012345678905', '0012345678905'],
    ['spaces and hyphens', ' 3 017620-422003\n', '3017620422003'],
    ['pasted separators', '\u202a3\u00a0017620–422003\u200b', '3017620422003'],
    ['full-width digits', '９６３８５０７４', '96385074'],
  ])('accepts %s', (_, text, code) => {
    expect(parseTypedBarcode(text)).toEqual({ barcode: { code } });
  });

  it('expands UPC-E and keeps the printed digits', () => {
    expect(parseTypedBarcode('01234531')).toEqual({
      barcode: { code: '0012300000451', fallbackCode: '01234531' },
    });
  });

  it.each([
    ['', 'length'],
    ['30176204220', 'length'],
    ['03017620422003', 'length'],
    ['3017620422004', 'check_digit'],
    ['01234530', 'check_digit'],
    ['3O17620422003', 'characters'],
    ['3.01762E+12', 'characters'],
  ])('rejects %j with the error %s', (text, error) => {
    expect(parseTypedBarcode(text)).toEqual({ error });
  });
});

describe('parseBarcodeRead', () => {
  it.each([
    ['upc-a', '012300000451'],
    ['ean-13', '0012300000451'],
    ['upc-e', '01234531'],
    ['upc-e', '012300000451'],
  ] as const)('gives one key for %s %s', (format, value) => {
    expect(parseBarcodeRead({ format, value })?.code).toBe('0012300000451');
  });

  it('does not expand an EAN-8 symbol whose digits are also valid UPC-E', () => {
    expect(parseBarcodeRead({ format: 'ean-8', value: '01234565' })).toEqual({
      code: '01234565',
    });
  });

  it('ignores a read with a wrong check digit', () => {
    expect(
      parseBarcodeRead({ format: 'ean-13', value: '3017620422004' }),
    ).toBeNull();
  });

  it.each([
    ['qr-code', 'https://example.com/01/03017620422003'],
    ['qr-code', 'https://example.com/shop/01/3017620422003/10/A1?17=271231'],
    ['qr-code', 'HTTPS://EXAMPLE.COM/01/03017620422003'],
    ['data-matrix', '010301762042200317271231'],
    ['data-matrix', '\u001d010301762042200310LOT'],
    ['data-matrix', ']d2172712310103017620422003'],
    ['data-matrix', '10LOT\u001d0103017620422003'],
    ['data-matrix', '(01)03017620422003(10)LOT'],
  ] as const)('reads the GTIN of %s %j', (format, value) => {
    expect(parseBarcodeRead({ format, value })).toEqual({
      code: '3017620422003',
    });
  });

  it.each([
    'https://example.com/menu',
    'https://example.com/?next=/01/03017620422003',
    'https://example.com/01/03017620422004',
    'WIFI:S:Shop;P:3017620422003;;',
    '3017620422003',
  ])('ignores the QR code %s', value => {
    expect(parseBarcodeRead({ format: 'qr-code', value })).toBeNull();
  });
});

it.each([
  ['01234505', '012000003455'],
  ['01234523', '012200003453'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('converts between UPC-E %s and UPC-A %s', (upcE, upcA) => {
  expect(expandUpcE(upcE)).toBe(upcA);
  expect(compressToUpcE(`0${upcA}`)).toBe(upcE);
});

it.each([
  ['0202075011817', true],
  ['2000000000005', true],
  ['2900000000018', true],
  ['20724696', false],
  ['0020201115273', false],
  ['3017620422003', false],
])('classifies %s as store-internal: %s', (code, expected) => {
  expect(isStoreInternalCode(code)).toBe(expected);
});
