import { OUT_OF_VIEW_TIMEOUT_MS } from '../../../src/helpers/barcodeReadFilter.helper';
import { createObservable } from '../../../src/helpers/observable.helper';
import type { Observable } from '../../../src/types/observable.type';
import type { FakeCamera } from '../../fakes/FakeCamera';

const FRAMES_PER_SCAN = 5;
const RESCAN_DELAY_MS = OUT_OF_VIEW_TIMEOUT_MS + 100;

export interface ScanSimulator {
  /** The code that the camera has yet to read. */
  pendingCode: Observable<string | null>;
  /** Shows `code` for a few frames, as soon as the camera is active. */
  scanBarcode(code: string): void;
  /** Whether the camera is usable and has been active, but is inactive now. */
  isCameraPaused(): boolean;
}

export function createScanSimulator(camera: FakeCamera): ScanSimulator {
  const pendingCode = createObservable<string | null>(null);
  const scannedCodes = new Set<string>();
  let hasBeenActive = false;
  let timer: number | undefined;

  function scheduleFrames(): void {
    window.clearTimeout(timer);
    const code = pendingCode.getValue();
    if (code === null || !camera.isScanning) return;
    // The app ignores a code that it has read until the code has been out of view.
    const delayMs = scannedCodes.has(code) ? RESCAN_DELAY_MS : 0;
    timer = window.setTimeout(() => {
      scannedCodes.add(code);
      camera.emitFrames(code, FRAMES_PER_SCAN);
      pendingCode.setValue(null);
    }, delayMs);
  }

  pendingCode.subscribe(scheduleFrames);
  camera.hardware.isScanning.subscribe(() => {
    hasBeenActive = true;
    scheduleFrames();
  });

  return {
    pendingCode,
    scanBarcode: pendingCode.setValue,
    isCameraPaused: () =>
      hasBeenActive && !camera.isScanning && camera.permission === 'granted',
  };
}
