import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTier } from '../../hooks/useTier';
import Tag from '../Tag';

/** Marks a personal-alert setting while the user's tier lacks it. */
export default function PremiumTag(): ReactNode {
  const { t } = useTranslation();
  const { hasPersonalAlerts } = useTier();
  return hasPersonalAlerts ? null : (
    <Tag tone="success" icon="lock-closed" label={t('subscription.premium')} />
  );
}
