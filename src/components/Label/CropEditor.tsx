import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { BACKDROP_COLOR, DARK_SURFACE } from '../../constants/colors';
import { MIN_TARGET_SIZE, RADIUS } from '../../constants/layout';
import {
  type CropBox,
  type CropCorner,
  fitSize,
  type Size,
} from '../../helpers/crop.helper';
import type { Photo } from '../../types/device.type';
import CropHandle from './CropHandle';

const CORNERS: CropCorner[] = [
  'topLeft',
  'topRight',
  'bottomLeft',
  'bottomRight',
];

interface Props {
  photo: Photo;
  box: CropBox;
  isEditable: boolean;
  onChange(box: CropBox): void;
}

export default function CropEditor({
  photo,
  box,
  isEditable,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  // Half a handle's width is left free on each side, so that handles stay inside their parent.
  const displaySize = fitSize(photo, {
    width: Math.max(frame.width - MIN_TARGET_SIZE, 1),
    height: Math.max(frame.height - MIN_TARGET_SIZE, 1),
  });
  const overlayWidths = {
    borderLeftWidth: box.left * displaySize.width,
    borderTopWidth: box.top * displaySize.height,
    borderRightWidth: (1 - box.right) * displaySize.width,
    borderBottomWidth: (1 - box.bottom) * displaySize.height,
  };

  return (
    <View
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={styles.frame}
    >
      <View style={styles.canvas}>
        <View style={[styles.photo, displaySize]}>
          <Image
            source={{ uri: photo.uri }}
            accessible
            aria-label={t('label.photo')}
            resizeMethod="resize"
            style={displaySize}
          />
          <View style={[styles.overlay, overlayWidths]}>
            <View style={styles.outline} />
          </View>
        </View>
        {isEditable &&
          CORNERS.map(corner => (
            <CropHandle
              key={corner}
              corner={corner}
              box={box}
              displaySize={displaySize}
              onChange={onChange}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: DARK_SURFACE.fill,
  },
  canvas: { position: 'absolute' },
  photo: { margin: MIN_TARGET_SIZE / 2 },
  overlay: { position: 'absolute', inset: 0, borderColor: BACKDROP_COLOR },
  outline: { flex: 1, borderWidth: 2, borderColor: DARK_SURFACE.actionColor },
});
