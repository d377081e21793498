import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconBadge from './IconBadge';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Set for the result of a request, which appears while the user waits. */
  isAnnounced?: boolean;
}

/** An empty or error state. Its children are the actions that the user can take. */
export default function StatusView({
  icon,
  title,
  message,
  tone = 'success',
  isAnnounced,
  children,
}: Props): ReactNode {
  const palette = usePalette();
  useAnnouncement(isAnnounced ? title : null);
  return (
    <View
      style={[
        styles.panel,
        {
          backgroundColor: palette.cardBackground,
          borderColor: palette.tones[tone].border,
        },
      ]}
    >
      <View style={styles.badge}>
        <IconBadge icon={icon} tone={tone} size={56} />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText isSecondary isCentered>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    borderStyle: 'dashed',
    borderWidth: 1.5,
  },
  badge: { alignItems: 'center' },
});
