import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import type { IconName } from './Icon';
import ListRow from './ListRow';
import Touchable from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A switch whose target is the whole row. Its thumb moves only once the change is accepted. */
export default function SwitchRow({
  icon,
  label,
  isOn,
  onChange,
}: Props): ReactNode {
  const palette = usePalette();
  const track = (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        {
          backgroundColor: isOn ? palette.actionColor : palette.controlOutline,
        },
      ]}
    >
      <View
        style={[styles.thumb, { backgroundColor: palette.cardBackground }]}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow icon={icon} title={label} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
