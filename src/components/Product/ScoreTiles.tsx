import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SCORE_PARTS } from '../../analysis/score';
import { DARK_SURFACE } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import type { ProductAnalysis, ScoreParts } from '../../types/evaluation.type';
import type { NutriScore } from '../../types/product.type';
import AppText from '../AppText';

const PARTS: (keyof ScoreParts)[] = ['nova', 'nutriscore', 'additives'];

interface Props {
  analysis: ProductAnalysis;
  nutriscore: NutriScore | null;
}

function explainScore(
  t: TFunction,
  { score, scoreParts }: ProductAnalysis,
): string {
  if (score === null) return t('score.needsTwoParts');
  const knownParts = PARTS.filter(part => scoreParts[part] !== null);
  const sum = knownParts.map(part => scoreParts[part]).join(' + ');
  if (knownParts.length === PARTS.length) return t('score.sum', { sum, score });
  const maximum = knownParts.reduce(
    (total, part) => total + MAX_SCORE_PARTS[part],
    0,
  );
  return t('score.rescaledSum', { sum, maximum, score });
}

/** The three parts of the score, and how they add up. */
export default function ScoreTiles({ analysis, nutriscore }: Props): ReactNode {
  const { t } = useTranslation();
  const flexBasis = useScaledWidth(76);
  const values = {
    nova: analysis.nova?.group,
    nutriscore: nutriscore?.toUpperCase(),
    additives: analysis.additives.length,
  };

  return (
    <>
      <View style={styles.tiles}>
        {PARTS.map(part => {
          const points = analysis.scoreParts[part];
          return (
            <View key={part} accessible style={[styles.tile, { flexBasis }]}>
              <AppText
                variant="captionLabel"
                color={DARK_SURFACE.secondaryText}
                isCentered
              >
                {t(`criterion.${part}`)}
              </AppText>
              <AppText variant="title" color={DARK_SURFACE.text} isCentered>
                {points === null ? '?' : values[part]}
              </AppText>
              <AppText
                variant="caption"
                color={DARK_SURFACE.secondaryText}
                isCentered
              >
                {points === null
                  ? t('common.unknown')
                  : t('score.points', {
                      points,
                      maximum: MAX_SCORE_PARTS[part],
                    })}
              </AppText>
            </View>
          );
        })}
      </View>
      <AppText variant="caption" color={DARK_SURFACE.secondaryText} isCentered>
        {explainScore(t, analysis)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  tile: {
    flexGrow: 1,
    paddingHorizontal: 2,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    backgroundColor: DARK_SURFACE.tileFill,
  },
});
