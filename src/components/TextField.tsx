import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import {
  CARD_GAP,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '../constants/layout';
import { FONT_FAMILY } from '../constants/typography';
import { usePalette } from '../context/PaletteContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Row from './Row';

interface Props extends TextInputProps {
  label: string;
  errorMessage?: string | null;
  /** Shown beside the input, where the keyboard does not cover it. */
  action?: ReactNode;
}

export default function TextField({
  label,
  errorMessage,
  action,
  style,
  ...inputProps
}: Props): ReactNode {
  const palette = usePalette();
  const colors = {
    color: palette.textPrimary,
    backgroundColor: palette.inputFill,
    borderColor: errorMessage ? palette.quality.red : palette.controlOutline,
  };

  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <Row>
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={palette.textSecondary}
          style={[styles.input, colors, style]}
        />
        {action}
      </Row>
      {errorMessage ? (
        <AppText role="alert" color={palette.quality.red}>
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: CARD_GAP,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
});
