import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import Icon, { type IconName } from '../../components/Icon';
import type { Tone } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { usePalette } from '../../context/PaletteContext';

const MIN_WINDOW_HEIGHT = 700;

interface Props {
  icon: IconName;
  tone: Tone;
}

/** A carton with a barcode and a badge. It is omitted where the text needs its space. */
export default function PackageIllustration({ icon, tone }: Props): ReactNode {
  const { tones, cardBackground, textPrimary } = usePalette();
  const { fill, border, text } = tones[tone];
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_WINDOW_HEIGHT) return null;

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={240} height={240} viewBox="0 0 200 200">
        <Circle cx={100} cy={100} r={96} fill={fill} />
        <Path
          d="M72 28h56v12l14 22v104a6 6 0 0 1-6 6H64a6 6 0 0 1-6-6V62l14-22z"
          fill={cardBackground}
          stroke={text}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path
          d="M72 40h56l14 22H58z"
          fill={border}
          stroke={text}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Rect x={72} y={76} width={56} height={7} rx={3.5} fill={border} />
        <Rect x={72} y={89} width={36} height={7} rx={3.5} fill={border} />
        <Path
          d="M80 118v32M96 118v32M114 118v32"
          stroke={textPrimary}
          strokeWidth={4.5}
        />
        <Path
          d="M86 118v32M90 118v32M103 118v32M107 118v32M121 118v32"
          stroke={textPrimary}
          strokeWidth={1.8}
        />
        <Path
          d="M70 120v-9h9M121 111h9v9M130 148v9h-9M79 157h-9v-9"
          fill="none"
          stroke={text}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.badge, { backgroundColor: text }]}>
        <Icon name={icon} color={fill} size={32} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    top: 52,
    right: 26,
    padding: 14,
    borderRadius: RADIUS.pill,
  },
});
