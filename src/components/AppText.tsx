import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TEXT_STYLES, type TextVariant } from '../constants/typography';
import { usePalette } from '../context/PaletteContext';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
}

export default function AppText({
  variant = 'body',
  color,
  isSecondary,
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  const palette = usePalette();
  const defaultColor = isSecondary
    ? palette.textSecondary
    : palette.textPrimary;
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        { color: color ?? defaultColor },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
