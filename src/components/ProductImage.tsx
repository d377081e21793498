import { type ReactNode, useState } from 'react';
import { type DimensionValue, Image, StyleSheet, View } from 'react-native';
import { PHOTO_BACKGROUND } from '../constants/colors';
import { RADIUS } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import type { ProductKind } from '../types/product.type';
import Icon from './Icon';

interface Props {
  url: string | null;
  kind: ProductKind;
  height: number;
  width?: DimensionValue;
}

export default function ProductImage({
  url,
  kind,
  height,
  width = height,
}: Props): ReactNode {
  const palette = usePalette();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const hasImage = url !== null && url !== failedUrl;
  const backgroundColor = hasImage
    ? PHOTO_BACKGROUND
    : palette.tones.neutral.fill;

  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height, backgroundColor }]}
    >
      {hasImage ? (
        // The key keeps a recycled list row from showing the previous product's photo.
        <Image
          key={url}
          source={{ uri: url }}
          resizeMode="contain"
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={kind === 'food' ? 'restaurant-outline' : 'water-outline'}
          color={palette.controlOutline}
          size={height * 0.4}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.thumbnail,
  },
});
