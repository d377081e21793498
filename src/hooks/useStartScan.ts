import { usePaywall } from '../context/PaywallContext';
import { useServices } from '../context/ServicesContext';
import type { Barcode } from '../types/lookup.type';
import type { ScanRequest } from '../types/scan.type';

/** Returns a function that passes a scan to `onScan`, after an upgrade if the daily limit is reached. */
export function useStartScan(
  onScan: (scan: ScanRequest) => void,
): (barcode: Barcode, scannedAt?: string) => void {
  const { quota } = useServices();
  const { openPaywall } = usePaywall();

  return (barcode, scannedAt = new Date().toISOString()) => {
    const continueScan = () => onScan({ barcode, scannedAt });
    if (quota.remainingScanCount.getValue() > 0) continueScan();
    else openPaywall({ feature: 'scans', onUpgraded: continueScan });
  };
}
