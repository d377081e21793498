import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import { CARD_GAP, RADIUS, SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

const TONE_ICONS: Record<Tone, IconName> = {
  danger: 'warning',
  caution: 'alert-circle',
  success: 'checkmark-circle',
  info: 'information-circle',
  neutral: 'information-circle-outline',
};

interface Props extends PropsWithChildren {
  tone: Tone;
  title?: string;
  message?: string;
}

export default function Banner({
  tone,
  title,
  message,
  children,
}: Props): ReactNode {
  const colors = usePalette().tones[tone];
  const isAlert = tone === 'danger' || tone === 'caution';
  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      style={[
        styles.banner,
        { backgroundColor: colors.fill, borderColor: colors.border },
      ]}
    >
      <Icon name={TONE_ICONS[tone]} color={colors.text} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="label" color={colors.text}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText color={colors.text}>{message}</AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: CARD_GAP,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 2 },
});
