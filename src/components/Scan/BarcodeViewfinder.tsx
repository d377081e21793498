import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DARK_SURFACE } from '../../constants/colors';
import { useServices } from '../../context/ServicesContext';
import { createBarcodeReadFilter } from '../../helpers/barcodeReadFilter.helper';
import type { CameraSession } from '../../hooks/useCameraSession';
import type { BarcodeRead } from '../../types/device.type';
import type { Barcode } from '../../types/lookup.type';
import CameraFrame from '../Camera/CameraFrame';

const CORNERS_PATH =
  'M3 40V19A16 16 0 0 1 19 3H40 M220 3H241A16 16 0 0 1 257 19V40 M257 120V141A16 16 0 0 1 241 157H220 M40 157H19A16 16 0 0 1 3 141V120';

interface Props {
  session: CameraSession;
  onBarcode(barcode: Barcode): void;
}

export default function BarcodeViewfinder({
  session,
  onBarcode,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { BarcodeCamera } = useServices().device.camera;
  const [readFilter] = useState(createBarcodeReadFilter);
  const { isActive } = session.viewProps;

  useEffect(() => {
    if (isActive) readFilter.resumeTracking();
  }, [isActive, readFilter]);

  function handleRead(read: BarcodeRead): void {
    // Frames that were in flight still arrive while the camera stops.
    const barcode = isActive && readFilter.acceptRead(read);
    if (barcode) onBarcode(barcode);
  }

  return (
    <CameraFrame session={session} hint={t('scan.hint')}>
      <BarcodeCamera {...session.viewProps} onRead={handleRead} />
      <View style={styles.overlay}>
        <Svg width={250} height={154} viewBox="0 0 260 160" aria-hidden>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={DARK_SURFACE.actionColor}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
