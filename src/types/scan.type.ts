import type { Barcode, LookupResult } from './lookup.type';

/** One act of scanning. Looking it up again, as a retry does, counts it only once. */
export interface ScanRequest {
  barcode: Barcode;
  scannedAt: string;
}

export interface PendingScan extends ScanRequest {
  /** `not_found` stays listed until the user removes it, so no scan disappears unexplained. */
  status: 'waiting' | 'not_found';
}

export type ScanResult = LookupResult | { status: 'limit_reached' };

export interface ScanCounter {
  /** YYYY-MM-DD in the phone's time zone. */
  dateLocal: string;
  count: number;
}
