import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
}

export default function IconButton({ icon, label, onPress }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        {
          backgroundColor: palette.cardBackground,
          borderColor: palette.divider,
        },
      ]}
    >
      <Icon name={icon} color={palette.actionColor} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
