import { summarizeProduct } from '../analysis/summarizeProduct';
import { applyLabelResult } from '../helpers/labelResult.helper';
import type { Barcode, LookupResult } from '../types/lookup.type';
import type { Product } from '../types/product.type';
import type { ScanRequest, ScanResult } from '../types/scan.type';
import type {
  CollectionService,
  HistoryService,
  LabelResultService,
} from '../types/userData.type';
import type { PendingScanService } from './pendingScans.service';
import type { ProductService } from './product.service';
import type { ScanQuotaService } from './scanQuota.service';

/** Every product that this service returns has the user's label result applied. */
export interface ScanService {
  /**
   * Looks the code up within the daily limit. A found product is counted and added to
   * the history; a failed lookup becomes a pending scan.
   */
  scanProduct(scan: ScanRequest, signal?: AbortSignal): Promise<ScanResult>;
  /** Looks the code up without counting it or adding it to the history. */
  openProduct(barcode: Barcode, signal?: AbortSignal): Promise<LookupResult>;
  /** Reads what is on the phone, with no request. */
  getStoredProduct(code: string): Promise<Product | null>;
}

interface Dependencies {
  products: ProductService;
  quota: ScanQuotaService;
  pendingScans: PendingScanService;
  history: HistoryService;
  collections: CollectionService;
  labelResults: LabelResultService;
  /** A failed write is reported here and never withholds a verdict. */
  onWriteFailure(): void;
}

function getScanId({ barcode, scannedAt }: ScanRequest): string {
  return `${barcode.code}/${scannedAt}`;
}

export function createScanService({
  products,
  quota,
  pendingScans,
  history,
  collections,
  labelResults,
  onWriteFailure,
}: Dependencies): ScanService {
  // A scan whose write failed is counted but not saved, so a later lookup saves it.
  const countedScanIds = new Set<string>();
  const savedScanIds = new Set<string>();

  async function countScanOnce(scanId: string): Promise<void> {
    if (countedScanIds.has(scanId)) return;
    countedScanIds.add(scanId);
    await quota.countScan();
  }

  async function findProduct(
    barcode: Barcode,
    signal?: AbortSignal,
  ): Promise<LookupResult> {
    const [lookup, labelResult] = await Promise.all([
      products.lookupProduct(barcode, signal),
      labelResults.getResult(barcode.code),
    ]);
    const isFound = lookup.status === 'found';
    const product = applyLabelResult(
      isFound ? lookup.product : null,
      labelResult,
    );
    const hasRefreshFailed = isFound
      ? lookup.hasRefreshFailed
      : lookup.status === 'failed';
    return product ? { status: 'found', product, hasRefreshFailed } : lookup;
  }

  async function recordFoundScan(
    scan: ScanRequest,
    product: Product,
  ): Promise<void> {
    const { barcode, scannedAt } = scan;
    await Promise.all([
      countScanOnce(getScanId(scan)),
      history.saveEntry({
        barcode: barcode.code,
        scannedAt,
        product: summarizeProduct(product),
      }),
    ]);
    savedScanIds.add(getScanId(scan));
    await pendingScans.removeScan(barcode.code);
  }

  async function recordScan(
    scan: ScanRequest,
    result: LookupResult,
  ): Promise<void> {
    if (result.status === 'found') {
      await recordFoundScan(scan, result.product);
    } else if (result.status === 'failed') {
      await pendingScans.saveScan({ ...scan, status: 'waiting' });
    } else if (pendingScans.findScan(scan.barcode.code)) {
      await pendingScans.saveScan({ ...scan, status: 'not_found' });
    }
  }

  async function updateSummaries(product: Product): Promise<void> {
    const summary = summarizeProduct(product);
    await history.updateSummary(product.barcode, summary);
    await collections.updateSummary(product.barcode, summary);
  }

  async function openProduct(
    barcode: Barcode,
    signal?: AbortSignal,
  ): Promise<LookupResult> {
    const result = await findProduct(barcode, signal);
    if (result.status === 'found')
      updateSummaries(result.product).catch(onWriteFailure);
    return result;
  }

  return {
    openProduct,
    async scanProduct(scan, signal) {
      const scanId = getScanId(scan);
      if (savedScanIds.has(scanId)) return openProduct(scan.barcode, signal);
      if (
        !countedScanIds.has(scanId) &&
        quota.remainingScanCount.getValue() === 0
      )
        return { status: 'limit_reached' };
      const result = await findProduct(scan.barcode, signal);
      // A label result is displayed during the lookup, so the user has seen it even after an abort.
      const isLabelResult =
        result.status === 'found' && result.product.source === 'ai_label';
      if (signal?.aborted && !isLabelResult) return result;
      // A retry and the pending-scan resolver can look up one scan concurrently.
      if (!savedScanIds.has(scanId))
        await recordScan(scan, result).catch(onWriteFailure);
      return result;
    },
    async getStoredProduct(code) {
      const [cachedProduct, labelResult] = await Promise.all([
        products.getCachedProduct(code),
        labelResults.getResult(code),
      ]);
      return applyLabelResult(cachedProduct, labelResult);
    },
  };
}
