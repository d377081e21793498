import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';

interface Props extends PropsWithChildren {
  header?: ReactNode;
  /** Stays visible below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content is a list that scrolls itself. */
  isScrollable?: boolean;
}

export default function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: Props): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.pageBackground }]}
    >
      <View style={[styles.fill, safeArea]}>
        {header && <View style={styles.bar}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.bar}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
});
