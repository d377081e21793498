import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Row from './Row';
import Touchable from './Touchable';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  iconColor?: string;
}

interface Props<Value> {
  label: string;
  options: ChipOption<Value>[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

/** A single choice among pill chips, which scroll from one screen edge to the other. */
export default function ChipGroup<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactNode {
  const palette = usePalette();

  function renderChip(option: ChipOption<Value>): ReactNode {
    const isSelected = option.value === selectedValue;
    const textColor = isSelected
      ? palette.actionTextColor
      : palette.textPrimary;
    const iconColor = isSelected
      ? textColor
      : (option.iconColor ?? palette.actionColor);
    const surface = isSelected
      ? {
          backgroundColor: palette.actionColor,
          borderColor: palette.actionColor,
        }
      : {
          backgroundColor: palette.cardBackground,
          borderColor: palette.divider,
        };
    return (
      <Touchable
        key={option.value}
        role="radio"
        label={option.label}
        aria-checked={isSelected}
        onPress={() => onSelect(option.value)}
      >
        <Row gap={4} style={[styles.chip, surface]}>
          {option.icon && (
            <Icon name={option.icon} color={iconColor} size={16} />
          )}
          <AppText variant="label" color={textColor}>
            {option.label}
          </AppText>
        </Row>
      </Touchable>
    );
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.content}
    >
      {options.map(renderChip)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  chip: {
    paddingHorizontal: SPACING.sm,
    justifyContent: 'center',
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
