import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import { MIN_TARGET_SIZE } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import IconBadge from './IconBadge';
import Row from './Row';
import Touchable from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** A row of a settings card. It is a button when it has `onPress`. */
export default function ListRow({
  icon,
  title,
  detail,
  tone,
  trailing,
  isDisabled,
  onPress,
}: Props): ReactNode {
  const palette = usePalette();
  const content = (
    <Row style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText
          variant="label"
          color={tone === 'danger' ? palette.quality.red : undefined}
        >
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" isSecondary>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
      {onPress && (
        <Icon name="chevron-forward" color={palette.textSecondary} size={18} />
      )}
    </Row>
  );
  if (!onPress) return content;

  return (
    <Touchable
      label={detail ? `${title}, ${detail}` : title}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE },
  text: { flex: 1 },
});
