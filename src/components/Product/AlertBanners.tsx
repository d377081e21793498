import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../context/PaletteContext';
import {
  describeConflictEvidence,
  getConflictName,
  isAllergenInfoUnavailable,
  isCertainConflict,
  listAffectedMembers,
} from '../../helpers/verdictText.helper';
import { useAlertFeedback } from '../../hooks/useAlertFeedback';
import { useHousehold } from '../../hooks/useHousehold';
import type { Conflict, Evaluation } from '../../types/evaluation.type';
import AppText from '../AppText';
import Banner from '../Banner';

interface Props {
  evaluation: Evaluation;
}

export default function AlertBanners({ evaluation }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const household = useHousehold();
  const { conflicts, listStatus } = evaluation;
  useAlertFeedback(evaluation);

  function renderBanner(
    tone: 'danger' | 'caution',
    title: string,
    bannerConflicts: Conflict[],
  ): ReactNode {
    if (bannerConflicts.length === 0) return null;
    const color = palette.tones[tone].text;
    return (
      <Banner tone={tone} title={title}>
        {bannerConflicts.map(conflict => {
          const name = getConflictName(t, conflict);
          const affectedMembers = listAffectedMembers(t, [conflict], household);
          return (
            <AppText key={name} color={color}>
              <AppText variant="label" color={color}>
                {name}
              </AppText>
              {affectedMembers && ` (${affectedMembers})`}
              {`: ${describeConflictEvidence(t, conflict)}`}
            </AppText>
          );
        })}
      </Banner>
    );
  }

  return (
    <>
      {renderBanner(
        'danger',
        t('alerts.conflictTitle'),
        conflicts.filter(isCertainConflict),
      )}
      {renderBanner(
        'caution',
        t('alerts.mayContain'),
        conflicts.filter(conflict => !isCertainConflict(conflict)),
      )}
      {isAllergenInfoUnavailable(evaluation) && (
        <Banner
          tone="caution"
          title={t('alerts.unavailable')}
          message={
            listStatus === 'unrecognised' || listStatus === 'too_long'
              ? t(`alerts.listStatus.${listStatus}`)
              : undefined
          }
        />
      )}
    </>
  );
}
