import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Palette, ToneColors } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'link';

interface Props {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a row with the other buttons in it. */
  isGrowing?: boolean;
}

function getVariantColors(variant: Variant, palette: Palette): ToneColors {
  const { actionColor, actionTextColor, cardBackground, quality } = palette;
  switch (variant) {
    case 'primary':
      return { text: actionTextColor, fill: actionColor, border: actionColor };
    case 'secondary':
      return { text: actionColor, fill: cardBackground, border: actionColor };
    case 'danger':
      return { text: actionTextColor, fill: quality.red, border: quality.red };
    case 'link':
      return { text: actionColor, fill: 'transparent', border: 'transparent' };
  }
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  isGrowing,
}: Props): ReactNode {
  const colors = getVariantColors(variant, usePalette());
  return (
    <Touchable
      label={label}
      onPress={() => void onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: colors.fill, borderColor: colors.border },
        isGrowing && styles.growing,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors.text} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={colors.text} />}
      <AppText variant="label" color={colors.text} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  growing: { flexGrow: 1 },
});
