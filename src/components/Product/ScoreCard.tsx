import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DARK_SURFACE } from '../../constants/colors';
import { CARD_GAP, SPACING } from '../../constants/layout';
import { LIGHT_STYLES } from '../../constants/verdictStyles';
import { explainNovaGroup } from '../../helpers/verdictText.helper';
import { useLocale } from '../../hooks/useLocale';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import type { ProductAnalysis } from '../../types/evaluation.type';
import type { NutriScore } from '../../types/product.type';
import AppText from '../AppText';
import DarkCard from '../DarkCard';
import Icon from '../Icon';
import Row from '../Row';
import ScoreRing from './ScoreRing';
import ScoreTiles from './ScoreTiles';

interface Props {
  analysis: ProductAnalysis;
  nutriscore: NutriScore | null;
}

export default function ScoreCard({ analysis, nutriscore }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const verdictWidth = useScaledWidth(150);
  const { light, score, nova } = analysis;
  const color = DARK_SURFACE.quality[light];

  function getBasis(): string {
    if (nova)
      return t(nova.isEstimated ? 'nova.estimated' : 'nova.fromDatabase', {
        group: nova.group,
      });
    return t(score === null ? 'score.notEnoughData' : 'score.decidesLight');
  }

  return (
    <DarkCard>
      <Row isWrapping gap={CARD_GAP}>
        <ScoreRing score={score} color={color} />
        <View style={[styles.verdict, { flexBasis: verdictWidth }]}>
          <Row isWrapping gap={SPACING.xs}>
            <Icon name={LIGHT_STYLES[light].icon} color={color} />
            <AppText variant="heading" role="heading" color={color}>
              {t(`light.${light}`)}
            </AppText>
          </Row>
          <AppText variant="caption" color={DARK_SURFACE.secondaryText}>
            {getBasis()}
          </AppText>
        </View>
      </Row>
      {nova && (
        <AppText color={DARK_SURFACE.text}>
          {explainNovaGroup(t, language, nova)}
        </AppText>
      )}
      <View style={styles.dividerClip}>
        <View style={styles.divider} />
      </View>
      <ScoreTiles analysis={analysis} nutriscore={nutriscore} />
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  verdict: { flexGrow: 1, flexShrink: 1, gap: 2 },
  // iOS draws a dashed border only on all four sides, so three of them are clipped.
  dividerClip: { height: 1, overflow: 'hidden' },
  divider: {
    height: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: DARK_SURFACE.divider,
  },
});
