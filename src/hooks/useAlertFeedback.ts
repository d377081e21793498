import type { TFunction } from 'i18next';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import {
  isAllergenInfoUnavailable,
  listConflicts,
} from '../helpers/verdictText.helper';
import type { Evaluation } from '../types/evaluation.type';
import { useAnnouncement } from './useAnnouncement';

function getAnnouncement(t: TFunction, evaluation: Evaluation): string | null {
  if (evaluation.conflicts.length > 0) {
    return t('alerts.announcement', {
      conflicts: listConflicts(t, evaluation.conflicts),
    });
  }
  return isAllergenInfoUnavailable(evaluation) ? t('alerts.unavailable') : null;
}

/** Announces the alerts of `evaluation`, and gives one haptic pulse for its first conflict. */
export function useAlertFeedback(evaluation: Evaluation): void {
  const { t } = useTranslation();
  const { haptics } = useServices().device;
  const hasConflicts = evaluation.conflicts.length > 0;
  const hasPulsed = useRef(false);

  useAnnouncement(getAnnouncement(t, evaluation));
  useEffect(() => {
    if (!hasConflicts || hasPulsed.current) return;
    hasPulsed.current = true;
    haptics.triggerAlertPulse();
  }, [hasConflicts, haptics]);
}
