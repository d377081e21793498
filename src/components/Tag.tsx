import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../constants/colors';
import { RADIUS } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Row from './Row';

export interface TagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** Swaps the text and fill colours, so that an alert stands out from a light. */
  isSolid?: boolean;
}

export default function Tag({
  label,
  tone,
  icon,
  isSolid,
}: TagProps): ReactNode {
  const { text, fill } = usePalette().tones[tone];
  const color = isSolid ? fill : text;
  return (
    <Row
      gap={4}
      style={[styles.tag, { backgroundColor: isSolid ? text : fill }]}
    >
      {icon && <Icon name={icon} color={color} size={13} />}
      <AppText variant="captionLabel" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
});
