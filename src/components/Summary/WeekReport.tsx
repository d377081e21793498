import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeekSummary } from '../../analysis/summarizeWeek';
import { DARK_SURFACE } from '../../constants/colors';
import { usePalette } from '../../context/PaletteContext';
import { useLocale } from '../../hooks/useLocale';
import AdditiveRow from '../AdditiveRow';
import AppText from '../AppText';
import Card from '../Card';
import DarkCard from '../DarkCard';
import StatusView from '../StatusView';
import WeekChart from './WeekChart';

interface Props {
  summary: WeekSummary;
}

export default function WeekReport({
  summary: { days, scanCount, greenShare, topAdditives },
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatPercent } = useLocale();

  if (scanCount === 0) {
    return (
      <StatusView
        icon="stats-chart"
        title={t('summary.empty')}
        message={t('summary.emptyMessage')}
      />
    );
  }

  return (
    <>
      <DarkCard>
        <View accessible>
          {greenShare !== null && (
            <AppText variant="display" color={DARK_SURFACE.actionColor}>
              {formatPercent(greenShare)}
            </AppText>
          )}
          <AppText variant="label" color={DARK_SURFACE.text}>
            {t(
              greenShare === null
                ? 'summary.noRatedFood'
                : 'summary.greenShare',
            )}
          </AppText>
          <AppText color={DARK_SURFACE.secondaryText}>
            {t('summary.scanCount', { count: scanCount })}
          </AppText>
        </View>
      </DarkCard>
      <WeekChart days={days} />
      <Card
        title={t('summary.additivesTitle')}
        style={
          topAdditives.length > 0 && {
            borderColor: palette.tones.danger.border,
          }
        }
      >
        {topAdditives.map(({ additive, productCount }) => (
          <AdditiveRow
            key={additive.code}
            additive={additive}
            detail={t('common.productCount', { count: productCount })}
          />
        ))}
        {topAdditives.length === 0 && (
          <AppText isSecondary>{t('summary.noAdditives')}</AppText>
        )}
      </Card>
    </>
  );
}
