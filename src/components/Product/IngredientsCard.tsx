import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../context/PaletteContext';
import { splitHighlights } from '../../helpers/highlight.helper';
import type { Evaluation } from '../../types/evaluation.type';
import { ALLERGENS } from '../../types/profile.type';
import AppText from '../AppText';
import Card from '../Card';
import TagList from '../TagList';

interface Props {
  evaluation: Evaluation;
}

export default function IngredientsCard({ evaluation }: Props): ReactNode {
  const { t } = useTranslation();
  const { tones } = usePalette();
  const { ingredientsText, conflicts, allergens } = evaluation;
  const flaggedSpans = [
    ...evaluation.cosmeticFlags.flatMap(flag => flag.matches),
    ...evaluation.prohibitedFragrances,
  ];

  function renderAllergens(state: 'contains' | 'may_contain'): ReactNode {
    const matches = ALLERGENS.filter(
      allergen => allergens[allergen].state === state,
    );
    if (matches.length === 0) return null;
    return (
      <>
        <AppText variant="captionLabel" isSecondary>
          {t(`ingredients.allergens.${state}`)}
        </AppText>
        <TagList
          tags={matches.map(allergen => ({
            tone: 'neutral',
            label: t(`allergen.${allergen}`),
          }))}
        />
      </>
    );
  }

  return (
    <Card title={t('ingredients.title')}>
      {ingredientsText ? (
        <AppText selectable>
          {splitHighlights(ingredientsText, conflicts, flaggedSpans).map(
            ({ start, text, tone }) =>
              tone ? (
                <AppText
                  key={start}
                  variant="label"
                  color={tones[tone].text}
                  style={{ backgroundColor: tones[tone].fill }}
                >
                  {text}
                </AppText>
              ) : (
                text
              ),
          )}
        </AppText>
      ) : (
        <AppText isSecondary>{t('ingredients.missing')}</AppText>
      )}
      {renderAllergens('contains')}
      {renderAllergens('may_contain')}
    </Card>
  );
}
