import { type ReactElement, useRef } from 'react';
import {
  type Barcode,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type {
  BarcodeCameraProps,
  BarcodeFormat,
} from '../../types/device.type';
import BackCamera from './BackCamera';

// `useBarcodeScannerOutput` recreates the native output when this array's identity changes.
const BARCODE_FORMATS: BarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'data-matrix',
  'qr-code',
];

/** ML Kit reports errors per frame; this many in a row mean that it cannot scan. */
const MAX_FAILED_FRAME_COUNT = 30;

export default function BarcodeCamera({
  onRead,
  ...cameraProps
}: BarcodeCameraProps): ReactElement {
  const failedFrameCountRef = useRef(0);

  function reportCodes(barcodes: Barcode[]): void {
    failedFrameCountRef.current = 0;
    for (const { rawValue: value, format: scannedFormat } of barcodes) {
      const format = BARCODE_FORMATS.find(name => name === scannedFormat);
      if (value && format) onRead({ value, format });
    }
  }

  function countFailedFrame(error: Error): void {
    failedFrameCountRef.current += 1;
    if (failedFrameCountRef.current === MAX_FAILED_FRAME_COUNT) {
      cameraProps.onError(error);
    }
  }

  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: reportCodes,
    onError: countFailedFrame,
  });

  return <BackCamera output={output} {...cameraProps} />;
}
