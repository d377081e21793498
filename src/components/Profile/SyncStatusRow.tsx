import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../hooks/useLocale';
import { useObservable } from '../../hooks/useObservable';
import Banner from '../Banner';
import ListRow from '../ListRow';

export default function SyncStatusRow(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { formatDate, formatTime } = useLocale();
  const { phase, unsentEditCount, refusedRecordCount, lastSyncedAt } =
    useObservable(sync.status);
  const isBlocked = phase === 'offline' || phase === 'retrying';
  const hasUnsyncedState = unsentEditCount > 0 || lastSyncedAt === null;

  function getDetail(): string | undefined {
    if (unsentEditCount > 0)
      return t('sync.unsent', { count: unsentEditCount });
    if (lastSyncedAt)
      return t('sync.lastSynced', {
        date: formatDate(lastSyncedAt),
        time: formatTime(lastSyncedAt),
      });
    return undefined;
  }

  return (
    <>
      <ListRow
        icon={isBlocked ? 'cloud-offline' : 'cloud-done'}
        tone={isBlocked ? 'caution' : 'success'}
        title={t(
          `sync.phase.${phase === 'idle' && hasUnsyncedState ? 'syncing' : phase}`,
        )}
        detail={getDetail()}
        onPress={() => sync.syncNow()}
      />
      {refusedRecordCount > 0 && (
        <Banner
          tone="caution"
          message={t('sync.refused', { count: refusedRecordCount })}
        />
      )}
    </>
  );
}
