import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import type { DayCounts } from '../../analysis/summarizeWeek';
import { SPACING } from '../../constants/layout';
import { FONT_FAMILY } from '../../constants/typography';
import { LIGHT_STYLES } from '../../constants/verdictStyles';
import { usePalette } from '../../context/PaletteContext';
import { useLocale } from '../../hooks/useLocale';
import { type Light, lightSchema } from '../../types/product.type';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';

const LIGHTS = lightSchema.options;

interface Props {
  days: DayCounts[];
}

export default function WeekChart({ days }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatWeekday, formatNumber } = useLocale();
  // The screen and the card each have a padding on both sides.
  const chartWidth = useWindowDimensions().width - 4 * SPACING.md;
  const data = days.map(day => ({
    ...day,
    weekday: formatWeekday(parseISO(day.date)),
  }));

  function getSeriesName(light: Light): string {
    return light === 'grey' ? t('summary.unrated') : t(`light.${light}`);
  }

  const description = data
    .flatMap(day =>
      LIGHTS.filter(light => day[light] > 0).map(
        light => `${day.weekday}, ${getSeriesName(light)}: ${day[light]}`,
      ),
    )
    .join('. ');

  return (
    <Card title={t('summary.chartTitle')}>
      <BarChart
        mode="stacked"
        data={data}
        xKey="weekday"
        series={LIGHTS.map(light => ({
          yKey: light,
          color: palette.qualityFill[light],
        }))}
        width={chartWidth}
        height={200}
        legend={false}
        labelStrategy="show"
        formatYLabel={value =>
          Number.isInteger(value) ? formatNumber(value) : ''
        }
        accessibilityLabel={description}
        theme={{
          background: palette.cardBackground,
          plotBackground: palette.cardBackground,
          grid: palette.divider,
          axis: palette.divider,
          text: palette.textPrimary,
          mutedText: palette.textSecondary,
          typography: { fontFamily: FONT_FAMILY.regular },
        }}
      />
      {LIGHTS.map(light => (
        <Row key={light} accessible isSpread>
          <Row gap={SPACING.xs} style={styles.legendName}>
            <Icon
              name={LIGHT_STYLES[light].icon}
              color={palette.qualityFill[light]}
              size={18}
            />
            <AppText>{getSeriesName(light)}</AppText>
          </Row>
          <AppText variant="label">
            {formatNumber(days.reduce((total, day) => total + day[light], 0))}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  legendName: { flex: 1 },
});
