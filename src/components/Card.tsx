import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  CARD_PADDING,
  CARD_SHADOW,
  RADIUS,
  SPACING,
} from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import AppText from './AppText';
import Row from './Row';

interface Props extends ViewProps {
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
}

export default function Card({
  title,
  accessory,
  style,
  children,
  ...viewProps
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        {
          backgroundColor: palette.cardBackground,
          borderColor: palette.cardBorder,
        },
        style,
      ]}
    >
      {title !== undefined && (
        <Row isSpread isWrapping gap={SPACING.xs}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    boxShadow: CARD_SHADOW,
  },
});
