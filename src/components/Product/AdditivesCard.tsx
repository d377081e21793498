import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdditiveRisk } from '../../types/additive.type';
import type { ProductAnalysis } from '../../types/evaluation.type';
import AdditiveRow from '../AdditiveRow';
import AppText from '../AppText';
import Card from '../Card';

const RISK_ORDER: AdditiveRisk[] = [
  'high',
  'moderate',
  'not_assessed',
  'low',
  'none',
];

interface Props {
  analysis: ProductAnalysis;
}

export default function AdditivesCard({
  analysis: { additives, scoreParts },
}: Props): ReactNode {
  const { t } = useTranslation();
  // The score card already says that the additives are unknown.
  if (scoreParts.additives === null && additives.length === 0) return null;

  const sortedAdditives = RISK_ORDER.flatMap(risk =>
    additives.filter(additive => additive.risk === risk),
  );

  return (
    <Card title={t('additives.title')}>
      {sortedAdditives.map(additive => (
        <AdditiveRow key={additive.code} additive={additive} />
      ))}
      {additives.length === 0 && (
        <AppText isSecondary>{t('additives.none')}</AppText>
      )}
    </Card>
  );
}
