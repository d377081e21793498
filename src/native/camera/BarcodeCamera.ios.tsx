import type { ReactElement } from 'react';
import {
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';
import type {
  BarcodeCameraProps,
  BarcodeFormat,
} from '../../types/device.type';
import BackCamera from './BackCamera';

// AVFoundation reports UPC-A as EAN-13 with a leading zero.
const FORMAT_BY_OBJECT_TYPE: Partial<Record<ScannedObjectType, BarcodeFormat>> =
  {
    'ean-13': 'ean-13',
    'ean-8': 'ean-8',
    'upc-e': 'upc-e',
    'data-matrix': 'data-matrix',
    qr: 'qr-code',
  };

// `useObjectOutput` recreates the native output when this array's identity changes.
const OBJECT_TYPES = Object.keys(FORMAT_BY_OBJECT_TYPE) as ScannedObjectType[];

export default function BarcodeCamera({
  onRead,
  ...cameraProps
}: BarcodeCameraProps): ReactElement {
  function reportCodes(objects: ScannedObject[]): void {
    for (const { type, value } of objects.filter(isScannedCode)) {
      const format = FORMAT_BY_OBJECT_TYPE[type];
      if (value && format) onRead({ value, format });
    }
  }

  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: reportCodes,
  });

  return <BackCamera output={output} {...cameraProps} />;
}
