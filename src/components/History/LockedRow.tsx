import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaywall } from '../../context/PaywallContext';
import Card from '../Card';
import ListRow from '../ListRow';

export default function LockedRow(): ReactNode {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  return (
    <Card>
      <ListRow
        icon="lock-closed"
        title={t('history.locked')}
        detail={t('history.lockedMessage')}
        onPress={() => openPaywall({ feature: 'history' })}
      />
    </Card>
  );
}
