import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';

interface Props {
  /** The filled share of the track; values above 1 fill it. */
  fraction: number;
  color: string;
}

/** A decorative bar; the text beside it carries the value. */
export default function Meter({ fraction, color }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: palette.pageBackground,
          borderColor: palette.divider,
        },
      ]}
    >
      <View
        style={[
          styles.fill,
          { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
