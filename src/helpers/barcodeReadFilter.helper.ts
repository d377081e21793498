import type { BarcodeRead } from '../types/device.type';
import type { Barcode } from '../types/lookup.type';
import { parseBarcodeRead } from './barcode.helper';

const REQUIRED_READ_COUNT = 2;
/** A code without a read for this long has left the view. Allows for the camera's start-up. */
export const OUT_OF_VIEW_TIMEOUT_MS = 2500;

export interface BarcodeReadFilter {
  /** Returns a code once, on its second read, for as long as it stays in view. */
  acceptRead(read: BarcodeRead): Barcode | null;
  /** Call when the camera becomes active again, so that the pause does not count as absence. */
  resume(): void;
}

interface TrackedCode {
  readCount: number;
  expiresAt: number;
  isReadSinceResume: boolean;
}

export function createBarcodeReadFilter(): BarcodeReadFilter {
  const trackedCodes = new Map<string, TrackedCode>();

  function acceptRead(read: BarcodeRead): Barcode | null {
    const barcode = parseBarcodeRead(read);
    if (!barcode) return null;

    const now = Date.now();
    trackedCodes.forEach(({ expiresAt }, code) => {
      if (expiresAt <= now) trackedCodes.delete(code);
    });
    const readCount = (trackedCodes.get(barcode.code)?.readCount ?? 0) + 1;
    trackedCodes.set(barcode.code, {
      readCount,
      expiresAt: now + OUT_OF_VIEW_TIMEOUT_MS,
      isReadSinceResume: true,
    });
    return readCount === REQUIRED_READ_COUNT ? barcode : null;
  }

  function resume(): void {
    const now = Date.now();
    for (const trackedCode of trackedCodes.values()) {
      if (trackedCode.isReadSinceResume || trackedCode.expiresAt > now) {
        trackedCode.expiresAt = now + OUT_OF_VIEW_TIMEOUT_MS;
        trackedCode.isReadSinceResume = false;
      }
    }
  }

  return { acceptRead, resume };
}
