import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARK_SURFACE } from '../constants/colors';
import {
  CARD_GAP,
  CARD_PADDING,
  CARD_SHADOW,
  RADIUS,
} from '../constants/layout';

/** The summary card at the top of a screen, dark in both themes. */
export default function DarkCard({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.card}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: CARD_GAP,
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: DARK_SURFACE.tileFill,
    backgroundColor: DARK_SURFACE.fill,
    boxShadow: CARD_SHADOW,
  },
});
