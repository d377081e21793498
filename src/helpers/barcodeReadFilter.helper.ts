import type { BarcodeRead } from '../types/device.type';
import type { Barcode } from '../types/lookup.type';
import { parseBarcodeRead } from './barcode.helper';

const REQUIRED_READ_COUNT = 2;
/** A code without a read for this long has left the view. Allows for the camera's start-up. */
export const OUT_OF_VIEW_TIMEOUT_MS = 2500;
/** Covers the time until the camera stops, in which a neighbouring code would replace the accepted one. */
const COOLDOWN_MS = 1000;

export interface BarcodeReadFilter {
  /** Returns a code once, on its second read, for as long as it stays in view. */
  acceptRead(read: BarcodeRead): Barcode | null;
  /** Call when the camera becomes active again, so that the pause does not count as absence. */
  resumeTracking(): void;
}

interface TrackedCode {
  readCount: number;
  expiresAt: number;
  isReadSinceResume: boolean;
}

export function createBarcodeReadFilter(): BarcodeReadFilter {
  const trackedCodes = new Map<string, TrackedCode>();
  let cooldownEndsAt = 0;

  function acceptRead(read: BarcodeRead): Barcode | null {
    const barcode = parseBarcodeRead(read);
    const now = Date.now();
    if (!barcode || now < cooldownEndsAt) return null;

    trackedCodes.forEach(({ expiresAt }, code) => {
      if (expiresAt <= now) trackedCodes.delete(code);
    });
    const readCount = (trackedCodes.get(barcode.code)?.readCount ?? 0) + 1;
    trackedCodes.set(barcode.code, {
      readCount,
      expiresAt: now + OUT_OF_VIEW_TIMEOUT_MS,
      isReadSinceResume: true,
    });
    if (readCount !== REQUIRED_READ_COUNT) return null;
    cooldownEndsAt = now + COOLDOWN_MS;
    return barcode;
  }

  function resumeTracking(): void {
    const now = Date.now();
    cooldownEndsAt = 0;
    for (const trackedCode of trackedCodes.values()) {
      if (trackedCode.isReadSinceResume || trackedCode.expiresAt > now) {
        trackedCode.expiresAt = now + OUT_OF_VIEW_TIMEOUT_MS;
        trackedCode.isReadSinceResume = false;
      }
    }
  }

  return { acceptRead, resumeTracking };
}
