import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isStoreInternalCode } from '../../helpers/barcode.helper';
import { describeEvidence } from '../../helpers/verdictText.helper';
import type { Evaluation, EvaluationNote } from '../../types/evaluation.type';
import type { Product } from '../../types/product.type';
import Banner from '../Banner';
import RefreshFailureNote from './RefreshFailureNote';

interface Props {
  product: Product;
  evaluation: Evaluation;
  hasRefreshFailed: boolean;
}

function describeNote(
  t: TFunction,
  note: EvaluationNote,
  isListRead: boolean,
): string {
  switch (note.type) {
    case 'diet_uncertain':
      return t(`notes.dietUncertain.${note.diet}`, {
        evidence: describeEvidence(t, note.evidence),
      });
    case 'diet_unknown':
      return t(isListRead ? 'notes.dietUnconfirmed' : 'notes.dietUnknown', {
        diet: t(`diet.${note.diet}`),
      });
    case 'terms_unchecked':
      return t('notes.termsUnchecked');
    case 'premium_alerts_paused':
      return t('notes.alertsPaused');
  }
}

export default function ProductNotes({
  product,
  evaluation,
  hasRefreshFailed,
}: Props): ReactNode {
  const { t } = useTranslation();
  const undetectedNames = evaluation.undetectedAllergens.map(allergen =>
    t(`allergen.${allergen}`).toLowerCase(),
  );
  const dietNames = evaluation.compatibleDiets.map(diet =>
    t(`diet.${diet}`).toLowerCase(),
  );

  return (
    <>
      {isStoreInternalCode(product.barcode) && (
        <Banner tone="info" message={t('product.storeCode')} />
      )}
      {hasRefreshFailed && <RefreshFailureNote product={product} />}
      {evaluation.notes.map((note, index) => (
        <Banner
          key={index}
          tone="caution"
          message={describeNote(
            t,
            note,
            evaluation.listStatus === 'recognised',
          )}
        />
      ))}
      {undetectedNames.length > 0 && (
        <Banner
          tone="neutral"
          message={t(
            product.source === 'ai_label'
              ? 'notes.notDetectedInPhoto'
              : 'notes.notDetected',
            {
              names: undetectedNames.join(', '),
            },
          )}
        />
      )}
      {dietNames.length > 0 && (
        <Banner
          tone="neutral"
          message={t('notes.noDietConflict', { names: dietNames.join(', ') })}
        />
      )}
    </>
  );
}
