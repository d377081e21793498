import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../hooks/useLocale';
import { useStartScan } from '../../hooks/useStartScan';
import { useUndoableDeletion } from '../../hooks/useUndoableDeletion';
import type { RootNavigation } from '../../types/navigation.type';
import type { PendingScan } from '../../types/scan.type';
import AppText from '../AppText';
import IconBadge from '../IconBadge';
import RowCard from '../RowCard';
import SwipeToDelete from '../SwipeToDelete';
import TagList from '../TagList';

interface Props {
  scan: PendingScan;
}

export default function PendingScanRow({ scan }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { pendingScans } = useServices();
  const { formatDate, formatTime } = useLocale();
  const startScan = useStartScan(request =>
    navigation.navigate('Product', request),
  );
  const deleteWithUndo = useUndoableDeletion();
  const { barcode, scannedAt, status } = scan;
  const timeText = `${formatDate(scannedAt)} · ${formatTime(scannedAt)}`;
  const statusText = t(`pending.status.${status}`);

  function deleteScan(): Promise<boolean> {
    return deleteWithUndo({
      message: t('history.deleted'),
      deleteRecord: () => pendingScans.removeScan(barcode.code),
      restoreRecord: () => pendingScans.saveScan(scan),
    });
  }

  return (
    <SwipeToDelete onDelete={deleteScan}>
      <RowCard
        label={`${barcode.code}, ${timeText}, ${statusText}`}
        leading={
          <IconBadge
            icon={status === 'waiting' ? 'hourglass-outline' : 'help'}
            tone="neutral"
            size={60}
          />
        }
        onPress={() => startScan(barcode, scannedAt)}
        onDelete={deleteScan}
      >
        <AppText variant="label">{barcode.code}</AppText>
        <AppText variant="caption" isSecondary>
          {timeText}
        </AppText>
        <TagList tags={[{ tone: 'neutral', label: statusText }]} />
      </RowCard>
    </SwipeToDelete>
  );
}
