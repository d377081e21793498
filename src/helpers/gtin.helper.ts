/** Checks the last digit of an EAN-8, UPC-A, EAN-13 or GTIN-14 code. */
export function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1),
      0,
    );
  return weightedSum % 10 === 0;
}

/** Pads the significant digits to 8 or 13, as the product databases do. */
export function normalizeGtin(digits: string): string {
  const significantDigits = digits.replace(/^0+/, '');
  const length = significantDigits.length <= 8 ? 8 : 13;
  return significantDigits.padStart(length, '0');
}

/** Returns the UPC-A form of `digits`, or `null` when they are not a valid UPC-E code. */
export function expandUpcE(digits: string): string | null {
  if (!/^[01]\d{7}$/.test(digits)) return null;
  const upcA = restoreOmittedZeros(digits) + digits.charAt(7);
  return hasValidCheckDigit(upcA) ? upcA : null;
}

/** The seventh digit of a UPC-E code gives the position of the omitted zeros. */
function restoreOmittedZeros(upcE: string): string {
  const mode = Number(upcE.charAt(6));
  if (mode <= 2) return `${upcE.slice(0, 3)}${mode}0000${upcE.slice(3, 6)}`;
  if (mode === 3) return `${upcE.slice(0, 4)}00000${upcE.slice(4, 6)}`;
  if (mode === 4) return `${upcE.slice(0, 5)}00000${upcE.slice(5, 6)}`;
  return `${upcE.slice(0, 6)}0000${mode}`;
}

/** Returns the UPC-E form of a normalised `code`, or `null` when it has none. */
export function compressToUpcE(code: string): string | null {
  if (!/^0\d{12}$/.test(code)) return null;
  const upcA = code.slice(1);
  const candidates = [
    `${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA.charAt(3)}`,
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA.charAt(10)}4`,
    `${upcA.slice(0, 6)}${upcA.charAt(10)}`,
  ].map(body => body + upcA.charAt(11));
  return candidates.find(upcE => expandUpcE(upcE) === upcA) ?? null;
}
