import type { ReactNode } from 'react';
import { useCameraSession } from '../../hooks/useCameraSession';
import type { Barcode } from '../../types/lookup.type';
import CameraAccessCard from '../Camera/CameraAccessCard';
import BarcodeViewfinder from './BarcodeViewfinder';
import ManualEntry from './ManualEntry';

export type InputMode = 'camera' | 'manual';

interface Props {
  mode: InputMode;
  onBarcode(barcode: Barcode): void;
}

export default function BarcodeInput({ mode, onBarcode }: Props): ReactNode {
  const session = useCameraSession();
  if (mode === 'camera' && session.access === null) return null;
  if (mode === 'camera' && session.access === 'granted') {
    return <BarcodeViewfinder session={session} onBarcode={onBarcode} />;
  }

  return (
    <>
      {mode === 'camera' && <CameraAccessCard session={session} />}
      <ManualEntry isAutoFocused={mode === 'manual'} onBarcode={onBarcode} />
    </>
  );
}
