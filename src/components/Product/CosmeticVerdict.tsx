import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCosmeticClassInfo } from '../../analysis/cosmetics/cosmeticClassCatalog';
import { DARK_SURFACE } from '../../constants/colors';
import { CARD_GAP } from '../../constants/layout';
import { COSMETIC_ICON } from '../../constants/verdictStyles';
import { useLocale } from '../../hooks/useLocale';
import type { ProductAnalysis } from '../../types/evaluation.type';
import AppText from '../AppText';
import DarkCard from '../DarkCard';
import Icon from '../Icon';
import Row from '../Row';

interface Props {
  analysis: ProductAnalysis;
}

export default function CosmeticVerdict({
  analysis: {
    cosmeticFlags,
    fragranceAllergens,
    prohibitedFragrances,
    listStatus,
  },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const findings = cosmeticFlags.map(
    flag => getCosmeticClassInfo(flag.class).name[language],
  );
  if (fragranceAllergens.length > 0)
    findings.push(
      t('cosmetics.fragranceCount', { count: fragranceAllergens.length }),
    );

  function getHeadline(): string {
    if (prohibitedFragrances.length > 0) return t('cosmetics.prohibitedTitle');
    if (cosmeticFlags.length > 0)
      return t('cosmetics.flagCount', { count: cosmeticFlags.length });
    return t(
      listStatus === 'recognised' ? 'cosmetics.noFlags' : 'cosmetics.unknown',
    );
  }

  return (
    <DarkCard>
      <Row gap={CARD_GAP}>
        <Icon
          name={COSMETIC_ICON}
          color={DARK_SURFACE.quality.grey}
          size={40}
        />
        <View style={styles.text}>
          <AppText variant="captionLabel" color={DARK_SURFACE.secondaryText}>
            {t('light.cosmetic')}
          </AppText>
          <AppText variant="heading" role="heading" color={DARK_SURFACE.text}>
            {getHeadline()}
          </AppText>
        </View>
      </Row>
      {findings.length > 0 && (
        <AppText variant="label" color={DARK_SURFACE.quality.orange}>
          {findings.join(' · ')}
        </AppText>
      )}
      <AppText variant="caption" color={DARK_SURFACE.secondaryText}>
        {t('cosmetics.scope')}
      </AppText>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
