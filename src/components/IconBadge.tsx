import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import { RADIUS } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export default function IconBadge({
  icon,
  tone = 'success',
  size = 36,
}: Props): ReactNode {
  const colors = usePalette().tones[tone];
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: colors.fill },
      ]}
    >
      <Icon name={icon} color={colors.text} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
