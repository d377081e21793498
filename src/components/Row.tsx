import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../constants/layout';

interface Props extends ViewProps {
  gap?: number;
  isWrapping?: boolean;
  /** Places the first and the last child at opposite ends. */
  isSpread?: boolean;
}

export default function Row({
  gap = SPACING.sm,
  isWrapping,
  isSpread,
  style,
  ...viewProps
}: Props): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap },
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
