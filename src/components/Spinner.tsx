import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import AppText from './AppText';

interface Props {
  label?: string;
}

export default function Spinner({ label }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const text = label ?? t('common.loading');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={text}
      style={styles.spinner}
    >
      <ActivityIndicator size="large" color={palette.actionColor} aria-hidden />
      <AppText isSecondary isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});
