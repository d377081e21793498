import type { ReactElement } from 'react';
import type { BarcodeCameraProps } from '../../types/device.type';

/** Metro resolves this module to its `.android.tsx` or `.ios.tsx` implementation. */
export default function BarcodeCamera(props: BarcodeCameraProps): ReactElement;
