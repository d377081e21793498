import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCosmeticClassInfo } from '../../analysis/cosmetics/cosmeticClassCatalog';
import type { Tone } from '../../constants/colors';
import { useLocale } from '../../hooks/useLocale';
import type { ProductAnalysis } from '../../types/evaluation.type';
import type { TextMatch } from '../../types/text.type';
import AppText from '../AppText';
import Card from '../Card';
import TagList from '../TagList';

interface FlagCardProps {
  title: string;
  explanation: string;
  tone: Tone;
  matches: TextMatch[];
}

function FlagCard({
  title,
  explanation,
  tone,
  matches,
}: FlagCardProps): ReactNode {
  if (matches.length === 0) return null;
  return (
    <Card title={title}>
      <TagList tags={matches.map(({ text }) => ({ tone, label: text }))} />
      <AppText isSecondary>{explanation}</AppText>
    </Card>
  );
}

interface Props {
  analysis: ProductAnalysis;
}

export default function CosmeticFlags({ analysis }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();

  return (
    <>
      <FlagCard
        title={t('cosmetics.prohibitedTitle')}
        explanation={t('cosmetics.prohibitedExplanation')}
        tone="danger"
        matches={analysis.prohibitedFragrances}
      />
      {analysis.cosmeticFlags.map(flag => {
        const { name, explanation } = getCosmeticClassInfo(flag.class);
        return (
          <FlagCard
            key={flag.class}
            title={name[language]}
            explanation={explanation[language]}
            tone="caution"
            matches={flag.matches}
          />
        );
      })}
      <FlagCard
        title={t('cosmetics.fragranceTitle')}
        explanation={t('cosmetics.fragranceExplanation')}
        tone="info"
        matches={analysis.fragranceAllergens}
      />
    </>
  );
}
