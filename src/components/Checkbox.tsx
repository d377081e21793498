import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

interface Props {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  style?: ViewProps['style'];
}

export default function Checkbox({
  label,
  isChecked,
  onChange,
  style,
}: Props): ReactNode {
  const palette = usePalette();
  const colors = isChecked
    ? palette.tones.success
    : {
        text: palette.textPrimary,
        fill: palette.cardBackground,
        border: palette.divider,
      };
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[
        styles.checkbox,
        { backgroundColor: colors.fill, borderColor: colors.border },
        style,
      ]}
    >
      <Row gap={SPACING.xs}>
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          color={isChecked ? colors.text : palette.controlOutline}
        />
        <AppText color={colors.text}>{label}</AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    paddingHorizontal: 8,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
