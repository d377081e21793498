import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCosmeticClassInfo } from '../../analysis/cosmetics/cosmeticClassCatalog';
import { useLocale } from '../../hooks/useLocale';
import type { ProductAnalysis } from '../../types/evaluation.type';
import AppText from '../AppText';
import Card from '../Card';
import TagList from '../TagList';

interface Props {
  analysis: ProductAnalysis;
}

export default function CosmeticFlags({
  analysis: { cosmeticFlags, fragranceAllergens },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();

  return (
    <>
      {cosmeticFlags.map(flag => {
        const { name, explanation } = getCosmeticClassInfo(flag.class);
        return (
          <Card key={flag.class} title={name[language]}>
            <TagList
              tags={flag.matches.map(({ text }) => ({
                tone: 'caution',
                label: text,
              }))}
            />
            <AppText isSecondary>{explanation[language]}</AppText>
          </Card>
        );
      })}
      {fragranceAllergens.length > 0 && (
        <Card title={t('cosmetics.fragranceTitle')}>
          <TagList
            tags={fragranceAllergens.map(({ text }) => ({
              tone: 'info',
              label: text,
            }))}
          />
          <AppText isSecondary>{t('cosmetics.fragranceExplanation')}</AppText>
        </Card>
      )}
    </>
  );
}
