import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../constants/layout';
import { FONT_FAMILY } from '../constants/typography';
import { usePalette } from '../context/PaletteContext';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export default function SearchField({
  label,
  ...inputProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Row
      style={[
        styles.pill,
        {
          backgroundColor: palette.cardBackground,
          borderColor: palette.controlOutline,
        },
      ]}
    >
      <Icon name="search" color={palette.textSecondary} />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: palette.textPrimary }]}
      />
      {inputProps.value !== '' && (
        <Touchable
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color={palette.textSecondary} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingLeft: SPACING.md, borderRadius: RADIUS.pill, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
  clearButton: { alignItems: 'center' },
});
