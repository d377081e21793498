import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { DARK_SURFACE } from '../../constants/colors';
import AppText from '../AppText';

interface Props {
  score: number | null;
  color: string;
}

export default function ScoreRing({ score, color }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={
        score === null ? t('score.none') : t('score.outOf100', { score })
      }
    >
      <CircularProgress
        size={84}
        width={8}
        rotation={0}
        lineCap="round"
        fill={score ?? 0}
        tintColor={color}
        backgroundColor={DARK_SURFACE.tileFill}
      />
      <View style={styles.center}>
        <AppText
          variant="display"
          color={DARK_SURFACE.text}
          maxFontSizeMultiplier={1.2}
        >
          {score ?? '?'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
