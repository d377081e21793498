import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { CARD_GAP, RADIUS, SCREEN_READER_HIT_SLOP } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';

interface Props extends PropsWithChildren {
  /** What a screen reader announces. */
  label: string;
  leading: ReactNode;
  onPress(): void;
  /** Offered to screen readers, which cannot swipe the row. */
  onDelete?: () => void;
}

// Gesture Handler's Pressable, unlike React Native's, is cancelled when the row is swiped.
export default function RowCard({
  label,
  leading,
  onPress,
  onDelete,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Pressable
      hitSlop={SCREEN_READER_HIT_SLOP}
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityActions={
        onDelete && [{ name: 'delete', label: t('common.delete') }]
      }
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'delete' && onDelete?.()
      }
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.card,
        {
          backgroundColor: pressed ? palette.divider : palette.cardBackground,
          borderColor: palette.divider,
        },
      ]}
    >
      {leading}
      <View style={styles.content}>{children}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    padding: CARD_GAP,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 3 },
});
