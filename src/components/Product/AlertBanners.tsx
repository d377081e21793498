import type { TFunction } from 'i18next';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import {
  describeConflictEvidence,
  getConflictName,
  isCertainConflict,
  listAffectedMembers,
  listConflicts,
} from '../../helpers/verdictText.helper';
import { useHousehold } from '../../hooks/useHousehold';
import type { Conflict, Evaluation } from '../../types/evaluation.type';
import AppText from '../AppText';
import Banner from '../Banner';

interface Props {
  evaluation: Evaluation;
}

function isAllergenInfoUnavailable({
  listStatus,
  uncheckedAllergens,
}: Evaluation): boolean {
  return listStatus !== 'recognised' || uncheckedAllergens.length > 0;
}

function getAnnouncement(t: TFunction, evaluation: Evaluation): string | null {
  if (evaluation.conflicts.length > 0) {
    return t('alerts.announcement', {
      conflicts: listConflicts(t, evaluation.conflicts),
    });
  }
  return isAllergenInfoUnavailable(evaluation) ? t('alerts.unavailable') : null;
}

export default function AlertBanners({ evaluation }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const household = useHousehold();
  const { haptics } = useServices().device;
  const { conflicts, listStatus } = evaluation;
  const announcement = getAnnouncement(t, evaluation);
  const hasPulsed = useRef(false);

  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  useEffect(() => {
    if (conflicts.length === 0 || hasPulsed.current) return;
    hasPulsed.current = true;
    haptics.triggerAlertPulse();
  }, [conflicts, haptics]);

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
