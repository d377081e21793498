import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../constants/layout';
import { RISK_TONES } from '../constants/verdictStyles';
import { useLocale } from '../hooks/useLocale';
import type { Additive } from '../types/additive.type';
import AppText from './AppText';
import Card from './Card';
import Row from './Row';
import Tag from './Tag';

interface Props {
  additive: Additive;
}

export default function AdditiveDetails({ additive }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { risk, functionName, explanation, finding } = additive;

  return (
    <>
      <Row isWrapping gap={SPACING.xs}>
        <Tag tone={RISK_TONES[risk]} label={t(`additives.risk.${risk}`)} />
        {functionName && <Tag tone="neutral" label={functionName[language]} />}
      </Row>
      {explanation && <AppText>{explanation[language]}</AppText>}
      {risk === 'not_assessed' && (
        <AppText>{t('additives.notAssessed')}</AppText>
      )}
      {finding && (
        <Card title={t('additives.finding')}>
          <AppText>{finding.text[language]}</AppText>
          <AppText variant="captionLabel" isSecondary>
            {[finding.authority[language], finding.year]
              .filter(Boolean)
              .join(', ')}
          </AppText>
        </Card>
      )}
      <AppText variant="caption" isSecondary>
        {t('additives.riskNote')}
      </AppText>
    </>
  );
}
